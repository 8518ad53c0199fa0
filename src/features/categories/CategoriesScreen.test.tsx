import { categoriesQuery } from '@/state/queries/settingsQueries';
import { pressControl, renderApp, runAccessibilityAction, screen, typeText } from '@test/renderApp';

const listNames = async (app) => (await app.loadQuery(categoriesQuery)).map(({ name }) => name);

it.each([
  ['New', ['Books', 'Films', 'Outdoors', 'Games']],
  ['Films', ['Books', 'Games', 'Outdoors']],
])('stores the name that is entered after pressing %s', async (buttonName, expected) => {
  const app = await renderApp('/settings/categories');
  await pressControl(buttonName);
  await typeText('Name', 'Games');

  await pressControl('Save');

  expect(await listNames(app)).toEqual(expected);
});

it('shows an inline error for a duplicate name', async () => {
  await renderApp('/settings/categories');
  await pressControl('New');

  await typeText('Name', ' books');

  expect(screen.getByText('You already have a category with that name.')).toBeOnTheScreen();
});

it('reorders the categories', async () => {
  const app = await renderApp('/settings/categories');

  await runAccessibilityAction('Reorder Books', 'Move down');

  expect(await listNames(app)).toEqual(['Films', 'Books', 'Outdoors']);
});
