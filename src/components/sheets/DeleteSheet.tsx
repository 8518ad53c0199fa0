import type { ReactNode } from 'react';
import { strings } from '@/i18n/strings';
import type { Action } from '../toast/runAction';
import { ConfirmSheet } from './ConfirmSheet';

type DeleteSheetProps = { title: string; body?: string; onConfirm: Action; onCancel(): void };

export function DeleteSheet({ body, ...props }: DeleteSheetProps): ReactNode {
  return (
    <ConfirmSheet
      {...props}
      icon="trash"
      tone="danger"
      body={body ?? strings.common.irreversible}
      confirmLabel={strings.common.delete}
    />
  );
}
