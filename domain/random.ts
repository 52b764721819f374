/** Returns a number from 0 (inclusive) to 1 (exclusive). */
export type RandomGenerator = () => number;

/** A counter passed through the MurmurHash3 finalizer, so adjacent seeds give unrelated sequences. */
export function createRandomGenerator(seed: number): RandomGenerator {
  let counter = seed | 0;
  return () => {
    counter = (counter + 0x9e3779b9) | 0;
    let hash = Math.imul(counter ^ (counter >>> 16), 0x85ebca6b);
    hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35);
    return ((hash ^ (hash >>> 16)) >>> 0) / 2 ** 32;
  };
}
