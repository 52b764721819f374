import { expect, test } from 'vitest';

import { projectPosition } from '@/domain/geo/camera';
import { computeDestination } from '@/domain/geo/position';
import { projectCircle } from '@/domain/geo/screen-circle';
import { buildViewport } from '@/test/support/viewport-builder';

const SVALBARD = { lat: 78.22, lon: 15.63 };

test.each([0, 45, 90, 180])(
  'at 78° N, the 45.4 km ring of a strike at bearing %s passes through home',
  (bearingDeg) => {
    const viewport = buildViewport({ ...SVALBARD, zoom: 6.5 });
    const home = projectPosition(viewport, SVALBARD);

    const ring = projectCircle(viewport, computeDestination(SVALBARD, 45.4, bearingDeg), 45.4);

    expect(Math.abs(Math.hypot(home.x - ring.x, home.y - ring.y) - ring.radius)).toBeLessThan(0.1);
  },
);
