import { expect, test } from 'vitest';

import { roundPosition } from '@/domain/geo/position';
import { RAIN_GRID_DEG, rainRequestSchema } from '@/domain/weather/rain';

test('every coordinate that the phone rounds to the rain grid is accepted', () => {
  const longitudes = Array.from({ length: 36_001 }, (_, index) => index / 100 - 180);
  const refusedPositions = longitudes
    .map((lon) => roundPosition({ lat: lon / 2, lon }, RAIN_GRID_DEG))
    .filter(({ lat, lon }) => !rainRequestSchema.safeParse({ latRounded: lat, lonRounded: lon }).success);
  expect(refusedPositions).toEqual([]);
});
