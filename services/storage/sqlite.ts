export type SqlValue = string | number | null;

export interface SqlStatement {
  sql: string;
  parameters: SqlValue[];
}

/** The subset of expo-sqlite's `SQLiteDatabase` that the app uses. */
export interface SqlConnection {
  execAsync: (sql: string) => Promise<void>;
  runAsync: (sql: string, parameters: SqlValue[]) => Promise<unknown>;
  getAllAsync: <Row>(sql: string, parameters: SqlValue[]) => Promise<Row[]>;
}

export interface SqlFileConnection extends Pick<SqlConnection, 'getAllAsync'> {
  closeAsync: () => Promise<void>;
}

export interface Sqlite {
  /** Opens the app's database, and creates it if it does not exist. */
  openDatabase: () => Promise<SqlConnection>;
  /** Opens a copy of a database file in memory. Queries fail if its header asks for a write-ahead log. */
  deserializeDatabase: (bytes: Uint8Array) => Promise<SqlFileConnection>;
}
