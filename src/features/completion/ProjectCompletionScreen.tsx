import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { CircularProgress } from '@/components/charts/CircularProgress';
import { Button } from '@/components/controls/Button';
import { Icon } from '@/components/Icon';
import { Column } from '@/components/layout';
import { ScrollColumn } from '@/components/lists/ScrollColumn';
import { RecordScreen } from '@/components/screen/RecordScreen';
import { ScreenFooter } from '@/components/screen/ScreenFooter';
import { StatisticsCard } from '@/components/StatisticsCard';
import { Text } from '@/components/Text';
import { useQuery } from '@/hooks/useQuery';
import { strings } from '@/i18n/strings';
import { navigateBack } from '@/services/navigation';
import { createProjectReportQuery, type ProjectReport } from '@/state/queries/projectQueries';
import { LearningPrompt } from './LearningPrompt';
import { NextProjects } from './NextProjects';

/** The ring always has this much left to close, including when every step was done. */
const MAX_INITIAL_FRACTION = 0.7;
const MAX_LARGE_TITLE_LENGTH = 50;

function renderReport({ project, activityLogCount }: ProjectReport): ReactNode {
  const {
    id,
    title,
    completedAt,
    activeDayCount,
    progress: { doneCount, totalCount },
  } = project;
  const text = strings.completion;
  if (completedAt === null) return <Redirect href={`/items/${id}`} />;
  return (
    <>
      <ScrollColumn>
        <Column alignItems="center" gap="xl" paddingTop="xxxl" paddingBottom="xl" paddingHorizontal="lg">
          <CircularProgress
            fraction={1}
            initialFraction={Math.min(MAX_INITIAL_FRACTION, doneCount / Math.max(1, totalCount))}
            size={120}
            label={text.title}
          >
            <Icon name="checkmark" size={56} color="accent" />
          </CircularProgress>
          <Column gap={6} width="100%">
            <Text variant="overline" isCentered>
              {text.title}
            </Text>
            <Text variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title'} role="heading" isCentered>
              {title}
            </Text>
          </Column>
        </Column>
        <Column gap="card-gap">
          <StatisticsCard
            statistics={[
              { value: activeDayCount, label: text.activeDays(activeDayCount) },
              { value: doneCount, label: text.doneSteps(doneCount) },
              { value: activityLogCount, label: text.logEntries(activityLogCount) },
            ]}
          />
          <LearningPrompt itemId={id} />
        </Column>
        <NextProjects />
      </ScrollColumn>
      <ScreenFooter>
        <Button label={strings.common.done} shouldGrow onPress={navigateBack} />
      </ScreenFooter>
    </>
  );
}

export function ProjectCompletionScreen({ itemId }: { itemId: string }): ReactNode {
  const result = useQuery(createProjectReportQuery(itemId));
  return (
    <RecordScreen result={result} missingTitle={strings.detail.missingTitle}>
      {renderReport}
    </RecordScreen>
  );
}
