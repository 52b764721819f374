import type { FastifyInstance } from 'fastify';
import type { Pool } from 'pg';

import { isDatabaseReachable } from '@/database/pool';
import type { RelayHealth } from '@/server/strikes/register-strikes';
import type { AlertPollHealth } from '@/server/warnings/register-warnings';

interface HealthSources {
  pool: Pool;
  getRelayHealth: () => RelayHealth;
  getAlertPollHealth: () => AlertPollHealth;
}

export function registerHealthRoute(server: FastifyInstance, sources: HealthSources): void {
  server.get('/health', async (_request, reply) => {
    const database = { status: (await isDatabaseReachable(sources.pool)) ? 'ok' : 'failing' };
    const upstream = sources.getRelayHealth();
    const alertPoll = sources.getAlertPollHealth();
    const isFailing =
      database.status === 'failing' || upstream.status === 'down' || alertPoll.status === 'failing';
    reply.code(isFailing ? 503 : 200);
    return { database, upstream, alertPoll };
  });
}
