import { openDatabaseAsync } from 'expo-sqlite';
import { replaceDataset } from '@/data/dataset';
import type { SqlConnection } from '@/data/sqlite/connection';
import { initializeStorage, type AppStorage } from '@/data/storage';
import type { AppServices, Clock } from '@/services/appServices';
import { DATABASE_NAME } from '@/services/deviceServices';
import { DATASET_FACTORIES } from './datasets/datasetFactories';

export type DevOptions = {
  /** A key of DATASET_FACTORIES. Each dataset has its own database. */
  dataset?: string;
  /** The ISO time at which the clock starts. */
  now?: string;
  wrapConnection?(connection: SqlConnection): SqlConnection;
};

function createOffsetClock(startTime: string): Clock {
  const offsetMs = Date.parse(startTime) - Date.now();
  if (Number.isNaN(offsetMs)) throw new RangeError(`now must be an ISO time, got ${startTime}`);
  return { getNow: () => new Date(Date.now() + offsetMs) };
}

export function createDevServices(
  baseServices: AppServices,
  { dataset, now, wrapConnection }: DevOptions,
): AppServices {
  const clock = now === undefined ? baseServices.clock : createOffsetClock(now);
  const createDataset = dataset === undefined ? null : DATASET_FACTORIES[dataset];
  if (createDataset === undefined)
    throw new RangeError(`dataset must be one of ${Object.keys(DATASET_FACTORIES).join(', ')}, got ${dataset}`);

  async function openStorage(): Promise<AppStorage> {
    const connection = await openDatabaseAsync(createDataset ? `twofold-${dataset}.db` : DATABASE_NAME);
    const storage = await initializeStorage(wrapConnection?.(connection) ?? connection);
    if (createDataset && (await storage.repository.read((reader) => reader.getFirstItemCreatedAt())) === null) {
      await storage.repository.write((transaction) => replaceDataset(transaction, createDataset(clock.getNow())));
    }
    return storage;
  }

  return { ...baseServices, clock, openStorage };
}
