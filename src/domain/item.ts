import type { LocalDate, Period, PeriodUnit, Timestamp } from './localDate';

export const LANES = ['obligation', 'project', 'monitor', 'leisure'] as const;
export type Lane = (typeof LANES)[number];

export const OPEN_STATUSES = ['backlog', 'active'] as const;
export type OpenStatus = (typeof OPEN_STATUSES)[number];

export const ITEM_STATUSES = [...OPEN_STATUSES, 'completed'] as const;
export type ItemStatus = (typeof ITEM_STATUSES)[number];

export const DEFAULT_PERIOD: Period = { value: 1, unit: 'week' };

type LaneDetail =
  | { lane: 'obligation'; requestor: string | null; dueDate: LocalDate | null }
  | { lane: 'project'; objectives: string[] }
  | { lane: 'monitor'; periodValue: number; periodUnit: PeriodUnit; valueUnit: string }
  | { lane: 'leisure'; categoryId: string | null; plannedDate: LocalDate | null };

/** The fields of an item that the user edits. */
export type ItemContent = { title: string; notes: string } & LaneDetail;

export type ItemMetadata = {
  id: string;
  status: ItemStatus;
  sortIndex: number;
  createdAt: Timestamp;
  updatedAt: Timestamp;
  completedAt: Timestamp | null;
  /** Set only on an abandoned project, whose status is `completed` and whose `completedAt` is null. */
  abandonedAt: Timestamp | null;
};

export type Item = ItemMetadata & ItemContent;
export type LaneItem<L extends Lane> = Extract<Item, { lane: L }>;
export type Obligation = LaneItem<'obligation'>;
export type Project = LaneItem<'project'>;
export type Monitor = LaneItem<'monitor'>;
export type LeisureItem = LaneItem<'leisure'>;

/** Identifies one ordered list: a tab of a lane. */
export type ItemListId<L extends Lane = Lane> = { lane: L; status: ItemStatus };

export type ItemFilter =
  { type: 'all' } | { type: 'requestor'; hasRequestor: boolean } | { type: 'category'; categoryId: string | null };

export const NO_FILTER: ItemFilter = { type: 'all' };

export function isLane(value: unknown): value is Lane {
  return LANES.some((lane) => lane === value);
}

export function isActiveProject({ lane, status }: ItemListId): boolean {
  return lane === 'project' && status === 'active';
}

export function filterByLane<L extends Lane>(items: Item[], lane: L): LaneItem<L>[] {
  return items.filter((item): item is LaneItem<L> => item.lane === lane);
}

/** Returns the fields that items of every lane have. */
export function getCommonFields(item: Item): ItemMetadata & Pick<Item, 'lane' | 'title' | 'notes'> {
  const { id, lane, title, notes, status, sortIndex, createdAt, updatedAt, completedAt, abandonedAt } = item;
  return { id, lane, title, notes, status, sortIndex, createdAt, updatedAt, completedAt, abandonedAt };
}

export function createItemMetadata(id: string, now: Date): ItemMetadata {
  const createdAt = now.toISOString();
  return { id, status: 'backlog', sortIndex: 0, createdAt, updatedAt: createdAt, completedAt: null, abandonedAt: null };
}

/** Returns the content of an item of `lane` whose lane-specific fields have their default values. */
export function createItemContent(lane: Lane, title: string, notes = ''): ItemContent {
  switch (lane) {
    case 'obligation':
      return { lane, title, notes, requestor: null, dueDate: null };
    case 'project':
      return { lane, title, notes, objectives: [] };
    case 'monitor':
      return { lane, title, notes, periodValue: DEFAULT_PERIOD.value, periodUnit: DEFAULT_PERIOD.unit, valueUnit: '' };
    case 'leisure':
      return { lane, title, notes, categoryId: null, plannedDate: null };
  }
}
