import type { TrackPoint, Workout, WorkoutTotals } from './types';
import { computeZoneIndex, ZONE_COUNT, type ZoneConfig } from './zones';

/** An energy counter that is still 0 after this distance is not implemented by the treadmill. */
const ZERO_ENERGY_LIMIT_M = 500;

export function resolveKcal(kcal: number | null, distanceM: number): number | null {
  return kcal === 0 && distanceM >= ZERO_ENERGY_LIMIT_M ? null : kcal;
}

/** Without a treadmill, a distance of 0 was never measured. */
export function hasDistance({ distanceM, treadmillId }: Workout): boolean {
  return distanceM > 0 || treadmillId !== null;
}

export function computeAverageHr(points: readonly TrackPoint[], startIndex: number, endIndex: number): number | null {
  let hrSum = 0;
  let hrCount = 0;
  for (let index = startIndex; index < endIndex; index += 1) {
    const { hr } = points[index];
    if (hr === null) continue;
    hrSum += hr;
    hrCount += 1;
  }
  return hrCount > 0 ? Math.round(hrSum / hrCount) : null;
}

export function computeTotals(points: readonly TrackPoint[], zones: ZoneConfig): WorkoutTotals {
  const zoneDurationsSec = new Array<number>(ZONE_COUNT + 1).fill(0);
  let distanceM = 0;
  let elevationGainM = 0;
  let hasIncline = false;
  let kcal: number | null = null;
  let maxHr: number | null = null;
  const zoneIndexesByHr: number[] = [];
  for (let index = 0; index < points.length; index += 1) {
    const point = points[index];
    if (point.inclinePct !== null) {
      hasIncline = true;
      if (point.inclinePct > 0) elevationGainM += (point.inclinePct / 100) * (point.distanceM - distanceM);
    }
    distanceM = point.distanceM;
    kcal = point.kcal ?? kcal;
    if (point.hr !== null) {
      if (maxHr === null || point.hr > maxHr) maxHr = point.hr;
      zoneDurationsSec[(zoneIndexesByHr[point.hr] ??= computeZoneIndex(point.hr, zones))] += 1;
    }
  }
  return {
    durationSec: points.length,
    distanceM,
    elevationGainM,
    hasIncline,
    kcal: resolveKcal(kcal, distanceM),
    avgHr: computeAverageHr(points, 0, points.length),
    maxHr,
    avgSpeedMps: points.length > 0 ? distanceM / points.length : 0,
    zoneDurationsSec,
  };
}
