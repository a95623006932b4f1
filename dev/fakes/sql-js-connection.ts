import type { SqlConnection, SqlFileConnection, SqlValue } from '@/services/storage/sqlite';
import type { Database, SqlJsStatic } from 'sql.js';

function selectRows<Row>(database: Database, sql: string, parameters: SqlValue[]): Row[] {
  const [{ columns, values } = { columns: [], values: [] }] = database.exec(sql, parameters);
  return values.map(
    (row) => Object.fromEntries(columns.map((column, index) => [column, row[index]])) as Row,
  );
}

export function createSqlJsConnection(database: Database): SqlConnection {
  return {
    execAsync: async (sql) => void database.exec(sql),
    runAsync: async (sql, parameters) => void database.run(sql, parameters),
    getAllAsync: async (sql, parameters) => selectRows(database, sql, parameters),
  };
}

const READ_VERSION_OFFSET = 19;
const WRITE_AHEAD_LOG_VERSION = 2;

/** Unlike sql.js, a phone's SQLite cannot read a deserialized file whose header asks for a write-ahead log. */
export function openSqlJsFile({ Database }: SqlJsStatic, bytes: Uint8Array): SqlFileConnection {
  if (bytes[READ_VERSION_OFFSET] === WRITE_AHEAD_LOG_VERSION)
    throw new Error('unable to open database file');
  const database = new Database(new Uint8Array(bytes));
  return { ...createSqlJsConnection(database), closeAsync: async () => database.close() };
}
