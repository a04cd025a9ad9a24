import { createTaskQueue } from '@/lib/async/createTaskQueue';

import type { Database, SqlValue } from './Database';
import { MIGRATIONS } from './migrations';

export class NewerDatabaseError extends Error {
  constructor(version: number) {
    super(`user_version must be at most ${MIGRATIONS.length}, got ${version}`);
  }
}

async function executeTransaction<Result>(
  connection: Database,
  task: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  try {
    await connection.execAsync('BEGIN IMMEDIATE');
    const result = await task(connection);
    await connection.execAsync('COMMIT');
    return result;
  } catch (error) {
    // After a full disk or an I/O error SQLite may have rolled back already, and then ROLLBACK fails.
    await connection.execAsync('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

async function migrateSchema(connection: Database): Promise<void> {
  const [{ user_version: version }] = await connection.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  if (version > MIGRATIONS.length) throw new NewerDatabaseError(version);
  for (let index = version; index < MIGRATIONS.length; index += 1) {
    await executeTransaction(connection, () =>
      connection.execAsync(`${MIGRATIONS[index]} PRAGMA user_version = ${index + 1};`),
    );
  }
}

/**
 * One connection behind one queue. expo-sqlite's own transactions include concurrent statements,
 * and an overlapping one rolls back the first.
 */
export class DatabaseClient implements Database {
  private readonly enqueueTask = createTaskQueue();
  private connection: Database | undefined;
  private isMigrated = false;

  constructor(private readonly openDatabase: () => Promise<Database>) {}

  execAsync(sql: string): Promise<void> {
    return this.runExclusive((connection) => connection.execAsync(sql));
  }

  runAsync(sql: string, parameters: SqlValue[]): Promise<{ changes: number }> {
    return this.runExclusive((connection) => connection.runAsync(sql, parameters));
  }

  getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]> {
    return this.runExclusive((connection) => connection.getAllAsync<Row>(sql, parameters));
  }

  /** `task` must use `transaction`: a call on this client would wait for the task to end. */
  runTransaction<Result>(task: (transaction: Database) => Promise<Result>): Promise<Result> {
    return this.runExclusive((connection) => executeTransaction(connection, task));
  }

  /** The first call opens and migrates the database. After a failure the next call tries again. */
  private runExclusive<Result>(task: (connection: Database) => Promise<Result>): Promise<Result> {
    return this.enqueueTask(async () => {
      this.connection ??= await this.openDatabase();
      if (!this.isMigrated) {
        await this.connection.execAsync(
          'PRAGMA busy_timeout = 5000; PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON;',
        );
        await migrateSchema(this.connection);
        this.isMigrated = true;
      }
      return task(this.connection);
    });
  }
}
