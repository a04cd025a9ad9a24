import { TREADMILL_DATA } from '@/lib/bluetooth/gatt';
import { parseTreadmillData } from '@/lib/bluetooth/parseTreadmillData';
import type { TreadmillReading } from '@/lib/bluetooth/types';
import type { Database } from '@/lib/db/Database';
import { getLaps } from '@/lib/db/laps';
import { getSamples } from '@/lib/db/samples';
import { decodeWorkoutRow, type WorkoutRow } from '@/lib/db/workouts';
import { deriveWorkoutData } from '@/lib/workout/deriveWorkoutData';
import { excludeRanges } from '@/lib/workout/track';
import type { Lap, Sample, Workout } from '@/lib/workout/types';

import { SimulatedPhone } from '../phone/SimulatedPhone';
import { applyTraceEvent, connectTraceDevices } from '../trace/applyTraceEvent';
import { decodeHex, type TraceEvent } from '../trace/parseTrace';

export interface ReplayResult {
  /** The last workout that the trace started. */
  workout: Workout | null;
  laps: Lap[];
  samples: readonly Sample[];
  readings: TreadmillReading[];
}

async function readLastWorkout(database: Database): Promise<Omit<ReplayResult, 'readings'>> {
  const [row] = await database.getAllAsync<WorkoutRow>('SELECT * FROM workouts ORDER BY workoutKey DESC LIMIT 1', []);
  if (!row) return { workout: null, laps: [], samples: [] };
  const workout = decodeWorkoutRow(row);
  const samples = excludeRanges(await getSamples(database, workout.id), workout.idleRanges);
  if (workout.state === 'completed') return { workout, laps: await getLaps(database, workout.id), samples };
  // Totals and laps are stored at Finish; those of an unfinished workout derive from its samples.
  const { workout: derivedWorkout, laps } = deriveWorkoutData(workout, samples);
  return { workout: { ...derivedWorkout, state: workout.state, endedAt: null }, laps, samples };
}

/** Plays a trace on a fresh install and reads the result back from the database. */
export async function replayTrace(events: readonly TraceEvent[]): Promise<ReplayResult> {
  const phone = await SimulatedPhone.createPhone();
  // Sequential ids make the output, FIT files included, the same on every run.
  let uuidCount = 0;
  phone.services.system.createUuid = () => `00000000-0000-4000-8000-${String((uuidCount += 1)).padStart(12, '0')}`;
  await phone.launchApp();
  connectTraceDevices(phone, events);
  const originMs = phone.clock.monotonicMs;
  const readings: TreadmillReading[] = [];
  for (const event of events) {
    await phone.advanceClock(originMs + event.tMs - phone.clock.monotonicMs);
    await applyTraceEvent(phone, event);
    if (event.type === 'packet' && event.characteristic === TREADMILL_DATA)
      readings.push(parseTreadmillData(decodeHex(event.hex)).reading);
  }
  if (phone.isAppRunning()) phone.runtime.recorder.flushSamples();
  await phone.flushPromises();
  phone.killApp();
  const storedWorkout = await readLastWorkout(phone.database);
  phone.database.connection.close();
  return { ...storedWorkout, readings };
}
