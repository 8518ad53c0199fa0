import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ItemDetailScreen } from '@/features/item-detail/ItemDetailScreen';

export default function ItemDetailRoute(): ReactNode {
  const { itemId } = useLocalSearchParams<{ itemId: string }>();
  return <ItemDetailScreen itemId={itemId} />;
}
