import { useState, type ReactNode } from 'react';
import { Pressable } from '@/components/controls/Pressable';
import { GradientCard } from '@/components/GradientCard';
import { Column } from '@/components/layout';
import { ActionRow } from '@/components/lists/ActionRow';
import { ListRow } from '@/components/lists/ListRow';
import { AddStepSheet } from '@/features/item-actions/AddStepSheet';
import { CompleteButton } from '@/features/item-actions/CompleteButton';
import { ChecklistRow } from '@/features/item-records/ChecklistRow';
import { ChecklistRing } from '@/features/item-summary/ChecklistRing';
import { describeProjectAge } from '@/features/item-summary/descriptions';
import { ProjectOverview } from '@/features/item-summary/ProjectOverview';
import { useFormatter } from '@/i18n/FormatterContext';
import { strings } from '@/i18n/strings';
import { openItem } from '@/services/navigation';
import type { ProjectSummary } from '@/state/queries/itemSummaries';

export function PrimaryCard({ project }: { project: ProjectSummary }): ReactNode {
  const formatter = useFormatter();
  const [isAddingEntry, setIsAddingEntry] = useState(false);
  const text = strings.dashboard;

  function renderNextAction(): ReactNode {
    if (project.nextEntry !== null) return <ChecklistRow entry={project.nextEntry} hint={text.nextStep} />;
    if (project.progress.totalCount === 0)
      return <ActionRow label={text.addFirstStep} onPress={() => setIsAddingEntry(true)} />;
    return <ListRow title={text.allStepsDone} control={<CompleteButton item={project} variant="filled" />} />;
  }

  return (
    <>
      <GradientCard>
        <Pressable onPress={() => openItem(project.id)}>
          <Column padding="xl" paddingBottom={14}>
            <ProjectOverview project={project} caption={describeProjectAge(project, formatter)} isProminent>
              <ChecklistRing progress={project.progress} isLarge />
            </ProjectOverview>
          </Column>
        </Pressable>
        <Column
          marginHorizontal="xl"
          marginBottom="xl"
          paddingHorizontal="md"
          borderRadius="field"
          backgroundColor="accent-tint"
        >
          {renderNextAction()}
        </Column>
      </GradientCard>
      {isAddingEntry && <AddStepSheet project={project} onClose={() => setIsAddingEntry(false)} />}
    </>
  );
}
