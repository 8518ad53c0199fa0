import { useState, type ReactNode } from 'react';
import { TextPromptSheet } from '@/components/forms/TextPromptSheet';
import { DeleteSheet } from '@/components/sheets/DeleteSheet';
import { MenuSheet } from '@/components/sheets/MenuSheet';
import type { Action } from '@/components/toast/runAction';
import type { ChecklistEntry } from '@/domain/entities';
import { checklistTextSchema } from '@/domain/fieldSchemas';
import { strings } from '@/i18n/strings';

type ChecklistEntrySheetProps = {
  entry: ChecklistEntry;
  onSave(text: string): Promise<void>;
  onDelete: Action;
  onClose(): void;
};

/** The menu of a checklist entry, followed by the sheet of the selected option. */
export function ChecklistEntrySheet({ entry, onSave, onDelete, onClose }: ChecklistEntrySheetProps): ReactNode {
  const [stage, setStage] = useState<'menu' | 'edit' | 'delete'>('menu');
  const text = strings.records;

  async function deleteEntry(): Promise<void> {
    await onDelete();
    onClose();
  }

  switch (stage) {
    case 'edit':
      return (
        <TextPromptSheet
          title={text.editStep}
          label={text.step}
          schema={checklistTextSchema}
          initialText={entry.text}
          onSubmit={onSave}
          onClose={onClose}
        />
      );
    case 'delete':
      return <DeleteSheet title={text.deleteTitle(entry.text)} onConfirm={deleteEntry} onCancel={onClose} />;
    case 'menu':
      return (
        <MenuSheet
          title={entry.text}
          onClose={onClose}
          shouldCloseOnSelect={false}
          options={[
            { label: strings.common.edit, icon: 'create-outline', run: () => setStage('edit') },
            { label: strings.common.delete, icon: 'trash-outline', tone: 'danger', run: () => setStage('delete') },
          ]}
        />
      );
  }
}
