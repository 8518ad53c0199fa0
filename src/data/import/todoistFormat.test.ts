import { readFixture } from '@test/builders';
import { planFile } from '@test/importPlans';

const fixture = readFixture('Wildlife pond.csv');
const listItems = async (lane, content = fixture) =>
  (await planFile('Wildlife pond [2203306141].csv', content, { lane })).plan.items;

it('makes one project, named by the file, with the tasks as its checklist', async () => {
  expect(await listItems('project')).toMatchObject([
    {
      content: { lane: 'project', title: 'Wildlife pond' },
      checklistEntries: [
        { text: 'Mark the outline, roughly @garden' },
        { text: 'Hire a skip' },
        { text: 'Lay the liner' },
      ],
    },
  ]);
});

it.each([
  'Keep clear of the apple tree',
  'Use the hose as a guide\nCheck for cables',
  'Section: Digging',
  'Date: every friday',
])('keeps %j in the notes of the project', async (text) => {
  expect((await listItems('project'))[0].content.notes).toContain(text);
});

it('makes an obligation of each top-level task', async () => {
  expect(await listItems('obligation')).toMatchObject([
    { content: { dueDate: '2027-03-06' }, checklistEntries: [{ text: 'Hire a skip' }] },
    { content: { dueDate: '2027-04-01' }, checklistEntries: [] },
  ]);
});

it('asks for the order of an ambiguous due date', async () => {
  expect(await planFile('Pond.csv', 'TYPE,CONTENT,DATE\ntask,Dig,03/04/2027', { lane: 'obligation' })).toEqual({
    plan: null,
    ambiguities: { dateText: '03/04/2027' },
  });
});

it.each(['6 Mar', 'tomorrow'])('keeps the incomplete date "%s" as a note', async (dateText) => {
  expect(await listItems('obligation', `TYPE,CONTENT,INDENT,DATE\ntask,Dig,,${dateText}`)).toMatchObject([
    { content: { dueDate: null, notes: `Date: ${dateText}` } },
  ]);
});
