import type { ReactNode } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import * as v from 'valibot';
import { Button } from '@/components/controls/Button';
import { TextField } from '@/components/forms/TextField';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/layout';
import { runAction } from '@/components/toast/runAction';
import type { TextSchema } from '@/domain/fieldSchemas';
import type { ChecklistEntryInput } from '@/domain/inputSchemas';
import { parseChecklistLines } from '@/domain/listSyntax';
import { strings } from '@/i18n/strings';
import { useColors } from '@/theme/useColors';

type LineComposerProps<Values extends FieldValues, Output> = {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  schema: TextSchema;
  /** When the result rejects, the text returns to the field. */
  onAdd(lines: ChecklistEntryInput[]): unknown;
};

/** The last row of a list of lines. Return adds the typed line and keeps the focus; a paste adds each of its lines. */
export function LineComposer<Values extends FieldValues, Output>({
  control,
  name,
  label,
  schema,
  onAdd,
}: LineComposerProps<Values, Output>): ReactNode {
  const { field } = useController({ control, name });
  const colors = useColors();
  const text: string = field.value;

  async function addLines(linesText: string): Promise<void> {
    const lines = parseChecklistLines(linesText);
    if (lines.length === 0 || !v.is(schema, linesText)) return field.onChange(linesText.trim());
    field.onChange('');
    await Promise.resolve(onAdd(lines)).catch((error: unknown) => {
      field.onChange(linesText.trim());
      throw error;
    });
  }

  return (
    <Row gap="md" minHeight={48}>
      <Icon name="add" size={24} color="accent" />
      <Column flex={1}>
        <TextField
          control={control}
          name={name}
          label={label}
          appearance="plain"
          variant={text === '' ? 'label' : 'body'}
          placeholder={label}
          placeholderTextColor={colors.accent}
          // A single-line input would replace the line breaks of pasted text with spaces.
          multiline
          submitBehavior="submit"
          scrollEnabled={false}
          enterKeyHint="next"
          onChangeText={(value) => (value.includes('\n') ? runAction(() => addLines(value)) : field.onChange(value))}
          onSubmitEditing={() => runAction(() => addLines(text))}
        />
      </Column>
      {text.trim() !== '' && (
        <Button label={strings.common.add} variant="tinted" size="small" onPress={() => addLines(text)} />
      )}
    </Row>
  );
}
