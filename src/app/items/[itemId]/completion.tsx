import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ProjectCompletionScreen } from '@/features/completion/ProjectCompletionScreen';

export default function ProjectCompletionRoute(): ReactNode {
  const { itemId } = useLocalSearchParams<{ itemId: string }>();
  return <ProjectCompletionScreen itemId={itemId} />;
}
