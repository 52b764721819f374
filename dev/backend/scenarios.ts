import { SCENARIO_CITY, type ScenarioName } from '@/dev/scenario-names';
import { computeDestination, wrapLongitude } from '@/domain/geo/position';
import { createRandomGenerator, type RandomGenerator } from '@/domain/random';
import { MAX_STRIKE_AGE_MS } from '@/domain/strikes/strike';
import { DAY_MS, floorToInterval, MINUTE_MS, SECOND_MS } from '@/domain/time';

import { APPROACHING_CELL, DISTANT_STORMS, SQUALL_LINE } from './scenario-storms';
import { createStormSources, sampleNormal, type StrikeSource } from './storm-model';
import type { StrikeScript } from './strike-script';

/** Far enough apart that the relay never takes two scripted strikes for one discharge. */
export const STRIKE_SPACING_MS = 10;
export const DISTANT_STRIKE_INTERVAL_MS = 5 * SECOND_MS;
const RANDOM_SEED = 37;
const NETWORK_DELAY_MS = 2 * SECOND_MS;
const SCRIPT_DURATION_MS = 7 * DAY_MS;

interface Scenario {
  createSources?: (random: RandomGenerator) => StrikeSource[];
  /** True while the network reports nothing, anywhere on Earth. */
  isSilentAt?: (offsetMs: number) => boolean;
}

function createFixedSource(distanceKm: number, isStruckAt: (offsetMs: number) => boolean): StrikeSource {
  const position = computeDestination(SCENARIO_CITY, distanceKm, 45);
  return (offsetMs) => (isStruckAt(offsetMs) ? [position] : []);
}

/** Isolated strikes over the equatorial Pacific, which keep the feed live and never form a hotspot. */
function createDistantSource(random: RandomGenerator): StrikeSource {
  let columnIndex = 0;
  return (offsetMs) => {
    if (offsetMs % DISTANT_STRIKE_INTERVAL_MS !== 0) return [];
    // Visits all 127 one-degree columns, which takes over 10 minutes, before it repeats one.
    columnIndex = (columnIndex + 47) % 127;
    const lat = 3 + 2 * Math.sin(columnIndex / 15) + 2 * sampleNormal(random);
    return [{ lat, lon: wrapLongitude(150 + columnIndex + 0.99 * random()) }];
  };
}

function createWorldSources(random: RandomGenerator): StrikeSource[] {
  return [SQUALL_LINE, ...DISTANT_STORMS].flatMap((storm) => createStormSources(storm, random));
}

const SCENARIOS: Record<ScenarioName, Scenario> = {
  storm: { createSources: createWorldSources },
  'single-strike': {
    createSources: () => [createFixedSource(6.86, (offsetMs) => offsetMs >= 0 && offsetMs % 45_000 === 0)],
  },
  approach: { createSources: (random) => createStormSources(APPROACHING_CELL, random) },
  quiet: {},
  'quiet-with-older-strike': {
    createSources: () => [createFixedSource(3, (offsetMs) => offsetMs === -16 * MINUTE_MS)],
  },
  'data-gap': { isSilentAt: (offsetMs) => offsetMs >= -6 * MINUTE_MS && offsetMs < -MINUTE_MS },
  empty: { isSilentAt: () => true },
  outage: { createSources: createWorldSources, isSilentAt: (offsetMs) => offsetMs >= -30 * SECOND_MS },
};

/** The same strikes on every run: 60 minutes of history, then SCRIPT_DURATION_MS of live strikes. */
export function* createScenarioScript(name: ScenarioName): StrikeScript {
  const { createSources, isSilentAt } = SCENARIOS[name];
  const random = createRandomGenerator(RANDOM_SEED);
  const sources = [...(createSources?.(random) ?? []), createDistantSource(random)];
  for (let offsetMs = -MAX_STRIKE_AGE_MS; offsetMs < SCRIPT_DURATION_MS; offsetMs += SECOND_MS) {
    if (isSilentAt?.(offsetMs)) continue;
    const positions = sources.flatMap((source) => source(offsetMs));
    yield* positions.map((position, index) => {
      const strikeOffsetMs =
        offsetMs + floorToInterval((index * SECOND_MS) / positions.length, STRIKE_SPACING_MS);
      return { ...position, strikeOffsetMs, sendOffsetMs: strikeOffsetMs + NETWORK_DELAY_MS };
    });
  }
}
