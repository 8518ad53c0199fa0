import type { ReactNode } from 'react';
import type { ChecklistState } from '@/domain/entities';
import { Icon } from './Icon';
import { Row } from './layout';

const SIZE = 24;
const HALF_DISC_RADIUS = 7;

/** An empty, half-filled or ticked circle. The shape alone distinguishes the states. */
export function StateIndicator({ state }: { state: ChecklistState }): ReactNode {
  return (
    <Row
      width={SIZE}
      height={SIZE}
      justifyContent="center"
      borderRadius="full"
      borderWidth={2}
      borderColor={state === 'unchecked' ? 'outline-color' : 'accent'}
      backgroundColor={state === 'done' ? 'accent' : 'transparent'}
    >
      {state === 'done' && <Icon name="checkmark-sharp" size={16} color="inverse-color" />}
      {state === 'in_progress' && (
        <Row
          width={HALF_DISC_RADIUS}
          height={2 * HALF_DISC_RADIUS}
          marginLeft={HALF_DISC_RADIUS}
          borderTopRightRadius={HALF_DISC_RADIUS}
          borderBottomRightRadius={HALF_DISC_RADIUS}
          backgroundColor="accent"
        />
      )}
    </Row>
  );
}
