import { expect, test } from 'vitest';

import { buildWarningMessage } from '@/server/warnings/push/push-messages';
import { buildParsedAlert, WARNING_END_MS } from '@/test/support/alert-builders';

const buildMessage = (options) => buildWarningMessage(buildParsedAlert(options).warning);

test('a tornado warning leads with its local end time and the action to take', () => {
  const { warning } = buildParsedAlert();
  expect(buildWarningMessage(warning)).toEqual({
    title: 'Tornado Warning',
    body: 'Until 1:45 PM. Take shelter now in a basement or an interior room on the lowest floor.',
    data: { type: 'warning', warning },
    collapseId: 'KDEV.TO.W.0042.260601T1845Z',
    androidChannelId: 'tornado-warnings',
    expiresAtMs: WARNING_END_MS,
  });
});

test('a severe thunderstorm warning has its own action and channel', () => {
  expect(buildMessage({ event: 'Severe Thunderstorm Warning' })).toMatchObject({
    body: 'Until 1:45 PM. Go inside a sturdy building and stay away from windows.',
    androidChannelId: 'severe-thunderstorm-warnings',
  });
});

test.each([
  ['Tornado Warning', 'considerable', 'Considerable damage is likely.'],
  ['Tornado Warning', 'catastrophic', 'A deadly tornado is on the ground.'],
  ['Severe Thunderstorm Warning', 'destructive', 'This storm is destructive and life-threatening.'],
])('a %s with a %s threat says so', (event, damageThreat, expected) => {
  expect(buildMessage({ event, damageThreat }).body).toContain(expected);
});

test.each([
  ['2026-06-02T00:05:00-06:00', 'Until 12:05 AM.'],
  ['2026-06-02T12:00:00+10:00', 'Until 12:00 PM.'],
])('the end time %s reads "%s"', (ends, expected) => {
  expect(buildMessage({ properties: { ends } }).body).toContain(expected);
});
