import { ENTITY_NAMES, type Dataset, type Entities, type EntityName } from '@/domain/entities';
import type { RepositoryReader, Transaction } from './repository';

const RECORDS_PER_PROGRESS_UPDATE = 2000;

/** `fraction` is between 0 and 1. */
export type ProgressListener = (fraction: number) => void;

export type EntityRecords = { [Name in EntityName]?: Entities[Name][] };

export async function readDataset(reader: RepositoryReader): Promise<Dataset> {
  return {
    settings: await reader.getSettings(),
    leisureCategories: await reader.listAll('leisureCategories'),
    items: await reader.listAll('items'),
    checklistEntries: await reader.listAll('checklistEntries'),
    activityLogs: await reader.listAll('activityLogs'),
    learnings: await reader.listAll('learnings'),
    monitorEntries: await reader.listAll('monitorEntries'),
    activePeriods: await reader.listAll('activePeriods'),
    documents: await reader.listAll('documents'),
  };
}

export async function saveRecords(
  transaction: Transaction,
  records: EntityRecords,
  onProgress?: ProgressListener,
): Promise<void> {
  const totalCount = ENTITY_NAMES.reduce((count, name) => count + (records[name]?.length ?? 0), 0);
  let savedCount = 0;
  for (const name of ENTITY_NAMES) {
    const entityRecords = records[name] ?? [];
    for (let offset = 0; offset < entityRecords.length; offset += RECORDS_PER_PROGRESS_UPDATE) {
      const batch = entityRecords.slice(offset, offset + RECORDS_PER_PROGRESS_UPDATE);
      await transaction.save(name, batch);
      savedCount += batch.length;
      onProgress?.(savedCount / totalCount);
    }
  }
}

export async function replaceDataset(
  transaction: Transaction,
  dataset: Dataset,
  onProgress?: ProgressListener,
): Promise<void> {
  await transaction.deleteAll();
  await transaction.saveSettings(dataset.settings);
  await saveRecords(transaction, dataset, onProgress);
}
