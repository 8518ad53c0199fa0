import type { ReactNode } from 'react';
import { Pressable } from '@/components/controls/Pressable';
import { Column, Row } from '@/components/layout';
import { Text } from '@/components/Text';
import type { ActivityLogInput } from '@/domain/inputSchemas';
import { useFormatter } from '@/i18n/FormatterContext';

/** One entry of a project's timeline. */
export function ActivityLogRow({ log, onPress }: { log: ActivityLogInput; onPress(): void }): ReactNode {
  const { formatRelativeDate } = useFormatter();
  return (
    <Pressable testID="list-row" onPress={onPress}>
      <Row alignItems="stretch" gap={14} paddingHorizontal="sm">
        <Column width={10} alignItems="center">
          <Column flex={1} width={2} backgroundColor="border-color" />
          <Column position="absolute" top={12} width={10} height={10} borderRadius="full" backgroundColor="accent" />
        </Column>
        <Column flex={1} paddingVertical="sm">
          <Text variant="caption">{formatRelativeDate(log.date)}</Text>
          <Text>{log.text}</Text>
        </Column>
      </Row>
    </Pressable>
  );
}
