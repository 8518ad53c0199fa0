import type { Dataset } from '@/domain/entities';
import { MAX_LENGTHS } from '@/domain/fieldSchemas';
import { createGeneratedDataset, LARGE_SIZE, MEDIUM_SIZE, TYPICAL_SIZE } from './generatedDataset';
import { createSampleDataset } from './sampleDataset';

const TITLE_PADDING =
  ' before the end of the winter, with everything that still has to be arranged and confirmed along the way, twice over';

function lengthenTitle<Titled extends { title: string }>(record: Titled): Titled {
  return { ...record, title: record.title.padEnd(MAX_LENGTHS.title, TITLE_PADDING).trim() };
}

function createLongTitleDataset(now: Date): Dataset {
  const dataset = createSampleDataset(now);
  return { ...dataset, items: dataset.items.map(lengthenTitle), documents: dataset.documents.map(lengthenTitle) };
}

export const DATASET_FACTORIES: Record<string, (now: Date) => Dataset> = {
  sample: createSampleDataset,
  'long-titles': createLongTitleDataset,
  typical: (now) => createGeneratedDataset(TYPICAL_SIZE, now),
  medium: (now) => createGeneratedDataset(MEDIUM_SIZE, now),
  large: (now) => createGeneratedDataset(LARGE_SIZE, now),
};
