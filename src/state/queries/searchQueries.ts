import type { DocumentMatch, ItemMatch } from '@/data/sqlite/search';
import { hasMoreRows, LANE_SCOPES, toPage, type Page, type Query } from '../query';

export type SearchResults = { terms: string[]; items: Page<ItemMatch>; documents: Page<DocumentMatch> };

/** Empty `terms` match nothing. */
export function createSearchQuery(terms: string[]): Query<SearchResults> {
  return {
    key: `search:${terms.join(' ')}`,
    scopes: [...LANE_SCOPES, 'documents'],
    hasMore: ({ items, documents }) => items.hasMore || documents.hasMore,
    async load({ search, rowLimit }) {
      const [items, documents] =
        terms.length === 0
          ? [[], []]
          : await Promise.all([search.searchItems(terms, rowLimit + 1), search.searchDocuments(terms, rowLimit + 1)]);
      return { terms, items: toPage(items, rowLimit), documents: toPage(documents, rowLimit) };
    },
  };
}

/** Empty `terms` match every item. */
export function createItemPickerQuery(terms: string[]): Query<Page<ItemMatch>> {
  return {
    key: `itemPicker:${terms.join(' ')}`,
    scopes: LANE_SCOPES,
    hasMore: hasMoreRows,
    load: async ({ search, rowLimit }) => toPage(await search.searchItems(terms, rowLimit + 1), rowLimit),
  };
}
