import * as v from 'valibot';
import { categoryNameSchema, createCheck, type TextSchema } from './fieldSchemas';

const RESERVED_NAME_KEY = 'uncategorised';

/** Two category names are duplicates when their keys are equal. */
export function getCategoryNameKey(name: string): string {
  return name.trim().normalize('NFC').toLowerCase();
}

export function createCategoryNameSchema(otherNames: string[]): TextSchema {
  const otherKeys = new Set(otherNames.map(getCategoryNameKey));
  return v.pipe(
    categoryNameSchema,
    createCheck((name) => getCategoryNameKey(name) !== RESERVED_NAME_KEY, 'categoryNameReserved'),
    createCheck((name) => !otherKeys.has(getCategoryNameKey(name)), 'categoryNameDuplicate'),
  );
}
