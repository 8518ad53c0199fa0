import type { ReactNode } from 'react';
import { renderCardRows } from '@/components/lists/renderCardRows';
import { VirtualizedColumn } from '@/components/lists/VirtualizedColumn';
import { EmptyState } from '@/components/screen/EmptyState';
import { QueryContent } from '@/components/screen/QueryContent';
import { TitledScreen } from '@/components/screen/TitledScreen';
import { DueRow } from '@/features/item-actions/DueRow';
import { useQuery } from '@/hooks/useQuery';
import { strings } from '@/i18n/strings';
import { allDueQuery } from '@/state/queries/dueQueries';

export function DueScreen(): ReactNode {
  const result = useQuery(allDueQuery);
  const text = strings.dashboard;
  return (
    <TitledScreen title={text.due}>
      <QueryContent result={result}>
        {({ rows }) =>
          rows.length === 0 ? (
            <EmptyState icon="checkmark-done" tone="success" title={text.nothingDueTitle} body={text.nothingDueBody} />
          ) : (
            <VirtualizedColumn onEndReached={result.loadNextPage}>
              {renderCardRows(rows.map((dueItem) => <DueRow key={dueItem.item.id} {...dueItem} />))}
            </VirtualizedColumn>
          )
        }
      </QueryContent>
    </TitledScreen>
  );
}
