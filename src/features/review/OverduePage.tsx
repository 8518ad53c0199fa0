import type { ReactNode } from 'react';
import { Button } from '@/components/controls/Button';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/lists/ListRow';
import { renderCardRows } from '@/components/lists/renderCardRows';
import { VirtualizedColumn } from '@/components/lists/VirtualizedColumn';
import { QueryContent } from '@/components/screen/QueryContent';
import { ScreenFooter } from '@/components/screen/ScreenFooter';
import { DueRow } from '@/features/item-actions/DueRow';
import { useQuerySelector } from '@/hooks/useQuery';
import { strings } from '@/i18n/strings';
import { allDueQuery } from '@/state/queries/dueQueries';
import { PageTitle } from './PageTitle';

export function OverduePage({ onDone }: { onDone(): Promise<void> }): ReactNode {
  const result = useQuerySelector(allDueQuery, ({ rows }) =>
    rows.filter(({ dueStatus }) => dueStatus.type === 'overdue'),
  );
  const text = strings.review;
  return (
    <>
      <QueryContent result={result}>
        {(overdueItems) => (
          <VirtualizedColumn onEndReached={result.loadNextPage}>
            <PageTitle title={text.overdueTitle} />
            {renderCardRows(
              overdueItems.map((dueItem) => <DueRow key={dueItem.item.id} {...dueItem} hasCompleteButton />),
              overdueItems.length === 0 && (
                <ListRow
                  leading={<IconTile icon="checkmark-done" tone="success" />}
                  title={text.nothingOverdue}
                  subtitle={text.nothingOverdueHint}
                />
              ),
            )}
          </VirtualizedColumn>
        )}
      </QueryContent>
      <ScreenFooter>
        <Button label={text.finish} shouldGrow onPress={onDone} />
      </ScreenFooter>
    </>
  );
}
