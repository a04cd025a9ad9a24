import {
  type ExportKey,
  type ExportRecord,
  MAX_AUTOMATIC_ATTEMPT_COUNT,
  type SyncDestination,
} from '@/lib/export/types';

import type { Database, SqlValue } from './Database';

export type ExportUpdate = Partial<Omit<ExportRecord, keyof ExportKey>>;

type ExportRow = Omit<ExportRecord, 'idempotencyKeys'> & { idempotencyKeys: string };

const KEY_SQL = 'workoutId = ? AND destination = ?';

function encodeValues(fields: Partial<ExportRecord>): SqlValue[] {
  return Object.values(fields).map((value) => {
    if (Array.isArray(value)) return JSON.stringify(value);
    return typeof value === 'boolean' ? Number(value) : value;
  });
}

async function selectRecords(database: Database, conditionSql: string, values: SqlValue[]): Promise<ExportRecord[]> {
  const rows = await database.getAllAsync<ExportRow>(`SELECT * FROM exportRecords WHERE ${conditionSql}`, values);
  return rows.map((row) => ({
    ...row,
    idempotencyKeys: JSON.parse(row.idempotencyKeys) as string[],
    isAutoSync: Boolean(row.isAutoSync),
    isManualAttempt: Boolean(row.isManualAttempt),
  }));
}

export function getExportRecords(database: Database, workoutId: string): Promise<ExportRecord[]> {
  return selectRecords(database, 'workoutId = ?', [workoutId]);
}

export async function getExportRecord(database: Database, key: ExportKey): Promise<ExportRecord | undefined> {
  return (await selectRecords(database, KEY_SQL, [key.workoutId, key.destination]))[0];
}

/** The runner's own requests come first. */
export function getPendingExports(database: Database, destination: SyncDestination): Promise<ExportRecord[]> {
  return selectRecords(database, "status = 'pending' AND destination = ? ORDER BY isManualAttempt DESC, attemptedAt", [
    destination,
  ]);
}

/** Does nothing if the record exists, or if its workout is deleted or unfinished. */
export async function insertExportRecord(
  database: Database,
  record: ExportKey & ExportUpdate & Pick<ExportRecord, 'status' | 'isAutoSync'>,
): Promise<void> {
  const columns = Object.keys(record);
  await database.runAsync(
    `INSERT INTO exportRecords (${columns.join()}) SELECT ${columns.map(() => '?').join()}
      FROM workouts WHERE id = ? AND state = 'completed' ON CONFLICT DO NOTHING`,
    [...encodeValues(record), record.workoutId],
  );
}

/** Does nothing if `record` has been cancelled or replaced since it was read. */
export async function updateExportRecord(
  database: Database,
  record: ExportRecord,
  update: ExportUpdate,
): Promise<void> {
  const assignments = Object.keys(update).map((column) => `${column} = ?`);
  await database.runAsync(`UPDATE exportRecords SET ${assignments.join()} WHERE ${KEY_SQL} AND requestId = ?`, [
    ...encodeValues(update),
    record.workoutId,
    record.destination,
    record.requestId,
  ]);
}

export async function requeueFailedExports(database: Database): Promise<void> {
  await database.runAsync(
    `UPDATE exportRecords SET status = 'pending', error = NULL
      WHERE status = 'failed' AND destination <> 'fit' AND automaticAttemptCount < ?`,
    [MAX_AUTOMATIC_ATTEMPT_COUNT],
  );
}

/** A record with a `remoteId` stays: the service has the file, and the id prevents a second upload. */
export async function deleteUnsentExports(
  database: Database,
  destination: SyncDestination,
  scope: 'all' | 'autoSync',
): Promise<void> {
  await database.runAsync(
    `DELETE FROM exportRecords
      WHERE status IN ('pending', 'failed') AND destination = ? AND remoteId IS NULL AND (isAutoSync OR ? = 'all')`,
    [destination, scope],
  );
}
