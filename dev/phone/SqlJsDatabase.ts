import initSqlJs, { type Database as Connection, type SqlJsStatic } from 'sql.js';

import type { Database, SqlValue } from '@/lib/db/Database';

let sqlJsPromise: Promise<SqlJsStatic> | undefined;

/** Real SQLite, in memory, for Node. */
export class SqlJsDatabase implements Database {
  /** Runs before each statement. It may throw to fail the statement, or kill the app. */
  onStatement: ((sql: string) => void) | null = null;

  private constructor(readonly connection: Connection) {}

  static async openDatabase(fileBytes?: Uint8Array): Promise<SqlJsDatabase> {
    return new SqlJsDatabase(new (await (sqlJsPromise ??= initSqlJs())).Database(fileBytes));
  }

  async execAsync(sql: string): Promise<void> {
    this.onStatement?.(sql);
    this.connection.run(sql);
  }

  async runAsync(sql: string, parameters: SqlValue[]): Promise<{ changes: number }> {
    this.onStatement?.(sql);
    return { changes: this.connection.run(sql, parameters).getRowsModified() };
  }

  async getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]> {
    this.onStatement?.(sql);
    const statement = this.connection.prepare(sql, parameters);
    try {
      const rows: Row[] = [];
      while (statement.step()) rows.push(statement.getAsObject() as Row);
      return rows;
    } finally {
      statement.free();
    }
  }

  /** Discards an open transaction, as SQLite does after a crash. SAVEPOINT opens one if there is none. */
  discardOpenTransaction(): void {
    this.connection.run('SAVEPOINT crash; ROLLBACK');
  }
}
