import type { ReactNode } from 'react';
import { useIsCompact } from '@/hooks/useIsCompact';
import { Card, Column } from './layout';
import { Text } from './Text';

export function StatisticsCard({ statistics }: { statistics: { value: number | string; label: string }[] }): ReactNode {
  const isCompact = useIsCompact();
  return (
    <Card flexDirection={isCompact ? 'column' : 'row'} gap="xs" paddingHorizontal="sm" paddingVertical={14}>
      {statistics.map(({ value, label }) => (
        <Column key={label} accessible flex={isCompact ? undefined : 1}>
          <Text variant="heading" isCentered>
            {value}
          </Text>
          <Text variant="caption" isCentered>
            {label}
          </Text>
        </Column>
      ))}
    </Card>
  );
}
