export interface WarningParagraph {
  /** "Hazard" for a paragraph that starts with "HAZARD...". */
  label: string | null;
  text: string;
}

/** As in "has issued a" followed by the bullet "Tornado Warning for...". */
const BULLET_INSIDE_SENTENCE_PATTERN = /([a-z])\n\n\* /g;
const LABEL_PATTERN = /^([A-Z])([A-Z ]{2,20})\.\.\.(?=.)/;

/** Converts the teletype conventions of a warning's description to paragraphs. The wording is unchanged. */
export function splitWarningParagraphs(description: string): WarningParagraph[] {
  return description
    .replace(BULLET_INSIDE_SENTENCE_PATTERN, '$1 ')
    .split('\n\n')
    .filter((paragraph) => paragraph !== '')
    .map((paragraph) => {
      const text = paragraph.replace(/^\* /, '').replace(/\.\.\.$/gm, '…');
      const match = LABEL_PATTERN.exec(text);
      if (!match) return { label: null, text };
      const [prefix, initial, remainder = ''] = match;
      return { label: `${initial}${remainder.toLowerCase()}`, text: text.slice(prefix.length) };
    });
}
