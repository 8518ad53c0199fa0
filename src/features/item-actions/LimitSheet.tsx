import { useState, type ReactNode } from 'react';
import { Button } from '@/components/controls/Button';
import { TextPromptSheet } from '@/components/forms/TextPromptSheet';
import { ListRow } from '@/components/lists/ListRow';
import { RowGroup } from '@/components/lists/RowGroup';
import { QueryContent } from '@/components/screen/QueryContent';
import { Sheet } from '@/components/sheets/Sheet';
import { SheetHeading } from '@/components/sheets/SheetHeading';
import type { ItemReference } from '@/data/repository';
import { countOpenEntries } from '@/domain/checklist';
import { optionalLogTextSchema } from '@/domain/fieldSchemas';
import { useQuery } from '@/hooks/useQuery';
import { joinDetails } from '@/i18n/phrases';
import { strings } from '@/i18n/strings';
import type { ProjectSummary } from '@/state/queries/itemSummaries';
import { activeProjectsQuery } from '@/state/queries/projectQueries';

type LimitSheetProps = {
  incoming: ItemReference;
  onSwap(outgoingId: string, logText: string): Promise<void>;
  onClose(): void;
};

const text = strings.itemActions;

function describeProject({ sortIndex, progress, inactiveDayCount }: ProjectSummary): string {
  return joinDetails(
    strings.items.rank(sortIndex),
    progress.totalCount > 0 && strings.items.stepsLeft(countOpenEntries(progress)),
    inactiveDayCount !== null && strings.items.inactive(inactiveDayCount),
  );
}

/** The limit warning. It offers to swap `incoming` with one of the active projects. */
export function LimitSheet({ incoming, onSwap, onClose }: LimitSheetProps): ReactNode {
  const activeProjects = useQuery(activeProjectsQuery);
  const [outgoing, setOutgoing] = useState<ProjectSummary | null>(null);

  if (outgoing !== null) {
    return (
      <TextPromptSheet
        title={text.swapPrompt}
        body={text.swapBody(outgoing.title, incoming.title)}
        label={text.swapNote}
        placeholder={text.swapPlaceholder}
        schema={optionalLogTextSchema}
        isMultiline
        submitLabel={text.swap}
        onSubmit={(logText) => onSwap(outgoing.id, logText)}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet name={text.limitTitle} onCancel={onClose}>
      <QueryContent result={activeProjects}>
        {({ projects }) => (
          <>
            <SheetHeading
              icon="hand-left"
              tone="warning"
              title={text.limitTitle}
              body={text.limitWarning(projects.length)}
            />
            <RowGroup>
              {projects.map((project) => (
                <ListRow
                  key={project.id}
                  title={project.title}
                  subtitle={describeProject(project)}
                  control={
                    <Button
                      label={text.swap}
                      accessibleName={text.nameTarget(text.swap, project.title)}
                      variant="neutral"
                      size="small"
                      onPress={() => setOutgoing(project)}
                    />
                  }
                />
              ))}
            </RowGroup>
          </>
        )}
      </QueryContent>
      <Button label={text.keepInBacklog} onPress={onClose} />
    </Sheet>
  );
}
