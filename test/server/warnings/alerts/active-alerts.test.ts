import { expect, test } from 'vitest';

import { createActiveAlerts } from '@/server/warnings/alerts/active-alerts';
import { buildParsedAlert, WARNED_RING, WARNING_END_MS } from '@/test/support/alert-builders';
import { createFakeClock } from '@/test/support/fake-clock';

const issuance = buildParsedAlert();
const continuation = buildParsedAlert({ action: 'CON', sentMinute: 10 });
const cancellation = buildParsedAlert({ action: 'CAN', sentMinute: 10 });

function getAlertsAfterPolls(...polls) {
  const activeAlerts = createActiveAlerts(createFakeClock());
  polls.forEach((alerts) => activeAlerts.recordPoll(alerts));
  return activeAlerts.getAlerts();
}

test('an update replaces the issuance that is listed beside it', () => {
  expect(getAlertsAfterPolls([continuation, issuance])).toEqual([continuation]);
});

test('a stale response does not replace a later update', () => {
  expect(getAlertsAfterPolls([continuation], [], [issuance])).toEqual([continuation]);
});

test('a stale response does not restore a cancelled warning', () => {
  expect(getAlertsAfterPolls([cancellation], [issuance])).toEqual([]);
});

test('a warning that the latest poll omits is not listed', () => {
  expect(getAlertsAfterPolls([issuance], [])).toEqual([]);
});

test('a warning that was briefly absent is listed again', () => {
  expect(getAlertsAfterPolls([issuance], [], [issuance])).toEqual([issuance]);
});

test.each([
  ['before', [cancellation, continuation]],
  ['after', [continuation, cancellation]],
])('a partial cancellation listed %s its continuation leaves the warning in effect', (_order, alerts) => {
  expect(getAlertsAfterPolls(alerts)).toEqual([continuation]);
});

test('a correction in the same minute that raises the threat is not replaced by the original', () => {
  const correction = buildParsedAlert({ action: 'COR', damageThreat: 'catastrophic' });
  expect(getAlertsAfterPolls([correction, issuance])).toEqual([correction]);
});

test('an update without geometry keeps the previous polygon', () => {
  const update = buildParsedAlert({ action: 'CON', sentMinute: 10, geometry: null });
  expect(getAlertsAfterPolls([issuance], [update])[0].warning).toEqual({
    ...update.warning,
    polygons: [[WARNED_RING]],
  });
});

test('tornado warnings come first, and newer warnings before older ones', () => {
  const thunderstorm = buildParsedAlert({ event: 'Severe Thunderstorm Warning', sentMinute: 9 });
  const newerTornado = buildParsedAlert({ trackingNumber: 43, sentMinute: 5 });
  expect(getAlertsAfterPolls([thunderstorm, issuance, newerTornado])).toEqual([
    newerTornado,
    issuance,
    thunderstorm,
  ]);
});

test('a warning leaves the list at its end time without another poll', () => {
  const clock = createFakeClock();
  const activeAlerts = createActiveAlerts(clock);
  activeAlerts.recordPoll([issuance]);
  clock.setTime(WARNING_END_MS);
  expect(activeAlerts.getAlerts()).toEqual([]);
});
