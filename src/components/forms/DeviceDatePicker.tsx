import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { fromUtcFields, toUtcFields, type LocalDate } from '@/domain/localDate';
import { strings } from '@/i18n/strings';
import { useColors } from '@/theme/useColors';
import { Button } from '../controls/Button';

export type DatePickerProps = { initialDate: LocalDate; maxDate?: LocalDate; onConfirm(date: LocalDate): void };

/** The picker runs in UTC because Hermes keeps the time zone that it started with, and the native picker does not. */
export function DeviceDatePicker({ initialDate, maxDate, onConfirm }: DatePickerProps): ReactNode {
  const colors = useColors();
  const [date, setDate] = useState(initialDate);
  const options = {
    value: toUtcFields(date),
    maximumDate: maxDate === undefined ? undefined : toUtcFields(maxDate),
    timeZoneName: 'UTC',
  };

  if (Platform.OS === 'android') {
    // The component form reopens its dialog on each render.
    const openDialog = (): void =>
      DateTimePickerAndroid.open({
        ...options,
        mode: 'date',
        onValueChange: (_, value) => onConfirm(fromUtcFields(value)),
      });
    return <Button label={strings.dates.pickDate} icon="calendar-outline" onPress={openDialog} />;
  }
  // The inline calendar also reports a change of month, so the selection needs a confirm button.
  return (
    <>
      <DateTimePicker
        {...options}
        mode="date"
        display="inline"
        accentColor={colors.accent}
        onValueChange={(_, value) => setDate(fromUtcFields(value))}
        style={{ alignSelf: 'center' }}
      />
      <Button label={strings.common.done} onPress={() => onConfirm(date)} />
    </>
  );
}
