import { formatAge } from '@/domain/format/time';
import type { Camera } from '@/domain/geo/camera';
import type { Position } from '@/domain/geo/position';
import { createShareQuery, type ParsedShareLink } from '@/domain/share/share-link';

const APP_ROOT_URL = 'afterflash://';

interface PageContent {
  title: string;
  description: string;
  /** The view that `appUrl` opens, or null if it opens home. */
  view: { position: string; time: string } | null;
  appUrl: string;
}

/** "32.3° N, 90.2° W" */
function formatPosition({ lat, lon }: Position): string {
  const formatDegrees = (degrees: number): string => `${Math.abs(degrees).toFixed(1)}°`;
  return `${formatDegrees(lat)} ${lat < 0 ? 'S' : 'N'}, ${formatDegrees(lon)} ${lon < 0 ? 'W' : 'E'}`;
}

function createAppUrl(camera: Camera, timeMs?: number): string {
  return `${APP_ROOT_URL}storm?${createShareQuery(camera, timeMs)}`;
}

/** Uses only parsed numbers, so no text from the request reaches the page. */
export function createPageContent(link: ParsedShareLink, nowMs: number): PageContent {
  switch (link.status) {
    case 'valid':
      return {
        title: 'A storm, shared with you',
        description: 'See the lightning as it was when this link was sent, then watch it live.',
        view: { position: formatPosition(link.camera), time: formatAge(nowMs - link.timeMs) },
        appUrl: createAppUrl(link.camera, link.timeMs),
      };
    case 'expired':
      return {
        title: 'This storm link has expired',
        description: 'Shared storms are kept for 24 hours. You can still watch the same place live.',
        view: { position: formatPosition(link.camera), time: 'Live' },
        appUrl: createAppUrl(link.camera, link.timeMs),
      };
    case 'malformed':
      return {
        title: 'This storm link is incomplete',
        description: 'Part of it got lost on the way. You can still watch the same place live.',
        view: { position: formatPosition(link.camera), time: 'Live' },
        appUrl: createAppUrl(link.camera),
      };
    case 'unusable':
      return {
        title: 'We can’t find that storm',
        description: 'This link doesn’t say where it is. Ask for it again, or explore the live map.',
        view: null,
        appUrl: APP_ROOT_URL,
      };
  }
}
