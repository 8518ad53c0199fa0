import type { ReactNode } from 'react';
import { strings } from '@/i18n/strings';
import { navigateBack } from '@/services/navigation';
import { EmptyState } from './EmptyState';

/** The content of a screen whose record no longer exists. */
export function MissingState({ title }: { title: string }): ReactNode {
  return (
    <EmptyState
      icon="help"
      tone="neutral"
      title={title}
      body={strings.detail.missingBody}
      action={{ label: strings.faults.goBack, onPress: navigateBack }}
    />
  );
}
