import type { Socket } from 'node:net';

import httpProxy from '@fastify/http-proxy';
import type { FastifyInstance } from 'fastify';

export interface BackendProxy {
  /** Airplane mode: ends the app's connections to the backend and refuses new ones. */
  setOffline: (isOffline: boolean) => void;
}

/** Serves the backend under /api. */
export async function registerBackendProxy(server: FastifyInstance, upstream: string): Promise<BackendProxy> {
  const feedSockets = new Set<Socket>();
  let isOffline = false;

  server.addHook('onRequest', async ({ url, socket }, reply) => {
    if (isOffline && url.startsWith('/api/')) {
      reply.hijack();
      socket.destroy();
    } else if (url === '/api/feed') {
      feedSockets.add(socket);
      socket.once('close', () => feedSockets.delete(socket));
    }
  });
  await server.register(httpProxy, { upstream, prefix: '/api', websocket: true, retryMethods: [] });
  // The page behind a shared link refers to its assets by absolute path.
  await server.register(httpProxy, { upstream, prefix: '/share', rewritePrefix: '/share' });

  return {
    setOffline: (value) => {
      isOffline = value;
      if (isOffline) feedSockets.forEach((socket) => socket.destroy());
    },
  };
}
