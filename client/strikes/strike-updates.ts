import type { AppLifecycle, Unsubscribe } from '@/client/app-lifecycle';
import type { FeedMessage, UpstreamStatus } from '@/domain/strikes/feed-messages';
import { createStrike } from '@/domain/strikes/strike';
import { SECOND_MS } from '@/domain/time';

import { createHistoryBackfill } from './history-backfill';
import { openReconnectingFeed } from './reconnecting-feed';
import type { ServerClock } from './server-clock';
import type { StrikeFeed, StrikeHistory } from './strike-sources';
import type { StrikeStore } from './strike-store';

interface StrikeUpdateDependencies {
  strikeStore: StrikeStore;
  clock: ServerClock;
  strikeFeed: StrikeFeed;
  strikeHistory: StrikeHistory;
  appLifecycle: AppLifecycle;
}

/** Keeps the strike store current while the app is in the foreground. */
export function startStrikeUpdates(dependencies: StrikeUpdateDependencies): Unsubscribe {
  const { strikeStore, clock, strikeFeed, strikeHistory, appLifecycle } = dependencies;
  const { addStrikes, sampleScene } = strikeStore.getState();
  const backfill = createHistoryBackfill(strikeHistory, strikeStore);
  let lastStatusMs = -Infinity;
  let stopSession: Unsubscribe | null = null;

  function handleStatus(serverTimeMs: number, upstreamStatus: UpstreamStatus): void {
    clock.addSample(serverTimeMs);
    // The history waits for the first status, because the device's clock could name the wrong intervals.
    if (!strikeStore.getState().isConnected) backfill.addGap(lastStatusMs, serverTimeMs);
    backfill.loadQueuedIntervals();
    lastStatusMs = serverTimeMs;
    strikeStore.setState(
      upstreamStatus === 'live'
        ? { isConnected: true, feedStatus: 'live', lastLiveMs: serverTimeMs }
        : { isConnected: true, feedStatus: 'reconnecting' },
    );
  }

  function handleMessage(message: FeedMessage): void {
    if (message.type === 'status') handleStatus(message.serverTimeMs, message.upstreamStatus);
    else addStrikes(message.strikes.map((record) => createStrike(record, clock.getNowMs())));
  }

  function resetConnectionState(feedStatus: 'connecting' | 'reconnecting'): void {
    clock.discardSamples();
    strikeStore.setState({ isConnected: false, feedStatus });
  }

  function startSession(): Unsubscribe {
    resetConnectionState('connecting');
    sampleScene();
    const samplingTimer = setInterval(sampleScene, SECOND_MS);
    const connection = openReconnectingFeed(strikeFeed, {
      onMessage: handleMessage,
      onDisconnect: () => resetConnectionState('reconnecting'),
    });
    return () => {
      clearInterval(samplingTimer);
      connection.close();
    };
  }

  function setSessionActive(isActive: boolean): void {
    stopSession?.();
    stopSession = isActive ? startSession() : null;
  }

  setSessionActive(appLifecycle.isInForeground());
  const unsubscribe = appLifecycle.onForegroundChange(setSessionActive);
  return () => {
    unsubscribe();
    setSessionActive(false);
  };
}
