import { expect, jest, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';

import { MINUTE_MS } from '@/domain/time';
import {
  advanceTime,
  buildStrikeNearHome,
  dispatchEvent,
  pressControl,
  renderApp,
  tapMap,
} from '@/test/support/jest/render-app';
import type { TestServiceOptions } from '@/test/support/jest/test-services';

async function openStrikeCard(
  strikeOptions: Parameters<typeof buildStrikeNearHome>[0],
  options: TestServiceOptions = {},
) {
  const strike = buildStrikeNearHome(strikeOptions);
  const app = await renderApp({ strikes: [strike], ...options });
  await tapMap(strike);
  return app;
}

test('the card counts down to the thunder', async () => {
  await openStrikeCard({ distanceKm: 6.86, ageMs: 8000 });
  expect(screen.getByText('Thunder in about 12 s')).toBeOnTheScreen();

  await advanceTime(2000);

  expect(screen.getByText('Thunder in about 10 s')).toBeOnTheScreen();
});

test('the card of a late strike says that its thunder has passed', async () => {
  await openStrikeCard({ distanceKm: 1, ageMs: 5000 });

  expect(screen.getByText('Thunder has passed')).toBeOnTheScreen();
});

test('a strike beyond 50 km cannot be played', async () => {
  await openStrikeCard({ distanceKm: 51 });

  expect(screen.getByText('Too far to hear')).toBeOnTheScreen();
  expect(screen.queryByText('Play this thunder')).toBeNull();
});

test('the card shows the distance in the chosen units', async () => {
  await openStrikeCard({ distanceKm: 40 }, { settings: { units: 'mi' } });

  expect(screen.getByText('25 mi')).toBeOnTheScreen();
});

test('"Play this thunder" plays the sound of that distance', async () => {
  const { playThunder } = await openStrikeCard({ distanceKm: 1, ageMs: 5000 });

  await pressControl('Play this thunder');

  expect(playThunder.mock.calls[0][0].distanceKm).toBeCloseTo(1);
});

test('with sound off, the card offers to turn it on', async () => {
  await openStrikeCard({ distanceKm: 8 }, { settings: { soundOn: false } });

  await pressControl('Turn on thunder sound');

  expect(screen.getByText('Play this thunder')).toBeOnTheScreen();
});

test('the card says when the phone is muted', async () => {
  await openStrikeCard({ distanceKm: 8 }, { outcomes: { ringer: 'muted' } });

  expect(screen.getByText(/Your phone is muted/)).toBeOnTheScreen();
});

test.each([-90_000, 90_000])(
  'with the device clock wrong by %s ms, thunder from 6.86 km is due in the 20th second',
  async (errorMs) => {
    const { backend, playThunder } = await renderApp({
      services: { deviceClock: { getNowMs: () => Date.now() + errorMs } },
    });
    await dispatchEvent(() => backend.sendStrikes([buildStrikeNearHome({ distanceKm: 6.86 })]));

    await advanceTime(18_900);
    expect(playThunder).not.toHaveBeenCalled();
    await advanceTime(1000);
    expect(playThunder).toHaveBeenCalledTimes(1);
  },
);

test('a strike from 13 minutes in the background is shown after resuming, without sound', async () => {
  const { backend, appLifecycle, playThunder } = await renderApp();
  await dispatchEvent(() => appLifecycle.setForeground(false));
  jest.setSystemTime(Date.now() + 13 * MINUTE_MS);
  backend.storedStrikes.push(buildStrikeNearHome({ distanceKm: 4, ageMs: -7 * MINUTE_MS }));

  await dispatchEvent(() => appLifecycle.setForeground(true));
  await advanceTime(20_000);

  expect(screen.getByLabelText(/^Nearest strike: 4 km north, 6 min ago/)).toBeOnTheScreen();
  expect(playThunder).not.toHaveBeenCalled();
});
