import { randomBytes } from 'node:crypto';

import type { Feature, Polygon } from 'geojson';

import { computeDestination, roundPosition, type Position } from '@/domain/geo/position';
import type { DamageThreat, WarningEvent } from '@/domain/warnings/warning';

import { buildSampleDescription, SAMPLE_AREA, SAMPLE_TEXT_BY_EVENT } from './sample-alert-text';
import { formatLocalClockTime, formatLocalIsoTime } from './sample-alert-time';

const VERTEX_GRID_DEG = 0.01;

/** Clockwise, and wider toward the northeast, where the storm is heading. */
const VERTICES = [
  { bearingDeg: 255, distanceKm: 17 },
  { bearingDeg: 330, distanceKm: 10 },
  { bearingDeg: 28, distanceKm: 24 },
  { bearingDeg: 55, distanceKm: 23 },
  { bearingDeg: 88, distanceKm: 25 },
  { bearingDeg: 215, distanceKm: 16 },
];

const FORMAT_BY_EVENT = {
  'Tornado Warning': { phenomenon: 'TO', threatParameter: 'tornadoDamageThreat', polygonScale: 1 },
  'Severe Thunderstorm Warning': {
    phenomenon: 'SV',
    threatParameter: 'thunderstormDamageThreat',
    polygonScale: 1.6,
  },
};

interface SampleAlertOptions {
  position: Position;
  event: WarningEvent;
  damageThreat?: DamageThreat;
  /** A VTEC action, such as NEW, CON or CAN. */
  action?: string;
  trackingNumber: number;
  sentAtMs: number;
  endsAtMs: number;
}

/** An invented warning around `position`, in the GeoJSON format of api.weather.gov, with a new alert id. */
export function buildSampleAlert(options: SampleAlertOptions): Feature<Polygon> {
  const { position, event, damageThreat = 'base', sentAtMs, endsAtMs } = options;
  const { threatParameter, polygonScale } = FORMAT_BY_EVENT[event];
  const { productCode, instruction } = SAMPLE_TEXT_BY_EVENT[event];
  const sentTime = formatLocalClockTime(sentAtMs, position);
  const endTime = formatLocalClockTime(endsAtMs, position);
  return {
    type: 'Feature',
    geometry: buildPolygon(position, polygonScale),
    properties: {
      id: `urn:oid:2.49.0.1.840.0.${randomBytes(20).toString('hex')}.001.1`,
      status: 'Actual',
      messageType: 'Alert',
      event,
      references: [],
      sent: formatLocalIsoTime(sentAtMs, position),
      effective: formatLocalIsoTime(sentAtMs, position),
      expires: formatLocalIsoTime(endsAtMs, position),
      ends: formatLocalIsoTime(endsAtMs, position),
      areaDesc: SAMPLE_AREA,
      headline: `${event} issued at ${sentTime} until ${endTime} by NWS Fairmont`,
      description: buildSampleDescription(event, sentTime, endTime),
      instruction,
      parameters: {
        AWIPSidentifier: [productCode],
        VTEC: [formatVtec(options)],
        ...(damageThreat !== 'base' && { [threatParameter]: [damageThreat.toUpperCase()] }),
      },
    },
  };
}

function buildPolygon(center: Position, scale: number): Polygon {
  const vertices = VERTICES.map(({ bearingDeg, distanceKm }) => {
    const vertex = roundPosition(computeDestination(center, distanceKm * scale, bearingDeg), VERTEX_GRID_DEG);
    return [vertex.lon, vertex.lat];
  });
  return { type: 'Polygon', coordinates: [[...vertices, ...vertices.slice(0, 1)]] };
}

function formatVtec({
  event,
  action = 'NEW',
  trackingNumber,
  sentAtMs,
  endsAtMs,
}: SampleAlertOptions): string {
  const eventId = `KDEV.${FORMAT_BY_EVENT[event].phenomenon}.W.${String(trackingNumber).padStart(4, '0')}`;
  return `/O.${action}.${eventId}.${formatVtecTime(sentAtMs)}-${formatVtecTime(endsAtMs)}/`;
}

/** "260601T1845Z" */
function formatVtecTime(timeMs: number): string {
  return `${new Date(timeMs).toISOString().slice(2, 16).replace(/[-:]/g, '')}Z`;
}
