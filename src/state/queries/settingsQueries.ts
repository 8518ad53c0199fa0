import type { RepositoryReader } from '@/data/repository';
import type { LeisureCategory, Settings } from '@/domain/entities';
import type { Query } from '../query';

export async function readCategories(reader: RepositoryReader): Promise<LeisureCategory[]> {
  const categories = await reader.listAll('leisureCategories');
  return categories.sort((left, right) => left.sortIndex - right.sortIndex);
}

export const settingsQuery: Query<Settings> = {
  key: 'settings',
  scopes: ['settings'],
  load: ({ repository }) => repository.read((reader) => reader.getSettings()),
};

export const categoriesQuery: Query<LeisureCategory[]> = {
  key: 'categories',
  scopes: ['categories'],
  load: ({ repository }) => repository.read(readCategories),
};

export const hasPreRestoreBackupQuery: Query<boolean> = {
  key: 'hasPreRestoreBackup',
  scopes: ['settings'],
  load: async ({ services }) => (await services.preRestoreBackup.findFile()) !== null,
};
