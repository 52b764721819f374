import type { RadarOutcome } from '@/dev/weather-outcomes';
import type { Position } from '@/domain/geo/position';
import { floorToInterval, MINUTE_MS, type Clock } from '@/domain/time';
import { NotConfiguredError } from '@/server/api-error';
import type { ListedRadarFrame, RadarProvider } from '@/server/weather/providers';

import { renderFakeRadarTile } from './fake-radar-tile';

const FRAME_INTERVAL_MS = 10 * MINUTE_MS;
const STALE_FRAME_AGE_MS = 45 * MINUTE_MS;

export interface FakeRadarProvider extends RadarProvider {
  setOutcome: (outcome: RadarOutcome) => void;
}

interface FakeRadarOptions {
  clock: Clock;
  /** The centre of each storm cell. */
  getStormPositions: () => Position[];
}

export function createFakeRadarProvider({ clock, getStormPositions }: FakeRadarOptions): FakeRadarProvider {
  let outcome: RadarOutcome = 'available';

  const buildFrame = (timeMs: number): ListedRadarFrame => ({
    frameId: String(timeMs),
    timeMs,
    requiresDownload: () => false,
    fetchTile: async (tile) => renderFakeRadarTile(tile, getStormPositions()),
  });

  return {
    attribution: { text: 'Simulated radar', url: 'https://example.com/' },
    setOutcome: (nextOutcome) => {
      outcome = nextOutcome;
    },
    fetchFrames: async () => {
      if (outcome === 'not-configured') throw new NotConfiguredError('radar');
      if (outcome === 'failure') throw new Error('The outcome of the fake radar provider is "failure"');
      const ageMs = outcome === 'stale' ? STALE_FRAME_AGE_MS : 0;
      const newestTimeMs = floorToInterval(clock.getNowMs() - ageMs, FRAME_INTERVAL_MS);
      return [buildFrame(newestTimeMs - FRAME_INTERVAL_MS), buildFrame(newestTimeMs)];
    },
  };
}
