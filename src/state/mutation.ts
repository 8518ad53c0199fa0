import type { RepositoryReader, Transaction } from '@/data/repository';
import type { AppStorage } from '@/data/storage';
import type { Entities, EntityName } from '@/domain/entities';
import type { Lane, LaneItem } from '@/domain/item';
import type { AppServices } from '@/services/appServices';
import type { Scope } from './query';
import type { QuerySlice } from './querySlice';

export type MutationContext = { transaction: Transaction; now: Date; generateId(): string };

/** The body of one transaction. It resolves to the scopes that it changed. */
type Mutation = (context: MutationContext) => Promise<Scope[] | 'all'>;

export type SliceContext = Pick<QuerySlice, 'updateQueryData' | 'reloadScopes'> & {
  services: AppServices;
  storage: AppStorage;
  /** Resolves when `mutation` is committed and its scopes are reloaded. Rejects when it is rolled back. */
  runMutation(mutation: Mutation): Promise<void>;
};

export class RecordNotFoundError extends Error {
  constructor(description: string, id: string) {
    super(`No record in ${description} has id=${id}`);
    this.name = 'RecordNotFoundError';
  }
}

export function createSliceContext(services: AppServices, storage: AppStorage, querySlice: QuerySlice): SliceContext {
  const { updateQueryData, reloadScopes } = querySlice;

  async function runMutation(mutation: Mutation): Promise<void> {
    try {
      const scopes = await storage.repository.write((transaction) =>
        mutation({ transaction, now: services.clock.getNow(), generateId: services.generateId }),
      );
      await reloadScopes(scopes);
    } catch (error) {
      // Other queries are not reloaded: if reads also fail, their error state would replace an open form.
      await querySlice.revertOptimisticUpdates();
      throw error;
    }
  }

  return { services, storage, updateQueryData, reloadScopes, runMutation };
}

export async function requireRecord<Name extends EntityName>(
  reader: RepositoryReader,
  name: Name,
  id: string,
): Promise<Entities[Name]> {
  const [record] = await reader.listByIds(name, [id]);
  if (record === undefined) throw new RecordNotFoundError(name, id);
  return record;
}

export async function requireLaneItem<L extends Lane>(
  reader: RepositoryReader,
  lanes: readonly L[],
  id: string,
): Promise<LaneItem<L>> {
  const item = await requireRecord(reader, 'items', id);
  if (!lanes.some((lane) => lane === item.lane)) throw new RecordNotFoundError(`lanes=${lanes.join(',')}`, id);
  return item as LaneItem<L>;
}
