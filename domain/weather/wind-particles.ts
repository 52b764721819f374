import type { ScreenPoint, Viewport } from '@/domain/geo/camera';
import { convertMercatorToPosition } from '@/domain/geo/mercator';
import { listGridCellsInView } from '@/domain/geo/mercator-grid';
import { createRandomGenerator } from '@/domain/random';

import { sampleWind, type WindField } from './wind-field';

const PARTICLE_SPACING_DP = 42;
/** The distance that a particle travels in its lifetime, for each metre per second of wind. */
const TRAVEL_DP_PER_WIND_SPEED = 8;

/** A particle repeats one parabolic track, so a frame computes its position from the time alone. */
export interface WindParticle {
  /** The start of the track. */
  mercatorX: number;
  mercatorY: number;
  /** At `progress` from 0 to 1 the particle is `velocity × progress + curvature × progress²` dp from the start. */
  velocity: ScreenPoint;
  curvature: ScreenPoint;
  /** From 0 to 1. It staggers the particles. */
  phase: number;
}

/** One particle for each cell of a grid that is fixed to the map, so a pan keeps those that stay in view. */
export function createWindParticles(field: WindField, viewport: Viewport): WindParticle[] {
  // The zoom that the base map reports varies slightly during a pan. Rounding keeps the grid constant.
  const cellsPerSide = Number((viewport.worldSize / PARTICLE_SPACING_DP).toPrecision(2));

  function sampleVelocity(mercatorX: number, mercatorY: number): ScreenPoint | null {
    const wind = sampleWind(field, convertMercatorToPosition(mercatorX, mercatorY));
    return (
      wind && { x: wind.eastward * TRAVEL_DP_PER_WIND_SPEED, y: -wind.northward * TRAVEL_DP_PER_WIND_SPEED }
    );
  }

  return listGridCellsInView(viewport, cellsPerSide).flatMap(({ column, row }) => {
    const getRandom = createRandomGenerator(row * cellsPerSide + column);
    const mercatorX = (column + getRandom()) / cellsPerSide;
    const mercatorY = (row + getRandom()) / cellsPerSide;
    const velocity = sampleVelocity(mercatorX, mercatorY);
    if (!velocity) return [];
    const endVelocity =
      sampleVelocity(
        mercatorX + velocity.x / viewport.worldSize,
        mercatorY + velocity.y / viewport.worldSize,
      ) ?? velocity;
    const curvature = { x: (endVelocity.x - velocity.x) / 2, y: (endVelocity.y - velocity.y) / 2 };
    return [{ mercatorX, mercatorY, velocity, curvature, phase: getRandom() }];
  });
}

export function computeTrackPoint(particle: WindParticle, start: ScreenPoint, progress: number): ScreenPoint {
  'worklet';
  const { velocity, curvature } = particle;
  return {
    x: start.x + (velocity.x + curvature.x * progress) * progress,
    y: start.y + (velocity.y + curvature.y * progress) * progress,
  };
}
