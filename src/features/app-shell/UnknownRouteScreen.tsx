import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/screen/EmptyState';
import { Screen } from '@/components/screen/Screen';
import { strings } from '@/i18n/strings';

export function UnknownRouteScreen(): ReactNode {
  return (
    <Screen>
      <EmptyState
        icon="compass"
        {...strings.faults.unknownRoute}
        action={{ label: strings.faults.openDashboard, onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
