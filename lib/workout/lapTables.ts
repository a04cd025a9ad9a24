import { METERS_PER_UNIT, type Units } from '@/lib/format/units';

import { computeLaps, createIntervalRules, DEFAULT_LAP_DISTANCE_M, type LapRules } from './laps';
import type { Lap, WorkoutData } from './types';

export type LapKind = 'lap' | 'split' | 'interval';

export interface LapTable {
  kind: LapKind;
  laps: Lap[];
}

function hasSameBoundaries(left: readonly Lap[], right: readonly Lap[]): boolean {
  return left.length === right.length && left.every(({ endSec }, index) => endSec === right[index].endSec);
}

/** Splits for a runner in miles whose laps are only the default kilometres. */
export function selectInitialLapKind({ lapDistanceM, lapMarksSec }: LapRules, units: Units): LapKind {
  return units === 'mi' && lapDistanceM === DEFAULT_LAP_DISTANCE_M && lapMarksSec.length === 0 ? 'split' : 'lap';
}

/** The laps, then the splits and the intervals unless they repeat the totals or an earlier table. */
export function computeLapTables({ workout, laps, points }: WorkoutData, units: Units): LapTable[] {
  const tables: LapTable[] = [{ kind: 'lap', laps }];
  const candidates: LapTable[] = [
    { kind: 'split', laps: computeLaps(points, { lapDistanceM: METERS_PER_UNIT[units], lapMarksSec: [] }) },
    { kind: 'interval', laps: computeLaps(points, createIntervalRules(workout)) },
  ];
  for (const candidate of candidates) {
    const isDuplicate = tables.some((table) => hasSameBoundaries(table.laps, candidate.laps));
    if (candidate.laps.length > 1 && !isDuplicate) tables.push(candidate);
  }
  return tables;
}
