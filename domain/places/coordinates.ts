import { latitudeSchema, longitudeSchema, type Position } from '@/domain/geo/position';

export type ParsedCoordinates =
  { status: 'valid'; position: Position } | { status: 'out-of-range' } | { status: 'not-coordinates' };

const DEGREES_PATTERN = '([+-]?\\d+(?:\\.\\d*)?)°?';
const COORDINATES_PATTERN = new RegExp(`^${DEGREES_PATTERN}(?: ?([NS]))? ${DEGREES_PATTERN}(?: ?([EW]))?$`);

function parseDegrees(digits: string | undefined, hemisphere: string | undefined): number {
  return hemisphere === 'S' || hemisphere === 'W' ? -Math.abs(Number(digits)) : Number(digits);
}

/** Reads decimal degrees, latitude first: "35.47, -97.52" or "35.47° N 97.52° W". */
export function parseCoordinates(text: string): ParsedCoordinates {
  const normalizedText = text
    .toUpperCase()
    .replace(/[−–]/g, '-')
    .replace(/[\s,;()]+/g, ' ')
    .trim();
  const match = COORDINATES_PATTERN.exec(normalizedText);
  if (!match) return { status: 'not-coordinates' };

  const [, latDigits, latHemisphere, lonDigits, lonHemisphere] = match;
  const lat = parseDegrees(latDigits, latHemisphere);
  const lon = parseDegrees(lonDigits, lonHemisphere);
  const isInRange = latitudeSchema.safeParse(lat).success && longitudeSchema.safeParse(lon).success;
  return isInRange ? { status: 'valid', position: { lat, lon } } : { status: 'out-of-range' };
}

/** "35.47° N, 97.52° W" */
export function formatCoordinates({ lat, lon }: Position): string {
  const latText = `${Math.abs(lat).toFixed(2)}° ${lat < 0 ? 'S' : 'N'}`;
  const lonText = `${Math.abs(lon).toFixed(2)}° ${lon < 0 ? 'W' : 'E'}`;
  return `${latText}, ${lonText}`;
}
