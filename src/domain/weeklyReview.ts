import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import type { Timestamp } from './localDate';

const REVIEW_INTERVAL_DAYS = 7;

/** The first review is due a week after `firstItemCreatedAt`, which is null while there are no items. */
export function isReviewDue(
  lastReviewedAt: Timestamp | null,
  firstItemCreatedAt: Timestamp | null,
  now: Date,
): boolean {
  if (firstItemCreatedAt === null) return false;
  return differenceInCalendarDays(now, lastReviewedAt ?? firstItemCreatedAt) >= REVIEW_INTERVAL_DAYS;
}
