import { expect, test } from 'vitest';

import { createScenarioScript } from '@/dev/backend/scenarios';
import { createScriptCursor } from '@/dev/backend/strike-script';
import { SCENARIO_CITY } from '@/dev/scenario-names';
import { computeDistanceKm } from '@/domain/geo/position';
import { findApproachBearingDeg } from '@/domain/strikes/approach';
import { findHotspot } from '@/domain/strikes/hotspot';
import { hasDataGap } from '@/domain/strikes/nearby-activity';
import { createStrike } from '@/domain/strikes/strike';
import { findStrikesNear } from '@/domain/strikes/strike-list';
import { MINUTE_MS } from '@/domain/time';
import { TEST_TIME_MS } from '@/test/support/fake-clock';

function buildScene(name, elapsedMinutes = 0) {
  const nowMs = TEST_TIME_MS + elapsedMinutes * MINUTE_MS;
  const records = createScriptCursor(createScenarioScript(name), TEST_TIME_MS).takeStrikesUntil(nowMs);
  return { strikes: records.map(createStrike), nowMs };
}

test.each([
  ['storm', 0, 225],
  ['storm', 10, 225],
  ['approach', 0, 290],
])('%s after %i min approaches the city from about %i°', (name, elapsedMinutes, expectedBearingDeg) => {
  const bearingDeg = findApproachBearingDeg(buildScene(name, elapsedMinutes), SCENARIO_CITY);
  expect(Math.abs(bearingDeg - expectedBearingDeg)).toBeLessThan(22.5);
});

test('the most active storm is in the Po Valley', () => {
  expect(computeDistanceKm(findHotspot(buildScene('storm')), { lat: 45.2, lon: 10.5 })).toBeLessThan(100);
});

test('scripted strikes are at least 10 ms apart', () => {
  const { strikes } = buildScene('storm');
  const gapsMs = strikes.slice(1).map(({ timeMs }, index) => timeMs - strikes[index].timeMs);
  expect(Math.min(...gapsMs)).toBeGreaterThanOrEqual(10);
});

test('the distant strikes of 10 minutes are all in different cells', () => {
  expect(findHotspot(buildScene('quiet')).strikeCount).toBe(1);
});

test.each([
  ['quiet', []],
  ['quiet-with-older-strike', ['3.00 km at -960 s']],
  ['single-strike', ['6.86 km at 0 s', '6.86 km at 45 s']],
])('%s has these strikes near the city after a minute: %j', (name, expectedStrikes) => {
  const descriptions = findStrikesNear(buildScene(name, 1).strikes, SCENARIO_CITY, 1000).map(
    ({ distanceKm, strike }) => `${distanceKm.toFixed(2)} km at ${(strike.timeMs - TEST_TIME_MS) / 1000} s`,
  );
  expect(descriptions).toEqual(expectedStrikes);
});

test.each([
  ['data-gap', true],
  ['quiet', false],
])('%s has a data gap: %s', (name, expected) => {
  expect(hasDataGap(buildScene(name))).toBe(expected);
});
