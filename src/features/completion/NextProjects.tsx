import type { ReactNode } from 'react';
import { ListRow } from '@/components/lists/ListRow';
import { RowGroup } from '@/components/lists/RowGroup';
import { SectionHeader } from '@/components/lists/SectionHeader';
import { QueryContent } from '@/components/screen/QueryContent';
import { ActivateButton } from '@/features/item-actions/ActivateButton';
import { useQuery } from '@/hooks/useQuery';
import { strings } from '@/i18n/strings';
import { activeProjectsQuery } from '@/state/queries/projectQueries';

export function NextProjects(): ReactNode {
  const result = useQuery(activeProjectsQuery);
  const text = strings.completion;
  return (
    <>
      <SectionHeader title={text.next} />
      <QueryContent result={result}>
        {({ projects, firstBacklogProject, remainingCapacity }) => (
          <RowGroup>
            {projects.map(({ id, title }, rank) => (
              <ListRow key={id} title={title} subtitle={text.rank(rank)} />
            ))}
            {firstBacklogProject && remainingCapacity > 0 && (
              <ListRow
                title={firstBacklogProject.title}
                subtitle={text.backlogTop}
                control={<ActivateButton item={firstBacklogProject} />}
              />
            )}
            {!firstBacklogProject && projects.length === 0 && (
              <ListRow title={text.nothingNext} subtitle={text.nothingNextHint} />
            )}
          </RowGroup>
        )}
      </QueryContent>
    </>
  );
}
