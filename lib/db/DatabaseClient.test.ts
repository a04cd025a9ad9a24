import { generateWorkout } from '@/dev/generateWorkout';
import { SimulatedPhone } from '@/dev/phone/SimulatedPhone';

import { NewerDatabaseError } from './DatabaseClient';
import { getSamples } from './samples';
import { insertCompletedWorkout } from './workoutData';
import { deleteWorkout, getWorkout } from './workouts';

const { workout, samples } = generateWorkout({
  seed: 1,
  startedAt: 0,
  durationSec: 4001,
  title: `'); DROP TABLE workouts; -- 🏃`,
});
const insertWorkout = (transaction) => insertCompletedWorkout(transaction, workout, samples);

let phone;

beforeEach(async () => {
  phone = await SimulatedPhone.createPhone();
});

test('reads back a workout and its samples unchanged, and deletes all its rows', async () => {
  const { database } = await phone.launchApp();
  const storedWorkout = await database.runTransaction(insertWorkout);
  expect(await getWorkout(database, workout.id)).toEqual(storedWorkout);
  expect(await getSamples(database, workout.id)).toEqual(samples);
  await deleteWorkout(database, workout.id);
  expect(await database.getAllAsync('SELECT workoutKey FROM samples UNION SELECT workoutKey FROM laps', [])).toEqual(
    [],
  );
});

test('rolls back a failed transaction without affecting an overlapping one', async () => {
  const { database } = await phone.launchApp();
  const results = await Promise.allSettled([
    database.runTransaction(insertWorkout),
    database.runTransaction(async (transaction) => {
      await deleteWorkout(transaction, workout.id);
      throw new Error('disk I/O error');
    }),
  ]);
  expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'rejected']);
  expect(await getSamples(database, workout.id)).toHaveLength(4001);
});

test('reports a database that does not open, and opens it on retry', async () => {
  const openDatabase = jest
    .fn(phone.services.openDatabase)
    .mockRejectedValueOnce(new Error('unable to open database file'));
  const runtime = await phone.launchApp({ openDatabase });
  expect(runtime.launchState.getState().status).toBe('failed');
  await runtime.launchApp();
  expect(runtime.launchState.getState().status).toBe('ready');
});

test('refuses a database of a newer version and leaves it unchanged', async () => {
  await phone.database.execAsync('PRAGMA user_version = 99');
  expect((await phone.launchApp()).launchState.getState().error).toBeInstanceOf(NewerDatabaseError);
  expect(await phone.database.getAllAsync('SELECT name FROM sqlite_master', [])).toEqual([]);
});
