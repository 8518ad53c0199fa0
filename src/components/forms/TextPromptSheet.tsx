import type { ReactNode } from 'react';
import * as v from 'valibot';
import type { TextSchema } from '@/domain/fieldSchemas';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { strings } from '@/i18n/strings';
import type { SheetHeadingProps } from '../sheets/SheetHeading';
import { FormSheet, type Deletion } from './FormSheet';
import { TextField } from './TextField';

type TextPromptSheetProps = SheetHeadingProps & {
  label: string;
  schema: TextSchema;
  initialText?: string;
  placeholder?: string;
  isMultiline?: boolean;
  submitLabel?: string;
  onSubmit(text: string): unknown;
  onClose(): void;
  deletion?: Deletion;
};

/** A FormSheet with one text field. */
export function TextPromptSheet({
  label,
  schema,
  initialText = '',
  placeholder,
  isMultiline,
  onSubmit,
  ...props
}: TextPromptSheetProps): ReactNode {
  const form = useSchemaForm(v.object({ text: schema }), { text: initialText });
  return (
    <FormSheet {...props} form={form} onSubmit={({ text }) => onSubmit(text)}>
      {(submitForm) => (
        <TextField
          control={form.control}
          name="text"
          label={label}
          hint={v.is(schema, '') ? strings.common.optional : undefined}
          placeholder={placeholder}
          multiline={isMultiline}
          shouldWrap={!isMultiline}
          onSubmitEditing={isMultiline ? undefined : submitForm}
          autoFocus
        />
      )}
    </FormSheet>
  );
}
