import { generateWorkout } from '@/dev/generateWorkout';
import { SqlJsDatabase } from '@/dev/phone/SqlJsDatabase';

import { DatabaseClient } from './DatabaseClient';
import { FIRST_PAGE_CURSOR, getHistoryPage, getMonthTotals } from './history';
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

test.each([
  ['getHistoryPage', (database) => getHistoryPage(database, FIRST_PAGE_CURSOR, 20)],
  ['getMonthTotals', (database) => getMonthTotals(database, '2027-01')],
])('%s searches an index range, with no scan or sort', async (_, runQuery) => {
  const database = await createDatabase([]);
  const spy = jest.spyOn(database, 'getAllAsync');
  await runQuery(database);
  const [sql, parameters] = spy.mock.calls[0];
  const plan = await database.getAllAsync(`EXPLAIN QUERY PLAN ${sql}`, parameters);
  expect(plan.map(({ detail }) => detail)).toEqual([
    expect.stringMatching(/^SEARCH .* workoutsByStart \(state=\? AND .*startedAt/),
  ]);
});
