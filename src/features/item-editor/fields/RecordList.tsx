import { Fragment, useState, type ReactNode } from 'react';
import { Column } from '@/components/layout';
import { ActionRow } from '@/components/lists/ActionRow';
import { RowGroup } from '@/components/lists/RowGroup';
import { SectionHeader } from '@/components/lists/SectionHeader';
import type { RecordSheetProps } from '@/features/item-records/recordSheetProps';
import { strings } from '@/i18n/strings';
import { useServices } from '@/services/ServicesContext';
import { EDITOR_RECORD_COUNT } from '@/state/queries/itemQueries';

type RecordListProps<Input> = {
  title: string;
  addLabel: string;
  /** The form field of the records, newest first. */
  field: { value: (NoInfer<Input> & { id: string })[]; onChange(records: (Input & { id: string })[]): void };
  renderRow(record: Input, onPress: () => void): ReactNode;
  renderSheet(props: RecordSheetProps<Input>): ReactNode;
};

/** Edits records in the form's values. Nothing is stored until the item is saved. */
export function RecordList<Input>({
  title,
  addLabel,
  field,
  renderRow,
  renderSheet,
}: RecordListProps<Input>): ReactNode {
  const { generateId } = useServices();
  const [editedId, setEditedId] = useState<string | null>(null);
  const records = field.value;
  const editedRecord = records.find(({ id }) => id === editedId);

  function saveRecord(record: Input & { id: string }): void {
    field.onChange(
      editedRecord ? records.map((existing) => (existing === editedRecord ? record : existing)) : [record, ...records],
    );
  }

  return (
    <Column>
      <SectionHeader
        title={title}
        hint={records.length >= EDITOR_RECORD_COUNT ? strings.editor.recentRecords : undefined}
      />
      <RowGroup>
        {records.map((record) => (
          <Fragment key={record.id}>{renderRow(record, () => setEditedId(record.id))}</Fragment>
        ))}
        <ActionRow label={addLabel} onPress={() => setEditedId(generateId())} />
      </RowGroup>
      {editedId !== null &&
        renderSheet({
          record: editedRecord,
          onSave: (input) => saveRecord({ ...input, id: editedId }),
          onDelete: () => field.onChange(records.filter((record) => record !== editedRecord)),
          onClose: () => setEditedId(null),
        })}
    </Column>
  );
}
