import type { ProgressCounts } from '@/data/repository';
import { getWindowStart, groupCompletionsByDate, type Completion, type CompletionBucket } from '@/domain/completions';
import { toLocalDate } from '@/domain/localDate';
import { isReviewDue } from '@/domain/weeklyReview';
import { LANE_SCOPES, type Query } from '../query';

export type WeekResults = {
  completions: Completion[];
  days: CompletionBucket[];
  progressCounts: ProgressCounts;
  hasItems: boolean;
  isReviewDue: boolean;
};

/** The results of the last 168 hours. */
export const weekResultsQuery: Query<WeekResults> = {
  key: 'weekResults',
  scopes: [...LANE_SCOPES, 'settings'],
  load: ({ repository, now }) =>
    repository.read(async (reader) => {
      const startTime = getWindowStart(now);
      const [completions, progressCounts, { lastReviewedAt }, firstItemCreatedAt] = await Promise.all([
        reader.listCompletions(startTime),
        reader.countProgress(startTime, toLocalDate(startTime)),
        reader.getSettings(),
        reader.getFirstItemCreatedAt(),
      ]);
      return {
        completions,
        days: groupCompletionsByDate(completions, now),
        progressCounts,
        hasItems: firstItemCreatedAt !== null,
        isReviewDue: isReviewDue(lastReviewedAt, firstItemCreatedAt, now),
      };
    }),
};
