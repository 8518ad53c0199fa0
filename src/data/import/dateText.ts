import { isLocalDate, type LocalDate } from '@/domain/localDate';

export type DateOrder = 'dayFirst' | 'monthFirst';

/** The date under each order, or null where that order gives no valid date. `time` is `HH:MM:SS`. */
export type DateCandidates = Record<DateOrder, LocalDate | null> & { time: string | null };

const MAX_TEXT_LENGTH = 64;
const MONTH_NAMES = 'january february march april may june july august september october november december'.split(' ');
/** A two-digit year below this value is in the 2000s. */
const TWO_DIGIT_YEAR_PIVOT = 70;

const TIME_PATTERN =
  /(?:^|[\sT,]+)(\d{1,2}):([0-5]\d)(?::([0-5]\d)(?:[.,]\d+)?)?\s*([ap]m)?\s*(?:Z|UTC|[+-]\d{2}(?::?\d{2})?)?$/i;
const WEEKDAY_PATTERN = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,?\s+/i;
const ORDINAL_PATTERN = /(\d)(?:st|nd|rd|th)\b/i;

/** Returns the time at the end of `text` as `HH:MM:SS`, or null when there is none. */
export function parseTimeText(text: string): string | null {
  const match = text.length > MAX_TEXT_LENGTH ? null : TIME_PATTERN.exec(text);
  if (match === null) return null;
  const [, hourText, minutes, seconds = '00', meridiem] = match;
  const hour =
    meridiem === undefined ? Number(hourText) : (Number(hourText) % 12) + (meridiem.toLowerCase() === 'pm' ? 12 : 0);
  return hour < 24 ? `${String(hour).padStart(2, '0')}:${minutes}:${seconds}` : null;
}

function parseMonth(text: string): number {
  if (/^\d{1,2}$/.test(text)) return Number(text);
  return MONTH_NAMES.findIndex((name) => text.length >= 3 && name.startsWith(text.toLowerCase())) + 1;
}

function buildDate(yearText: string, monthText: string, dayText: string): LocalDate | null {
  const century = Number(yearText) < TWO_DIGIT_YEAR_PIVOT ? '20' : '19';
  const year = yearText.length === 2 ? century + yearText : yearText;
  const date = `${year}-${String(parseMonth(monthText)).padStart(2, '0')}-${dayText.padStart(2, '0')}`;
  return isLocalDate(date) ? date : null;
}

/** Parses a complete date with an optional time. The date is taken as written, whatever offset the time has. */
export function parseDateText(text: string): DateCandidates | null {
  if (text.length > MAX_TEXT_LENGTH) return null;
  const dateText = text.replace(TIME_PATTERN, '').replace(WEEKDAY_PATTERN, '').replace(ORDINAL_PATTERN, '$1');
  const fields = dateText.split(/[\s,./\-年月日]+/).filter((field) => field !== '');
  const [first, second, third] = fields;
  if (first === undefined || second === undefined || third === undefined || fields.length > 3) return null;

  const isYearFirst = /^\d{4}$/.test(first);
  const dayFirst = isYearFirst ? buildDate(first, second, third) : buildDate(third, second, first);
  const monthFirst = isYearFirst ? dayFirst : buildDate(third, first, second);
  const anyDate = dayFirst ?? monthFirst;
  if (anyDate === null) return null;

  const time = parseTimeText(text);
  const hasMonthName = /[a-z]/i.test(dateText);
  return hasMonthName ? { dayFirst: anyDate, monthFirst: anyDate, time } : { dayFirst, monthFirst, time };
}

export function isAmbiguousDate(text: string): boolean {
  const candidates = parseDateText(text);
  return candidates?.dayFirst !== candidates?.monthFirst;
}

/** Returns the order under which more of `dates` are valid, or null when they are ambiguous. */
export function inferDateOrder(dates: DateCandidates[]): DateOrder | null {
  if (dates.every(({ dayFirst, monthFirst }) => dayFirst === monthFirst)) return 'dayFirst';
  const dayFirstCount = dates.filter(({ dayFirst }) => dayFirst !== null).length;
  const monthFirstCount = dates.filter(({ monthFirst }) => monthFirst !== null).length;
  if (dayFirstCount === monthFirstCount) return null;
  return dayFirstCount > monthFirstCount ? 'dayFirst' : 'monthFirst';
}
