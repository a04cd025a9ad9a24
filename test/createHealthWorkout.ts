import { generateWorkout } from '@/dev/generateWorkout';
import type { HealthWorkout } from '@/lib/export/HealthExporter';
import { deriveWorkoutData } from '@/lib/workout/deriveWorkoutData';
import type { Sample, Workout } from '@/lib/workout/types';

/** A run that starts at 18:00 UTC and is paused from 18:01:40 to 18:02:10. */
export function createHealthWorkout(fields: Partial<Workout> = {}, sampleFields: Partial<Sample> = {}): HealthWorkout {
  const { workout, samples } = generateWorkout({
    seed: 1,
    startedAt: Date.UTC(2027, 0, 5, 18),
    durationSec: 600,
    ...fields,
  });
  const pausedSamples = samples.map((sample) => ({
    ...sample,
    ...sampleFields,
    t: sample.t + (sample.t > 100 ? 30 : 0),
  }));
  return { ...deriveWorkoutData(workout, pausedSamples), recordedSec: pausedSamples[samples.length - 1].t };
}
