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

export function createScale({ min, max }: ValueRange, startDp: number, endDp: number): Scale {
  return (value) => startDp + ((value - min) / (max - min)) * (endDp - startDp);
}

/** Round times from 0, at least `endSec / maxIntervalCount` apart. */
export function computeTimeTicks(endSec: number, maxIntervalCount: number): Tick[] {
  const minStepSec = endSec / maxIntervalCount;
  const stepSec =
    TIME_STEPS_SEC.find((candidateSec) => candidateSec >= minStepSec) ??
    Math.ceil(minStepSec / SECONDS_PER_HOUR) * SECONDS_PER_HOUR;
  // Where no round time fits, the end of the axis is labelled instead.
  const intervalSec = Math.min(stepSec, endSec);
  return Array.from({ length: Math.floor(endSec / intervalSec) + 1 }, (_, index) => ({
    value: index * intervalSec,
    label: formatDuration(index * intervalSec).value,
  }));
}

/** Drops each tick that lies within `minSpacingDp` of the last one kept. */
export function removeOverlappingTicks(ticks: readonly Tick[], scaleValue: Scale, minSpacingDp: number): Tick[] {
  let previousDp = Infinity;
  return ticks.filter(({ value }) => {
    if (Math.abs(scaleValue(value) - previousDp) < minSpacingDp) return false;
    previousDp = scaleValue(value);
    return true;
  });
}

/** SVG path data with one subpath a segment. */
export function buildLinePath(segments: readonly Segment[], scaleTime: Scale, scaleValue: Scale): string {
  return segments
    .map((segment) => segment.map(({ t, value }) => `${scaleTime(t).toFixed(1)} ${scaleValue(value).toFixed(1)}`))
    .map((coordinates) => `M${coordinates.join('L')}`)
    .join('');
}
