import { createElement, use, type ReactNode } from 'react';
import { addCalendarDays, type LocalDate } from '@/domain/localDate';
import { useFormatter } from '@/i18n/FormatterContext';
import { strings } from '@/i18n/strings';
import { Button } from '../controls/Button';
import { ChipButton } from '../controls/ChipButton';
import { Row } from '../layout';
import { Sheet } from '../sheets/Sheet';
import { SheetHeading } from '../sheets/SheetHeading';
import { DatePickerContext } from './DatePickerContext';

const SHORTCUT_DAY_OFFSETS = { past: [0, -1, -2, -3], scheduled: [0, 1, 2, 3, 4, 5, 6, 7] };

export type DateSheetProps = {
  label: string;
  /** A `past` date is required and ends today. A `scheduled` date is optional and unbounded. */
  kind: 'past' | 'scheduled';
  value: LocalDate | null;
  onChange(date: LocalDate | null): void;
  onClose(): void;
};

export function DateSheet({ label, kind, value, onChange, onClose }: DateSheetProps): ReactNode {
  const datePicker = use(DatePickerContext);
  const { today, formatDate, formatRelativeDate } = useFormatter();

  function selectDate(date: LocalDate | null): void {
    onChange(date);
    onClose();
  }

  function getShortcutLabel(date: LocalDate, dayOffset: number): string {
    if (dayOffset === 7) return strings.dates.nextWeek;
    return Math.abs(dayOffset) <= 1 ? formatRelativeDate(date) : formatDate(date, 'weekday');
  }

  return (
    <Sheet name={label} onCancel={onClose}>
      <SheetHeading title={label} />
      <Row flexWrap="wrap" columnGap="sm">
        {SHORTCUT_DAY_OFFSETS[kind].map((dayOffset) => {
          const date = addCalendarDays(today, dayOffset);
          return (
            <ChipButton
              key={date}
              label={getShortcutLabel(date, dayOffset)}
              isSelected={date === value}
              onPress={() => selectDate(date)}
            />
          );
        })}
      </Row>
      {createElement(datePicker, {
        initialDate: value ?? today,
        maxDate: kind === 'past' ? today : undefined,
        onConfirm: selectDate,
      })}
      <Row flexWrap="wrap" columnGap="lg">
        {kind === 'scheduled' && value !== null && (
          <Button
            label={strings.dates.clear}
            variant="neutral"
            size="medium"
            shouldGrow
            onPress={() => selectDate(null)}
          />
        )}
        <Button label={strings.common.cancel} variant="text" size="medium" shouldGrow onPress={onClose} />
      </Row>
    </Sheet>
  );
}
