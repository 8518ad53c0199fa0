import { planFile } from '@test/importPlans';

const planRows = (rows, options?) => planFile('meter.csv', rows.join('\n'), options);
const listValues = async (rows, options?) => (await planRows(rows, options)).plan.entries.map(({ value }) => value);
const listDates = async (rows, options?) =>
  (await planRows(rows, options)).plan.entries.map(({ loggedDate }) => loggedDate);

it('reads a German spreadsheet and lists its unreadable date', async () => {
  expect((await planFile('readings.csv')).plan).toMatchObject({
    entries: [{ value: 73.4 }, { value: 73, loggedDate: '2026-12-04' }, { value: 72.6 }],
    skippedRows: [{ line: 6, reason: 'unreadableDate' }],
  });
});

it.each([
  '2026-11-27',
  '27.11.26',
  '11/27/2026',
  '27 Nov 2026',
  'November 27th, 2026',
  '27-Nov-26',
  '2026/11/27 7:30 PM',
  '2026-11-27T23:30:00-08:00',
  'Fri, 27 Nov 2026',
])('reads the date %s', async (dateText) => {
  expect(await listDates([`5;${dateText}`])).toEqual(['2026-11-27']);
});

it('applies the date order that one row settles to the whole file', async () => {
  expect(await listDates(['01/02/2026;1', '01/13/2026;2'])).toEqual(['2026-01-02', '2026-01-13']);
});

it.each([
  [{ dateText: '01/02/2026' }, ['01/02/2026;1']],
  [{ numberText: '1.284' }, ['2026-01-01;1.284']],
  [
    {
      valueColumns: [
        { index: 1, name: 'Gas' },
        { index: 2, name: 'Water' },
      ],
    },
    ['Day;Gas;Water', '2026-01-01;1;2'],
  ],
])('has no plan while %j is unanswered', async (ambiguities, rows) => {
  expect(await planRows(rows)).toEqual({ plan: null, ambiguities });
});

it('applies the chosen date order', async () => {
  expect(await listDates(['01/02/2026;1'], { dateOrder: 'dayFirst' })).toEqual(['2026-02-01']);
});

it('reads the chosen value column', async () => {
  expect(await listValues(['2026-01-01;1;2'], { valueColumnIndex: 2 })).toEqual([2]);
});

it.each([
  ['1.234,5', 1234.5],
  ['1,234.5', 1234.5],
  ['1 234,5', 1234.5],
  ['−3,5', -3.5],
  ['72.4 kg', 72.4],
  ['1.2345E+03', 1234.5],
  ['0', 0],
])('reads the value %s', async (cell, expected) => {
  expect(await listValues([`2026-01-01;${cell}`])).toEqual([expected]);
});

it('resolves an ambiguous separator from another row', async () => {
  expect(await listValues(['2026-01-01;1.284', '2026-01-02;1.290,5'])).toEqual([1284, 1290.5]);
});

it.each([
  ['futureDate', '2027-01-10,1'],
  ['missingValue', '2026-01-02,'],
  ['unreadableValue', '2026-01-02,n/a'],
  ['unreadableValue', '2026-01-02,160 lb'],
  ['extraCells', '2026-01-02,72,4'],
])('skips a row with the reason %s', async (reason, row) => {
  expect((await planRows(['Date,Weight', '2026-01-01,72 kg', row])).plan.skippedRows).toMatchObject([
    { line: 3, reason },
  ]);
});

it('names a new monitor and its unit after the column', async () => {
  expect((await planRows(['Date,Weight (kg)', '2026-01-01,72'])).plan.monitor).toEqual({
    id: null,
    title: 'Weight',
    valueUnit: 'kg',
  });
});
