import type { LapTrigger, TimeRange, WorkoutData } from '@/lib/workout/types';

/** What a lap message and the session message have in common. An unknown value is null. */
export interface Summary extends TimeRange {
  timerSec: number;
  distanceM: number | null;
  kcal: number | null;
  ascentM: number | null;
  avgSpeedMps: number | null;
  maxSpeedMps: number | null;
  avgHr: number | null;
  maxHr: number | null;
}

export interface LapSummary extends Summary {
  trigger: LapTrigger;
}

/** Laps take differences of rounded running totals, so that they sum to the session exactly. */
export function computeSummaries({ workout, laps, points }: WorkoutData): { session: Summary; laps: LapSummary[] } {
  const hasDistance = workout.distanceM > 0 || points.some(({ speedMps }) => speedMps !== null);
  const startSec = workout.correction?.keptRange?.startSec ?? 0;
  const lapSummaries: LapSummary[] = [];
  let [index, pointDistanceM, lapEndDistanceM, ascentM, kcal, sessionMaxSpeedMps] = [0, 0, 0, 0, 0, -1];
  for (const lap of laps) {
    const start = { distanceM: lapEndDistanceM, ascentM, kcal };
    let maxSpeedMps = -1;
    let maxHr = -1;
    for (const endIndex = index + lap.durationSec; index < endIndex; index += 1) {
      const { speedMps, hr, inclinePct, distanceM, kcal: pointKcal } = points[index];
      if (speedMps !== null && speedMps > maxSpeedMps) maxSpeedMps = speedMps;
      if (hr !== null && hr > maxHr) maxHr = hr;
      if (inclinePct !== null && inclinePct > 0) ascentM += (inclinePct / 100) * (distanceM - pointDistanceM);
      if (pointKcal !== null) kcal = pointKcal;
      pointDistanceM = distanceM;
    }
    lapEndDistanceM = index < points.length ? lapEndDistanceM + lap.distanceM : workout.distanceM;
    sessionMaxSpeedMps = Math.max(sessionMaxSpeedMps, maxSpeedMps);
    lapSummaries.push({
      startSec: lap.index === 0 ? startSec : lap.startSec,
      endSec: lap.endSec,
      timerSec: lap.durationSec,
      distanceM: hasDistance ? (Math.round(lapEndDistanceM * 100) - Math.round(start.distanceM * 100)) / 100 : null,
      kcal: workout.kcal === null ? null : kcal - start.kcal,
      ascentM: workout.hasIncline ? Math.round(ascentM) - Math.round(start.ascentM) : null,
      avgSpeedMps: hasDistance ? lap.avgSpeedMps : null,
      maxSpeedMps: maxSpeedMps < 0 ? null : maxSpeedMps,
      avgHr: lap.avgHr,
      maxHr: maxHr < 0 ? null : maxHr,
      trigger: lap.trigger,
    });
  }
  const session: Summary = {
    startSec,
    endSec: points.at(-1)?.t ?? startSec,
    timerSec: workout.durationSec,
    distanceM: hasDistance ? workout.distanceM : null,
    kcal: workout.kcal,
    ascentM: workout.hasIncline ? workout.elevationGainM : null,
    avgSpeedMps: hasDistance ? workout.avgSpeedMps : null,
    maxSpeedMps: sessionMaxSpeedMps < 0 ? null : sessionMaxSpeedMps,
    avgHr: workout.avgHr,
    maxHr: workout.maxHr,
  };
  return { session, laps: lapSummaries };
}
