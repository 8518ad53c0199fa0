import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { IconButton } from '@/components/controls/IconButton';
import { TextField } from '@/components/forms/TextField';
import { Column } from '@/components/layout';
import { strings } from '@/i18n/strings';
import type { ItemForm } from '../itemFormSchema';
import type { LineList } from './useLineList';

type LineFieldProps = { form: ItemForm; list: LineList; index: number; label: string };

/** The text of one line and its remove button. Return inserts the next line. */
export function LineField({ form: { control }, list, index, label }: LineFieldProps): ReactNode {
  const name = `${list.name}.${index}.text` as const;
  const { field } = useController({ control, name });
  return (
    <>
      <Column flex={1}>
        <TextField
          control={control}
          name={name}
          label={label}
          appearance="plain"
          multiline
          submitBehavior="submit"
          scrollEnabled={false}
          enterKeyHint="next"
          autoFocus={list.lines[index]?.id === list.focusedLineId}
          onChangeText={(text) => (text.includes('\n') ? list.splitLine(index, text) : field.onChange(text))}
          onSubmitEditing={() => list.splitLine(index, field.value)}
        />
      </Column>
      <IconButton
        icon="close"
        color="secondary-color"
        label={strings.common.remove(field.value || label)}
        hasFrame={false}
        onPress={() => list.removeLine(index)}
      />
    </>
  );
}
