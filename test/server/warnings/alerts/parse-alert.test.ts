import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { warningSchema } from '@/domain/warnings/warning';
import { parseAlert } from '@/server/warnings/alerts/parse-alert';
import { buildAlertFeature, buildParsedAlert, WARNED_RING } from '@/test/support/alert-builders';

const parseWarning = (options) => buildParsedAlert(options).warning;

test('a tornado warning becomes a Warning with the local UTC offset', () => {
  const properties = { id: 'alert-1', description: 'A tornado.', instruction: 'Take cover.' };
  expect(parseWarning({ properties })).toEqual({
    alertId: 'alert-1',
    eventKey: 'KDEV.TO.W.0042.260601T1845Z',
    event: 'Tornado Warning',
    damageThreat: 'base',
    headline: 'Tornado Warning issued at 1:00 PM CDT until 1:45 PM CDT by NWS Fairmont',
    description: 'A tornado.',
    instruction: 'Take cover.',
    areaDesc: 'Alder County; Linden County; Sumac County',
    effective: '2026-06-01T13:00:00-05:00',
    expires: '2026-06-01T13:45:00-05:00',
    polygons: [[WARNED_RING]],
  });
});

test('the warning expires at `ends` when `expires` is later', () => {
  const properties = { expires: '2026-06-01T13:55:00-05:00' };
  expect(parseWarning({ properties }).expires).toBe('2026-06-01T13:45:00-05:00');
});

test('the warning expires at `expires` when `ends` is null', () => {
  const properties = { expires: '2026-06-01T13:55:00-05:00', ends: null };
  expect(parseWarning({ properties }).expires).toBe('2026-06-01T13:55:00-05:00');
});

test('the description starts after the product code', () => {
  expect(parseWarning({}).description).toMatch(/^The National Weather Service/);
});

test('the description has no line break inside a sentence', () => {
  expect(parseWarning({}).description).toContain('producing a tornado');
});

test('null text fields do not invalidate a warning', () => {
  const properties = { headline: null, description: null, instruction: null };
  expect(parseWarning({ properties })).toMatchObject({
    headline: 'Tornado Warning',
    description: '',
    instruction: '',
  });
});

test.each([
  ['Tornado Warning', { tornadoDamageThreat: ['CONSIDERABLE'] }, 'considerable'],
  ['Tornado Warning', { tornadoDamageThreat: ['CATASTROPHIC'] }, 'catastrophic'],
  ['Tornado Warning', { tornadoDamageThreat: ['UNKNOWN'] }, 'base'],
  ['Tornado Warning', { tornadoDamageThreat: 3 }, 'base'],
  ['Severe Thunderstorm Warning', { thunderstormDamageThreat: ['DESTRUCTIVE'] }, 'destructive'],
  ['Severe Thunderstorm Warning', { tornadoDetection: ['POSSIBLE'] }, 'base'],
])('a %s with the parameters %j has the damage threat %s', (event, parameters, expected) => {
  expect(parseWarning({ event, parameters }).damageThreat).toBe(expected);
});

test('the reason for an invalid alert names the field', () => {
  expect(parseAlert(buildAlertFeature({ properties: { sent: 'yesterday' } }))).toEqual({
    status: 'invalid',
    reason: expect.stringContaining('properties.sent'),
  });
});

test('an alert of another type is ignored without validation', () => {
  const feature = { geometry: 7, properties: { status: 'Actual', event: 'Flood Warning' } };
  expect(parseAlert(feature)).toEqual({ status: 'ignored' });
});

describe('event key', () => {
  const parseEventKey = (vtec, properties = {}) =>
    parseWarning({ parameters: { VTEC: vtec }, properties }).eventKey;

  test('an update whose VTEC has no start time keeps the key', () => {
    expect(parseEventKey(['/O.CON.KDEV.TO.W.0042.000000T0000Z-260601T1845Z/'])).toBe(
      'KDEV.TO.W.0042.260601T1845Z',
    );
  });

  test('a tracking number reused in another year has another key', () => {
    expect(parseEventKey(['/O.NEW.KDEV.TO.W.0042.270601T1800Z-270601T1845Z/'])).toBe(
      'KDEV.TO.W.0042.270601T1845Z',
    );
  });

  test('without VTEC, an update has the key of its earliest reference', () => {
    const references = [
      { identifier: 'second', sent: '2026-06-01T13:05:00-05:00' },
      { identifier: 'first', sent: '2026-06-01T14:00:00-04:00' },
    ];
    expect(parseEventKey(undefined, { id: 'third', references })).toBe(
      parseEventKey(undefined, { id: 'first' }),
    );
  });

  test('without VTEC, unrelated alerts have different keys', () => {
    expect(parseEventKey(undefined, { id: 'first' })).not.toBe(parseEventKey(undefined, { id: 'second' }));
  });

  test('with an unparsable VTEC, the key is shorter than the 69-byte alert id', () => {
    expect(parseEventKey(['/O.NEW/'])).toHaveLength(43);
  });
});

describe('properties', () => {
  const PARAMETERS = { seed: 20260601, numRuns: 500 };
  const feature = buildAlertFeature();

  test('arbitrary JSON is invalid', () => {
    fc.assert(
      fc.property(fc.jsonValue(), (input) => {
        expect(parseAlert(input).status).toBe('invalid');
      }),
      PARAMETERS,
    );
  });

  test('an alert with one arbitrary field is either skipped or a Warning that the phone accepts', () => {
    const fieldName = fc.constantFrom(...Object.keys(feature.properties));
    fc.assert(
      fc.property(fieldName, fc.jsonValue(), (name, value) => {
        const result = parseAlert({ ...feature, properties: { ...feature.properties, [name]: value } });
        return result.status !== 'parsed' || warningSchema.safeParse(result.alert.warning).success;
      }),
      PARAMETERS,
    );
  });

  test('arbitrary parameters and references never suppress a warning', () => {
    fc.assert(
      fc.property(fc.jsonValue(), fc.jsonValue(), (parameters, references) => {
        const result = parseAlert({
          ...feature,
          properties: { ...feature.properties, parameters, references },
        });
        expect(result).toMatchObject({ status: 'parsed', alert: { endsEvent: false } });
      }),
      PARAMETERS,
    );
  });
});
