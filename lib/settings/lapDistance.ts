import { z } from 'zod';

import { METERS_PER_UNIT, type Units } from '@/lib/format/units';
import { parseDecimal, type ParseResult } from '@/lib/input/parseDecimal';
import { LAP_DISTANCE_LIMITS_M } from '@/lib/workout/laps';

import { lapDistanceSchema } from './schemas';

export const LAP_DISTANCE_PRESETS_M = [400, METERS_PER_UNIT.km, METERS_PER_UNIT.mi];

export function formatLapDistanceInput(distanceM: number, units: Units): string {
  return String(Number((distanceM / METERS_PER_UNIT[units]).toFixed(3)));
}

/** Uses the unit that the distance was chosen in: metric distances are whole metres, and the others are miles. */
export function formatLapDistance(distanceM: number): string {
  const units = Number.isInteger(distanceM) ? 'km' : 'mi';
  if (units === 'km' && distanceM < METERS_PER_UNIT.km) return `${distanceM} m`;
  return `${formatLapDistanceInput(distanceM, units)} ${units}`;
}

/** Returns metres. The rounded text of a preset, a limit or `currentDistanceM` gives that exact distance. */
export function parseLapDistance(text: string, units: Units, currentDistanceM: number): ParseResult<number> {
  const exactDistancesM = [...LAP_DISTANCE_PRESETS_M, ...Object.values(LAP_DISTANCE_LIMITS_M), currentDistanceM];
  function convertToMeters(distance: number): number {
    const exactM = exactDistancesM.find((distanceM) => formatLapDistanceInput(distanceM, units) === String(distance));
    const convertedM = distance * METERS_PER_UNIT[units];
    return exactM ?? (units === 'km' ? Math.round(convertedM) : convertedM);
  }
  return parseDecimal(text, z.number().transform(convertToMeters).pipe(lapDistanceSchema));
}
