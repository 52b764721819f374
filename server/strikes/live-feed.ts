import type { WebSocket } from 'ws';

import type { FeedMessage, StrikeRecord, UpstreamStatus } from '@/domain/strikes/feed-messages';
import { type Clock, SECOND_MS } from '@/domain/time';

import { createFeedClients } from './feed-clients';

const BATCH_INTERVAL_MS = 200;
const STATUS_INTERVAL_MS = 5 * SECOND_MS;
/** Longer than a history response can be stale, so that the backlog and the history overlap. */
const BACKLOG_DURATION_MS = 30 * SECOND_MS;

export interface LiveFeed {
  addClient: (socket: WebSocket) => void;
  publishStrike: (strike: StrikeRecord) => void;
  stop: () => void;
}

function encodeMessage(message: FeedMessage): Buffer {
  return Buffer.from(JSON.stringify(message));
}

/** `phase`, from 0 to 1, advances the batches by that fraction of their interval. */
export function startLiveFeed(clock: Clock, getUpstreamStatus: () => UpstreamStatus, phase = 0): LiveFeed {
  const clients = createFeedClients();
  let pendingStrikes: StrikeRecord[] = [];
  let backlog: { sentAtMs: number; strikes: StrikeRecord[] }[] = [];
  let backlogMessage: Buffer | null = null;
  let lastStatus = createStatus();
  let batchTimer = setTimeout(sendBatch, BATCH_INTERVAL_MS * (1 - phase));

  function createStatus(): Extract<FeedMessage, { type: 'status' }> {
    return { type: 'status', serverTimeMs: clock.getNowMs(), upstreamStatus: getUpstreamStatus() };
  }

  function broadcastPendingStrikes(): void {
    if (pendingStrikes.length === 0) return;
    clients.broadcastMessage(encodeMessage({ type: 'strikes', strikes: pendingStrikes }));
    backlog.push({ sentAtMs: clock.getNowMs(), strikes: pendingStrikes });
    pendingStrikes = [];
  }

  function broadcastStatusIfDue(): void {
    const status = createStatus();
    // The absolute value keeps statuses coming after the system clock is set back.
    const elapsedMs = Math.abs(status.serverTimeMs - lastStatus.serverTimeMs);
    if (elapsedMs < STATUS_INTERVAL_MS && status.upstreamStatus === lastStatus.upstreamStatus) return;
    lastStatus = status;
    clients.broadcastMessage(encodeMessage(status));
  }

  function expireBacklog(): void {
    backlog = backlog.filter(({ sentAtMs }) => clock.getNowMs() - sentAtMs <= BACKLOG_DURATION_MS);
    backlogMessage = null;
  }

  function sendBatch(): void {
    batchTimer = setTimeout(sendBatch, BATCH_INTERVAL_MS);
    broadcastPendingStrikes();
    broadcastStatusIfDue();
    expireBacklog();
  }

  return {
    addClient: (socket) => {
      // Encoded once per batch interval, however many clients connect in it.
      backlogMessage ??= encodeMessage({
        type: 'strikes',
        strikes: backlog.flatMap(({ strikes }) => strikes),
      });
      clients.addClient(socket, [encodeMessage(createStatus()), backlogMessage]);
    },
    publishStrike: (strike) => pendingStrikes.push(strike),
    stop: () => {
      clearInterval(batchTimer);
      clients.disconnectAll();
    },
  };
}
