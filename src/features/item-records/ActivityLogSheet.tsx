import type { ReactNode } from 'react';
import { DateField } from '@/components/forms/DateField';
import { FormSheet } from '@/components/forms/FormSheet';
import { TextField } from '@/components/forms/TextField';
import type { ActivityLogInput } from '@/domain/inputSchemas';
import { strings } from '@/i18n/strings';
import { createDeletion, type RecordSheetProps } from './recordSheetProps';
import { useActivityLogForm } from './useActivityLogForm';

export function ActivityLogSheet({ record, onSave, onDelete, onClose }: RecordSheetProps<ActivityLogInput>): ReactNode {
  const form = useActivityLogForm(record);
  return (
    <FormSheet
      title={record ? strings.records.editLog : strings.records.addLog}
      form={form}
      onSubmit={onSave}
      onClose={onClose}
      deletion={record && createDeletion(record.text, onDelete)}
    >
      {() => (
        <>
          <TextField control={form.control} name="text" label={strings.records.logPrompt} multiline autoFocus />
          <DateField control={form.control} name="date" label={strings.dates.date} kind="past" />
        </>
      )}
    </FormSheet>
  );
}
