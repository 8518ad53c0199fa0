import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { MenuSheet } from '@/components/sheets/MenuSheet';
import { showToast } from '@/components/toast/showToast';
import type { Item } from '@/domain/item';
import { strings } from '@/i18n/strings';
import { useActions } from '@/state/StoreContext';
import { useItemActions } from './ItemActionsContext';

export function ItemMenuSheet({ item, onClose }: { item: Item; onClose(): void }): ReactNode {
  const { moveItemToTop } = useActions();
  const { openSheet } = useItemActions();
  const text = strings.itemActions;
  const isOpen = item.status !== 'completed';
  return (
    <MenuSheet
      title={item.title}
      onClose={onClose}
      options={[
        {
          label: text.moveToTop,
          icon: 'arrow-up',
          run: () => moveItemToTop(item.id).then(() => showToast(text.movedToTop)),
        },
        isOpen &&
          item.lane === 'obligation' && {
            label: text.convert,
            icon: 'flag',
            run: () => openSheet({ type: 'convert', item }),
          },
        isOpen &&
          item.lane === 'project' && {
            label: text.abandon,
            icon: 'leaf',
            run: () => openSheet({ type: 'abandon', item }),
          },
        item.lane === 'monitor' && {
          label: text.importEntries,
          icon: 'download-outline',
          run: () => router.push(`/import?monitorId=${item.id}`),
        },
      ]}
    />
  );
}
