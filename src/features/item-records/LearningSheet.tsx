import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { FormSheet } from '@/components/forms/FormSheet';
import { TextField } from '@/components/forms/TextField';
import { LEARNING_KINDS } from '@/domain/entities';
import { learningInputSchema, type LearningInput } from '@/domain/inputSchemas';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { strings } from '@/i18n/strings';
import { createDeletion, type RecordSheetProps } from './recordSheetProps';

export function LearningSheet({ record, onSave, onDelete, onClose }: RecordSheetProps<LearningInput>): ReactNode {
  const form = useSchemaForm(learningInputSchema, { kind: record?.kind ?? 'learning', text: record?.text ?? '' });
  return (
    <FormSheet
      title={record ? strings.records.editLearning(record.kind) : strings.records.addLearning}
      form={form}
      onSubmit={onSave}
      onClose={onClose}
      deletion={record && createDeletion(record.text, onDelete)}
    >
      {() => (
        <>
          <Controller
            control={form.control}
            name="kind"
            render={({ field }) => (
              <SegmentedControl
                name={strings.records.learningKind}
                values={LEARNING_KINDS}
                labels={strings.records.learningKinds}
                selectedValue={field.value}
                onSelect={field.onChange}
              />
            )}
          />
          <TextField control={form.control} name="text" label={strings.records.learningText} multiline autoFocus />
        </>
      )}
    </FormSheet>
  );
}
