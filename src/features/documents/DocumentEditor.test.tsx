import { createFile } from '@test/builders';
import { advanceTimers, fireEvent, getField, pressControl, renderApp, screen, typeText } from '@test/renderApp';
import { failStatements } from '@test/sqlConnection';

const readDocuments = async (app) => (await app.readData()).documents;

function seed({ addItem, addDocument }) {
  addDocument('Outline', 'Text', { id: 'D', linkedItemId: addItem('project', 'Novel', { id: 'novel' }) });
}

describe('autosave', () => {
  it.each([
    ['while typing', () => advanceTimers(700)],
    ['on leaving', async () => fireEvent.press(screen.getByRole('button', { name: 'Back' }))],
    ['on going to the background', (app) => app.changeAppState('background')],
  ])('stores the text, titled by its first line, %s', async (_, triggerSave) => {
    const app = await renderApp('/documents/new');
    fireEvent.changeText(getField('Body'), '# Plan');
    await advanceTimers(10);

    await triggerSave(app);
    await advanceTimers(10);

    expect(await readDocuments(app)).toMatchObject([{ title: 'Plan', body: '# Plan' }]);
  });

  it('does not keep an untouched new document', async () => {
    const app = await renderApp('/documents/new');

    await pressControl('Back');

    expect(await readDocuments(app)).toEqual([]);
  });

  it('needs confirmation to leave when the text cannot be stored', async () => {
    const app = await renderApp('/documents/new');
    failStatements(app.connection, /INSERT/);
    await typeText('Body', 'Precious');

    await pressControl('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('shows the limit for a body of more than 500,000 characters', async () => {
    await renderApp('/documents/new');

    await typeText('Body', 'a'.repeat(500_001));

    expect(screen.getByText(/500,000 characters or fewer/)).toBeOnTheScreen();
  });
});

it('links a document that is started from an item', async () => {
  const app = await renderApp('/items/novel', { seed });
  await pressControl('New document');

  await typeText('Body', 'Notes');

  expect((await readDocuments(app))[1]).toMatchObject({ body: 'Notes', linkedItemId: 'novel' });
});

it('unlinks a document', async () => {
  const app = await renderApp('/documents/D', { seed });
  await pressControl('Novel');

  await pressControl('Unlink');

  expect(await readDocuments(app)).toMatchObject([{ linkedItemId: null }]);
});

it('formats the selected text', async () => {
  await renderApp('/documents/new');
  await typeText('Body', 'one two');
  fireEvent(getField('Body'), 'selectionChange', { nativeEvent: { selection: { start: 4, end: 7 } } });

  await pressControl('Bold');

  expect(getField('Body')).toHaveDisplayValue('one **two**');
});

it('deletes a document after confirmation', async () => {
  const app = await renderApp('/documents/D', { seed });
  await pressControl('More actions');
  await pressControl('Delete');

  await pressControl('Delete');

  expect(await readDocuments(app)).toEqual([]);
});

it('imports a text file as one document', async () => {
  const app = await renderApp('/documents');
  app.services.files.pickFile.mockResolvedValue(createFile('Packing list.txt', '\uFEFFBoots\r\nMap'));
  await pressControl('Import a document');

  await pressControl('Import');

  expect(await readDocuments(app)).toMatchObject([{ title: 'Packing list', body: 'Boots\nMap' }]);
});
