import type { DecimalSeparator } from '@/domain/decimal';
import { countDaysBetween, toUtcFields, type LocalDate } from '@/domain/localDate';
import { strings } from './strings';

const DATE_STYLES = {
  weekday: { weekday: 'long' },
  weekdayInitial: { weekday: 'narrow' },
  day: { day: 'numeric' },
  dayLongMonth: { day: 'numeric', month: 'long' },
  dayMonth: { day: 'numeric', month: 'short' },
  weekdayDayMonth: { weekday: 'short', day: 'numeric', month: 'short' },
  monthYear: { month: 'short', year: 'numeric' },
  full: { day: 'numeric', month: 'short', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

const RELATIVE_DAY_NAMES: Record<number, string> = {
  [-1]: strings.dates.yesterday,
  0: strings.dates.today,
  1: strings.dates.tomorrow,
};

export type Formatter = {
  today: LocalDate;
  decimalSeparator: DecimalSeparator;
  formatDate(date: LocalDate, style?: DateStyle): string;
  /** A name for yesterday, today and tomorrow. Otherwise the date, with the year when it is not the current one. */
  formatRelativeDate(date: LocalDate): string;
  /** Has no digit grouping and does not round. */
  formatNumber(value: number): string;
  formatSignedNumber(value: number): string;
};

export function createFormatter(languageTag: string, today: LocalDate): Formatter {
  const numberFormat = new Intl.NumberFormat(languageTag, { useGrouping: false, maximumSignificantDigits: 15 });
  // Constructing a DateTimeFormat is a native call on Hermes, so each style is constructed once, on first use.
  const dateFormats: Partial<Record<DateStyle, Intl.DateTimeFormat>> = {};

  function formatDate(date: LocalDate, style: DateStyle = 'full'): string {
    dateFormats[style] ??= new Intl.DateTimeFormat(languageTag, { ...DATE_STYLES[style], timeZone: 'UTC' });
    return dateFormats[style].format(toUtcFields(date));
  }

  return {
    today,
    decimalSeparator: numberFormat.format(0.5).includes(',') ? ',' : '.',
    formatDate,
    formatRelativeDate(date) {
      const isCurrentYear = date.slice(0, 4) === today.slice(0, 4);
      return (
        RELATIVE_DAY_NAMES[countDaysBetween(today, date)] ??
        formatDate(date, isCurrentYear ? 'weekdayDayMonth' : 'full')
      );
    },
    formatNumber: (value) => numberFormat.format(value),
    formatSignedNumber(value) {
      const sign = value < 0 ? '−' : '+';
      return (value === 0 ? '' : sign) + numberFormat.format(Math.abs(value));
    },
  };
}
