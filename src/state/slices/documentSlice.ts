import * as v from 'valibot';
import { resolveDocumentTitle } from '@/domain/documents';
import { documentInputSchema, type DocumentInput } from '@/domain/inputSchemas';
import type { SliceContext } from '../mutation';

export type DocumentSlice = {
  /** Updates the document `id`, or adds it when it does not exist. */
  saveDocument(id: string, input: DocumentInput): Promise<void>;
  deleteDocument(id: string): Promise<void>;
};

export function createDocumentSlice({ runMutation }: SliceContext): DocumentSlice {
  return {
    saveDocument: (id, input) =>
      runMutation(async ({ transaction, now }) => {
        const { title, body, linkedItemId } = v.parse(documentInputSchema, input);
        // The linked item can be deleted while the editor is open. The text is saved regardless.
        const [linkedItem] = linkedItemId === null ? [] : await transaction.listByIds('items', [linkedItemId]);
        await transaction.save('documents', [
          {
            id,
            title: resolveDocumentTitle(title, body),
            body,
            linkedItemId: linkedItem?.id ?? null,
            updatedAt: now.toISOString(),
          },
        ]);
        return ['documents'];
      }),

    deleteDocument: (id) =>
      runMutation(async ({ transaction }) => {
        await transaction.delete('documents', [id]);
        return ['documents'];
      }),
  };
}
