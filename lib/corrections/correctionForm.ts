import { z } from 'zod';

import { formatDistance, formatDuration, formatSpeed, joinQuantity } from '@/lib/format/quantities';
import { METERS_PER_UNIT, type Units } from '@/lib/format/units';
import { parseDecimal, type ParseResult } from '@/lib/input/parseDecimal';
import { parseDuration } from '@/lib/input/parseDuration';
import { buildKeptPoints, deriveFromKeptPoints } from '@/lib/workout/deriveWorkoutData';
import { MAX_AVERAGE_SPEED_MPS, projectDistance } from '@/lib/workout/scaleTrack';
import { excludeRanges, getDistanceAt } from '@/lib/workout/track';
import type { Sample, Sport, TimeRange, TrackPoint, Workout } from '@/lib/workout/types';

import { applyCorrection, type CorrectionValues } from './correctWorkout';

/** In kilometres or miles: the smallest distance that the screens show. */
const MIN_DISTANCE = 0.01;

/** Trims are in timer time, which excludes pauses. */
interface CorrectionInput {
  sport: Sport;
  countsIdleTime: boolean;
  startTrimText: string;
  endTrimText: string;
  /** Null until it is edited, so that the rounded text never replaces the exact distance. */
  distanceText: string | null;
}

interface CorrectionFormState {
  /** Text for the runner. */
  errors: Record<'startTrim' | 'endTrim' | 'distance', string | null>;
  distanceText: string;
  /** Of the kept part. */
  recordedDistanceM: number;
  /** Null while a field has an error. */
  result: { values: CorrectionValues; preview: Workout } | null;
}

/** Less than the length of `idleRanges` if sampling stopped within one. */
export function computeIdleDurationSec({ idleRanges }: Workout, samples: readonly Sample[]): number {
  return samples.length - excludeRanges(samples, idleRanges).length;
}

export function createCorrectionInput(workout: Workout, samples: readonly Sample[]): CorrectionInput {
  const { startSec, endSec } = workout.correction?.keptRange ?? { startSec: 0, endSec: Infinity };
  const countsIdleTime = workout.correction?.countsIdleTime ?? false;
  const countedSamples = countsIdleTime ? samples : excludeRanges(samples, workout.idleRanges);
  const formatTrim = ({ length }: Sample[]): string => (length > 0 ? formatDuration(length).value : '');
  return {
    sport: workout.sport,
    countsIdleTime,
    startTrimText: formatTrim(countedSamples.filter(({ t }) => t <= startSec)),
    endTrimText: formatTrim(countedSamples.filter(({ t }) => t > endSec)),
    distanceText: null,
  };
}

function parseTrim(text: string, availableSec: number): ParseResult<number> {
  if (text.trim() === '') return { value: 0, error: null };
  const result = parseDuration(text);
  if (result.value === null || result.value < availableSec) return result;
  return { value: null, error: `That leaves nothing. Trim less than ${formatDuration(availableSec).value}.` };
}

function findKeptRange(countedSamples: readonly Sample[], startTrimSec: number, endTrimSec: number): TimeRange | null {
  if (startTrimSec === 0 && endTrimSec === 0) return null;
  return {
    startSec: startTrimSec > 0 ? countedSamples[startTrimSec].t - 1 : 0,
    endSec: countedSamples[countedSamples.length - 1 - endTrimSec].t,
  };
}

/** Returns metres, or null for an empty field. */
function parseDistance(text: string, units: Units, durationSec: number): ParseResult<number | null> {
  if (text.trim() === '') return { value: null, error: null };
  const maxDistanceM = Math.max(durationSec * MAX_AVERAGE_SPEED_MPS, MIN_DISTANCE * METERS_PER_UNIT[units]);
  const maxDistance = formatDistance(maxDistanceM, units);
  const maxSpeed = joinQuantity(formatSpeed(MAX_AVERAGE_SPEED_MPS, units));
  const schema = z
    .number()
    .min(MIN_DISTANCE, `Enter at least ${MIN_DISTANCE} ${units}`)
    .max(
      Number(maxDistance.value),
      `Enter at most ${maxDistance.spoken}. More in ${formatDuration(durationSec).value} is faster than ${maxSpeed}.`,
    )
    // 16.1 * 1000 exceeds 16100 in floating point, which would open another lap.
    .transform((distance) => (units === 'km' ? Math.round(distance * 1e5) / 100 : distance * METERS_PER_UNIT.mi));
  return parseDecimal(text, schema);
}

/** The distance entered in an earlier correction, changed in proportion to the trim that keeps `keptPoints`. */
function projectStoredDistance(workout: Workout, samples: readonly Sample[], keptPoints: TrackPoint[]): number | null {
  const { correction } = workout;
  if (!correction?.distanceM) return null;
  return projectDistance(buildKeptPoints(workout, samples), correction.distanceM, keptPoints) || null;
}

export function evaluateCorrectionForm(
  workout: Workout,
  samples: readonly Sample[],
  input: CorrectionInput,
  units: Units,
): CorrectionFormState {
  const countedSamples = input.countsIdleTime ? samples : excludeRanges(samples, workout.idleRanges);
  const startTrim = parseTrim(input.startTrimText, countedSamples.length);
  const endTrim = parseTrim(input.endTrimText, countedSamples.length - (startTrim.value ?? 0));
  const keptRange = findKeptRange(countedSamples, startTrim.value ?? 0, endTrim.value ?? 0);
  const trimValues = { sport: input.sport, countsIdleTime: input.countsIdleTime, keptRange, distanceM: null };
  const points = buildKeptPoints(applyCorrection(workout, trimValues), samples);
  const recordedDistanceM = getDistanceAt(points, points.length);

  const distance =
    input.distanceText === null
      ? { value: projectStoredDistance(workout, samples, points), error: null }
      : parseDistance(input.distanceText, units, points.length);
  const currentDistanceM = distance.value ?? recordedDistanceM;
  const distanceText =
    input.distanceText ?? (currentDistanceM > 0 ? formatDistance(currentDistanceM, units).value : '');

  const errors = { startTrim: startTrim.error, endTrim: endTrim.error, distance: distance.error };
  const state = { errors, distanceText, recordedDistanceM };
  if (Object.values(errors).some((error) => error !== null)) return { ...state, result: null };
  const values = { ...trimValues, distanceM: distance.value };
  const preview = deriveFromKeptPoints(applyCorrection(workout, values), points).workout;
  return { ...state, result: { values, preview } };
}
