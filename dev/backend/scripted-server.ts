import type { AddressInfo } from 'node:net';

import type { Pool } from 'pg';
import { pino } from 'pino';

import { insertStrikes } from '@/database/strikes';
import type { Clock } from '@/domain/time';
import { createServer } from '@/server/create-server';

import type { FakeProviders } from './fake-providers';
import { formatLogLine } from './log-format';
import { type ScriptPlayer, startScriptPlayer } from './script-player';
import type { StrikeScript } from './strike-script';

const ALERT_POLL_INTERVAL_MS = 500;
const RATE_LIMIT_PER_MINUTE = 100_000;

interface ScriptedServerOptions {
  pool: Pool;
  clock: Clock;
  fakes: FakeProviders;
  host: string;
  port: number;
  publicUrl: string | null;
}

export interface ScriptedServer {
  port: number;
  player: ScriptPlayer;
  close: () => Promise<void>;
}

/** The production server on fake providers, with the strikes of `script` and no others. */
export async function startScriptedServer(
  script: StrikeScript,
  { pool, clock, fakes, host, port, publicUrl }: ScriptedServerOptions,
): Promise<ScriptedServer> {
  const player = await startScriptPlayer(script, clock);
  await pool.query('TRUNCATE strikes');
  await insertStrikes(pool, player.history);
  const server = await createServer({
    ...fakes,
    blitzortungUrls: [player.upstreamUrl],
    pushSenders: { ios: fakes.pushSender, android: fakes.pushSender },
    pool,
    clock,
    logger: pino({ level: 'error' }, { write: (line) => console.error(formatLogLine(line)) }),
    trustProxy: false,
    rateLimitPerMinute: RATE_LIMIT_PER_MINUTE,
    pollIntervalMs: ALERT_POLL_INTERVAL_MS,
    publicUrl,
    iosAppId: null,
    androidCertificateFingerprints: [],
  });
  // A change of scenario does not wait for requests in progress.
  server.addHook('preClose', async () => server.server.closeAllConnections());
  server.addHook('onClose', async () => player.stop());
  await server.listen({ host, port }).catch(async (error: unknown) => {
    await server.close();
    throw error;
  });
  await player.deliverDueStrikes();
  return { port: (server.server.address() as AddressInfo).port, player, close: () => server.close() };
}
