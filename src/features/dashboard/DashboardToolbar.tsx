import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { IconButton } from '@/components/controls/IconButton';
import { Column, Row } from '@/components/layout';
import { Text } from '@/components/Text';
import { SearchButton } from '@/features/search/SearchButton';
import { useFormatter } from '@/i18n/FormatterContext';
import { strings } from '@/i18n/strings';

export function DashboardToolbar(): ReactNode {
  const { today, formatDate } = useFormatter();
  return (
    <Row flexWrap="wrap" justifyContent="space-between" gap="sm" paddingTop={3} paddingBottom={14}>
      <Column paddingLeft="xs" maxWidth="100%">
        <Text variant="caption">{formatDate(today, 'weekday')}</Text>
        <Text variant="heading" role="heading">
          {formatDate(today, 'dayLongMonth')}
        </Text>
      </Column>
      <Row gap="sm">
        <SearchButton />
        <IconButton
          icon="document-text-outline"
          label={strings.documents.title}
          onPress={() => router.push('/documents')}
        />
        <IconButton icon="settings-outline" label={strings.settings.title} onPress={() => router.push('/settings')} />
      </Row>
    </Row>
  );
}
