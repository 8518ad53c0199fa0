import {
  fireEvent,
  flushUpdates,
  getField,
  pressControl,
  pressReturn,
  renderApp,
  runAccessibilityAction,
  screen,
  typeText,
} from '@test/renderApp';
import { failStatements } from '@test/sqlConnection';

function openDetail(lane, itemOptions?, options?) {
  return renderApp('/items/A', { seed: ({ addItem }) => addItem(lane, 'A', { id: 'A', ...itemOptions }), ...options });
}

it.each([
  [{ status: 'backlog' }, ['Activate', 'Complete']],
  [{ status: 'active' }, ['Move to backlog', 'Complete']],
  [{ completedDaysAgo: 1 }, ['Reopen']],
])('offers the status buttons that fit %j', async (itemOptions, expected) => {
  await openDetail('leisure', itemOptions);

  const buttons = screen.getAllByRole('button', { name: /^(Activate|Move to backlog|Complete|Reopen)$/ });

  expect(buttons.map(({ props }) => props.accessibilityLabel)).toEqual(expected);
});

it('says that a missing item is gone', async () => {
  await renderApp('/items/missing');

  expect(screen.getByText('This item is gone')).toBeOnTheScreen();
});

describe('checklist', () => {
  it('announces a tapped entry as in progress before its write ends', async () => {
    const app = await openDetail('project', { checklistEntries: [['Measure']] });
    app.connection.beforeStatement = () => new Promise(() => undefined);

    await pressControl('Measure', 'checkbox');

    expect(screen.getByRole('checkbox', { name: 'Measure, in progress' })).toBePartiallyChecked();
  });

  it('adds an entry on Return', async () => {
    await openDetail('obligation');
    await typeText('Add step', 'Measure');

    await pressReturn('Add step');

    expect(screen.getByRole('checkbox', { name: 'Measure' })).not.toBeChecked();
  });

  it('keeps the typed entry when its write fails', async () => {
    const app = await openDetail('obligation', {}, { backend: 'fake' });
    await typeText('Add step', 'Measure');
    app.repository.failNextWrite();

    await pressReturn('Add step');

    expect(getField('Add step')).toHaveDisplayValue('Measure');
  });

  it('renames an entry from the menu of a long press', async () => {
    await openDetail('project', { checklistEntries: [['Measure', 'done']] });
    fireEvent(screen.getByRole('checkbox'), 'longPress');
    await flushUpdates();
    await pressControl('Edit');

    await typeText('Step', 'Measure twice');
    await pressControl('Save');

    expect(screen.getByRole('checkbox', { name: 'Measure twice' })).toBeChecked();
  });

  it('deletes an entry from the menu of its accessibility action', async () => {
    await openDetail('project', { checklistEntries: [['Measure']] });
    await runAccessibilityAction('Measure', 'Edit', 'checkbox');

    await pressControl('Delete');
    await pressControl('Delete');

    expect(screen.queryByText('Measure', { includeHiddenElements: true })).not.toBeOnTheScreen();
  });
});

describe('activity log', () => {
  it('dates a log with the day on which it is added', async () => {
    const app = await openDetail('project');
    await typeText('What did you get done?', 'Late session');
    app.clock.setTime('2027-01-10T00:10:00Z');
    await app.changeAppState('active');

    await pressControl('Add to log');

    expect((await app.readData()).activityLogs).toMatchObject([{ text: 'Late session', date: '2027-01-10' }]);
  });

  it('shows three logs, and all of them after Show all', async () => {
    await openDetail('project', { activityLogs: [1, 2, 3, 4].map((daysAgo) => [`Log ${daysAgo}`, daysAgo]) });
    expect(screen.getAllByText(/^Log \d/)).toHaveLength(3);

    await pressControl('Show all');

    expect(screen.getAllByText(/^Log \d/)).toHaveLength(4);
  });

  it('keeps the typed log when every statement fails', async () => {
    const app = await openDetail('project');
    await typeText('What did you get done?', 'Late session');
    failStatements(app.connection, /./);

    await pressControl('Add to log');

    expect(getField('What did you get done?')).toHaveDisplayValue('Late session');
  });

  it('needs confirmation to leave with an unsaved log', async () => {
    await openDetail('project');
    await typeText('What did you get done?', 'Half a thought');

    await pressControl('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

it.each([
  ['project', { activityLogs: [['Target', 1]] }, 'activityLogs'],
  ['project', { learnings: [['achievement', 'Target', 1]] }, 'learnings'],
  ['monitor', { monitorEntries: [[1, 1, 'Target']] }, 'monitorEntries'],
])('deletes a record of a %s with %j', async (lane, itemOptions, entityName) => {
  const app = await openDetail(lane, itemOptions);
  await pressControl(/Target/);

  await pressControl('Delete');
  await pressControl('Delete');

  expect((await app.readData())[entityName]).toEqual([]);
});

describe('monitor', () => {
  it('shows the change from the previous entry that has a value', async () => {
    await openDetail('monitor', {
      monitorEntries: [
        [73.1, 3],
        [null, 2],
        [72.6, 1],
      ],
    });

    expect(screen.getByRole('button', { name: '72.6' })).toHaveTextContent(/−0\.5$/);
  });

  it.each([
    [[[70, 1]], 'Chart of one value: 70 on 8 Jan 2027'],
    [
      [
        [70, 2],
        [70, 1],
      ],
      'Chart of 2 values, from 70 on 7 Jan 2027 to 70 on 8 Jan 2027',
    ],
  ])('summarises the chart of %j', async (monitorEntries, name) => {
    await openDetail('monitor', { monitorEntries });

    expect(screen.getByLabelText(name)).toBeOnTheScreen();
  });

  it('replaces the chart with a hint when no entry has a value', async () => {
    await openDetail('monitor', { monitorEntries: [[null, 1]] });

    expect(screen.getByText('No values yet')).toBeOnTheScreen();
  });

  it('charts older values when only recent entries lack a value', async () => {
    await openDetail('monitor', {
      monitorEntries: [
        [70, 200],
        [null, 1],
      ],
    });

    expect(screen.getByLabelText(/^Chart of one value/)).toBeOnTheScreen();
  });

  it('includes older entries in the range All', async () => {
    await openDetail('monitor', {
      monitorEntries: [
        [80, 500],
        [70, 1],
      ],
    });

    await pressControl('All', 'radio');

    expect(screen.getByLabelText(/^Chart of 2 values/)).toBeOnTheScreen();
  });

  it('asks for 1284 or 1.284 when the value is 1,284', async () => {
    await openDetail('monitor');
    await pressControl('Add entry');

    await typeText('Value', '1,284');

    expect(screen.getByText(/^Enter 1284 or 1\.284/)).toBeOnTheScreen();
  });

  it('keeps the value in de-DE when only the note is edited', async () => {
    const app = await openDetail('monitor', { monitorEntries: [[1234.567, 1]] }, { languageTag: 'de-DE' });
    await pressControl('1234,567');

    await typeText('Note', 'Abends');
    await pressControl('Save');

    expect((await app.readData()).monitorEntries).toMatchObject([{ value: 1234.567, note: 'Abends' }]);
  });
});
