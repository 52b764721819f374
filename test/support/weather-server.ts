import { onTestFinished, vi } from 'vitest';

import { registerWeather, type WeatherOptions } from '@/server/weather/register-weather';

import { createFakeClock } from './fake-clock';
import { createTestHttpServer } from './http-server';

/** A server with the weather routes. A provider that is absent from `options` is not configured. */
export async function createWeatherServer(options: Partial<WeatherOptions> = {}) {
  const { server, logLines } = await createTestHttpServer();
  const defaults = { clock: createFakeClock(), radarProvider: null, windProvider: null, rainProvider: null };
  registerWeather(server, { ...defaults, ...options });
  const postRain = (body: object = { latRounded: 35.45, lonRounded: -97.55 }) =>
    server.inject({ method: 'POST', url: '/rain', body });
  return { server, logLines, postRain };
}

/** Replaces AbortSignal.timeout, which fake timers do not control, until the current test ends. */
export function mockAbortTimeouts() {
  const timeouts: { delayMs: number; controller: AbortController }[] = [];
  const spy = vi.spyOn(AbortSignal, 'timeout').mockImplementation((delayMs) => {
    const controller = new AbortController();
    timeouts.push({ delayMs, controller });
    return controller.signal;
  });
  onTestFinished(() => spy.mockRestore());
  return {
    expireTimeoutsUpTo: (maxDelayMs: number) => {
      for (const { delayMs, controller } of timeouts) if (delayMs <= maxDelayMs) controller.abort();
    },
  };
}
