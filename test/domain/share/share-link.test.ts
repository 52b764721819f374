import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { createShareQuery, createShareUrl, parseShareLink } from '@/domain/share/share-link';
import { HOUR_MS, MINUTE_MS } from '@/domain/time';
import { TEST_TIME_MS } from '@/test/support/fake-clock';

const CAMERA = { lat: 32.3, lon: -90.2, zoom: 8.5 };
const PROPERTY_OPTIONS = { seed: 5, numRuns: 1000 };

function parseWithOverrides(overrides = {}) {
  const parameters = { lat: '32.3', lon: '-90.2', zoom: '8.5', t: String(TEST_TIME_MS), ...overrides };
  return parseShareLink(parameters, TEST_TIME_MS);
}

const parseWithAge = (ageMs) => parseWithOverrides({ t: String(TEST_TIME_MS - ageMs) });
const parseQuery = (query) => parseShareLink(Object.fromEntries(new URLSearchParams(query)), TEST_TIME_MS);

describe('creating a link', () => {
  test.each(['https://afterflash.example', 'https://afterflash.example/'])(
    'the URL under %s has the centre, zoom and time',
    (publicUrl) => {
      expect(createShareUrl(publicUrl, { camera: CAMERA, timeMs: 1780336800000 })).toBe(
        'https://afterflash.example/storm?lat=32.3&lon=-90.2&zoom=8.5&t=1780336800000',
      );
    },
  );

  test('numbers are rounded and never use an exponent', () => {
    const camera = { lat: 32.123456789, lon: -1e-7, zoom: 7.999999 };
    expect(createShareQuery(camera, 1000.4)).toBe('lat=32.12346&lon=0&zoom=8&t=1000');
  });

  test('a longitude past the antimeridian is wrapped', () => {
    expect(createShareQuery({ ...CAMERA, lon: 181 })).toBe('lat=32.3&lon=-179&zoom=8.5');
  });

  test('a zoom just below the minimum is clamped', () => {
    expect(createShareQuery({ ...CAMERA, zoom: 2.99 })).toBe('lat=32.3&lon=-90.2&zoom=3');
  });
});

describe('parsing a link', () => {
  test('a 3-hour-old link gives its view and time', () => {
    expect(parseWithAge(3 * HOUR_MS)).toEqual({ status: 'valid', camera: CAMERA, timeMs: 1780326000000 });
  });

  test('a link of exactly 24 hours is valid', () => {
    expect(parseWithAge(24 * HOUR_MS).status).toBe('valid');
  });

  test('a link older than 24 hours is expired and keeps its view', () => {
    expect(parseWithAge(24 * HOUR_MS + 1)).toMatchObject({ status: 'expired', camera: CAMERA });
  });

  test('a time 5 minutes ahead of the clock is valid', () => {
    expect(parseWithAge(-5 * MINUTE_MS).status).toBe('valid');
  });

  test('a time over 5 minutes ahead of the clock is malformed', () => {
    expect(parseWithAge(-5 * MINUTE_MS - 1)).toEqual({ status: 'malformed', camera: CAMERA });
  });

  test.each([undefined, '', 'yesterday', '-1', '1.5', '9'.repeat(400)])(
    'an invalid t is malformed and keeps the view (case %#)',
    (t) => {
      expect(parseWithOverrides({ t })).toEqual({ status: 'malformed', camera: CAMERA });
    },
  );

  test.each([undefined, '', 'near', '2.9', '17.1'])('zoom=%s is malformed and becomes 7', (zoom) => {
    expect(parseWithOverrides({ zoom })).toEqual({ status: 'malformed', camera: { ...CAMERA, zoom: 7 } });
  });

  test.each([undefined, '', ' ', 'NaN', 'Infinity', '0x10', '32,3', '90.1'])('lat=%s is unusable', (lat) => {
    expect(parseWithOverrides({ lat })).toEqual({ status: 'unusable' });
  });

  test.each([undefined, '-180.1'])('lon=%s is unusable', (lon) => {
    expect(parseWithOverrides({ lon })).toEqual({ status: 'unusable' });
  });

  test('zero is a valid coordinate', () => {
    expect(parseWithOverrides({ lat: '0', lon: '0' }).camera).toEqual({ lat: 0, lon: 0, zoom: 8.5 });
  });

  test('a repeated parameter has its first value', () => {
    expect(parseWithOverrides({ t: ['1780336800000', 'tracking-id'] }).timeMs).toBe(1780336800000);
  });

  test('extra parameters are ignored', () => {
    expect(parseWithOverrides({ fbclid: 'abc', utm_source: 'chat' })).toEqual(parseWithOverrides());
  });
});

describe('properties', () => {
  test('every created link parses to the same view', () => {
    const generateNumber = (min, max) => fc.double({ min, max, noNaN: true });
    const cameras = fc.record({
      lat: generateNumber(-90, 90),
      lon: generateNumber(-180, 179.999),
      zoom: generateNumber(3, 17),
    });
    fc.assert(
      fc.property(cameras, ({ lat, lon, zoom }) => {
        expect(parseQuery(createShareQuery({ lat, lon, zoom }, TEST_TIME_MS))).toEqual({
          status: 'valid',
          camera: { lat: expect.closeTo(lat, 4), lon: expect.closeTo(lon, 4), zoom: expect.closeTo(zoom, 1) },
          timeMs: TEST_TIME_MS,
        });
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('arbitrary parameters never give a camera that is out of range', () => {
    const strings = fc.oneof(
      fc.string(),
      fc.double().map(String),
      fc.integer({ min: -200, max: 200 }).map(String),
    );
    const values = fc.oneof(strings, fc.array(strings), fc.constant(undefined));
    fc.assert(
      fc.property(fc.record({ lat: values, lon: values, zoom: values, t: values }), (parameters) => {
        const link = parseShareLink(parameters, TEST_TIME_MS);
        if (link.status === 'unusable') return true;
        const { lat, lon, zoom } = link.camera;
        return Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && zoom >= 3 && zoom <= 17;
      }),
      PROPERTY_OPTIONS,
    );
  });
});
