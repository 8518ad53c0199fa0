import type { BadgeProps } from '@/components/Badge';
import { getDueStatus, isDue, type DueStatus } from '@/domain/dueDates';
import type { Item } from '@/domain/item';
import { countDaysBetween, toLocalDate, type LocalDate } from '@/domain/localDate';
import type { Formatter } from '@/i18n/formatter';
import { joinDetails } from '@/i18n/phrases';
import { strings } from '@/i18n/strings';
import type { ProjectSummary, ProjectWithActivity } from '@/state/queries/itemSummaries';
import type { Tone } from '@/theme/themes';

export function describeDueStatus(dueStatus: DueStatus, formatter: Formatter): { label: string; tone: Tone } {
  switch (dueStatus.type) {
    case 'dueNow':
      return { label: strings.items.dueNow, tone: 'warning' };
    case 'dueToday':
      return { label: strings.items.dueToday, tone: 'warning' };
    case 'overdue':
      return { label: strings.items.overdue(dueStatus.dayCount), tone: 'danger' };
    case 'upcoming':
      return { label: formatter.formatRelativeDate(dueStatus.date), tone: 'neutral' };
  }
}

/** A null `dueDate` is that of a monitor without entries. */
export function describeDueDate(dueDate: LocalDate | null, formatter: Formatter): BadgeProps {
  const dueStatus = getDueStatus(dueDate, formatter.today);
  return { ...describeDueStatus(dueStatus, formatter), icon: isDue(dueStatus) ? undefined : 'calendar' };
}

export function describeStatus({ status, abandonedAt }: Item): string {
  return abandonedAt === null ? strings.lanes.statuses[status] : strings.items.abandoned;
}

export function describeNextStep({ nextEntry, progress }: ProjectSummary): string {
  if (nextEntry !== null) return strings.items.nextStep(nextEntry.text);
  return progress.totalCount === 0 ? strings.dashboard.addFirstStep : strings.dashboard.allStepsDone;
}

export function describeProjectAge(
  { status, activeDayCount, lastLogDate }: ProjectWithActivity,
  { today }: Formatter,
): string {
  if (status !== 'active') return activeDayCount === 0 ? '' : strings.items.activeDuration(activeDayCount);
  return joinDetails(
    strings.items.activeDay(activeDayCount),
    lastLogDate !== null && strings.items.lastLogged(countDaysBetween(lastLogDate, today)),
  );
}

/** Returns null for an item that is neither completed nor abandoned. */
export function describeOutcome(
  { completedAt, abandonedAt }: Item,
  formatter: Formatter,
): { label: string; tone: Tone } | null {
  const endedAt = completedAt ?? abandonedAt;
  if (endedAt === null) return null;
  const date = formatter.formatRelativeDate(toLocalDate(endedAt));
  return abandonedAt === null
    ? { label: joinDetails(strings.items.completed, date), tone: 'success' }
    : { label: joinDetails(strings.items.abandoned, date), tone: 'neutral' };
}

export function describeValue(value: number | null, valueUnit: string, formatter: Formatter): string {
  return value === null ? strings.items.entryWithoutValue : `${formatter.formatNumber(value)} ${valueUnit}`.trim();
}
