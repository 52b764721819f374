/** Letters that Unicode does not decompose into an ASCII letter and an accent. */
const ASCII_BY_LETTER: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  ð: 'd',
  ø: 'o',
  þ: 'th',
  đ: 'd',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  œ: 'oe',
  ə: 'a',
};

const ACCENTS_AND_APOSTROPHES = /[\u0300-\u036f'`‘’ʻʼ]/g;

const CANONICAL_WORDS = new Map([
  ['ft', 'fort'],
  ['mt', 'mount'],
  ['sankt', 'saint'],
  ['st', 'saint'],
  ['ste', 'sainte'],
]);

/** Lowercase ASCII words: "Łódź, Poland" gives "lodz" and "poland". */
export function splitIntoSearchWords(text: string): string[] {
  const asciiText = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS_AND_APOSTROPHES, '')
    .replace(/[^a-z0-9]/g, (character) => ASCII_BY_LETTER[character] ?? ' ');
  return asciiText.match(/\S+/g) ?? [];
}

/**
 * The key has no spaces, so "La Salle" equals "LaSalle".
 * The last word is never treated as an abbreviation, because "st" is also the start of "Stockholm".
 */
export function createSearchKey(words: string[]): string {
  const leadingWords = words.slice(0, -1).map((word) => CANONICAL_WORDS.get(word) ?? word);
  return [...leadingWords, ...words.slice(-1)].join('');
}
