import { computeMonthRange } from '@/lib/format/dates';
import type { Workout } from '@/lib/workout/types';

import type { Database } from './Database';
import { decodeWorkoutRow, type WorkoutRow } from './workouts';

const MAX_UTC_OFFSET_MS = 18 * 3_600_000;

/** A position in the `workoutsByStart` index. `workoutKey` orders workouts with the same `startedAt`. */
export interface HistoryCursor {
  startedAt: number;
  workoutKey: number;
}

export interface HistoryPage {
  workouts: Workout[];
  nextCursor: HistoryCursor | null;
}

export interface MonthTotals {
  workoutCount: number;
  distanceM: number;
}

export const FIRST_PAGE_CURSOR: HistoryCursor = { startedAt: Number.MAX_SAFE_INTEGER, workoutKey: 0 };

/** The completed workouts before `cursor`, newest first. */
export async function getHistoryPage(
  database: Database,
  cursor: HistoryCursor,
  pageSize: number,
): Promise<HistoryPage> {
  const rows = await database.getAllAsync<WorkoutRow & HistoryCursor>(
    `SELECT * FROM workouts WHERE state = 'completed' AND (startedAt, workoutKey) < (?, ?)
     ORDER BY startedAt DESC, workoutKey DESC LIMIT ?`,
    [cursor.startedAt, cursor.workoutKey, pageSize + 1],
  );
  const lastRow = rows[pageSize - 1];
  return {
    workouts: rows.slice(0, pageSize).map(decodeWorkoutRow),
    nextCursor: rows.length > pageSize ? { startedAt: lastRow.startedAt, workoutKey: lastRow.workoutKey } : null,
  };
}

export async function getMonthTotals(database: Database, monthKey: string): Promise<MonthTotals> {
  const { startMs, endMs } = computeMonthRange(monthKey);
  // The first range bounds the index search; the second applies each workout's own UTC offset.
  const [totals] = await database.getAllAsync<MonthTotals>(
    `SELECT count(*) AS workoutCount, total(distanceM) AS distanceM FROM workouts
     WHERE state = 'completed' AND startedAt BETWEEN ? AND ? AND startedAt + utcOffsetSec * 1000 BETWEEN ? AND ?`,
    [startMs - MAX_UTC_OFFSET_MS, endMs + MAX_UTC_OFFSET_MS, startMs, endMs - 1],
  );
  return totals;
}
