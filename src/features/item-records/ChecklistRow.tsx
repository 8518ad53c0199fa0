import type { ReactNode } from 'react';
import { Badge } from '@/components/Badge';
import { ListRow } from '@/components/lists/ListRow';
import { StateIndicator } from '@/components/StateIndicator';
import { Text } from '@/components/Text';
import type { ChecklistEntry } from '@/domain/entities';
import { useIsCompact } from '@/hooks/useIsCompact';
import { strings } from '@/i18n/strings';
import { useServices } from '@/services/ServicesContext';
import { useActions } from '@/state/StoreContext';
import { getCheckboxProps } from './checkboxProps';

type ChecklistRowProps = {
  entry: ChecklistEntry;
  /** Replaces the badge of an entry in progress. */
  hint?: string;
  /** Called for a long press. */
  onEdit?(): void;
};

/** A stored checklist entry. A tap cycles its state. */
export function ChecklistRow({ entry, hint, onEdit }: ChecklistRowProps): ReactNode {
  const { cycleChecklistEntry } = useActions();
  const { playHaptic } = useServices();
  const isCompact = useIsCompact();
  const badge = entry.state === 'in_progress' && <Badge label={strings.items.inProgress} tone="accent" />;
  return (
    <ListRow
      {...getCheckboxProps(entry)}
      leading={<StateIndicator state={entry.state} />}
      title={
        <Text isBold={hint !== undefined} color={entry.state === 'done' ? 'secondary-color' : 'color'}>
          {entry.text}
        </Text>
      }
      trailing={
        !isCompact &&
        (hint === undefined ? (
          badge
        ) : (
          <Text variant="caption" color="color">
            {hint}
          </Text>
        ))
      }
      isRepeatable
      onPress={() => {
        playHaptic('selection');
        return cycleChecklistEntry(entry);
      }}
      onLongPress={onEdit}
      accessibilityActions={onEdit && [{ label: strings.common.edit, run: onEdit }]}
    />
  );
}
