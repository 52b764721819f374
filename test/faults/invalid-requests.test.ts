import { once } from 'node:events';
import { createServer } from 'node:http';

import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { requestOutcome, SUBSCRIPTION_PATH } from '@/test/support/backend-requests';
import { connectToFeed } from '@/test/support/relay';
import { spawnBackend } from '@/test/support/spawn-backend';
import { setUpTestDatabase } from '@/test/support/test-database';

const NESTED_ARRAYS = `{"latRounded":${'['.repeat(4000)}${']'.repeat(4000)}}`;
const NESTED_OBJECTS = `${'{"a":'.repeat(1300)}1${'}'.repeat(1300)}`;

const database = setUpTestDatabase();
const rainServer = createServer();
let backend;
let url;

beforeAll(async () => {
  await once(rainServer.listen(0, '127.0.0.1').unref(), 'listening');
  backend = spawnBackend({
    DATABASE_URL: database.url,
    PIRATE_WEATHER_BASE_URL: `http://127.0.0.1:${rainServer.address().port}`,
    PIRATE_WEATHER_API_KEY: 'rain-api-key',
  });
  url = await backend.url;
});
afterAll(() => backend.stopProcess('SIGKILL'));

describe.each([
  ['PUT', SUBSCRIPTION_PATH],
  ['POST', '/rain'],
])('%s %s', (method, path) => {
  test.each([
    ['a body of 20 kB', '413 body-too-large', JSON.stringify('x'.repeat(20_000))],
    ['4,000 nested arrays', '400 invalid-request', NESTED_ARRAYS],
    ['1,300 nested objects', '400 invalid-request', NESTED_OBJECTS],
    ['a __proto__ key', '400 invalid-request', '{"__proto__":{"latRounded":1}}'],
  ])('answers %s with %s', async (_name, expectedOutcome, body) => {
    expect(await requestOutcome(method, url + path, body)).toBe(expectedOutcome);
  });
});

test('an oversized chunked body is refused before it ends', async () => {
  const body = new ReadableStream({ start: (controller) => controller.enqueue(Buffer.alloc(20_000, ' ')) });
  const headers = { 'Content-Type': 'application/json' };
  expect((await fetch(`${url}/rain`, { method: 'POST', headers, body, duplex: 'half' })).status).toBe(413);
});

test('a feed client that sends an oversized message is disconnected with code 1009', async () => {
  const { socket } = await connectToFeed(url);
  socket.send('x'.repeat(9000));
  const [closeCode] = await once(socket, 'close');
  expect(closeCode).toBe(1009);
});
