import type { ReactNode } from 'react';
import { Column } from '@/components/layout';
import { Text } from '@/components/Text';

export function PageTitle({ title }: { title: string }): ReactNode {
  return (
    <Column paddingHorizontal="xs" paddingTop="sm" paddingBottom={14}>
      <Text variant="title" role="heading">
        {title}
      </Text>
    </Column>
  );
}
