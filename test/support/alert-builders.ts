import { buildSampleAlert } from '@/dev/backend/sample-alert';
import { MINUTE_MS } from '@/domain/time';
import { parseAlert } from '@/server/warnings/alerts/parse-alert';

import { TEST_TIME_MS } from './fake-clock';

export const WARNED_POSITION = { lat: 32.3, lon: -90.18 };
export const WARNING_END_MS = TEST_TIME_MS + 45 * MINUTE_MS;

/** Contains WARNED_POSITION. Its northern edge is at latitude 32.4, and its eastern vertex at 32.3, -89.9. */
export const WARNED_RING = [
  [-90.4, 32.2],
  [-90.4, 32.4],
  [-90, 32.4],
  [-89.9, 32.3],
  [-90, 32.2],
  [-90.4, 32.2],
];

/**
 * A GeoJSON feature with a new alert id. By default it issues tornado warning 42 for WARNED_RING, from
 * TEST_TIME_MS (1:00 PM local time) to WARNING_END_MS.
 */
export function buildAlertFeature({
  sentMinute = 0,
  ring = WARNED_RING,
  geometry = { type: 'Polygon', coordinates: [ring] },
  properties = {},
  parameters = {},
  ...options
} = {}) {
  const sample = buildSampleAlert({
    position: WARNED_POSITION,
    event: 'Tornado Warning',
    trackingNumber: 42,
    sentAtMs: TEST_TIME_MS + sentMinute * MINUTE_MS,
    endsAtMs: WARNING_END_MS,
    ...options,
  }).properties;
  return {
    type: 'Feature',
    geometry,
    properties: { ...sample, parameters: { ...sample.parameters, ...parameters }, ...properties },
  };
}

export function buildParsedAlert(options = {}) {
  return parseAlert(buildAlertFeature(options)).alert;
}
