import { computeDayStartMs, computeMonthRange, DAY_MS, type DayRange, type Periods } from '@/lib/progress/calendar';
import { type LocalStart, MAX_UTC_OFFSET_SEC } from '@/lib/workout/localTime';
import type { Workout } from '@/lib/workout/types';
import { ZONE_COUNT } from '@/lib/workout/zones';

import type { Database } from './Database';
import { decodeWorkoutRow, type WorkoutRow } from './workouts';

const MAX_UTC_OFFSET_MS = MAX_UTC_OFFSET_SEC * 1000;
const ZONE_INDEXES = Array.from({ length: ZONE_COUNT + 1 }, (_, zoneIndex) => zoneIndex);

/** A position in the `workoutsByStart` index. `workoutKey` orders workouts with the same `startedAt`. */
interface HistoryCursor {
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

export interface PeriodTotals extends MonthTotals {
  startMs: number;
  durationSec: number;
  /** Null when the period has workouts and none of them has an incline. */
  elevationGainM: number | null;
  zoneDurationsSec: number[];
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

/** The first range bounds the index search; the second applies each workout's own UTC offset. */
const LOCAL_RANGE_SQL =
  "state = 'completed' AND startedAt BETWEEN ? AND ? AND startedAt + utcOffsetSec * 1000 BETWEEN ? AND ?";

function encodeLocalRange(startMs: number, endMs: number): number[] {
  return [startMs - MAX_UTC_OFFSET_MS, endMs + MAX_UTC_OFFSET_MS, startMs, endMs - 1];
}

export async function getMonthTotals(database: Database, monthKey: string): Promise<MonthTotals> {
  const { startMs, endMs } = computeMonthRange(monthKey);
  const [totals] = await database.getAllAsync<MonthTotals>(
    `SELECT count(*) AS workoutCount, total(distanceM) AS distanceM FROM workouts WHERE ${LOCAL_RANGE_SQL}`,
    encodeLocalRange(startMs, endMs),
  );
  return totals;
}

/** Newest first. */
export async function getDayWorkouts(database: Database, dayMs: number): Promise<Workout[]> {
  const rows = await database.getAllAsync<WorkoutRow>(
    `SELECT * FROM workouts WHERE ${LOCAL_RANGE_SQL} ORDER BY startedAt DESC`,
    encodeLocalRange(dayMs, dayMs + DAY_MS),
  );
  return rows.map(decodeWorkoutRow);
}

/** One entry a period, with or without workouts. */
export async function getPeriodTotals(
  database: Database,
  { startMs, periodMs, periodCount }: Periods,
): Promise<PeriodTotals[]> {
  const rows = await database.getAllAsync<Record<string, number>>(
    `SELECT CAST((startedAt + utcOffsetSec * 1000 - ?) / ? AS INTEGER) AS periodIndex, count(*) AS workoutCount,
       total(distanceM) AS distanceM, total(durationSec) AS durationSec,
       sum(elevationGainM) FILTER (WHERE hasIncline = 'true') AS elevationGainM,
       ${ZONE_INDEXES.map((zoneIndex) => `total(zoneDurationsSec ->> ${zoneIndex}) AS zone${zoneIndex}`).join()}
     FROM workouts WHERE ${LOCAL_RANGE_SQL} GROUP BY periodIndex`,
    [startMs, periodMs, ...encodeLocalRange(startMs, startMs + periodMs * periodCount)],
  );
  return Array.from({ length: periodCount }, (_, index) => {
    const row = rows.find(({ periodIndex }) => periodIndex === index) ?? {};
    const { workoutCount = 0, distanceM = 0, durationSec = 0, elevationGainM = 0 } = row;
    const zoneDurationsSec = ZONE_INDEXES.map((zoneIndex) => row[`zone${zoneIndex}`] ?? 0);
    return {
      startMs: startMs + index * periodMs,
      workoutCount,
      distanceM,
      durationSec,
      elevationGainM,
      zoneDurationsSec,
    };
  });
}

/** The local days of the first and the last workout, or null when there is none. */
export async function getRecordedDayRange(database: Database): Promise<DayRange | null> {
  // After a change of time zone, the workouts near each end of the index may have their local days out of order.
  const selectEnd = (aggregate: 'min' | 'max', comparison: string): string =>
    `SELECT startedAt, utcOffsetSec FROM workouts WHERE state = 'completed'
     AND startedAt ${comparison} (SELECT ${aggregate}(startedAt) FROM workouts WHERE state = 'completed') + ?`;
  const starts = await database.getAllAsync<LocalStart>(
    `${selectEnd('min', '<=')} UNION ALL ${selectEnd('max', '>=')}`,
    [2 * MAX_UTC_OFFSET_MS, -2 * MAX_UTC_OFFSET_MS],
  );
  const daysMs = starts.map(computeDayStartMs);
  return daysMs.length > 0 ? { firstDayMs: Math.min(...daysMs), lastDayMs: Math.max(...daysMs) } : null;
}
