import {
  formatCalories,
  formatClimb,
  formatCount,
  formatDistance,
  formatDuration,
  formatHeartRate,
  formatPace,
  joinQuantity,
} from '@/lib/format/quantities';
import { hasDistance } from '@/lib/workout/totals';
import type { Lap } from '@/lib/workout/types';

import type { ReplayResult } from './replayTrace';

function formatLap({ distanceM, durationSec, avgSpeedMps, avgHr, trigger }: Lap): string {
  const quantities = [
    formatDistance(distanceM, 'km', 3),
    formatDuration(durationSec),
    formatPace(avgSpeedMps, 'km'),
    formatHeartRate(avgHr),
  ];
  return `${quantities.map((quantity) => joinQuantity(quantity).padEnd(11)).join('')}${trigger}`;
}

export function formatSummary(path: string, { workout, laps, samples, readings }: ReplayResult): string {
  const rows = workout
    ? [
        ['Workout', workout.state],
        ['Time', joinQuantity(formatDuration(workout.durationSec))],
        ['Distance', joinQuantity(formatDistance(hasDistance(workout) ? workout.distanceM : null, 'km', 3))],
        ['Pace', joinQuantity(formatPace(workout.avgSpeedMps, 'km'))],
        ['Climb', joinQuantity(formatClimb(workout.hasIncline ? workout.elevationGainM : null, 'km'))],
        ['Calories', joinQuantity(formatCalories(workout.kcal))],
        ['Average HR', joinQuantity(formatHeartRate(workout.avgHr))],
        ['Maximum HR', joinQuantity(formatHeartRate(workout.maxHr))],
        ...laps.map((lap) => [`Lap ${lap.index + 1}`, formatLap(lap)]),
        ['Samples', `${samples.length} (${samples.filter(({ gap }) => gap).length} during a drop)`],
      ]
    : [['Workout', 'none was started']];
  rows.push(['Treadmill', formatCount(readings.length, 'data packet')]);
  return [path, ...rows.map(([label, value]) => `  ${label.padEnd(12)}${value}`), ''].join('\n');
}
