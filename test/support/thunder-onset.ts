import { createThunderPlayer } from '@/client/thunder/thunder-player';
import { startThunderScheduler } from '@/client/thunder/thunder-scheduler';
import { SPEED_OF_SOUND_KM_PER_SECOND } from '@/domain/thunder/propagation';

import { createFakeClock } from './fake-clock';
import { buildStrike, JACKSON } from './strike-builders';
import { createOfflineGraph, findOnsetMs } from './thunder-rendering';

/** The rendered audio starts this long before the ring reaches home. */
const LEAD_MS = 500;

/** Runs one strike through the scheduler and the graph, and returns its onset minus its ring's arrival. */
export async function measureOnsetErrorMs(distanceKm: number, strikeAgeMs = 0) {
  const strike = buildStrike({ distanceKm, ageMs: strikeAgeMs });
  const ringArrivalMs = strike.timeMs + (distanceKm / SPEED_OF_SOUND_KM_PER_SECOND) * 1000;
  const clock = createFakeClock(ringArrivalMs - LEAD_MS);
  const graph = createOfflineGraph(1);

  await new Promise<void>((resolve) => {
    const player = createThunderPlayer({
      clock,
      getVolume: () => 1,
      thunderOutput: {
        isRunning: () => true,
        resumeAudio: async () => {},
        suspendAudio: () => {},
        playThunder: (thunder, options) => {
          stopScheduler();
          resolve();
          return graph.playThunder({ ...thunder, ...options });
        },
      },
    });
    const stopScheduler = startThunderScheduler(JACKSON, { clock, player, getStrikes: () => [strike] });
  });
  return findOnsetMs((await graph.renderAudio()).mono) - LEAD_MS;
}
