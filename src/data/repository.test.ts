import { getIds } from '@/domain/ordering';
import { createSampleDataset } from '@dev/datasets/sampleDataset';
import { NOW } from '@test/clock';
import { createEnvironment } from '@test/environment';

const dataset = createSampleDataset(NOW);
const getTitles = (records) => records.map(({ title }) => title);
const findItem = (itemId) => dataset.items.find(({ id }) => id === itemId);

describe.each(['sqlite', 'fake'])('%s repository', (backend) => {
  let read;
  let write;
  let readData;

  beforeEach(async () => {
    ({
      repository: { read, write },
      readData,
    } = await createEnvironment({ backend, dataset }));
  });

  describe('writes', () => {
    it('starts with three categories, default settings and no items', async () => {
      const freshEnvironment = await createEnvironment({ backend });

      expect(await freshEnvironment.readData()).toMatchObject({
        items: [],
        leisureCategories: [{ name: 'Books' }, { name: 'Films' }, { name: 'Outdoors' }],
        settings: { activeProjectLimit: 2, colorScheme: 'system', lastReviewedAt: null },
      });
    });

    it('reads back every saved record', async () => {
      expect(await readData()).toEqual(dataset);
    });

    it('stores text with SQL syntax unchanged', async () => {
      const item = { ...findItem('novel'), title: `'); DROP TABLE items; -- "?1" %_\\` };

      await write((transaction) => transaction.save('items', [item]));

      expect(await read((reader) => reader.listItemsByTitle([item.title]))).toEqual([item]);
    });

    it('keeps the children of an updated item', async () => {
      await write((transaction) => transaction.save('items', [findItem('novel')]));

      expect(await read((reader) => reader.countChildren('novel'))).toEqual({
        checklistEntries: 12,
        activityLogs: 4,
        learnings: 2,
        monitorEntries: 0,
        activePeriods: 1,
      });
    });

    it.each(['novel', 'weight'])('deletes the children of the item %s with it', async (itemId) => {
      await write((transaction) => transaction.delete('items', [itemId]));

      expect(Object.values(await read((reader) => reader.countChildren(itemId)))).toEqual([0, 0, 0, 0, 0]);
    });

    it('unlinks the documents of a deleted item', async () => {
      await write((transaction) => transaction.delete('items', ['novel']));

      expect(await read((reader) => reader.listByIds('documents', ['outline']))).toMatchObject([
        { linkedItemId: null },
      ]);
    });

    it('clears a deleted category from its items', async () => {
      await write((transaction) => transaction.delete('leisureCategories', [findItem('coast-path').categoryId]));

      expect(await read((reader) => reader.listByIds('items', ['coast-path']))).toMatchObject([{ categoryId: null }]);
    });

    it('exchanges two sort indexes', async () => {
      const positions = [
        { id: 'marathon', sortIndex: 0 },
        { id: 'novel', sortIndex: 1 },
      ];

      await write((transaction) => transaction.setSortIndexes('items', positions));

      expect(await read((reader) => reader.listSortPositions({ lane: 'project', status: 'active' }))).toEqual(
        positions,
      );
    });

    it('rolls back a transaction whose callback rejects', async () => {
      const result = write((transaction) => transaction.deleteAll().then(() => Promise.reject(new Error('Rejected'))));

      await expect(result).rejects.toThrow('Rejected');
      expect(await readData()).toEqual(dataset);
    });

    it.each(['second', null])('replaces the draft with %s', async (draft) => {
      await write((transaction) => transaction.saveItemDraft('first'));
      await write((transaction) => transaction.saveItemDraft(draft));

      expect(await read((reader) => reader.getItemDraft())).toBe(draft);
    });
  });

  const WEEK = { startDate: '2027-01-09', endDate: '2027-01-15' };
  const ACTIVE_OBLIGATIONS = { lane: 'obligation', status: 'active' };

  it.each([
    [
      'completed items newest first',
      (reader) => reader.listItems({ lane: 'project', status: 'completed' }, { limit: 2 }).then(getTitles),
      ['Launch the portfolio site', 'Repaint the hallway'],
    ],
    [
      'obligations for others',
      (reader) =>
        reader.listItems(ACTIVE_OBLIGATIONS, { filter: { type: 'requestor', hasRequestor: true } }).then(getTitles),
      ['Book Dad’s eye test', 'Proofread the grant letter'],
    ],
    [
      'leisure items without a category',
      (reader) =>
        reader
          .listItems({ lane: 'leisure', status: 'backlog' }, { filter: { type: 'category', categoryId: null } })
          .then(getTitles),
      ['Try the pottery class'],
    ],
    ['the maximum sort index', (reader) => reader.getMaxSortIndex(ACTIVE_OBLIGATIONS), 4],
    [
      'no maximum for an empty list',
      (reader) => reader.getMaxSortIndex({ lane: 'monitor', status: 'completed' }),
      null,
    ],
    ['the counts by status', (reader) => reader.countItemsByStatus('monitor'), { backlog: 1, active: 4, completed: 0 }],
    ['the first creation time', (reader) => reader.getFirstItemCreatedAt(), '2026-07-03T08:41:00.000Z'],
    [
      'completions from an inclusive time',
      (reader) => reader.listCompletions(NOW.toISOString()).then(getTitles),
      ['File the tax return'],
    ],
    [
      'scheduled items earliest first',
      (reader) => reader.listScheduledItems('obligation', WEEK, 2).then(getTitles),
      ['Book Dad’s eye test', 'Return library books'],
    ],
    ['the count of scheduled items', (reader) => reader.countScheduledItems('obligation', WEEK), 3],
    ['recent requestors', (reader) => reader.listRequestors(2), ['Sam', 'Maya']],
    [
      'item statistics',
      (reader) => reader.listItemStatistics(['novel']),
      [{ itemId: 'novel', totalCount: 12, doneCount: 7, documentCount: 1 }],
    ],
    [
      'the latest activity',
      (reader) => reader.listLatestActivity(['marathon']),
      [{ itemId: 'marathon', lastLogDate: '2026-12-24', lastActivityAt: '2026-12-24T09:41:00.000Z' }],
    ],
    [
      'the first entry of each state',
      async (reader) => (await reader.listFirstEntriesByState(['novel'])).map(({ sortIndex }) => sortIndex),
      [0, 7, 8],
    ],
    [
      'the newest children of each item',
      async (reader) => (await reader.listChildren('activityLogs', ['novel', 'marathon'], 1)).map(({ date }) => date),
      ['2027-01-08', '2026-12-24'],
    ],
    [
      'recent progress',
      (reader) => reader.countProgress('2027-01-02T09:41:00.000Z', '2027-01-02'),
      { doneChecklistCount: 2, activityLogCount: 2 },
    ],
    [
      'monitor values oldest first',
      (reader) => reader.listMonitorValues('weight', '2026-12-26'),
      [
        { date: '2026-12-26', value: 73.1 },
        { date: '2027-01-02', value: 72.6 },
      ],
    ],
    [
      'documents by last update',
      (reader) => reader.listDocumentSummaries({ limit: 2 }).then(getIds),
      ['outline', 'training-plan'],
    ],
    [
      'the documents of an item',
      async (reader) =>
        (await reader.listDocumentSummaries({ linkedItemId: 'marathon' })).map(({ linkedItem }) => linkedItem),
      [{ id: 'marathon', lane: 'project', title: 'Run a half marathon' }],
    ],
    ['the date of the last value', (reader) => reader.getLastValueDate('weight'), '2027-01-02'],
    ['the document count', (reader) => reader.countDocuments(), 4],
  ])('reads %s', async (_, query, expected) => {
    expect(await read(query)).toEqual(expected);
  });
});
