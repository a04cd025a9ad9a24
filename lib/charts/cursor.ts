import { formatDistance, formatDuration, joinQuantity } from '@/lib/format/quantities';
import type { Units } from '@/lib/format/units';
import { getDistanceAt } from '@/lib/workout/track';

import type { WorkoutChart } from './buildWorkoutChart';
import { clampValue, computeTimeStepSec } from './scales';

const MAX_STEP_COUNT = 40;

export interface CursorReading {
  timerSec: number;
  /** Indexed like `WorkoutChart.series`. */
  values: (number | null)[];
  /** Such as "12:30 · 2.25 km". */
  positionText: string;
  /** The position and each value. */
  spoken: string;
}

/** The recorded values of the second on the axis that is nearest to `cursorSec`. */
export function readCursor({ series, points }: WorkoutChart, cursorSec: number, units: Units): CursorReading {
  const timerSec = clampValue(Math.round(cursorSec), { min: 1, max: points.length });
  const point = points[timerSec - 1];
  const position = [formatDuration(timerSec)];
  if (getDistanceAt(points, points.length) > 0) position.push(formatDistance(point.distanceM, units));
  const spokenValues = series.map(({ name, field, formatValue }) => `${name} ${formatValue(point[field]).spoken}`);
  return {
    timerSec,
    values: series.map(({ field }) => point[field]),
    positionText: position.map(joinQuantity).join(' · '),
    spoken: `At ${[...position.map(({ spoken }) => spoken), ...spokenValues].join(', ')}`,
  };
}

/** The adjacent round time in `direction`. Without a cursor, forward begins at the start and backward at the end. */
export function stepCursor({ points }: WorkoutChart, cursorSec: number | null, direction: 1 | -1): number {
  if (cursorSec === null && direction < 0) return points.length;
  const stepSec = computeTimeStepSec(points.length, MAX_STEP_COUNT);
  const stepCount = (cursorSec ?? 0) / stepSec;
  return (direction > 0 ? Math.floor(stepCount) + 1 : Math.ceil(stepCount) - 1) * stepSec;
}
