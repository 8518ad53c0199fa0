import type { ReactElement, ReactNode } from 'react';
import type { RowControls } from '@/components/lists/DragHandle';
import { ReorderableList } from '@/components/lists/ReorderableList';
import { EmptyState } from '@/components/screen/EmptyState';
import { QueryContent } from '@/components/screen/QueryContent';
import { isActiveProject, type ItemFilter, type ItemListId } from '@/domain/item';
import { getIds, moveElement } from '@/domain/ordering';
import { useQuery } from '@/hooks/useQuery';
import { strings } from '@/i18n/strings';
import type { ItemSummary } from '@/state/queries/itemSummaries';
import { createItemListQuery } from '@/state/queries/laneQueries';
import { useActions } from '@/state/StoreContext';
import { ItemRow } from './ItemRow';

type ItemListProps = { listId: ItemListId; filter: ItemFilter; onClearFilter(): void; footer: ReactElement | null };

function renderRow(item: ItemSummary, index: number, controls: RowControls): ReactNode {
  return <ItemRow item={item} rank={isActiveProject(item) ? index : undefined} controls={controls} />;
}

export function ItemList({ listId, filter, onClearFilter, footer }: ItemListProps): ReactNode {
  const { reorderItems } = useActions();
  const result = useQuery(createItemListQuery(listId, filter));
  return (
    <QueryContent result={result}>
      {({ rows }) =>
        rows.length === 0 && filter.type !== 'all' ? (
          <EmptyState
            icon="funnel"
            title={strings.lanes.noMatchTitle}
            body={strings.lanes.noMatchBody}
            action={{ label: strings.common.showAll, onPress: onClearFilter }}
          />
        ) : (
          <ReorderableList
            rows={rows}
            renderRow={renderRow}
            onMove={(fromIndex, toIndex) => reorderItems(listId, filter, moveElement(getIds(rows), fromIndex, toIndex))}
            onEndReached={result.loadNextPage}
            footer={footer}
          />
        )
      }
    </QueryContent>
  );
}
