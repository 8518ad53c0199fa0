import type { ReactNode } from 'react';
import { Column } from '@/components/layout';
import { RowGroup } from '@/components/lists/RowGroup';
import { SectionHeader } from '@/components/lists/SectionHeader';
import { ImportRow } from '@/features/transfer/ImportRow';
import { RestoreRow } from '@/features/transfer/RestoreRow';
import { strings } from '@/i18n/strings';

export function TransferCard(): ReactNode {
  return (
    <Column>
      <SectionHeader title={strings.dashboard.transferTitle} />
      <RowGroup>
        <RestoreRow source="pickedFile" />
        <ImportRow />
      </RowGroup>
    </Column>
  );
}
