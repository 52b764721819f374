import { pino } from 'pino';
import { onTestFinished } from 'vitest';

import { createHttpServer, type HttpServerOptions } from '@/server/http-server';

/** A logger that appends each line, as JSON text, to `logLines`. */
export function createRecordingLogger() {
  const logLines: string[] = [];
  return { logger: pino({ base: null }, { write: (line) => logLines.push(line) }), logLines };
}

/** The production HTTP server without routes. It closes when the current test ends. */
export async function createTestHttpServer(options: Partial<HttpServerOptions> = {}) {
  const { logger, logLines } = createRecordingLogger();
  const server = await createHttpServer({
    logger,
    trustProxy: false,
    rateLimitPerMinute: 100_000,
    ...options,
  });
  onTestFinished(() => server.close());
  return { server, logLines };
}
