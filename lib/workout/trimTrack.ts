import { resolveKcal } from './totals';
import { countLeadingPoints, getDistanceAt } from './track';
import type { TimeRange, TrackPoint } from './types';

/** Calories after `timerSec` seconds of timer time. Inside a drop, the counter's rise is interpolated by distance. */
function interpolateKcalAt(points: readonly TrackPoint[], timerSec: number): number {
  let previousSec = timerSec;
  while (previousSec > 0 && points[previousSec - 1].kcal === null) previousSec -= 1;
  const previousKcal = points[previousSec - 1]?.kcal ?? 0;
  const previousM = getDistanceAt(points, previousSec);
  const nextPoint = points.find(({ kcal }, index) => index >= timerSec && kcal !== null);
  if (nextPoint?.kcal == null || nextPoint.distanceM === previousM) return previousKcal;
  const fraction = (getDistanceAt(points, timerSec) - previousM) / (nextPoint.distanceM - previousM);
  return previousKcal + Math.round((nextPoint.kcal - previousKcal) * fraction);
}

/** The points in `keptRange`, with running totals that start from 0. Each keeps its `t`. */
export function trimTrack(points: readonly TrackPoint[], keptRange: TimeRange): TrackPoint[] {
  const startIndex = countLeadingPoints(points, ({ t }) => t <= keptRange.startSec);
  const endIndex = countLeadingPoints(points, ({ t }) => t <= keptRange.endSec);
  const baselineM = getDistanceAt(points, startIndex);
  const baselineKcal = interpolateKcalAt(points, startIndex);
  const recordedKcal = points.reduce<number | null>((latestKcal, { kcal }) => kcal ?? latestKcal, null);
  const hasKcal = resolveKcal(recordedKcal, getDistanceAt(points, points.length)) !== null;
  return points.slice(startIndex, endIndex).map((point) => {
    const kcal = point === points[endIndex - 1] ? interpolateKcalAt(points, endIndex) : point.kcal;
    return {
      ...point,
      // Whole centimetres, so that a rounding error cannot open a lap after an exact multiple of the lap distance.
      distanceM: Math.round((point.distanceM - baselineM) * 100) / 100,
      kcal: hasKcal && kcal !== null ? kcal - baselineKcal : null,
    };
  });
}
