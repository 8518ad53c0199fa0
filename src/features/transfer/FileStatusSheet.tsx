import type { ReactNode } from 'react';
import { Button } from '@/components/controls/Button';
import { Sheet } from '@/components/sheets/Sheet';
import { SheetHeading } from '@/components/sheets/SheetHeading';
import { strings } from '@/i18n/strings';
import { ProgressSheet } from './ProgressSheet';
import type { FileReaderState } from './useFileReader';

/** Renders the reading and failed states of a file reader. */
export function FileStatusSheet({ state, onClose }: { state: FileReaderState<unknown>; onClose(): void }): ReactNode {
  const text = strings.files;
  if (state.status === 'reading') return <ProgressSheet title={text.reading} />;
  if (state.status !== 'failed') return null;
  return (
    <Sheet name={text.problemTitle} onCancel={onClose}>
      <SheetHeading
        icon="alert-circle"
        tone="warning"
        title={text.problemTitle}
        body={`${state.message} ${text.unchanged}`}
      />
      <Button label={strings.common.close} variant="neutral" onPress={onClose} />
    </Sheet>
  );
}
