import type { Units } from '@/domain/settings';

const KM_PER_UNIT: Record<Units, number> = { km: 1, mi: 1.609344 };

/** The number without its unit: one decimal below 10, as in "6.9", and none from 10. */
export function formatDistanceValue(distanceKm: number, units: Units): string {
  const distance = distanceKm / KM_PER_UNIT[units];
  return String(Number(distance.toFixed(distance < 10 ? 1 : 0)));
}

/** A measured distance: "6.9 km", "25 mi". */
export function formatDistance(distanceKm: number, units: Units): string {
  return `${formatDistanceValue(distanceKm, units)} ${units}`;
}

/** A nominal distance such as a ring's radius, without decimals: "10 km", "6 mi". */
export function formatWholeDistance(distanceKm: number, units: Units): string {
  return `${Math.round(distanceKm / KM_PER_UNIT[units])} ${units}`;
}
