import type { ReactNode } from 'react';
import { IconButton } from '@/components/controls/IconButton';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { showToast } from '@/components/toast/showToast';
import { readDocumentFile } from '@/data/import/documentFormat';
import { getDocumentExcerpt } from '@/domain/documents';
import type { DocumentInput } from '@/domain/inputSchemas';
import { truncateText } from '@/domain/text';
import { FileStatusSheet } from '@/features/transfer/FileStatusSheet';
import { useFileReader } from '@/features/transfer/useFileReader';
import { strings } from '@/i18n/strings';
import { openDocument } from '@/services/navigation';
import { useServices } from '@/services/ServicesContext';
import { useActions } from '@/state/StoreContext';

const PREVIEW_LENGTH = 160;

export function ImportDocumentButton(): ReactNode {
  const { files, generateId } = useServices();
  const { saveDocument } = useActions();
  const { state, readFile, reset } = useFileReader(readDocumentFile);
  const text = strings.documents;

  async function importDocument(input: DocumentInput): Promise<void> {
    const documentId = generateId();
    await saveDocument(documentId, input);
    reset();
    showToast(text.imported, () => openDocument(documentId));
  }

  return (
    <>
      <IconButton icon="download-outline" label={text.importDocument} onPress={() => readFile(files.pickFile)} />
      <FileStatusSheet state={state} onClose={reset} />
      {state.status === 'parsed' && (
        <ConfirmSheet
          icon="document-text"
          title={text.importTitle(state.content.title)}
          body={truncateText(getDocumentExcerpt(state.content.title, state.content.body), PREVIEW_LENGTH)}
          confirmLabel={strings.import.title}
          onConfirm={() => importDocument(state.content)}
          onCancel={reset}
        />
      )}
    </>
  );
}
