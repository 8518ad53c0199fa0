import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { NewDocumentScreen } from '@/features/documents/NewDocumentScreen';

export default function NewDocumentRoute(): ReactNode {
  const { linkedItemId } = useLocalSearchParams<{ linkedItemId?: string }>();
  return <NewDocumentScreen linkedItemId={linkedItemId} />;
}
