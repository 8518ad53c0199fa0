import { PARENT_LANES } from '@/domain/entities';
import type { ActivityLogInput, LearningInput, MonitorEntryInput } from '@/domain/inputSchemas';
import { writeChildren, type ChildInput, type EditableChildName } from '../childWrites';
import { requireLaneItem, requireRecord, type SliceContext } from '../mutation';
import { getItemScopes } from '../query';

/** The dated records of an item: activity logs, learnings and monitor entries. */
export type HistorySlice = {
  addActivityLog(itemId: string, input: ActivityLogInput): Promise<void>;
  addLearning(itemId: string, input: LearningInput): Promise<void>;
  addMonitorEntry(itemId: string, input: MonitorEntryInput): Promise<void>;
  updateChildRecord<Name extends EditableChildName>(
    name: Name,
    record: ChildInput<Name> & { id: string; itemId: string },
  ): Promise<void>;
  deleteChildRecord(name: EditableChildName, id: string): Promise<void>;
};

export function createHistorySlice({ runMutation }: SliceContext): HistorySlice {
  function saveChildRecord<Name extends EditableChildName>(
    name: Name,
    itemId: string,
    input: ChildInput<Name>,
  ): Promise<void> {
    return runMutation(async (context) => {
      const item = await requireLaneItem(context.transaction, PARENT_LANES[name], itemId);
      await writeChildren(context, name, itemId, [input]);
      return getItemScopes(item);
    });
  }

  return {
    addActivityLog: (itemId, input) => saveChildRecord('activityLogs', itemId, input),
    addLearning: (itemId, input) => saveChildRecord('learnings', itemId, input),
    addMonitorEntry: (itemId, input) => saveChildRecord('monitorEntries', itemId, input),
    updateChildRecord: (name, record) => saveChildRecord(name, record.itemId, record),

    deleteChildRecord: (name, id) =>
      runMutation(async ({ transaction }) => {
        const { itemId } = await requireRecord(transaction, name, id);
        await transaction.delete(name, [id]);
        return getItemScopes(await requireRecord(transaction, 'items', itemId));
      }),
  };
}
