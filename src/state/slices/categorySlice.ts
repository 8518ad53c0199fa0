import * as v from 'valibot';
import { createCategoryNameSchema } from '@/domain/leisureCategories';
import { applyPartialOrder, getNextSortIndex, renumberPositions } from '@/domain/ordering';
import type { SliceContext } from '../mutation';
import { categoriesQuery, readCategories } from '../queries/settingsQueries';

export type CategorySlice = {
  /** Renames the category `id`, or adds it at the end when it does not exist. */
  saveCategory(id: string, name: string): Promise<void>;
  deleteCategory(id: string): Promise<void>;
  reorderCategories(orderedIds: string[]): Promise<void>;
};

export function createCategorySlice({ runMutation, updateQueryData }: SliceContext): CategorySlice {
  return {
    saveCategory: (id, name) =>
      runMutation(async ({ transaction }) => {
        const categories = await readCategories(transaction);
        const stored = categories.find((category) => category.id === id);
        const otherNames = categories.filter((category) => category !== stored).map((category) => category.name);
        const sortIndex = stored?.sortIndex ?? getNextSortIndex(categories.at(-1)?.sortIndex);
        await transaction.save('leisureCategories', [
          { id, name: v.parse(createCategoryNameSchema(otherNames), name), sortIndex },
        ]);
        return ['categories'];
      }),

    deleteCategory: (id) =>
      runMutation(async ({ transaction }) => {
        await transaction.delete('leisureCategories', [id]);
        return ['categories'];
      }),

    reorderCategories(orderedIds) {
      updateQueryData(categoriesQuery, (categories) => applyPartialOrder(categories, orderedIds));
      return runMutation(async ({ transaction }) => {
        const categories = applyPartialOrder(await readCategories(transaction), orderedIds);
        await transaction.setSortIndexes('leisureCategories', renumberPositions(categories));
        return ['categories'];
      });
    },
  };
}
