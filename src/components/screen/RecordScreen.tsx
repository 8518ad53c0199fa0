import type { ReactNode } from 'react';
import type { QueryResult } from '@/hooks/useQuery';
import { MissingState } from './MissingState';
import { NavigationBar } from './NavigationBar';
import { QueryContent } from './QueryContent';
import { Screen } from './Screen';

type RecordScreenProps<Data> = {
  result: QueryResult<Data | null>;
  missingTitle: string;
  children(data: Data): ReactNode;
};

/** A screen for one record. `children` renders everything, including the navigation bar, once the record is loaded. */
export function RecordScreen<Data>({ result, missingTitle, children }: RecordScreenProps<Data>): ReactNode {
  if (result.status === 'loaded' && result.data !== null) return <Screen>{children(result.data)}</Screen>;
  return (
    <Screen>
      <NavigationBar />
      <QueryContent result={result}>{() => <MissingState title={missingTitle} />}</QueryContent>
    </Screen>
  );
}
