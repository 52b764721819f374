import type { Position } from '@/domain/geo/position';
import type { RadarAttribution, TileIndex } from '@/domain/weather/radar';
import type { RainForecast } from '@/domain/weather/rain';

// The routes call a provider on every request. Each provider caches according to its own service's limits.

export interface ListedRadarFrame {
  frameId: string;
  timeMs: number;
  /** Whether `fetchTile` would use the provider's rate limit. */
  requiresDownload: (tile: TileIndex) => boolean;
  /** Resolves to a PNG made by encodeIntensityTile. */
  fetchTile: (tile: TileIndex) => Promise<Buffer>;
}

export interface RadarProvider {
  attribution: RadarAttribution;
  /** Oldest first. */
  fetchFrames: () => Promise<ListedRadarFrame[]>;
}

export interface WindVelocity {
  eastwardMetersPerSecond: number;
  northwardMetersPerSecond: number;
}

/** The wind 10 m above ground, worldwide, at `timeMs`. */
export interface WindField {
  timeMs: number;
  /** Both coordinates of `gridPoint` are multiples of WIND_GRID_STEP_DEG. */
  getVelocity: (gridPoint: Position) => WindVelocity;
}

export interface WindProvider {
  fetchWindField: () => Promise<WindField>;
}

export interface RainProvider {
  fetchRainForecast: (roundedPosition: Position) => Promise<RainForecast>;
}
