import { METERS_PER_UNIT } from '@/lib/format/units';

import { createIntervalRules, findLapBoundaries, type LapRules, TRACK_START, type TrackPosition } from './laps';
import { findTimerSecAt, getDistanceAt, type Track } from './track';

export interface LiveLap {
  /** Zero-based. */
  index: number;
  durationSec: number;
  distanceM: number;
}

export interface LiveLaps {
  currentLap: LiveLap;
  lastLap: LiveLap | null;
  /** Bounded by lap marks only. Null before the first lap mark. */
  intervals: { current: LiveLap; last: LiveLap } | null;
  /** Duration of the last whole mile. */
  lastMileSec: number | null;
}

function measureLap(index: number, start: TrackPosition, end: TrackPosition): LiveLap {
  return { index, durationSec: end.timerSec - start.timerSec, distanceM: Math.max(0, end.distanceM - start.distanceM) };
}

function measureLastMileSec({ points }: Track): number | null {
  const totalM = getDistanceAt(points, points.length);
  const endM = totalM - (totalM % METERS_PER_UNIT.mi);
  return endM > 0 ? Math.round(findTimerSecAt(points, endM) - findTimerSecAt(points, endM - METERS_PER_UNIT.mi)) : null;
}

/** Tracks laps incrementally, recomputing only the part that a later distance step can still change. */
class BoundaryTracker {
  private track: Track | null = null;
  private boundaries = [TRACK_START];
  private stepStartIndex = 0;
  private totalM = 0;
  private markCount = 0;

  measureLaps(track: Track, rules: LapRules, distanceM: number): { current: LiveLap; last: LiveLap | null } {
    this.updateBoundaries(track, rules);
    const { boundaries } = this;
    const index = boundaries.length - 1;
    return {
      current: measureLap(index, boundaries[index], { timerSec: track.points.length, distanceM }),
      last: index > 0 ? measureLap(index - 1, boundaries[index - 1], boundaries[index]) : null,
    };
  }

  private updateBoundaries(track: Track, rules: LapRules): void {
    const isSameTrack = track === this.track;
    const totalM = getDistanceAt(track.points, track.points.length);
    if (isSameTrack && totalM === this.totalM && rules.lapMarksSec.length === this.markCount) return;
    const { boundaries } = this;
    const firstOpenSec = isSameTrack ? this.stepStartIndex : 0;
    while (boundaries.length > 1 && boundaries[boundaries.length - 1].timerSec >= firstOpenSec) boundaries.pop();
    boundaries.push(...findLapBoundaries(track.points, rules, boundaries[boundaries.length - 1]));
    this.track = track;
    this.stepStartIndex = track.stepStartIndex;
    this.totalM = totalM;
    this.markCount = rules.lapMarksSec.length;
  }
}

export class LiveLapTracker {
  private readonly lapTracker = new BoundaryTracker();
  private readonly intervalTracker = new BoundaryTracker();

  /** `distanceM` is the running total, which may be a packet ahead of the track. */
  measureLaps(track: Track, rules: LapRules, distanceM: number): LiveLaps {
    const laps = this.lapTracker.measureLaps(track, rules, distanceM);
    const { current, last } = this.intervalTracker.measureLaps(track, createIntervalRules(rules), distanceM);
    return {
      currentLap: laps.current,
      lastLap: laps.last,
      intervals: last && { current, last },
      lastMileSec: measureLastMileSec(track),
    };
  }
}
