import { readFixture } from '@test/builders';
import { createSqlConnection, dumpTables } from '@test/sqlConnection';
import { parseExport } from '../backup/exportFile';
import { readDataset } from '../dataset';
import { initializeStorage } from '../storage';
import { migrateDatabase, MigrationError, UnsupportedSchemaError } from './migrations';

const FIRST_SCRIPT = 'CREATE TABLE first (id)';

it('applies only the scripts after the stored version', async () => {
  const connection = await createSqlConnection();
  await migrateDatabase(connection, [FIRST_SCRIPT]);

  await migrateDatabase(connection, [FIRST_SCRIPT, 'INSERT INTO first VALUES (1)']);

  expect(dumpTables(connection)).toEqual({ first: [{ id: 1 }] });
});

it('rolls back every pending script when one fails', async () => {
  const connection = await createSqlConnection();

  await expect(migrateDatabase(connection, [FIRST_SCRIPT, 'NOT SQL'])).rejects.toThrow(MigrationError);

  expect(dumpTables(connection)).toEqual({});
});

it('rejects a newer schema without changing its data', async () => {
  const connection = await createSqlConnection(readFixture('version-1.sqlite'));
  await connection.execAsync('PRAGMA user_version = 99');
  const expected = dumpTables(connection);

  await expect(initializeStorage(connection)).rejects.toThrow(UnsupportedSchemaError);

  expect(dumpTables(connection)).toEqual(expected);
});

describe('the frozen version 1 database', () => {
  it('has rows in every table', async () => {
    const tables = dumpTables(await createSqlConnection(readFixture('version-1.sqlite')));

    expect(Object.keys(tables).filter((name) => tables[name].length === 0)).toEqual([]);
  });

  it('opens with the data of the frozen export', async () => {
    const { repository } = await initializeStorage(await createSqlConnection(readFixture('version-1.sqlite')));

    expect(await repository.read(readDataset)).toEqual(parseExport(String(readFixture('version-1.json'))).dataset);
  });

  it('migrates to the schema of a fresh install', async () => {
    const [migrated, fresh] = await Promise.all([
      createSqlConnection(readFixture('version-1.sqlite')),
      createSqlConnection(),
    ]);
    const readSchema = (connection) => connection.selectRows('SELECT sql FROM sqlite_schema ORDER BY name');

    await Promise.all([migrated, fresh].map(initializeStorage));

    expect(readSchema(migrated)).toEqual(readSchema(fresh));
  });
});
