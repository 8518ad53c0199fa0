import type { ReactNode } from 'react';
import { Button } from '@/components/controls/Button';
import { Column } from '@/components/layout';
import { renderCardRows } from '@/components/lists/renderCardRows';
import { VirtualizedColumn } from '@/components/lists/VirtualizedColumn';
import { QueryContent } from '@/components/screen/QueryContent';
import { ScreenFooter } from '@/components/screen/ScreenFooter';
import { CompletionRow } from '@/features/item-summary/CompletionRow';
import { WeekResultsCard } from '@/features/item-summary/WeekResultsCard';
import { useQuery } from '@/hooks/useQuery';
import { strings } from '@/i18n/strings';
import { weekResultsQuery } from '@/state/queries/weekQueries';
import { PageTitle } from './PageTitle';

export function ResultsPage({ onDone }: { onDone(): void }): ReactNode {
  const result = useQuery(weekResultsQuery);
  return (
    <>
      <QueryContent result={result}>
        {(results) => (
          <VirtualizedColumn>
            <PageTitle title={strings.review.resultsTitle} />
            <Column paddingBottom="card-gap">
              <WeekResultsCard results={results} />
            </Column>
            {renderCardRows(
              results.completions.map((completion) => <CompletionRow key={completion.id} {...completion} />),
            )}
          </VirtualizedColumn>
        )}
      </QueryContent>
      <ScreenFooter>
        <Button label={strings.review.next} shouldGrow onPress={onDone} />
      </ScreenFooter>
    </>
  );
}
