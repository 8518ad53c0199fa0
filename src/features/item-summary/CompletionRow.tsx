import type { ReactNode } from 'react';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/lists/ListRow';
import { Text } from '@/components/Text';
import type { Completion } from '@/domain/completions';
import { toLocalDate } from '@/domain/localDate';
import { useIsCompact } from '@/hooks/useIsCompact';
import { useFormatter } from '@/i18n/FormatterContext';
import { joinDetails } from '@/i18n/phrases';
import { strings } from '@/i18n/strings';
import { openItem } from '@/services/navigation';

export function CompletionRow({ id, lane, title, completedAt }: Completion): ReactNode {
  const dateText = useFormatter().formatRelativeDate(toLocalDate(completedAt));
  const isCompact = useIsCompact();
  return (
    <ListRow
      leading={<Icon name="checkmark-circle" size={26} color={lane} />}
      title={<Text>{title}</Text>}
      subtitle={isCompact && dateText}
      trailing={!isCompact && <Text variant="caption">{dateText}</Text>}
      aria-label={joinDetails(title, dateText, strings.lanes.itemNames[lane])}
      onPress={() => openItem(id)}
    />
  );
}
