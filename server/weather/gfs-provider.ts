import { floorToInterval, HOUR_MS, SECOND_MS, type Clock } from '@/domain/time';

import { findByteRange } from './gfs-inventory';
import { computeGfsIndex, decodeGfsMessage, type GfsVariable } from './gfs-message';
import { createCachedLoader } from './provider-cache';
import { fetchProviderBytes } from './provider-request';
import type { WindField, WindProvider } from './providers';

const RUN_INTERVAL_MS = 6 * HOUR_MS;
const RUN_PUBLICATION_DELAY_MS = 5 * HOUR_MS;
const FORECAST_STEP_MS = HOUR_MS;
const MAX_FIELD_AGE_MS = 12 * HOUR_MS;
/** Covers every request of one refresh and the decoding. The phone's timeout is 15 s. */
const REFRESH_TIMEOUT_MS = 13 * SECOND_MS;

interface GfsOptions {
  /** The root of NOAA's GFS bucket or of a mirror, without a trailing slash. */
  baseUrl: string;
  clock: Clock;
}

interface GfsForecast {
  runTimeMs: number;
  validTimeMs: number;
}

export function createGfsProvider({ baseUrl, clock }: GfsOptions): WindProvider {
  return {
    fetchWindField: createCachedLoader({
      clock,
      refreshIntervalMs: FORECAST_STEP_MS,
      loadValue: () => downloadCurrentField(baseUrl, clock.getNowMs()),
      isUsable: (field) => clock.getNowMs() - field.timeMs <= MAX_FIELD_AGE_MS,
    }),
  };
}

async function downloadCurrentField(baseUrl: string, nowMs: number): Promise<WindField> {
  const signal = AbortSignal.timeout(REFRESH_TIMEOUT_MS);
  const runTimeMs = floorToInterval(nowMs - RUN_PUBLICATION_DELAY_MS, RUN_INTERVAL_MS);
  const validTimeMs = Math.round(nowMs / FORECAST_STEP_MS) * FORECAST_STEP_MS;
  try {
    return await downloadField(baseUrl, { runTimeMs, validTimeMs }, signal);
  } catch {
    // A run can be late or incomplete, and the previous run forecasts the same hour.
    return downloadField(baseUrl, { runTimeMs: runTimeMs - RUN_INTERVAL_MS, validTimeMs }, signal);
  }
}

/** Downloads only the two wind messages: 2 MB of a 500 MB file. */
async function downloadField(
  baseUrl: string,
  forecast: GfsForecast,
  signal: AbortSignal,
): Promise<WindField> {
  const fileUrl = `${baseUrl}/${buildFilePath(forecast)}`;
  const inventory = (await fetchProviderBytes(`${fileUrl}.idx`, { signal })).toString();

  async function downloadComponent(variable: GfsVariable): Promise<Float32Array> {
    const message = await fetchProviderBytes(fileUrl, {
      signal,
      byteRange: findByteRange(inventory, variable),
    });
    return decodeGfsMessage(message, variable, signal);
  }

  const [eastward, northward] = await Promise.all([downloadComponent('UGRD'), downloadComponent('VGRD')]);
  return {
    timeMs: forecast.validTimeMs,
    getVelocity: (gridPoint) => {
      const index = computeGfsIndex(gridPoint);
      return {
        eastwardMetersPerSecond: eastward[index] ?? 0,
        northwardMetersPerSecond: northward[index] ?? 0,
      };
    },
  };
}

function buildFilePath({ runTimeMs, validTimeMs }: GfsForecast): string {
  const runTime = new Date(runTimeMs).toISOString();
  const runDate = runTime.slice(0, 10).replaceAll('-', '');
  const runHour = runTime.slice(11, 13);
  const forecastHour = String((validTimeMs - runTimeMs) / HOUR_MS).padStart(3, '0');
  return `gfs.${runDate}/${runHour}/atmos/gfs.t${runHour}z.pgrb2.0p25.f${forecastHour}`;
}
