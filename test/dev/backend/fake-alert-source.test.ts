import { expect, test } from 'vitest';

import { createFakeAlertSource } from '@/dev/backend/fake-alert-source';
import { doesWarningCoverPosition } from '@/domain/warnings/coverage';
import { parseAlert } from '@/server/warnings/alerts/parse-alert';
import { createFakeClock } from '@/test/support/fake-clock';

const TORNADO = { position: { lat: 35.47, lon: -97.52 }, event: 'Tornado Warning' };

async function issueAndParseWarning(request) {
  const source = createFakeAlertSource(createFakeClock());
  source.issueWarning({ ...TORNADO, ...request });
  const [feature] = await source.fetchActiveAlerts();
  return parseAlert(feature).alert.warning;
}

test('an issued warning covers its position', async () => {
  expect(doesWarningCoverPosition(await issueAndParseWarning({}), TORNADO.position)).toBe(true);
});

test.each([
  ['New York', '2026-06-01T14:10:00-04:00', { lat: 40.71, lon: -74.01 }],
  ['Denver', '2026-06-01T12:10:00-06:00', { lat: 39.74, lon: -104.99 }],
  ['Honolulu', '2026-06-01T08:10:00-10:00', { lat: 21.31, lon: -157.86 }],
  ['Guam', '2026-06-02T04:10:00+10:00', { lat: 13.47, lon: 144.75 }],
])('a 10-minute warning for %s expires at %s', async (_name, expected, position) => {
  expect((await issueAndParseWarning({ position, durationMs: 600_000 })).expires).toBe(expected);
});

test('two identical requests issue different events', () => {
  const source = createFakeAlertSource(createFakeClock());
  expect(source.issueWarning(TORNADO)).not.toBe(source.issueWarning(TORNADO));
});

test('clearWarnings empties the list', async () => {
  const source = createFakeAlertSource(createFakeClock());
  source.issueWarning(TORNADO);
  source.clearWarnings();
  expect(await source.fetchActiveAlerts()).toEqual([]);
});

test('a failing source rejects', async () => {
  const source = createFakeAlertSource(createFakeClock());
  source.setFailing(true);
  await expect(source.fetchActiveAlerts()).rejects.toThrow('set to fail');
});
