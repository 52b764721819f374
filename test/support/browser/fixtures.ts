import { test as base, expect } from '@playwright/test';

import { startDevBackend, type DevBackend } from '@/dev/backend/start-dev-backend';
import { openTemporarySchema, type DevDatabase } from '@/dev/dev-database';
import { startPreviewServer, type PreviewServer } from '@/dev/preview/preview-server';
import type { ScenarioName } from '@/dev/scenario-names';

import { AppPage } from './app-page';
import { BUNDLE_DIRECTORY } from './global-setup';

const FRAME_INTERVAL_MS = 70;
/** Chromium's own reports of failed requests and of software rendering. */
const BROWSER_MESSAGE_PATTERN = /Failed to load resource|WebSocket connection|GPU stall|software WebGL/;

/** Runs in the page. Without a GPU, drawing the map at full rate would occupy every core. */
function limitFrameRate(frameIntervalMs: number) {
  const pendingCallbacks = new Map<number, FrameRequestCallback>();
  let lastRequestId = 0;
  window.requestAnimationFrame = (callback) => {
    lastRequestId += 1;
    pendingCallbacks.set(lastRequestId, callback);
    return lastRequestId;
  };
  window.cancelAnimationFrame = (requestId) => pendingCallbacks.delete(requestId);
  setInterval(() => {
    const frameTimeMs = performance.now();
    for (const [requestId, callback] of [...pendingCallbacks]) {
      if (pendingCallbacks.delete(requestId)) callback(frameTimeMs);
    }
  }, frameIntervalMs);
}

interface Fixtures {
  scenarioName: ScenarioName;
  database: DevDatabase;
  backend: DevBackend;
  preview: PreviewServer;
  app: AppPage;
}

/** Each test has its own schema, real backend and preview server, and fails on any console error or warning. */
export const test = base.extend<Fixtures>({
  scenarioName: ['quiet', { option: true }],
  database: async ({}, provide) => {
    const database = await openTemporarySchema();
    await provide(database);
    await database.close();
  },
  backend: async ({ database, scenarioName }, provide) => {
    const backend = await startDevBackend({ database, scenarioName, host: '127.0.0.1', port: 0 });
    await provide(backend);
    await backend.close();
  },
  preview: async ({ backend }, provide) => {
    const preview = await startPreviewServer({ backend, port: 0, bundle: { directory: BUNDLE_DIRECTORY } });
    await provide(preview);
    await preview.close();
  },
  app: async ({ page, preview, deviceScaleFactor }, provide) => {
    await page.addInitScript(limitFrameRate, FRAME_INTERVAL_MS * (deviceScaleFactor ?? 1) ** 2);
    const problems: string[] = [];
    page.on('pageerror', (error) => problems.push(error.stack ?? error.message));
    page.on('console', (message) => {
      const isProblem = ['error', 'warning'].includes(message.type());
      if (isProblem && !BROWSER_MESSAGE_PATTERN.test(message.text())) problems.push(message.text());
    });
    const app = new AppPage(page, preview.url);
    await provide(app);
    await app.terminate();
    expect(problems).toEqual([]);
  },
});
