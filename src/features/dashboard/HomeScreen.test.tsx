import { advanceTimers, flushUpdates, pressControl, renderApp, screen, typeText } from '@test/renderApp';

const renderPrimary = (options) =>
  renderApp('/', { seed: ({ addItem }) => addItem('project', 'Novel', { status: 'active', ...options }) });

it('counts a completion of today and not one of eight days ago', async () => {
  await renderApp('/', {
    seed: ({ addItem }) => [8, 0].map((completedDaysAgo) => addItem('obligation', 'Done', { completedDaysAgo })),
  });

  expect(screen.getByRole('button', { name: 'Obligations' })).toHaveTextContent(/1 finished/);
});

it('makes the first project of a fresh install the Primary', async () => {
  await renderApp();
  await pressControl('Add your first project');
  await typeText('Title', 'Novel');

  await pressControl('Save');

  expect(screen.getByRole('button', { name: 'Primary' })).toHaveTextContent(/NovelDay 1/);
});

it('shows the progress line beside the unchanged empty message', async () => {
  await renderPrimary({
    checklistEntries: [['One', 'done', 1]],
    activityLogs: [
      ['a', 1],
      ['b', 2],
    ],
  });

  expect(screen.getByText('Nothing finished this week yet.')).toBeOnTheScreen();
  expect(screen.getByText('1 step done · 2 log entries')).toBeOnTheScreen();
});

describe('next step', () => {
  it('advances when the entry in progress is tapped', async () => {
    await renderPrimary({ checklistEntries: [['One', 'in_progress'], ['Two']] });

    await pressControl('One, in progress', 'checkbox');

    expect(screen.getByRole('checkbox', { name: 'Two' })).toBeOnTheScreen();
  });

  it('clears the inactivity badge when it is tapped', async () => {
    await renderPrimary({ activatedDaysAgo: 16, checklistEntries: [['One']] });
    expect(screen.getByText('Quiet for 16 days')).toBeOnTheScreen();

    await pressControl('One', 'checkbox');

    expect(screen.queryByText(/^Quiet/)).not.toBeOnTheScreen();
  });

  it('is requested when the project has no checklist', async () => {
    await renderPrimary({});
    await pressControl('What’s the first step?');
    await typeText('Step', 'Outline');

    await pressControl('Save');

    expect(screen.getByRole('checkbox', { name: 'Outline' })).toBeOnTheScreen();
  });

  it('is replaced by Complete when every entry is done', async () => {
    await renderPrimary({ checklistEntries: [['One', 'done']] });

    expect(screen.getByRole('button', { name: 'Complete Novel' })).toBeOnTheScreen();
  });
});

describe('due items', () => {
  it('removes a monitor once an entry is logged', async () => {
    await renderApp('/', { seed: ({ addItem }) => addItem('monitor', 'Smoke alarm') });

    await pressControl('Log Smoke alarm');
    await pressControl('Save');

    expect(screen.queryByText('Smoke alarm', { includeHiddenElements: true })).not.toBeOnTheScreen();
  });

  it('lists the sixth obligation after Show all', async () => {
    await renderApp('/', {
      seed: ({ addItem, getDate }) =>
        [6, 5, 4, 3, 2, 1].map((daysAgo) => addItem('obligation', 'Late', { dueDate: getDate(daysAgo) })),
    });

    await pressControl('Show all');

    expect(screen.getAllByText('Late')).toHaveLength(6);
  });

  it.each([
    ['stays open across midnight', () => advanceTimers(5000)],
    ['resumes the next day', (app) => app.changeAppState('active')],
  ])('moves the badges on when the app %s', async (_, continueApp) => {
    const app = await renderApp('/', {
      seed: ({ addItem, getDate }) => addItem('obligation', 'Rent', { dueDate: getDate(0) }),
    });

    app.clock.setTime('2027-01-10T00:00:01Z');
    await continueApp(app);
    await flushUpdates();

    expect(screen.getByRole('button', { name: 'Rent' })).toHaveTextContent(/Overdue by 1 day/);
  });
});

it('offers a dismissed weekly review again a week later', async () => {
  const app = await renderPrimary({ activatedDaysAgo: 7 });
  await pressControl('Not this week');
  expect(screen.queryByText('Weekly review')).not.toBeOnTheScreen();

  app.clock.setTime('2027-01-16T08:00:00Z');
  await app.changeAppState('active');
  await flushUpdates();

  expect(screen.getByText('Weekly review')).toBeOnTheScreen();
});
