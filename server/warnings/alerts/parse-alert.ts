import { createHash } from 'node:crypto';

import { z } from 'zod';

import { DAMAGE_THREATS, WARNING_EVENTS, type DamageThreat, type Warning } from '@/domain/warnings/warning';

import { alertSummarySchema, warningFeatureSchema, type WarningFeature } from './alert-schema';
import { removeProductCode, unwrapText } from './alert-text';
import { parseVtec } from './vtec';

/** One message about a warning event: its issuance, an update or its end. */
export interface Alert {
  /** `polygons` is empty when the message has no geometry. */
  warning: Warning;
  sentAtMs: number;
  endsEvent: boolean;
}

type ParseResult =
  | { status: 'parsed'; alert: Alert; hasVtec: boolean }
  | { status: 'ignored' }
  | { status: 'invalid'; reason: string };

/** Ignores tests, drills and every event other than a tornado or severe thunderstorm warning. */
export function parseAlert(input: unknown): ParseResult {
  const summary = alertSummarySchema.safeParse(input);
  if (!summary.success) return { status: 'invalid', reason: z.prettifyError(summary.error) };
  const { status, event } = summary.data.properties;
  if (status !== 'Actual' || !WARNING_EVENTS.some((name) => name === event)) return { status: 'ignored' };

  const feature = warningFeatureSchema.safeParse(input);
  if (!feature.success) return { status: 'invalid', reason: z.prettifyError(feature.error) };
  const { parameters, sent, messageType } = feature.data.properties;
  const vtec = parseVtec(parameters.VTEC ?? '');
  if (vtec && !vtec.isOperational) return { status: 'ignored' };

  const alert = {
    warning: buildWarning(feature.data, vtec?.eventKey ?? deriveEventKeyFromReferences(feature.data)),
    sentAtMs: Date.parse(sent),
    // Some cancellations and expiry statements have the messageType "Alert", so VTEC is checked too.
    endsEvent: messageType === 'Cancel' || vtec?.endsEvent === true,
  };
  return { status: 'parsed', alert, hasVtec: vtec !== null };
}

function buildWarning(feature: WarningFeature, eventKey: string): Warning {
  const { properties } = feature;
  const description = removeProductCode(properties.description ?? '', properties.parameters.AWIPSidentifier);
  return {
    alertId: properties.id,
    eventKey,
    event: properties.event,
    damageThreat: getDamageThreat(feature),
    headline: properties.headline ?? properties.event,
    description: unwrapText(description),
    instruction: unwrapText(properties.instruction ?? ''),
    areaDesc: properties.areaDesc,
    effective: properties.effective,
    // `ends` is the end of the hazard, and `expires` only the end of this message.
    expires: properties.ends ?? properties.expires,
    polygons: feature.geometry ?? [],
  };
}

function getDamageThreat({ properties: { event, parameters } }: WarningFeature): DamageThreat {
  const tag =
    event === 'Tornado Warning' ? parameters.tornadoDamageThreat : parameters.thunderstormDamageThreat;
  return DAMAGE_THREATS.find((threat) => threat === tag?.toLowerCase()) ?? 'base';
}

/** Identifies the event by the id of its first alert, hashed because an id can exceed a key's 64 bytes. */
function deriveEventKeyFromReferences({ properties: { id, references } }: WarningFeature): string {
  const [earliest] = references.toSorted((first, second) => Date.parse(first.sent) - Date.parse(second.sent));
  return createHash('sha256')
    .update(earliest?.identifier ?? id)
    .digest('base64url');
}
