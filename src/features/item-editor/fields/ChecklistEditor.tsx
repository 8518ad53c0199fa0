import type { ReactNode } from 'react';
import { CardSegment } from '@/components/lists/CardSegment';
import { ReorderableList } from '@/components/lists/ReorderableList';
import { SectionHeader } from '@/components/lists/SectionHeader';
import type { Lane } from '@/domain/item';
import { checklistLinesSchema } from '@/domain/listSyntax';
import { LineComposer } from '@/features/item-records/LineComposer';
import { strings } from '@/i18n/strings';
import type { ItemForm } from '../itemFormSchema';
import { ChecklistEditorRow } from './ChecklistEditorRow';
import { useLineList } from './useLineList';

type ChecklistEditorProps = { form: ItemForm; lane: Lane; header: ReactNode; footer: ReactNode };

/** The editor's scroll container for a lane with a checklist. The checklist entries are its draggable rows. */
export function ChecklistEditor({ form, lane, header, footer }: ChecklistEditorProps): ReactNode {
  const list = useLineList(form, 'checklistEntries');
  return (
    <ReorderableList
      rows={list.lines}
      renderRow={(_line, index, controls) => (
        <ChecklistEditorRow form={form} list={list} index={index} controls={controls} />
      )}
      onMove={list.moveLine}
      header={
        <>
          {header}
          <SectionHeader title={strings.detail.checklistTitle(lane)} />
        </>
      }
      footer={
        <>
          <CardSegment isFirst={list.lines.length === 0} isLast>
            <LineComposer
              control={form.control}
              name="newChecklistText"
              label={strings.records.addStep}
              schema={checklistLinesSchema}
              onAdd={list.appendLines}
            />
          </CardSegment>
          {footer}
        </>
      }
    />
  );
}
