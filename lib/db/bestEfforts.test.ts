import { generateWorkout } from '@/dev/generateWorkout';
import { SqlJsDatabase } from '@/dev/phone/SqlJsDatabase';

import { getBestEfforts, getNewBestEfforts } from './bestEfforts';
import { DatabaseClient } from './DatabaseClient';
import { insertCompletedWorkout } from './workoutData';
import { deleteWorkout } from './workouts';

let database;

beforeEach(() => {
  database = new DatabaseClient(() => SqlJsDatabase.openDatabase());
});

/** Stores or replaces 300 s at a constant speed; null is a workout without a treadmill. */
function storeRun(startedAt, speedMps, correction = null) {
  const { workout, samples } = generateWorkout({ seed: startedAt, startedAt, durationSec: 300, correction });
  const constantSamples = samples.map((sample) => ({
    ...sample,
    speedMps,
    distanceM: speedMps && speedMps * sample.t,
  }));
  return insertCompletedWorkout(database, workout, constantSamples);
}

async function getKilometreBest() {
  return (await getBestEfforts(database)).entries[0].effort;
}

test('marks only an effort that is faster than every earlier one, in any order of insertion', async () => {
  const [tie, faster, first] = [await storeRun(3, 5), await storeRun(2, 5), await storeRun(1, 4)];
  expect(await getNewBestEfforts(database, first)).toEqual([{ label: '1 km', durationSec: 250, isCurrent: false }]);
  expect(await getNewBestEfforts(database, faster)).toEqual([
    { label: '1 km', durationSec: 200, previousDurationSec: 250, isCurrent: true },
  ]);
  expect(await getNewBestEfforts(database, tie)).toEqual([]);

  await deleteWorkout(database, faster.id);
  expect(await getKilometreBest()).toMatchObject({ workoutId: tie.id });
});

test.each([
  ['a corrected distance', 4, { distanceM: 1500 }, 200],
  ['a trim below the distance', 4, { keptRange: { startSec: 100, endSec: 300 } }, undefined],
  ['a distance entered without a treadmill', null, { distanceM: 1500 }, undefined],
])('recomputes the efforts after %s', async (_, speedMps, correction, expectedSec) => {
  await storeRun(1, speedMps);
  await storeRun(1, speedMps, correction);
  expect((await getKilometreBest())?.durationSec).toBe(expectedSec);
});

test('reads a best effort from the start of an index range', async () => {
  const spy = jest.spyOn(database, 'getAllAsync');
  await getBestEfforts(database);
  const [sql, parameters] = spy.mock.lastCall;
  expect(await database.getAllAsync(`EXPLAIN QUERY PLAN ${sql}`, parameters)).toMatchObject([
    { detail: expect.stringMatching(/^SEARCH effort USING COVERING INDEX bestEffortsByDuration/) },
    { detail: expect.stringMatching(/^SEARCH workouts USING INTEGER PRIMARY KEY/) },
  ]);
});
