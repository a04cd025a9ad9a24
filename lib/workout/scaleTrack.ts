import { getDistanceAt } from './track';
import type { TrackPoint } from './types';

/** 30 km/h, which is above the world-record pace for 800 m. */
export const MAX_AVERAGE_SPEED_MPS = 30 / 3.6;
/** Slower than any belt. Spreading a counter step can leave this little on seconds that nothing measured. */
const MIN_BELT_SPEED_MPS = 0.1;

function isUnmeasured(points: readonly TrackPoint[], index: number): boolean {
  const { speedMps, distanceM } = points[index];
  return speedMps === null && distanceM - getDistanceAt(points, index) < MIN_BELT_SPEED_MPS;
}

/** The speed that gives the missing distance to the seconds without a treadmill, up to the workout's average speed. */
function computeFillSpeedMps(points: readonly TrackPoint[], totalM: number): number {
  const missingM = totalM - getDistanceAt(points, points.length);
  const unmeasuredCount = points.filter((_, index) => isUnmeasured(points, index)).length;
  return missingM > 0 && unmeasuredCount > 0 ? Math.min(missingM / unmeasuredCount, totalM / points.length) : 0;
}

function fillUnmeasuredSeconds(points: readonly TrackPoint[], fillSpeedMps: number): readonly TrackPoint[] {
  if (fillSpeedMps === 0) return points;
  let filledM = 0;
  return points.map((point, index) => {
    const isFilled = isUnmeasured(points, index);
    if (isFilled) filledM += fillSpeedMps;
    return { ...point, speedMps: isFilled ? fillSpeedMps : point.speedMps, distanceM: point.distanceM + filledM };
  });
}

function canCoverDistance(points: readonly TrackPoint[], totalM: number): boolean {
  const movingSec = points.filter(({ distanceM }, index) => distanceM > getDistanceAt(points, index)).length;
  return totalM <= movingSec * MAX_AVERAGE_SPEED_MPS;
}

/**
 * Scales distance and speed by one factor, so that the track ends at exactly `totalM`.
 * If the belt moved for too few seconds to cover `totalM`, the speed is constant instead.
 */
export function scaleTrack(recordedPoints: readonly TrackPoint[], totalM: number): TrackPoint[] {
  const points = fillUnmeasuredSeconds(recordedPoints, computeFillSpeedMps(recordedPoints, totalM));
  if (!canCoverDistance(points, totalM)) {
    const speedMps = totalM / points.length;
    return points.map((point, index) => ({ ...point, speedMps, distanceM: totalM * ((index + 1) / points.length) }));
  }
  const unscaledM = getDistanceAt(points, points.length);
  return points.map((point) => ({
    ...point,
    speedMps: point.speedMps === null ? null : totalM * (point.speedMps / unscaledM),
    distanceM: totalM * (point.distanceM / unscaledM),
  }));
}

/** The distance of `targetPoints` under the scaling by which `scaleTrack` brings `sourcePoints` to `totalM`. */
export function projectDistance(
  sourcePoints: readonly TrackPoint[],
  totalM: number,
  targetPoints: readonly TrackPoint[],
): number {
  const fillSpeedMps = computeFillSpeedMps(sourcePoints, totalM);
  const [source, target] = [sourcePoints, targetPoints].map((points) => fillUnmeasuredSeconds(points, fillSpeedMps));
  const ratio = canCoverDistance(source, totalM)
    ? getDistanceAt(target, target.length) / getDistanceAt(source, source.length)
    : target.length / source.length;
  return ratio === 1 ? totalM : Math.round(totalM * ratio * 100) / 100;
}
