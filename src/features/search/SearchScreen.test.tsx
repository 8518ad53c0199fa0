import { getField, pressControl, renderApp, screen, typeText } from '@test/renderApp';

function seed({ addItem, addDocument }) {
  addItem('leisure', 'Try the new Café');
  addDocument('Outline', 'The letter is found', { id: 'outline' });
}

it('highlights the match in a result', async () => {
  await renderApp('/search', { seed });

  await typeText('Search', 'cafe');

  expect(screen.getByTestId('search-highlight')).toHaveTextContent('Café');
});

it('opens a document that matches in its body', async () => {
  await renderApp('/search', { seed });
  await typeText('Search', 'letter');

  await pressControl('Outline');

  expect(screen).toHavePathname('/documents/outline');
});

it('says when nothing matches', async () => {
  await renderApp('/search', { seed });

  await typeText('Search', 'zebra');

  expect(screen.getByText('Nothing found')).toBeOnTheScreen();
});

it('shows typed text while the query is pending', async () => {
  const app = await renderApp('/search', { seed });
  app.connection.beforeStatement = () => new Promise(() => undefined);

  await typeText('Search', 'cafe');

  expect(getField('Search')).toHaveDisplayValue('cafe');
});
