import { parseISO } from 'date-fns/parseISO';
import type { CompletionBucket, LaneCounts } from '@/domain/completions';
import type { Learning } from '@/domain/entities';
import { LANES } from '@/domain/item';
import { addCalendarDays, type LocalDate } from '@/domain/localDate';
import type { ActiveInterval } from '@/domain/projectActivity';
import { selectScalar, type ConnectionLock } from './connection';

export type ProjectLearning = Learning & { projectTitle: string };

/** Abandoned projects have no `completedAt`, so no count or interval here includes them. */
export type Insights = {
  countCompletionsByWeek(weekStartDates: LocalDate[]): Promise<CompletionBucket[]>;
  countCompletedProjects(): Promise<number>;
  /** One array for each completed project that was ever active. */
  listCompletedProjectIntervals(): Promise<ActiveInterval[][]>;
  /** Newest first. */
  listLearnings(limit: number): Promise<ProjectLearning[]>;
};

export function createInsights(runLocked: ConnectionLock): Insights {
  return {
    countCompletionsByWeek: (weekStartDates) =>
      runLocked(async (connection) => {
        const weeks = weekStartDates.map((startDate) => ({
          startDate,
          startTime: parseISO(startDate).toISOString(),
          endTime: parseISO(addCalendarDays(startDate, 7)).toISOString(),
        }));
        const rows = await connection.getAllAsync<LaneCounts & { startDate: LocalDate }>(
          `SELECT week.value ->> 'startDate' AS startDate,
             ${LANES.map((lane) => `count(*) FILTER (WHERE lane = '${lane}') AS ${lane}`).join(', ')}
           FROM json_each(?) AS week
           LEFT JOIN items ON completedAt >= week.value ->> 'startTime' AND completedAt < week.value ->> 'endTime'
           GROUP BY startDate ORDER BY startDate`,
          [JSON.stringify(weeks)],
        );
        return rows.map(({ startDate, ...counts }) => ({ startDate, counts }));
      }),

    countCompletedProjects: () =>
      runLocked((connection) =>
        selectScalar(
          connection,
          `SELECT count(completedAt) FROM items WHERE lane = 'project' AND status = 'completed'`,
        ),
      ),

    listCompletedProjectIntervals: () =>
      runLocked(async (connection) => {
        const rows = await connection.getAllAsync<{ intervals: string }>(
          `SELECT json_group_array(json_object('startedAt', startedAt, 'endedAt', endedAt) ORDER BY startedAt) AS intervals
           FROM items JOIN activePeriods ON activePeriods.itemId = items.id
           WHERE lane = 'project' AND status = 'completed' AND abandonedAt IS NULL GROUP BY items.sortIndex`,
          [],
        );
        return rows.map(({ intervals }) => JSON.parse(intervals) as ActiveInterval[]);
      }),

    listLearnings: (limit) =>
      runLocked((connection) =>
        connection.getAllAsync(
          `SELECT learnings.id, itemId, kind, text, learnings.createdAt, items.title AS projectTitle
           FROM learnings JOIN items ON items.id = itemId
           ORDER BY learnings.createdAt DESC, learnings.rowid DESC LIMIT ?`,
          [limit],
        ),
      ),
  };
}
