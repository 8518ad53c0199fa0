import {
  buildActivityLog,
  buildChecklistEntry,
  buildLearning,
  buildMonitorEntry,
  type RecordContext,
} from '@/domain/childRecords';
import type { Entities } from '@/domain/entities';
import type { ActivityLogInput, ChecklistEntryInput, LearningInput, MonitorEntryInput } from '@/domain/inputSchemas';
import type { MutationContext } from './mutation';

type ChildFields = {
  checklistEntries: ChecklistEntryInput & { sortIndex: number };
  activityLogs: ActivityLogInput;
  learnings: LearningInput;
  monitorEntries: MonitorEntryInput;
};

export type EditableChildName = keyof ChildFields;

/** An input with the `id` of a stored record updates that record. Any other input adds a record. */
export type ChildInput<Name extends EditableChildName> = ChildFields[Name] & { id?: string };

const RECORD_BUILDERS: {
  [Name in EditableChildName]: (input: ChildFields[Name], context: RecordContext<Entities[Name]>) => Entities[Name];
} = {
  checklistEntries: buildChecklistEntry,
  activityLogs: buildActivityLog,
  learnings: buildLearning,
  monitorEntries: buildMonitorEntry,
};

export async function writeChildren<Name extends EditableChildName>(
  { transaction, now, generateId }: MutationContext,
  name: Name,
  itemId: string,
  inputs: ChildInput<Name>[],
): Promise<void> {
  const inputIds = inputs.flatMap(({ id }) => id ?? []);
  const storedRecords = inputIds.length === 0 ? [] : await transaction.listByIds(name, inputIds);
  const storedById = new Map(storedRecords.map((record) => [record.id, record]));
  const records = inputs.map((input) => {
    const id = input.id ?? generateId();
    return RECORD_BUILDERS[name](input, { id, itemId, stored: storedById.get(id), now });
  });
  await transaction.save(name, records);
}
