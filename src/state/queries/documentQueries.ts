import type { DocumentSummary } from '@/data/repository';
import type { MarkdownDocument } from '@/domain/entities';
import { hasMoreRows, toPage, type Page, type Query } from '../query';

export const documentListQuery: Query<Page<DocumentSummary> & { totalCount: number }> = {
  key: 'documentList',
  scopes: ['documents'],
  hasMore: hasMoreRows,
  load: ({ repository, rowLimit }) =>
    repository.read(async (reader) => {
      const [summaries, totalCount] = await Promise.all([
        reader.listDocumentSummaries({ limit: rowLimit + 1 }),
        reader.countDocuments(),
      ]);
      return { ...toPage(summaries, rowLimit), totalCount };
    }),
};

/** Loads null when the document does not exist. It has no scopes because the editor reads the text once. */
export function createDocumentQuery(documentId: string): Query<MarkdownDocument | null> {
  return {
    key: `document:${documentId}`,
    scopes: [],
    async load({ repository }) {
      const [document = null] = await repository.read((reader) => reader.listByIds('documents', [documentId]));
      return document;
    },
  };
}
