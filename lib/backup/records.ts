import { z } from 'zod';

import type { SampleRow } from '@/lib/db/samples';
import { screenLayoutSchema } from '@/lib/layouts/screenLayout';
import { lapDistanceSchema, maxHrSchema, zoneBoundsSchema } from '@/lib/settings/schemas';
import { createWorkout } from '@/lib/workout/createWorkout';
import { MAX_UTC_OFFSET_SEC } from '@/lib/workout/localTime';
import type { Workout } from '@/lib/workout/types';
import { portableSettingsSchema } from '@/stores/settingsStore';

import { decodeSampleColumns, encodeSampleColumns } from './sampleColumns';

/** The largest distance that a FIT file holds. It bounds the number of laps. */
const MAX_DISTANCE_M = 2 ** 32 / 100;

const sportSchema = z.enum(['run', 'walk']);
const timeRangeSchema = z.object({ startSec: z.number(), endSec: z.number() });
const localStartSchema = z.object({
  startedAt: z.number().min(0).max(Date.UTC(9999, 0)),
  utcOffsetSec: z.number().min(-MAX_UTC_OFFSET_SEC).max(MAX_UTC_OFFSET_SEC),
});

/** The first frame. Parsing strips every setting that is not portable. */
export const manifestSchema = z.object({
  creation: localStartSchema,
  // Optional, so that a backup made before a setting existed stays valid.
  settings: portableSettingsSchema.partial(),
  layouts: z.object({
    customLayouts: z.array(screenLayoutSchema),
    customTvLayout: screenLayoutSchema.nullable(),
    isCustomTvLayoutEnabled: z.boolean(),
  }),
});

export type Manifest = z.infer<typeof manifestSchema>;

/** What was recorded or entered. Parsing strips the rest of a workout, which restore derives again. */
const workoutRecordSchema = localStartSchema.extend({
  id: z.string().regex(/^[\w-]{1,64}$/),
  title: z.string(),
  sport: sportSchema,
  createdByTier: z.enum(['free', 'pro']),
  lapDistanceM: lapDistanceSchema,
  zones: z.object({ maxHr: maxHrSchema, bounds: zoneBoundsSchema }),
  treadmillId: z.string().nullable(),
  hrId: z.string().nullable(),
  lapMarksSec: z.array(z.number()),
  idleRanges: z.array(timeRangeSchema),
  correction: z
    .object({
      countsIdleTime: z.boolean().default(false),
      keptRange: timeRangeSchema.nullable(),
      distanceM: z.number().min(0).max(MAX_DISTANCE_M).nullable(),
      recordedSport: sportSchema,
    })
    .nullable(),
  sampleColumns: z.array(z.custom<unknown[]>(Array.isArray)),
});

export function decodeWorkoutRecord(json: unknown): { workout: Workout; sampleRows: SampleRow[] } {
  const { sampleColumns, ...fields } = workoutRecordSchema.parse(json);
  return { workout: { ...createWorkout(fields), ...fields }, sampleRows: decodeSampleColumns(sampleColumns) };
}

/** Throws for a record that restore would refuse, so that the runner learns of it while the workout still exists. */
export function encodeWorkoutRecord(workout: Workout, sampleRows: readonly SampleRow[]): object {
  const record = workoutRecordSchema.parse({ ...workout, sampleColumns: encodeSampleColumns(sampleRows) });
  decodeSampleColumns(record.sampleColumns);
  return record;
}
