import * as v from 'valibot';
import { createCategoryNameSchema } from './leisureCategories';

it.each([
  [' CAFE\u0301 ', 'categoryNameDuplicate'],
  ['UNCATEGORISED', 'categoryNameReserved'],
  [' ', 'categoryNameRequired'],
])('rejects the name "%s" with %s', (name, expectedCode) => {
  expect(() => v.parse(createCategoryNameSchema(['Café']), name)).toThrow(expectedCode);
});

it('accepts a name that differs by an accent', () => {
  expect(v.parse(createCategoryNameSchema(['Café']), 'Cafe')).toBe('Cafe');
});
