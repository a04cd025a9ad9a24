import { formatDistance, formatDuration, joinQuantity, MISSING_VALUE, type Quantity } from '@/lib/format/quantities';
import type { Units } from '@/lib/format/units';
import type { LiveLap } from '@/lib/workout/LiveLapTracker';
import type { LiveWorkout } from '@/stores/liveStore';

interface DisplayText {
  text: string;
  spoken: string;
}

/** Joins a title and the quantities that have a value, as in "Lap 4 · 0.42 km · 2:14". */
function joinLine(title: string, quantities: Quantity[]): DisplayText {
  const available = quantities.filter(({ value }) => value !== MISSING_VALUE);
  return {
    text: [title, ...available.map(joinQuantity)].join(' · '),
    spoken: [title, ...available.map(({ spoken }) => spoken)].join(', '),
  };
}

/** Such as "Recording · 18:37 · 3.42 km". */
export function formatStatusLine(statusText: string, workout: LiveWorkout, units: Units): DisplayText {
  return joinLine(statusText, [formatDuration(workout.durationSec), formatDistance(workout.distanceM, units)]);
}

function formatLapTitle(label: string, { index }: LiveLap): string {
  return `${label} ${index + 1}`;
}

/** The current lap or, after a tap on Lap, the current interval. */
export function formatLapLine({ currentLap, intervals, distanceM }: LiveWorkout, units: Units): DisplayText {
  const lap = intervals?.current ?? currentLap;
  return joinLine(formatLapTitle(intervals ? 'Interval' : 'Lap', lap), [
    formatDistance(distanceM === null ? null : lap.distanceM, units),
    formatDuration(lap.durationSec),
  ]);
}

function formatSplit(label: string, durationSec: number): DisplayText {
  const { value, spoken } = formatDuration(durationSec);
  return { text: `${label} ${value}`, spoken: `${label} ${spoken}` };
}

/** What accompanies the lap line: the last lap, or the last interval and the current lap; in miles, the last mile too. */
export function formatLastSplits(workout: LiveWorkout, units: Units): DisplayText[] {
  const { currentLap, lastLap, intervals, lastMileSec } = workout;
  const mileSplits = units === 'mi' && lastMileSec !== null ? [formatSplit('Last mile', lastMileSec)] : [];
  if (!intervals) return lastLap ? [formatSplit('Last lap', lastLap.durationSec), ...mileSplits] : mileSplits;
  // The line has room for two durations, so the mile's replaces the lap's.
  const lapDurations = mileSplits.length > 0 ? [] : [formatDuration(currentLap.durationSec)];
  return [
    formatSplit('Last interval', intervals.last.durationSec),
    ...mileSplits,
    joinLine(formatLapTitle('On lap', currentLap), lapDurations),
  ];
}
