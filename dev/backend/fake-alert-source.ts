import { randomInt } from 'node:crypto';

import type { Position } from '@/domain/geo/position';
import { MINUTE_MS, type Clock } from '@/domain/time';
import type { DamageThreat, WarningEvent } from '@/domain/warnings/warning';
import type { AlertSource } from '@/server/warnings/alerts/alert-source';
import { parseAlert } from '@/server/warnings/alerts/parse-alert';

import { buildSampleAlert } from './sample-alert';

const DEFAULT_DURATION_MS = 45 * MINUTE_MS;
const MAX_TRACKING_NUMBER = 9999;

interface WarningRequest {
  position: Position;
  event: WarningEvent;
  damageThreat?: DamageThreat;
  durationMs?: number;
}

export interface FakeAlertSource extends AlertSource {
  /** Lists a new warning around `position` from the next poll on. Returns its eventKey. */
  issueWarning: (request: WarningRequest) => string;
  clearWarnings: () => void;
  setFailing: (isFailing: boolean) => void;
}

export function createFakeAlertSource(clock: Clock): FakeAlertSource {
  let features: unknown[] = [];
  let isFailing = false;
  // The dev database outlasts this process, and an event that it already has would notify nobody.
  let trackingNumber = randomInt(MAX_TRACKING_NUMBER);

  function issueWarning({ durationMs = DEFAULT_DURATION_MS, ...request }: WarningRequest): string {
    trackingNumber = (trackingNumber % MAX_TRACKING_NUMBER) + 1;
    const sentAtMs = clock.getNowMs();
    const feature = buildSampleAlert({
      ...request,
      trackingNumber,
      sentAtMs,
      endsAtMs: sentAtMs + durationMs,
    });
    const result = parseAlert(feature);
    if (result.status !== 'parsed') throw new Error(`The sample alert is invalid: ${JSON.stringify(result)}`);
    features = [...features, feature];
    return result.alert.warning.eventKey;
  }

  return {
    issueWarning,
    clearWarnings: () => {
      features = [];
    },
    setFailing: (value) => {
      isFailing = value;
    },
    fetchActiveAlerts: async () => {
      if (isFailing) throw new Error('The fake alert source is set to fail');
      return features;
    },
  };
}
