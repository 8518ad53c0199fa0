import Papa from 'papaparse';
import { createFile, readFixture } from '@test/builders';
import { planFile } from '@test/importPlans';
import { readImportFile } from './importSource';

const SOURCES = [
  ['Wildlife pond.csv', String(readFixture('Wildlife pond.csv')).slice(1)],
  ['ticktick.csv', String(readFixture('ticktick.csv'))],
  ['tasks.csv', 'Title,Notes,Owner\n"Paint, twice","One\nTwo",Sam\nSand,,\n'],
  ['weight.csv', 'Date,KG\n2026-11-27,73.4\n2026-12-04,73\n'],
];

const changeDelimiter = (delimiter) => (text) => Papa.unparse(Papa.parse(text, { delimiter: ',' }).data, { delimiter });

const VARIANTS = {
  'a byte order mark': (text) => `\uFEFF${text}`,
  'CRLF line ends': (text) => text.replaceAll('\n', '\r\n'),
  'a code fence': (text) => ['```csv', text, '```'].join('\n'),
  semicolons: changeDelimiter(';'),
  tabs: changeDelimiter('\t'),
  'an upper-case header': (text) => text.replace(/^.*(TYPE|Title|Date,).*$/m, (header) => header.toUpperCase()),
  'blank rows': (text) => `\n,,\n${text}\n\n,,\n`,
  'a title above the header': (text) => `My export\n\n${text}`,
  'a title that is also a column name': (text) => `Name\n\n${text}`,
};

async function readRecords(fileName, text) {
  const { plan } = await planFile(fileName, text);
  return (plan.items ?? plan.entries).map(({ line, ...record }) => record);
}

describe.each(SOURCES)('%s', (fileName, text) => {
  it.each(Object.entries(VARIANTS))('gives the same records with %s', async (_, createVariant) => {
    expect(await readRecords(fileName, createVariant(text))).toEqual(await readRecords(fileName, text));
  });
});

it.each([
  ['list', 'Buy eggs, milk, flour\nCall Sam, then Maya'],
  ['list', 'Name, address and phone\nBook a slot\nPay'],
  ['list', 'Book the hall\nRing Sam\nPay rent, 2027-01-01, 500'],
  ['spreadsheet', 'Task\tNotes\nPaint\tTwice'],
  ['monitorEntries', '2026-11-27\t73,4'],
])('detects the format %s in the pasted text %j', async (expectedFormat, text) => {
  expect((await readImportFile(createFile('', text))).format).toBe(expectedFormat);
});

it.each([
  [{ code: 'notUtf8' }, Buffer.from('Title\nCafé', 'latin1')],
  [{ code: 'empty' }, '\n \n'],
  [{ code: 'jsonImport' }, readFixture('version-1.json')],
  [{ code: 'unclosedQuote', line: 3 }, 'Title,Notes\nOne,a\n"Two,b\nThree,c'],
  [{ code: 'unknownColumns' }, 'Colour,Size\nRed,Large'],
])('rejects a file with %j', async (problem, content) => {
  await expect(planFile('file.csv', content)).rejects.toMatchObject({ problem });
});
