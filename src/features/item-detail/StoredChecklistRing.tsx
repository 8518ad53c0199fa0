import type { ReactNode } from 'react';
import { getChecklistProgress } from '@/domain/checklist';
import { ChecklistRing } from '@/features/item-summary/ChecklistRing';
import { useQuerySelector } from '@/hooks/useQuery';
import { createChecklistQuery } from '@/state/queries/itemQueries';

export function StoredChecklistRing({ itemId }: { itemId: string }): ReactNode {
  const { data: progress } = useQuerySelector(createChecklistQuery(itemId), getChecklistProgress);
  return progress && <ChecklistRing progress={progress} isLarge />;
}
