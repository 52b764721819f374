import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { compareWarningSeverity, doesWarningCoverPosition } from '@/domain/warnings/coverage';
import { buildRectangleRing, buildWarning } from '@/test/support/build-warning';

const RECTANGLE = buildRectangleRing(-98, 35, -97, 36);
const [SOUTHWEST, SOUTHEAST, NORTHEAST] = RECTANGLE;
const TRIANGLE = [SOUTHWEST, SOUTHEAST, NORTHEAST, SOUTHWEST];

const isCovered = (polygons, lat: number, lon: number) =>
  doesWarningCoverPosition(buildWarning({ polygons }), { lat, lon });

describe('doesWarningCoverPosition', () => {
  test.each([
    ['inside', 35.5, -97.5, true],
    ['on an edge', 35.5, -97, true],
    ['on a vertex', 36, -97, true],
    ['outside in a cell that the edge crosses', 35.5, -96.9951, true],
    ['in the next cell', 35.5, -96.9949, false],
    ['west of the area', 35.5, -99, false],
    ['west of the area in line with an edge', 35, -99, false],
  ])('a position %s (%d, %d) gives %s', (_description, lat, lon, expected) => {
    expect(isCovered([[RECTANGLE]], lat, lon)).toBe(expected);
  });

  test('a cell that touches a diagonal edge only at its corner is covered', () => {
    expect(isCovered([[TRIANGLE]], 35.51, -97.5)).toBe(true);
  });

  test('the next cell from a diagonal edge is not covered', () => {
    expect(isCovered([[TRIANGLE]], 35.52, -97.5)).toBe(false);
  });

  test('an area that lies within one cell covers it', () => {
    expect(isCovered([[buildRectangleRing(-97.503, 35.501, -97.501, 35.503)]], 35.5, -97.5)).toBe(true);
  });

  test.each([
    ['within a hole', -97.5, false],
    ['on the edge of a hole', -97.6, true],
    ['beside a hole', -97.8, true],
  ])('a cell %s (longitude %d) gives %s', (_description, lon, expected) => {
    expect(isCovered([[RECTANGLE, buildRectangleRing(-97.6, 35.4, -97.4, 35.6)]], 35.5, lon)).toBe(expected);
  });

  test.each([
    ['in the second part', -95.5, true],
    ['between the parts', -96.5, false],
  ])('a cell %s of a multipolygon (longitude %d) gives %s', (_description, lon, expected) => {
    expect(isCovered([[RECTANGLE], [buildRectangleRing(-96, 35, -95, 36)]], 35.5, lon)).toBe(expected);
  });

  test('a warning without polygons covers nothing', () => {
    expect(isCovered([], 35.5, -97.5)).toBe(false);
  });

  test('rounding never excludes a position that is inside the area', () => {
    const degreesArbitrary = (min: number) =>
      fc.integer({ min: 0, max: 100 }).map((step) => min + step / 100);
    const cornerArbitrary = fc.record({
      lat: degreesArbitrary(35),
      lon: degreesArbitrary(-98),
      weight: fc.integer({ min: 1, max: 1000 }),
    });
    const property = fc.property(fc.array(cornerArbitrary, { minLength: 3, maxLength: 3 }), (corners) => {
      const totalWeight = corners.reduce((sum, { weight }) => sum + weight, 0);
      const computeMean = (axis: 'lat' | 'lon') =>
        corners.reduce((sum, corner) => sum + corner[axis] * corner.weight, 0) / totalWeight;
      const ring = [...corners, corners[0]].map(({ lat, lon }) => [lon, lat]);
      expect(isCovered([[ring]], computeMean('lat'), computeMean('lon'))).toBe(true);
    });
    fc.assert(property, { seed: 20260601, numRuns: 1000 });
  });
});

test('warnings sort with tornadoes first, then by descending damage threat', () => {
  const warnings = [
    buildWarning({ event: 'Severe Thunderstorm Warning', damageThreat: 'base' }),
    buildWarning({ event: 'Tornado Warning', damageThreat: 'base' }),
    buildWarning({ event: 'Severe Thunderstorm Warning', damageThreat: 'destructive' }),
    buildWarning({ event: 'Tornado Warning', damageThreat: 'catastrophic' }),
  ];
  expect(
    warnings.sort(compareWarningSeverity).map(({ event, damageThreat }) => [event, damageThreat]),
  ).toEqual([
    ['Tornado Warning', 'catastrophic'],
    ['Tornado Warning', 'base'],
    ['Severe Thunderstorm Warning', 'destructive'],
    ['Severe Thunderstorm Warning', 'base'],
  ]);
});
