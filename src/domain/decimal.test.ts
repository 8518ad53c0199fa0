import * as v from 'valibot';
import { createDecimalSchema, formatDecimalInput, subtractDecimals } from './decimal';

it.each([
  ['72,4', 72.4],
  ['72.4', 72.4],
  ['0', 0],
  ['-3,5', -3.5],
  ['', null],
  [' ', null],
  ['−2', -2],
  ['1.284', 1.284],
  ['0,284', 0.284],
  ['٧٢٫٤', 72.4],
])('parses "%s" as %s', (text, expected) => {
  expect(v.parse(createDecimalSchema('.'), text)).toBe(expected);
});

it.each([
  ['7,2,4', '.', 'numberInvalid'],
  ['1e3', '.', 'numberInvalid'],
  ['-', '.', 'numberInvalid'],
  ['1,284', '.', 'numberAmbiguous'],
  ['1.284', ',', 'numberAmbiguous'],
])('rejects "%s" when the decimal separator is "%s"', (text, separator, expectedCode) => {
  expect(() => v.parse(createDecimalSchema(separator), text)).toThrow(expectedCode);
});

it.each([1234.567, 1.284, 0, -3.5, 1e-7, null])('parses the formatted input of %s back to the same value', (value) => {
  expect(v.parse(createDecimalSchema(','), formatDecimalInput(value, ','))).toBe(value);
});

it.each([
  [72.6, 73.1, -0.5],
  [123456.7, 123456.6, 0.1],
  [5, 5, 0],
])('computes %d - %d without rounding noise', (minuend, subtrahend, expected) => {
  expect(subtractDecimals(minuend, subtrahend)).toBe(expected);
});
