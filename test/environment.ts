import { readDataset, replaceDataset } from '@/data/dataset';
import { initializeStorage } from '@/data/storage';
import type { Dataset } from '@/domain/entities';
import { createAppStore } from '@/state/appStore';
import { buildDataset, createFile, type Seed } from './builders';
import { createFixedClock } from './clock';
import { createFakeRepository } from './fakeRepository';
import { createSqlConnection } from './sqlConnection';

export type EnvironmentOptions = {
  seed?: Seed;
  dataset?: Dataset;
  now?: string;
  languageTag?: string;
  /** Search and Insights have no fake, so they need the default, `sqlite`. */
  backend?: 'sqlite' | 'fake';
};

function createMemoryBackup() {
  let stagedText = null;
  let committedText = null;
  return {
    stageFile: jest.fn(async (text) => void (stagedText = text)),
    commitStagedFile: async () => void (committedText = stagedText),
    findFile: async () => (committedText === null ? null : createFile('backup.json', committedText)),
  };
}

/** Creates seeded storage and AppServices with a fixed clock and mock device functions. */
export async function createEnvironment({
  seed,
  dataset,
  now,
  languageTag = 'en-GB',
  backend = 'sqlite',
}: EnvironmentOptions = {}) {
  const clock = createFixedClock(now);
  const connection = backend === 'sqlite' ? await createSqlConnection() : null;
  const storage = connection ? await initializeStorage(connection) : { repository: createFakeRepository() };
  const { repository } = storage;
  const initialDataset = seed ? buildDataset(seed, clock.getNow()) : dataset;
  if (initialDataset) await repository.write((transaction) => replaceDataset(transaction, initialDataset));

  let idCount = 0;
  const services = {
    clock,
    generateId: () => `id-${++idCount}`,
    getLocale: () => ({ languageTag, firstWeekday: 1 }),
    openStorage: jest.fn(async () => storage),
    files: { pickFile: jest.fn(async () => null), shareFile: jest.fn(async () => undefined), saveToDirectory: null },
    preRestoreBackup: createMemoryBackup(),
    shortcuts: { setTitles: jest.fn(async () => undefined), addListener: jest.fn(() => () => undefined) },
    openUrl: jest.fn(async () => undefined),
    playHaptic: jest.fn(),
    addBackListener: jest.fn(() => () => undefined),
    focusScreenReader: jest.fn(),
    applyColorScheme: jest.fn(),
  };

  return {
    clock,
    connection,
    storage,
    repository,
    services,
    readData: () => repository.read(readDataset),
    loadQuery: (query, rowLimit = 25) => query.load({ ...storage, services, now: clock.getNow(), rowLimit }),
    async listTitles(lane, status) {
      const items = await repository.read((reader) => reader.listItems({ lane, status }));
      return items.map(({ title }) => title);
    },
  };
}

export async function createTestStore(options?: EnvironmentOptions) {
  const environment = await createEnvironment(options);
  const store = await createAppStore(environment.services);
  return { ...environment, store, actions: store.getState() };
}
