import type { ReactNode } from 'react';
import { Button } from '@/components/controls/Button';
import type { Monitor } from '@/domain/item';
import { strings } from '@/i18n/strings';
import { useItemActions } from './ItemActionsContext';

export function AddEntryButton({ item }: { item: Monitor }): ReactNode {
  const { openSheet } = useItemActions();
  const { log, nameTarget } = strings.itemActions;
  return (
    <Button
      label={log}
      accessibleName={nameTarget(log, item.title)}
      icon="add"
      variant="tinted"
      size="small"
      onPress={() => openSheet({ type: 'addEntry', item })}
    />
  );
}
