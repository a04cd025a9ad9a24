import assert from 'node:assert/strict';

import type { WorkoutData } from '@/lib/workout/types';

import { decodeFitFile } from './decodeFitFile';

function sumValues(values: (number | undefined)[]): number | undefined {
  return values.includes(undefined) ? undefined : values.reduce<number>((sum, value) => sum + Number(value), 0);
}

/** An expected null must be absent from the file. */
function assertClose(name: string, actual: number | undefined, expected: number | null, resolution = 0): void {
  const isClose =
    expected === null ? actual === undefined : Math.abs(Number(actual) - expected) <= resolution / 2 + 1e-6;
  if (!isClose) assert.fail(`${name} is ${actual}, expected ${expected}`);
}

/** Decodes `bytes` strictly, and checks the totals, the laps, the timer events and every record against `data`. */
export async function assertFitMatchesWorkout(bytes: Uint8Array, data: WorkoutData): Promise<void> {
  const { workout, points } = data;
  const { sessions: [session] = [], laps = [], records = [], events = [] } = await decodeFitFile(bytes);
  const getOffsetSec = (timestamp: unknown): number =>
    Number(new Date(timestamp as Date)) / 1000 - Math.floor(workout.startedAt / 1000);
  const hasDistance = points.some(({ speedMps, distanceM }) => speedMps !== null || distanceM > 0);
  const startSec = workout.correction?.keptRange?.startSec ?? 0;
  assertClose('session start_time', getOffsetSec(session.start_time), startSec);
  assertClose('first timer event', getOffsetSec(events[0].timestamp), startSec);
  const totals = [
    ['total_timer_time', workout.durationSec, 0],
    ['total_elapsed_time', (points.at(-1)?.t ?? 0) - startSec, 0],
    ['total_distance', hasDistance ? workout.distanceM : null, 0.01],
    ['total_calories', workout.kcal, 0],
    ['total_ascent', workout.hasIncline ? workout.elevationGainM : null, 1],
  ] as const;
  for (const [field, expected, resolution] of totals) {
    assertClose(`session ${field}`, session[field], expected, resolution);
    assertClose(`sum of lap ${field}`, sumValues(laps.map((lap) => lap[field])), session[field] ?? null);
  }
  assertClose('avg_heart_rate', session.avg_heart_rate, workout.avgHr);
  assertClose('max_heart_rate', session.max_heart_rate, workout.maxHr);
  assert.equal(laps.length, Math.max(1, data.laps.length));
  data.laps.forEach((lap, index) => {
    assertClose(`lap ${index} total_timer_time`, laps[index].total_timer_time, lap.durationSec);
    assertClose(`lap ${index} total_distance`, laps[index].total_distance, hasDistance ? lap.distanceM : null, 0.02);
  });

  events.forEach((event, index) => assert.equal(event.event_type, index % 2 ? 'stop_all' : 'start'));
  const timerSec = sumValues(events.map(({ timestamp }, index) => getOffsetSec(timestamp) * (index % 2 ? 1 : -1)));
  assertClose('sum of timer intervals', timerSec, workout.durationSec);

  assert.equal(records.length, Math.max(1, points.length));
  points.forEach(({ t, speedMps, distanceM, hr, inclinePct }, index) => {
    const record = records[index];
    assertClose(`record ${index} timestamp`, getOffsetSec(record.timestamp), t);
    assertClose(`record ${index} speed`, record.speed, speedMps, 0.001);
    assertClose(`record ${index} distance`, record.distance, distanceM || (speedMps === null ? null : 0), 0.01);
    assertClose(`record ${index} heart_rate`, record.heart_rate, hr);
    assertClose(`record ${index} grade`, record.grade, inclinePct, 0.01);
  });
}
