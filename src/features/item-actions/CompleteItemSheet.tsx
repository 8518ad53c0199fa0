import type { ReactNode } from 'react';
import { Button } from '@/components/controls/Button';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import type { Item } from '@/domain/item';
import { useQuery } from '@/hooks/useQuery';
import { strings } from '@/i18n/strings';
import { createItemCountsQuery } from '@/state/queries/itemQueries';
import { useItemActions } from './ItemActionsContext';

type CompleteItemSheetProps = { item: Item; onConfirm(): Promise<void>; onCancel(): void };

export function CompleteItemSheet({ item, ...handlers }: CompleteItemSheetProps): ReactNode {
  const { openSheet } = useItemActions();
  const counts = useQuery(createItemCountsQuery(item.id));
  const text = strings.itemActions;
  if (counts.status === 'loading') return null;
  return (
    <ConfirmSheet
      {...handlers}
      icon="checkmark-circle"
      tone="success"
      title={text.completeTitle(item.title)}
      body={
        item.lane === 'monitor' ? text.completeMonitorBody : text.completeBody(counts.data?.openChecklistCount ?? 0)
      }
      confirmLabel={text.complete}
    >
      {item.lane === 'monitor' && (
        <Button
          label={text.addEntry}
          icon="add"
          variant="tinted"
          onPress={() => openSheet({ type: 'addEntry', item })}
        />
      )}
    </ConfirmSheet>
  );
}
