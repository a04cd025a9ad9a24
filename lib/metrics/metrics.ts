import {
  formatCalories,
  formatDistance,
  formatDuration,
  formatHeartRate,
  formatIncline,
  formatPace,
  formatSpeed,
  joinQuantity,
  MISSING_VALUE,
  type Quantity,
} from '@/lib/format/quantities';
import type { Units } from '@/lib/format/units';
import type { LiveLap } from '@/lib/workout/LiveLapTracker';
import { computeMaxHrPercent, computeZoneIndex } from '@/lib/workout/zones';
import type { LiveState, LiveWorkout } from '@/stores/liveStore';

export const METRIC_IDS = ['speed', 'pace', 'incline', 'distance', 'time', 'kcal', 'hr', 'zone', 'lap'] as const;

export type MetricId = (typeof METRIC_IDS)[number];

export type MetricSource = Pick<LiveState, 'readings' | 'workout'>;

interface Metric {
  label: string;
  formatQuantity(source: MetricSource, units: Units): Quantity;
}

interface DisplayText {
  text: string;
  spoken: string;
}

interface LiveZone {
  /** 0 is "below zone 1". */
  index: number;
  maxHrPercent: number;
}

function computeLiveZone({ readings: { hr }, workout }: MetricSource): LiveZone | null {
  if (hr === null || !workout) return null;
  return { index: computeZoneIndex(hr, workout.zones), maxHrPercent: computeMaxHrPercent(hr, workout.zones.maxHr) };
}

function formatHeartRateQuantity(source: MetricSource): Quantity {
  const quantity = formatHeartRate(source.readings.hr);
  const zone = computeLiveZone(source);
  if (!zone) return quantity;
  return { ...quantity, spoken: `${quantity.value}, ${zone.index > 0 ? `zone ${zone.index}` : 'below zone 1'}` };
}

function formatZoneQuantity(source: MetricSource): Quantity {
  const zone = computeLiveZone(source);
  if (!zone) return { value: MISSING_VALUE, unit: '', spoken: 'not available' };
  return {
    value: zone.index > 0 ? String(zone.index) : '<1',
    unit: `${zone.maxHrPercent}%`,
    spoken: `${zone.index || 'below 1'}, ${zone.maxHrPercent} percent of maximum heart rate`,
  };
}

function formatLapQuantity({ workout }: MetricSource): Quantity {
  const { value, spoken } = formatDuration(workout?.currentLap.durationSec ?? 0);
  const unit = `lap ${(workout?.currentLap.index ?? 0) + 1}`;
  return { value, unit, spoken: `${spoken}, ${unit}` };
}

export const METRICS: Record<MetricId, Metric> = {
  speed: { label: 'Speed', formatQuantity: ({ readings }, units) => formatSpeed(readings.speedMps, units) },
  pace: { label: 'Pace', formatQuantity: ({ readings }, units) => formatPace(readings.speedMps, units) },
  incline: { label: 'Incline', formatQuantity: ({ readings }) => formatIncline(readings.inclinePct) },
  distance: {
    label: 'Distance',
    formatQuantity: ({ workout }, units) => formatDistance(workout?.distanceM ?? null, units),
  },
  time: { label: 'Time', formatQuantity: ({ workout }) => formatDuration(workout?.durationSec ?? 0) },
  kcal: { label: 'Calories', formatQuantity: ({ workout }) => formatCalories(workout?.kcal ?? null) },
  hr: { label: 'Heart rate', formatQuantity: formatHeartRateQuantity },
  zone: { label: 'Zone', formatQuantity: formatZoneQuantity },
  lap: { label: 'Lap time', formatQuantity: formatLapQuantity },
};

/** `spoken` includes the label, as in "Heart rate 142, zone 3". */
export function formatMetric(metricId: MetricId, source: MetricSource, units: Units): Quantity & { label: string } {
  const { label, formatQuantity } = METRICS[metricId];
  const quantity = formatQuantity(source, units);
  return { ...quantity, label, spoken: `${label} ${quantity.spoken}` };
}

/** `zoneIndex` is 0 below zone 1, and null without a heart rate. */
export function formatZone(source: MetricSource): { zoneIndex: number | null; text: string } {
  const zone = computeLiveZone(source);
  if (!zone) return { zoneIndex: null, text: 'No heart rate' };
  return {
    zoneIndex: zone.index,
    text: zone.index > 0 ? `Zone ${zone.index} · ${zone.maxHrPercent}%` : 'Below zone 1',
  };
}

export function formatWorkoutStatus({ state }: Pick<LiveWorkout, 'state'>): string {
  return { recording: 'Recording', paused: 'Paused', interrupted: 'Reconnecting…' }[state];
}

/** The state, or the fault that takes precedence over it. */
export function formatStatus(workout: LiveWorkout): { statusText: string; isWarning: boolean } {
  if (workout.hasWriteError) return { statusText: 'Couldn’t save', isWarning: true };
  if (workout.state === 'recording' && workout.isTreadmillSilent)
    return { statusText: 'No data from treadmill', isWarning: true };
  return { statusText: formatWorkoutStatus(workout), isWarning: workout.state === 'interrupted' };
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
export function formatStatusLine(workout: LiveWorkout, units: Units): DisplayText {
  const { durationSec, distanceM } = workout;
  return joinLine(formatWorkoutStatus(workout), [formatDuration(durationSec), formatDistance(distanceM, units)]);
}

function formatLapTitle(noun: 'Lap' | 'Interval', { index }: LiveLap): string {
  return `${noun} ${index + 1}`;
}

/** The current lap or, after a tap on Lap, the current interval. */
export function formatLapLine({ currentLap, intervals, distanceM }: LiveWorkout, units: Units): DisplayText {
  const lap = intervals?.current ?? currentLap;
  return joinLine(formatLapTitle(intervals ? 'Interval' : 'Lap', lap), [
    formatDistance(distanceM === null ? null : lap.distanceM, units),
    formatDuration(lap.durationSec),
  ]);
}

function formatSplit(label: string, durationSec: number, spokenLabel = label): DisplayText {
  const { value, spoken } = formatDuration(durationSec);
  return { text: `${label} ${value}`, spoken: `${spokenLabel} ${spoken}` };
}

/** What accompanies the lap line: the last lap, or the last interval and the current lap; in miles, the last mile too. */
export function formatLastSplits(workout: LiveWorkout, units: Units): DisplayText[] {
  const { currentLap, lastLap, intervals, lastMileSec } = workout;
  const mileSplits =
    units === 'mi' && lastMileSec !== null
      ? [formatSplit(intervals ? 'Mile' : 'Last mile', lastMileSec, 'Last mile')]
      : [];
  if (!intervals) return lastLap ? [formatSplit('Last lap', lastLap.durationSec), ...mileSplits] : mileSplits;
  // One line holds two durations at the largest font scale, so the mile's replaces the lap's.
  const lapDurations = mileSplits.length > 0 ? [] : [formatDuration(currentLap.durationSec)];
  return [
    formatSplit('Last', intervals.last.durationSec, 'Last interval'),
    joinLine(formatLapTitle('Lap', currentLap), lapDurations),
    ...mileSplits,
  ];
}
