import { Eta } from 'eta';
import type { FastifyInstance } from 'fastify';

import { parseShareLink, SHARE_LINK_PATH, type QueryParameters } from '@/domain/share/share-link';
import type { Clock } from '@/domain/time';

import { createPageContent } from './storm-page-content';

const PAGE_HEADERS = {
  'content-type': 'text/html; charset=utf-8',
  'content-security-policy':
    "default-src 'none'; style-src 'self'; font-src 'self'; img-src 'self'; " +
    "base-uri 'none'; form-action 'none'; frame-ancestors 'none'",
  // The URL contains coordinates.
  'referrer-policy': 'no-referrer',
  'x-robots-tag': 'noindex',
};

export interface StormPageOptions {
  clock: Clock;
  /** If null, the page has no og:image tag, which requires an absolute URL. */
  publicUrl: string | null;
}

/** The page that a shared link opens in a browser. */
export function registerStormPageRoute(
  server: FastifyInstance,
  { clock, publicUrl }: StormPageOptions,
): void {
  const eta = new Eta({ views: __dirname, cache: true });
  const previewImageUrl = publicUrl && new URL('/share/link-preview.png', publicUrl).href;

  server.get<{ Querystring: QueryParameters }>(SHARE_LINK_PATH, async (request, reply) => {
    const nowMs = clock.getNowMs();
    const content = createPageContent(parseShareLink(request.query, nowMs), nowMs);
    return reply.headers(PAGE_HEADERS).send(eta.render('storm-page', { ...content, previewImageUrl }));
  });
}
