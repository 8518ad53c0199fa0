import { Theme } from '@tamagui/core';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { ChipButton } from '@/components/controls/ChipButton';
import type { DocumentInput } from '@/domain/inputSchemas';
import { useQueryWithPreviousData } from '@/hooks/useQuery';
import type { SchemaForm } from '@/hooks/useSchemaForm';
import { strings } from '@/i18n/strings';
import { createItemQuery } from '@/state/queries/itemQueries';

export function LinkedItemChip({ form, onPress }: { form: SchemaForm<DocumentInput>; onPress(): void }): ReactNode {
  const linkedItemId = useWatch({ control: form.control, name: 'linkedItemId' });
  const { data: item } = useQueryWithPreviousData(createItemQuery(linkedItemId));
  return (
    <Theme name={item?.lane ?? 'project'}>
      <ChipButton
        icon="link"
        label={item?.title ?? strings.documents.link}
        isSelected={Boolean(item)}
        onPress={onPress}
      />
    </Theme>
  );
}
