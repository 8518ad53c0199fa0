import * as v from 'valibot';
import { createCheck } from './fieldSchemas';

export type DecimalSeparator = '.' | ',';

const DECIMAL_PATTERN = /^[-+]?(?:\d{1,15}[.,]?|\d{0,15}[.,]\d+)$/;
const GROUPED_INTEGER_PATTERN = /^[-+]?[1-9]\d{0,2}[.,]\d{3}$/;

/** Converts the minus sign, and the Arabic and Persian digits and decimal separator of localised keypads, to ASCII. */
export function normalizeDigits(text: string): string {
  return text
    .normalize('NFKC')
    .trim()
    .replace('\u2212', '-')
    .replace('\u066B', '.')
    .replace(/[\u0660-\u0669\u06F0-\u06F9]/g, (digit) => String(digit.charCodeAt(0) % 16));
}

/** True for text such as `1,284`, whose separator could be a decimal separator or a digit group separator. */
export function hasAmbiguousSeparator(text: string): boolean {
  return GROUPED_INTEGER_PATTERN.test(text);
}

/**
 * Parses typed text with either decimal separator. Blank text becomes null. An ambiguous separator is accepted only
 * when it is `localeSeparator`.
 */
export function createDecimalSchema(localeSeparator: DecimalSeparator): v.GenericSchema<string, number | null> {
  return v.pipe(
    v.string(),
    v.transform(normalizeDigits),
    createCheck((text) => text === '' || DECIMAL_PATTERN.test(text), 'numberInvalid'),
    createCheck((text) => !hasAmbiguousSeparator(text) || text.includes(localeSeparator), 'numberAmbiguous'),
    // Adding 0 converts -0 to 0.
    v.transform((text) => (text === '' ? null : Number(text.replace(',', '.')) + 0)),
  );
}

/** Returns text that `createDecimalSchema(localeSeparator)` parses back to `value`. */
export function formatDecimalInput(value: number | null, localeSeparator: DecimalSeparator): string {
  if (value === null) return '';
  // String() uses an exponent below 1e-6, which the schema does not accept.
  const text = Math.abs(value) < 1e-6 ? value.toFixed(20).replace(/\.?0+$/, '') : String(value);
  return text.replace('.', localeSeparator);
}

/** Subtracts without binary rounding noise: 72.6 - 73.1 is -0.5, not -0.5000000000000071. */
export function subtractDecimals(minuend: number, subtrahend: number): number {
  const integerDigitCount = Math.ceil(Math.log10(Math.max(Math.abs(minuend), Math.abs(subtrahend), 1)));
  return Number((minuend - subtrahend).toFixed(Math.max(0, 14 - integerDigitCount))) + 0;
}
