import type { ReactNode } from 'react';
import { Button } from '@/components/controls/Button';
import type { Item } from '@/domain/item';
import { strings } from '@/i18n/strings';
import { useItemActions } from './ItemActionsContext';

export function CompleteButton({ item, variant = 'tinted' }: { item: Item; variant?: 'filled' | 'tinted' }): ReactNode {
  const { openSheet } = useItemActions();
  const { complete, nameTarget } = strings.itemActions;
  return (
    <Button
      label={complete}
      accessibleName={nameTarget(complete, item.title)}
      variant={variant}
      size="small"
      onPress={() => openSheet({ type: 'complete', item })}
    />
  );
}
