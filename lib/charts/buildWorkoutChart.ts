import { formatCount } from '@/lib/format/quantities';
import type { Units } from '@/lib/format/units';
import { countLeadingPoints, findTimerRanges } from '@/lib/workout/track';
import type { TrackPoint, WorkoutData } from '@/lib/workout/types';

import { downsampleSeries, type Segment } from './downsampleSeries';
import type { Tick } from './scales';
import { defineHeartRateSeries, defineInclineSeries, definePaceSeries, type SeriesDefinition } from './series';

/** About one bucket for each dp of a phone's plot. */
const BUCKET_COUNT = 300;

export interface ChartSeries extends Omit<SeriesDefinition, 'tickValues'> {
  segments: Segment[];
  ticks: Tick[];
}

/** Series that share an axis of timer time from 0 to `points.length`, the time that totals, laps and trims use. */
export interface WorkoutChart {
  series: ChartSeries[];
  /** The timer time of each pause. */
  pauseTimesSec: number[];
  /** At full resolution, for the cursor. */
  points: readonly TrackPoint[];
}

function convertToTimerSec(points: readonly TrackPoint[], t: number): number {
  return countLeadingPoints(points, (point) => point.t <= t);
}

function buildSeries({ tickValues, ...definition }: SeriesDefinition, points: readonly TrackPoint[]): ChartSeries {
  const segments = downsampleSeries(points, (point) => point[definition.field], BUCKET_COUNT);
  const gapText = segments.length > 1 ? `, with ${formatCount(segments.length - 1, 'gap')}` : '';
  return {
    ...definition,
    description: definition.description + gapText,
    segments: segments.map((segment) => segment.map(({ t, value }) => ({ t: convertToTimerSec(points, t), value }))),
    ticks: tickValues.map((value) => ({ value, label: definition.formatValue(value).value })),
  };
}

export function buildWorkoutChart(data: WorkoutData, units: Units): WorkoutChart {
  const { points } = data;
  return {
    pauseTimesSec: findTimerRanges(points)
      .slice(0, -1)
      .map(({ endSec }) => convertToTimerSec(points, endSec)),
    series: [defineHeartRateSeries(data), definePaceSeries(data, units), defineInclineSeries(data)]
      .filter((definition) => definition !== null)
      .map((definition) => buildSeries(definition, points)),
    points,
  };
}
