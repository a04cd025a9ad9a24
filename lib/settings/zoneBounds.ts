import { formatHeartRateRange, MISSING_VALUE } from '@/lib/format/quantities';
import { parseDecimal } from '@/lib/input/parseDecimal';
import { computeZoneBoundsBpm } from '@/lib/workout/zones';

import { zoneBoundSchema, zoneBoundsSchema } from './schemas';

interface ZoneField {
  bound: number | null;
  error: string | null;
}

/** `bounds` is null unless every field is valid. */
export function parseZoneBounds(texts: readonly string[]): { bounds: number[] | null; fields: ZoneField[] } {
  const results = texts.map((text) => parseDecimal(text, zoneBoundSchema));
  const { data, error: listError } = zoneBoundsSchema.safeParse(results.map(({ value }) => value));
  return {
    bounds: data ?? null,
    fields: results.map(({ value, error }, index) => ({
      bound: value,
      error: error ?? listError?.issues.find(({ path }) => path[0] === index)?.message ?? null,
    })),
  };
}

/** The range has no upper end for the last zone, or while the next field is invalid. */
export function describeZoneRange(fields: readonly ZoneField[], index: number, maxHr: number): string {
  const { bound } = fields[index];
  if (bound === null) return MISSING_VALUE;
  const [startBpm, nextStartBpm] = computeZoneBoundsBpm({ maxHr, bounds: [bound, fields[index + 1]?.bound ?? bound] });
  return formatHeartRateRange(startBpm, nextStartBpm);
}
