import type { ReactNode } from 'react';
import { Badge } from '@/components/Badge';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Row } from '@/components/layout';
import { ListRow } from '@/components/lists/ListRow';
import { RowGroup } from '@/components/lists/RowGroup';
import { Text } from '@/components/Text';
import { getDueStatus, isDue } from '@/domain/dueDates';
import type { Obligation } from '@/domain/item';
import type { LocalDate } from '@/domain/localDate';
import { describeDueDate } from '@/features/item-summary/descriptions';
import { useFormatter } from '@/i18n/FormatterContext';
import { strings } from '@/i18n/strings';
import type { LeisureSummary } from '@/state/queries/itemSummaries';

function renderProperty(icon: IconName, name: string, value: string, badge?: ReactNode): ReactNode {
  return (
    <ListRow
      leading={<IconTile icon={icon} size={32} />}
      title={<Text variant="caption">{name}</Text>}
      subtitle={
        <Row flexWrap="wrap" columnGap="sm">
          <Text variant="label">{value}</Text>
          {badge}
        </Row>
      }
    />
  );
}

export function ItemProperties({ item }: { item: Obligation | LeisureSummary }): ReactNode {
  const formatter = useFormatter();
  const describeDate = (date: LocalDate | null): string =>
    date === null ? strings.detail.noDate : formatter.formatDate(date);
  const text = strings.editor;

  if (item.lane === 'leisure') {
    return (
      <RowGroup>
        {renderProperty('pricetag', text.category, item.categoryName ?? strings.items.noCategory)}
        {renderProperty('calendar', text.plannedDate, describeDate(item.plannedDate))}
      </RowGroup>
    );
  }
  const hasDueBadge =
    item.status !== 'completed' && item.dueDate !== null && isDue(getDueStatus(item.dueDate, formatter.today));
  return (
    <RowGroup>
      {renderProperty('person', text.requestor, item.requestor ?? strings.lanes.filterMine)}
      {renderProperty(
        'calendar',
        text.dueDate,
        describeDate(item.dueDate),
        hasDueBadge && <Badge {...describeDueDate(item.dueDate, formatter)} />,
      )}
    </RowGroup>
  );
}
