import { useState, type ReactNode } from 'react';
import { Card, Column } from '@/components/layout';
import { ActionRow } from '@/components/lists/ActionRow';
import { RowGroup } from '@/components/lists/RowGroup';
import { SectionHeader } from '@/components/lists/SectionHeader';
import { Text } from '@/components/Text';
import { AddStepSheet } from '@/features/item-actions/AddStepSheet';
import { ChecklistRow } from '@/features/item-records/ChecklistRow';
import { ChecklistRing } from '@/features/item-summary/ChecklistRing';
import { describeProjectAge } from '@/features/item-summary/descriptions';
import { ProjectOverview } from '@/features/item-summary/ProjectOverview';
import { useFormatter } from '@/i18n/FormatterContext';
import { joinDetails } from '@/i18n/phrases';
import { strings } from '@/i18n/strings';
import type { ProjectReport } from '@/state/queries/projectQueries';

export function ProjectReportCards({ project, lastLog }: ProjectReport): ReactNode {
  const formatter = useFormatter();
  const [isAddingEntry, setIsAddingEntry] = useState(false);
  return (
    <>
      <Card gap="md" padding="xl">
        <ProjectOverview
          project={project}
          caption={describeProjectAge({ ...project, lastLogDate: null }, formatter)}
          isProminent
        >
          <ChecklistRing progress={project.progress} />
        </ProjectOverview>
        {lastLog && (
          <Column>
            <Text variant="caption">
              {joinDetails(strings.review.lastLog, formatter.formatRelativeDate(lastLog.date))}
            </Text>
            <Text>{lastLog.text}</Text>
          </Column>
        )}
      </Card>
      <SectionHeader title={strings.dashboard.nextStep} />
      <RowGroup>
        {project.nextEntry && <ChecklistRow entry={project.nextEntry} />}
        <ActionRow
          label={project.nextEntry ? strings.review.addSmallerStep : strings.records.addStep}
          onPress={() => setIsAddingEntry(true)}
        />
      </RowGroup>
      {isAddingEntry && <AddStepSheet project={project} onClose={() => setIsAddingEntry(false)} />}
    </>
  );
}
