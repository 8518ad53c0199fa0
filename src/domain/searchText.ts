import { collapseWhitespace } from './text';

type TextSegment = { text: string; isMatch: boolean };

const MAX_TERM_COUNT = 12;
const SNIPPET_PREFIX_LENGTH = 28;
const SNIPPET_LENGTH = 120;

/** Latin, Hebrew and Arabic diacritics. The marks of other scripts are vowels, and are kept. */
const DIACRITIC_PATTERN = /[\u0300-\u036F\u0591-\u05BD\u064B-\u065F]/g;

/** Characters without a Unicode decomposition. */
const REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '’': "'",
  '‘': "'",
  '“': '"',
  '”': '"',
};
const REPLACEMENT_PATTERN = new RegExp(`[${Object.keys(REPLACEMENTS).join('')}]`, 'g');

/** Removes case and accent differences. Stored `searchText` columns hold this form, so a change needs a migration. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(DIACRITIC_PATTERN, '')
    .replace(REPLACEMENT_PATTERN, (character) => REPLACEMENTS[character] ?? character);
}

export function parseSearchTerms(queryText: string): string[] {
  const terms = foldText(queryText)
    .split(/\s+/)
    .filter((term) => term !== '');
  return [...new Set(terms)].slice(0, MAX_TERM_COUNT);
}

/** Splits `text` at the boundaries of every occurrence of the folded `terms`. */
export function splitMatches(text: string, terms: string[]): TextSegment[] {
  const characters = text.match(/\P{M}\p{M}*|\p{M}+/gu) ?? [];
  const foldedCharacters = characters.map(foldText);
  const foldedText = foldedCharacters.join('');
  const characterIndexByOffset = foldedCharacters.flatMap((folded, index) => Array<number>(folded.length).fill(index));

  const matchedIndexes = new Set<number>();
  for (const term of terms) {
    for (let offset = foldedText.indexOf(term); offset !== -1; offset = foldedText.indexOf(term, offset + 1)) {
      characterIndexByOffset.slice(offset, offset + term.length).forEach((index) => matchedIndexes.add(index));
    }
  }

  const segments: TextSegment[] = [];
  characters.forEach((character, index) => {
    const isMatch = matchedIndexes.has(index);
    const lastSegment = segments.at(-1);
    if (lastSegment?.isMatch === isMatch) lastSegment.text += character;
    else segments.push({ text: character, isMatch });
  });
  return segments;
}

/** Maps an offset in `foldText(text)` to the offset in `text` by binary search, since folding changes lengths. */
function findSourceOffset(text: string, foldedOffset: number): number {
  let start = 0;
  let end = text.length;
  let remainingOffset = foldedOffset;
  while (end - start > 1) {
    const middle = Math.floor((start + end) / 2);
    const foldedLength = foldText(text.slice(start, middle)).length;
    if (foldedLength > remainingOffset) {
      end = middle;
    } else {
      start = middle;
      remainingOffset -= foldedLength;
    }
  }
  return start;
}

/** Returns the part of the line of `text` around the first occurrence of a term, or null when no term occurs. */
export function extractSnippet(text: string, terms: string[]): string | null {
  const foldedText = foldText(text);
  const foldedOffsets = terms.map((term) => foldedText.indexOf(term)).filter((offset) => offset !== -1);
  if (foldedOffsets.length === 0) return null;

  const matchOffset = findSourceOffset(text, Math.min(...foldedOffsets));
  const linePrefix = text.slice(text.lastIndexOf('\n', matchOffset) + 1, matchOffset);
  const lineSuffix = text.slice(matchOffset, matchOffset + SNIPPET_LENGTH).replace(/\n[^]*/, '');
  if (linePrefix.length <= SNIPPET_PREFIX_LENGTH) return collapseWhitespace(linePrefix + lineSuffix);

  const wholeWordPrefix = linePrefix.slice(-SNIPPET_PREFIX_LENGTH).replace(/^\S*\s+|^[\uDC00-\uDFFF]/, '');
  return collapseWhitespace(`…${wholeWordPrefix}${lineSuffix}`);
}
