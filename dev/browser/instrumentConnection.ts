import type { SqlConnection } from '@/data/sqlite/connection';

declare global {
  interface Window {
    /** Read by the benchmark. */
    sqlCounters: { statementCount: number; rowCount: number; pendingCount: number };
    /** Set by browser tests. A statement that matches `pattern` rejects, or never settles. */
    sqlFault?: { pattern: string; mode: 'reject' | 'hang' };
  }
}

export function instrumentConnection(connection: SqlConnection): SqlConnection {
  const counters = { statementCount: 0, rowCount: 0, pendingCount: 0 };
  window.sqlCounters = counters;

  async function runStatement<Result>(sql: string, execute: () => Promise<Result>): Promise<Result> {
    const fault = window.sqlFault;
    if (fault && new RegExp(fault.pattern).test(sql)) {
      if (fault.mode === 'hang') return new Promise(() => undefined);
      throw new Error(`Injected failure for pattern=${fault.pattern}`);
    }
    counters.statementCount += 1;
    counters.pendingCount += 1;
    const result = await execute().finally(() => {
      counters.pendingCount -= 1;
    });
    if (Array.isArray(result)) counters.rowCount += result.length;
    return result;
  }

  return {
    execAsync: (sql) => runStatement(sql, () => connection.execAsync(sql)),
    runAsync: (sql, parameters) => runStatement(sql, () => connection.runAsync(sql, parameters)),
    getAllAsync: (sql, parameters) => runStatement(sql, () => connection.getAllAsync(sql, parameters)),
    closeAsync: () => connection.closeAsync(),
  };
}
