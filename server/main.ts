import { once } from 'node:events';

import { pino } from 'pino';

import { migrateDatabase } from '@/database/migrate';
import { createPool } from '@/database/pool';
import { SECOND_MS } from '@/domain/time';

import { parseConfig } from './config';
import { createServer } from './create-server';
import { createProviders, listDisabledProviders } from './providers';
import { createRedactingLogger } from './redacting-logger';

/** Only a database that has stopped answering makes a shutdown take this long. */
const SHUTDOWN_TIMEOUT_MS = 20 * SECOND_MS;
/** After a restart all phones reconnect at once. With Node's default of 511, some connections are reset. */
const LISTEN_BACKLOG = 8192;

async function serveUntilSignal(): Promise<void> {
  const config = parseConfig(process.env);
  const logger = createRedactingLogger(pino());
  const clock = { getNowMs: Date.now };
  const providers = createProviders(config, clock);

  const pool = createPool(config.DATABASE_URL, (error) =>
    logger.error({ err: error }, 'Database connection failed'),
  );
  await migrateDatabase(pool);
  for (const name of listDisabledProviders(config)) logger.warn(`Provider ${name} is not configured`);

  const server = await createServer({
    ...providers,
    pool,
    clock,
    logger,
    trustProxy: config.TRUST_PROXY ?? false,
    rateLimitPerMinute: config.RATE_LIMIT_PER_MINUTE,
    pollIntervalMs: config.NWS_POLL_INTERVAL_MS,
    publicUrl: config.PUBLIC_URL ?? null,
    iosAppId: config.IOS_APP_ID ?? null,
    androidCertificateFingerprints: config.ANDROID_CERTIFICATE_FINGERPRINTS,
  });
  const stopSignal = Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  await server.listen({ host: config.HOST, port: config.PORT, backlog: LISTEN_BACKLOG });

  await stopSignal;
  setTimeout(exitWithError, SHUTDOWN_TIMEOUT_MS, new Error(`Shutdown exceeded ${SHUTDOWN_TIMEOUT_MS} ms`));
  await server.close();
  await pool.end();
}

function exitWithError(error: Error): void {
  console.error(error.message);
  process.exit(1);
}

// Without process.exit, a pending provider request would keep the process alive until its timeout.
serveUntilSignal().then(() => process.exit(0), exitWithError);
