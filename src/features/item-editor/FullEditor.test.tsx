import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';
import {
  act,
  fireEvent,
  flushUpdates,
  getField,
  pressControl,
  pressReturn,
  renderApp,
  screen,
  typeText,
} from '@test/renderApp';

function openEditor(lane, options?) {
  return renderApp('/items/A/edit', { seed: ({ addItem }) => addItem(lane, 'A', { id: 'A', ...options }) });
}

async function saveAndReadData(app) {
  await pressControl('Save');
  return app.readData();
}

const listTexts = ({ checklistEntries }) =>
  checklistEntries.toSorted((left, right) => left.sortIndex - right.sortIndex).map(({ text }) => text);

async function pickWithDevicePicker(date) {
  if (Platform.OS === 'ios') {
    fireEvent(screen.UNSAFE_getByType('DateTimePicker'), 'valueChange', {}, date);
    return pressControl('Done');
  }
  await pressControl('Pick a date');
  act(() => DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, date));
  await flushUpdates();
}

describe('checklist', () => {
  it('saves the text that is still in the Add step field', async () => {
    const app = await openEditor('obligation');

    await typeText('Add step', 'Post it');

    expect(listTexts(await saveAndReadData(app))).toEqual(['Post it']);
  });

  it('makes a step of each pasted line', async () => {
    await openEditor('project');

    await typeText('Add step', '- One\n- Two');

    expect(getField('Step 2')).toHaveDisplayValue('Two');
  });

  it('inserts the next step on Return', async () => {
    const app = await openEditor('project', { checklistEntries: [['One'], ['Three']] });

    await pressReturn('Step 1');
    await typeText('Step 2', 'Two');

    expect(listTexts(await saveAndReadData(app))).toEqual(['One', 'Two', 'Three']);
  });

  it.each([
    ['One', 'Two'],
    ['Two', 'One'],
  ])('deletes the removed step %s', async (removedText, remainingText) => {
    const app = await openEditor('project', { checklistEntries: [['One'], ['Two']] });

    await pressControl(`Remove ${removedText}`);

    expect(listTexts(await saveAndReadData(app))).toEqual([remainingText]);
  });
});

describe('records', () => {
  it('keeps the logs that are older than those in the form', async () => {
    const app = await openEditor('project', {
      activityLogs: Array.from({ length: 15 }, (_, index) => [`Log ${index}`, index]),
    });
    const expected = (await app.readData()).activityLogs;

    await typeText('Add objective', 'Done by Easter');

    expect(await saveAndReadData(app)).toMatchObject({
      items: [{ objectives: ['Done by Easter'] }],
      activityLogs: expected,
    });
  });

  it.each([
    ['project', 'Add log entry', 'What did you get done?', { activityLogs: [{ text: '12', date: '2027-01-09' }] }],
    ['project', 'Add a learning or achievement', 'What’s worth keeping?', { learnings: [{ text: '12' }] }],
    ['monitor', 'Add entry', 'Value', { monitorEntries: [{ value: 12 }] }],
  ])('saves a %s with the record from "%s"', async (lane, buttonName, label, expected) => {
    const app = await openEditor(lane);
    await pressControl(buttonName);
    await typeText(label, '12');

    await pressControl('Save');

    expect(await saveAndReadData(app)).toMatchObject(expected);
  });
});

describe('dates', () => {
  it('reads the UTC fields of the device picker’s value', async () => {
    const app = await openEditor('obligation');
    await pressControl('Due date');

    await pickWithDevicePicker(new Date('2027-07-01T23:30:00Z'));

    expect((await saveAndReadData(app)).items).toMatchObject([{ dueDate: '2027-07-01' }]);
  });

  it.each([
    ['Tomorrow', '2027-01-10'],
    ['Clear date', null],
  ])('applies "%s" to the planned date', async (buttonName, plannedDate) => {
    const app = await openEditor('leisure', { plannedDate: '2027-02-01' });
    await pressControl(/^Planned date/);

    await pressControl(buttonName);

    expect((await saveAndReadData(app)).items).toMatchObject([{ plannedDate }]);
  });
});

it('disables Save while the period is out of range', async () => {
  await openEditor('monitor');

  await typeText('Check every', '400');

  expect(screen.getByText('Enter a whole number from 1 to 365.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

it('leaves the item unchanged after a confirmed Cancel', async () => {
  const app = await openEditor('leisure');
  await typeText('Title', 'Changed');

  await pressControl('Cancel');
  await pressControl('Discard');

  expect(screen).toHavePathname('/');
  expect(await app.listTitles('leisure', 'backlog')).toEqual(['A']);
});

it('closes without confirmation when nothing changed', async () => {
  await openEditor('project', { objectives: ['Done'], checklistEntries: [['One']], activityLogs: [['Log', 1]] });

  await pressControl('Cancel');

  expect(screen).toHavePathname('/');
});
