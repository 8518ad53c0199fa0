import { TODAY } from '@test/clock';
import { createFormatter } from './formatter';

it.each([
  ['en-GB', '1 Mar 2027'],
  ['en-US', 'Mar 1, 2027'],
  ['de-DE', '1. März 2027'],
])('formats a date for %s, west of UTC', (languageTag, expected) => {
  setTimeZone('America/Los_Angeles');

  expect(createFormatter(languageTag, TODAY).formatDate('2027-03-01')).toBe(expected);
});

it.each([
  ['2027-01-08', 'Yesterday'],
  ['2027-01-09', 'Today'],
  ['2027-01-10', 'Tomorrow'],
  ['2027-01-15', 'Fri, Jan 15'],
  ['2026-12-20', 'Dec 20, 2026'],
])('formats %s relative to today', (date, expected) => {
  expect(createFormatter('en-US', TODAY).formatRelativeDate(date)).toBe(expected);
});

it.each([
  ['en-GB', '1234.5678'],
  ['de-DE', '1234,5678'],
])('formats a number for %s without grouping or rounding', (languageTag, expected) => {
  expect(createFormatter(languageTag, TODAY).formatNumber(1234.5678)).toBe(expected);
});
