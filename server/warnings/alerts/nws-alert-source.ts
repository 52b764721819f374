import pTimeout from 'p-timeout';
import { z } from 'zod';

import { MINUTE_MS, SECOND_MS, type Clock } from '@/domain/time';
import { WARNING_EVENTS } from '@/domain/warnings/warning';

import type { AlertSource } from './alert-source';

// The API answers 400 to any parameter that it does not know, including `limit`.
const ACTIVE_ALERTS_PATH = `/alerts/active?status=actual&event=${WARNING_EVENTS.join(',')}`;
const DEFAULT_TIMEOUT_MS = 20 * SECOND_MS;
const MAX_RETRY_AFTER_MS = 5 * MINUTE_MS;
const MAX_PAGE_COUNT = 10;

const pageSchema = z.object({
  features: z.array(z.unknown()),
  pagination: z.object({ next: z.url().nullish() }).nullish(),
});

interface NwsAlertSourceOptions {
  baseUrl: string;
  /** The application's name and a contact address. The API refuses requests without it. */
  userAgent: string;
  clock: Clock;
  timeoutMs?: number;
}

/** The api.weather.gov client. It requests the whole country, so no subscriber's location reaches the API. */
export function createNwsAlertSource(options: NwsAlertSourceOptions): AlertSource {
  const { baseUrl, userAgent, clock, timeoutMs = DEFAULT_TIMEOUT_MS } = options;
  let nextRequestMs = 0;

  async function fetchPage(url: URL, signal: AbortSignal): Promise<z.infer<typeof pageSchema>> {
    const response = await fetch(url, {
      headers: { 'User-Agent': userAgent, Accept: 'application/geo+json' },
      signal,
    });
    if (response.status === 200) return pageSchema.parse(await response.json());

    await response.body?.cancel();
    const nowMs = clock.getNowMs();
    nextRequestMs = nowMs + parseRetryAfterMs(response.headers.get('Retry-After') ?? '0', nowMs);
    throw new Error(`NWS answered with status ${response.status}`);
  }

  async function fetchAllPages(signal: AbortSignal): Promise<unknown[]> {
    const features: unknown[] = [];
    const url = new URL(ACTIVE_ALERTS_PATH, baseUrl);
    for (let pageIndex = 0; pageIndex < MAX_PAGE_COUNT; pageIndex++) {
      const page = await fetchPage(url, signal);
      features.push(...page.features);
      if (page.features.length === 0 || !page.pagination?.next) return features;
      // The link's origin is not used, so that a response body cannot direct requests to another host.
      const nextUrl = new URL(page.pagination.next);
      url.pathname = nextUrl.pathname;
      url.search = nextUrl.search;
    }
    throw new Error(`NWS listed more than ${MAX_PAGE_COUNT} pages of alerts`);
  }

  async function fetchActiveAlerts(signal: AbortSignal): Promise<unknown[]> {
    if (clock.getNowMs() < nextRequestMs) {
      throw new Error(`NWS asked for no request before ${new Date(nextRequestMs).toISOString()}`);
    }
    // Node 20 garbage-collects an AbortSignal.timeout inside AbortSignal.any, which then never aborts.
    const controller = new AbortController();
    const features = fetchAllPages(AbortSignal.any([signal, controller.signal]));
    return pTimeout(features, timeoutMs, `NWS did not answer within ${timeoutMs} ms`).finally(() =>
      controller.abort(),
    );
  }

  return { fetchActiveAlerts };
}

/** `header` is a number of seconds or an HTTP date. */
function parseRetryAfterMs(header: string, nowMs: number): number {
  const delayMs = /^\d+$/.test(header) ? Number(header) * SECOND_MS : Date.parse(header) - nowMs;
  return Number.isNaN(delayMs) ? 0 : Math.min(delayMs, MAX_RETRY_AFTER_MS);
}
