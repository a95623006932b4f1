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

export interface Sqlite {
  /** Opens the app's database, and creates it if it does not exist. */
  openDatabase: () => Promise<SqlConnection>;
}
