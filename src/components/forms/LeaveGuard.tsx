import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactNode } from 'react';
import { DiscardSheet } from '../sheets/DiscardSheet';
import type { Action } from '../toast/runAction';

type LeaveGuardProps = {
  /** While true, every removal of the screen is intercepted, including Android Back and the iOS back swipe. */
  isEnabled: boolean;
  /** Called for an intercepted removal. A false result asks the user for confirmation. */
  canLeave?(): boolean | Promise<boolean>;
  onDiscard?: Action;
};

export function LeaveGuard({ isEnabled, canLeave, onDiscard }: LeaveGuardProps): ReactNode {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);

  async function handleRemoval(action: NavigationAction): Promise<void> {
    if (await canLeave?.()) navigation.dispatch(action);
    else setPendingAction(action);
  }
  usePreventRemove(isEnabled, ({ data }) => void handleRemoval(data.action));

  async function discardChanges(action: NavigationAction): Promise<void> {
    await onDiscard?.();
    setPendingAction(null);
    navigation.dispatch(action);
  }

  return (
    pendingAction && (
      <DiscardSheet onConfirm={() => discardChanges(pendingAction)} onCancel={() => setPendingAction(null)} />
    )
  );
}
