import * as v from 'valibot';
import type { ChecklistEntry } from '@/domain/entities';
import { checklistEntryInputSchema, itemContentSchema, monitorEntryInputSchema } from '@/domain/inputSchemas';
import { createItemContent, createItemMetadata, type Item } from '@/domain/item';
import { getNextSortIndex } from '@/domain/ordering';
import type { EntityRecords } from '../dataset';
import type { RepositoryReader } from '../repository';
import type { ImportedItem, ImportPlan, MonitorImportPlan } from './importTypes';

type BuildContext = { now: Date; generateId(): string };

async function buildItems(
  reader: RepositoryReader,
  importedItems: (Omit<ImportedItem, 'line'> & { id?: string })[],
  { now, generateId }: BuildContext,
): Promise<EntityRecords> {
  const items: Item[] = [];
  const checklistEntries: ChecklistEntry[] = [];
  const maxSortIndexByList = new Map<string, number>();

  for (const { id = generateId(), content, completedAt, checklistEntries: importedEntries } of importedItems) {
    const { lane } = content;
    const status = completedAt === null ? 'backlog' : 'completed';
    const sortIndex = getNextSortIndex(
      maxSortIndexByList.get(`${lane}:${status}`) ?? (await reader.getMaxSortIndex({ lane, status })),
    );
    maxSortIndexByList.set(`${lane}:${status}`, sortIndex);

    items.push({
      ...createItemMetadata(id, now),
      ...v.parse(itemContentSchema, content),
      status,
      sortIndex,
      completedAt,
    });
    importedEntries.forEach(({ stateChangedAt = null, ...input }, index) => {
      checklistEntries.push({
        id: generateId(),
        itemId: id,
        ...v.parse(checklistEntryInputSchema, input),
        sortIndex: index,
        stateChangedAt,
      });
    });
  }
  return { items, checklistEntries };
}

async function buildMonitorEntries(
  reader: RepositoryReader,
  { monitor, entries }: MonitorImportPlan,
  context: BuildContext,
): Promise<EntityRecords> {
  const itemId = monitor.id ?? context.generateId();
  const monitorEntries = entries.map((entry) => ({
    id: context.generateId(),
    itemId,
    loggedAt: entry.loggedAt,
    ...v.parse(monitorEntryInputSchema, entry),
  }));
  if (monitor.id !== null || entries.length === 0) return { monitorEntries };

  const content = { ...createItemContent('monitor', monitor.title), valueUnit: monitor.valueUnit };
  const { items } = await buildItems(
    reader,
    [{ id: itemId, content, checklistEntries: [], completedAt: null }],
    context,
  );
  return { items, monitorEntries };
}

/** Validates `plan` and assigns ids and sort indexes. No imported item is active, so the active limit is unaffected. */
export function buildImportRecords(
  reader: RepositoryReader,
  plan: ImportPlan,
  context: BuildContext,
): Promise<EntityRecords> {
  if (plan.type === 'monitorEntries') return buildMonitorEntries(reader, plan, context);
  // The sort is stable, so open items keep the order of the source.
  const getTime = ({ completedAt }: ImportedItem): number => (completedAt === null ? 0 : Date.parse(completedAt));
  return buildItems(
    reader,
    [...plan.items].sort((left, right) => getTime(left) - getTime(right)),
    context,
  );
}
