import type { ReactNode } from 'react';
import { DeleteSheet } from '@/components/sheets/DeleteSheet';
import type { Item } from '@/domain/item';
import { useQuery } from '@/hooks/useQuery';
import { strings } from '@/i18n/strings';
import { createItemCountsQuery } from '@/state/queries/itemQueries';

type DeleteItemSheetProps = { item: Item; onConfirm(): Promise<void>; onCancel(): void };

export function DeleteItemSheet({ item, ...handlers }: DeleteItemSheetProps): ReactNode {
  const { status, data: counts } = useQuery(createItemCountsQuery(item.id));
  if (status === 'loading') return null;
  return (
    <DeleteSheet
      {...handlers}
      title={strings.itemActions.deleteTitle(item.title, counts?.childCounts.monitorEntries)}
      body={counts && strings.itemActions.deleteBody(item.lane, counts.childCounts, counts.documentCount)}
    />
  );
}
