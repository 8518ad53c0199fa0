import { millisecondsInWeek } from 'date-fns/constants';
import { parseISO } from 'date-fns/parseISO';
import type { Lane } from './item';
import { addCalendarDays, countDaysBetween, toLocalDate, type LocalDate, type Timestamp } from './localDate';

export type Completion = { id: string; lane: Lane; title: string; completedAt: Timestamp };
export type LaneCounts = Record<Lane, number>;
export type CompletionBucket = { startDate: LocalDate; counts: LaneCounts };

const INSIGHTS_WEEK_COUNT = 8;

/** Returns the inclusive start of the 168-hour window. Calendar arithmetic would be off by an hour across DST. */
export function getWindowStart(now: Date): Timestamp {
  return new Date(now.getTime() - millisecondsInWeek).toISOString();
}

export function countByLane(records: { lane: Lane }[]): LaneCounts {
  const counts: LaneCounts = { obligation: 0, project: 0, monitor: 0, leisure: 0 };
  for (const { lane } of records) counts[lane] += 1;
  return counts;
}

export function sumLaneCounts(counts: LaneCounts): number {
  return counts.obligation + counts.project + counts.monitor + counts.leisure;
}

/** Returns one bucket for each calendar date that the window ending at `now` touches. */
export function groupCompletionsByDate(completions: Completion[], now: Date): CompletionBucket[] {
  const firstDate = toLocalDate(getWindowStart(now));
  const datedCompletions = completions.map(({ lane, completedAt }) => ({ lane, date: toLocalDate(completedAt) }));
  return Array.from({ length: countDaysBetween(firstDate, toLocalDate(now)) + 1 }, (_, dayIndex) => {
    const startDate = addCalendarDays(firstDate, dayIndex);
    return { startDate, counts: countByLane(datedCompletions.filter(({ date }) => date === startDate)) };
  });
}

/** Returns the first dates of the last eight calendar weeks, oldest first. `firstWeekday` is 0 for Sunday. */
export function listWeekStartDates(today: LocalDate, firstWeekday: number): LocalDate[] {
  const daysSinceWeekStart = (parseISO(today).getDay() - firstWeekday + 7) % 7;
  const firstDate = addCalendarDays(today, -daysSinceWeekStart - 7 * (INSIGHTS_WEEK_COUNT - 1));
  return Array.from({ length: INSIGHTS_WEEK_COUNT }, (_, weekIndex) => addCalendarDays(firstDate, 7 * weekIndex));
}
