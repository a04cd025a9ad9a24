import { METERS_PER_UNIT } from '@/lib/format/units';

import { findTimerRanges, getDistanceAt } from './track';
import type { Sample, TrackPoint } from './types';

export const EFFORT_DISTANCES = [
  { distanceM: 1000, label: '1 km' },
  // A console sends 1.00 mi in whole metres.
  { distanceM: Math.floor(METERS_PER_UNIT.mi), label: '1 mile' },
  { distanceM: 5000, label: '5 km' },
  { distanceM: 10_000, label: '10 km' },
  { distanceM: 21_097.5, label: 'Half marathon' },
];

/** The coarsest counter steps within this distance. Until its first step, its error is unknown. */
const COUNTER_SYNC_DISTANCE_M = 200;
/** The fraction by which integrated speed may fall short of a distance that the counter completed. */
const SPEED_TOLERANCE = 0.02;
const EPSILON_M = 1e-6;

export interface Effort {
  distanceM: number;
  durationSec: number;
}

/** Cumulative distances by second. From second a to second b the belt covered at least `lowerM[b] - upperM[a]`. */
interface DistanceBounds {
  lowerM: number[];
  upperM: number[];
}

/** A drop ends once the counter has stepped after it, so drops that are closer together than that are merged. */
interface Drop {
  startSec: number;
  endSec: number;
  /** The first second at which the counter is known to be exact again. */
  syncSec: number;
  /** The distance at the lower of the speeds before and after. */
  maxDistanceM: number;
}

function findDrops(points: readonly TrackPoint[], integratedM: readonly number[]): Drop[] {
  const drops: Drop[] = [];
  let drop: Drop | null = null;
  let previous = { sec: 0, speedMps: 0 };
  for (let index = 0; index < points.length; index += 1) {
    const { speedMps } = points[index];
    if (speedMps === null) continue;
    if (index > previous.sec) {
      if (!drop) drops.push((drop = { startSec: previous.sec, endSec: 0, syncSec: 0, maxDistanceM: 0 }));
      drop.endSec = index;
      drop.maxDistanceM += (index - previous.sec) * Math.min(previous.speedMps, speedMps);
    }
    previous = { sec: index + 1, speedMps };
    if (!drop) continue;
    drop.syncSec = index + 1;
    if (integratedM[drop.syncSec] - integratedM[drop.endSec] >= COUNTER_SYNC_DISTANCE_M) drop = null;
  }
  return drops;
}

/** Integrates speed. The pace within a drop is unknown, so its distance counts only for an effort that spans it all. */
function computeSpeedBounds(points: readonly TrackPoint[], counterM: readonly number[]): DistanceBounds {
  const integratedM = [0];
  points.forEach(({ speedMps }, index) => integratedM.push(integratedM[index] + (speedMps ?? 0)));
  const credits = findDrops(points, integratedM).map(({ startSec, endSec, syncSec, maxDistanceM }) => {
    const unexplainedM = counterM[syncSec] - counterM[startSec] - (integratedM[syncSec] - integratedM[startSec]);
    const uncertaintyM = integratedM[startSec] < COUNTER_SYNC_DISTANCE_M ? COUNTER_SYNC_DISTANCE_M : 0;
    const creditM = Math.max(0, Math.min(maxDistanceM, unexplainedM - uncertaintyM));
    return { firstSec: startSec + 1, lastSec: endSec, creditM };
  });

  function addCredits(position: 'firstSec' | 'lastSec'): number[] {
    const creditsBySec = new Map(credits.map((credit) => [credit[position], credit.creditM]));
    let totalCreditM = 0;
    return integratedM.map((distanceM, sec) => distanceM + (totalCreditM += creditsBySec.get(sec) ?? 0));
  }

  return { lowerM: addCredits('lastSec'), upperM: addCredits('firstSec') };
}

/** Returns a function from ascending end seconds to the latest start that covers `distanceM`, or -Infinity. */
function createStartFinder({ lowerM, upperM }: DistanceBounds, distanceM: number): (endSec: number) => number {
  let startSec = 0;
  return (endSec) => {
    const startM = lowerM[endSec] - distanceM + EPSILON_M;
    if (startM < upperM[0]) return -Infinity;
    while (upperM[startSec + 1] <= startM) startSec += 1;
    const isDropNext = upperM[startSec + 1] > lowerM[startSec + 1];
    return startSec + (isDropNext ? 0 : (startM - upperM[startSec]) / (upperM[startSec + 1] - upperM[startSec]));
  };
}

/** The duration without the leading and trailing seconds in which the belt is known to be stopped. */
function computeActiveSpanSec(points: readonly TrackPoint[]): number {
  const activePoints = points.filter(({ speedMps }) => speedMps !== 0);
  return activePoints[activePoints.length - 1].t - activePoints[0].t + 1;
}

/** The shortest time for each of `EFFORT_DISTANCES`, or Infinity, in `points` that hold no pause. */
function computeShortestDurations(points: readonly TrackPoint[], initialDistanceM: number): number[] {
  const counterM = [initialDistanceM, ...points.map(({ distanceM }) => distanceM)];
  const speedBounds = computeSpeedBounds(points, counterM);
  const { lowerM, upperM } = speedBounds;
  const confirmedM = lowerM[points.length];
  return EFFORT_DISTANCES.map(({ distanceM }) => {
    const isCounted = counterM[points.length] - initialDistanceM + EPSILON_M >= distanceM;
    if (!isCounted || confirmedM < distanceM * (1 - SPEED_TOLERANCE)) return Infinity;
    // A shortfall within the tolerance is added at the average pace.
    if (confirmedM + EPSILON_M < distanceM) return (computeActiveSpanSec(points) * distanceM) / confirmedM;
    const findCounterStart = createStartFinder({ lowerM: counterM, upperM: counterM }, distanceM);
    const findSpeedStart = createStartFinder(speedBounds, distanceM);
    let shortestSec = Infinity;
    let windowSec = Infinity;
    for (let endSec = 1; endSec <= points.length; endSec += 1) {
      // An effort can be shorter only if the last `windowSec` seconds cover the distance, which is cheap to test.
      if (lowerM[endSec] - distanceM + EPSILON_M < upperM[endSec > windowSec ? endSec - windowSec : 0]) continue;
      shortestSec = Math.min(shortestSec, endSec - Math.min(findSpeedStart(endSec), findCounterStart(endSec)));
      windowSec = Math.ceil(shortestSec);
    }
    return shortestSec;
  });
}

/** Removes the speeds that a distance correction estimated for seconds in which the treadmill measured no movement. */
export function removeEstimatedSpeeds(points: readonly TrackPoint[], samples: readonly Sample[]): TrackPoint[] {
  const measuredSecs = new Set(samples.filter(({ speedMps }) => speedMps).map(({ t }) => t));
  return points.map((point) => (point.speedMps && !measuredSecs.has(point.t) ? { ...point, speedMps: 0 } : point));
}

/**
 * A workout's fastest time for each distance that it covered between two pauses, in O(n). The counter leads the belt
 * after a first step or a spike, and speed outlasts a stop, so an effort needs both to show the distance.
 */
export function computeBestEfforts(points: readonly TrackPoint[]): Effort[] {
  const efforts = EFFORT_DISTANCES.map(({ distanceM }) => ({ distanceM, durationSec: Infinity }));
  let startIndex = 0;
  for (const { startSec, endSec } of findTimerRanges(points)) {
    const rangePoints = points.slice(startIndex, startIndex + endSec - startSec);
    computeShortestDurations(rangePoints, getDistanceAt(points, startIndex)).forEach((durationSec, index) => {
      efforts[index].durationSec = Math.min(efforts[index].durationSec, Math.round(durationSec));
    });
    startIndex += rangePoints.length;
  }
  return efforts.filter(({ durationSec }) => durationSec < Infinity);
}
