import { createViewport } from '@/domain/geo/camera';

import { JACKSON } from './strike-builders';

export const PHONE_SIZE = { width: 390, height: 844 };

export function buildViewport({ lat = JACKSON.lat, lon = JACKSON.lon, zoom = 8 } = {}) {
  return createViewport({ lat, lon, zoom }, PHONE_SIZE);
}
