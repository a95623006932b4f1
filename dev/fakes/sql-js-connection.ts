import type { SqlConnection, SqlValue } from '@/services/storage/sqlite';
import type { Database } from 'sql.js';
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
