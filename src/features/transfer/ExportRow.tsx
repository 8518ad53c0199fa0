import { useState, type ReactNode } from 'react';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/lists/ListRow';
import { showErrorToast } from '@/components/toast/showToast';
import { strings } from '@/i18n/strings';
import type { JsonFile } from '@/services/appServices';
import { useActions } from '@/state/StoreContext';

type ExportRowProps = { icon: IconName; title: string; subtitle: string; sendFile(file: JsonFile): Promise<void> };

export function ExportRow({ icon, title, subtitle, sendFile }: ExportRowProps): ReactNode {
  const { createExportFile } = useActions();
  const [isExporting, setIsExporting] = useState(false);

  function exportData(): Promise<void> {
    setIsExporting(true);
    return createExportFile()
      .finally(() => setIsExporting(false))
      .then(sendFile)
      .catch(() => showErrorToast(strings.settings.exportFailed));
  }

  return (
    <ListRow
      leading={<IconTile icon={icon} />}
      title={title}
      subtitle={isExporting ? strings.settings.exporting : subtitle}
      aria-busy={isExporting}
      hasChevron
      onPress={exportData}
    />
  );
}
