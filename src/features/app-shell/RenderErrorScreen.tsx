import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { strings } from '@/i18n/strings';
import { FaultScreen } from './FaultScreen';

export function RenderErrorScreen({ retry }: ErrorBoundaryProps): ReactNode {
  return <FaultScreen {...strings.faults.renderFailed} onRetry={retry} />;
}
