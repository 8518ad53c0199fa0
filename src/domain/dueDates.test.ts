import { getDueStatus, getNextDueDate, sortDueItems } from './dueDates';
import { toLocalDate } from './localDate';

describe('getNextDueDate', () => {
  it.each([
    ['2024-03-01', 1, 'week', '2024-03-08'],
    ['2027-01-31', 1, 'month', '2027-02-28'],
    ['2028-01-31', 1, 'month', '2028-02-29'],
    ['2026-11-29', 3, 'month', '2027-02-28'],
    ['2027-01-09', 365, 'day', '2028-01-09'],
  ])('adds to %s a period of %d %s', (lastEntryDate, value, unit, expected) => {
    expect(getNextDueDate(lastEntryDate, { value, unit })).toBe(expected);
  });

  it('returns null for a monitor without entries', () => {
    expect(getNextDueDate(null, { value: 1, unit: 'week' })).toBeNull();
  });

  it('advances by a calendar day on a 25-hour day', () => {
    setTimeZone('Europe/Berlin');

    expect(getNextDueDate(toLocalDate('2027-10-31T00:30:00+02:00'), { value: 1, unit: 'day' })).toBe('2027-11-01');
  });
});

describe('getDueStatus', () => {
  it.each([
    [null, { type: 'dueNow' }],
    ['2027-01-10', { type: 'upcoming', date: '2027-01-10' }],
    ['2027-01-09', { type: 'dueToday' }],
    ['2027-01-08', { type: 'overdue', dayCount: 1 }],
  ])('classifies dueDate=%s on 2027-01-09', (dueDate, expected) => {
    expect(getDueStatus(dueDate, '2027-01-09')).toEqual(expected);
  });

  it('is not overdue at 23:59 on the due date west of UTC', () => {
    setTimeZone('America/Los_Angeles');

    expect(getDueStatus('2027-03-01', toLocalDate('2027-03-01T23:59:00-08:00'))).toEqual({ type: 'dueToday' });
  });
});

it('sorts the most overdue item first and monitors without entries last', () => {
  const expected = [
    { type: 'overdue', dayCount: 9 },
    { type: 'overdue', dayCount: 1 },
    { type: 'dueToday' },
    { type: 'dueNow' },
  ].map((dueStatus) => ({ dueStatus }));

  expect(sortDueItems(expected.toReversed())).toEqual(expected);
});
