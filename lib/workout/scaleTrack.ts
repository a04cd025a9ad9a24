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

/** Gives the missing distance to the seconds without a treadmill, at no more than the workout's average speed. */
function fillUnmeasuredSeconds(points: readonly TrackPoint[], totalM: number): readonly TrackPoint[] {
  const missingM = totalM - getDistanceAt(points, points.length);
  const unmeasuredCount = points.filter((_, index) => isUnmeasured(points, index)).length;
  if (missingM <= 0 || unmeasuredCount === 0) return points;
  const fillSpeedMps = Math.min(missingM / unmeasuredCount, totalM / points.length);
  let filledM = 0;
  return points.map((point, index) => {
    const isFilled = isUnmeasured(points, index);
    if (isFilled) filledM += fillSpeedMps;
    return { ...point, speedMps: isFilled ? fillSpeedMps : point.speedMps, distanceM: point.distanceM + filledM };
  });
}

/**
 * Scales distance and speed by one factor, so that the track ends at exactly `totalM`.
 * If the belt moved for too few seconds to cover `totalM`, the speed is constant instead.
 */
export function scaleTrack(recordedPoints: readonly TrackPoint[], totalM: number): TrackPoint[] {
  const points = fillUnmeasuredSeconds(recordedPoints, totalM);
  const movingSec = points.filter(({ distanceM }, index) => distanceM > getDistanceAt(points, index)).length;
  if (totalM > movingSec * MAX_AVERAGE_SPEED_MPS) {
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
