import { ActiveLimitError } from '@/domain/activeLimit';
import { createItemContent, NO_FILTER } from '@/domain/item';
import { seedProjects } from '@test/builders';
import { createTestStore } from '@test/environment';

const newProject = { id: 'new', content: createItemContent('project', 'New') };
const createProjectStore = () =>
  createTestStore({ seed: seedProjects({ active: ['A', 'B'], backlog: ['C', 'D', 'E'] }) });

it('adds a new item at the end of its list', async () => {
  const { actions, listTitles } = await createProjectStore();

  await actions.createItem(newProject, 'backlog');

  expect(await listTitles('project', 'backlog')).toEqual(['C', 'D', 'E', 'New']);
});

it('rejects a new active project at the limit', async () => {
  const { actions } = await createProjectStore();

  await expect(actions.createItem(newProject, 'active')).rejects.toThrow(ActiveLimitError);
});

it('deletes the draft when an item is saved', async () => {
  const { actions, repository } = await createTestStore();
  await actions.saveItemDraft('{}');

  await actions.createItem(newProject, 'backlog');

  expect(await repository.read((reader) => reader.getItemDraft())).toBeNull();
});

it('renumbers a list with a gap from 0 on a reorder', async () => {
  const { actions, repository } = await createProjectStore();
  const listId = { lane: 'project', status: 'backlog' };
  await actions.deleteItem('C');

  await actions.reorderItems(listId, NO_FILTER, ['E', 'D']);

  expect(await repository.read((reader) => reader.listSortPositions(listId))).toEqual([
    { id: 'E', sortIndex: 0 },
    { id: 'D', sortIndex: 1 },
  ]);
});

it('moves an item to the top of its list', async () => {
  const { actions, listTitles } = await createProjectStore();

  await actions.moveItemToTop('E');

  expect(await listTitles('project', 'backlog')).toEqual(['E', 'C', 'D']);
});

it('reorders the completed list in its descending display order', async () => {
  const { actions, listTitles } = await createProjectStore();
  await Promise.all(['C', 'D', 'E'].map(actions.completeItem));

  await actions.reorderItems({ lane: 'project', status: 'completed' }, NO_FILTER, ['D', 'E']);

  expect(await listTitles('project', 'completed')).toEqual(['D', 'E', 'C']);
});
