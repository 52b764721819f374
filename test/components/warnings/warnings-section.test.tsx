import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';

import { advanceTime, dispatchEvent, pressControl, renderApp } from '@/test/support/jest/render-app';

const SWITCH_NAME = /Storm and tornado warnings/;
const getSwitch = () => screen.getByRole('switch', { name: SWITCH_NAME });
const pressSwitch = () => pressControl(SWITCH_NAME, 'switch');

async function turnWarningsOn(choice = 'Follow this phone') {
  await pressSwitch();
  await pressControl(choice);
}

test('the switch explains what is stored before anything is sent', async () => {
  const { subscriptionApi } = await renderApp({ path: '/settings' });

  await pressSwitch();

  expect(screen.getByText('Only an approximate location')).toBeOnTheScreen();
  expect(subscriptionApi.putSubscription).not.toHaveBeenCalled();
});

test.each([
  ['Follow this phone', 'granted', /On · following this phone/],
  ['Follow this phone', 'denied', /On · covering home/],
  ['Cover my home only', 'granted', /On · covering home/],
] as const)('"%s" with background location %s reads %s', async (choice, permission, expectedStatus) => {
  await renderApp({ path: '/settings', outcomes: { 'background location': permission } });

  await turnWarningsOn(choice);

  expect(getSwitch()).toHaveTextContent(expectedStatus);
});

test('denied notifications revert the switch and link to the system settings', async () => {
  const { phone } = await renderApp({ path: '/settings', outcomes: { notifications: 'denied' } });
  await turnWarningsOn();

  await pressControl('Open phone settings', 'link');

  expect(getSwitch()).not.toBeChecked();
  expect(phone.outgoingUrls.getState()).toEqual(['app-settings:']);
});

test('an unreachable server leaves the switch off and says so', async () => {
  const { subscriptionApi } = await renderApp({ path: '/settings' });
  subscriptionApi.putSubscription.mockResolvedValue('server-unreachable');

  await turnWarningsOn();

  expect(getSwitch()).not.toBeChecked();
  expect(screen.getByText(/Our server couldn’t be reached/)).toBeOnTheScreen();
});

test('an unconfirmed deletion keeps the switch on and says that it is pending', async () => {
  const { subscriptionApi } = await renderApp({ path: '/settings' });
  subscriptionApi.deleteSubscription.mockResolvedValue('server-unreachable');
  await turnWarningsOn();

  await pressSwitch();

  expect(getSwitch()).toBeChecked();
  expect(getSwitch()).toHaveTextContent(/Deletion pending/);
});

test('notification permission revoked in the background turns warnings off and says so', async () => {
  const { appLifecycle, outcomeStore } = await renderApp({ path: '/settings' });
  await turnWarningsOn();
  await dispatchEvent(() => appLifecycle.setForeground(false));
  outcomeStore.setState({ notifications: 'denied' });

  await dispatchEvent(() => appLifecycle.setForeground(true));

  expect(getSwitch()).not.toBeChecked();
  expect(screen.getByText('Storm warnings are off because notifications are blocked.')).toBeOnTheScreen();
});

test('a test notification is confirmed', async () => {
  await renderApp({ path: '/settings' });
  await turnWarningsOn();

  await pressControl('Send a test notification');

  expect(screen.getByText(/It should arrive in a few seconds/)).toBeOnTheScreen();
});

test('the switch is disabled outside the US', async () => {
  await renderApp({ path: '/settings', home: { lat: 43.65, lon: -79.38, label: 'Toronto, Canada' } });

  expect(screen.getByRole('switch', { name: /Warnings available in the US only/ })).toBeDisabled();
});

test('a failed deletion is repeated after 30 s while the feed stays connected', async () => {
  const { subscriptionApi } = await renderApp({ path: '/settings' });
  subscriptionApi.deleteSubscription.mockResolvedValueOnce('server-unreachable');
  await turnWarningsOn();
  await pressSwitch();

  await advanceTime(30_000);

  expect(screen.getByText(/have been deleted from our server/)).toBeOnTheScreen();
});

test('"Follow this phone" shows the choice even if the backend has not received it', async () => {
  const { subscriptionApi } = await renderApp({ path: '/settings' });
  await turnWarningsOn('Cover my home only');
  subscriptionApi.putSubscription.mockResolvedValue('server-unreachable');

  await pressControl('Follow this phone', 'switch');

  expect(screen.getByRole('switch', { name: 'Follow this phone' })).toBeChecked();
});
