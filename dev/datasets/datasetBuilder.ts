import { subDays } from 'date-fns/subDays';
import type { ChecklistState, Dataset, LearningKind } from '@/domain/entities';
import { createItemContent, createItemMetadata, type Item, type Lane, type LaneItem } from '@/domain/item';
import { toLocalDate, type LocalDate, type Timestamp } from '@/domain/localDate';

/** Every `daysAgo` is relative to the builder's `now`. A negative value is in the future. */
export type ItemOptions<L extends Lane> = Partial<LaneItem<L>> & {
  activatedDaysAgo?: number;
  completedDaysAgo?: number;
  abandonedDaysAgo?: number;
  checklistEntries?: [text: string, state?: ChecklistState, daysAgo?: number][];
  activityLogs?: [text: string, daysAgo: number][];
  learnings?: [kind: LearningKind, text: string, daysAgo: number][];
  monitorEntries?: [value: number | null, daysAgo: number, note?: string][];
};

export type DatasetBuilder = {
  dataset: Dataset;
  getDate(daysAgo: number): LocalDate;
  getTime(daysAgo: number): Timestamp;
  /** Each of the `add` functions returns the id of the new record. */
  addItem<L extends Lane>(lane: L, title: string, options?: ItemOptions<L>): string;
  addCategory(name: string): string;
  addDocument(title: string, body: string, options?: { id?: string; linkedItemId?: string; daysAgo?: number }): string;
};

/** Builds a consistent Dataset: it assigns ids and sort indexes, and adds the active periods of projects. */
export function createDatasetBuilder(now: Date): DatasetBuilder {
  const dataset: Dataset = {
    settings: { activeProjectLimit: 2, colorScheme: 'system', lastReviewedAt: null },
    leisureCategories: [],
    items: [],
    checklistEntries: [],
    activityLogs: [],
    learnings: [],
    monitorEntries: [],
    activePeriods: [],
    documents: [],
  };
  const itemCountByList = new Map<string, number>();
  let idCount = 0;

  const generateId = (): string => `00000000-0000-4000-8000-${String(++idCount).padStart(12, '0')}`;
  const getTime = (daysAgo: number): Timestamp => subDays(now, daysAgo).toISOString();
  const getDate = (daysAgo: number): LocalDate => toLocalDate(getTime(daysAgo));
  const getOptionalTime = (daysAgo?: number): Timestamp | null => (daysAgo === undefined ? null : getTime(daysAgo));

  function addItem<L extends Lane>(lane: L, title: string, options: ItemOptions<L> = {}): string {
    const {
      activatedDaysAgo,
      completedDaysAgo,
      abandonedDaysAgo,
      checklistEntries,
      activityLogs,
      learnings,
      monitorEntries,
      ...fields
    } = options;
    const item: Item = {
      ...createItemMetadata(generateId(), subDays(now, activatedDaysAgo ?? completedDaysAgo ?? 0)),
      ...createItemContent(lane, title),
      completedAt: getOptionalTime(completedDaysAgo),
      abandonedAt: getOptionalTime(abandonedDaysAgo),
      ...fields,
    };
    const endedAt = item.completedAt ?? item.abandonedAt;
    if (endedAt !== null) item.status = 'completed';
    item.sortIndex = itemCountByList.get(lane + item.status) ?? 0;
    itemCountByList.set(lane + item.status, item.sortIndex + 1);
    dataset.items.push(item);

    const createKeys = (): { id: string; itemId: string } => ({ id: generateId(), itemId: item.id });
    if (lane === 'project' && (item.status === 'active' || activatedDaysAgo !== undefined)) {
      dataset.activePeriods.push({ ...createKeys(), startedAt: getTime(activatedDaysAgo ?? 0), endedAt });
    }
    checklistEntries?.forEach(([text, state = 'unchecked', daysAgo], sortIndex) => {
      dataset.checklistEntries.push({
        ...createKeys(),
        text,
        state,
        sortIndex,
        stateChangedAt: getOptionalTime(daysAgo),
      });
    });
    for (const [text, daysAgo] of activityLogs ?? [])
      dataset.activityLogs.push({ ...createKeys(), text, date: getDate(daysAgo), createdAt: getTime(daysAgo) });
    for (const [kind, text, daysAgo] of learnings ?? [])
      dataset.learnings.push({ ...createKeys(), kind, text, createdAt: getTime(daysAgo) });
    for (const [value, daysAgo, note = ''] of monitorEntries ?? []) {
      dataset.monitorEntries.push({
        ...createKeys(),
        value,
        note,
        loggedDate: getDate(daysAgo),
        loggedAt: getTime(daysAgo),
      });
    }
    return item.id;
  }

  return {
    dataset,
    getDate,
    getTime,
    addItem,
    addCategory(name) {
      const id = generateId();
      dataset.leisureCategories.push({ id, name, sortIndex: dataset.leisureCategories.length });
      return id;
    },
    addDocument(title, body, { id = generateId(), linkedItemId, daysAgo = 0 } = {}) {
      dataset.documents.push({ id, title, body, linkedItemId: linkedItemId ?? null, updatedAt: getTime(daysAgo) });
      return id;
    },
  };
}
