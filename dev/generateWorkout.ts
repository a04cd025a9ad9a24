import { createWorkout } from '@/lib/workout/createWorkout';
import { DEFAULT_LAP_DISTANCE_M } from '@/lib/workout/laps';
import type { Sample, Workout } from '@/lib/workout/types';
import { DEFAULT_MAX_HR, DEFAULT_ZONE_BOUNDS } from '@/lib/workout/zones';

import { SeededRandom } from './SeededRandom';

export interface GeneratorOptions extends Partial<Workout> {
  seed: number;
  startedAt: number;
  durationSec: number;
}

/** A plausible run with a warm-up and changes of speed and incline, for `insertCompletedWorkout`. */
export function generateWorkout({ seed, ...fields }: GeneratorOptions): { workout: Workout; samples: Sample[] } {
  const random = new SeededRandom(seed);
  const samples: Sample[] = [];
  let [speedMps, inclinePct, targetSpeedMps, distanceM, hr] = [1, 1, 2.4, 0, 92];
  for (let t = 1; t <= fields.durationSec; t += 1) {
    if (t % 180 === 0) [targetSpeedMps, inclinePct] = [random.drawInteger(90, 130) / 36, random.drawInteger(0, 8) / 2];
    speedMps += Math.max(-0.15, Math.min(0.15, targetSpeedMps - speedMps));
    distanceM += speedMps;
    hr += (60 + 27 * speedMps + 3 * inclinePct - hr) / 40 + random.drawInteger(-4, 4) / 10;
    samples.push({
      t,
      speedMps: Math.round(speedMps * 1000) / 1000,
      inclinePct,
      distanceM: Math.floor(distanceM),
      kcal: Math.floor(distanceM * 0.07),
      hr: Math.round(hr),
      gap: false,
    });
  }
  const workout = createWorkout({
    id: `00000000-0000-4000-8000-${seed.toString(16).padStart(12, '0')}`,
    utcOffsetSec: 0,
    sport: 'run',
    createdByTier: 'free',
    lapDistanceM: DEFAULT_LAP_DISTANCE_M,
    zones: { maxHr: DEFAULT_MAX_HR, bounds: DEFAULT_ZONE_BOUNDS },
    treadmillId: null,
    hrId: null,
    ...fields,
  });
  return { workout: { ...workout, ...fields }, samples };
}
