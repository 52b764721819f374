import { expect, test } from 'vitest';

import { createServerClock } from '@/client/strikes/server-clock';
import { createFakeClock } from '@/test/support/fake-clock';

test.each([-90_000, 90_000])('a device clock that is wrong by %s ms is corrected', (errorMs) => {
  const deviceClock = createFakeClock(1_000_000 + errorMs);
  const clock = createServerClock(deviceClock);

  clock.addSample(1_000_000);
  deviceClock.advanceTime(20_000);

  expect(clock.getNowMs()).toBe(1_020_000);
});

test('a delayed status does not set the clock back', () => {
  const deviceClock = createFakeClock(0);
  const clock = createServerClock(deviceClock);
  clock.addSample(0);

  deviceClock.setTime(8000);
  clock.addSample(5000);

  expect(clock.getNowMs()).toBe(8000);
});

test('after the samples are discarded, the next one applies at once', () => {
  const clock = createServerClock(createFakeClock(0));
  clock.addSample(60_000);

  clock.discardSamples();
  clock.addSample(1000);

  expect(clock.getNowMs()).toBe(1000);
});
