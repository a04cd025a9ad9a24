import type { Tier } from '@/lib/billing/tier';

import type { ZoneConfig } from './zones';

/** A discarded workout is deleted, so that state is never stored. */
export type WorkoutState = 'recording' | 'paused' | 'interrupted' | 'completed';

export type Sport = 'run' | 'walk';

/** The second that ends `t` seconds after the start, pauses included. `distanceM` and `kcal` are running totals. */
export interface Sample {
  t: number;
  speedMps: number | null;
  inclinePct: number | null;
  distanceM: number | null;
  kcal: number | null;
  hr: number | null;
  gap: boolean;
}

/** A counted sample, whose `distanceM` has each counter step spread over the seconds before it. */
export interface TrackPoint extends Sample {
  distanceM: number;
}

/** Covers the samples with `startSec < t <= endSec`. */
export interface TimeRange {
  startSec: number;
  endSec: number;
}

export type LapTrigger = 'distance' | 'manual' | 'finish';

export interface Lap extends TimeRange {
  /** Zero-based. */
  index: number;
  /** Excludes pauses, unlike `endSec - startSec`. */
  durationSec: number;
  distanceM: number;
  avgHr: number | null;
  avgSpeedMps: number;
  trigger: LapTrigger;
}

export interface WorkoutTotals {
  durationSec: number;
  distanceM: number;
  elevationGainM: number;
  /** False when no sample has an incline, so that `elevationGainM` is unknown. */
  hasIncline: boolean;
  kcal: number | null;
  avgHr: number | null;
  maxHr: number | null;
  avgSpeedMps: number;
  /** Indexed by zone; index 0 is "below zone 1". */
  zoneDurationsSec: number[];
}

/** The runner's changes to a completed workout. The samples stay as recorded. */
export interface Correction {
  /** The samples in `idleRanges` count, as for a run that went on through a long drop. */
  countsIdleTime: boolean;
  /** The part that a trim keeps, or null for all. */
  keptRange: TimeRange | null;
  /** The distance of the kept part as the runner entered it, or null for the recorded one. */
  distanceM: number | null;
  recordedSport: Sport;
}

export interface Workout extends WorkoutTotals {
  id: string;
  title: string;
  /** Epoch milliseconds. */
  startedAt: number;
  /** `startedAt` plus the last counted sample's `t`; null until the workout is completed. */
  endedAt: number | null;
  utcOffsetSec: number;
  weekKey: string;
  state: WorkoutState;
  sport: Sport;
  createdByTier: Tier;
  lapDistanceM: number;
  zones: ZoneConfig;
  treadmillId: string | null;
  hrId: string | null;
  /** The `t` of each tap on Lap, ascending. */
  lapMarksSec: number[];
  /** Idle pauses, ascending. Their samples stay stored, and count only by a correction. */
  idleRanges: TimeRange[];
  correction: Correction | null;
}

/** All that a chart or an export needs. */
export interface WorkoutData {
  workout: Workout;
  laps: Lap[];
  points: TrackPoint[];
}
