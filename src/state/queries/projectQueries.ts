import type { ItemReference } from '@/data/repository';
import { getRemainingCapacity } from '@/domain/activeLimit';
import type { ActivityLog } from '@/domain/entities';
import { filterByLane } from '@/domain/item';
import { ACTIVE_PROJECTS } from '../itemWrites';
import type { Query } from '../query';
import { summarizeProjects, type ProjectSummary } from './itemSummaries';

type ActiveProjects = {
  /** In rank order. */
  projects: ProjectSummary[];
  activeProjectLimit: number;
  remainingCapacity: number;
  firstBacklogProject: ItemReference | null;
};

export const activeProjectsQuery: Query<ActiveProjects> = {
  key: 'activeProjects',
  scopes: ['lane:project', 'settings'],
  load: ({ repository, now }) =>
    repository.read(async (reader) => {
      const [{ activeProjectLimit }, projects, [firstBacklogProject = null]] = await Promise.all([
        reader.getSettings(),
        reader.listItems(ACTIVE_PROJECTS),
        reader.listItems({ lane: 'project', status: 'backlog' }, { limit: 1 }),
      ]);
      return {
        projects: await summarizeProjects(reader, projects, now),
        activeProjectLimit,
        remainingCapacity: getRemainingCapacity(projects.length, activeProjectLimit),
        firstBacklogProject,
      };
    }),
};

export type ProjectReport = { project: ProjectSummary; activityLogCount: number; lastLog: ActivityLog | null };

/** Loads null when the project does not exist. */
export function createProjectReportQuery(itemId: string): Query<ProjectReport | null> {
  return {
    key: `projectReport:${itemId}`,
    scopes: ['lane:project'],
    load: ({ repository, now }) =>
      repository.read(async (reader) => {
        const [[project], childCounts, [lastLog = null]] = await Promise.all([
          reader
            .listByIds('items', [itemId])
            .then((items) => summarizeProjects(reader, filterByLane(items, 'project'), now)),
          reader.countChildren(itemId),
          reader.listChildren('activityLogs', [itemId], 1),
        ]);
        return project === undefined ? null : { project, activityLogCount: childCounts.activityLogs, lastLog };
      }),
  };
}
