import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ItemHistoryScreen } from '@/features/item-detail/ItemHistoryScreen';

export default function ItemHistoryRoute(): ReactNode {
  const { itemId } = useLocalSearchParams<{ itemId: string }>();
  return <ItemHistoryScreen itemId={itemId} />;
}
