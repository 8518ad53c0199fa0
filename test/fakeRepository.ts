import { Mutex } from 'async-mutex';
import type { Repository, RepositoryWriter } from '@/data/repository';
import { CHILD_ENTITY_NAMES, ENTITY_NAMES } from '@/domain/entities';
import { buildDataset } from './builders';
import { createFakeReader } from './fakeReader';

function createFakeWriter(tables): RepositoryWriter {
  function clearReferences(name, field, ids) {
    tables[name] = tables[name].map((record) => (ids.includes(record[field]) ? { ...record, [field]: null } : record));
  }

  return {
    async save(name, records) {
      tables[name] = [...new Map([...tables[name], ...records].map((record) => [record.id, record])).values()];
    },
    async delete(name, ids) {
      tables[name] = tables[name].filter(({ id }) => !ids.includes(id));
      if (name === 'leisureCategories') clearReferences('items', 'categoryId', ids);
      if (name !== 'items') return;
      clearReferences('documents', 'linkedItemId', ids);
      for (const childName of CHILD_ENTITY_NAMES)
        tables[childName] = tables[childName].filter(({ itemId }) => !ids.includes(itemId));
    },
    async deleteAll() {
      for (const name of ENTITY_NAMES) tables[name] = [];
      tables.itemDraft = null;
    },
    async setSortIndexes(name, positions) {
      tables[name] = tables[name].map((record) => ({ ...record, ...positions.find(({ id }) => id === record.id) }));
    },
    async saveSettings(settings) {
      tables.settings = settings;
    },
    async saveItemDraft(draft) {
      tables.itemDraft = draft;
    },
  };
}

/** An in-memory Repository with the content of a fresh install. */
export function createFakeRepository(): Repository & { failNextWrite(): void } {
  const mutex = new Mutex();
  let tables = {
    ...buildDataset(({ addCategory }) => ['Books', 'Films', 'Outdoors'].map(addCategory)),
    itemDraft: null,
  };
  let shouldFailNextWrite = false;

  return {
    read: (callback) => mutex.runExclusive(() => callback(createFakeReader(tables))),
    write: (callback) =>
      mutex.runExclusive(async () => {
        // The writer replaces arrays and never mutates them, so a shallow copy isolates the transaction.
        const uncommittedTables = { ...tables };
        const result = await callback({
          ...createFakeReader(uncommittedTables),
          ...createFakeWriter(uncommittedTables),
        });
        if (shouldFailNextWrite) {
          shouldFailNextWrite = false;
          throw new Error('Injected write failure');
        }
        tables = uncommittedTables;
        return result;
      }),
    failNextWrite() {
      shouldFailNextWrite = true;
    },
  };
}
