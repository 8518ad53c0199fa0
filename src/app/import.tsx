import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ImportScreen } from '@/features/import/ImportScreen';

export default function ImportRoute(): ReactNode {
  const { monitorId } = useLocalSearchParams<{ monitorId?: string }>();
  return <ImportScreen monitorId={monitorId} />;
}
