import { expect, test } from 'vitest';

import { createBundledCityIndex } from '@/client/home/bundled-city-index';

const { describePosition } = createBundledCityIndex();

test.each([
  ['a US city has its state', 35.4676, -97.5164, 'Oklahoma City, Oklahoma'],
  ['a French city has its country', 48.86, 2.34, 'Paris, France'],
  ['a city-state is named once', 1.29, 103.85, 'Singapore'],
  ['Brooklyn belongs to its metropolis', 40.65, -73.95, 'New York City, New York'],
  ['the Mission District belongs to its city', 37.76, -122.42, 'San Francisco, California'],
  ['a city across a state line from a metropolis keeps its name', 40.73, -74.06, 'Jersey City, New Jersey'],
  ['a city beside a somewhat larger one keeps its name', 42.375, -71.106, 'Cambridge, Massachusetts'],
  ['a suburb outside the city keeps its name', 35.34, -97.487, 'Moore, Oklahoma'],
  ['a rural position is near its nearest town', 38.5, -116.5, 'Near Tonopah, Nevada'],
  ['the open ocean has coordinates', -30, -140, '30.00° S, 140.00° W'],
])('%s', (_, lat, lon, expectedLabel) => {
  expect(describePosition({ lat, lon })).toBe(expectedLabel);
});
