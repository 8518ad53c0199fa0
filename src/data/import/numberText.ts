import { hasAmbiguousSeparator, normalizeDigits, type DecimalSeparator } from '@/domain/decimal';

/** `digits` still has its separators. `unit` is the currency sign or the text that accompanied the number. */
export type NumberText = { digits: string; exponent: string; unit: string };

const MAX_TEXT_LENGTH = 40;
const CELL_PATTERN = /^([-+]?)(\p{Sc}?)\s*([-+]?[\d.,]*\d)([eE][-+]?\d{1,2})?\s*((?:[\p{L}\p{Sc}%°/]+[23]?)?)$/u;
const SPACE_GROUPING_PATTERN = /(\d)[\s'’](?=\d{3}(?!\d))/g;

const NUMBER_PATTERNS: Record<DecimalSeparator, RegExp> = {
  '.': /^[-+]?(?:\d*|[1-9]\d{0,2}(?:,\d{2,3})*,\d{3})(?:\.\d+)?$/,
  ',': /^[-+]?(?:\d*|[1-9]\d{0,2}(?:\.\d{3})+)(?:,\d+)?$/,
};

function listValidSeparators(digits: string): DecimalSeparator[] {
  return (['.', ','] as const).filter((separator) => NUMBER_PATTERNS[separator].test(digits));
}

/** Returns null when `cell` is not a number under either decimal separator. */
export function parseNumberText(cell: string): NumberText | null {
  if (cell.length > MAX_TEXT_LENGTH) return null;
  const match = CELL_PATTERN.exec(normalizeDigits(cell).replace(SPACE_GROUPING_PATTERN, '$1'));
  if (match === null) return null;
  const [, sign = '', currencySign = '', magnitude = '', exponent = '', suffix = ''] = match;
  const digits = sign + magnitude;
  return listValidSeparators(digits).length === 0 ? null : { digits, exponent, unit: currencySign + suffix };
}

/** Returns the separator that resolves the ambiguous elements of `numbers`, or null when no other element settles it. */
export function inferDecimalSeparator(numbers: NumberText[]): DecimalSeparator | null {
  if (!numbers.some(({ digits }) => hasAmbiguousSeparator(digits))) return '.';
  const candidates = numbers.map(({ digits }) => listValidSeparators(digits));
  const [separator = null, conflictingSeparator] = new Set(candidates.filter(({ length }) => length === 1).flat());
  return conflictingSeparator === undefined ? separator : null;
}

/** `columnSeparator` applies only when `digits` is valid under both separators. */
export function toNumber({ digits, exponent }: NumberText, columnSeparator: DecimalSeparator): number {
  const validSeparators = listValidSeparators(digits);
  const separator = validSeparators.includes(columnSeparator) ? columnSeparator : validSeparators[0];
  return Number(digits.replaceAll(separator === '.' ? ',' : '.', '').replace(',', '.') + exponent) + 0;
}
