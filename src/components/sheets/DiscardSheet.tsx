import type { ReactNode } from 'react';
import { strings } from '@/i18n/strings';
import type { Action } from '../toast/runAction';
import { ConfirmSheet } from './ConfirmSheet';

export function DiscardSheet(props: { onConfirm: Action; onCancel(): void }): ReactNode {
  const { discardTitle, discardBody, discard, keepEditing } = strings.common;
  return (
    <ConfirmSheet
      {...props}
      icon="alert-circle"
      tone="danger"
      title={discardTitle}
      body={discardBody}
      confirmLabel={discard}
      cancelLabel={keepEditing}
    />
  );
}
