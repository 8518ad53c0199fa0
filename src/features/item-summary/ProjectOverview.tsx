import type { ReactNode } from 'react';
import { Badge } from '@/components/Badge';
import { Column, Row } from '@/components/layout';
import { Text } from '@/components/Text';
import { useIsCompact } from '@/hooks/useIsCompact';
import { strings } from '@/i18n/strings';
import type { ProjectWithActivity } from '@/state/queries/itemSummaries';
import { OutcomeBadge } from './OutcomeBadge';

const NAMED_RANK_COUNT = 2;
/** A longer title is set in the smaller type, even on a prominent card. */
const MAX_PROMINENT_TITLE_LENGTH = 60;

type ProjectOverviewProps = {
  project: ProjectWithActivity;
  /** Defaults to `project.sortIndex`, which is the stored rank of an active project. */
  rank?: number;
  caption: string;
  isProminent?: boolean;
  /** The progress ring. */
  children: ReactNode;
};

/** The badges, title, caption and progress ring of a project. */
export function ProjectOverview({
  project,
  rank: rankOverride,
  caption,
  isProminent,
  children,
}: ProjectOverviewProps): ReactNode {
  const { title, status, inactiveDayCount } = project;
  const rank = rankOverride ?? project.sortIndex;
  const isCompact = useIsCompact();
  return (
    <Column flexDirection={isCompact ? 'column' : 'row'} alignItems={isCompact ? 'stretch' : 'center'} gap="md">
      <Column flex={isCompact ? undefined : 1} gap={isProminent ? 'xs' : 1}>
        <Row flexWrap="wrap" gap="xs" paddingBottom="xs">
          {status === 'active' && (
            <Badge label={strings.items.rank(rank)} tone={rank < NAMED_RANK_COUNT ? 'accent' : 'neutral'} />
          )}
          {status === 'backlog' && <Badge label={strings.lanes.statuses.backlog} icon="flag" tone="accent" />}
          <OutcomeBadge item={project} />
          {inactiveDayCount !== null && <Badge label={strings.items.inactive(inactiveDayCount)} tone="warning" />}
        </Row>
        <Text variant={isProminent && title.length <= MAX_PROMINENT_TITLE_LENGTH ? 'heading' : 'label'}>{title}</Text>
        {caption !== '' && (
          <Text variant="caption" numberOfLines={3}>
            {caption}
          </Text>
        )}
      </Column>
      {children}
    </Column>
  );
}
