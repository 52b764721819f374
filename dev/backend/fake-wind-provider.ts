import type { WindOutcome } from '@/dev/weather-outcomes';
import { RADIANS_PER_DEGREE, type Position } from '@/domain/geo/position';
import { floorToInterval, HOUR_MS, type Clock } from '@/domain/time';
import { NotConfiguredError } from '@/server/api-error';
import type { WindProvider, WindVelocity } from '@/server/weather/providers';

/** Clockwise from north. With the deviation, the air at Oklahoma City moves toward the north-east. */
const MEAN_HEADING_DEG = 62;
const MAX_HEADING_DEVIATION_DEG = 70;
const HEADING_WAVELENGTH_DEG = 6;
const MEAN_SPEED_METERS_PER_SECOND = 9;
const MAX_SPEED_DEVIATION_METERS_PER_SECOND = 6;
const SPEED_WAVELENGTH_DEG = 10;

export interface FakeWindProvider extends WindProvider {
  setOutcome: (outcome: WindOutcome) => void;
}

export function createFakeWindProvider({ clock }: { clock: Clock }): FakeWindProvider {
  let outcome: WindOutcome = 'available';

  return {
    setOutcome: (nextOutcome) => {
      outcome = nextOutcome;
    },
    fetchWindField: async () => {
      if (outcome === 'not-configured') throw new NotConfiguredError('wind');
      if (outcome === 'failure') throw new Error('The outcome of the fake wind provider is "failure"');
      return { timeMs: floorToInterval(clock.getNowMs(), HOUR_MS), getVelocity: computeVelocity };
    },
  };
}

function computeVelocity(position: Position): WindVelocity {
  const headingDeg =
    MEAN_HEADING_DEG + MAX_HEADING_DEVIATION_DEG * computeWave(position, HEADING_WAVELENGTH_DEG);
  const speed =
    MEAN_SPEED_METERS_PER_SECOND +
    MAX_SPEED_DEVIATION_METERS_PER_SECOND * computeWave(position, SPEED_WAVELENGTH_DEG);
  return {
    eastwardMetersPerSecond: speed * Math.sin(headingDeg * RADIANS_PER_DEGREE),
    northwardMetersPerSecond: speed * Math.cos(headingDeg * RADIANS_PER_DEGREE),
  };
}

/** From -1 to 1. `wavelengthDeg` must divide 360, so that the antimeridian has no seam. */
function computeWave({ lat, lon }: Position, wavelengthDeg: number): number {
  const phasePerDegree = (2 * Math.PI) / wavelengthDeg;
  return (Math.sin(lat * phasePerDegree) + Math.cos(lon * phasePerDegree)) / 2;
}
