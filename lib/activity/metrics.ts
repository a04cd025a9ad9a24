import {
  formatCalories,
  formatDistance,
  formatDuration,
  formatHeartRate,
  formatIncline,
  formatPace,
  formatSpeed,
  MISSING_VALUE,
  type Quantity,
} from '@/lib/format/quantities';
import type { Units } from '@/lib/format/units';
import { computeMaxHrPercent, computeZoneIndex } from '@/lib/workout/zones';
import type { LiveState } from '@/stores/liveStore';

export const METRIC_IDS = ['speed', 'pace', 'incline', 'distance', 'time', 'kcal', 'hr', 'zone', 'lap'] as const;

export type MetricId = (typeof METRIC_IDS)[number];

type MetricSource = Pick<LiveState, 'readings' | 'workout'>;

interface Metric {
  label: string;
  formatQuantity(source: MetricSource, units: Units): Quantity;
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
