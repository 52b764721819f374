import { once } from 'node:events';

import { expect, test } from 'vitest';

import { createFeedClients } from '@/server/strikes/feed-clients';
import { createTestHttpServer } from '@/test/support/http-server';
import { connectToFeed } from '@/test/support/relay';

const MESSAGE = '{"type":"strikes","strikes":[]}';

async function startFeedServer() {
  const { server } = await createTestHttpServer();
  const clients = createFeedClients();
  server.get('/feed', { websocket: true }, (socket) => clients.addClient(socket, []));
  const url = await server.listen({ host: '127.0.0.1', port: 0 });
  return { clients, url, getConnectionCount: () => server.websocketServer.clients.size };
}

test('messages are text frames', async () => {
  const { clients, url } = await startFeedServer();
  const { socket } = await connectToFeed(url);
  clients.broadcastMessage(Buffer.from(MESSAGE));
  const [, isBinary] = await once(socket, 'message');
  expect(isBinary).toBe(false);
});

test('a client that stops reading is disconnected while another receives every message', async () => {
  const { clients, url, getConnectionCount } = await startFeedServer();
  const pausedClient = await connectToFeed(url);
  const readingClient = await connectToFeed(url);
  pausedClient.socket.pause();

  // 50 MB in total, which exceeds the kernel's socket buffers.
  const largeMessage = Buffer.from(MESSAGE.padEnd(250_000));
  for (let messageIndex = 0; messageIndex < 200; messageIndex += 1) {
    clients.broadcastMessage(largeMessage);
    await once(readingClient.socket, 'message');
  }

  expect(readingClient.messages).toHaveLength(200);
  await expect.poll(getConnectionCount).toBe(1);
});
