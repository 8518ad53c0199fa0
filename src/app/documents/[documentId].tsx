import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { DocumentScreen } from '@/features/documents/DocumentScreen';

export default function DocumentRoute(): ReactNode {
  const { documentId } = useLocalSearchParams<{ documentId: string }>();
  return <DocumentScreen documentId={documentId} />;
}
