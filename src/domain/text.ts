const SURROGATE_PAIR_PATTERN = /[\uD800-\uDBFF][\uDC00-\uDFFF]/g;
const RIGHT_TO_LEFT_PATTERN = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;

export function countCodePoints(text: string): number {
  return text.length - (text.match(SURROGATE_PAIR_PATTERN)?.length ?? 0);
}

/** Returns at most `maxLength` code points, of which the last is an ellipsis when `text` is longer. */
export function truncateText(text: string, maxLength: number): string {
  if (countCodePoints(text) <= maxLength) return text;
  const codePoints = Array.from(text.slice(0, maxLength * 2)).slice(0, maxLength - 1);
  return `${codePoints.join('').trimEnd()}…`;
}

export function splitLines(text: string): string[] {
  return text.split(/\r\n|\r|\n/);
}

export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** Joins the non-blank elements of `paragraphs` with an empty line. */
export function joinParagraphs(paragraphs: string[]): string {
  return paragraphs.filter((paragraph) => paragraph.trim() !== '').join('\n\n');
}

/** The first letter of `text` determines the direction. */
export function isRightToLeft(text: string): boolean {
  return RIGHT_TO_LEFT_PATTERN.test(/\p{L}/u.exec(text)?.[0] ?? '');
}
