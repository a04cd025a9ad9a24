import type { Sample } from '@/lib/workout/types';

import type { Database } from './Database';
import { WORKOUT_KEY_SQL } from './workouts';

/** Bounds the memory that SQLite needs to compile one statement. */
const MAX_INSERT_ROW_COUNT = 2000;
/** SQLite stores -128 to 127 in one byte, so every heart rate fits in one after subtracting this. */
const HR_OFFSET = 128;

/** A sample as its integer columns. Rows cross the native bridge as one JSON text, which is far faster than one object each. */
export type SampleRow = [
  t: number,
  speedMmps: number | null,
  inclinePermille: number | null,
  distanceCm: number | null,
  kcal: number | null,
  hr: number | null,
  gap: number,
];

function encodeScaled(value: number | null, scale: number): number | null {
  return value === null ? null : Math.round(value * scale);
}

function decodeScaled(value: number | null, scale: number): number | null {
  return value === null ? null : value / scale;
}

function encodeSampleRow({ t, speedMps, inclinePct, distanceM, kcal, hr, gap }: Sample): SampleRow {
  return [
    t,
    encodeScaled(speedMps, 1000),
    encodeScaled(inclinePct, 10),
    encodeScaled(distanceM, 100),
    kcal,
    hr,
    Number(gap),
  ];
}

export function decodeSampleRow(row: SampleRow): Sample {
  return {
    t: row[0],
    speedMps: decodeScaled(row[1], 1000),
    inclinePct: decodeScaled(row[2], 10),
    distanceM: decodeScaled(row[3], 100),
    kcal: row[4],
    hr: row[5],
    gap: row[6] === 1,
  };
}

/** Idempotent, so that a write whose result is unknown can be repeated. */
export async function insertSamples(database: Database, workoutId: string, samples: readonly Sample[]): Promise<void> {
  for (let index = 0; index < samples.length; index += MAX_INSERT_ROW_COUNT) {
    // Rows hold only numbers and nulls, whose JSON is valid SQL. Literals insert over twice as fast as json_each.
    const rowsJson = JSON.stringify(samples.slice(index, index + MAX_INSERT_ROW_COUNT).map(encodeSampleRow));
    const rowsSql = `(${rowsJson.slice(2, -2).replaceAll('],[', '),(')})`;
    await database.runAsync(
      `INSERT OR REPLACE INTO samples SELECT ${WORKOUT_KEY_SQL}, column1, column2, column3, column4, column5,
         column6 - ${HR_OFFSET}, column7 FROM (VALUES ${rowsSql})`,
      [workoutId],
    );
  }
}

export async function getSampleRows(database: Database, workoutId: string): Promise<SampleRow[]> {
  const [{ sampleRows }] = await database.getAllAsync<{ sampleRows: string }>(
    `SELECT json_group_array(json_array(t, speedMmps, inclinePermille, distanceCm, kcal, offsetHr + ${HR_OFFSET}, gap))
       AS sampleRows
     FROM (SELECT * FROM samples WHERE workoutKey = ${WORKOUT_KEY_SQL} ORDER BY t)`,
    [workoutId],
  );
  return JSON.parse(sampleRows);
}

export async function getSamples(database: Database, workoutId: string): Promise<Sample[]> {
  return (await getSampleRows(database, workoutId)).map(decodeSampleRow);
}

/** The `t` of the workout's last stored sample, or 0. */
export async function getRecordedSec(database: Database, workoutId: string): Promise<number> {
  const [{ t }] = await database.getAllAsync<{ t: number | null }>(
    `SELECT MAX(t) AS t FROM samples WHERE workoutKey = ${WORKOUT_KEY_SQL}`,
    [workoutId],
  );
  return t ?? 0;
}
