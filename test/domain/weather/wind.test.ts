import { expect, test } from 'vitest';

import { listWindRegions, sampleWind } from '@/domain/weather/wind-field';
import { createWindParticles } from '@/domain/weather/wind-particles';
import { buildViewport } from '@/test/support/viewport-builder';

type GetValue = (row: number, column: number) => number;

function buildField(getEastward: GetValue, getNorthward: GetValue) {
  const buildGrid = (getValue: GetValue) =>
    Array.from({ length: 121 * 121 }, (_, index) => getValue(Math.floor(index / 121), index % 121));
  return [
    {
      southLat: 30,
      westLon: -120,
      timeMs: 0,
      eastwardMetersPerSecond: buildGrid(getEastward),
      northwardMetersPerSecond: buildGrid(getNorthward),
    },
  ];
}

const southWesterlyField = buildField(
  () => 5,
  () => 10,
);
const OKLAHOMA = { lat: 35.5, lon: -97.5 };

test('wind is interpolated between grid points, with rows from the south', () => {
  const field = buildField(
    (_row, column) => column,
    (row) => row,
  );

  expect(sampleWind(field, { lat: 30.125, lon: -119.375 })).toEqual({ eastward: 2.5, northward: 0.5 });
});

test('there is no wind outside the loaded regions', () => {
  expect(sampleWind(southWesterlyField, { lat: 10, lon: -100 })).toBeNull();
});

test('a view across a region boundary needs both regions', () => {
  expect(listWindRegions(buildViewport({ lat: 40, lon: -90 }))).toEqual([
    { southLat: 30, westLon: -120 },
    { southLat: 30, westLon: -90 },
  ]);
});

test('a south-westerly wind moves particles right and up', () => {
  const [particle] = createWindParticles(southWesterlyField, buildViewport(OKLAHOMA));

  expect(particle.velocity).toEqual({ x: 40, y: -80 });
});

test('a particle that stays in view is the same after a pan', () => {
  const particles = createWindParticles(southWesterlyField, buildViewport(OKLAHOMA));

  const pannedParticles = createWindParticles(southWesterlyField, buildViewport({ lat: 35.3, lon: -97.3 }));

  expect(pannedParticles).toContainEqual(particles.at(-1));
});
