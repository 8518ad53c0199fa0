import type { ReactNode } from 'react';
import { Button } from '@/components/controls/Button';
import { ScreenFooter } from '@/components/screen/ScreenFooter';
import { showToast } from '@/components/toast/showToast';
import type { Item } from '@/domain/item';
import { useItemActions } from '@/features/item-actions/ItemActionsContext';
import { strings } from '@/i18n/strings';
import { useActions } from '@/state/StoreContext';

export function StatusButtons({ item }: { item: Item }): ReactNode {
  const { moveItemToBacklog } = useActions();
  const { openSheet, requestActivation } = useItemActions();
  const { lane, status } = item;
  const text = strings.itemActions;
  const moveToBacklog = (): Promise<void> => moveItemToBacklog(item.id).then(() => showToast(text.movedToBacklog));

  return (
    <ScreenFooter variant="bar">
      {status === 'completed' && (
        <Button label={text.reopen} icon="arrow-undo" variant="neutral" shouldGrow onPress={moveToBacklog} />
      )}
      {status === 'active' && (
        <Button label={text.moveToBacklog} variant="neutral" shouldGrow onPress={moveToBacklog} />
      )}
      {status === 'backlog' && <Button label={text.activate} shouldGrow onPress={() => requestActivation(item)} />}
      {status !== 'completed' && (
        <Button
          label={text.complete}
          icon="checkmark"
          variant={status === 'active' && lane !== 'monitor' ? 'filled' : 'neutral'}
          shouldGrow
          onPress={() => openSheet({ type: 'complete', item })}
        />
      )}
    </ScreenFooter>
  );
}
