import type { ReactNode } from 'react';
import type { ActivityLog, ChecklistEntry, Learning, MonitorEntry } from '@/domain/entities';
import type { Item } from '@/domain/item';
import { ActivityLogSheet } from '@/features/item-records/ActivityLogSheet';
import { LearningSheet } from '@/features/item-records/LearningSheet';
import { MonitorEntrySheet } from '@/features/item-records/MonitorEntrySheet';
import { useActions } from '@/state/StoreContext';
import { ChecklistEntrySheet } from './ChecklistEntrySheet';

/** A learning without `record` is a new learning. */
export type EditedRecord =
  | { name: 'checklistEntries'; record: ChecklistEntry }
  | { name: 'activityLogs'; record: ActivityLog }
  | { name: 'learnings'; record?: Learning }
  | { name: 'monitorEntries'; record: MonitorEntry };

/** Edits or deletes one stored child record of `item`. */
export function RecordSheet({
  item,
  edited,
  onClose,
}: {
  item: Item;
  edited: EditedRecord;
  onClose(): void;
}): ReactNode {
  const { addLearning, updateChildRecord, deleteChildRecord } = useActions();
  const { name, record } = edited;
  const handlers = { onClose, onDelete: () => record && deleteChildRecord(name, record.id) };

  switch (name) {
    case 'checklistEntries':
      return (
        <ChecklistEntrySheet
          {...handlers}
          entry={record}
          onSave={(text) => updateChildRecord(name, { ...record, text })}
        />
      );
    case 'activityLogs':
      return (
        <ActivityLogSheet
          {...handlers}
          record={record}
          onSave={(input) => updateChildRecord(name, { ...record, ...input })}
        />
      );
    case 'learnings':
      return (
        <LearningSheet
          {...handlers}
          record={record}
          onSave={(input) => (record ? updateChildRecord(name, { ...record, ...input }) : addLearning(item.id, input))}
        />
      );
    case 'monitorEntries':
      return (
        item.lane === 'monitor' && (
          <MonitorEntrySheet
            {...handlers}
            monitor={item}
            record={record}
            onSave={(input) => updateChildRecord(name, { ...record, ...input })}
          />
        )
      );
  }
}
