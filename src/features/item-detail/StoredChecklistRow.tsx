import type { ReactNode } from 'react';
import { ChecklistRow } from '@/features/item-records/ChecklistRow';
import { useQuerySelector } from '@/hooks/useQuery';
import { createChecklistQuery } from '@/state/queries/itemQueries';
import type { EditedRecord } from './RecordSheet';

type StoredChecklistRowProps = { itemId: string; entryId: string; onEdit(edited: EditedRecord): void };

/** Subscribes to its own entry, so a tap on another row does not render it. */
export function StoredChecklistRow({ itemId, entryId, onEdit }: StoredChecklistRowProps): ReactNode {
  const { data: entry } = useQuerySelector(createChecklistQuery(itemId), (entries) =>
    entries.find(({ id }) => id === entryId),
  );
  return entry && <ChecklistRow entry={entry} onEdit={() => onEdit({ name: 'checklistEntries', record: entry })} />;
}
