import { expect, test } from 'vitest';

import { formatStrikeCount } from '@/domain/format/count';
import { formatBearing } from '@/domain/format/direction';
import { formatDistance, formatWholeDistance } from '@/domain/format/distance';
import { formatAge } from '@/domain/format/time';

test.each([
  [6.86, 'km', '6.9 km'],
  [9.99, 'km', '10 km'],
  [14.4, 'km', '14 km'],
  [40, 'mi', '25 mi'],
] as const)('%s km in %s is "%s"', (distanceKm, units, expected) => {
  expect(formatDistance(distanceKm, units)).toBe(expected);
});

test('the range rings read 6, 16 and 31 mi', () => {
  expect([10, 25, 50].map((radiusKm) => formatWholeDistance(radiusKm, 'mi'))).toEqual([
    '6 mi',
    '16 mi',
    '31 mi',
  ]);
});

test.each([
  [22, 'N 22°'],
  [23, 'NE 23°'],
  [312, 'NW 312°'],
  [359.7, 'N 0°'],
])('bearing %s is "%s"', (bearingDeg, expected) => {
  expect(formatBearing(bearingDeg)).toBe(expected);
});

test.each([
  [59_000, 'just now'],
  [60_000, '1 min ago'],
  [7_200_000, '2 h ago'],
])('an age of %s ms is "%s"', (ageMs, expected) => {
  expect(formatAge(ageMs)).toBe(expected);
});

test('only a count of 1 is singular', () => {
  expect([0, 1, 2].map(formatStrikeCount)).toEqual(['0 strikes', '1 strike', '2 strikes']);
});
