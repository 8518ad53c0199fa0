import type { ReactNode } from 'react';
import { SectionHeader } from '@/components/lists/SectionHeader';
import { getChecklistProgress } from '@/domain/checklist';
import type { Lane } from '@/domain/item';
import { useQuerySelector } from '@/hooks/useQuery';
import { strings } from '@/i18n/strings';
import { createChecklistQuery } from '@/state/queries/itemQueries';

export function ChecklistHeader({ itemId, lane }: { itemId: string; lane: Lane }): ReactNode {
  const { data: progress } = useQuerySelector(createChecklistQuery(itemId), getChecklistProgress);
  return (
    <SectionHeader
      title={strings.detail.checklistTitle(lane)}
      hint={progress && progress.totalCount > 0 ? strings.detail.checklistCount(progress) : undefined}
    />
  );
}
