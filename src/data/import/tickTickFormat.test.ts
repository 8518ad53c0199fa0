import { planFile } from '@test/importPlans';

const planRows = async (...rows) =>
  (await planFile('backup.csv', ['List Name,Title,Status,Completed Time,taskId,parentId', ...rows].join('\n'))).plan;

it('maps Inbox tasks to obligations and other lists to projects', async () => {
  expect((await planFile('ticktick.csv')).plan.items).toMatchObject([
    { content: { lane: 'obligation', title: 'Post the tax form' } },
    {
      checklistEntries: [
        { text: 'Blanket', state: 'unchecked' },
        { text: 'Flask', state: 'done' },
      ],
    },
    { completedAt: '2026-12-03T16:00:00.000Z' },
    { content: { lane: 'project', title: 'Bathroom' }, checklistEntries: [{ state: 'done' }, { state: 'unchecked' }] },
  ]);
});

it.each(['America/Los_Angeles', 'Asia/Singapore'])(
  'reads an all-day date in the time zone of its row on a device in %s',
  async (timeZone) => {
    setTimeZone(timeZone);

    expect((await planFile('ticktick.csv')).plan.items[0].content.dueDate).toBe('2027-01-20');
  },
);

it('treats status 0 as open despite a completed time', async () => {
  expect((await planRows('Inbox,Bins,0,2026-12-01T08:00:00+0000,1,')).items).toMatchObject([{ completedAt: null }]);
});

it('adds a subtask to its parent, which may come later', async () => {
  expect((await planRows('Inbox,Child,1,,2,1', 'Inbox,Parent,0,,1,')).items).toMatchObject([
    { content: { title: 'Parent' }, checklistEntries: [{ text: 'Child', state: 'done' }] },
  ]);
});

it('imports both tasks of a parent cycle', async () => {
  expect((await planRows('Inbox,One,0,,1,2', 'Inbox,Two,0,,2,1')).items).toHaveLength(2);
});

it('lists an abandoned task as skipped', async () => {
  expect((await planRows('Inbox,Old idea,-1,,1,')).skippedRows).toEqual([
    { line: 2, text: 'Old idea', reason: 'abandoned' },
  ]);
});
