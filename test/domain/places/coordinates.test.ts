import fc from 'fast-check';
import { expect, test } from 'vitest';

import { formatCoordinates, parseCoordinates } from '@/domain/places/coordinates';

test.each([
  '35.47, -97.52',
  '35.47,-97.52',
  ' 35.47   -97.52 ',
  '+35.47; −97.52',
  '(35.47, -97.52)',
  '35.47 N 97.52 W',
  '35.47n, 97.52w',
  '35.47° N, 97.52° W',
  '35.47 N, -97.52 W',
])('"%s" is 35.47 north, 97.52 west', (text) => {
  expect(parseCoordinates(text)).toEqual({ status: 'valid', position: { lat: 35.47, lon: -97.52 } });
});

test.each(['90.01, 0', '0, -180.5', '-97.52, 35.47'])('"%s" is out of range', (text) => {
  expect(parseCoordinates(text)).toEqual({ status: 'out-of-range' });
});

test.each(['', '35.47', '73102', '73102-1234', '12 34th Street', '1, 2, 3', '35.47 E 97.52 N'])(
  '"%s" is not coordinates',
  (text) => {
    expect(parseCoordinates(text)).toEqual({ status: 'not-coordinates' });
  },
);

test('formatted coordinates name the hemispheres', () => {
  expect(formatCoordinates({ lat: -33.868, lon: 151.207 })).toBe('33.87° S, 151.21° E');
});

test('formatted coordinates parse to the same position', () => {
  const createDegrees = (limit) =>
    fc.integer({ min: -limit * 100, max: limit * 100 }).map((value) => value / 100);
  const property = fc.property(createDegrees(90), createDegrees(180), (lat, lon) => {
    expect(parseCoordinates(formatCoordinates({ lat, lon }))).toEqual({
      status: 'valid',
      position: { lat, lon },
    });
  });

  fc.assert(property, { seed: 1 });
});
