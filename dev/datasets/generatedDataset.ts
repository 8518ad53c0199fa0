import { CHILD_ENTITY_NAMES, type Dataset } from '@/domain/entities';
import { createDatasetBuilder, type DatasetBuilder, type ItemOptions } from './datasetBuilder';
import { createRandomText, type RandomText } from './randomText';

export const TYPICAL_SIZE = {
  historyDayCount: 42,
  itemCount: 150,
  childCount: 500,
  projectBacklogCount: 12,
  primaryChecklistCount: 12,
  primaryLogCount: 15,
  monitorEntryCount: 30,
  documentCount: 20,
  longDocumentLength: 2000,
};

type DatasetSize = typeof TYPICAL_SIZE;

export const LARGE_SIZE: DatasetSize = {
  historyDayCount: 3650,
  itemCount: 10_000,
  childCount: 50_000,
  projectBacklogCount: 1000,
  primaryChecklistCount: 200,
  primaryLogCount: 1000,
  monitorEntryCount: 3650,
  documentCount: 1000,
  longDocumentLength: 100_000,
};

/** One tenth of LARGE_SIZE. */
export const MEDIUM_SIZE = Object.fromEntries(
  Object.entries(LARGE_SIZE).map(([name, count]) => [name, count / 10]),
) as DatasetSize;

const SEED = 20_270_109;

/** Every Nth completed item is of that lane. The others are obligations. */
const PROJECT_INTERVAL = 25;
const LEISURE_INTERVAL = 4;

function generateArray<Element>(length: number, createElement: (index: number) => Element): Element[] {
  return Array.from({ length }, (_, index) => createElement(index));
}

/** Adds `size.projectBacklogCount` items to the project backlog, and 28 other open items. */
function addOpenItems(
  { addItem, addCategory, getDate }: DatasetBuilder,
  { createSentence, getInteger }: RandomText,
  size: DatasetSize,
): void {
  const createChecklist = (count: number): ItemOptions<'project'>['checklistEntries'] =>
    generateArray(count, () => [createSentence(3)]);

  addItem('project', 'Primary project', {
    id: 'primary',
    status: 'active',
    activatedDaysAgo: size.primaryLogCount,
    checklistEntries: generateArray(size.primaryChecklistCount, (index) => [`Step ${index + 1}: ${createSentence(3)}`]),
    activityLogs: generateArray(size.primaryLogCount, (index) => [createSentence(12), size.primaryLogCount - index]),
  });
  addItem('monitor', 'Daily monitor', {
    id: 'daily-monitor',
    status: 'active',
    periodUnit: 'day',
    valueUnit: 'kg',
    monitorEntries: generateArray(size.monitorEntryCount, (index) => [
      70 + getInteger(60) / 10,
      size.monitorEntryCount - index,
    ]),
  });
  for (let index = 0; index < 3; index += 1) {
    addItem('monitor', createSentence(2), {
      status: 'active',
      monitorEntries: generateArray(4, (week) => [getInteger(200), 7 * (3 - week) + 3 * index]),
    });
  }
  for (let index = 0; index < size.projectBacklogCount; index += 1) {
    addItem('project', createSentence(2 + getInteger(4)), { checklistEntries: createChecklist(getInteger(7)) });
  }
  for (let index = 0; index < 17; index += 1) {
    addItem('obligation', createSentence(2 + getInteger(4)), {
      status: index < 12 ? 'active' : 'backlog',
      dueDate: index % 2 === 0 ? getDate(2 - index) : null,
      requestor: index % 3 === 0 ? 'Maya' : null,
      checklistEntries: createChecklist(getInteger(4)),
    });
  }
  const categoryIds = ['Books', 'Films', 'Outdoors'].map(addCategory);
  for (const categoryId of [...categoryIds, ...categoryIds]) addItem('leisure', createSentence(3), { categoryId });
}

/** Spreads completed items over the history until the dataset has `size.itemCount` items and `size.childCount` children. */
function addCompletedItems(
  { addItem, dataset }: DatasetBuilder,
  { createSentence, getInteger }: RandomText,
  size: DatasetSize,
): void {
  const completedCount = size.itemCount - dataset.items.length;
  for (let remainingCount = completedCount; remainingCount > 0; remainingCount -= 1) {
    const title = createSentence(2 + getInteger(4));
    const completedDaysAgo = Math.floor(((remainingCount - 1) * size.historyDayCount) / completedCount);
    const missingChildCount =
      size.childCount - CHILD_ENTITY_NAMES.reduce((count, name) => count + dataset[name].length, 0);
    const remainingParentCount = remainingCount - Math.floor(remainingCount / LEISURE_INTERVAL);
    const options: ItemOptions<'project'> = {
      completedDaysAgo,
      checklistEntries: generateArray(Math.round(missingChildCount / remainingParentCount), () => [
        createSentence(3),
        'done',
        completedDaysAgo,
      ]),
    };
    if (remainingCount % PROJECT_INTERVAL === 0) {
      addItem('project', title, {
        ...options,
        activatedDaysAgo: completedDaysAgo + 5 + getInteger(60),
        activityLogs: generateArray(8, (index) => [createSentence(12), completedDaysAgo + 8 - index]),
        learnings: [['learning', createSentence(6), completedDaysAgo]],
      });
    } else if (remainingCount % LEISURE_INTERVAL === 0) addItem('leisure', title, { completedDaysAgo });
    else
      addItem('obligation', title, {
        completedDaysAgo,
        checklistEntries: options.checklistEntries,
        notes: createSentence(getInteger(10)),
      });
  }
}

export function createGeneratedDataset(size: DatasetSize, now: Date): Dataset {
  const builder = createDatasetBuilder(now);
  const random = createRandomText(SEED);
  const { dataset, addDocument } = builder;
  addOpenItems(builder, random, size);
  addCompletedItems(builder, random, size);
  for (let index = 1; index < size.documentCount; index += 1) {
    const linkedItem = index % 2 === 0 ? dataset.items[random.getInteger(dataset.items.length)] : undefined;
    addDocument(random.createSentence(3), random.createMarkdown(300 + random.getInteger(2500)), {
      linkedItemId: linkedItem?.id,
      daysAgo: 1 + random.getInteger(size.historyDayCount),
    });
  }
  addDocument('Long document', random.createMarkdown(size.longDocumentLength), { id: 'long-document' });
  dataset.settings.lastReviewedAt = builder.getTime(1);
  return dataset;
}
