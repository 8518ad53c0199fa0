import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Pressable } from '@/components/controls/Pressable';
import { Row } from '@/components/layout';
import { CardSegment } from '@/components/lists/CardSegment';
import { DragHandle, type RowControls } from '@/components/lists/DragHandle';
import { StateIndicator } from '@/components/StateIndicator';
import { getNextState } from '@/domain/checklist';
import { getCheckboxProps } from '@/features/item-records/checkboxProps';
import { strings } from '@/i18n/strings';
import { SPACE } from '@/theme/tokens';
import type { ItemForm } from '../itemFormSchema';
import { LineField } from './LineField';
import type { LineList } from './useLineList';

type ChecklistEditorRowProps = { form: ItemForm; list: LineList; index: number; controls: RowControls };

const styles = StyleSheet.create({ checkbox: { padding: SPACE.md, paddingLeft: SPACE.lg } });

export function ChecklistEditorRow({ form, list, index, controls }: ChecklistEditorRowProps): ReactNode {
  const { control } = form;
  const { field } = useController({ control, name: `checklistEntries.${index}.state` });
  const label = strings.editor.stepNumber(index);
  const text = useWatch({ control, name: `checklistEntries.${index}.text`, exact: true }) || label;
  return (
    <CardSegment isFirst={index === 0} isLast={false}>
      <Row marginHorizontal={-SPACE.lg}>
        <Pressable
          {...getCheckboxProps({ text, state: field.value })}
          isRepeatable
          onPress={() => field.onChange(getNextState(field.value))}
          style={styles.checkbox}
        >
          <StateIndicator state={field.value} />
        </Pressable>
        <LineField form={form} list={list} index={index} label={label} />
        <DragHandle title={text} controls={controls} />
      </Row>
    </CardSegment>
  );
}
