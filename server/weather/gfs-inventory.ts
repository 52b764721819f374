import type { GfsVariable } from './gfs-message';

const SURFACE_WIND_LEVEL = '10 m above ground';

/**
 * Returns the inclusive byte range of a variable's message, such as "0-99". Each line of `inventory` is
 * `record:byteOffset:run:variable:level:step:`, and a message ends where the next one starts.
 */
export function findByteRange(inventory: string, variable: GfsVariable): string {
  const lines = inventory.split('\n');
  const lineIndex = lines.findIndex((line) => line.includes(`:${variable}:${SURFACE_WIND_LEVEL}:`));
  const getByteOffset = (index: number): number => Number(lines[index]?.split(':')[1]);
  const startOffset = getByteOffset(lineIndex);
  const endOffset = getByteOffset(lineIndex + 1);
  // The offset of a missing line is NaN, which fails the comparison.
  if (startOffset < endOffset) return `${startOffset}-${endOffset - 1}`;
  throw new Error(`The GFS inventory has no byte range for ${variable} at ${SURFACE_WIND_LEVEL}`);
}
