import type { ReactNode } from 'react';
import { Row } from '../layout';
import { Text } from '../Text';

type FieldLabelProps = { label: string; hint?: string; role?: 'heading' };

export function FieldLabel({ label, hint, role }: FieldLabelProps): ReactNode {
  return (
    <Row justifyContent="space-between" flexWrap="wrap" columnGap="md" paddingHorizontal="xs" paddingBottom="sm">
      <Text variant="overline" role={role}>
        {label}
      </Text>
      {hint !== undefined && <Text variant="caption">{hint}</Text>}
    </Row>
  );
}
