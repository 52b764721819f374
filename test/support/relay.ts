import { once } from 'node:events';

import { onTestFinished } from 'vitest';
import { WebSocket } from 'ws';

import { startFakeBlitzortung } from '@/dev/backend/fake-blitzortung';
import { type FeedMessage, feedMessageSchema } from '@/domain/strikes/feed-messages';
import { registerStrikes } from '@/server/strikes/register-strikes';

import { createFakeClock } from './fake-clock';
import { createTestHttpServer } from './http-server';

/** A fake Blitzortung server that closes when the current test ends. */
export async function startTestUpstream() {
  const upstream = await startFakeBlitzortung();
  onTestFinished(upstream.close);

  /** Resolves when the relay has processed `strikes`. */
  async function deliverStrikes(strikes) {
    await upstream.waitForSubscriber();
    upstream.sendStrikes(strikes);
    await upstream.waitForDelivery();
  }

  return { ...upstream, deliverStrikes };
}

/** The strike routes on a loopback port, with a fake clock and a connected upstream. */
export async function startTestRelay(pool) {
  const upstream = await startTestUpstream();
  const clock = createFakeClock();
  const { server } = await createTestHttpServer();
  const { getRelayHealth } = registerStrikes(server, { pool, clock, blitzortungUrls: [upstream.url] });
  const url = await server.listen({ host: '127.0.0.1', port: 0 });
  await upstream.waitForSubscriber();
  return { server, url, upstream, clock, getRelayHealth };
}

/** Records the messages of `/feed`. */
export async function connectToFeed(backendUrl: string) {
  const socket = new WebSocket(`${backendUrl}/feed`);
  const messages: FeedMessage[] = [];
  socket.on('message', (data) => messages.push(feedMessageSchema.parse(JSON.parse(String(data)))));
  await once(socket, 'open');
  onTestFinished(() => socket.terminate());
  return {
    socket,
    messages,
    getStrikes: () => messages.flatMap((message) => (message.type === 'strikes' ? message.strikes : [])),
    getStatuses: () =>
      messages.flatMap((message) => (message.type === 'status' ? message.upstreamStatus : [])),
  };
}
