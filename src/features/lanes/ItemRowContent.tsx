import type { ReactNode } from 'react';
import { Badge, type BadgeProps } from '@/components/Badge';
import { Column, Row } from '@/components/layout';
import { Text } from '@/components/Text';
import { getPeriod } from '@/domain/dueDates';
import { ChecklistRing } from '@/features/item-summary/ChecklistRing';
import {
  describeDueDate,
  describeNextStep,
  describeOutcome,
  describeProjectAge,
} from '@/features/item-summary/descriptions';
import { ProjectOverview } from '@/features/item-summary/ProjectOverview';
import type { Formatter } from '@/i18n/formatter';
import { useFormatter } from '@/i18n/FormatterContext';
import { joinDetails } from '@/i18n/phrases';
import { strings } from '@/i18n/strings';
import type { ItemSummary } from '@/state/queries/itemSummaries';

const text = strings.items;

function listLaneBadges(item: ItemSummary, formatter: Formatter): (BadgeProps | false)[] {
  const isOpen = item.status !== 'completed';
  switch (item.lane) {
    case 'obligation':
      return [
        isOpen && item.dueDate !== null && describeDueDate(item.dueDate, formatter),
        item.requestor !== null && { label: text.requestorBadge(item.requestor), icon: 'person', tone: 'accent' },
        item.progress.totalCount > 0 && {
          label: text.stepFraction(item.progress),
          accessibleName: text.stepsDone(item.progress),
          icon: 'list',
        },
        item.documentCount > 0 && {
          label: String(item.documentCount),
          accessibleName: text.documentCount(item.documentCount),
          icon: 'document-text',
        },
      ];
    case 'leisure':
      return [
        item.categoryName === null ? { label: text.noCategory } : { label: item.categoryName, tone: 'accent' },
        isOpen &&
          item.plannedDate !== null && { label: formatter.formatRelativeDate(item.plannedDate), icon: 'calendar' },
      ];
    case 'monitor':
      return [isOpen && describeDueDate(item.nextDueDate, formatter)];
    case 'project':
      return [];
  }
}

function getCaption(item: ItemSummary, formatter: Formatter): string {
  if (item.lane === 'monitor') return text.periodLabel(getPeriod(item));
  if (item.lane !== 'project') return '';
  return joinDetails(
    item.progress.totalCount > 0 && text.stepProgress(item.progress),
    describeProjectAge(item, formatter),
  );
}

/** `rank` is set for an active project. */
export function ItemRowContent({ item, rank }: { item: ItemSummary; rank?: number }): ReactNode {
  const formatter = useFormatter();
  if (item.lane === 'project' && rank !== undefined) {
    const caption =
      rank === 0 ? `${describeProjectAge(item, formatter)}\n${describeNextStep(item)}` : describeNextStep(item);
    return (
      <ProjectOverview project={item} rank={rank} caption={caption} isProminent={rank === 0}>
        <ChecklistRing progress={item.progress} isLarge={rank === 0} />
      </ProjectOverview>
    );
  }

  const caption = getCaption(item, formatter);
  const badges = [describeOutcome(item, formatter) ?? false, ...listLaneBadges(item, formatter)].filter(
    (badge) => typeof badge !== 'boolean',
  );
  const hasTrailingBadge = item.lane === 'monitor';
  return (
    <Row flexWrap="wrap" justifyContent="space-between" gap={6}>
      <Column width={hasTrailingBadge ? undefined : '100%'} maxWidth="100%">
        <Text variant="label">{item.title}</Text>
        {caption !== '' && <Text variant="caption">{caption}</Text>}
      </Column>
      {badges.length > 0 && (
        <Row flexWrap="wrap" gap={6} maxWidth="100%">
          {badges.map((badge, index) => (
            <Badge key={index} {...badge} />
          ))}
        </Row>
      )}
    </Row>
  );
}
