import type { Query } from '@/state/query';
import { parseDraft, type ItemFormValues } from './itemFormSchema';

/** Each `readerId` gets the draft as it is when that reader mounts. */
export function createDraftQuery(readerId: string): Query<ItemFormValues | null> {
  return {
    key: `itemDraft:${readerId}`,
    scopes: [],
    load: async ({ repository }) => parseDraft(await repository.read((reader) => reader.getItemDraft())),
  };
}
