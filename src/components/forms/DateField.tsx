import { useState, type ReactNode } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import type { LocalDate } from '@/domain/localDate';
import { useFormatter } from '@/i18n/FormatterContext';
import { ChipButton } from '../controls/ChipButton';
import { Column } from '../layout';
import { DateSheet, type DateSheetProps } from './DateSheet';
import { FieldError } from './FieldError';

type DateFieldProps<Values extends FieldValues, Output> = Pick<DateSheetProps, 'label' | 'kind'> & {
  control: Control<Values, unknown, Output>;
  /** The path of a nullable LocalDate. For a `past` date, null means the current date at the time of saving. */
  name: FieldPath<Values>;
};

export function DateField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  kind,
}: DateFieldProps<Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const { today, formatRelativeDate } = useFormatter();
  const [isOpen, setIsOpen] = useState(false);

  const date: LocalDate | null = field.value ?? (kind === 'past' ? today : null);
  return (
    <Column alignItems="flex-start" flexShrink={1}>
      <ChipButton
        icon="calendar-outline"
        label={date === null ? label : formatRelativeDate(date)}
        accessibleName={date === null ? label : `${label}: ${formatRelativeDate(date)}`}
        isSelected={kind === 'past' ? date !== today : date !== null}
        onPress={() => setIsOpen(true)}
      />
      <FieldError code={fieldState.error?.message} />
      {isOpen && (
        <DateSheet label={label} kind={kind} value={date} onChange={field.onChange} onClose={() => setIsOpen(false)} />
      )}
    </Column>
  );
}
