import { expect, test } from 'vitest';

import { createBackendStrikeHistory } from '@/client/adapters/backend-strike-sources';
import { startLoopbackServer } from '@/test/support/loopback-server';
import { buildStrikeRecord } from '@/test/support/strike-builders';

async function loadChunkSizes(body: object) {
  const server = await startLoopbackServer((_request, response) => response.end(JSON.stringify(body)));
  const chunkSizes: number[] = [];
  await createBackendStrikeHistory(server.url).loadInterval(0, (strikes) => chunkSizes.push(strikes.length));
  return chunkSizes;
}

test('a large interval is delivered whole, in chunks', async () => {
  expect(await loadChunkSizes({ strikes: Array(1500).fill(buildStrikeRecord()) })).toEqual([700, 700, 100]);
});

test('a response without strikes is an error, not an empty interval', async () => {
  await expect(loadChunkSizes({ login: 'required' })).rejects.toThrow('strikes');
});

test('an invalid strike is an error that names the field', async () => {
  await expect(loadChunkSizes({ strikes: [buildStrikeRecord({ lat: 91 })] })).rejects.toThrow('lat');
});
