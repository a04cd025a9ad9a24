import { findTimerRanges } from '@/lib/workout/track';
import type { TimeRange, WorkoutData } from '@/lib/workout/types';

const INTERVAL_DURATION_SEC = 60;
/** Health Connect rejects a record with a higher value. */
const MAX_HR_BPM = 300;

/** At most a minute of timer time, with no pause inside. `distanceM` and `kcal` are its increases. */
interface HealthInterval extends TimeRange {
  distanceM: number;
  kcal: number;
  heartRates: { offsetSec: number; hr: number }[];
}

/** What both health stores receive. Times are seconds since the workout's `startedAt`. */
interface HealthSession extends TimeRange {
  pauses: TimeRange[];
  intervals: HealthInterval[];
}

/** `points` must not be empty. The intervals sum to the workout's totals. */
export function buildHealthSession({ points }: WorkoutData): HealthSession {
  const intervals: HealthInterval[] = [];
  let interval: HealthInterval | undefined;
  let previousDistanceM = 0;
  let previousKcal = 0;
  for (const { t, distanceM, kcal, hr } of points) {
    if (interval?.endSec !== t - 1 || t - interval.startSec > INTERVAL_DURATION_SEC) {
      interval = { startSec: t - 1, endSec: t, distanceM: 0, kcal: 0, heartRates: [] };
      intervals.push(interval);
    }
    interval.endSec = t;
    interval.distanceM += distanceM - previousDistanceM;
    interval.kcal += (kcal ?? previousKcal) - previousKcal;
    if (hr !== null && hr <= MAX_HR_BPM) interval.heartRates.push({ offsetSec: t - 1, hr });
    previousDistanceM = distanceM;
    previousKcal = kcal ?? previousKcal;
  }
  const ranges = findTimerRanges(points);
  const pauses = ranges.slice(1).map((range, index) => ({ startSec: ranges[index].endSec, endSec: range.startSec }));
  return { startSec: ranges[0].startSec, endSec: ranges[ranges.length - 1].endSec, pauses, intervals };
}
