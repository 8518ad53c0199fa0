import type { ReactNode } from 'react';
import { ColumnChart } from '@/components/charts/ColumnChart';
import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Column } from '@/components/layout';
import { ListRow } from '@/components/lists/ListRow';
import { RowGroup } from '@/components/lists/RowGroup';
import { Text } from '@/components/Text';
import { useFormatter } from '@/i18n/FormatterContext';
import { strings } from '@/i18n/strings';
import type { WeekResults } from '@/state/queries/weekQueries';

export function WeekResultsCard({ results, control }: { results: WeekResults; control?: ReactNode }): ReactNode {
  const { formatDate } = useFormatter();
  const { completions, days, progressCounts } = results;
  const progressText = strings.dashboard.progress(progressCounts.doneChecklistCount, progressCounts.activityLogCount);
  const columns = days.map(({ startDate, counts }) => ({
    label: formatDate(startDate, 'weekdayInitial'),
    name: formatDate(startDate, 'weekdayDayMonth'),
    counts,
  }));
  return (
    <RowGroup>
      {completions.length === 0 ? (
        <ListRow
          leading={<IconTile icon="checkmark-done" tone="success" />}
          title={strings.dashboard.noCompletions}
          subtitle={strings.dashboard.noCompletionsHint}
        />
      ) : (
        <Column paddingTop="xs" paddingBottom={14}>
          <ListRow
            title={<Text variant="heading">{strings.dashboard.completedCount(completions.length)}</Text>}
            control={control}
          />
          <ColumnChart columns={columns} />
        </Column>
      )}
      {progressText !== '' && (
        <ListRow
          leading={<Icon name="footsteps" size={18} color="accent" />}
          title={<Text color="secondary-color">{progressText}</Text>}
        />
      )}
      {completions.length === 0 && control}
    </RowGroup>
  );
}
