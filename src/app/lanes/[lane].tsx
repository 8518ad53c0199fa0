import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { isLane, ITEM_STATUSES } from '@/domain/item';
import { UnknownRouteScreen } from '@/features/app-shell/UnknownRouteScreen';
import { LaneScreen } from '@/features/lanes/LaneScreen';

export default function LaneRoute(): ReactNode {
  const { lane, status } = useLocalSearchParams();
  if (!isLane(lane)) return <UnknownRouteScreen />;
  return <LaneScreen lane={lane} initialStatus={ITEM_STATUSES.find((candidate) => candidate === status)} />;
}
