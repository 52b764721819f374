import { readFile } from 'node:fs/promises';
import path from 'node:path';

import type { FastifyInstance } from 'fastify';

import { DAY_MS, SECOND_MS } from '@/domain/time';

const CACHE_CONTROL = `public, max-age=${DAY_MS / SECOND_MS}`;
const BRAND_DIRECTORY = path.join(__dirname, '../../assets/brand');

const ASSETS = [
  { filePath: path.join(__dirname, 'storm-page.css'), contentType: 'text/css; charset=utf-8' },
  { filePath: path.join(BRAND_DIRECTORY, 'mark.svg'), contentType: 'image/svg+xml' },
  { filePath: path.join(BRAND_DIRECTORY, 'link-preview.png'), contentType: 'image/png' },
  {
    filePath: require.resolve('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf'),
    contentType: 'font/ttf',
  },
  {
    filePath: require.resolve('@expo-google-fonts/space-grotesk/600SemiBold/SpaceGrotesk_600SemiBold.ttf'),
    contentType: 'font/ttf',
  },
];

/** Serves each file that the storm page uses at `/share/<file name>`. */
export function registerAssetRoutes(server: FastifyInstance): void {
  for (const { filePath, contentType } of ASSETS) {
    server.get(`/share/${path.basename(filePath)}`, async (_request, reply) => {
      const content = await readFile(filePath);
      return reply.type(contentType).header('cache-control', CACHE_CONTROL).send(content);
    });
  }
}
