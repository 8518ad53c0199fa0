import type { ReactNode } from 'react';
import { RecordScreen } from '@/components/screen/RecordScreen';
import { getIds } from '@/domain/ordering';
import { useQuerySelector } from '@/hooks/useQuery';
import { strings } from '@/i18n/strings';
import { activeProjectsQuery } from '@/state/queries/projectQueries';
import { ReviewPages } from './ReviewPages';

export function WeeklyReviewScreen(): ReactNode {
  const result = useQuerySelector(activeProjectsQuery, ({ projects }) => getIds(projects));
  return (
    <RecordScreen result={result} missingTitle={strings.detail.missingTitle}>
      {(projectIds) => <ReviewPages initialProjectIds={projectIds} />}
    </RecordScreen>
  );
}
