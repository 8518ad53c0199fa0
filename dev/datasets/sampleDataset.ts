import type { Dataset } from '@/domain/entities';
import { createDatasetBuilder, type DatasetBuilder } from './datasetBuilder';
import { addSampleProjects } from './sampleProjects';

const OUTLINE_BODY = `# Plan

The storm cuts the island off. **Everyone** has to choose a side before morning.

- [x] The ferry is cancelled
- [ ] The letter is found

## Research

> A spring tide covers the causeway for six hours.

Check the [tide tables](https://example.com/tides) for March.

![Map of the island](https://example.com/map.png)`;

const TRAINING_BODY = `Three runs a week, with one long run on Sundays.

| Week | Tuesday | Thursday | Sunday |
| --- | --- | --- | --- |
| 1 | 5 km easy | 4 × 400 m | 10 km |
| 2 | 6 km easy | 5 × 400 m | 12 km |

1. Warm up for ten minutes
2. Keep the long run _slow_`;

/** Titles with the number of days since their completion, oldest first. */
const COMPLETED_OBLIGATIONS = {
  'Service the boiler': 53,
  'Renew the car insurance': 50,
  'Back up the laptop': 46,
  'Cancel the old gym': 45,
  'Send Mum the photos': 43,
  'Bleed the radiators': 38,
  'Order the presents': 33,
  'Book the train home': 31,
  'Post the cards': 29,
  'Collect the parcel': 25,
  'Pay the dentist': 23,
  'Wrap the presents': 18,
  'Take the glass back': 11,
  'Write the thank-you notes': 9,
  'Call the plumber': 5,
  'Send the invoice': 3,
  'Fix the bike light': 1,
  'File the tax return': 0,
};
const COMPLETED_LEISURE = {
  'See the Turner exhibition': 44,
  'Bake cardamom buns': 30,
  'Skate at the old market': 24,
  'Read Small Things Like These': 17,
  'Boxing Day walk': 14,
  'Lunch at the harbour': 6,
  'Watch Perfect Days': 1,
};

function addObligations({ addItem, getDate }: DatasetBuilder): void {
  const status = 'active';
  addItem('obligation', 'Book Dad’s eye test', { status, requestor: 'Dad', dueDate: getDate(0) });
  addItem('obligation', 'Renew passport', {
    id: 'passport',
    status,
    dueDate: getDate(-6),
    checklistEntries: [['Get photos taken', 'done', 12], ['Fill in the form', 'done', 9], ['Post the old passport']],
  });
  addItem('obligation', 'Return library books', { status, dueDate: getDate(-1) });
  addItem('obligation', 'Proofread the grant letter', { id: 'grant-letter', status, requestor: 'Maya' });
  addItem('obligation', 'Descale the kettle', { status });
  addItem('obligation', 'Sort the loft');
  addItem('obligation', 'Fix Sam’s shelf', { requestor: 'Sam' });
  addItem('obligation', 'Update the will');
  for (const [title, completedDaysAgo] of Object.entries(COMPLETED_OBLIGATIONS))
    addItem('obligation', title, { completedDaysAgo });
}

function addMonitors({ addItem }: DatasetBuilder): void {
  const status = 'active';
  addItem('monitor', 'Water meter', {
    status,
    periodUnit: 'month',
    valueUnit: 'm³',
    monitorEntries: [1241, 1248, 1259, 1266, 1277, 1284].map((value, index) => [value, 34 + 30 * (5 - index)]),
  });
  addItem('monitor', 'Weight', {
    id: 'weight',
    status,
    valueUnit: 'kg',
    monitorEntries: [75.8, 75.3, 75.5, 74.4, 74.1, 74.3, 73.1, 72.6].map((value, index) => [
      value,
      7 * (8 - index),
      index === 6 ? 'After the long run' : '',
    ]),
  });
  addItem('monitor', 'Smoke alarm test', { id: 'smoke-alarm', status, periodValue: 3, periodUnit: 'month' });
  addItem('monitor', 'Tyre pressure', {
    status,
    periodValue: 2,
    valueUnit: 'bar',
    monitorEntries: [2.3, 2.2, 2.4, 2.2, 2.1, 2.3].map((value, index) => [value, 5 + 14 * (5 - index)]),
  });
  addItem('monitor', 'Blood pressure', {
    periodValue: 6,
    periodUnit: 'month',
    valueUnit: 'mmHg',
    monitorEntries: [[118, 20]],
  });
}

function addLeisureItems({ addItem, addCategory, getDate }: DatasetBuilder): void {
  const [books, films, outdoors] = ['Books', 'Films', 'Outdoors'].map(addCategory);
  addItem('leisure', 'Walk the coast path', { id: 'coast-path', categoryId: outdoors, plannedDate: getDate(-8) });
  addItem('leisure', 'Read Piranesi', { categoryId: books });
  addItem('leisure', 'Film night with Sam', { categoryId: films, plannedDate: getDate(-13) });
  addItem('leisure', 'Try the pottery class');
  addItem('leisure', 'Swim at the lido', { categoryId: outdoors });
  addItem('leisure', 'Read The Overstory', { status: 'active', categoryId: books });
  addItem('leisure', 'Watch the Ozu season', { status: 'active', categoryId: films });
  for (const [title, completedDaysAgo] of Object.entries(COMPLETED_LEISURE))
    addItem('leisure', title, { completedDaysAgo });
}

export function createSampleDataset(now: Date): Dataset {
  const builder = createDatasetBuilder(now);
  const { addDocument, dataset, getTime } = builder;
  addSampleProjects(builder);
  addObligations(builder);
  addMonitors(builder);
  addLeisureItems(builder);
  addDocument('Act three outline', OUTLINE_BODY, { id: 'outline', linkedItemId: 'novel' });
  addDocument('12-week training plan', TRAINING_BODY, { id: 'training-plan', linkedItemId: 'marathon', daysAgo: 2 });
  addDocument('Grant letter comments', 'Second paragraph repeats the budget.', {
    linkedItemId: 'grant-letter',
    daysAgo: 5,
  });
  addDocument('Ideas for spring', 'Tomatoes by the south wall, a weekend away.', { daysAgo: 20 });
  dataset.settings.lastReviewedAt = getTime(6);
  return dataset;
}
