import { expect, test } from 'vitest';

import { createBackendWarningSource } from '@/client/adapters/backend-warning-source';
import { buildWarning } from '@/test/support/build-warning';
import { startLoopbackServer } from '@/test/support/loopback-server';

async function createSourceWithResponse(statusCode: number, body: object) {
  const { url, requests } = await startLoopbackServer((_request, response) =>
    response.writeHead(statusCode).end(JSON.stringify(body)),
  );
  return { source: createBackendWarningSource(url), requests };
}

test('fetches the national list without a location', async () => {
  const warningList = { lastSuccessfulPollMs: 1000, warnings: [buildWarning()] };
  const { source, requests } = await createSourceWithResponse(200, warningList);
  expect(await source.fetchWarnings()).toEqual(warningList);
  expect(requests).toMatchObject([{ method: 'GET', url: '/warnings', body: '' }]);
});

test('an error status rejects instead of reading as no warnings', async () => {
  const { source } = await createSourceWithResponse(503, { error: 'not-configured' });
  await expect(source.fetchWarnings()).rejects.toMatchObject({ code: 'not-configured' });
});

test('a response without a list rejects', async () => {
  const { source } = await createSourceWithResponse(200, { lastSuccessfulPollMs: 1000 });
  await expect(source.fetchWarnings()).rejects.toThrow('warnings');
});
