import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/components/controls/Button';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/lists/ListRow';
import { renderCardRows } from '@/components/lists/renderCardRows';
import { SectionHeader } from '@/components/lists/SectionHeader';
import { VirtualizedColumn } from '@/components/lists/VirtualizedColumn';
import { QueryContent } from '@/components/screen/QueryContent';
import { TitledScreen } from '@/components/screen/TitledScreen';
import { StatisticsCard } from '@/components/StatisticsCard';
import { LearningRow } from '@/features/item-records/LearningRow';
import { useQuery } from '@/hooks/useQuery';
import { strings } from '@/i18n/strings';
import { openItem } from '@/services/navigation';
import { insightsQuery } from '@/state/queries/insightsQueries';
import { WeeksCard } from './WeeksCard';

export function InsightsScreen(): ReactNode {
  const result = useQuery(insightsQuery);
  const text = strings.insights;
  return (
    <TitledScreen
      title={text.title}
      buttons={
        <Button
          label={strings.review.title}
          icon="compass"
          variant="tinted"
          size="small"
          onPress={() => router.push('/review')}
        />
      }
    >
      <QueryContent result={result}>
        {({ weeks, completedProjectCount, medianActiveDayCount, backlogProjectCount, learnings }) => (
          <VirtualizedColumn onEndReached={result.loadNextPage}>
            <StatisticsCard
              statistics={[
                { value: completedProjectCount, label: text.completedProjects(completedProjectCount) },
                { value: medianActiveDayCount ?? text.noMedian, label: text.medianDays },
                { value: backlogProjectCount, label: text.backlog },
              ]}
            />
            <SectionHeader title={text.byWeek} hint={text.weekRange(weeks.length)} />
            <WeeksCard weeks={weeks} />
            <SectionHeader title={text.learnings} />
            {renderCardRows(
              learnings.rows.map((learning) => (
                <LearningRow
                  key={learning.id}
                  learning={learning}
                  projectTitle={learning.projectTitle}
                  onPress={() => openItem(learning.itemId)}
                />
              )),
              learnings.rows.length === 0 && (
                <ListRow
                  leading={<IconTile icon="bulb" tone="warning" />}
                  title={text.noLearnings}
                  subtitle={text.noLearningsHint}
                />
              ),
            )}
          </VirtualizedColumn>
        )}
      </QueryContent>
    </TitledScreen>
  );
}
