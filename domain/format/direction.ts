const COMPASS_POINTS = [
  { abbreviation: 'N', name: 'north' },
  { abbreviation: 'NE', name: 'northeast' },
  { abbreviation: 'E', name: 'east' },
  { abbreviation: 'SE', name: 'southeast' },
  { abbreviation: 'S', name: 'south' },
  { abbreviation: 'SW', name: 'southwest' },
  { abbreviation: 'W', name: 'west' },
  { abbreviation: 'NW', name: 'northwest' },
] as const;

export function getCompassPoint(bearingDeg: number): { abbreviation: string; name: string } {
  // A bearing from 337.5° rounds to the index after the last, which is north again.
  return COMPASS_POINTS[Math.round(bearingDeg / 45)] ?? COMPASS_POINTS[0];
}

/** "NW 312°" */
export function formatBearing(bearingDeg: number): string {
  return `${getCompassPoint(bearingDeg).abbreviation} ${Math.round(bearingDeg) % 360}°`;
}
