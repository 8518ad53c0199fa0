import type { ReactNode } from 'react';
import { Text } from '@/components/Text';
import { useFormatter } from '@/i18n/FormatterContext';

export function MonitorValue({ value, valueUnit }: { value: number; valueUnit: string }): ReactNode {
  const { formatNumber } = useFormatter();
  return (
    <Text variant="heading">
      {formatNumber(value)}
      {valueUnit !== '' && <Text variant="caption">{` ${valueUnit}`}</Text>}
    </Text>
  );
}
