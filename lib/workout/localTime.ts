import { format } from 'date-fns/format';

export const MAX_UTC_OFFSET_SEC = 18 * 3600;

/** An instant with the UTC offset that applied where and when it happened. */
export interface LocalStart {
  startedAt: number;
  utcOffsetSec: number;
}

/** A date whose UTC fields are the local wall-clock fields. Format it with `timeZone: 'UTC'`. */
export function getWallClockDate({ startedAt, utcOffsetSec }: LocalStart): Date {
  return new Date(startedAt + utcOffsetSec * 1000);
}

/** Noon of the local calendar day, in the phone's current time zone, for date-fns's calendar functions. */
function getCalendarDay(start: LocalStart): Date {
  const date = getWallClockDate(start);
  return new Date(date.getUTCFullYear(), date.getUTCMonth(), date.getUTCDate(), 12);
}

/** The local ISO week-year and week, such as `2026-W53`. Weeks start on Monday at 00:00. */
export function computeWeekKey(start: LocalStart): string {
  return format(getCalendarDay(start), "RRRR-'W'II");
}
