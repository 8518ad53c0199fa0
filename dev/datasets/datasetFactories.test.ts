import { parseExport, serializeExport } from '@/data/backup/exportFile';
import { CHILD_ENTITY_NAMES } from '@/domain/entities';
import { NOW } from '@test/clock';
import { DATASET_FACTORIES } from './datasetFactories';

it.each(['sample', 'long-titles', 'typical'])('creates a %s dataset that passes restore validation', (name) => {
  const dataset = DATASET_FACTORIES[name](NOW);

  expect(parseExport(serializeExport(dataset, NOW)).dataset).toEqual(dataset);
});

it.each([
  ['typical', { itemCount: 150, openCount: 40, childCount: 500, documentCount: 20 }],
  ['large', { itemCount: 10_000, openCount: 1028, childCount: 50_000, documentCount: 1000 }],
])('generates the %s dataset at its documented size', (name, expected) => {
  const dataset = DATASET_FACTORIES[name](NOW);

  expect({
    itemCount: dataset.items.length,
    openCount: dataset.items.filter(({ status }) => status !== 'completed').length,
    childCount: CHILD_ENTITY_NAMES.flatMap((entityName) => dataset[entityName]).length,
    documentCount: dataset.documents.length,
  }).toEqual(expected);
});
