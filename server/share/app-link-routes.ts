import type { FastifyInstance } from 'fastify';

import { SHARE_LINK_PATH } from '@/domain/share/share-link';

const ANDROID_PACKAGE_NAME = 'app.afterflash';

export interface AppLinkOptions {
  /** The Apple team id and the bundle id, as in "ABCDE12345.app.afterflash". */
  iosAppId: string | null;
  /** SHA-256 fingerprints of the signing certificates. */
  androidCertificateFingerprints: string[];
}

/** The files that let iOS and Android open shared links in the app. An unconfigured platform has no route. */
export function registerAppLinkRoutes(
  server: FastifyInstance,
  { iosAppId, androidCertificateFingerprints }: AppLinkOptions,
): void {
  if (iosAppId !== null) {
    server.get('/.well-known/apple-app-site-association', async () => ({
      applinks: { details: [{ appIDs: [iosAppId], components: [{ '/': SHARE_LINK_PATH }] }] },
    }));
  }
  if (androidCertificateFingerprints.length > 0) {
    server.get('/.well-known/assetlinks.json', async () => [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: ANDROID_PACKAGE_NAME,
          sha256_cert_fingerprints: androidCertificateFingerprints,
        },
      },
    ]);
  }
}
