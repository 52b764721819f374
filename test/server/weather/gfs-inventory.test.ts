import fc from 'fast-check';
import { expect, test } from 'vitest';

import { findByteRange } from '@/server/weather/gfs-inventory';

const buildLine = (offset, variable, level = '10 m above ground') =>
  `1:${offset}:d=2026060112:${variable}:${level}:anl:\n`;

test('a range ends before the next record, whichever records surround it', () => {
  const otherLevel = fc.constantFrom('10 mb', '100 m above ground', '110 m above ground', 'max wind');
  const otherLine = fc
    .tuple(fc.nat(), fc.constantFrom('UGRD', 'TMP'), otherLevel)
    .map((fields) => buildLine(...fields));
  const property = fc.property(fc.array(otherLine), fc.array(otherLine), (linesBefore, linesAfter) => {
    const inventory = [...linesBefore, buildLine(500, 'UGRD'), buildLine(900, 'VGRD'), ...linesAfter].join(
      '',
    );
    expect(findByteRange(inventory, 'UGRD')).toBe('500-899');
  });
  fc.assert(property, { seed: 1 });
});

test.each([
  ['is empty', ''],
  ['lacks the variable', buildLine(0, 'TMP') + buildLine(900, 'VGRD')],
  ['ends at the variable', buildLine(500, 'UGRD')],
  ['has decreasing offsets', buildLine(900, 'UGRD') + buildLine(500, 'VGRD')],
  ['has an offset that is not a number', buildLine('x', 'UGRD') + buildLine(900, 'VGRD')],
])('an inventory that %s is rejected', (_name, inventory) => {
  expect(() => findByteRange(inventory, 'UGRD')).toThrow('no byte range for UGRD at 10 m above ground');
});
