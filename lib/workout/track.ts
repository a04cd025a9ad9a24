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
function spreadDistanceStep(points: TrackPoint[], startIndex: number, endIndex: number): void {
  const totalM = getDistanceAt(points, endIndex);
  let distanceM = getDistanceAt(points, startIndex);
  const stepM = totalM - distanceM;
  let integratedM = 0;
  let unknownCount = 0;
  for (let index = startIndex; index < endIndex; index += 1) {
    const { speedMps } = points[index];
    if (speedMps === null) unknownCount += 1;
    else integratedM += speedMps;
  }
  const unknownSpeedMps = unknownCount > 0 ? Math.max(0, stepM - integratedM) / unknownCount : 0;
  const weightSum = integratedM + unknownSpeedMps * unknownCount;
  for (let index = startIndex; index < endIndex - 1; index += 1) {
    const fraction =
      weightSum > 0 ? (points[index].speedMps ?? unknownSpeedMps) / weightSum : 1 / (endIndex - startIndex);
    distanceM = Math.min(totalM, distanceM + stepM * fraction);
    points[index].distanceM = distanceM;
  }
}

/** Spreads each point once a call, and at most `MIN_STEP_DURATION_SEC` times over all calls. */
export function appendToTrack(track: Track, samples: readonly Sample[]): void {
  const { points } = track;
  let distanceM = getDistanceAt(points, points.length);
  let stepEndIndex = 0;
  for (let index = 0; index < samples.length; index += 1) {
    const { t, speedMps, inclinePct, distanceM: counterM, kcal, hr, gap } = samples[index];
    if (counterM !== null && counterM > distanceM) {
      distanceM = counterM;
      stepEndIndex = points.length + 1;
    }
    points.push({ t, speedMps, inclinePct, distanceM, kcal, hr, gap });
    if (stepEndIndex - track.stepStartIndex < MIN_STEP_DURATION_SEC) continue;
    spreadDistanceStep(points, track.stepStartIndex, stepEndIndex);
    track.stepStartIndex = stepEndIndex;
  }
  if (stepEndIndex > track.stepStartIndex) spreadDistanceStep(points, track.stepStartIndex, stepEndIndex);
}

export function excludeRanges(samples: readonly Sample[], ranges: readonly TimeRange[]): readonly Sample[] {
  return ranges.reduce(
    (remaining, { startSec, endSec }) => remaining.filter(({ t }) => t <= startSec || t > endSec),
    samples,
  );
}

export function buildTrack(samples: readonly Sample[], excludedRanges: readonly TimeRange[]): Track {
  const track: Track = { points: [], stepStartIndex: 0 };
  appendToTrack(track, excludeRanges(samples, excludedRanges));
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
