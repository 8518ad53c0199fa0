import type { ReactNode } from 'react';
import { RowGroup } from '@/components/lists/RowGroup';
import { showToast } from '@/components/toast/showToast';
import { ExportRow } from '@/features/transfer/ExportRow';
import { ImportRow } from '@/features/transfer/ImportRow';
import { RestoreRow } from '@/features/transfer/RestoreRow';
import { useQuery } from '@/hooks/useQuery';
import { strings } from '@/i18n/strings';
import { useServices } from '@/services/ServicesContext';
import { hasPreRestoreBackupQuery } from '@/state/queries/settingsQueries';

export function DataRows(): ReactNode {
  const { shareFile, saveToDirectory } = useServices().files;
  const { data: hasPreRestoreBackup } = useQuery(hasPreRestoreBackupQuery);
  const text = strings.settings;
  return (
    <RowGroup>
      <ExportRow icon="share-outline" title={text.export} subtitle={text.exportHint} sendFile={shareFile} />
      {saveToDirectory && (
        <ExportRow
          icon="folder-outline"
          title={text.saveToDirectory}
          subtitle={text.saveToDirectoryHint}
          sendFile={async (file) => {
            if (await saveToDirectory(file)) showToast(text.savedToDirectory);
          }}
        />
      )}
      <RestoreRow source="pickedFile" />
      {hasPreRestoreBackup && <RestoreRow source="preRestoreBackup" />}
      <ImportRow />
    </RowGroup>
  );
}
