export interface ZoneConfig {
  maxHr: number;
  /** The lower bounds of zones 1 to 5, in percent of `maxHr`. */
  bounds: number[];
}

export const ZONE_COUNT = 5;
export const DEFAULT_MAX_HR = 190;
export const DEFAULT_ZONE_BOUNDS = [50, 60, 70, 80, 90];
export const MAX_HR_LIMITS = { min: 100, max: 230 };
export const ZONE_BOUND_LIMITS_PCT = { min: 30, max: 100 };

/** Returns 1 to 5, or 0 below the first bound. Integer comparison keeps the boundaries exact. */
export function computeZoneIndex(hr: number, { maxHr, bounds }: ZoneConfig): number {
  let zoneIndex = 0;
  while (zoneIndex < bounds.length && hr * 100 >= bounds[zoneIndex] * maxHr) zoneIndex += 1;
  return zoneIndex;
}

/** Rounds down, so that the percentage never reaches a bound before the zone does. */
export function computeMaxHrPercent(hr: number, maxHr: number): number {
  return Math.floor((hr * 100) / maxHr);
}

/** The lowest heart rate of each of zones 1 to 5. */
export function computeZoneBoundsBpm({ maxHr, bounds }: ZoneConfig): number[] {
  return bounds.map((bound) => Math.ceil((bound * maxHr) / 100));
}
