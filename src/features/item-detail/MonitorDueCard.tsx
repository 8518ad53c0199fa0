import type { ReactNode } from 'react';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/controls/Button';
import { Card, Row } from '@/components/layout';
import { ListRow } from '@/components/lists/ListRow';
import { Text } from '@/components/Text';
import { getDueStatus, getPeriod, isDue } from '@/domain/dueDates';
import { useItemActions } from '@/features/item-actions/ItemActionsContext';
import { describeDueStatus } from '@/features/item-summary/descriptions';
import { useFormatter } from '@/i18n/FormatterContext';
import { joinDetails } from '@/i18n/phrases';
import { strings } from '@/i18n/strings';
import type { MonitorSummary } from '@/state/queries/itemSummaries';

export function MonitorDueCard({ monitor }: { monitor: MonitorSummary }): ReactNode {
  const { openSheet } = useItemActions();
  const formatter = useFormatter();
  const { nextDueDate } = monitor;
  const period = getPeriod(monitor);
  const dueStatus = getDueStatus(nextDueDate, formatter.today);
  return (
    <Card paddingHorizontal="lg" paddingVertical={2}>
      {monitor.status === 'completed' ? (
        <ListRow title={strings.detail.trackingStopped} subtitle={strings.items.periodLabel(period)} />
      ) : (
        <ListRow
          title={
            <Text variant="caption">{joinDetails(strings.detail.nextDue, strings.items.periodPhrase(period))}</Text>
          }
          subtitle={
            <Row flexWrap="wrap" gap={6}>
              {nextDueDate !== null && <Text variant="label">{formatter.formatDate(nextDueDate)}</Text>}
              {isDue(dueStatus) && <Badge {...describeDueStatus(dueStatus, formatter)} />}
            </Row>
          }
          control={
            <Button
              label={strings.itemActions.addEntry}
              icon="add"
              size="small"
              onPress={() => openSheet({ type: 'addEntry', item: monitor })}
            />
          }
        />
      )}
    </Card>
  );
}
