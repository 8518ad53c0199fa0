import initSqlJs from 'sql.js';

/** Real SQLite behind the app's SqlConnection type. It records each statement and can fail a chosen one. */
export async function createSqlConnection(fileBytes?: Uint8Array) {
  const { Database } = await initSqlJs();
  const database = new Database(fileBytes);

  function selectRows(sql, parameters = []) {
    const statement = database.prepare(sql, parameters);
    try {
      const rows = [];
      while (statement.step()) rows.push(statement.getAsObject());
      return rows;
    } finally {
      statement.free();
    }
  }

  async function runStatement(sql, parameters, execute) {
    const record = { sql, parameters, rowCount: 0 };
    connection.statements.push(record);
    await connection.beforeStatement(sql);
    const rows = execute();
    record.rowCount = rows?.length ?? 0;
    return rows;
  }

  const connection = {
    statements: [],
    /** Replace it to delay a statement, or to fail it by throwing. */
    beforeStatement: (_sql: string): unknown => undefined,
    isClosed: false,
    selectRows,
    exportFile: () => database.export(),

    execAsync: (sql) => runStatement(sql, [], () => void database.exec(sql)),
    runAsync: (sql, parameters) => runStatement(sql, parameters, () => void database.run(sql, parameters)),
    getAllAsync: (sql, parameters) => runStatement(sql, parameters, () => selectRows(sql, parameters)),
    async closeAsync() {
      connection.isClosed = true;
    },
  };
  return connection;
}

export function failStatements(connection, pattern: RegExp) {
  connection.beforeStatement = (sql) => {
    if (pattern.test(sql)) throw new Error(`Injected failure for pattern=${pattern}`);
  };
}

/** Returns every row of every table. */
export function dumpTables(connection) {
  const tables = connection.selectRows("SELECT name FROM sqlite_schema WHERE type = 'table'");
  return Object.fromEntries(
    tables.map(({ name }) => [name, connection.selectRows(`SELECT * FROM ${name} ORDER BY rowid`)]),
  );
}
