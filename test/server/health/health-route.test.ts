import { expect, test } from 'vitest';

import { registerHealthRoute } from '@/server/health/health-route';
import { startDatabaseProxy } from '@/test/support/database-proxy';
import { createTestHttpServer } from '@/test/support/http-server';
import { setUpTestDatabase } from '@/test/support/test-database';

const database = setUpTestDatabase();

async function requestHealth({ pool = database.pool, upstream = 'live', alertPoll = 'ok' }) {
  const { server } = await createTestHttpServer();
  registerHealthRoute(server, {
    pool,
    getRelayHealth: () => ({ status: upstream }),
    getAlertPollHealth: () => ({ status: alertPoll }),
  });
  return server.inject('/health');
}

test.each([
  { upstream: 'live', alertPoll: 'ok', statusCode: 200 },
  { upstream: 'not-configured', alertPoll: 'not-configured', statusCode: 200 },
  { upstream: 'down', alertPoll: 'ok', statusCode: 503 },
  { upstream: 'live', alertPoll: 'failing', statusCode: 503 },
])('upstream $upstream and alert poll $alertPoll answer $statusCode', async ({ statusCode, ...statuses }) => {
  expect((await requestHealth(statuses)).statusCode).toBe(statusCode);
});

test('a database that has stopped answering is reported as failing', async () => {
  const proxy = await startDatabaseProxy(database.url);
  await proxy.pool.query('SELECT 1');
  proxy.pauseConnections();
  const response = await requestHealth({ pool: proxy.pool });
  expect([response.statusCode, response.json().database]).toEqual([503, { status: 'failing' }]);
});
