import type { Repository } from './repository';
import { createConnectionLock, type SqlConnection } from './sqlite/connection';
import { createInsights, type Insights } from './sqlite/insights';
import { migrateDatabase } from './sqlite/migrations';
import { createSearch, type Search } from './sqlite/search';
import { createSqliteRepository } from './sqlite/sqliteRepository';

export type AppStorage = { repository: Repository; search: Search; insights: Insights };

/** They must run outside a transaction. A cache of up to 32 MB holds the pages that a search or a restore revisits. */
const CONNECTION_PRAGMAS = `
  PRAGMA journal_mode = WAL;
  PRAGMA foreign_keys = ON;
  PRAGMA temp_store = MEMORY;
  PRAGMA cache_size = -32000`;

/** Configures and migrates `connection`. On failure it closes the connection and leaves the file as it is. */
export async function initializeStorage(connection: SqlConnection): Promise<AppStorage> {
  try {
    await connection.execAsync(CONNECTION_PRAGMAS);
    await migrateDatabase(connection);
  } catch (error) {
    await connection.closeAsync().catch(() => undefined);
    throw error;
  }
  const runLocked = createConnectionLock(connection);
  return {
    repository: createSqliteRepository(runLocked),
    search: createSearch(runLocked),
    insights: createInsights(runLocked),
  };
}
