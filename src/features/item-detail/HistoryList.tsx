import type { ReactNode } from 'react';
import { VirtualizedColumn } from '@/components/lists/VirtualizedColumn';
import { EmptyState } from '@/components/screen/EmptyState';
import { QueryContent } from '@/components/screen/QueryContent';
import { useQuery } from '@/hooks/useQuery';
import { strings } from '@/i18n/strings';
import type { Page, Query } from '@/state/query';

export function HistoryList<Row>({
  query,
  children,
}: {
  query: Query<Page<Row>>;
  children(rows: Row[]): ReactNode;
}): ReactNode {
  const result = useQuery(query);
  return (
    <QueryContent result={result}>
      {({ rows }) =>
        rows.length === 0 ? (
          <EmptyState icon="time" title={strings.detail.noLogs} body={strings.detail.noRecordsBody} />
        ) : (
          <VirtualizedColumn onEndReached={result.loadNextPage}>{children(rows)}</VirtualizedColumn>
        )
      }
    </QueryContent>
  );
}
