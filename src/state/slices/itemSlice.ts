import * as v from 'valibot';
import { itemContentSchema, type ChecklistEntryInput } from '@/domain/inputSchemas';
import {
  createItemMetadata,
  isActiveProject,
  type Item,
  type ItemContent,
  type ItemFilter,
  type ItemListId,
  type OpenStatus,
} from '@/domain/item';
import { applyPartialOrder } from '@/domain/ordering';
import { writeChildren, type ChildInput, type EditableChildName } from '../childWrites';
import { moveItemToIndex, renumberList, writeItem } from '../itemWrites';
import { requireLaneItem, requireRecord, type MutationContext, type SliceContext } from '../mutation';
import { createItemListQuery } from '../queries/laneQueries';
import { getItemScopes } from '../query';

/** The activity logs, learnings and monitor entries are oldest first. Stored records that they omit are unchanged. */
export type ItemInput = {
  id: string;
  content: ItemContent;
  checklistEntries?: (ChecklistEntryInput & { id?: string })[];
  activityLogs?: ChildInput<'activityLogs'>[];
  learnings?: ChildInput<'learnings'>[];
  monitorEntries?: ChildInput<'monitorEntries'>[];
  deletedChildIds?: string[];
};

export type ItemSlice = {
  /** Also deletes the item draft. Rejects with ActiveLimitError when `status` would exceed the limit. */
  createItem(input: ItemInput, status: OpenStatus): Promise<void>;
  /** Also deletes the item draft. */
  updateItem(input: ItemInput): Promise<void>;
  deleteItem(itemId: string): Promise<void>;
  /** `orderedIds` is the new display order of the rows that are loaded under `filter`. */
  reorderItems(listId: ItemListId, filter: ItemFilter, orderedIds: string[]): Promise<void>;
  moveItemToTop(itemId: string): Promise<void>;
  /** A null `draft` deletes the stored draft. */
  saveItemDraft(draft: string | null): Promise<void>;
};

const EDITABLE_CHILD_NAMES: EditableChildName[] = ['checklistEntries', 'activityLogs', 'learnings', 'monitorEntries'];

async function writeItemInput(
  context: MutationContext,
  stored: Item | null,
  item: Item,
  input: ItemInput,
): Promise<void> {
  const { checklistEntries = [], activityLogs = [], learnings = [], monitorEntries = [], deletedChildIds = [] } = input;
  await writeItem(context, stored, item);
  for (const name of EDITABLE_CHILD_NAMES) await context.transaction.delete(name, deletedChildIds);
  const orderedEntries = checklistEntries.map((entry, sortIndex) => ({ ...entry, sortIndex }));
  await writeChildren(context, 'checklistEntries', item.id, orderedEntries);
  await writeChildren(context, 'activityLogs', item.id, activityLogs);
  await writeChildren(context, 'learnings', item.id, learnings);
  await writeChildren(context, 'monitorEntries', item.id, monitorEntries);
  await context.transaction.saveItemDraft(null);
}

export function createItemSlice({ runMutation, updateQueryData }: SliceContext): ItemSlice {
  return {
    createItem: (input, status) =>
      runMutation(async (context) => {
        const item: Item = {
          ...createItemMetadata(input.id, context.now),
          ...v.parse(itemContentSchema, input.content),
          status,
        };
        await writeItemInput(context, null, item, input);
        return getItemScopes(item);
      }),

    updateItem: (input) =>
      runMutation(async (context) => {
        const stored: Item = await requireLaneItem(context.transaction, [input.content.lane], input.id);
        const item: Item = {
          ...stored,
          ...v.parse(itemContentSchema, input.content),
          updatedAt: context.now.toISOString(),
        };
        await writeItemInput(context, stored, item, input);
        return [...getItemScopes(item), 'documents'];
      }),

    deleteItem: (itemId) =>
      runMutation(async ({ transaction }) => {
        const item = await requireRecord(transaction, 'items', itemId);
        await transaction.delete('items', [itemId]);
        if (isActiveProject(item)) await renumberList(transaction, item);
        return [...getItemScopes(item), 'documents'];
      }),

    reorderItems(listId, filter, orderedIds) {
      updateQueryData(createItemListQuery(listId, filter), (page) => ({
        ...page,
        rows: applyPartialOrder(page.rows, orderedIds),
      }));
      return runMutation(async ({ transaction }) => {
        await renumberList(transaction, listId, (positions) => applyPartialOrder(positions, orderedIds));
        return [`lane:${listId.lane}`];
      });
    },

    moveItemToTop: (itemId) =>
      runMutation(async ({ transaction }) => {
        const item = await requireRecord(transaction, 'items', itemId);
        await moveItemToIndex(transaction, item, 0);
        return getItemScopes(item);
      }),

    saveItemDraft: (draft) =>
      runMutation(async ({ transaction }) => {
        await transaction.saveItemDraft(draft);
        return [];
      }),
  };
}
