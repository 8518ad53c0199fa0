import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { ChipButton } from '@/components/controls/ChipButton';
import { MenuSheet, type MenuOption } from '@/components/sheets/MenuSheet';
import type { Period } from '@/domain/localDate';
import { strings } from '@/i18n/strings';
import type { ItemForm } from '../itemFormSchema';

const COMMON_PERIODS: Period[] = [
  { value: 1, unit: 'day' },
  { value: 1, unit: 'week' },
  { value: 2, unit: 'week' },
  { value: 1, unit: 'month' },
  { value: 3, unit: 'month' },
  { value: 12, unit: 'month' },
];

export function PeriodChip({ form }: { form: ItemForm }): ReactNode {
  const [periodValue, unit] = useWatch({ control: form.control, name: ['periodValue', 'periodUnit'] });
  const [isOpen, setIsOpen] = useState(false);

  const options = COMMON_PERIODS.map((period): MenuOption => ({
    label: strings.items.periodLabel(period),
    icon: 'repeat',
    run() {
      form.setValue('periodValue', String(period.value));
      form.setValue('periodUnit', period.unit);
    },
  }));

  return (
    <>
      <ChipButton
        icon="repeat"
        label={strings.items.periodLabel({ value: Number(periodValue), unit })}
        isSelected
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <MenuSheet title={strings.editor.period} options={options} onClose={() => setIsOpen(false)} />}
    </>
  );
}
