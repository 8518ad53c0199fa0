import type { ProjectLearning } from '@/data/sqlite/insights';
import { listWeekStartDates, type CompletionBucket } from '@/domain/completions';
import { toLocalDate } from '@/domain/localDate';
import { countActiveDays, getMedianDayCount } from '@/domain/projectActivity';
import { LANE_SCOPES, toPage, type Page, type Query } from '../query';

type InsightsData = {
  weeks: CompletionBucket[];
  completedProjectCount: number;
  medianActiveDayCount: number | null;
  backlogProjectCount: number;
  learnings: Page<ProjectLearning>;
};

export const insightsQuery: Query<InsightsData> = {
  key: 'insights',
  scopes: LANE_SCOPES,
  hasMore: ({ learnings }) => learnings.hasMore,
  async load({ repository, insights, services, now, rowLimit }) {
    const weekStartDates = listWeekStartDates(toLocalDate(now), services.getLocale().firstWeekday);
    const [weeks, completedProjectCount, intervalsByProject, projectCounts, learnings] = await Promise.all([
      insights.countCompletionsByWeek(weekStartDates),
      insights.countCompletedProjects(),
      insights.listCompletedProjectIntervals(),
      repository.read((reader) => reader.countItemsByStatus('project')),
      insights.listLearnings(rowLimit + 1),
    ]);
    return {
      weeks,
      completedProjectCount,
      medianActiveDayCount: getMedianDayCount(intervalsByProject.map((intervals) => countActiveDays(intervals, now))),
      backlogProjectCount: projectCounts.backlog,
      learnings: toPage(learnings, rowLimit),
    };
  },
};
