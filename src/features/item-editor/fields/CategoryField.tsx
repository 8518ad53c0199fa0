import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { ChipButton } from '@/components/controls/ChipButton';
import { Row } from '@/components/layout';
import { CategorySheet } from '@/features/categories/CategorySheet';
import { useQuery } from '@/hooks/useQuery';
import { strings } from '@/i18n/strings';
import { categoriesQuery } from '@/state/queries/settingsQueries';
import type { ItemForm } from '../itemFormSchema';

export function CategoryField({ form: { control } }: { form: ItemForm }): ReactNode {
  const { field } = useController({ control, name: 'categoryId' });
  const { data: categories = [] } = useQuery(categoriesQuery);
  const [isAdding, setIsAdding] = useState(false);
  return (
    <Row role="radiogroup" aria-label={strings.editor.category} flexWrap="wrap" columnGap="sm">
      {[...categories, { id: null, name: strings.items.noCategory }].map(({ id, name }) => (
        <ChipButton
          key={name}
          role="radio"
          label={name}
          isSelected={id === field.value}
          onPress={() => field.onChange(id)}
        />
      ))}
      <ChipButton icon="add" label={strings.categories.newCategory} onPress={() => setIsAdding(true)} />
      {isAdding && (
        <CategorySheet categories={categories} onSaved={field.onChange} onClose={() => setIsAdding(false)} />
      )}
    </Row>
  );
}
