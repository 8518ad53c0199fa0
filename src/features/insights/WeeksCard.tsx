import type { ReactNode } from 'react';
import { Badge } from '@/components/Badge';
import { ColumnChart } from '@/components/charts/ColumnChart';
import { LANE_ICONS } from '@/components/Icon';
import { Card, Row } from '@/components/layout';
import { Text } from '@/components/Text';
import type { CompletionBucket } from '@/domain/completions';
import { LANES } from '@/domain/item';
import { useFormatter } from '@/i18n/FormatterContext';
import { strings } from '@/i18n/strings';

export function WeeksCard({ weeks }: { weeks: CompletionBucket[] }): ReactNode {
  const { formatDate } = useFormatter();
  const columns = weeks.map(({ startDate, counts }) => ({
    label: formatDate(startDate, 'day'),
    name: strings.insights.weekName(formatDate(startDate, 'dayMonth')),
    counts,
  }));
  const laneTotals = LANES.map((lane) => ({
    lane,
    total: weeks.reduce((sum, { counts }) => sum + counts[lane], 0),
  })).filter(({ total }) => total > 0);
  return (
    <Card gap="md" padding="lg">
      {laneTotals.length === 0 && <Text color="secondary-color">{strings.insights.noCompletions}</Text>}
      <ColumnChart columns={columns} />
      {laneTotals.length > 0 && (
        <Row flexWrap="wrap" gap={6}>
          {laneTotals.map(({ lane, total }) => (
            <Badge key={lane} label={`${strings.lanes.names[lane]} ${total}`} icon={LANE_ICONS[lane]} tone={lane} />
          ))}
        </Row>
      )}
    </Card>
  );
}
