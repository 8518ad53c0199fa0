import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { ListRow } from '@/components/lists/ListRow';
import { Text } from '@/components/Text';
import type { ActivityLogInput, LearningInput, MonitorEntryInput } from '@/domain/inputSchemas';
import type { Lane } from '@/domain/item';
import { ActivityLogSheet } from '@/features/item-records/ActivityLogSheet';
import { LearningRow } from '@/features/item-records/LearningRow';
import { LearningSheet } from '@/features/item-records/LearningSheet';
import { MonitorEntryRow } from '@/features/item-records/MonitorEntryRow';
import { MonitorEntrySheet } from '@/features/item-records/MonitorEntrySheet';
import { useFormatter } from '@/i18n/FormatterContext';
import { strings } from '@/i18n/strings';
import type { ItemForm } from '../itemFormSchema';
import { RecordList } from './RecordList';

/** The entries of a monitor, or the activity log and learnings of a project. */
export function RecordFields({ form: { control, getValues }, lane }: { form: ItemForm; lane: Lane }): ReactNode {
  const { formatRelativeDate } = useFormatter();
  const { field: logsField } = useController({ control, name: 'activityLogs' });
  const { field: learningsField } = useController({ control, name: 'learnings' });
  const { field: entriesField } = useController({ control, name: 'monitorEntries' });

  if (lane === 'monitor') {
    return (
      <RecordList<MonitorEntryInput>
        title={strings.detail.entries}
        addLabel={strings.itemActions.addEntry}
        field={entriesField}
        renderRow={(entry, onPress) => <MonitorEntryRow entry={entry} valueUnit="" onPress={onPress} />}
        renderSheet={(props) => <MonitorEntrySheet {...props} monitor={getValues()} />}
      />
    );
  }
  return (
    lane === 'project' && (
      <>
        <RecordList<ActivityLogInput>
          title={strings.detail.activityLog}
          addLabel={strings.records.addLog}
          field={logsField}
          renderRow={(log, onPress) => (
            <ListRow title={<Text>{log.text}</Text>} subtitle={formatRelativeDate(log.date)} onPress={onPress} />
          )}
          renderSheet={(props) => <ActivityLogSheet {...props} />}
        />
        <RecordList<LearningInput>
          title={strings.detail.learnings}
          addLabel={strings.records.addLearning}
          field={learningsField}
          renderRow={(learning, onPress) => <LearningRow learning={learning} onPress={onPress} />}
          renderSheet={(props) => <LearningSheet {...props} />}
        />
      </>
    )
  );
}
