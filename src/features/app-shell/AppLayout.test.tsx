import { MigrationError, UnsupportedSchemaError } from '@/data/sqlite/migrations';
import { initializeStorage } from '@/data/storage';
import { readFixture, seedProjects } from '@test/builders';
import { createEnvironment } from '@test/environment';
import { launchApp, pressControl, renderApp, screen } from '@test/renderApp';
import { createSqlConnection } from '@test/sqlConnection';

describe('faults', () => {
  it.each([
    ['Twofold can’t open your data', new Error('SQLITE_CANTOPEN')],
    ['The update didn’t finish', new MigrationError(1, 2, null)],
    ['Twofold needs an update', new UnsupportedSchemaError(2, 1)],
  ])('shows "%s" until Retry succeeds', async (title, error) => {
    const environment = await createEnvironment();
    environment.services.openStorage.mockRejectedValueOnce(error);
    await launchApp(environment);
    expect(screen.getByText(title)).toBeOnTheScreen();

    await pressControl('Retry');

    expect(screen.getByText('Welcome to Twofold')).toBeOnTheScreen();
  });

  it('recovers from a render error without opening the database again', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
    const environment = await createEnvironment({ languageTag: 'not a language tag' });
    await launchApp(environment);
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
    consoleError.mockRestore();
    environment.services.getLocale = () => ({ languageTag: 'en-GB', firstWeekday: 1 });

    await pressControl('Retry');

    expect(screen.getByText('Welcome to Twofold')).toBeOnTheScreen();
    expect(environment.services.openStorage).toHaveBeenCalledTimes(1);
  });

  it.each(['/nowhere', '/lanes/unknown'])('leads from the unknown route %s to the dashboard', async (route) => {
    await renderApp(route);

    await pressControl('Go to the dashboard');

    expect(screen).toHavePathname('/');
  });
});

it('offers the draft of the frozen version 1 database', async () => {
  const environment = await createEnvironment();
  environment.services.openStorage.mockResolvedValue(
    await initializeStorage(await createSqlConnection(readFixture('version-1.sqlite'))),
  );

  await launchApp(environment);

  expect(screen.getByText(/Book the ferry/)).toBeOnTheScreen();
});

it.each([
  ['newItem', ['A'], 'Save'],
  ['search', ['A'], 'Find anything'],
  ['openPrimary', ['A'], 'Activity log'],
  ['openPrimary', [], '0 of 2 active'],
])('opens the launch shortcut %s with the active projects %j', async (shortcutId, active, expectedText) => {
  const environment = await createEnvironment({ seed: seedProjects({ active }) });
  environment.services.shortcuts.addListener.mockImplementationOnce((listener) => {
    listener(shortcutId);
    return () => undefined;
  });

  await launchApp(environment);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
