import { NOW } from '@test/clock';
import { countActiveDays, countInactiveDays, getMedianDayCount, isInactive } from './projectActivity';

const toTimestamp = (date) => date && `${date}T08:00:00.000Z`;
const toIntervals = (...ranges) =>
  ranges.map(([start, end = null]) => ({ startedAt: toTimestamp(start), endedAt: toTimestamp(end) }));

describe('countActiveDays', () => {
  it.each([
    ['no periods', [], 0],
    ['the activation date as day 1', [['2027-01-09']], 1],
    ['an open period up to today', [['2026-11-30']], 41],
    ['several periods without the gap', [['2026-12-01', '2026-12-03'], ['2027-01-08']], 5],
    ['a date with two periods once', [['2027-01-07', '2027-01-08'], ['2027-01-08']], 3],
  ])('counts %s', (_, ranges, expected) => {
    expect(countActiveDays(toIntervals(...ranges), NOW)).toBe(expected);
  });
});

describe('countInactiveDays', () => {
  it.each([
    ['from the last activity', [['2026-12-01']], '2026-12-24', 16],
    ['from the activation when there is no activity', [['2027-01-02']], null, 7],
    ['from the activation when the activity precedes it', [['2027-01-07']], '2026-06-01', 2],
    ['no days in the backlog', [['2026-10-01', '2026-10-05'], ['2027-01-09']], '2026-10-03', 3],
  ])('counts %s', (_, ranges, lastActivityDate, expected) => {
    expect(countInactiveDays(toIntervals(...ranges), toTimestamp(lastActivityDate), NOW)).toBe(expected);
  });
});

it('treats a project as inactive from the seventh day', () => {
  expect([6, 7].map(isInactive)).toEqual([false, true]);
});

it.each([
  [[], null],
  [[100, 9, 20], 20],
  [[10, 21], 16],
])('computes the median of %j', (dayCounts, expected) => {
  expect(getMedianDayCount(dayCounts)).toBe(expected);
});
