import { formatWholeDistance } from '@/domain/format/distance';
import type { Home } from '@/domain/home';
import type { Units } from '@/domain/settings';
import { RANGE_RING_RADII_KM } from '@/domain/strikes/nearby-activity';

/** The map's screen reader label. The chip and the histogram have labels for the strikes. */
export function describeMap(home: Home | null, units: Units): string {
  if (!home) return 'Lightning map';
  const radii = RANGE_RING_RADII_KM.map((radiusKm) => formatWholeDistance(radiusKm, units));
  return `Lightning map. Home is ${home.label}, with rings at ${radii.join(', ')}.`;
}
