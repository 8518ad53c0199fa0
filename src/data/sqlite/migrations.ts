import { runTransaction, selectRow, type SqlConnection } from './connection';
import { SCHEMA_VERSION_1 } from './schemaVersion1';

/** The script at index N migrates `user_version` N to N + 1. Append only: a released script never changes. */
const MIGRATION_SCRIPTS = [SCHEMA_VERSION_1];

export class UnsupportedSchemaError extends Error {
  constructor(schemaVersion: number, supportedVersion: number) {
    super(`user_version must not exceed ${supportedVersion}, got ${schemaVersion}`);
    this.name = 'UnsupportedSchemaError';
  }
}

export class MigrationError extends Error {
  constructor(fromVersion: number, toVersion: number, cause: unknown) {
    super(`Migration from user_version=${fromVersion} to user_version=${toVersion} failed`, { cause });
    this.name = 'MigrationError';
  }
}

/** Applies all pending scripts in one transaction, so a failure leaves the database at its previous version. */
export async function migrateDatabase(connection: SqlConnection, scripts: string[] = MIGRATION_SCRIPTS): Promise<void> {
  const { user_version: schemaVersion } = await selectRow<{ user_version: number }>(connection, 'PRAGMA user_version');
  if (schemaVersion > scripts.length) throw new UnsupportedSchemaError(schemaVersion, scripts.length);
  if (schemaVersion === scripts.length) return;

  try {
    await runTransaction(connection, async () => {
      for (const script of scripts.slice(schemaVersion)) await connection.execAsync(script);
      await connection.execAsync(`PRAGMA user_version = ${scripts.length}`);
    });
  } catch (error) {
    throw new MigrationError(schemaVersion, scripts.length, error);
  }
}
