import type { ReactNode } from 'react';
import * as v from 'valibot';
import { ChipButton } from '@/components/controls/ChipButton';
import { DateField } from '@/components/forms/DateField';
import { FormSheet } from '@/components/forms/FormSheet';
import { TextField } from '@/components/forms/TextField';
import { Column, Row } from '@/components/layout';
import { createDecimalSchema, formatDecimalInput } from '@/domain/decimal';
import { optionalTextSchema } from '@/domain/fieldSchemas';
import { createEntryDateSchema, type MonitorEntryInput } from '@/domain/inputSchemas';
import type { Monitor } from '@/domain/item';
import { describeValue } from '@/features/item-summary/descriptions';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useFormatter } from '@/i18n/FormatterContext';
import { strings } from '@/i18n/strings';
import { createDeletion, type RecordSheetProps } from './recordSheetProps';

type MonitorEntrySheetProps = RecordSheetProps<MonitorEntryInput> & { monitor: Pick<Monitor, 'title' | 'valueUnit'> };

export function MonitorEntrySheet({ monitor, record, onSave, onDelete, onClose }: MonitorEntrySheetProps): ReactNode {
  const formatter = useFormatter();
  const { today, decimalSeparator } = formatter;
  const schema = v.object({
    value: createDecimalSchema(decimalSeparator),
    loggedDate: v.nullable(createEntryDateSchema(today, record?.loggedDate), today),
    note: optionalTextSchema,
  });
  const form = useSchemaForm(schema, {
    value: formatDecimalInput(record?.value ?? null, decimalSeparator),
    loggedDate: record?.loggedDate ?? null,
    note: record?.note ?? '',
  });

  // The numeric keypad of iOS has no minus key.
  function toggleSign(): void {
    const text = form.getValues('value');
    form.setValue('value', text.startsWith('-') ? text.slice(1) : `-${text}`, { shouldValidate: text !== '' });
  }

  return (
    <FormSheet
      title={record ? strings.records.editEntry : strings.itemActions.addEntry}
      body={monitor.title || undefined}
      form={form}
      onSubmit={onSave}
      onClose={onClose}
      deletion={record && createDeletion(describeValue(record.value, monitor.valueUnit, formatter), onDelete)}
    >
      {(submitForm) => (
        <Column gap="sm">
          <TextField
            control={form.control}
            name="value"
            label={strings.records.value}
            hint={strings.records.valueHint(monitor.valueUnit)}
            variant="heading"
            keyboardType="numeric"
            onSubmitEditing={submitForm}
            selectTextOnFocus
            autoFocus
          />
          <TextField
            control={form.control}
            name="note"
            label={strings.records.note}
            appearance="framed"
            placeholder={strings.records.note}
            onSubmitEditing={submitForm}
          />
          <Row flexWrap="wrap" columnGap="sm">
            <DateField control={form.control} name="loggedDate" label={strings.dates.date} kind="past" />
            <ChipButton icon="remove-circle-outline" label={strings.records.toggleSign} onPress={toggleSign} />
          </Row>
        </Column>
      )}
    </FormSheet>
  );
}
