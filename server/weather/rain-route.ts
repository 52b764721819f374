import type { FastifyInstance } from 'fastify';

import { rainRequestSchema, type RainForecast } from '@/domain/weather/rain';
import { parseRequestInput } from '@/server/api-error';

import { ProviderNotConfiguredError, throwProviderFailure } from './provider-errors';
import type { RainProvider } from './providers';

export function registerRainRoute(server: FastifyInstance, provider: RainProvider | null): void {
  server.post('/rain', async (request): Promise<RainForecast> => {
    if (!provider) throw new ProviderNotConfiguredError('rain');
    const { latRounded, lonRounded } = parseRequestInput(rainRequestSchema, request.body);
    return provider.fetchRainForecast({ lat: latRounded, lon: lonRounded }).catch(throwProviderFailure);
  });
}
