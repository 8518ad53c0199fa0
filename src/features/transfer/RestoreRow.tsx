import type { ReactNode } from 'react';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/lists/ListRow';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { showToast } from '@/components/toast/showToast';
import { readExportFile } from '@/data/backup/exportFile';
import type { Dataset } from '@/domain/entities';
import { toLocalDate } from '@/domain/localDate';
import { useFormatter } from '@/i18n/FormatterContext';
import { strings } from '@/i18n/strings';
import { useServices } from '@/services/ServicesContext';
import { useActions } from '@/state/StoreContext';
import { FileStatusSheet } from './FileStatusSheet';
import { ProgressSheet } from './ProgressSheet';
import { useFileReader } from './useFileReader';
import { useProgress } from './useProgress';

/** The row that starts a restore, with the sheets that preview, confirm and report it. */
export function RestoreRow({ source }: { source: 'pickedFile' | 'preRestoreBackup' }): ReactNode {
  const { files, preRestoreBackup } = useServices();
  const { restoreDataset } = useActions();
  const { formatDate } = useFormatter();
  const { state, readFile, reset } = useFileReader(readExportFile);
  const { fraction, runWithProgress } = useProgress();
  const isPickedFile = source === 'pickedFile';
  const text = strings.restore;

  async function restoreData(dataset: Dataset): Promise<void> {
    await runWithProgress((onProgress) => restoreDataset(dataset, onProgress));
    reset();
    showToast(text.done);
  }

  return (
    <>
      <ListRow
        leading={<IconTile icon={isPickedFile ? 'refresh' : 'arrow-undo'} tone="monitor" />}
        title={text[source].title}
        subtitle={text[source].hint}
        hasChevron
        onPress={() => readFile(isPickedFile ? files.pickFile : preRestoreBackup.findFile)}
      />
      <FileStatusSheet state={state} onClose={reset} />
      {state.status === 'parsed' && (
        <ConfirmSheet
          icon="refresh"
          tone="danger"
          title={text[source].confirmTitle(formatDate(toLocalDate(state.content.exportedAt)))}
          body={text.confirmBody(state.content.dataset)}
          confirmLabel={text.confirm}
          onConfirm={() => restoreData(state.content.dataset)}
          onCancel={reset}
        />
      )}
      {fraction !== null && <ProgressSheet title={text.inProgress} fraction={fraction} />}
    </>
  );
}
