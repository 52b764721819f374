import { HISTORY_INTERVAL_MS } from '@/domain/strikes/feed-messages';
import { MAX_STRIKE_AGE_MS, type Strike } from '@/domain/strikes/strike';
import { mergeStrikes, type StrikeList } from '@/domain/strikes/strike-list';
import { floorToInterval } from '@/domain/time';

import type { StrikeHistory } from './strike-sources';

/** The start times of the intervals that cover `fromMs` to `toMs`, newest first. */
export function listIntervalStartsMs(fromMs: number, toMs: number): number[] {
  const newestStartMs = floorToInterval(toMs, HISTORY_INTERVAL_MS);
  const length = (newestStartMs - floorToInterval(fromMs, HISTORY_INTERVAL_MS)) / HISTORY_INTERVAL_MS + 1;
  return Array.from({ length }, (_, index) => newestStartMs - index * HISTORY_INTERVAL_MS);
}

/** The strikes that the map showed at `timeMs`. */
export async function loadStrikesAtTime(history: StrikeHistory, timeMs: number): Promise<StrikeList> {
  let strikes: StrikeList = [];
  const addChunk = (chunk: Strike[]): void => {
    strikes = mergeStrikes(strikes, chunk);
  };
  const startsMs = listIntervalStartsMs(timeMs - MAX_STRIKE_AGE_MS, timeMs);
  await Promise.all(startsMs.map((startMs) => history.loadInterval(startMs, addChunk)));
  return strikes;
}
