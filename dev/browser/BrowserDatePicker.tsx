import { useState, type CSSProperties, type ReactNode } from 'react';
import { Button } from '@/components/controls/Button';
import type { DatePickerProps } from '@/components/forms/DeviceDatePicker';
import { isLocalDate } from '@/domain/localDate';
import { strings } from '@/i18n/strings';
import { RADIUS } from '@/theme/tokens';
import { FONT_FAMILIES } from '@/theme/typography';
import { useColors } from '@/theme/useColors';

export function BrowserDatePicker({ initialDate, maxDate, onConfirm }: DatePickerProps): ReactNode {
  const colors = useColors();
  const [date, setDate] = useState(initialDate);
  const style: CSSProperties = {
    padding: 14,
    border: `1px solid ${colors['border-color']}`,
    borderRadius: RADIUS.field,
    background: 'none',
    color: colors.color,
    font: `16px ${FONT_FAMILIES.medium}`,
  };
  return (
    <>
      <input
        type="date"
        aria-label={strings.dates.pickDate}
        value={date}
        max={maxDate}
        onChange={(event) => setDate(event.target.value)}
        style={style}
      />
      <Button label={strings.common.done} isDisabled={!isLocalDate(date)} onPress={() => onConfirm(date)} />
    </>
  );
}
