import type { ReactNode } from 'react';
import { strings } from '@/i18n/strings';
import { Button } from '../controls/Button';
import { Column } from '../layout';
import type { Action } from '../toast/runAction';
import { Sheet } from './Sheet';
import { SheetHeading, type SheetHeadingProps } from './SheetHeading';

type ConfirmSheetProps = SheetHeadingProps & {
  confirmLabel: string;
  onConfirm: Action;
  cancelLabel?: string;
  onCancel(): void;
  /** Further buttons, between the confirm button and the cancel button. */
  children?: ReactNode;
};

export function ConfirmSheet({
  confirmLabel,
  onConfirm,
  cancelLabel,
  onCancel,
  children,
  ...heading
}: ConfirmSheetProps): ReactNode {
  return (
    <Sheet name={heading.title} onCancel={onCancel}>
      <SheetHeading {...heading} />
      <Column gap="sm" marginTop="xs">
        <Button label={confirmLabel} variant={heading.tone === 'danger' ? 'danger' : 'filled'} onPress={onConfirm} />
        {children}
        <Button label={cancelLabel ?? strings.common.cancel} variant="text" size="medium" onPress={onCancel} />
      </Column>
    </Sheet>
  );
}
