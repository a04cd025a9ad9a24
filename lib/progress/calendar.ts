import { getWallClockDate, type LocalStart } from '@/lib/workout/localTime';

// Every time in this module is in wall-clock milliseconds, in which each day has the same length.
export const DAY_MS = 86_400_000;
export const DAYS_PER_WEEK = 7;
export const WEEK_MS = DAYS_PER_WEEK * DAY_MS;

/** Consecutive periods of equal length. */
export interface Periods {
  startMs: number;
  periodMs: number;
  periodCount: number;
}

/** The first and the last day that a view can show. */
export interface DayRange {
  firstDayMs: number;
  lastDayMs: number;
}

export function computeDayStartMs(start: LocalStart): number {
  return Math.floor(getWallClockDate(start).getTime() / DAY_MS) * DAY_MS;
}

/** The Monday on or before `dayMs`. */
export function computeWeekStartMs(dayMs: number): number {
  return dayMs - ((new Date(dayMs).getUTCDay() + 6) % DAYS_PER_WEEK) * DAY_MS;
}

export function getMonthKey(wallClockMs: number): string {
  return new Date(wallClockMs).toISOString().slice(0, 7);
}

/** The month's wall-clock milliseconds; `endMs` is exclusive. */
export function computeMonthRange(monthKey: string): { startMs: number; endMs: number } {
  const [year, month] = monthKey.split('-').map(Number);
  return { startMs: Date.UTC(year, month - 1), endMs: Date.UTC(year, month) };
}

export function computeMonthDays(dayMs: number): Periods {
  const { startMs, endMs } = computeMonthRange(getMonthKey(dayMs));
  return { startMs, periodMs: DAY_MS, periodCount: (endMs - startMs) / DAY_MS };
}

export interface MonthGroup<Item> {
  /** The year and month in the UTC offset of the recording, such as `2027-01`. */
  key: string;
  data: Item[];
}

/** Newest month first. After a change of time zone, the items of one month need not be adjacent. */
export function groupByMonth<Item extends LocalStart>(items: readonly Item[]): MonthGroup<Item>[] {
  const itemsByMonth: Record<string, Item[]> = {};
  for (const item of items) (itemsByMonth[getMonthKey(getWallClockDate(item).getTime())] ??= []).push(item);
  return Object.keys(itemsByMonth)
    .sort()
    .reverse()
    .map((key) => ({ key, data: itemsByMonth[key] }));
}

/** Rows from Monday to Sunday of consecutive `days`, padded with undefined. */
export function groupByWeek<Day extends { startMs: number }>(days: readonly Day[]): (Day | undefined)[][] {
  const paddingCount = (days[0].startMs - computeWeekStartMs(days[0].startMs)) / DAY_MS;
  return Array.from({ length: Math.ceil((paddingCount + days.length) / DAYS_PER_WEEK) }, (_, rowIndex) =>
    Array.from(
      { length: DAYS_PER_WEEK },
      (_, columnIndex) => days[rowIndex * DAYS_PER_WEEK + columnIndex - paddingCount],
    ),
  );
}

/** The page of `weekCount` weeks that holds the week at `weekMs`, where the last page ends with `lastWeekMs`. */
export function computeWeekPage(weekMs: number, lastWeekMs: number, weekCount: number): Periods {
  const pageMs = weekCount * WEEK_MS;
  const pageCount = Math.floor((lastWeekMs - weekMs) / pageMs) + 1;
  return { startMs: lastWeekMs + WEEK_MS - pageCount * pageMs, periodMs: WEEK_MS, periodCount: weekCount };
}
