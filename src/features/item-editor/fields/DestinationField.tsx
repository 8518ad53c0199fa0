import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Button } from '@/components/controls/Button';
import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { FieldLabel } from '@/components/forms/FieldLabel';
import { InlineMessage } from '@/components/forms/InlineMessage';
import { Column, Row } from '@/components/layout';
import { OPEN_STATUSES, type Lane, type OpenStatus } from '@/domain/item';
import { useQuerySelector } from '@/hooks/useQuery';
import { strings } from '@/i18n/strings';
import { useServices } from '@/services/ServicesContext';
import { activeProjectsQuery } from '@/state/queries/projectQueries';
import type { ItemForm } from '../itemFormSchema';

/** Returns the active project count when the limit prevents a new active item in `lane`, and null otherwise. */
export function useBlockingActiveCount(lane: Lane): number | null {
  const { data } = useQuerySelector(activeProjectsQuery, ({ projects, remainingCapacity }) =>
    lane === 'project' && remainingCapacity === 0 ? projects.length : null,
  );
  return data ?? null;
}

type DestinationFieldProps = {
  form: ItemForm;
  lane: Lane;
  /** Shows a labelled segmented control instead of a toggle button. */
  isLabelled?: boolean;
  /** The rest of the toggle button's row. */
  children?: ReactNode;
};

/** Shows the tab that a new item goes to, and switches it. */
export function DestinationField({ form, lane, isLabelled, children }: DestinationFieldProps): ReactNode {
  const { playHaptic } = useServices();
  const { field } = useController({ control: form.control, name: 'status' });
  const blockingActiveCount = useBlockingActiveCount(lane);
  const [isWarningVisible, setIsWarningVisible] = useState(false);
  const status = blockingActiveCount === null ? field.value : 'backlog';
  const { destination } = strings.editor;
  const { statuses } = strings.lanes;

  function selectStatus(nextStatus: OpenStatus): void {
    if (nextStatus === 'backlog' || blockingActiveCount === null) return field.onChange(nextStatus);
    playHaptic('warning');
    setIsWarningVisible(true);
  }

  return (
    <Column>
      {isLabelled ? (
        <>
          <FieldLabel label={destination} />
          <SegmentedControl
            name={destination}
            values={OPEN_STATUSES}
            labels={statuses}
            selectedValue={status}
            onSelect={selectStatus}
          />
        </>
      ) : (
        <Row flexWrap="wrap" columnGap="sm" paddingTop="sm">
          <Button
            label={statuses[status]}
            accessibleName={`${destination} ${statuses[status]}`}
            icon="chevron-expand"
            variant="text"
            size="small"
            onPress={() => selectStatus(status === 'active' ? 'backlog' : 'active')}
          />
          {children}
        </Row>
      )}
      {isWarningVisible && blockingActiveCount !== null && (
        <InlineMessage tone="warning" message={strings.itemActions.limitWarning(blockingActiveCount)} />
      )}
    </Column>
  );
}
