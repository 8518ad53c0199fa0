import { parseSearchTerms } from '@/domain/searchText';
import { createEnvironment } from '@test/environment';

function seed({ addItem, addDocument }) {
  addItem('obligation', 'Ремонт', { requestor: 'Zoë', notes: '100% cotton' });
  addItem('leisure', 'Café by the harbour', { completedDaysAgo: 1 });
  addItem('monitor', '每月检查水表读数');
  addItem('project', 'Novel', {
    status: 'active',
    objectives: ['Eighty thousand words'],
    checklistEntries: [['Draft the storm']],
    activityLogs: [['Wrote at the harbour', 1]],
    learnings: [['learning', 'Stop mid-scene', 1]],
  });
  addDocument(
    'Outline',
    `${'한국어 문장입니다. '.repeat(2000)}\n- [ ] The **letter** is found\n${'More text. '.repeat(2000)}`,
  );
}

async function searchItems(queryText, limit = 10) {
  const { storage } = await createEnvironment({ seed });
  return storage.search.searchItems(parseSearchTerms(queryText), limit);
}

const searchTitles = async (queryText) => (await searchItems(queryText)).map(({ item }) => item.title);

it.each([
  ['ремонт', 'Ремонт'],
  ['cafe', 'Café by the harbour'],
  ['水表', '每月检查水表读数'],
  ['harbour CAFÉ', 'Café by the harbour'],
  ['storm novel', 'Novel'],
  ['%', 'Ремонт'],
])('finds only the expected item for "%s"', async (queryText, expectedTitle) => {
  expect(await searchTitles(queryText)).toEqual([expectedTitle]);
});

it.each([
  ['cotton', 'notes', '100% cotton'],
  ['zoe', 'requestor', 'Zoë'],
  ['eighty', 'objectives', 'Eighty thousand words'],
  ['storm', 'checklistEntries', 'Draft the storm'],
  ['wrote', 'activityLogs', 'Wrote at the harbour'],
  ['scene', 'learnings', 'Stop mid-scene'],
])('reports the match for "%s" in %s', async (queryText, source, text) => {
  expect(await searchItems(queryText)).toMatchObject([{ snippet: { source, text } }]);
});

it('ranks a title match above a match in a log', async () => {
  expect(await searchTitles('harbour')).toEqual(['Café by the harbour', 'Novel']);
});

it('returns at most `limit` items', async () => {
  expect(await searchItems('', 2)).toHaveLength(2);
});

it('returns the matching line of a long document in mixed scripts', async () => {
  const { storage } = await createEnvironment({ seed });

  expect(await storage.search.searchDocuments(['letter'], 10)).toMatchObject([{ snippet: 'The letter is found' }]);
});
