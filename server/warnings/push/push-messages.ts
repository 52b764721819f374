import { MINUTE_MS } from '@/domain/time';
import { CHANNEL_ID_BY_EVENT } from '@/domain/warnings/push-data';
import {
  getWarningTitle,
  type DamageThreat,
  type Warning,
  type WarningEvent,
} from '@/domain/warnings/warning';

import type { PushMessage } from './push-sender';
import { truncateWarning } from './truncate-warning';

const TEST_MESSAGE_TTL_MS = 5 * MINUTE_MS;

const ACTION_BY_EVENT: Record<WarningEvent, string> = {
  'Tornado Warning': 'Take shelter now in a basement or an interior room on the lowest floor.',
  'Severe Thunderstorm Warning': 'Go inside a sturdy building and stay away from windows.',
};

// A device is notified again when the threat rises, so each level has its own text.
const SENTENCE_BY_THREAT: Record<DamageThreat, string> = {
  base: '',
  considerable: 'Considerable damage is likely.',
  destructive: 'This storm is destructive and life-threatening.',
  catastrophic: 'A deadly tornado is on the ground.',
};

const utcTimeFormat = new Intl.DateTimeFormat('en-US', { timeStyle: 'short', timeZone: 'UTC' });

export function buildWarningMessage(warning: Warning): PushMessage {
  const { event, damageThreat, expires } = warning;
  const body = `Until ${formatLocalTime(expires)}. ${ACTION_BY_EVENT[event]} ${SENTENCE_BY_THREAT[damageThreat]}`;
  return {
    title: getWarningTitle(warning),
    body: body.trimEnd(),
    data: { type: 'warning', warning: truncateWarning(warning) },
    collapseId: warning.eventKey,
    androidChannelId: CHANNEL_ID_BY_EVENT[event],
    expiresAtMs: Date.parse(expires),
  };
}

export function buildTestMessage(nowMs: number): PushMessage {
  return {
    title: 'Test notification',
    body: 'This is only a test. Storm warnings can reach this phone.',
    data: { type: 'test' },
    collapseId: 'test',
    // The test must fail to appear if the user has blocked the channel that matters most.
    androidChannelId: CHANNEL_ID_BY_EVENT['Tornado Warning'],
    expiresAtMs: nowMs + TEST_MESSAGE_TTL_MS,
  };
}

/** Formats `isoTime` in its own UTC offset: "2026-06-01T13:45:00-05:00" is "1:45 PM". */
function formatLocalTime(isoTime: string): string {
  return utcTimeFormat.format(Date.parse(isoTime.replace(/[+-]\d\d:\d\d$/, 'Z')));
}
