import { createWorkout } from '@/lib/workout/createWorkout';
import { DEFAULT_LAP_DISTANCE_M } from '@/lib/workout/laps';
import type { Sample, Workout } from '@/lib/workout/types';
import { DEFAULT_MAX_HR, DEFAULT_ZONE_BOUNDS } from '@/lib/workout/zones';

import { SeededRandom } from './SeededRandom';

/** The inclusive ranges from which a new speed and incline are drawn every three minutes. */
export interface WorkoutProfile {
  speedRangeKmh: [number, number];
  inclineRangePct: [number, number];
}

const DEFAULT_PROFILE: WorkoutProfile = { speedRangeKmh: [9, 13], inclineRangePct: [0, 4] };

export interface GeneratorOptions extends Partial<Workout> {
  seed: number;
  startedAt: number;
  durationSec: number;
  profile?: WorkoutProfile;
  hasHeartRate?: boolean;
}

/** A plausible run with a warm-up and changes of speed and incline, for `insertCompletedWorkout`. */
export function generateWorkout({
  seed,
  profile = DEFAULT_PROFILE,
  hasHeartRate = true,
  ...fields
}: GeneratorOptions): { workout: Workout; samples: Sample[] } {
  const random = new SeededRandom(seed);
  const drawScaled = ([min, max]: [number, number], scale: number): number =>
    random.drawInteger(Math.round(min * scale), Math.round(max * scale));
  const warmUpSpeedMps = Math.min(2.4, profile.speedRangeKmh[0] / 3.6);
  const samples: Sample[] = [];
  let [speedMps, inclinePct, targetSpeedMps, distanceM, hr] = [1, 1, warmUpSpeedMps, 0, 92];
  for (let t = 1; t <= fields.durationSec; t += 1) {
    if (t % 180 === 0)
      [targetSpeedMps, inclinePct] = [
        drawScaled(profile.speedRangeKmh, 10) / 36,
        drawScaled(profile.inclineRangePct, 2) / 2,
      ];
    speedMps += Math.max(-0.15, Math.min(0.15, targetSpeedMps - speedMps));
    distanceM += speedMps;
    hr += (60 + 27 * speedMps + 3 * inclinePct - hr) / 40 + random.drawInteger(-4, 4) / 10;
    samples.push({
      t,
      speedMps: Math.round(speedMps * 1000) / 1000,
      inclinePct,
      distanceM: Math.floor(distanceM),
      kcal: Math.floor(distanceM * 0.07),
      hr: hasHeartRate ? Math.round(hr) : null,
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
