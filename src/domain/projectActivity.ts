import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import type { ActivePeriod } from './entities';
import type { Timestamp } from './localDate';

const INACTIVITY_THRESHOLD_DAYS = 7;

export type ActiveInterval = Pick<ActivePeriod, 'startedAt' | 'endedAt'>;

/** Counts the distinct calendar dates of `intervals` whose offset from the date of `now` exceeds `minDayOffset`. */
function countDatesAfter(intervals: ActiveInterval[], minDayOffset: number, now: Date): number {
  let dateCount = 0;
  let lastCountedOffset = minDayOffset;
  for (const { startedAt, endedAt } of intervals) {
    const startOffset = Math.max(differenceInCalendarDays(startedAt, now), lastCountedOffset + 1);
    const endOffset = differenceInCalendarDays(endedAt ?? now, now);
    if (endOffset < startOffset) continue;
    dateCount += endOffset - startOffset + 1;
    lastCountedOffset = endOffset;
  }
  return dateCount;
}

/** Counts the calendar dates on which a project was active. `intervals` is in `startedAt` order. */
export function countActiveDays(intervals: ActiveInterval[], now: Date): number {
  return countDatesAfter(intervals, -Infinity, now);
}

/** Counts the active dates after the date of `lastActivityAt`. The first activation also counts as activity. */
export function countInactiveDays(intervals: ActiveInterval[], lastActivityAt: Timestamp | null, now: Date): number {
  const firstActivatedAt = intervals[0]?.startedAt;
  if (firstActivatedAt === undefined) return 0;
  const referenceTime =
    lastActivityAt !== null && lastActivityAt > firstActivatedAt ? lastActivityAt : firstActivatedAt;
  return countDatesAfter(intervals, differenceInCalendarDays(referenceTime, now), now);
}

export function isInactive(inactiveDayCount: number): boolean {
  return inactiveDayCount >= INACTIVITY_THRESHOLD_DAYS;
}

/** Returns the median rounded to a whole day, or null when `dayCounts` is empty. */
export function getMedianDayCount(dayCounts: number[]): number | null {
  const sortedCounts = [...dayCounts].sort((left, right) => left - right);
  const lower = sortedCounts[Math.ceil(sortedCounts.length / 2) - 1];
  const upper = sortedCounts[Math.floor(sortedCounts.length / 2)];
  return lower === undefined || upper === undefined ? null : Math.round((lower + upper) / 2);
}
