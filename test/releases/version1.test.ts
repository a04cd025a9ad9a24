import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { encodeTreadmillData } from '@/dev/encodePackets';
import { createFakePeripheral } from '@/dev/FakeBle';
import { SimulatedPhone } from '@/dev/phone/SimulatedPhone';
import { TREADMILL_DATA } from '@/lib/bluetooth/gatt';
import { getBestEfforts, getNewBestEfforts } from '@/lib/db/bestEfforts';
import { getLaps } from '@/lib/db/laps';
import { getWorkoutData } from '@/lib/db/workoutData';
import { getWorkout } from '@/lib/db/workouts';

// The database file, the key-value storage and the expected values were all written by the app at schema version 1.
import release from './version1.json';

let phone;

beforeEach(async () => {
  phone = await SimulatedPhone.createPhone(readFileSync(join(__dirname, 'version1.sqlite')));
  for (const [key, value] of Object.entries(release.storage)) phone.storage.set(key, value);
  Object.assign(phone.clock, release.clock);
  phone.services.bluetooth.setPeripheral(createFakePeripheral('treadmill', 'treadmill', 'treadmill'));
  await phone.launchApp();
});

test.each(release.workouts)('opens workout %# with its totals, laps and samples', async ({ workout, laps }) => {
  const { database } = phone.runtime;
  expect(await getWorkout(database, workout.id)).toMatchObject(workout);
  expect(await getLaps(database, workout.id)).toEqual(
    laps.map((lap) => ({
      ...lap,
      distanceM: expect.closeTo(lap.distanceM),
      avgSpeedMps: expect.closeTo(lap.avgSpeedMps),
    })),
  );
  expect(await getWorkoutData(database, workout.id)).toMatchObject({ workout, laps });
});

test('resumes its unfinished workout with the distance of the downtime', async () => {
  const { recorder, database } = phone.runtime;
  recorder.resumeWorkout();
  phone.services.bluetooth.emitPacket('treadmill', TREADMILL_DATA, encodeTreadmillData(release.treadmill));
  expect(await getWorkout(database, await recorder.finishWorkout())).toMatchObject({ durationSec: 32, distanceM: 128 });
});

describe('best-effort backfill', () => {
  async function expectCompleteBackfill() {
    await phone.advanceClock(5000);
    const { isComplete, entries } = await getBestEfforts(phone.runtime.database);
    expect(isComplete).toBe(true);
    expect(entries[0].effort).toMatchObject({ workoutId: release.workouts[0].workout.id, durationSec: 250 });
  }

  test('runs after launch, waits for a recording to end and marks no new best meanwhile', async () => {
    const { recorder, database } = phone.runtime;
    recorder.resumeWorkout();
    await phone.advanceClock(5000);
    expect(await getBestEfforts(database)).toMatchObject({ isComplete: false });
    expect(await getNewBestEfforts(database, release.workouts[0].workout)).toEqual([]);
    await recorder.finishWorkout();
    await expectCompleteBackfill();
  });

  test.each(['INSERT INTO bestEfforts', 'DELETE FROM bestEffortBackfill', 'SELECT * FROM bestEffortBackfill'])(
    'continues after a kill at %s',
    async (sqlPrefix) => {
      phone.database.onStatement = (sql) => {
        if (!sql.startsWith(sqlPrefix)) return;
        phone.killApp();
        throw new Error(`Process killed before ${sqlPrefix}`);
      };
      await phone.advanceClock(5000);
      expect(phone.isAppRunning()).toBe(false);
      phone.database.onStatement = null;
      await phone.launchApp();
      await expectCompleteBackfill();
    },
  );
});

test('sends its pending export and does not repeat its sent one', () => {
  expect(phone.services.social.store.getState().uploads).toHaveLength(1);
  expect(phone.services.health.store.getState().saveRequests).toEqual([]);
});

test('keeps its settings, layouts, devices and start log', () => {
  const { settings, layouts, startLog, devices } = phone.runtime;
  for (const [key, store] of Object.entries({ settings, layouts, startLog })) {
    expect(store.getState()).toMatchObject(JSON.parse(release.storage[key]));
  }
  expect(devices.remembered.getState().devices).toMatchObject([
    { id: 'treadmill', preferred: true },
    { id: 'hr', preferred: true },
  ]);
});
