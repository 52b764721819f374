import type { FastifyInstance } from 'fastify';

import { DAY_MS } from '@/domain/time';
import { rainRequestSchema, type RainForecast } from '@/domain/weather/rain';
import { createAddressLimit } from '@/server/address-limit';
import { NotConfiguredError, parseRequestInput } from '@/server/api-error';

import { throwProviderFailure } from './provider-errors';
import type { RainProvider } from './providers';

/** Pirate Weather's free quota is about 333 forecasts a day for all users. */
const MAX_REQUESTS_PER_ADDRESS_PER_DAY = 100;

export function registerRainRoute(server: FastifyInstance, provider: RainProvider | null): void {
  const enforceLimit = createAddressLimit(server, MAX_REQUESTS_PER_ADDRESS_PER_DAY, DAY_MS);

  server.post('/rain', { preHandler: enforceLimit }, async (request): Promise<RainForecast> => {
    if (!provider) throw new NotConfiguredError('rain');
    const { latRounded, lonRounded } = parseRequestInput(rainRequestSchema, request.body);
    return provider.fetchRainForecast({ lat: latRounded, lon: lonRounded }).catch(throwProviderFailure);
  });
}
