import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Column } from '@/components/layout';
import { ActionRow } from '@/components/lists/ActionRow';
import { renderCardRows } from '@/components/lists/renderCardRows';
import { SectionHeader } from '@/components/lists/SectionHeader';
import { VirtualizedColumn } from '@/components/lists/VirtualizedColumn';
import { FloatingButton } from '@/components/screen/FloatingButton';
import { QueryContent } from '@/components/screen/QueryContent';
import { Screen } from '@/components/screen/Screen';
import { countByLane } from '@/domain/completions';
import { DueRow } from '@/features/item-actions/DueRow';
import { useItemEditor } from '@/features/item-editor/ItemEditorContext';
import { CompletionRow } from '@/features/item-summary/CompletionRow';
import { WeekResultsCard } from '@/features/item-summary/WeekResultsCard';
import { combineResults, useQuery } from '@/hooks/useQuery';
import { strings } from '@/i18n/strings';
import { dashboardDueQuery } from '@/state/queries/dueQueries';
import { weekResultsQuery } from '@/state/queries/weekQueries';
import { ActiveProjectCards } from './ActiveProjectCards';
import { DashboardToolbar } from './DashboardToolbar';
import { InsightsLink } from './InsightsLink';
import { LaneGrid } from './LaneGrid';
import { ReviewCard } from './ReviewCard';
import { TransferCard } from './TransferCard';

export function HomeScreen(): ReactNode {
  const openEditor = useItemEditor();
  const result = combineResults(useQuery(weekResultsQuery), useQuery(dashboardDueQuery));
  const text = strings.dashboard;
  return (
    <Screen>
      {result.status === 'failed' && (
        <Column paddingHorizontal="lg">
          <DashboardToolbar />
        </Column>
      )}
      <QueryContent result={result}>
        {([week, due]) => (
          <VirtualizedColumn>
            <DashboardToolbar />
            <ActiveProjectCards isFirstRun={!week.hasItems} />
            {week.isReviewDue && <ReviewCard />}
            <SectionHeader title={text.lanes} hint={text.window} />
            <LaneGrid completedCounts={countByLane(week.completions)} />

            {due.rows.length > 0 && <SectionHeader title={text.due} />}
            {renderCardRows(
              due.rows.map((dueItem) => <DueRow key={dueItem.item.id} {...dueItem} />),
              due.hasMore && (
                <ActionRow label={strings.common.showAll} icon="list" onPress={() => router.push('/due')} />
              ),
            )}

            <SectionHeader title={text.completed} hint={text.window} />
            <Column paddingBottom="card-gap">
              <WeekResultsCard results={week} control={week.hasItems && <InsightsLink />} />
            </Column>
            {renderCardRows(
              week.completions.map((completion) => <CompletionRow key={completion.id} {...completion} />),
            )}
            {!week.hasItems && <TransferCard />}
          </VirtualizedColumn>
        )}
      </QueryContent>
      <FloatingButton onPress={() => openEditor({ lane: 'obligation', status: 'backlog' })} />
    </Screen>
  );
}
