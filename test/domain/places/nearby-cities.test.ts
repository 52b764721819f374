import fc from 'fast-check';
import { expect, test } from 'vitest';

import { createBundledCityIndex } from '@/client/home/bundled-city-index';
import { computeDistanceKm } from '@/domain/geo/position';

const { findNearestCity, listCities } = createBundledCityIndex();

test('the nearest city comes with its distance', () => {
  expect(findNearestCity({ lat: 32.308, lon: -90.185 })).toMatchObject({
    place: { label: 'Jackson, Mississippi' },
    distanceKm: expect.closeTo(1, 2),
  });
});

test('the nearest city can be across the antimeridian', () => {
  expect(findNearestCity({ lat: -16.8, lon: -179.95 }).place.label).toBe('Labasa, Fiji');
});

test('anywhere on Earth the result equals that of a linear scan', () => {
  const cities = listCities();
  const createDegrees = (limit) =>
    fc.integer({ min: -limit * 10, max: limit * 10 }).map((value) => value / 10);
  const property = fc.property(fc.record({ lat: createDegrees(90), lon: createDegrees(180) }), (position) => {
    const expectedKm = cities.reduce(
      (minKm, city) => Math.min(minKm, computeDistanceKm(position, city)),
      Infinity,
    );

    expect(findNearestCity(position).distanceKm).toBe(expectedKm);
  });

  fc.assert(property, { seed: 1 });
});
