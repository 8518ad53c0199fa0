import isEqual from 'fast-deep-equal';
import * as v from 'valibot';
import { itemContentSchema } from '@/domain/inputSchemas';
import { DEFAULT_PERIOD, type Item } from '@/domain/item';
import { parseChecklistLines } from '@/domain/listSyntax';
import { getIds } from '@/domain/ordering';
import type { EditableItem } from '@/state/queries/itemQueries';
import type { ItemInput } from '@/state/slices/itemSlice';
import type { NewItemDefaults } from './ItemEditorContext';
import type { ItemFormOutput, ItemFormValues } from './itemFormSchema';

export function createFormValues(id: string, { lane, status, categoryId = null }: NewItemDefaults): ItemFormValues {
  return {
    id,
    isNew: true,
    lane,
    status,
    title: '',
    notes: '',
    requestor: '',
    dueDate: null,
    periodValue: String(DEFAULT_PERIOD.value),
    periodUnit: DEFAULT_PERIOD.unit,
    valueUnit: '',
    categoryId,
    plannedDate: null,
    objectives: [],
    newObjectiveText: '',
    checklistEntries: [],
    newChecklistText: '',
    activityLogs: [],
    learnings: [],
    monitorEntries: [],
    loadedChildIds: [],
  };
}

function getLaneValues(item: Item): Partial<ItemFormValues> {
  switch (item.lane) {
    case 'obligation':
      return { requestor: item.requestor ?? '', dueDate: item.dueDate };
    case 'project':
      return {
        objectives: item.objectives.map((text, index) => ({ id: `objective-${index}`, text, state: 'unchecked' })),
      };
    case 'monitor':
      return { periodValue: String(item.periodValue), periodUnit: item.periodUnit, valueUnit: item.valueUnit };
    case 'leisure':
      return { categoryId: item.categoryId, plannedDate: item.plannedDate };
  }
}

export function toFormValues({ item, children }: EditableItem): ItemFormValues {
  return {
    ...createFormValues(item.id, { lane: item.lane, status: 'backlog' }),
    ...getLaneValues(item),
    ...children,
    isNew: false,
    title: item.title,
    notes: item.notes,
    loadedChildIds: getIds(Object.values(children).flat()),
  };
}

function hasText({ text }: { text: string }): boolean {
  return text.trim() !== '';
}

/** Includes the text that is still in the fields for a new objective and a new checklist entry. */
export function toItemInput(output: ItemFormOutput): ItemInput {
  const { activityLogs, learnings, monitorEntries } = output;
  const checklistEntries = output.checklistEntries.filter(hasText);
  const objectives = [...output.objectives.filter(hasText), ...parseChecklistLines(output.newObjectiveText)];
  const remainingIds = new Set(getIds([...checklistEntries, ...activityLogs, ...learnings, ...monitorEntries]));
  return {
    id: output.id,
    content: v.parse(itemContentSchema, { ...output, objectives: objectives.map(({ text }) => text) }),
    checklistEntries: [...checklistEntries, ...parseChecklistLines(output.newChecklistText)],
    activityLogs: [...activityLogs].reverse(),
    learnings: [...learnings].reverse(),
    monitorEntries: [...monitorEntries].reverse(),
    deletedChildIds: output.loadedChildIds.filter((id) => !remainingIds.has(id)),
  };
}

/** `storedValues` is null for a new item and for a resumed draft. A choice of lane, destination or category is no change. */
export function hasUnsavedChanges(values: ItemFormValues, storedValues: ItemFormValues | null): boolean {
  return !isEqual(values, values.isNew ? createFormValues(values.id, values) : storedValues);
}
