import type { ReactNode } from 'react';
import { TextPromptSheet } from '@/components/forms/TextPromptSheet';
import type { LeisureCategory } from '@/domain/entities';
import { createCategoryNameSchema } from '@/domain/leisureCategories';
import { strings } from '@/i18n/strings';
import { useServices } from '@/services/ServicesContext';
import { useActions } from '@/state/StoreContext';

type CategorySheetProps = {
  categories: LeisureCategory[];
  /** The category to rename. Without it, the sheet adds a category. */
  category?: LeisureCategory;
  onSaved?(categoryId: string): void;
  onClose(): void;
};

export function CategorySheet({ categories, category, onSaved, onClose }: CategorySheetProps): ReactNode {
  const { generateId } = useServices();
  const { saveCategory } = useActions();
  const otherNames = categories.filter(({ id }) => id !== category?.id).map(({ name }) => name);
  const text = strings.categories;

  async function saveName(name: string): Promise<void> {
    const categoryId = category?.id ?? generateId();
    await saveCategory(categoryId, name);
    onSaved?.(categoryId);
  }

  return (
    <TextPromptSheet
      title={category ? text.rename : text.newCategory}
      label={text.name}
      schema={createCategoryNameSchema(otherNames)}
      initialText={category?.name}
      onSubmit={saveName}
      onClose={onClose}
    />
  );
}
