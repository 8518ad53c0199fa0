import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { addWeeks } from 'date-fns/addWeeks';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isValid } from 'date-fns/isValid';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** A calendar date as `YYYY-MM-DD`, without a time zone. String order is chronological order. */
export type LocalDate = string;

/** An instant in the format of `Date.toISOString`. String order is chronological order. */
export type Timestamp = string;

/** Both bounds are inclusive. */
export type DateRange = { startDate: LocalDate; endDate: LocalDate };

export const MIN_LOCAL_DATE: LocalDate = '1000-01-01';
export const MAX_LOCAL_DATE: LocalDate = '8999-12-31';

export const PERIOD_UNITS = ['day', 'week', 'month'] as const;
export type PeriodUnit = (typeof PERIOD_UNITS)[number];
export type Period = { value: number; unit: PeriodUnit };

const ADD_FUNCTION_BY_UNIT = { day: addDays, week: addWeeks, month: addMonths };

/** Returns the calendar date of `instant` in the device's time zone. */
export function toLocalDate(instant: Date | Timestamp): LocalDate {
  return lightFormat(new Date(instant), 'yyyy-MM-dd');
}

export function isLocalDate(text: string): boolean {
  const isInRange = text >= MIN_LOCAL_DATE && text <= MAX_LOCAL_DATE;
  return /^\d{4}-\d{2}-\d{2}$/.test(text) && isInRange && isValid(parseISO(text));
}

/** A month is a calendar month, clamped to its last day. A negative `period.value` subtracts. */
export function addPeriod(date: LocalDate, period: Period): LocalDate {
  return toLocalDate(ADD_FUNCTION_BY_UNIT[period.unit](parseISO(date), period.value));
}

export function addCalendarDays(date: LocalDate, dayCount: number): LocalDate {
  return addPeriod(date, { value: dayCount, unit: 'day' });
}

/** Returns a negative number when `endDate` precedes `startDate`. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate));
}

/** Encodes `date` in the UTC fields of a Date, for APIs that are configured with the UTC time zone. */
export function toUtcFields(date: LocalDate): Date {
  return new Date(`${date}T12:00:00Z`);
}

/** The inverse of `toUtcFields`. */
export function fromUtcFields(date: Date): LocalDate {
  return toLocalDate(new Date(date.getUTCFullYear(), date.getUTCMonth(), date.getUTCDate(), 12));
}
