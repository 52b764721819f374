import type { Unsubscribe } from '@/client/app-lifecycle';
import type { Position } from '@/domain/geo/position';
import type { Strike } from '@/domain/strikes/strike';
import type { StrikeList } from '@/domain/strikes/strike-list';
import { findPendingThunder } from '@/domain/thunder/pending-thunder';
import { computeThunderTimeMs } from '@/domain/thunder/propagation';
import { createStrikeThunder } from '@/domain/thunder/thunder';
import type { Clock } from '@/domain/time';

import type { ThunderPlayer } from './thunder-player';

const POLL_INTERVAL_MS = 200;
/** A sound is passed to the audio clock this early, so that a late JavaScript timer cannot delay its onset. */
const LOOKAHEAD_MS = 800;

interface ThunderSchedulerDependencies {
  clock: Clock;
  player: ThunderPlayer;
  getStrikes: () => StrikeList;
}

/** Schedules each strike's thunder once, for the instant at which its ring reaches `observer`. */
export function startThunderScheduler(
  observer: Position,
  { clock, player, getStrikes }: ThunderSchedulerDependencies,
): Unsubscribe {
  const scheduledStrikes = new WeakSet<Strike>();

  function scheduleDueThunder(): void {
    const nowMs = clock.getNowMs();
    const pendingStrikes = findPendingThunder(getStrikes(), observer, nowMs);
    const isOutputRunning = player.prepareOutput(pendingStrikes.length > 0);
    if (!isOutputRunning) return;

    // Nearest first, so that no sound is synthesized only to be dropped for the next one.
    const dueStrikes = pendingStrikes
      .filter((pending) => computeThunderTimeMs(pending) <= nowMs + LOOKAHEAD_MS)
      .filter(({ strike }) => !scheduledStrikes.has(strike))
      .sort((first, second) => first.distanceKm - second.distanceKm);
    for (const dueStrike of dueStrikes) {
      scheduledStrikes.add(dueStrike.strike);
      const delayMs = Math.max(0, computeThunderTimeMs(dueStrike) - clock.getNowMs());
      player.scheduleThunder(createStrikeThunder(dueStrike), delayMs);
    }
  }

  const timer = setInterval(scheduleDueThunder, POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}
