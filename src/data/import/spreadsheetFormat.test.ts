import { planFile } from '@test/importPlans';

const TEXT = 'Owner,NAME,Notes\nSam,Paint,"Two\ncoats"\nMaya,,No title';

it('puts every other column into the notes', async () => {
  expect((await planFile('tasks.csv', TEXT)).plan.items).toMatchObject([
    { content: { title: 'Paint', notes: 'Owner: Sam\nTwo\ncoats' } },
  ]);
});

it('lists a row without a title under its physical line number', async () => {
  expect((await planFile('tasks.csv', TEXT)).plan.skippedRows).toEqual([
    { line: 4, text: 'Maya · No title', reason: 'missingTitle' },
  ]);
});
