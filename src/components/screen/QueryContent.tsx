import type { ReactNode } from 'react';
import type { QueryResult } from '@/hooks/useQuery';
import { strings } from '@/i18n/strings';
import { EmptyState } from './EmptyState';
import { LoadingPlaceholder } from './LoadingPlaceholder';

type QueryContentProps<Data> = { result: QueryResult<Data>; children(data: Data): ReactNode };

/** Renders the loading state, the failed state with Retry, or `children` with the loaded data. */
export function QueryContent<Data>({ result, children }: QueryContentProps<Data>): ReactNode {
  if (result.status === 'loaded') return children(result.data);
  if (result.status === 'loading') return <LoadingPlaceholder />;
  const { readFailedTitle, readFailedBody, retry } = strings.common;
  return (
    <EmptyState
      icon="alert"
      tone="warning"
      title={readFailedTitle}
      body={readFailedBody}
      action={{ label: retry, onPress: result.retry }}
    />
  );
}
