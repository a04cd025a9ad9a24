import { generateWorkout } from '@/dev/generateWorkout';
import { SqlJsDatabase } from '@/dev/phone/SqlJsDatabase';
import { DAY_MS } from '@/lib/progress/calendar';

import { DatabaseClient } from './DatabaseClient';
import {
  FIRST_PAGE_CURSOR,
  getDayWorkouts,
  getHistoryPage,
  getMonthTotals,
  getPeriodTotals,
  getRecordedDayRange,
} from './history';
import { saveWorkout } from './workouts';

const JANUARY_MS = Date.UTC(2027, 0, 1);
const FEBRUARY_MS = Date.UTC(2027, 1, 1);
const HOUR_MS = 3_600_000;

/** Each workout's title is its index in `workoutFields`. */
async function createDatabase(workoutFields) {
  const database = new DatabaseClient(() => SqlJsDatabase.openDatabase());
  for (const [seed, fields] of workoutFields.entries()) {
    const { workout } = generateWorkout({ seed, durationSec: 0, title: String(seed), state: 'completed', ...fields });
    await saveWorkout(database, workout);
  }
  return database;
}

test.each([
  [1, ['1', '4', '3', '2', '0', '5']],
  [2, ['14', '32', '05']],
  [4, ['1432', '05']],
  [6, ['143205']],
])('pages completed workouts newest first with pageSize %i, across equal starts', async (pageSize, expected) => {
  const database = await createDatabase([
    ...[2, 9, 5, 5, 5, 1].map((startedAt) => ({ startedAt })),
    { startedAt: 10, state: 'recording' },
  ]);
  const pageTitles = [];
  for (let cursor = FIRST_PAGE_CURSOR; cursor;) {
    const page = await getHistoryPage(database, cursor, pageSize);
    pageTitles.push(page.workouts.map(({ title }) => title).join(''));
    cursor = page.nextCursor;
  }
  expect(pageTitles).toEqual(expected);
});

test('returns an empty page and zero totals without workouts', async () => {
  const database = await createDatabase([]);
  expect(await getHistoryPage(database, FIRST_PAGE_CURSOR, 20)).toEqual({ workouts: [], nextCursor: null });
  expect(await getMonthTotals(database, '2027-01')).toEqual({ workoutCount: 0, distanceM: 0 });
});

test('totals each completed workout in the month of its own UTC offset', async () => {
  const database = await createDatabase([
    { startedAt: JANUARY_MS - 14 * HOUR_MS, utcOffsetSec: 14 * 3600, distanceM: 1 },
    { startedAt: FEBRUARY_MS + 12 * HOUR_MS - 1, utcOffsetSec: -12 * 3600, distanceM: 2 },
    { startedAt: JANUARY_MS, utcOffsetSec: -3600, distanceM: 4 },
    { startedAt: FEBRUARY_MS, distanceM: 8 },
    { startedAt: JANUARY_MS, state: 'paused', distanceM: 16 },
  ]);
  expect(await getMonthTotals(database, '2026-12')).toEqual({ workoutCount: 1, distanceM: 4 });
  expect(await getMonthTotals(database, '2027-01')).toEqual({ workoutCount: 2, distanceM: 3 });
  expect(await getMonthTotals(database, '2027-02')).toEqual({ workoutCount: 1, distanceM: 8 });
});

test('assigns workouts to local days, which a change of time zone can put out of order', async () => {
  const zoneDurationsSec = [0, 1, 2, 3, 4, 5];
  const database = await createDatabase([
    {
      startedAt: JANUARY_MS - HOUR_MS,
      utcOffsetSec: 3600,
      distanceM: 1,
      hasIncline: true,
      elevationGainM: 7,
      zoneDurationsSec,
    },
    { startedAt: JANUARY_MS + HOUR_MS, utcOffsetSec: -7200, distanceM: 2 },
    { startedAt: JANUARY_MS + DAY_MS - 1, distanceM: 4, durationSec: 60, zoneDurationsSec },
    { startedAt: JANUARY_MS + DAY_MS, state: 'paused', distanceM: 8 },
  ]);
  const startMs = JANUARY_MS - DAY_MS;
  expect(await getPeriodTotals(database, { startMs, periodMs: DAY_MS, periodCount: 3 })).toMatchObject([
    { startMs, workoutCount: 1, distanceM: 2, elevationGainM: null },
    { workoutCount: 2, distanceM: 5, durationSec: 60, elevationGainM: 7, zoneDurationsSec: [0, 2, 4, 6, 8, 10] },
    { workoutCount: 0, distanceM: 0, elevationGainM: 0 },
  ]);
  expect(await getDayWorkouts(database, JANUARY_MS)).toMatchObject([{ title: '2' }, { title: '0' }]);
  expect(await getRecordedDayRange(database)).toEqual({ firstDayMs: startMs, lastDayMs: JANUARY_MS });
});

test.each([
  ['getDayWorkouts', (database) => getDayWorkouts(database, JANUARY_MS)],
  ['getPeriodTotals', (database) => getPeriodTotals(database, { startMs: 0, periodMs: DAY_MS, periodCount: 7 })],
  ['getRecordedDayRange', getRecordedDayRange],
  ['getHistoryPage', (database) => getHistoryPage(database, FIRST_PAGE_CURSOR, 20)],
  ['getMonthTotals', (database) => getMonthTotals(database, '2027-01')],
])('%s searches an index range, with no scan or sort', async (_, runQuery) => {
  const database = await createDatabase([]);
  const spy = jest.spyOn(database, 'getAllAsync');
  await runQuery(database);
  const [sql, parameters] = spy.mock.calls[0];
  const plan = await database.getAllAsync(`EXPLAIN QUERY PLAN ${sql}`, parameters);
  const planText = plan.map(({ detail }) => detail).join('\n');
  expect(planText).toMatch(/SEARCH .* workoutsByStart \(state=\? AND .*startedAt/);
  expect(planText).not.toMatch(/SCAN|ORDER BY/);
});
