/** Removes the first line of `description` when it is the product code, such as "TORJAN". */
export function removeProductCode(description: string, productCode: string | undefined): string {
  const [firstLine, ...otherLines] = description.split('\n');
  return firstLine === productCode ? otherLines.join('\n') : description;
}

/** Joins hard-wrapped lines. A line break after "..." or before "* " separates list items, and remains. */
export function unwrapText(text: string): string {
  return text
    .trim()
    .split(/\n{2,}/)
    .map((paragraph) => paragraph.replace(/(?<!\.{3})\n(?!\* )/g, ' '))
    .join('\n\n');
}
