import type { ReactNode } from 'react';
import { Badge } from '@/components/Badge';
import { GradientCard } from '@/components/GradientCard';
import { LANE_ICONS } from '@/components/Icon';
import { Card, Column, Row } from '@/components/layout';
import { Text } from '@/components/Text';
import { describeProjectAge, describeStatus } from '@/features/item-summary/descriptions';
import { OutcomeBadge } from '@/features/item-summary/OutcomeBadge';
import { ProjectOverview } from '@/features/item-summary/ProjectOverview';
import { useFormatter } from '@/i18n/FormatterContext';
import { joinDetails } from '@/i18n/phrases';
import { strings } from '@/i18n/strings';
import type { DetailSummary } from '@/state/queries/itemQueries';
import { ItemProperties } from './ItemProperties';
import { MonitorChartCard } from './MonitorChartCard';
import { MonitorDueCard } from './MonitorDueCard';
import { StoredChecklistRing } from './StoredChecklistRing';

const MAX_LARGE_TITLE_LENGTH = 40;

export function DetailHeader({ item }: { item: DetailSummary }): ReactNode {
  const formatter = useFormatter();
  const ProjectSurface = item.status === 'active' && item.sortIndex === 0 ? GradientCard : Card;
  return (
    <Column gap="card-gap">
      {item.lane === 'project' ? (
        <ProjectSurface>
          <Column padding="xl">
            <ProjectOverview project={item} caption={describeProjectAge(item, formatter)} isProminent>
              <StoredChecklistRing itemId={item.id} />
            </ProjectOverview>
          </Column>
        </ProjectSurface>
      ) : (
        <Column gap={6} paddingHorizontal="xs" paddingBottom="xs">
          <Row flexWrap="wrap" gap="xs">
            <Badge
              label={joinDetails(strings.lanes.itemNames[item.lane], describeStatus(item))}
              icon={LANE_ICONS[item.lane]}
              tone="accent"
            />
            <OutcomeBadge item={item} />
          </Row>
          <Text variant={item.title.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title'} role="heading">
            {item.title}
          </Text>
        </Column>
      )}
      {item.notes !== '' && (
        <Column padding="xs">
          <Text color="secondary-color" selectable>
            {item.notes}
          </Text>
        </Column>
      )}
      {(item.lane === 'obligation' || item.lane === 'leisure') && <ItemProperties item={item} />}
      {item.lane === 'monitor' && (
        <>
          <MonitorDueCard monitor={item} />
          <MonitorChartCard itemId={item.id} valueUnit={item.valueUnit} />
        </>
      )}
    </Column>
  );
}
