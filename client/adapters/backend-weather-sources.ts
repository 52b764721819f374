import type { RadarSource, RainSource, WindSource } from '@/client/weather/weather-sources';
import { radarFrameSchema } from '@/domain/weather/radar';
import { rainForecastSchema, type RainRequest } from '@/domain/weather/rain';
import { windGridSchema } from '@/domain/weather/wind-grid';

import { requestBackend } from './backend-request';

export function createBackendRadarSource(backendUrl: string): RadarSource {
  return {
    fetchLatestFrame: async () => {
      const response = await requestBackend(`${backendUrl}/radar`);
      return radarFrameSchema.parse(await response.json());
    },
    fetchTile: async (frameId, { z, x, y }) => {
      const response = await requestBackend(`${backendUrl}/radar/${frameId}/${z}/${x}/${y}.png`);
      const png = new Uint8Array(await response.arrayBuffer());
      // On Android, Expo's fetch resolves with the bytes received so far if the connection breaks.
      const contentLength = Number(response.headers.get('Content-Length'));
      if (png.length < contentLength) throw new Error(`The tile has ${png.length} of ${contentLength} bytes`);
      return png;
    },
  };
}

export function createBackendWindSource(backendUrl: string): WindSource {
  return {
    fetchWindGrid: async ({ southLat, westLon }) => {
      const response = await requestBackend(`${backendUrl}/wind/${southLat}/${westLon}`);
      return windGridSchema.parse(await response.json());
    },
  };
}

export function createBackendRainSource(backendUrl: string): RainSource {
  return {
    fetchRainForecast: async ({ lat, lon }) => {
      // A POST body keeps the location out of the access logs of proxies.
      const body: RainRequest = { latRounded: lat, lonRounded: lon };
      const response = await requestBackend(`${backendUrl}/rain`, { method: 'POST', body });
      return rainForecastSchema.parse(await response.json());
    },
  };
}
