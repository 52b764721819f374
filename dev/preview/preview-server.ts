import { readFile } from 'node:fs/promises';
import path from 'node:path';

import httpProxy from '@fastify/http-proxy';
import serveStatic from '@fastify/static';
import Fastify, { type FastifyInstance } from 'fastify';

import type { DevBackend } from '@/dev/backend/start-dev-backend';

import { registerBackendProxy, type BackendProxy } from './backend-proxy';
import { registerControlRoutes } from './control-routes';

const VENDOR_FILES = [
  { modulePath: 'canvaskit-wasm/bin/full/canvaskit.wasm', contentType: 'application/wasm' },
  { modulePath: 'world-atlas/countries-50m.json', contentType: 'application/json' },
  { modulePath: 'world-atlas/countries-10m.json', contentType: 'application/json' },
  { modulePath: 'us-atlas/counties-10m.json', contentType: 'application/json' },
];

interface PreviewServerOptions {
  backend: DevBackend;
  /** 0 selects a free port. */
  port: number;
  bundle: { metroUrl: string } | { directory: string };
}

export interface PreviewServer extends BackendProxy {
  url: string;
  close: () => Promise<void>;
}

/** Answers every page request outside /api with the app, so that deep links work. */
function registerAppPage(server: FastifyInstance): void {
  server.addHook('onRequest', async (request, reply) => {
    if (!request.headers.accept?.includes('text/html') || request.url.startsWith('/api/')) return;
    await reply.type('text/html').send(await readFile(path.join(__dirname, 'index.html')));
  });
}

/** Serves the app's browser preview and the backend from one origin. */
export async function startPreviewServer({
  backend,
  port,
  bundle,
}: PreviewServerOptions): Promise<PreviewServer> {
  const server = Fastify({ forceCloseConnections: true });
  registerAppPage(server);
  const backendProxy = await registerBackendProxy(server, backend.url);
  registerControlRoutes(server, backend, backendProxy);
  for (const { modulePath, contentType } of VENDOR_FILES) {
    server.get(`/vendor/${path.basename(modulePath)}`, async (_request, reply) =>
      reply.type(contentType).send(await readFile(require.resolve(modulePath))),
    );
  }
  if ('metroUrl' in bundle) await server.register(httpProxy, { upstream: bundle.metroUrl, websocket: true });
  else await server.register(serveStatic, { root: bundle.directory });

  const url = await server.listen({ host: '127.0.0.1', port });
  return { ...backendProxy, url, close: () => server.close() };
}
