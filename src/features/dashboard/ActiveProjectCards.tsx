import type { ReactNode } from 'react';
import { Column } from '@/components/layout';
import { ActionRow } from '@/components/lists/ActionRow';
import { RowGroup } from '@/components/lists/RowGroup';
import { PlaceholderCard } from '@/components/PlaceholderCard';
import { QueryContent } from '@/components/screen/QueryContent';
import { useItemEditor } from '@/features/item-editor/ItemEditorContext';
import { useQuery } from '@/hooks/useQuery';
import { strings } from '@/i18n/strings';
import { openLane } from '@/services/navigation';
import { activeProjectsQuery } from '@/state/queries/projectQueries';
import { PrimaryCard } from './PrimaryCard';
import { SecondaryCard } from './SecondaryCard';
import { WelcomeCard } from './WelcomeCard';

export function ActiveProjectCards({ isFirstRun }: { isFirstRun: boolean }): ReactNode {
  const openEditor = useItemEditor();
  const result = useQuery(activeProjectsQuery);
  const text = strings.dashboard;
  const addProject = (): void => openEditor({ lane: 'project', status: 'active' });

  function renderPlaceholder(title: string, hint: string): ReactNode {
    if (!result.data?.firstBacklogProject)
      return <PlaceholderCard title={title} subtitle={hint} onPress={addProject} />;
    return (
      <PlaceholderCard title={title} subtitle={text.chooseFromBacklog} onPress={() => openLane('project', 'backlog')} />
    );
  }

  const primaryPlaceholder = isFirstRun ? (
    <WelcomeCard onAddProject={addProject} />
  ) : (
    renderPlaceholder(text.primaryVacant, text.primaryVacantHint)
  );
  return (
    <QueryContent result={result}>
      {({ projects: [primary, secondary, ...otherProjects] }) => (
        <Column gap="card-gap">
          {primary ? <PrimaryCard project={primary} /> : primaryPlaceholder}
          {secondary ? (
            <SecondaryCard project={secondary} />
          ) : (
            renderPlaceholder(text.secondaryVacant, text.secondaryVacantHint)
          )}
          {otherProjects.length > 0 && (
            <RowGroup>
              <ActionRow
                label={text.moreActiveProjects(otherProjects.length)}
                icon="flag-outline"
                onPress={() => openLane('project', 'active')}
              />
            </RowGroup>
          )}
        </Column>
      )}
    </QueryContent>
  );
}
