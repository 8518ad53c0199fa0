import type { ReactNode } from 'react';
import { LANE_ICONS } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/lists/ListRow';
import type { ItemMatch } from '@/data/sqlite/search';
import { describeStatus } from '@/features/item-summary/descriptions';
import { joinDetails } from '@/i18n/phrases';
import { strings } from '@/i18n/strings';
import { HighlightedText } from './HighlightedText';

export function ItemMatchRow({
  item,
  snippet,
  terms,
  onPress,
}: ItemMatch & { terms: string[]; onPress(): void }): ReactNode {
  const requestorText =
    item.lane === 'obligation' && item.requestor !== null && strings.items.requestorPhrase(item.requestor);
  return (
    <ListRow
      leading={<IconTile icon={LANE_ICONS[item.lane]} tone={item.lane} />}
      title={<HighlightedText variant="label" text={item.title} terms={terms} />}
      subtitle={
        snippet ? (
          <HighlightedText
            variant="caption"
            numberOfLines={2}
            prefix={strings.search.sources[snippet.source]}
            text={snippet.text}
            terms={terms}
          />
        ) : (
          joinDetails(describeStatus(item), requestorText)
        )
      }
      onPress={onPress}
    />
  );
}
