import { expect, test } from 'vitest';

import { createFakeWindProvider } from '@/dev/backend/fake-wind-provider';
import { createFakeClock } from '@/test/support/fake-clock';

test('the wind at Oklahoma City blows from the south-west', async () => {
  const field = await createFakeWindProvider({ clock: createFakeClock() }).fetchWindField();
  expect(field.getVelocity({ lat: 35.5, lon: -97.5 })).toEqual({
    eastwardMetersPerSecond: expect.closeTo(6, 0),
    northwardMetersPerSecond: expect.closeTo(6, 0),
  });
});
