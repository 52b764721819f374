/** Codes below this value stand for the character with that code point. */
export const FIRST_DICTIONARY_CODE = 256;

/**
 * Decodes Blitzortung's LZW variant, in which each Unicode code point is one code.
 * Throws for an undefined code, and above `maxLength`, because output can grow quadratically with input.
 */
export function decodeLzw(encoded: string, maxLength: number): string {
  const dictionary: string[] = [];
  let decoded = '';
  let previousEntry = '';

  function findEntry(code: number): string {
    if (code < FIRST_DICTIONARY_CODE) return String.fromCharCode(code);
    const index = code - FIRST_DICTIONARY_CODE;
    // The encoder can use a code one step before the decoder defines it.
    const entry = index === dictionary.length ? previousEntry + previousEntry.charAt(0) : dictionary[index];
    if (!entry) throw new Error(`LZW code ${code} is undefined`);
    return entry;
  }

  for (const character of encoded) {
    const entry = findEntry(character.codePointAt(0) as number);
    if (previousEntry) dictionary.push(previousEntry + entry.charAt(0));
    previousEntry = entry;
    decoded += entry;
    if (decoded.length > maxLength) throw new Error(`LZW output exceeds ${maxLength} characters`);
  }
  return decoded;
}
