import { expect } from '@playwright/test';

import { test } from '@/test/support/browser/fixtures';

test('no request of a full run has the home label or an unrounded home coordinate', async ({ app, page }) => {
  const sentTexts: string[] = [];
  page.on('request', (request) =>
    sentTexts.push(`${request.url()} ${JSON.stringify(request.headers())} ${request.postData()}`),
  );
  page.on('websocket', (socket) => socket.on('framesent', ({ payload }) => sentTexts.push(String(payload))));

  await app.launch({ home: null, settings: { radarOn: true, windOn: true } });
  await app.pressButton('Use my location');
  await app.pressButton('Save home');
  await app.pressButton('Settings');
  await app.optInToWarnings();
  await app.pressButton('Send a test notification');
  await app.pressButton(/^Back$/);
  await app.pressButton('Rain');
  await expect(app.getText('Rain starting')).toBeVisible();

  const allSentText = sentTexts.join('\n');
  expect(allSentText).toContain('"latRounded":35.47,"lonRounded":-97.52');
  expect(allSentText).toContain('"latRounded":35.45,"lonRounded":-97.5');
  expect(allSentText).not.toMatch(/Oklahoma|35\.46|97\.51/i);
});
