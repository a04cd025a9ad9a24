import { z } from 'zod';

import { METERS_PER_UNIT } from '@/lib/format/units';
import { LAP_DISTANCE_LIMITS_M } from '@/lib/workout/laps';
import { MAX_HR_LIMITS, ZONE_BOUND_LIMITS_PCT, ZONE_COUNT } from '@/lib/workout/zones';

const INTEGER_MESSAGE = 'Enter a whole number';

function createRangeSchema({ min, max }: { min: number; max: number }, message: string): z.ZodNumber {
  return z.number().min(min, message).max(max, message);
}

export const maxHrSchema = createRangeSchema(
  MAX_HR_LIMITS,
  `Maximum heart rate must be between ${MAX_HR_LIMITS.min} and ${MAX_HR_LIMITS.max}`,
).int(INTEGER_MESSAGE);

/** Not restricted to integers: a mile is 1609.344 m. */
export const lapDistanceSchema = createRangeSchema(
  LAP_DISTANCE_LIMITS_M,
  `Lap distance must be between ${LAP_DISTANCE_LIMITS_M.min} m and ${LAP_DISTANCE_LIMITS_M.max / METERS_PER_UNIT.km} km`,
);

export const zoneBoundSchema = createRangeSchema(
  ZONE_BOUND_LIMITS_PCT,
  `Zones must be between ${ZONE_BOUND_LIMITS_PCT.min}% and ${ZONE_BOUND_LIMITS_PCT.max}%`,
).int(INTEGER_MESSAGE);

export const zoneBoundsSchema = z
  .array(zoneBoundSchema)
  .length(ZONE_COUNT)
  .superRefine((bounds, context) => {
    const invalidIndex = bounds.findIndex((bound, index) => index > 0 && bound <= bounds[index - 1]);
    if (invalidIndex >= 0) context.addIssue({ code: 'custom', path: [invalidIndex], message: 'Zones must increase' });
  });
