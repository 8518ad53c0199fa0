import type { ReactNode } from 'react';
import { DesignSystemProvider } from '@/components/DesignSystemProvider';
import { EmptyState } from '@/components/screen/EmptyState';
import { Screen } from '@/components/screen/Screen';
import { strings } from '@/i18n/strings';

/** Depends on neither the store nor the navigator, so it renders when they cannot. */
export function FaultScreen({ title, body, onRetry }: { title: string; body: string; onRetry(): unknown }): ReactNode {
  return (
    <DesignSystemProvider>
      <Screen>
        <EmptyState
          icon="alert"
          tone="warning"
          title={title}
          body={body}
          action={{ label: strings.common.retry, onPress: onRetry }}
        />
      </Screen>
    </DesignSystemProvider>
  );
}
