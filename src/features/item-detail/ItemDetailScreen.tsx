import { Theme } from '@tamagui/core';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { IconButton } from '@/components/controls/IconButton';
import { NavigationBar } from '@/components/screen/NavigationBar';
import { RecordScreen } from '@/components/screen/RecordScreen';
import { Text } from '@/components/Text';
import type { Item } from '@/domain/item';
import { DEFAULT_CHART_RANGE } from '@/domain/monitorValues';
import { getIds } from '@/domain/ordering';
import { useItemActions } from '@/features/item-actions/ItemActionsContext';
import { combineResults, useQuery, useQuerySelector, useWatchedQuery } from '@/hooks/useQuery';
import { strings } from '@/i18n/strings';
import { navigateBack } from '@/services/navigation';
import { createChartValuesQuery } from '@/state/queries/historyQueries';
import { createChecklistQuery, createItemDetailQuery } from '@/state/queries/itemQueries';
import { DetailSections } from './DetailSections';
import { StatusButtons } from './StatusButtons';

export function ItemDetailScreen({ itemId }: { itemId: string }): ReactNode {
  const { openSheet } = useItemActions();
  const [isTitleScrolledOut, setIsTitleScrolledOut] = useState(false);
  useWatchedQuery(createChartValuesQuery(itemId, DEFAULT_CHART_RANGE));
  const result = combineResults(
    useQuery(createItemDetailQuery(itemId)),
    useQuerySelector(createChecklistQuery(itemId), getIds),
  );

  // After this screen deletes the item, it keeps its last content during the closing transition.
  const [resultBeforeDeletion, setResultBeforeDeletion] = useState<typeof result | null>(null);
  const shownResult = result.data?.[0] === null ? (resultBeforeDeletion ?? result) : result;
  const checklistEntryIds = shownResult.data?.[1] ?? [];

  function requestDeletion(item: Item): void {
    setResultBeforeDeletion(result);
    openSheet({ type: 'delete', item, onDone: navigateBack });
  }

  return (
    <RecordScreen
      result={shownResult.status === 'loaded' ? { ...shownResult, data: shownResult.data[0] } : shownResult}
      missingTitle={strings.detail.missingTitle}
    >
      {(detail) => (
        <Theme name={detail.item.lane}>
          <NavigationBar
            center={
              isTitleScrolledOut && (
                <Text variant="label" numberOfLines={1}>
                  {detail.item.title}
                </Text>
              )
            }
          >
            <IconButton
              icon="create-outline"
              label={strings.common.edit}
              onPress={() => router.push(`/items/${itemId}/edit`)}
            />
            <IconButton
              icon="trash-outline"
              label={strings.common.delete}
              onPress={() => requestDeletion(detail.item)}
            />
            <IconButton
              icon="ellipsis-horizontal"
              label={strings.common.moreActions}
              onPress={() => openSheet({ type: 'menu', item: detail.item })}
            />
          </NavigationBar>
          <DetailSections
            detail={detail}
            checklistEntryIds={checklistEntryIds}
            onTitleScrolledOut={setIsTitleScrolledOut}
          />
          <StatusButtons item={detail.item} />
        </Theme>
      )}
    </RecordScreen>
  );
}
