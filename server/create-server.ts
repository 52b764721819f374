import type { FastifyInstance } from 'fastify';

import { registerHealthRoute } from './health/health-route';
import { createHttpServer, type HttpServerOptions } from './http-server';
import { registerShare, type ShareOptions } from './share/register-share';
import { registerStrikes, type StrikesOptions } from './strikes/register-strikes';
import { registerWarnings, type WarningsOptions } from './warnings/register-warnings';
import { registerWeather, type WeatherOptions } from './weather/register-weather';

type ServerOptions = HttpServerOptions & StrikesOptions & WarningsOptions & WeatherOptions & ShareOptions;

/** The outside services, for which an entry point passes real adapters or fakes. */
export type Providers = Pick<
  ServerOptions,
  'blitzortungUrls' | 'alertSource' | 'pushSenders' | 'radarProvider' | 'windProvider' | 'rainProvider'
>;

/** Assembles the backend and starts its background tasks. `close` stops them and leaves `pool` open. */
export async function createServer(options: ServerOptions): Promise<FastifyInstance> {
  const server = await createHttpServer(options);
  const { getRelayHealth } = registerStrikes(server, options);
  const { getAlertPollHealth } = registerWarnings(server, options);
  registerWeather(server, options);
  registerShare(server, options);
  registerHealthRoute(server, { pool: options.pool, getRelayHealth, getAlertPollHealth });
  return server;
}
