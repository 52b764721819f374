import { expect } from '@playwright/test';

import { HOUR_MS, MINUTE_MS } from '@/domain/time';
import { test } from '@/test/support/browser/screenshot-fixtures';
import { HOME } from '@/test/support/stored-items';

test('turning on and off', async ({ app, preview, saveScreenshot }) => {
  const warningsSwitch = app.getRole('switch', 'Storm and tornado warnings');
  await app.launch({ path: '/settings' });
  await warningsSwitch.click();
  await saveScreenshot('warnings-setting-explanation');
  await app.pressButton('Follow this phone');
  await expect(app.getText('following this phone')).toBeVisible();
  await saveScreenshot('warnings-setting-following');
  await app.pressButton('Send a test notification');
  await expect(app.getText('It should arrive')).toBeVisible();
  preview.setOffline(true);
  await warningsSwitch.click();
  await saveScreenshot('warnings-setting-deletion-pending');
  preview.setOffline(false);
  await expect(app.getText('have been deleted')).toBeVisible();
  await saveScreenshot('warnings-setting-deleted');
  preview.setOffline(true);
  await app.optInToWarnings();
  await saveScreenshot('warnings-setting-server-unreachable');
  await app.openNotification();
  await expect(app.getText('Notifications are working')).toBeVisible();
  await saveScreenshot('warning-test-notification');
});

const OPT_IN_OUTCOMES = {
  'turning-on': { notifications: 'pending' },
  'notifications-denied': { notifications: 'denied' },
  'covering-home': { 'background location': 'denied' },
} as const;

for (const [name, outcomes] of Object.entries(OPT_IN_OUTCOMES)) {
  test(`opt-in ${name}`, async ({ app, saveScreenshot }) => {
    await app.launch({ path: '/settings', outcomes });
    await app.optInToWarnings();
    await saveScreenshot(`warnings-setting-${name}`);
  });
}

const WARNINGS = {
  tornado: { event: 'Tornado Warning' },
  'tornado-emergency': { event: 'Tornado Warning', damageThreat: 'catastrophic' },
  'severe-thunderstorm': { event: 'Severe Thunderstorm Warning' },
} as const;

for (const [name, warning] of Object.entries(WARNINGS)) {
  test(`warning ${name}`, async ({ app, backend, saveScreenshot }) => {
    backend.alertSource.issueWarning({ position: HOME, ...warning });
    await app.launch();
    await app.waitForMap();
    await saveScreenshot(`warning-${name}-banner`);
    await app.pressButton('Until');
    await saveScreenshot(`warning-${name}`);
    await app.getText('not an emergency service').scrollIntoViewIfNeeded();
    await saveScreenshot(`warning-${name}-text`);
  });
}

test('several warnings while reconnecting', async ({ app, backend, preview, saveScreenshot }) => {
  backend.alertSource.issueWarning({ position: HOME, ...WARNINGS['severe-thunderstorm'] });
  backend.alertSource.issueWarning({ position: HOME, ...WARNINGS.tornado, durationMs: 30 * MINUTE_MS });
  await app.launch();
  await app.waitForMap();
  await saveScreenshot('warning-several');
  preview.setOffline(true);
  await saveScreenshot('map-reconnecting');
});

test('expired and unknown warnings', async ({ app, backend, saveScreenshot }) => {
  backend.alertSource.issueWarning({ position: HOME, ...WARNINGS.tornado });
  await app.launch();
  await app.pressButton('Tornado Warning');
  await backend.advanceClock(HOUR_MS);
  await expect(app.getText(/^Expired$/)).toBeVisible();
  await saveScreenshot('warning-expired');
  await app.launch({ path: '/warning/unknown' });
  await expect(app.getText('Warning not found')).toBeVisible();
  await saveScreenshot('warning-not-found');
});
