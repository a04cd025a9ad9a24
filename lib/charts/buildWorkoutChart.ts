import { formatCount } from '@/lib/format/quantities';
import type { Units } from '@/lib/format/units';
import type { TimeRange, TrackPoint, WorkoutData } from '@/lib/workout/types';

import { downsampleSeries, type Segment } from './downsampleSeries';
import type { Tick } from './scales';
import { defineHeartRateSeries, defineInclineSeries, definePaceSeries, type SeriesDefinition } from './series';

/** About one bucket for each dp of a phone's plot. */
const BUCKET_COUNT = 300;

export interface ChartSeries extends Omit<SeriesDefinition, 'tickValues'> {
  segments: Segment[];
  ticks: Tick[];
}

/** Series that share a time axis, pauses included. Its labels count from `startSec`, which a trim moves. */
export interface WorkoutChart extends TimeRange {
  series: ChartSeries[];
  /** At full resolution, for the cursor. */
  points: readonly TrackPoint[];
}

function buildSeries({ tickValues, ...definition }: SeriesDefinition, points: readonly TrackPoint[]): ChartSeries {
  const segments = downsampleSeries(points, (point) => point[definition.field], BUCKET_COUNT);
  const gapText = segments.length > 1 ? `, with ${formatCount(segments.length - 1, 'gap')}` : '';
  return {
    ...definition,
    description: definition.description + gapText,
    segments,
    ticks: tickValues.map((value) => ({ value, label: definition.formatValue(value).value })),
  };
}

export function buildWorkoutChart(data: WorkoutData, units: Units): WorkoutChart {
  const { points } = data;
  return {
    startSec: (points.at(0)?.t ?? 1) - 1,
    endSec: points.at(-1)?.t ?? 0,
    series: [defineHeartRateSeries(data), definePaceSeries(data, units), defineInclineSeries(data)]
      .filter((definition) => definition !== null)
      .map((definition) => buildSeries(definition, points)),
    points,
  };
}
