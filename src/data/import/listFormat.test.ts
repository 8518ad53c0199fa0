import { planFile } from '@test/importPlans';

const listItems = async (text, options?) => (await planFile('', text, options)).plan.items;

it('reads top-level lines as items and indented lines as their checklist', async () => {
  const { plan } = await planFile('someday.md');

  expect(plan.items).toMatchObject([
    {
      content: { title: 'Restore the sideboard' },
      checklistEntries: [{ state: 'done' }, { state: 'in_progress' }, { state: 'unchecked' }],
    },
    { content: { title: 'Learn to sail' } },
    { content: { title: 'Scan the slides' } },
  ]);
});

it('lists a heading as skipped', async () => {
  expect((await planFile('someday.md')).plan.skippedRows).toEqual([{ line: 1, text: '# One day', reason: 'heading' }]);
});

it('reads a list that is indented as a whole', async () => {
  expect(await listItems('\t1. One\n\t\t+ Step\n\t2. Two')).toMatchObject([
    { checklistEntries: [{ text: 'Step' }] },
    { content: { title: 'Two' } },
  ]);
});

it('keeps an over-long title in the notes', async () => {
  const line = 'a'.repeat(130);

  expect(await listItems(line)).toMatchObject([{ content: { title: `${'a'.repeat(119)}…`, notes: line } }]);
});

it('keeps indented lines in the notes for a lane without checklists', async () => {
  expect(await listItems('Hike\n  [x] Boots', { lane: 'leisure' })).toMatchObject([
    { content: { notes: '- [x] Boots' }, checklistEntries: [] },
  ]);
});
