import { createFile, readFixture } from '@test/builders';
import { NOW } from '@test/clock';
import { parseExport, readExportFile, serializeExport } from './exportFile';

const frozenText = String(readFixture('version-1.json'));

function readProblem(content) {
  return readExportFile(createFile('export.json', content)).catch(({ problem }) => problem);
}

function modifyExport(modify) {
  const content = JSON.parse(frozenText);
  modify(content);
  return JSON.stringify(content);
}

function activateAllProjects({ items, settings }) {
  settings.activeProjectLimit = 2;
  for (const item of items.filter(({ lane }) => lane === 'project'))
    Object.assign(item, { status: 'active', completedAt: null, abandonedAt: null });
}

it('derives lastEntryAt from the latest entry', () => {
  const { dataset } = parseExport(frozenText);
  dataset.monitorEntries.reverse();

  expect(JSON.parse(serializeExport(dataset, NOW)).monitorDetails).toMatchObject([
    { lastEntryAt: '2027-01-05T09:41:00.000Z' },
  ]);
});

it('reads a file with a byte order mark and CRLF line ends', async () => {
  expect(await readExportFile(createFile('export.json', `\uFEFF${frozenText.replaceAll('\n', '\r\n')}`))).toEqual(
    parseExport(frozenText),
  );
});

it.each([
  ['empty', ' '],
  ['truncatedExport', frozenText.slice(0, 900)],
  ['foreignExport', '{"app":"other","formatVersion":1}'],
  ['foreignExport', 'Title,Notes'],
  ['newerExport', '{"app":"twofold","formatVersion":2}'],
  ['notUtf8', Buffer.from(`\uFEFF${frozenText}`, 'utf16le')],
])('rejects a file with the code %s', async (code, content) => {
  expect(await readProblem(content)).toEqual({ code });
});

it.each([
  ['duplicateValue', 'items.7.id', ({ items }) => items.push(items[0])],
  ['duplicateValue', 'leisureCategories.1.name', ({ leisureCategories }) => (leisureCategories[1].name = 'BOOKS')],
  ['duplicateValue', 'items.4.sortIndex', ({ items }) => (items[4].sortIndex = 0)],
  ['missingParent', 'checklistEntries.0.itemId', ({ checklistEntries }) => (checklistEntries[0].itemId = 'missing')],
  ['missingParent', 'monitorEntries.0.itemId', ({ monitorEntries }) => (monitorEntries[0].itemId = 'kitchen')],
  ['missingParent', 'documents.0.linkedItemId', ({ documents }) => (documents[0].linkedItemId = 'missing')],
  ['missingParent', 'leisureDetails.0.categoryId', ({ leisureCategories }) => leisureCategories.shift()],
  ['missingDetail', 'items.5.lane', ({ monitorDetails }) => monitorDetails.pop()],
  ['invalidValue', 'items.0.title', ({ items }) => (items[0].title = 'a'.repeat(121))],
  ['invalidValue', 'items.1.status', ({ items }) => (items[1].completedAt = null)],
  [
    'invalidValue',
    'obligationDetails.0.dueDate',
    ({ obligationDetails }) => (obligationDetails[0].dueDate = '2027-02-30'),
  ],
  ['invalidValue', 'documents', (content) => delete content.documents],
])('reports %s at %s', async (code, path, modify) => {
  expect(await readProblem(modifyExport(modify))).toEqual({ code, path });
});

it('rejects more active projects than the limit of the file', async () => {
  expect(await readProblem(modifyExport(activateAllProjects))).toEqual({
    code: 'activeLimitExceeded',
    activeCount: 3,
    activeProjectLimit: 2,
  });
});
