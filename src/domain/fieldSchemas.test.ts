import * as v from 'valibot';
import {
  activityLogTextSchema,
  categoryNameSchema,
  checklistTextSchema,
  documentBodySchema,
  periodValueSchema,
  requestorSchema,
  timestampSchema,
  titleSchema,
} from './fieldSchemas';

describe.each([
  ['title', titleSchema, 120],
  ['checklistText', checklistTextSchema, 200],
  ['activityLogText', activityLogTextSchema, 1000],
  ['categoryName', categoryNameSchema, 40],
  ['documentBody', documentBodySchema, 500_000],
])('%s', (field, schema, maxLength) => {
  it('keeps text of the maximum number of code points unchanged', () => {
    const text = `${'a'.repeat(maxLength - 1)}🎨`;

    expect(v.parse(schema, text)).toBe(text);
  });

  it('rejects one more code point', () => {
    expect(() => v.parse(schema, `${'a'.repeat(maxLength)}🎨`)).toThrow(`${field}TooLong`);
  });
});

it('measures a title after trimming', () => {
  expect(v.parse(titleSchema, `  ${'a'.repeat(120)}  `)).toHaveLength(120);
});

it('rejects a title of only whitespace', () => {
  expect(() => v.parse(titleSchema, ' \t')).toThrow('titleRequired');
});

it('removes NUL characters', () => {
  expect(v.parse(titleSchema, 'a\0b')).toBe('ab');
});

it('converts a requestor of only whitespace to null', () => {
  expect(v.parse(requestorSchema, '   ')).toBeNull();
});

it.each([0, 366, 1.5, NaN])('rejects periodValue=%d', (value) => {
  expect(() => v.parse(periodValueSchema, value)).toThrow('periodOutOfRange');
});

it('converts a timestamp with an offset to UTC', () => {
  expect(v.parse(timestampSchema, '2027-03-01T07:00:00+08:00')).toBe('2027-02-28T23:00:00.000Z');
});
