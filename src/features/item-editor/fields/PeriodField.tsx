import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { TextField } from '@/components/forms/TextField';
import { Column } from '@/components/layout';
import { PERIOD_UNITS } from '@/domain/localDate';
import { strings } from '@/i18n/strings';
import type { ItemForm } from '../itemFormSchema';

const INPUT_STYLE = { flex: 0, flexBasis: 'auto', width: 92, textAlign: 'center' } as const;

export function PeriodField({ form: { control } }: { form: ItemForm }): ReactNode {
  const { field } = useController({ control, name: 'periodUnit' });
  const text = strings.editor;
  return (
    <TextField
      control={control}
      name="periodValue"
      label={text.period}
      variant="label"
      keyboardType="number-pad"
      selectTextOnFocus
      style={INPUT_STYLE}
      trailing={
        <Column flex={1}>
          <SegmentedControl
            name={text.periodUnit}
            values={PERIOD_UNITS}
            labels={text.periodUnits}
            selectedValue={field.value}
            onSelect={field.onChange}
          />
        </Column>
      }
    />
  );
}
