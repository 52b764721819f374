import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';

import { MINUTE_MS } from '@/domain/time';
import { buildRectangleRing, buildWarning } from '@/test/support/build-warning';
import { TEST_TIME_MS } from '@/test/support/fake-clock';
import { advanceTime, dispatchEvent, pressControl, renderApp } from '@/test/support/jest/render-app';

const tornado = buildWarning();
const thunderstorm = buildWarning({ eventKey: 'KOUN.SV.W.0002', event: 'Severe Thunderstorm Warning' });
const offlineServices = { warningSource: { fetchWarnings: () => Promise.reject(new Error('Offline')) } };

test('a notification that launches the app opens the detail while offline', async () => {
  await renderApp({
    launchNotification: { type: 'warning', warning: tornado },
    isFeedLive: false,
    services: offlineServices,
  });
  await advanceTime();

  for (const text of [tornado.headline, tornado.description, tornado.areaDesc, 'In effect · 30 min left']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('"Back" on a detail that launched the app leads to the map', async () => {
  const { getPathname } = await renderApp({ launchNotification: { type: 'warning', warning: tornado } });

  await pressControl('Back');

  expect(getPathname()).toBe('/');
});

test.each([
  [{ type: 'warning', warning: buildWarning({ damageThreat: 'catastrophic' }) }, 'Tornado Emergency'],
  [{ type: 'test' }, 'Notifications are working'],
] as const)('a notification tapped while the app runs opens its screen (%#)', async (data, expectedTitle) => {
  const { phone } = await renderApp({ path: '/about' });

  await dispatchEvent(() => phone.services.pushService.openNotification(data));

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

test('an expired warning says "Expired" and omits its instruction', async () => {
  const warning = buildWarning({ expires: '2026-06-01T12:59:00-05:00' });

  await renderApp({ launchNotification: { type: 'warning', warning } });

  expect(screen.getByText('Expired')).toBeOnTheScreen();
  expect(screen.queryByText(warning.instruction)).toBeNull();
});

test('the detail shows a later update from the list instead of the text of the notification', async () => {
  const update = buildWarning({
    effective: '2026-06-01T13:01:00-05:00',
    description: 'The tornado is confirmed.',
  });

  await renderApp({ launchNotification: { type: 'warning', warning: tornado }, warnings: [update] });

  expect(screen.getByText('The tornado is confirmed.')).toBeOnTheScreen();
});

test('an unknown warning is not presented as an all-clear', async () => {
  await renderApp({ path: '/warning/unknown' });

  expect(screen.getByText(/That doesn’t mean the danger has passed/)).toBeOnTheScreen();
});

test('the banner has the most severe warning, whose detail lists the other', async () => {
  await renderApp({ warnings: [thunderstorm, tornado] });

  await pressControl(/1 more/);

  expect(screen.getByRole('heading', { name: 'Tornado Warning' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Severe Thunderstorm Warning/ })).toBeOnTheScreen();
});

test('a warning for another area has no banner', async () => {
  await renderApp({ warnings: [buildWarning({ polygons: [[buildRectangleRing(-96, 36, -95, 37)]] })] });

  expect(screen.queryByText('Tornado Warning')).toBeNull();
});

test('a list over 3 minutes old is reported as out of date', async () => {
  const list = { warnings: [], lastSuccessfulPollMs: TEST_TIME_MS - 3 * MINUTE_MS - 1 };

  await renderApp({ services: { warningSource: { fetchWarnings: async () => list } } });

  expect(screen.getByText('Warnings may be out of date')).toBeOnTheScreen();
});

test('the banner stays while a sheet is open', async () => {
  await renderApp({ warnings: [tornado] });

  await pressControl('Layers');

  expect(screen.getByRole('button', { name: /Tornado Warning/ })).toBeOnTheScreen();
});

test.each([
  ['12:50', 'No longer listed'],
  ['12:59', 'In effect · 30 min left'],
])('a warning from %s that the list of 13:00 omits reads "%s"', async (time, expectedStatus) => {
  const warning = buildWarning({ effective: `2026-06-01T${time}:00-05:00` });
  const { phone } = await renderApp({ path: '/about' });

  await dispatchEvent(() => phone.services.pushService.openNotification({ type: 'warning', warning }));

  expect(screen.getByText(expectedStatus)).toBeOnTheScreen();
});
