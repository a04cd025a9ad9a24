import {
  formatCalories,
  formatClimb,
  formatDistance,
  formatDuration,
  formatHeartRate,
  formatPace,
  type Quantity,
} from '@/lib/format/quantities';
import type { Units } from '@/lib/format/units';
import { hasDistance } from '@/lib/workout/totals';
import type { Workout } from '@/lib/workout/types';

type StatName = 'distance' | 'time' | 'pace' | 'heartRate' | 'calories' | 'climb';

export function formatWorkoutStats(
  workout: Workout,
  units: Units,
): Record<StatName, { label: string; quantity: Quantity }> {
  return {
    distance: { label: 'Distance', quantity: formatDistance(hasDistance(workout) ? workout.distanceM : null, units) },
    time: { label: 'Time', quantity: formatDuration(workout.durationSec) },
    pace: { label: 'Avg pace', quantity: formatPace(workout.avgSpeedMps, units) },
    heartRate: { label: 'Avg heart rate', quantity: formatHeartRate(workout.avgHr) },
    calories: { label: 'Calories', quantity: formatCalories(workout.kcal) },
    climb: { label: 'Climb', quantity: formatClimb(workout.hasIncline ? workout.elevationGainM : null, units) },
  };
}
