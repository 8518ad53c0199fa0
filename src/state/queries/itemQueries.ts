import type { DocumentSummary } from '@/data/repository';
import { countOpenEntries } from '@/domain/checklist';
import type { ActivityLog, ChecklistEntry, ChildCounts, Learning, MonitorEntry } from '@/domain/entities';
import type { Item, Obligation } from '@/domain/item';
import { computeChanges, type MonitorEntryChange } from '@/domain/monitorValues';
import type { Query } from '../query';
import { CHANGE_LOOKBEHIND_COUNT } from './historyQueries';
import {
  summarizeItems,
  type ItemSummary,
  type LeisureSummary,
  type MonitorSummary,
  type ProjectWithActivity,
} from './itemSummaries';

const DETAIL_LOG_COUNT = 3;
const DETAIL_ENTRY_COUNT = 10;
export const EDITOR_RECORD_COUNT = 10;
const REQUESTOR_COUNT = 100;

/** An ItemSummary without its checklist figures, so that a checklist tap does not change it. */
export type DetailSummary = Obligation | ProjectWithActivity | MonitorSummary | LeisureSummary;

export type ItemDetail = {
  item: DetailSummary;
  childCounts: ChildCounts;
  documents: DocumentSummary[];
  recentLogs: ActivityLog[];
  learnings: Learning[];
  recentEntries: MonitorEntryChange[];
};

/** The checklist is complete. The other arrays hold the newest records, newest first. */
export type EditableItem = {
  item: Item;
  children: {
    checklistEntries: ChecklistEntry[];
    activityLogs: ActivityLog[];
    learnings: Learning[];
    monitorEntries: MonitorEntry[];
  };
};

function omitChecklistFigures(summary: ItemSummary): DetailSummary {
  const { progress, nextEntry, ...otherFields } = { progress: null, nextEntry: null, ...summary };
  return otherFields;
}

/** Loads null when the item does not exist. */
export function createItemDetailQuery(itemId: string): Query<ItemDetail | null> {
  return {
    key: `itemDetail:${itemId}`,
    // A project's rank changes with the other active projects.
    scopes: [`item:${itemId}`, 'lane:project', 'documents', 'categories'],
    load: ({ repository, now }) =>
      repository.read(async (reader) => {
        const [[item], childCounts, documents, recentLogs, learnings, entries] = await Promise.all([
          reader.listByIds('items', [itemId]).then((items) => summarizeItems(reader, items, now)),
          reader.countChildren(itemId),
          reader.listDocumentSummaries({ linkedItemId: itemId }),
          reader.listChildren('activityLogs', [itemId], DETAIL_LOG_COUNT),
          reader.listChildren('learnings', [itemId]),
          reader.listChildren('monitorEntries', [itemId], DETAIL_ENTRY_COUNT + CHANGE_LOOKBEHIND_COUNT),
        ]);
        if (item === undefined) return null;
        return {
          item: omitChecklistFigures(item),
          childCounts,
          documents,
          recentLogs,
          learnings,
          recentEntries: computeChanges(entries).slice(0, DETAIL_ENTRY_COUNT),
        };
      }),
  };
}

/** Loads null when the item does not exist. It has no scopes because a form reads its initial values once. */
export function createEditableItemQuery(itemId: string): Query<EditableItem | null> {
  return {
    key: `editableItem:${itemId}`,
    scopes: [],
    load: ({ repository }) =>
      repository.read(async (reader) => {
        const [[item], checklistEntries, activityLogs, learnings, monitorEntries] = await Promise.all([
          reader.listByIds('items', [itemId]),
          reader.listChildren('checklistEntries', [itemId]),
          reader.listChildren('activityLogs', [itemId], EDITOR_RECORD_COUNT),
          reader.listChildren('learnings', [itemId], EDITOR_RECORD_COUNT),
          reader.listChildren('monitorEntries', [itemId], EDITOR_RECORD_COUNT),
        ]);
        return item === undefined
          ? null
          : { item, children: { checklistEntries, activityLogs, learnings, monitorEntries } };
      }),
  };
}

/** Loads null when `itemId` is null or the item does not exist. */
export function createItemQuery(itemId: string | null): Query<Item | null> {
  return {
    key: `item:${itemId}`,
    scopes: [`item:${itemId}`],
    async load({ repository }) {
      if (itemId === null) return null;
      const [item = null] = await repository.read((reader) => reader.listByIds('items', [itemId]));
      return item;
    },
  };
}

export function createChecklistQuery(itemId: string): Query<ChecklistEntry[]> {
  return {
    key: `checklist:${itemId}`,
    scopes: [`item:${itemId}`],
    load: ({ repository }) => repository.read((reader) => reader.listChildren('checklistEntries', [itemId])),
  };
}

export const requestorsQuery: Query<string[]> = {
  key: 'requestors',
  scopes: ['lane:obligation'],
  load: ({ repository }) => repository.read((reader) => reader.listRequestors(REQUESTOR_COUNT)),
};

type ItemCounts = { childCounts: ChildCounts; openChecklistCount: number; documentCount: number };

/** The counts that a confirmation names. It has no scopes, so its text does not change as its action commits. */
export function createItemCountsQuery(itemId: string): Query<ItemCounts> {
  return {
    key: `itemCounts:${itemId}`,
    scopes: [],
    load: ({ repository }) =>
      repository.read(async (reader) => {
        const [childCounts, [statistics]] = await Promise.all([
          reader.countChildren(itemId),
          reader.listItemStatistics([itemId]),
        ]);
        return {
          childCounts,
          openChecklistCount: statistics ? countOpenEntries(statistics) : 0,
          documentCount: statistics?.documentCount ?? 0,
        };
      }),
  };
}
