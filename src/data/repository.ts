import type { ChecklistProgress } from '@/domain/checklist';
import type { Completion } from '@/domain/completions';
import type { ChecklistEntry, ChildCounts, ChildEntityName, Entities, EntityName, Settings } from '@/domain/entities';
import type { Item, ItemFilter, ItemListId, ItemStatus, Lane, LaneItem } from '@/domain/item';
import type { DateRange, LocalDate, Timestamp } from '@/domain/localDate';
import type { DatedValue } from '@/domain/monitorValues';
import type { SortPosition } from '@/domain/ordering';

export type ItemReference = Pick<Item, 'id' | 'lane' | 'title'>;
export type ItemStatistics = ChecklistProgress & { itemId: string; documentCount: number };
export type StatusCounts = Record<ItemStatus, number>;
export type ScheduledLane = 'obligation' | 'leisure';
export type ItemListOptions = { filter?: ItemFilter; limit?: number };
export type SortedEntityName = 'items' | 'checklistEntries' | 'leisureCategories';
export type ProgressCounts = { doneChecklistCount: number; activityLogCount: number };

export type LatestActivity = {
  itemId: string;
  /** The latest checklist state change, activity log or learning. */
  lastActivityAt: Timestamp | null;
  lastLogDate: LocalDate | null;
};

export type DocumentSummary = {
  id: string;
  title: string;
  bodyPrefix: string;
  updatedAt: Timestamp;
  linkedItem: ItemReference | null;
};

export type EntityReader = {
  getSettings(): Promise<Settings>;
  getItemDraft(): Promise<string | null>;
  /** Omits ids that do not exist. The order is unspecified. */
  listByIds<Name extends EntityName>(name: Name, ids: string[]): Promise<Entities[Name][]>;
  /** In insertion order. */
  listAll<Name extends EntityName>(name: Name): Promise<Entities[Name][]>;
  /** Checklist entries by `sortIndex`, active periods oldest first, all others newest first. */
  listChildren<Name extends ChildEntityName>(
    name: Name,
    itemIds: string[],
    limitPerItem?: number,
  ): Promise<Entities[Name][]>;
  countChildren(itemId: string): Promise<ChildCounts>;
};

export type ItemReader = {
  /** In display order. */
  listItems<L extends Lane>(listId: ItemListId<L>, options?: ItemListOptions): Promise<LaneItem<L>[]>;
  /** In ascending `sortIndex` order. */
  listSortPositions(listId: ItemListId): Promise<SortPosition[]>;
  getMaxSortIndex(listId: ItemListId): Promise<number | null>;
  countItemsByStatus(lane: Lane): Promise<StatusCounts>;
  getFirstItemCreatedAt(): Promise<Timestamp | null>;
  /** Items completed at or after `startTime`, newest first. */
  listCompletions(startTime: Timestamp): Promise<Completion[]>;
  /** Items that are not completed and whose due or planned date is in `range`, earliest first. */
  listScheduledItems(lane: ScheduledLane, range: DateRange, limit: number): Promise<Item[]>;
  countScheduledItems(lane: ScheduledLane, range: DateRange): Promise<number>;
  /** Distinct requestors, starting with that of the most recently added obligation. */
  listRequestors(limit: number): Promise<string[]>;
  /** The items whose title equals an element of `titles`. */
  listItemsByTitle(titles: string[]): Promise<Item[]>;
};

export type SummaryReader = {
  listItemStatistics(itemIds: string[]): Promise<ItemStatistics[]>;
  listLatestActivity(itemIds: string[]): Promise<LatestActivity[]>;
  /** For each item, the entry with the lowest `sortIndex` of each state. */
  listFirstEntriesByState(itemIds: string[]): Promise<ChecklistEntry[]>;
  /** Counts entries done since `startTime`, and logs both created since `startTime` and dated since `startDate`. */
  countProgress(startTime: Timestamp, startDate: LocalDate): Promise<ProgressCounts>;
  /** The latest date of an entry with a value. */
  getLastValueDate(itemId: string): Promise<LocalDate | null>;
  /** Entries with a value, dated `startDate` or later, oldest first. */
  listMonitorValues(itemId: string, startDate: LocalDate): Promise<DatedValue[]>;
  /** Most recently updated first. */
  listDocumentSummaries(options: { linkedItemId?: string; limit?: number }): Promise<DocumentSummary[]>;
  countDocuments(): Promise<number>;
};

export type RepositoryReader = EntityReader & ItemReader & SummaryReader;

export type RepositoryWriter = {
  /** Inserts each record, or updates the record with the same id. */
  save<Name extends EntityName>(name: Name, records: Entities[Name][]): Promise<void>;
  /** Deleting an item deletes its children and unlinks its documents. Deleting a category clears it from its items. */
  delete(name: EntityName, ids: string[]): Promise<void>;
  /** Deletes every entity and the item draft. The settings remain. */
  deleteAll(): Promise<void>;
  setSortIndexes(name: SortedEntityName, positions: SortPosition[]): Promise<void>;
  saveSettings(settings: Settings): Promise<void>;
  /** A null `draft` deletes the stored draft. */
  saveItemDraft(draft: string | null): Promise<void>;
};

export type Transaction = RepositoryReader & RepositoryWriter;

/** Callbacks run one at a time, in call order. A callback must not call `read` or `write`: it would deadlock. */
export type Repository = {
  read<Result>(callback: (reader: RepositoryReader) => Promise<Result>): Promise<Result>;
  /** Commits when `callback` resolves. Otherwise rolls back and rejects with the cause. */
  write<Result>(callback: (transaction: Transaction) => Promise<Result>): Promise<Result>;
};
