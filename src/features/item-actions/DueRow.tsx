import { Theme } from '@tamagui/core';
import type { ReactNode } from 'react';
import { LANE_ICONS } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/lists/ListRow';
import { Text } from '@/components/Text';
import { getPeriod, type DueItem } from '@/domain/dueDates';
import type { Item } from '@/domain/item';
import { describeDueStatus } from '@/features/item-summary/descriptions';
import { useFormatter } from '@/i18n/FormatterContext';
import { strings } from '@/i18n/strings';
import { openItem } from '@/services/navigation';
import { AddEntryButton } from './AddEntryButton';
import { CompleteButton } from './CompleteButton';

function describeDetail(item: Item): string | null {
  if (item.lane === 'monitor') return strings.items.periodAdverb(getPeriod(item));
  return item.lane === 'obligation' && item.requestor !== null ? strings.items.requestorPhrase(item.requestor) : null;
}

export function DueRow({ item, dueStatus, hasCompleteButton }: DueItem & { hasCompleteButton?: boolean }): ReactNode {
  const { label, tone } = describeDueStatus(dueStatus, useFormatter());
  const detail = describeDetail(item);
  const control =
    item.lane === 'monitor' ? <AddEntryButton item={item} /> : hasCompleteButton && <CompleteButton item={item} />;
  const isLeisure = item.lane === 'leisure';
  return (
    <Theme name={item.lane}>
      <ListRow
        leading={<IconTile icon={LANE_ICONS[item.lane]} />}
        title={
          <Text variant="label" numberOfLines={3}>
            {item.title}
          </Text>
        }
        subtitle={
          <Text variant="caption">
            <Text variant="caption" isBold color={isLeisure ? 'accent' : tone}>
              {isLeisure ? strings.items.plannedToday : label}
            </Text>
            {detail !== null && ` · ${detail}`}
          </Text>
        }
        hasChevron={!control}
        control={control}
        onPress={() => openItem(item.id)}
      />
    </Theme>
  );
}
