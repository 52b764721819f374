import type { FastifyInstance } from 'fastify';

import type { Clock } from '@/domain/time';

import type { RadarProvider, RainProvider, WindProvider } from './providers';
import { registerRadarRoutes } from './radar-routes';
import { registerRainRoute } from './rain-route';
import { registerWindRoute } from './wind-route';

/** The routes of a provider that is null answer 503 with the error code `not-configured`. */
export interface WeatherOptions {
  clock: Clock;
  radarProvider: RadarProvider | null;
  windProvider: WindProvider | null;
  rainProvider: RainProvider | null;
}

export function registerWeather(server: FastifyInstance, options: WeatherOptions): void {
  registerRadarRoutes(server, options.radarProvider, options.clock);
  registerWindRoute(server, options.windProvider);
  registerRainRoute(server, options.rainProvider);
}
