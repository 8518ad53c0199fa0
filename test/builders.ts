import fs from 'node:fs';
import path from 'node:path';
import { createDatasetBuilder, type DatasetBuilder } from '@dev/datasets/datasetBuilder';
import { NOW } from './clock';

export type Seed = (builder: DatasetBuilder) => unknown;

export function buildDataset(seed: Seed, now = NOW) {
  const builder = createDatasetBuilder(now);
  seed(builder);
  return builder.dataset;
}

/** Adds projects whose ids equal their titles. */
export function seedProjects({ active = [], backlog = [] }): Seed {
  return ({ addItem }) => {
    for (const title of active) addItem('project', title, { id: title, status: 'active' });
    for (const title of backlog) addItem('project', title, { id: title });
  };
}

export function readFixture(name: string) {
  return fs.readFileSync(path.join(__dirname, 'fixtures', name));
}

export function createFile(name: string, content: string | Uint8Array = readFixture(name)) {
  const bytes = Buffer.from(content);
  return { name, byteCount: bytes.length, readBytes: async () => bytes };
}
