import { computeMonthRange } from '@/lib/progress/calendar';
import { getWallClockDate, type LocalStart } from '@/lib/workout/localTime';

/** Formats wall-clock dates in the phone's locale. Construction is slow on Hermes, so each format is built once. */
function createDateFormat(options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat {
  return new Intl.DateTimeFormat(undefined, { ...options, timeZone: 'UTC' });
}

const DAY_FORMATS = {
  withoutYear: createDateFormat({ weekday: 'long', day: 'numeric', month: 'short' }),
  withYear: createDateFormat({ weekday: 'long', day: 'numeric', month: 'short', year: 'numeric' }),
  short: createDateFormat({ day: 'numeric', month: 'short' }),
  shortWithYear: createDateFormat({ day: 'numeric', month: 'short', year: 'numeric' }),
  weekday: createDateFormat({ weekday: 'long' }),
  weekdayInitial: createDateFormat({ weekday: 'narrow' }),
};
const TIME_FORMAT = createDateFormat({ hour: 'numeric', minute: '2-digit' });
const MONTH_FORMAT = createDateFormat({ month: 'long', year: 'numeric' });

export function formatDay(wallClockMs: number, dayFormat: keyof typeof DAY_FORMATS): string {
  return DAY_FORMATS[dayFormat].format(wallClockMs);
}

/** Such as `28 Dec – 3 Jan 2027`. */
export function formatDayRange(firstDayMs: number, lastDayMs: number): string {
  return `${formatDay(firstDayMs, 'short')} – ${formatDay(lastDayMs, 'shortWithYear')}`;
}

/** The day and time in the UTC offset of the recording, such as `Tuesday 5 Jan · 18:04`. */
export function formatStartTime(start: LocalStart, dayFormat: keyof typeof DAY_FORMATS): string {
  const date = getWallClockDate(start);
  return `${DAY_FORMATS[dayFormat].format(date)} · ${TIME_FORMAT.format(date)}`;
}

export function formatMonth(monthKey: string): string {
  return MONTH_FORMAT.format(computeMonthRange(monthKey).startMs);
}
