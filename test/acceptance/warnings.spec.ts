import { expect } from '@playwright/test';

import type { DevBackend } from '@/dev/backend/start-dev-backend';
import type { DevDatabase } from '@/dev/dev-database';
import type { AppPage } from '@/test/support/browser/app-page';
import { test } from '@/test/support/browser/fixtures';
import { HOME } from '@/test/support/stored-items';

const TORNADO_WARNING = { position: HOME, event: 'Tornado Warning' } as const;

async function turnWarningsOn(app: AppPage) {
  await app.launch({ path: '/settings' });
  await app.optInToWarnings();
  await expect(app.getText('On · following this phone')).toBeVisible();
}

async function readStoredLocations({ pool }: DevDatabase) {
  const { rows } = await pool.query('SELECT lat_rounded::text, lon_rounded::text FROM warning_subscriptions');
  return rows;
}

/** A poll that has ended by then has also had time to deliver. */
async function waitForAlertPolls(backend: DevBackend) {
  const readLastPollMs = async () =>
    (await (await fetch(`${backend.url}/warnings`)).json()).lastSuccessfulPollMs;
  await expect.poll(readLastPollMs).toBeGreaterThan(backend.clock.getNowMs() + 2000);
}

test('check 7: the server holds only coordinates rounded to 0.01°', async ({ app, database }) => {
  await turnWarningsOn(app);

  expect(await readStoredLocations(database)).toEqual([{ lat_rounded: '35.47', lon_rounded: '-97.52' }]);
});

test('check 8: a closed app gets one notification, which opens the detail', async ({ app, backend }) => {
  await turnWarningsOn(app);
  await app.terminate();

  backend.alertSource.issueWarning(TORNADO_WARNING);
  await waitForAlertPolls(backend);

  expect(backend.pushSender.sentPushes.map(({ title }) => title)).toEqual(['Tornado Warning']);
  await app.launch({ path: '/about' });
  await app.openNotification();
  await expect(app.getRole('heading', 'Tornado Warning')).toBeVisible();
});

test('check 9: turning warnings off deletes the record and ends notifications', async ({
  app,
  backend,
  database,
}) => {
  await turnWarningsOn(app);

  await app.getRole('switch', 'Storm and tornado warnings').click();
  await expect(app.getText('have been deleted from our server')).toBeVisible();
  backend.alertSource.issueWarning(TORNADO_WARNING);
  await waitForAlertPolls(backend);

  expect(await readStoredLocations(database)).toEqual([]);
  expect(backend.pushSender.sentPushes).toEqual([]);
});

test('check 10: the switch is disabled for a home outside the US', async ({ app }) => {
  await app.launch({ path: '/settings', home: { lat: 43.65, lon: -79.38, label: 'Toronto, Canada' } });

  await expect(app.getRole('switch', 'Warnings available in the US only')).toBeDisabled();
});

test('turning off while offline deletes the record after a restart and a reconnect', async ({
  app,
  database,
  page,
  preview,
}) => {
  await turnWarningsOn(app);
  preview.setOffline(true);
  await app.getRole('switch', 'Storm and tornado warnings').click();
  await expect(app.getText('Deletion pending')).toBeVisible();

  await page.reload();
  await expect(app.getText('Deletion pending')).toBeVisible();
  preview.setOffline(false);

  await expect.poll(() => readStoredLocations(database)).toEqual([]);
});
