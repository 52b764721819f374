import { expect, test } from 'vitest';

import type { Strike } from '@/domain/strikes/strike';
import { buildTrail } from '@/domain/strikes/trail';
import { MINUTE_MS } from '@/domain/time';
import { buildScene, buildStrike } from '@/test/support/strike-builders';
import { buildViewport } from '@/test/support/viewport-builder';

function listBandAgesInMinutes(strikes: Strike[]) {
  return buildTrail(buildScene(strikes), buildViewport()).map(({ meanAgeMs }) => meanAgeMs / MINUTE_MS);
}

test('bands are ordered oldest first, so that the newest is drawn on top', () => {
  const strikes = [buildStrike({ ageMs: 5000 }), buildStrike({ ageMs: 900_000, distanceKm: 20 })];

  expect(listBandAgesInMinutes(strikes)).toEqual([15.5, 0.5]);
});

test('of strikes at one point, only the newest is drawn', () => {
  expect(listBandAgesInMinutes([5000, 900_000, 2000].map((ageMs) => buildStrike({ ageMs })))).toEqual([0.5]);
});

test('a strike is drawn until it is 60 min old', () => {
  expect(listBandAgesInMinutes([buildStrike({ ageMs: 3_599_999 })])).toEqual([59.5]);
  expect(listBandAgesInMinutes([buildStrike({ ageMs: 3_600_000 })])).toEqual([]);
});

test('a strike after the time of the scene is not drawn', () => {
  expect(listBandAgesInMinutes([buildStrike({ ageMs: -1 })])).toEqual([]);
});

test.each([0, 90, 180, 270])('a strike outside the view at bearing %s is not drawn', (bearingDeg) => {
  expect(listBandAgesInMinutes([buildStrike({ distanceKm: 400, bearingDeg })])).toEqual([]);
});

test.each([
  [179.95, -179.95, 213.2],
  [-179.95, 179.95, 176.8],
])('from longitude %s, a strike at %s is drawn at x = %s', (cameraLon, strikeLon, expectedX) => {
  const scene = buildScene([buildStrike({ origin: { lat: -16.8, lon: strikeLon } })]);

  const [band] = buildTrail(scene, buildViewport({ lat: -16.8, lon: cameraLon }));

  expect(band.points).toEqual([{ x: expect.closeTo(expectedX, 1), y: expect.closeTo(422) }]);
});
