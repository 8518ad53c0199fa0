import type { ReactNode } from 'react';
import { Pressable } from '@/components/controls/Pressable';
import { Card, Column, Row } from '@/components/layout';
import { isChecklistDone } from '@/domain/checklist';
import { CompleteButton } from '@/features/item-actions/CompleteButton';
import { ChecklistRing } from '@/features/item-summary/ChecklistRing';
import { describeNextStep } from '@/features/item-summary/descriptions';
import { ProjectOverview } from '@/features/item-summary/ProjectOverview';
import { openItem } from '@/services/navigation';
import type { ProjectSummary } from '@/state/queries/itemSummaries';

export function SecondaryCard({ project }: { project: ProjectSummary }): ReactNode {
  return (
    <Card>
      <Pressable onPress={() => openItem(project.id)}>
        <Column padding="lg">
          <ProjectOverview project={project} caption={describeNextStep(project)}>
            <ChecklistRing progress={project.progress} />
          </ProjectOverview>
        </Column>
      </Pressable>
      {isChecklistDone(project.progress) && (
        <Row paddingHorizontal="lg" paddingBottom="md">
          <CompleteButton item={project} />
        </Row>
      )}
    </Card>
  );
}
