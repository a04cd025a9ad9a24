import type { Sample, TimeRange, TrackPoint } from './types';

/** Packets arrive with jitter, so the steps of a fine counter are spread together until they span this long. */
const MIN_STEP_DURATION_SEC = 10;

/** The counted seconds of a workout. `points[i]` ends at `i + 1` seconds of timer time. */
export interface Track {
  points: TrackPoint[];
  /** Index of the first point that the next distance step will be spread over. */
  stepStartIndex: number;
}

/** Distance after `timerSec` whole seconds of timer time. */
export function getDistanceAt(points: readonly TrackPoint[], timerSec: number): number {
  return timerSec > 0 ? points[timerSec - 1].distanceM : 0;
}

/**
 * Spreads a counter step over the seconds since the previous one, in proportion to speed.
 * What the known speeds do not explain goes evenly to the seconds without a speed, such as a drop.
 */
function spreadDistanceStep(points: TrackPoint[], startIndex: number, totalM: number): void {
  let distanceM = getDistanceAt(points, startIndex);
  const stepM = totalM - distanceM;
  let integratedM = 0;
  let unknownCount = 0;
  for (let index = startIndex; index < points.length; index += 1) {
    const { speedMps } = points[index];
    if (speedMps === null) unknownCount += 1;
    else integratedM += speedMps;
  }
  const unknownSpeedMps = unknownCount > 0 ? Math.max(0, stepM - integratedM) / unknownCount : 0;
  const weightSum = integratedM + unknownSpeedMps * unknownCount;
  const lastIndex = points.length - 1;
  for (let index = startIndex; index < lastIndex; index += 1) {
    const share =
      weightSum > 0 ? (points[index].speedMps ?? unknownSpeedMps) / weightSum : 1 / (points.length - startIndex);
    distanceM = Math.min(totalM, distanceM + stepM * share);
    points[index].distanceM = distanceM;
  }
  points[lastIndex].distanceM = totalM;
}

/** Amortised O(1): each point is spread at most `MIN_STEP_DURATION_SEC` times. */
export function appendToTrack(track: Track, sample: Sample): void {
  const { points } = track;
  const { t, speedMps, inclinePct, kcal, hr, gap } = sample;
  const distanceM = getDistanceAt(points, points.length);
  points.push({ t, speedMps, inclinePct, distanceM, kcal, hr, gap });
  if (sample.distanceM !== null && sample.distanceM > distanceM) {
    spreadDistanceStep(points, track.stepStartIndex, sample.distanceM);
    if (points.length - track.stepStartIndex >= MIN_STEP_DURATION_SEC) track.stepStartIndex = points.length;
  }
}

export function excludeRanges(samples: readonly Sample[], ranges: readonly TimeRange[]): readonly Sample[] {
  return ranges.reduce(
    (remaining, { startSec, endSec }) => remaining.filter(({ t }) => t <= startSec || t > endSec),
    samples,
  );
}

export function buildTrack(samples: readonly Sample[], excludedRanges: readonly TimeRange[]): Track {
  const track: Track = { points: [], stepStartIndex: 0 };
  for (const sample of excludeRanges(samples, excludedRanges)) appendToTrack(track, sample);
  return track;
}

/** Binary search for the number of leading points that satisfy `predicate`. */
export function countLeadingPoints(points: readonly TrackPoint[], predicate: (point: TrackPoint) => boolean): number {
  let low = 0;
  let high = points.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (predicate(points[middle])) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** The interpolated timer time at which the track first reaches `distanceM`, which must not exceed its total. */
export function findTimerSecAt(points: readonly TrackPoint[], distanceM: number): number {
  if (distanceM <= 0) return 0;
  const index = countLeadingPoints(points, (point) => point.distanceM < distanceM);
  const previousM = getDistanceAt(points, index);
  return index + (distanceM - previousM) / (points[index].distanceM - previousM);
}

/** The ranges in which the timer ran. The time between two of them is a pause. */
export function findTimerRanges(points: readonly TrackPoint[]): TimeRange[] {
  const ranges: TimeRange[] = [];
  let range: TimeRange | undefined;
  for (const { t } of points) {
    if (range?.endSec === t - 1) {
      range.endSec = t;
    } else {
      range = { startSec: t - 1, endSec: t };
      ranges.push(range);
    }
  }
  return ranges;
}
