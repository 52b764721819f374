import type { FastifyInstance } from 'fastify';
import { z } from 'zod';

import { MINUTE_MS, SECOND_MS, type Clock } from '@/domain/time';
import {
  isRadarFrameStale,
  RADAR_MAX_FRAME_AGE_MS,
  RADAR_MAX_ZOOM,
  type RadarFrame,
} from '@/domain/weather/radar';
import { createAddressLimit } from '@/server/address-limit';
import { ApiError, NotConfiguredError, parseRequestInput } from '@/server/api-error';
import { createIntegerParameterSchema } from '@/server/integer-parameter';

import { throwProviderFailure } from './provider-errors';
import type { RadarProvider } from './providers';

const TILE_CACHE_CONTROL = `public, max-age=${RADAR_MAX_FRAME_AGE_MS / SECOND_MS}, immutable`;
/** Leaves part of the provider's rate limit to other users. */
const MAX_UNCACHED_TILES_PER_ADDRESS_PER_MINUTE = 60;

const indexSchema = createIntegerParameterSchema({ min: 0, max: 2 ** RADAR_MAX_ZOOM - 1 });
const tileParametersSchema = z
  .object({
    frameId: z.string(),
    z: createIntegerParameterSchema({ min: 0, max: RADAR_MAX_ZOOM }),
    x: indexSchema,
    y: indexSchema,
  })
  .refine((tile) => tile.x < 2 ** tile.z, { path: ['x'], error: 'must be less than 2^z' })
  .refine((tile) => tile.y < 2 ** tile.z, { path: ['y'], error: 'must be less than 2^z' });

export function registerRadarRoutes(
  server: FastifyInstance,
  provider: RadarProvider | null,
  clock: Clock,
): void {
  const enforceDownloadLimit = createAddressLimit(
    server,
    MAX_UNCACHED_TILES_PER_ADDRESS_PER_MINUTE,
    MINUTE_MS,
  );

  server.get('/radar', async (): Promise<RadarFrame> => {
    if (!provider) throw new NotConfiguredError('radar');
    const frames = await provider.fetchFrames().catch(throwProviderFailure);
    const frame = frames.at(-1);
    if (!frame || isRadarFrameStale(frame, clock.getNowMs())) {
      throw new ApiError(
        502,
        'provider-stale',
        `The newest radar frame is over ${RADAR_MAX_FRAME_AGE_MS} ms old`,
      );
    }
    const { frameId, timeMs } = frame;
    return { frameId, timeMs, maxZoom: RADAR_MAX_ZOOM, attribution: provider.attribution };
  });

  server.get('/radar/:frameId/:z/:x/:y.png', async (request, reply) => {
    if (!provider) throw new NotConfiguredError('radar');
    const { frameId, ...tile } = parseRequestInput(tileParametersSchema, request.params);
    const frames = await provider.fetchFrames().catch(throwProviderFailure);
    const frame = frames.find((listedFrame) => listedFrame.frameId === frameId);
    if (!frame) throw new ApiError(404, 'not-found', `frameId: must be a listed frame, received ${frameId}`);
    if (frame.requiresDownload(tile)) await enforceDownloadLimit(request, reply);
    const png = await frame.fetchTile(tile).catch(throwProviderFailure);
    return reply.type('image/png').header('Cache-Control', TILE_CACHE_CONTROL).send(png);
  });
}
