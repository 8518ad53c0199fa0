import { NOW } from '@test/clock';
import { getWindowStart, groupCompletionsByDate, listWeekStartDates } from './completions';

it.each([
  ['2027-03-29T10:00:00.000Z', '2027-03-22T10:00:00.000Z'],
  ['2027-11-01T10:00:00.000Z', '2027-10-25T10:00:00.000Z'],
])('starts the window 168 hours before %s across a DST change', (now, expected) => {
  setTimeZone('Europe/Berlin');

  expect(getWindowStart(new Date(now))).toBe(expected);
});

it('groups completions into the eight dates that the window touches', () => {
  const completions = ['2027-01-02T22:00:00.000Z', '2027-01-09T08:00:00.000Z', '2027-01-09T09:00:00.000Z'].map(
    (completedAt) => ({ lane: 'leisure', completedAt }),
  );

  expect(groupCompletionsByDate(completions, NOW).map(({ counts }) => counts.leisure)).toEqual([
    1, 0, 0, 0, 0, 0, 0, 2,
  ]);
});

it.each([
  [0, '2027-01-03'],
  [1, '2027-01-04'],
  [6, '2027-01-09'],
])('starts the current week on firstWeekday=%d', (firstWeekday, expected) => {
  expect(listWeekStartDates('2027-01-09', firstWeekday).at(-1)).toBe(expected);
});
