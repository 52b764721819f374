import type { Position } from '@/domain/geo/position';
import { convertNsToMs, type StrikeRecord } from '@/domain/strikes/feed-messages';
import { MAX_STRIKE_AGE_MS } from '@/domain/strikes/strike';
import { type Clock, floorToInterval, MINUTE_MS } from '@/domain/time';
import { createDuplicateFilter } from '@/server/strikes/duplicate-filter';

import { startFakeBlitzortung } from './fake-blitzortung';
import { DISTANT_STRIKE_INTERVAL_MS, STRIKE_SPACING_MS } from './scenarios';
import { findStormPositions } from './storm-positions';
import { createScriptCursor, createStrikeRecord, type StrikeScript } from './strike-script';

const SEND_INTERVAL_MS = 100;
const STORM_WINDOW_MS = 10 * MINUTE_MS;

interface StrikeRequest extends Position {
  ageMs?: number;
}

export interface ScriptPlayer {
  upstreamUrl: string;
  /** What a relay would have stored before the start. Blitzortung itself has no history. */
  history: StrikeRecord[];
  /** Resolves when the relay has processed every strike that is due. */
  deliverDueStrikes: () => Promise<void>;
  /** Sends strikes in addition to the script's, and resolves when the relay has processed them. */
  emitStrikes: (requests: StrikeRequest[]) => Promise<StrikeRecord[]>;
  getStormPositions: () => Position[];
  stop: () => void;
}

/** Plays `script` from a fake Blitzortung server, at the pace of `clock`. */
export async function startScriptPlayer(script: StrikeScript, clock: Clock): Promise<ScriptPlayer> {
  const upstream = await startFakeBlitzortung();
  const startMs = floorToInterval(clock.getNowMs(), STRIKE_SPACING_MS);
  const cursor = createScriptCursor(script, startMs);
  // The last seconds are sent as frames instead, so that the relay reports the upstream live at once.
  const history = cursor
    .takeStrikesUntil(startMs - DISTANT_STRIKE_INTERVAL_MS)
    .filter(createDuplicateFilter(clock).acceptStrike);
  const emittedTimesMs = new Set<number>();
  let recentStrikes = history;
  let sendTimer: ReturnType<typeof setInterval> | undefined;

  function selectYoungerThan(strikes: StrikeRecord[], maxAgeMs: number): StrikeRecord[] {
    const minTimeMs = clock.getNowMs() - maxAgeMs;
    return strikes.filter(({ timeNs }) => convertNsToMs(timeNs) > minTimeMs);
  }

  function sendDueStrikes(): void {
    const strikes = cursor.takeStrikesUntil(clock.getNowMs());
    // After the clock is advanced by hours, most due strikes are too old for the relay.
    upstream.sendStrikes(selectYoungerThan(strikes, MAX_STRIKE_AGE_MS));
    recentStrikes = selectYoungerThan(recentStrikes.concat(strikes), STORM_WINDOW_MS);
  }

  /** Halfway between the times that scenarios use, so that no emitted strike is a duplicate. */
  function allocateTimeMs(latestTimeMs: number): number {
    let timeMs = floorToInterval(latestTimeMs, STRIKE_SPACING_MS) - STRIKE_SPACING_MS / 2;
    while (emittedTimesMs.has(timeMs)) timeMs -= STRIKE_SPACING_MS;
    emittedTimesMs.add(timeMs);
    return timeMs;
  }

  void upstream.waitForSubscriber().then(() => (sendTimer = setInterval(sendDueStrikes, SEND_INTERVAL_MS)));
  return {
    upstreamUrl: upstream.url,
    history,
    deliverDueStrikes: async () => {
      await upstream.waitForSubscriber();
      sendDueStrikes();
      await upstream.waitForDelivery();
    },
    emitStrikes: async (requests) => {
      await upstream.waitForSubscriber();
      const nowMs = clock.getNowMs();
      const strikes = requests.map(({ ageMs = 0, ...position }) =>
        createStrikeRecord(position, allocateTimeMs(nowMs - ageMs)),
      );
      upstream.sendStrikes(strikes);
      await upstream.waitForDelivery();
      return strikes;
    },
    getStormPositions: () => findStormPositions(recentStrikes),
    stop: () => {
      clearInterval(sendTimer);
      upstream.close();
    },
  };
}
