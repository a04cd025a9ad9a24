import { formatDuration } from '@/lib/format/quantities';

import type { Segment } from './downsampleSeries';

const SECONDS_PER_HOUR = 3600;
const TIME_STEPS_SEC = [1, 2, 5, 10, 15, 30, 60, 120, 300, 600, 900, 1200, 1800];

export interface ValueRange {
  min: number;
  max: number;
}

export interface Tick {
  value: number;
  label: string;
}

/** Maps a value to a coordinate in dp. */
export type Scale = (value: number) => number;

export function clampValue(value: number, { min, max }: ValueRange): number {
  return Math.max(min, Math.min(max, value));
}

/** A value outside `range` maps to the nearest end. */
export function createScale(range: ValueRange, startDp: number, endDp: number): Scale {
  return (value) => startDp + ((clampValue(value, range) - range.min) / (range.max - range.min)) * (endDp - startDp);
}

/** A round duration of at least `endSec / maxIntervalCount`, or `endSec` where none fits. */
export function computeTimeStepSec(endSec: number, maxIntervalCount: number): number {
  const minStepSec = endSec / maxIntervalCount;
  const stepSec =
    TIME_STEPS_SEC.find((candidateSec) => candidateSec >= minStepSec) ??
    Math.ceil(minStepSec / SECONDS_PER_HOUR) * SECONDS_PER_HOUR;
  return Math.min(stepSec, endSec);
}

export function computeTimeTicks(endSec: number, maxIntervalCount: number): Tick[] {
  const intervalSec = computeTimeStepSec(endSec, maxIntervalCount);
  return Array.from({ length: Math.floor(endSec / intervalSec) + 1 }, (_, index) => ({
    value: index * intervalSec,
    label: formatDuration(index * intervalSec).value,
  }));
}

/** Drops each tick that lies within `minSpacingDp` of an earlier one that is kept. */
export function removeOverlappingTicks(ticks: readonly Tick[], scaleValue: Scale, minSpacingDp: number): Tick[] {
  const keptTicks: Tick[] = [];
  for (const tick of ticks) {
    const tickDp = scaleValue(tick.value);
    if (keptTicks.every(({ value }) => Math.abs(scaleValue(value) - tickDp) >= minSpacingDp)) keptTicks.push(tick);
  }
  return keptTicks;
}

/** SVG path data with one subpath a segment. */
export function buildLinePath(segments: readonly Segment[], scaleTime: Scale, scaleValue: Scale): string {
  return segments
    .map((segment) => segment.map(({ t, value }) => `${scaleTime(t).toFixed(1)} ${scaleValue(value).toFixed(1)}`))
    .map((coordinates) => `M${coordinates.join('L')}`)
    .join('');
}

/** SVG path data for the area between each segment and the value 0. */
export function buildAreaPath(segments: readonly Segment[], scaleTime: Scale, scaleValue: Scale): string {
  const outlines = segments.map((segment) => [
    { t: segment[0].t, value: 0 },
    ...segment,
    { t: segment[segment.length - 1].t, value: 0 },
  ]);
  return buildLinePath(outlines, scaleTime, scaleValue);
}
