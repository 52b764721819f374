import type { FastifyInstance } from 'fastify';
import type { Pool } from 'pg';
import { WebSocket } from 'ws';

import { deleteStrikesBefore, selectStrikesAsJson } from '@/database/strikes';
import type { UpstreamStatus } from '@/domain/strikes/feed-messages';
import { type Clock, HOUR_MS, MINUTE_MS } from '@/domain/time';
import { ApiError } from '@/server/api-error';
import { startPeriodicTask } from '@/server/periodic-task';

import { startBlitzortungClient } from './blitzortung-client';
import { registerHistoryRoute } from './history-route';
import { startStaggeredFeed } from './staggered-feed';
import { createStrikeIntake } from './strike-intake';
import { startStrikeWriter } from './strike-writer';

/** A shared link is valid for 24 hours and shows the hour before its time. */
const RETENTION_MS = 25 * HOUR_MS;
const RETENTION_INTERVAL_MS = MINUTE_MS;

export interface StrikesOptions {
  pool: Pool;
  clock: Clock;
  blitzortungUrls: string[] | null;
}

export interface RelayHealth {
  status: UpstreamStatus | 'not-configured';
  skippedFrameCount: number;
  queuedStrikeCount: number;
}

/** Relays Blitzortung to `/feed`, stores the strikes, and serves them at `/strikes/{startMs}`. */
export function registerStrikes(
  server: FastifyInstance,
  { pool, clock, blitzortungUrls }: StrikesOptions,
): { getRelayHealth: () => RelayHealth } {
  const intake = createStrikeIntake(clock, (strike) => {
    feed.publishStrike(strike);
    writer.enqueueStrike(strike);
  });
  const feed = startStaggeredFeed(clock, intake.getUpstreamStatus);
  const writer = startStrikeWriter(pool, clock, server.log);
  const upstreamClient =
    blitzortungUrls &&
    startBlitzortungClient({
      urls: blitzortungUrls,
      openSocket: (url, options) => new WebSocket(url, options),
      logger: server.log,
      onStrike: intake.receiveStrike,
      onInvalidFrame: intake.countSkippedFrame,
    });
  const retentionTask = startPeriodicTask({
    intervalMs: RETENTION_INTERVAL_MS,
    run: () => deleteStrikesBefore(pool, clock.getNowMs() - RETENTION_MS),
    onError: (error) => server.log.error({ err: error }, 'Deleting expired strikes failed'),
  });

  server.route({
    method: 'GET',
    url: '/feed',
    wsHandler: feed.addClient,
    handler: () => {
      throw new ApiError(400, 'invalid-request', 'Upgrade: must be websocket');
    },
  });
  registerHistoryRoute(server, clock, async (startMs, endMs) => {
    // Otherwise the first response after a database outage would be cached without the queued strikes.
    await writer.flushQueue();
    return selectStrikesAsJson(pool, startMs, endMs);
  });

  server.addHook('preClose', async () => feed.stop());
  server.addHook('onClose', async () => {
    upstreamClient?.stop();
    await Promise.all([writer.stop(), retentionTask.stop()]);
  });

  return {
    getRelayHealth: () => ({
      status: upstreamClient ? intake.getUpstreamStatus() : 'not-configured',
      skippedFrameCount: intake.getSkippedFrameCount(),
      queuedStrikeCount: writer.getQueueLength(),
    }),
  };
}
