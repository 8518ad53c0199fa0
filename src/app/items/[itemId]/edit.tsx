import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ItemEditorScreen } from '@/features/item-editor/ItemEditorScreen';

export default function ItemEditorRoute(): ReactNode {
  const { itemId } = useLocalSearchParams<{ itemId: string }>();
  return <ItemEditorScreen itemId={itemId} />;
}
