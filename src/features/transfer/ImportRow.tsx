import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/lists/ListRow';
import { strings } from '@/i18n/strings';

export function ImportRow(): ReactNode {
  return (
    <ListRow
      leading={<IconTile icon="download-outline" tone="obligation" />}
      title={strings.import.entryTitle}
      subtitle={strings.import.entryHint}
      hasChevron
      onPress={() => router.push('/import')}
    />
  );
}
