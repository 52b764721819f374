import { once } from 'node:events';

import { describe, expect, test } from 'vitest';
import { WebSocket } from 'ws';

import { ApiError } from '@/server/api-error';
import { createTestHttpServer } from '@/test/support/http-server';

const JSON_HEADERS = { 'content-type': 'application/json' };

async function createServerWithRoute(handler = () => ({}), options = {}) {
  const { server, logLines } = await createTestHttpServer(options);
  server.all('/items/:id', handler);
  return { server, logLines };
}

describe('error responses', () => {
  test('an ApiError sets the status, code and message', async () => {
    const { server } = await createServerWithRoute(() =>
      Promise.reject(new ApiError(410, 'gone', 'Deleted')),
    );
    const response = await server.inject('/items/1');
    expect([response.statusCode, response.json()]).toEqual([410, { error: 'gone', message: 'Deleted' }]);
  });

  test('an unexpected error answers 500 without its message', async () => {
    const { server } = await createServerWithRoute(() => Promise.reject(new Error('internal detail')));
    const response = await server.inject('/items/1');
    expect([response.statusCode, response.json()]).toEqual([
      500,
      { error: 'internal-error', message: 'The request failed on the server' },
    ]);
  });

  test.each([
    ['an unknown path', 404, 'not-found', { url: '/unknown' }],
    ['invalid percent-encoding', 400, 'invalid-request', { url: '/items/%E0%A4%A' }],
    ['malformed JSON', 400, 'invalid-request', { headers: JSON_HEADERS, payload: '{"a":' }],
    ['a body of 8193 bytes', 413, 'body-too-large', { headers: JSON_HEADERS, payload: '1'.repeat(8193) }],
    [
      'an XML body',
      415,
      'unsupported-media-type',
      { headers: { 'content-type': 'text/xml' }, payload: '<a/>' },
    ],
  ])('%s answers %i %s', async (_name, statusCode, code, request) => {
    const { server } = await createServerWithRoute();
    const response = await server.inject({ method: 'POST', url: '/items/1', ...request });
    expect([response.statusCode, response.json()]).toEqual([
      statusCode,
      { error: code, message: expect.any(String) },
    ]);
  });
});

describe('rate limit', () => {
  const requestFrom = (server, address) =>
    server.inject({ url: '/items/1', headers: { 'x-forwarded-for': address } });

  test('a request above the limit answers 429', async () => {
    const { server } = await createServerWithRoute(undefined, { rateLimitPerMinute: 1 });
    await server.inject('/items/1');
    const response = await server.inject('/items/1');
    expect([response.statusCode, response.json().error]).toEqual([429, 'rate-limited']);
  });

  test('X-Forwarded-For from an untrusted address does not reset the limit', async () => {
    const { server } = await createServerWithRoute(undefined, { rateLimitPerMinute: 1 });
    await requestFrom(server, '192.0.2.1');
    expect((await requestFrom(server, '192.0.2.2')).statusCode).toBe(429);
  });

  test('clients behind a trusted proxy have separate limits', async () => {
    const { server } = await createServerWithRoute(undefined, {
      rateLimitPerMinute: 1,
      trustProxy: ['127.0.0.1'],
    });
    await requestFrom(server, '192.0.2.1');
    expect((await requestFrom(server, '192.0.2.2')).statusCode).toBe(200);
  });
});

test('a response is not cacheable by default', async () => {
  const { server } = await createServerWithRoute();
  expect((await server.inject('/items/1')).headers['cache-control']).toBe('no-store');
});

test('a large JSON response is compressed', async () => {
  const { server } = await createServerWithRoute(() => ({ text: 'a'.repeat(5000) }));
  const response = await server.inject({ url: '/items/1', headers: { 'accept-encoding': 'gzip' } });
  expect(response.headers['content-encoding']).toBe('gzip');
});

describe('logging', () => {
  test('successful and unmatched requests log nothing', async () => {
    const { server, logLines } = await createServerWithRoute();
    await server.inject('/items/1');
    await server.inject('/unknown');
    expect(logLines).toEqual([]);
  });

  test('a server fault is logged with the route pattern, not the URL or the client address', async () => {
    const { server, logLines } = await createServerWithRoute(() => Promise.reject(new Error('Query failed')));
    await server.inject({ url: '/items/device-17?lat=35.47', remoteAddress: '192.0.2.1' });
    expect(JSON.parse(logLines[0])).toMatchObject({
      route: 'GET /items/:id',
      err: { message: 'Query failed' },
    });
    expect(logLines.join()).not.toMatch(/device-17|35\.47|192\.0\.2\.1/);
  });

  test('a logged cause omits the row that PostgreSQL quotes', async () => {
    const { server, logLines } = await createTestHttpServer();
    const cause = Object.assign(new Error('duplicate key'), {
      code: '23505',
      detail: 'Key (token)=(abc123)',
    });
    server.log.error({ err: new Error('Insert failed', { cause }) });
    expect(JSON.parse(logLines[0]).err.cause).toEqual({
      type: 'Error',
      code: '23505',
      message: 'duplicate key',
      stack: expect.any(String),
    });
  });

  test('a WebSocket upgrade on an HTTP route does not log the URL', async () => {
    const { server, logLines } = await createServerWithRoute();
    const url = await server.listen({ host: '127.0.0.1', port: 0 });
    await once(new WebSocket(`${url}/items/device-17`), 'close');
    expect(logLines.join()).not.toContain('device-17');
  });
});
