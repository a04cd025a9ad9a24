import { formatCount, formatHeartRate } from '@/lib/format/quantities';
import { type ColorToken, ZONE_COLOR_TOKENS } from '@/lib/theme/palette';
import type { WorkoutData } from '@/lib/workout/types';
import { computeZoneBoundsBpm } from '@/lib/workout/zones';

import { downsampleSeries, type Segment } from './downsampleSeries';
import type { Tick, ValueRange } from './scales';

/** About one bucket for each dp of a phone's plot. */
const BUCKET_COUNT = 300;
const HR_MARGIN_BPM = 8;

export interface ChartSeries {
  name: string;
  /** What a screen reader says instead of the plot. */
  description: string;
  segments: Segment[];
  range: ValueRange;
  /** Ascending. */
  ticks: Tick[];
  bands: (ValueRange & { color: ColorToken })[];
}

/** Series that share a time axis from 0 to `endSec`, pauses included. */
export interface WorkoutChart {
  endSec: number;
  series: ChartSeries[];
}

function buildHeartRateSeries({ workout, points }: WorkoutData): ChartSeries | null {
  const segments = downsampleSeries(points, ({ hr }) => hr, BUCKET_COUNT);
  if (segments.length === 0) return null;
  const values = segments.flat().map(({ value }) => value);
  const minHr = Math.min(...values);
  const maxHr = Math.max(...values);
  const boundsBpm = computeZoneBoundsBpm(workout.zones);
  const range = {
    min: Math.min(minHr, boundsBpm[0]) - HR_MARGIN_BPM,
    max: Math.max(maxHr + HR_MARGIN_BPM, workout.zones.maxHr),
  };
  const gapText = segments.length > 1 ? `, with ${formatCount(segments.length - 1, 'gap')}` : '';
  return {
    name: 'Heart rate',
    description: `from ${minHr} to ${formatHeartRate(maxHr).spoken}, average ${workout.avgHr}${gapText}`,
    segments,
    range,
    ticks: boundsBpm.map((value) => ({ value, label: String(value) })),
    bands: [range.min, ...boundsBpm].map((min, index) => ({
      min,
      max: boundsBpm[index] ?? range.max,
      color: ZONE_COLOR_TOKENS[index],
    })),
  };
}

export function buildWorkoutChart(data: WorkoutData): WorkoutChart {
  return {
    endSec: data.points.at(-1)?.t ?? 0,
    series: [buildHeartRateSeries(data)].filter((series) => series !== null),
  };
}
