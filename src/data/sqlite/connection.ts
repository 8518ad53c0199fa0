import { Mutex } from 'async-mutex';

export type SqlParameter = string | number | null;

/** The subset of expo-sqlite's `SQLiteDatabase` that the app uses. */
export type SqlConnection = {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: SqlParameter[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, parameters: SqlParameter[]): Promise<Row[]>;
  closeAsync(): Promise<void>;
};

/** Runs `callback` with exclusive access to the connection. */
export type ConnectionLock = <Result>(callback: (connection: SqlConnection) => Promise<Result>) => Promise<Result>;

/** The value of `LIMIT ?` that returns all rows. */
export const NO_LIMIT = -1;

/** A subquery over one parameter that holds a JSON array. It keeps the SQL text independent of the array length. */
export const ARRAY_PARAMETER = '(SELECT value FROM json_each(?))';

export function createConnectionLock(connection: SqlConnection): ConnectionLock {
  const mutex = new Mutex();
  return (callback) => mutex.runExclusive(() => callback(connection));
}

/**
 * Replaces expo-sqlite's transaction helpers. One of them opens a second connection without foreign keys, and the
 * other interleaves concurrent callers.
 */
export async function runTransaction<Result>(
  connection: SqlConnection,
  callback: () => Promise<Result>,
): Promise<Result> {
  await connection.execAsync('BEGIN IMMEDIATE');
  try {
    const result = await callback();
    await connection.execAsync('COMMIT');
    return result;
  } catch (error) {
    // After SQLITE_FULL the transaction may already be rolled back. The ROLLBACK error must not replace `error`.
    await connection.execAsync('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

/** Runs a query that always returns exactly one row. */
export async function selectRow<Row>(
  connection: SqlConnection,
  sql: string,
  parameters: SqlParameter[] = [],
): Promise<Row> {
  const [row] = await connection.getAllAsync<Row>(sql, parameters);
  if (row === undefined) throw new Error(`Expected one row, got none: ${sql}`);
  return row;
}

/** Runs a query with one result column. Returns the value of the first row, or null when there are no rows. */
export async function selectScalar<Value>(
  connection: SqlConnection,
  sql: string,
  parameters: SqlParameter[] = [],
): Promise<Value> {
  const { value } = await selectRow<{ value: Value }>(connection, `SELECT (${sql}) AS value`, parameters);
  return value;
}
