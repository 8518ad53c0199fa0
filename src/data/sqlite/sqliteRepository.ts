import type { Repository, RepositoryReader } from '../repository';
import { runTransaction, type ConnectionLock, type SqlConnection } from './connection';
import { createEntityReader } from './entityReader';
import { createItemReader } from './itemReader';
import { createSummaryReader } from './summaryReader';
import { createWriter } from './writer';

function createReader(connection: SqlConnection): RepositoryReader {
  return { ...createEntityReader(connection), ...createItemReader(connection), ...createSummaryReader(connection) };
}

export function createSqliteRepository(runLocked: ConnectionLock): Repository {
  return {
    read: (callback) => runLocked((connection) => callback(createReader(connection))),
    write: (callback) =>
      runLocked((connection) =>
        runTransaction(connection, () => callback({ ...createReader(connection), ...createWriter(connection) })),
      ),
  };
}
