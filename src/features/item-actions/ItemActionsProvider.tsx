import { Theme } from '@tamagui/core';
import { useMemo, useState, type ReactNode } from 'react';
import { showToast } from '@/components/toast/showToast';
import { ActiveLimitError } from '@/domain/activeLimit';
import { strings } from '@/i18n/strings';
import { useServices } from '@/services/ServicesContext';
import { useActions } from '@/state/StoreContext';
import { ItemActionsContext, type ItemActions, type ItemSheetRequest } from './ItemActionsContext';
import { ItemSheet } from './ItemSheet';

/** Hosts the sheets that act on an item. They outlive the row or screen that opened them. */
export function ItemActionsProvider({ children }: { children: ReactNode }): ReactNode {
  const { activateItem } = useActions();
  const { playHaptic } = useServices();
  const [request, setRequest] = useState<ItemSheetRequest | null>(null);

  const itemActions = useMemo<ItemActions>(
    () => ({
      openSheet: setRequest,
      requestActivation: (item) =>
        activateItem(item.id).then(
          () => showToast(strings.itemActions.activated),
          (error: unknown) => {
            if (!(error instanceof ActiveLimitError)) throw error;
            playHaptic('warning');
            setRequest({ type: 'limit', item });
          },
        ),
    }),
    [activateItem, playHaptic],
  );

  return (
    <ItemActionsContext value={itemActions}>
      {children}
      {request && (
        <Theme name={request.item.lane}>
          <ItemSheet request={request} onClose={() => setRequest(null)} />
        </Theme>
      )}
    </ItemActionsContext>
  );
}
