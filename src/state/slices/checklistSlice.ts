import { cycleState } from '@/domain/checklist';
import { PARENT_LANES, type ChecklistEntry } from '@/domain/entities';
import type { ChecklistEntryInput } from '@/domain/inputSchemas';
import { renumberPositions } from '@/domain/ordering';
import { writeChildren } from '../childWrites';
import { requireLaneItem, requireRecord, type SliceContext } from '../mutation';
import { createChecklistQuery } from '../queries/itemQueries';
import type { ProjectSummary } from '../queries/itemSummaries';
import { activeProjectsQuery, createProjectReportQuery } from '../queries/projectQueries';
import { getItemScopes } from '../query';

type EntryReference = Pick<ChecklistEntry, 'id' | 'itemId'>;

export type ChecklistSlice = {
  /** Inserts before the entry `beforeEntryId`, or at the end when it is omitted. */
  addChecklistEntries(itemId: string, inputs: ChecklistEntryInput[], beforeEntryId?: string): Promise<void>;
  cycleChecklistEntry(entry: EntryReference): Promise<void>;
};

export function createChecklistSlice({ services, runMutation, updateQueryData }: SliceContext): ChecklistSlice {
  /** Updates only the topmost screen that shows the entry. The screens below it follow with the reload. */
  function cycleDisplayedEntry({ id, itemId }: EntryReference): void {
    const now = services.clock.getNow();
    const cycleEntry = (entry: ChecklistEntry): ChecklistEntry => (entry.id === id ? cycleState(entry, now) : entry);
    const cycleNextEntry = (project: ProjectSummary): ProjectSummary => ({
      ...project,
      nextEntry: project.nextEntry && cycleEntry(project.nextEntry),
    });

    if (updateQueryData(createChecklistQuery(itemId), (entries) => entries.map(cycleEntry))) return;
    if (
      updateQueryData(
        createProjectReportQuery(itemId),
        (report) => report && { ...report, project: cycleNextEntry(report.project) },
      )
    )
      return;
    updateQueryData(activeProjectsQuery, (data) => ({ ...data, projects: data.projects.map(cycleNextEntry) }));
  }

  return {
    addChecklistEntries: (itemId, inputs, beforeEntryId) =>
      runMutation(async (context) => {
        const { transaction, generateId } = context;
        const item = await requireLaneItem(transaction, PARENT_LANES.checklistEntries, itemId);
        const entries = await transaction.listChildren('checklistEntries', [itemId]);
        const beforeIndex = entries.findIndex(({ id }) => id === beforeEntryId);
        const insertIndex = beforeIndex === -1 ? entries.length : beforeIndex;
        const newEntries = inputs.map((input, index) => ({
          ...input,
          id: generateId(),
          sortIndex: insertIndex + index,
        }));
        const allEntries = [...entries.slice(0, insertIndex), ...newEntries, ...entries.slice(insertIndex)];
        await transaction.setSortIndexes('checklistEntries', renumberPositions(allEntries));
        await writeChildren(context, 'checklistEntries', itemId, newEntries);
        return getItemScopes(item);
      }),

    cycleChecklistEntry(entry) {
      cycleDisplayedEntry(entry);
      return runMutation(async ({ transaction, now }) => {
        const stored = await requireRecord(transaction, 'checklistEntries', entry.id);
        await transaction.save('checklistEntries', [cycleState(stored, now)]);
        return getItemScopes(await requireRecord(transaction, 'items', entry.itemId));
      });
    },
  };
}
