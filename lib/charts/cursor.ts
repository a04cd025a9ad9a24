import { formatDistance, formatDuration, joinQuantity, type Quantity } from '@/lib/format/quantities';
import type { Units } from '@/lib/format/units';
import { countLeadingPoints, getDistanceAt } from '@/lib/workout/track';

import type { WorkoutChart } from './buildWorkoutChart';
import { clampValue, computeTimeStepSec } from './scales';

const MAX_STEP_COUNT = 40;
const PAUSE_DETAIL: Quantity = { value: 'Paused', unit: '', spoken: 'paused' };

export interface CursorReading {
  t: number;
  /** Indexed like `WorkoutChart.series`. */
  values: (number | null)[];
  /** Such as "12:30 · 2.25 km". */
  positionText: string;
  /** The position and each value. */
  spoken: string;
}

/** The recorded values of the second on the axis that is nearest to `cursorSec`. */
export function readCursor(chart: WorkoutChart, cursorSec: number, units: Units): CursorReading {
  const { startSec, endSec, series, points } = chart;
  const t = clampValue(Math.round(cursorSec), { min: startSec + 1, max: endSec });
  const point = points[countLeadingPoints(points, (candidate) => candidate.t < t)];
  const isPaused = point.t !== t;
  const values = series.map(({ field }) => (isPaused ? null : point[field]));
  const position = [formatDuration(t - startSec)];
  if (isPaused) position.push(PAUSE_DETAIL);
  else if (getDistanceAt(points, points.length) > 0) position.push(formatDistance(point.distanceM, units));
  const spokenValues = series.map(({ name, formatValue }, index) => `${name} ${formatValue(values[index]).spoken}`);
  return {
    t,
    values,
    positionText: position.map(joinQuantity).join(' · '),
    spoken: `At ${[...position.map(({ spoken }) => spoken), ...(isPaused ? [] : spokenValues)].join(', ')}`,
  };
}

/** The adjacent round time in `direction`. Without a cursor, forward begins at the start and backward at the end. */
export function stepCursor({ startSec, endSec }: WorkoutChart, cursorSec: number | null, direction: 1 | -1): number {
  if (cursorSec === null && direction < 0) return endSec;
  const stepSec = computeTimeStepSec(endSec - startSec, MAX_STEP_COUNT);
  const stepCount = ((cursorSec ?? startSec) - startSec) / stepSec;
  return startSec + (direction > 0 ? Math.floor(stepCount) + 1 : Math.ceil(stepCount) - 1) * stepSec;
}
