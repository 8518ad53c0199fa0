import { Theme } from '@tamagui/core';
import type { ReactNode } from 'react';
import { LANE_ICONS } from '@/components/Icon';
import { QueryContent } from '@/components/screen/QueryContent';
import { TitledScreen } from '@/components/screen/TitledScreen';
import { NO_FILTER, type ItemStatus, type Lane } from '@/domain/item';
import { SearchButton } from '@/features/search/SearchButton';
import { useQuery, useWatchedQuery } from '@/hooks/useQuery';
import { strings } from '@/i18n/strings';
import { createItemListQuery, createLaneOverviewQuery, type LaneOverview } from '@/state/queries/laneQueries';
import { LaneTabs } from './LaneTabs';

function describeLane(overview: LaneOverview): string {
  switch (overview.lane) {
    case 'obligation':
      return strings.lanes.obligationSummary(overview.overdueCount, overview.dueTodayCount);
    case 'project':
      return strings.lanes.projectSummary(overview.counts.active, overview.activeProjectLimit);
    case 'monitor':
      return strings.lanes.monitorSummary(overview.dueCount);
    case 'leisure':
      return strings.lanes.leisureSummary(overview.plannedCount);
  }
}

export function LaneScreen({ lane, initialStatus }: { lane: Lane; initialStatus?: ItemStatus }): ReactNode {
  useWatchedQuery(createItemListQuery({ lane, status: initialStatus ?? 'active' }, NO_FILTER));
  const result = useQuery(createLaneOverviewQuery(lane));
  return (
    <Theme name={lane}>
      <TitledScreen
        title={strings.lanes.names[lane]}
        subtitle={result.data ? describeLane(result.data) : ''}
        icon={LANE_ICONS[lane]}
        buttons={<SearchButton />}
      >
        <QueryContent result={result}>
          {(overview) => <LaneTabs overview={overview} initialStatus={initialStatus} />}
        </QueryContent>
      </TitledScreen>
    </Theme>
  );
}
