import type { FastifyInstance } from 'fastify';

import { registerAppLinkRoutes, type AppLinkOptions } from './app-link-routes';
import { registerAssetRoutes } from './asset-routes';
import { registerStormPageRoute, type StormPageOptions } from './storm-page-route';

export type ShareOptions = StormPageOptions & AppLinkOptions;

export function registerShare(server: FastifyInstance, options: ShareOptions): void {
  registerStormPageRoute(server, options);
  registerAssetRoutes(server);
  registerAppLinkRoutes(server, options);
}
