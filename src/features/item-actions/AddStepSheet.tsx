import type { ReactNode } from 'react';
import * as v from 'valibot';
import { TextPromptSheet } from '@/components/forms/TextPromptSheet';
import { requiredTextSchema } from '@/domain/fieldSchemas';
import { checklistLinesSchema, parseChecklistLines } from '@/domain/listSyntax';
import { strings } from '@/i18n/strings';
import type { ProjectSummary } from '@/state/queries/itemSummaries';
import { useActions } from '@/state/StoreContext';

const schema = v.pipe(requiredTextSchema, checklistLinesSchema);

/** Adds checklist entries before the next entry of `project`. */
export function AddStepSheet({ project, onClose }: { project: ProjectSummary; onClose(): void }): ReactNode {
  const { addChecklistEntries } = useActions();
  const { nextEntry } = project;

  function addEntries(text: string): Promise<void> {
    // An entry in progress outranks earlier unchecked entries, so the first new entry takes its state to become next.
    const inputs = parseChecklistLines(text).map((input, index) =>
      index === 0 && nextEntry?.state === 'in_progress' ? { ...input, state: nextEntry.state } : input,
    );
    return addChecklistEntries(project.id, inputs, nextEntry?.id);
  }

  return (
    <TextPromptSheet
      title={strings.records.addStep}
      body={project.title}
      label={strings.records.step}
      placeholder={strings.records.stepPlaceholder}
      schema={schema}
      isMultiline
      onSubmit={addEntries}
      onClose={onClose}
    />
  );
}
