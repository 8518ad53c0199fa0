import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { IconButton } from '@/components/controls/IconButton';
import { strings } from '@/i18n/strings';

export function SearchButton(): ReactNode {
  return <IconButton icon="search-outline" label={strings.common.search} onPress={() => router.push('/search')} />;
}
