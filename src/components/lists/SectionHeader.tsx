import type { ReactNode } from 'react';
import { FieldLabel } from '../forms/FieldLabel';
import { Column } from '../layout';

export function SectionHeader({
  title,
  hint,
  isFirst,
}: {
  title: string;
  hint?: string;
  isFirst?: boolean;
}): ReactNode {
  return (
    <Column paddingTop={isFirst ? 'sm' : 'xl'}>
      <FieldLabel label={title} hint={hint} role="heading" />
    </Column>
  );
}
