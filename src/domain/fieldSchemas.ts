import * as v from 'valibot';
import { MAX_ACTIVE_LIMIT, MIN_ACTIVE_LIMIT } from './activeLimit';
import { isLocalDate } from './localDate';
import { countCodePoints } from './text';

/** Maximum lengths, in code points after trimming. */
export const MAX_LENGTHS = {
  title: 120,
  checklistText: 200,
  activityLogText: 1000,
  categoryName: 40,
  documentBody: 500_000,
} as const;

export const MAX_PERIOD_VALUE = 365;

/** The message of a validation issue. `i18n` maps each code to user-visible text. */
export type ValidationCode =
  | `${keyof typeof MAX_LENGTHS}TooLong`
  | 'titleRequired'
  | 'textRequired'
  | 'categoryNameRequired'
  | 'categoryNameDuplicate'
  | 'categoryNameReserved'
  | 'periodOutOfRange'
  | 'numberInvalid'
  | 'numberAmbiguous'
  | 'dateInvalid'
  | 'dateInFuture';

export type TextSchema = v.GenericSchema<string, string>;

/** `v.check` with its message restricted to a ValidationCode. */
export function createCheck<Input>(
  isValid: (input: Input) => boolean,
  code: ValidationCode,
): v.CheckAction<Input, ValidationCode> {
  return v.check(isValid, code);
}

/** Removes NUL characters, at which SQLite on iOS truncates a bound string. */
const storableTextSchema = v.pipe(
  v.string(),
  v.transform((text) => text.replaceAll('\0', '')),
);

export const optionalTextSchema: TextSchema = v.pipe(storableTextSchema, v.trim());

function requireText(code: ValidationCode): TextSchema {
  return v.pipe(
    optionalTextSchema,
    createCheck((text) => text !== '', code),
  );
}

function limitLength(schema: TextSchema, field: keyof typeof MAX_LENGTHS): TextSchema {
  return v.pipe(
    schema,
    createCheck((text) => countCodePoints(text) <= MAX_LENGTHS[field], `${field}TooLong`),
  );
}

export const requiredTextSchema = requireText('textRequired');
export const titleSchema = limitLength(requireText('titleRequired'), 'title');
export const checklistTextSchema = limitLength(requiredTextSchema, 'checklistText');
export const activityLogTextSchema = limitLength(requiredTextSchema, 'activityLogText');
export const optionalChecklistTextSchema = limitLength(optionalTextSchema, 'checklistText');
export const optionalLogTextSchema = limitLength(optionalTextSchema, 'activityLogText');
export const categoryNameSchema = limitLength(requireText('categoryNameRequired'), 'categoryName');
export const documentBodySchema = limitLength(storableTextSchema, 'documentBody');

/** A blank requestor becomes null, which means that the obligation is the user's own. */
export const requestorSchema = v.pipe(
  v.nullable(optionalTextSchema),
  v.transform((text) => text || null),
);

export const periodValueSchema = v.pipe(
  v.number('periodOutOfRange' satisfies ValidationCode),
  createCheck((value) => Number.isInteger(value) && value >= 1 && value <= MAX_PERIOD_VALUE, 'periodOutOfRange'),
);

export const activeLimitSchema = v.pipe(
  v.number(),
  v.integer(),
  v.minValue(MIN_ACTIVE_LIMIT),
  v.maxValue(MAX_ACTIVE_LIMIT),
);

export const localDateSchema = v.pipe(v.string(), createCheck(isLocalDate, 'dateInvalid'));

/** Accepts any ISO 8601 time with an offset and converts it to UTC, so that timestamps compare as strings. */
export const timestampSchema = v.pipe(
  v.string(),
  v.isoTimestamp(),
  createCheck((text) => isLocalDate(text.slice(0, 10)) && !Number.isNaN(Date.parse(text)), 'dateInvalid'),
  v.transform((text) => new Date(text).toISOString()),
);

/** An id is also a route segment, so it is limited to URL-safe characters. */
export const idSchema = v.pipe(v.string(), v.regex(/^[\w-]{1,64}$/));

export const sortIndexSchema = v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(1_000_000_000));
