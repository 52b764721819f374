const countFormat = new Intl.NumberFormat(undefined, { maximumFractionDigits: 1 });

/** "1,204" */
export function formatCount(count: number): string {
  return countFormat.format(count);
}

export function getStrikeNoun(strikeCount: number): string {
  return strikeCount === 1 ? 'strike' : 'strikes';
}

/** "1 strike", "1,204 strikes" */
export function formatStrikeCount(strikeCount: number): string {
  return `${formatCount(strikeCount)} ${getStrikeNoun(strikeCount)}`;
}
