import type { ReactNode } from 'react';
import { Button } from '@/components/controls/Button';
import type { ItemReference } from '@/data/repository';
import { strings } from '@/i18n/strings';
import { useItemActions } from './ItemActionsContext';

export function ActivateButton({ item }: { item: ItemReference }): ReactNode {
  const { requestActivation } = useItemActions();
  const { activate, nameTarget } = strings.itemActions;
  return (
    <Button
      label={activate}
      accessibleName={nameTarget(activate, item.title)}
      variant="tinted"
      size="small"
      onPress={() => requestActivation(item)}
    />
  );
}
