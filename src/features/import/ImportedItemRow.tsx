import type { ReactNode } from 'react';
import { LANE_ICONS } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/lists/ListRow';
import type { ImportedItem } from '@/data/import/importTypes';
import { getChecklistProgress } from '@/domain/checklist';
import { useFormatter } from '@/i18n/FormatterContext';
import { joinDetails } from '@/i18n/phrases';
import { strings } from '@/i18n/strings';

export function ImportedItemRow({ content, checklistEntries, completedAt }: ImportedItem): ReactNode {
  const { formatDate } = useFormatter();
  const subtitle = joinDetails(
    strings.lanes.statuses[completedAt === null ? 'backlog' : 'completed'],
    checklistEntries.length > 0 && strings.items.stepProgress(getChecklistProgress(checklistEntries)),
    content.lane === 'obligation' && content.dueDate !== null && strings.items.dueOn(formatDate(content.dueDate)),
    content.notes !== '' && strings.editor.notes,
  );
  return (
    <ListRow
      leading={<IconTile icon={LANE_ICONS[content.lane]} tone={content.lane} size={32} />}
      title={content.title}
      subtitle={subtitle}
    />
  );
}
