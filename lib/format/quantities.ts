import { METERS_PER_FOOT, METERS_PER_UNIT, type Units } from './units';

/** A value ready to show (`value`, `unit`) and to read aloud (`spoken`). */
export interface Quantity {
  value: string;
  unit: string;
  spoken: string;
}

export const MISSING_VALUE = '—';

const UNIT_NAMES: Record<Units, string> = { km: 'kilometre', mi: 'mile' };
const MAX_PACE_SEC = 3599;
/** Floating-point error and, in miles, the fraction that a console drops when it sends 1.00 mi as 1609 m. */
const DISTANCE_TOLERANCES_M: Record<Units, number> = { km: 1e-6, mi: 1 };

function createQuantity(value: string | undefined, unit: string, spokenUnit: string): Quantity {
  if (value === undefined) return { value: MISSING_VALUE, unit, spoken: 'not available' };
  return { value, unit, spoken: `${value} ${spokenUnit}` };
}

/** Value and unit on one line, such as `6.02 km`. */
export function joinQuantity({ value, unit }: Quantity): string {
  return value === MISSING_VALUE || unit === '' ? value : `${value} ${unit}`;
}

export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

export function formatDuration(durationSec: number): Quantity {
  const totalSec = Math.round(durationSec);
  const hours = Math.floor(totalSec / 3600);
  const minutes = Math.floor(totalSec / 60) % 60;
  const seconds = totalSec % 60;
  const fields = hours > 0 ? [hours, minutes, seconds] : [minutes, seconds];
  const spokenFields = [
    hours > 0 && formatCount(hours, 'hour'),
    minutes > 0 && formatCount(minutes, 'minute'),
    (seconds > 0 || totalSec === 0) && formatCount(seconds, 'second'),
  ];
  return {
    value: fields.map((field, index) => String(field).padStart(index > 0 ? 2 : 1, '0')).join(':'),
    unit: '',
    spoken: spokenFields.filter(Boolean).join(' '),
  };
}

/** Truncates, as consoles do, so that no distance shows before it is covered. */
export function formatDistance(distanceM: number | null, units: Units, fractionDigits = 2): Quantity {
  const scale = 10 ** fractionDigits;
  const distance = distanceM === null ? null : (distanceM + DISTANCE_TOLERANCES_M[units]) / METERS_PER_UNIT[units];
  const value = distance === null ? undefined : (Math.floor(distance * scale) / scale).toFixed(fractionDigits);
  return createQuantity(value, units, `${UNIT_NAMES[units]}s`);
}

export function formatSpeed(speedMps: number | null, units: Units): Quantity {
  const value = speedMps === null ? undefined : ((speedMps * 3600) / METERS_PER_UNIT[units]).toFixed(1);
  return createQuantity(value, units === 'km' ? 'km/h' : 'mph', `${UNIT_NAMES[units]}s per hour`);
}

/** A stopped belt, or one that needs an hour for a unit, has no pace. */
export function formatPace(speedMps: number | null, units: Units): Quantity {
  const paceSec = speedMps ? METERS_PER_UNIT[units] / speedMps : Infinity;
  if (paceSec > MAX_PACE_SEC) return createQuantity(undefined, `/${units}`, '');
  const { value, spoken } = formatDuration(paceSec);
  return { value, unit: `/${units}`, spoken: `${spoken} per ${UNIT_NAMES[units]}` };
}

export function formatIncline(inclinePct: number | null): Quantity {
  return createQuantity(inclinePct?.toFixed(1), '%', 'percent');
}

export function formatClimb(elevationGainM: number | null, units: Units): Quantity {
  if (units === 'km') return createQuantity(elevationGainM?.toFixed(0), 'm', 'metres');
  return createQuantity(
    elevationGainM === null ? undefined : (elevationGainM / METERS_PER_FOOT).toFixed(0),
    'ft',
    'feet',
  );
}

export function formatHeartRate(hr: number | null): Quantity {
  return createQuantity(hr?.toFixed(0), 'bpm', 'beats per minute');
}

/** `endBpm` is exclusive. Without one above `startBpm`, the range has no upper bound. */
export function formatHeartRateRange(startBpm: number, endBpm = startBpm): string {
  return endBpm > startBpm ? `${startBpm}–${endBpm - 1} bpm` : `${startBpm}+ bpm`;
}

export function formatCalories(kcal: number | null): Quantity {
  return createQuantity(kcal?.toFixed(0), 'kcal', 'kilocalories');
}
