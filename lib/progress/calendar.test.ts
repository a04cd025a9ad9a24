import {
  computeMonthDays,
  computeMonthRange,
  computeWeekPage,
  computeWeekStartMs,
  DAY_MS,
  groupByMonth,
  groupByWeek,
  WEEK_MS,
} from './calendar';

test.each([
  ['2027-01-03', '2026-12-28'],
  ['2027-01-04', '2027-01-04'],
])('starts the week of %s on %s', (day, expected) => {
  expect(computeWeekStartMs(Date.parse(day))).toBe(Date.parse(expected));
});

test.each([
  ['2027-02-10', 4, 0, 28],
  ['2028-02-29', 5, 1, 29],
  ['2026-11-01', 6, 6, 30],
])('lays out the month of %s in %i rows from column %i', (day, rowCount, firstColumnIndex, dayCount) => {
  const { startMs, periodCount } = computeMonthDays(Date.parse(day));
  const rows = groupByWeek(Array.from({ length: periodCount }, (_, index) => ({ startMs: startMs + index * DAY_MS })));
  expect(rows).toHaveLength(rowCount);
  expect(rows[0].findIndex(Boolean)).toBe(firstColumnIndex);
  expect(rows.flat().filter(Boolean)).toHaveLength(dayCount);
});

test.each([
  [100, 89],
  [89, 89],
  [88, 77],
])('puts week %i on the page that starts with week %i', (weekIndex, expected) => {
  expect(computeWeekPage(weekIndex * WEEK_MS, 100 * WEEK_MS, 12).startMs).toBe(expected * WEEK_MS);
});

test('ends December at the start of the next year', () => {
  expect(computeMonthRange('2026-12')).toEqual({ startMs: Date.UTC(2026, 11, 1), endMs: Date.UTC(2027, 0, 1) });
});

test('makes one group a month when UTC offsets interleave the months', () => {
  const starts = [-8, 1, -8].map((offsetHours, index) => ({
    startedAt: Date.UTC(2027, 0, 1) - index,
    utcOffsetSec: offsetHours * 3600,
  }));
  expect(groupByMonth(starts)).toEqual([
    { key: '2027-01', data: [starts[1]] },
    { key: '2026-12', data: [starts[0], starts[2]] },
  ]);
});
