import {
  formatHeartRate,
  formatIncline,
  formatPace,
  joinQuantity,
  MISSING_VALUE,
  type Quantity,
} from '@/lib/format/quantities';
import type { Units } from '@/lib/format/units';
import { type ColorToken, ZONE_COLOR_TOKENS } from '@/lib/theme/palette';
import type { TrackPoint, WorkoutData } from '@/lib/workout/types';
import { computeZoneBoundsBpm } from '@/lib/workout/zones';

import type { ValueRange } from './scales';

const HR_MARGIN_BPM = 8;
const MIN_SPEED_MARGIN_MPS = 0.1;
const SPEED_MARGIN_FRACTION = 0.2;
/** A speed is steady when it stays within this fraction of its maximum for the whole window. */
const STEADY_SPEED_TOLERANCE = 0.1;
const STEADY_WINDOW_SEC = 8;
/** Keeps a constant 1% from filling the plot. */
const MIN_INCLINE_SPAN_PCT = 3;

export type SeriesField = 'hr' | 'speedMps' | 'inclinePct';

export interface SeriesDefinition {
  field: SeriesField;
  name: string;
  caption: string;
  /** What a screen reader says instead of the plot. */
  description: string;
  range: ValueRange;
  /** In order of precedence where labels overlap. */
  tickValues: number[];
  color: ColorToken;
  /** A series without bands is drawn as a filled area. */
  bands?: (ValueRange & { color: ColorToken })[];
  formatValue: (value: number | null) => Quantity;
}

function findValueRange(points: readonly TrackPoint[], field: SeriesField): ValueRange | null {
  let min = Infinity;
  let max = -Infinity;
  for (const { [field]: value } of points) {
    if (value === null) continue;
    if (value < min) min = value;
    if (value > max) max = value;
  }
  return min <= max ? { min, max } : null;
}

/** Ignores a belt that is stopped, accelerating or decelerating. Null when no speed was steady. */
function findMinSteadySpeedMps(points: readonly TrackPoint[]): number | null {
  let minSpeedMps: number | null = null;
  for (let endIndex = STEADY_WINDOW_SEC; endIndex <= points.length; endIndex += STEADY_WINDOW_SEC) {
    const speedsMps = points.slice(endIndex - STEADY_WINDOW_SEC, endIndex).map(({ speedMps }) => speedMps ?? 0);
    const speedMps = Math.min(...speedsMps);
    const isSteady = speedMps > Math.max(...speedsMps) * (1 - STEADY_SPEED_TOLERANCE);
    if (isSteady) minSpeedMps = Math.min(minSpeedMps ?? speedMps, speedMps);
  }
  return minSpeedMps;
}

export function defineHeartRateSeries({ workout, points }: WorkoutData): SeriesDefinition | null {
  const hrRange = findValueRange(points, 'hr');
  if (!hrRange) return null;
  const maxHr = formatHeartRate(hrRange.max);
  const boundsBpm = computeZoneBoundsBpm(workout.zones);
  const range = {
    min: Math.min(hrRange.min, boundsBpm[0]) - HR_MARGIN_BPM,
    max: Math.max(hrRange.max + HR_MARGIN_BPM, workout.zones.maxHr),
  };
  return {
    field: 'hr',
    name: 'Heart rate',
    caption: `Max ${joinQuantity(maxHr)}`,
    description: `from ${hrRange.min} to ${maxHr.spoken}, average ${workout.avgHr}`,
    range,
    tickValues: [...boundsBpm],
    color: 'foreground',
    bands: [range.min, ...boundsBpm].map((min, index) => ({
      min,
      max: boundsBpm[index] ?? range.max,
      color: ZONE_COLOR_TOKENS[index],
    })),
    formatValue: formatHeartRate,
  };
}

/** Plots speed and labels it as pace, so faster is up and a slow stretch cannot dominate the scale. */
export function definePaceSeries({ workout, points }: WorkoutData, units: Units): SeriesDefinition | null {
  const formatValue = (speedMps: number | null): Quantity => formatPace(speedMps, units);
  const speedRange = findValueRange(points, 'speedMps');
  if (!speedRange || formatValue(speedRange.max).value === MISSING_VALUE) return null;
  const { max } = speedRange;
  // A distance entered without a treadmill gives a constant speed that nothing measured.
  if (workout.correction?.distanceM && workout.treadmillId === null && speedRange.min === max) return null;
  const min = findMinSteadySpeedMps(points) ?? speedRange.min;
  const marginMps = Math.max(MIN_SPEED_MARGIN_MPS, (max - min) * SPEED_MARGIN_FRACTION);
  return {
    field: 'speedMps',
    name: 'Pace',
    caption: `Fastest ${joinQuantity(formatValue(max))}`,
    description: `fastest ${formatValue(max).spoken}, average ${formatValue(workout.avgSpeedMps).spoken}`,
    range: { min: Math.max(0, min - marginMps), max: max + marginMps / 2 },
    tickValues: [max, min, (min + max) / 2].filter((speedMps) => formatValue(speedMps).value !== MISSING_VALUE),
    color: 'chart',
    formatValue,
  };
}

export function defineInclineSeries({ points }: WorkoutData): SeriesDefinition | null {
  const inclineRange = findValueRange(points, 'inclinePct');
  if (!inclineRange) return null;
  const maxIncline = formatIncline(inclineRange.max);
  const min = Math.min(0, inclineRange.min);
  return {
    field: 'inclinePct',
    name: 'Incline',
    caption: `Max ${joinQuantity(maxIncline)}`,
    description: `from ${formatIncline(inclineRange.min).value} to ${maxIncline.spoken}`,
    range: { min, max: Math.max(0, inclineRange.max, min + MIN_INCLINE_SPAN_PCT) },
    tickValues: [inclineRange.max, min, 0],
    color: 'mutedForeground',
    formatValue: formatIncline,
  };
}
