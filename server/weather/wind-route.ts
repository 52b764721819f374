import type { FastifyInstance } from 'fastify';
import { LRUCache } from 'lru-cache';
import { z } from 'zod';

import {
  WIND_GRID_POINTS_PER_SIDE,
  WIND_GRID_STEP_DEG,
  WIND_REGION_SIZE_DEG,
  type WindGrid,
  type WindRegion,
} from '@/domain/weather/wind-grid';
import { NotConfiguredError, parseRequestInput } from '@/server/api-error';
import { createIntegerParameterSchema } from '@/server/integer-parameter';

import { throwProviderFailure } from './provider-errors';
import type { WindField, WindProvider } from './providers';

const REGION_COUNT = (180 / WIND_REGION_SIZE_DEG) * (360 / WIND_REGION_SIZE_DEG);

const regionParametersSchema = z.object({
  southLat: createIntegerParameterSchema({ min: -90, max: 60, step: WIND_REGION_SIZE_DEG }),
  westLon: createIntegerParameterSchema({ min: -180, max: 150, step: WIND_REGION_SIZE_DEG }),
});

const roundToOneDecimal = (value: number): number => Math.round(value * 10) / 10;

export function registerWindRoute(server: FastifyInstance, provider: WindProvider | null): void {
  const bodies = new LRUCache<string, string>({ max: REGION_COUNT });

  server.get('/wind/:southLat/:westLon', async (request, reply) => {
    if (!provider) throw new NotConfiguredError('wind');
    const region = parseRequestInput(regionParametersSchema, request.params);
    const field = await provider.fetchWindField().catch(throwProviderFailure);
    const key = `${field.timeMs}/${region.southLat}/${region.westLon}`;
    const body = bodies.get(key) ?? JSON.stringify(sampleRegion(field, region));
    bodies.set(key, body);
    return reply.type('application/json').send(body);
  });
}

function sampleRegion(field: WindField, { southLat, westLon }: WindRegion): WindGrid {
  const grid: WindGrid = { timeMs: field.timeMs, eastwardMetersPerSecond: [], northwardMetersPerSecond: [] };
  for (let row = 0; row < WIND_GRID_POINTS_PER_SIDE; row++) {
    for (let column = 0; column < WIND_GRID_POINTS_PER_SIDE; column++) {
      const velocity = field.getVelocity({
        lat: southLat + row * WIND_GRID_STEP_DEG,
        lon: westLon + column * WIND_GRID_STEP_DEG,
      });
      grid.eastwardMetersPerSecond.push(roundToOneDecimal(velocity.eastwardMetersPerSecond));
      grid.northwardMetersPerSecond.push(roundToOneDecimal(velocity.northwardMetersPerSecond));
    }
  }
  return grid;
}
