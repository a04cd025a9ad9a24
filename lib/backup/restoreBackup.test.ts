import { getWorkout, renameWorkout } from '@/lib/db/workouts';
import { STANDARD_LAYOUTS, STANDARD_TV_LAYOUT } from '@/lib/layouts/standardLayouts';
import { startWorkout } from '@/lib/runtime/startWorkout';
import { createBackup, insertWorkouts, launchPhone, readHistory, restoreBytes } from '@/test/backupActions';
import { WorkoutDriver } from '@/test/WorkoutDriver';

const SETTINGS = {
  units: 'mi',
  maxHr: 181,
  zoneBounds: [55, 65, 75, 85, 95],
  lapDistanceM: 1609.344,
  pausesWithBelt: true,
  backgroundAnim: 'aurora',
};

let backupBytes, expectedHistory;

beforeAll(async () => {
  const source = await launchPhone([1, 2, 3]);
  await source.runtime.settings.saveState(SETTINGS);
  [backupBytes, expectedHistory] = [await createBackup(source), await readHistory(source)];
});

test('gives a fresh install the same rows and byte-identical FIT files', async () => {
  const driver = await WorkoutDriver.createDriver();
  const { runtime } = driver.phone;
  startWorkout(runtime);
  await driver.runSeconds(40, { inclinePct: -2.5 });
  runtime.recorder.markLap();
  runtime.recorder.pauseWorkout();
  await driver.runSeconds(15);
  runtime.recorder.resumeWorkout();
  driver.setInRange('treadmill', false);
  await driver.runSeconds(20);
  driver.setInRange('treadmill', true);
  await driver.runSeconds(20);
  driver.treadmill.speedMps = 0;
  await driver.runSeconds(1850);
  driver.treadmill.speedMps = 3;
  await driver.runSeconds(20);
  const { workout, points } = await driver.finishWorkout();
  expect([workout.idleRanges.length, workout.lapMarksSec.length, points.some(({ gap }) => gap)]).toEqual([1, 1, true]);
  startWorkout(runtime);
  await driver.finishWorkout();
  await insertWorkouts(driver.phone, [1], {
    title: `🏃‍♀️ 朝 "é"\\u0041\n'); DROP TABLE workouts;--\u2028`,
    utcOffsetSec: -12_600,
  });
  await insertWorkouts(driver.phone, [2], {
    durationSec: 900,
    lapDistanceM: 402.336,
    lapMarksSec: [10, 300],
    sport: 'walk',
    correction: {
      countsIdleTime: true,
      keptRange: { startSec: 30, endSec: 800 },
      distanceM: 2414.016,
      recordedSport: 'run',
    },
  });

  const target = await launchPhone();
  expect((await restoreBytes(target, await createBackup(driver.phone))).workouts.addedCount).toBe(4);
  expect(await readHistory(target)).toEqual(await readHistory(driver.phone));
});

test('restores a two-day recording without devices', async () => {
  const { phone } = await WorkoutDriver.createDriver([]);
  startWorkout(phone.runtime);
  phone.areTimersSuspended = true;
  await phone.advanceClock(48 * 3_600_000);
  const workoutId = await phone.runtime.recorder.finishWorkout();
  const target = await launchPhone();
  await restoreBytes(target, await createBackup(phone));
  expect(await getWorkout(target.database, workoutId)).toMatchObject({ durationSec: 48 * 3600, avgHr: null });
});

test('carries settings and layouts, but nothing of the installation, and queues no export', async () => {
  const source = await launchPhone([1]);
  await source.runtime.settings.saveState({
    ...SETTINGS,
    autoSync: { health: false, social: true },
    socialConnected: true,
  });
  await source.runtime.entitlement.saveState({ active: true });
  await source.runtime.layouts.saveState({
    customLayouts: [{ ...STANDARD_LAYOUTS[1], id: 'hills', name: 'Hills', isDefault: true }],
    customTvLayout: { ...STANDARD_TV_LAYOUT, id: 'tv', name: 'Custom' },
    isCustomTvLayoutEnabled: true,
  });
  startWorkout(source.runtime);
  const target = await launchPhone();
  const autoSync = { health: true, social: false };
  await target.runtime.settings.saveState({ autoSync });

  expect(await restoreBytes(target, await createBackup(source))).toEqual({
    workouts: { addedCount: 1, existingCount: 0, remainingCount: 0 },
    layouts: { addedCount: 2, skippedCount: 0 },
    settings: { addedCount: 6, skippedCount: 0 },
  });
  const { settings, layouts, entitlement, startLog, database } = await target.launchApp();
  expect(settings.getState()).toMatchObject({ ...SETTINGS, autoSync, socialConnected: false });
  expect(layouts.getState()).toEqual(source.runtime.layouts.getState());
  expect([entitlement.getState().active, startLog.getState().counts]).toEqual([false, {}]);
  expect(await database.getAllAsync('SELECT * FROM exportRecords', [])).toEqual([]);
});

test('overwrites neither an edited workout nor a setting that was set to its default', async () => {
  const phone = await launchPhone([2]);
  await renameWorkout(phone.database, expectedHistory[1].workout.id, 'Renamed');
  await phone.runtime.settings.saveState({ units: 'km' });
  await phone.launchApp();
  expect(await restoreBytes(phone, backupBytes)).toMatchObject({
    workouts: { addedCount: 2, existingCount: 1 },
    settings: { addedCount: 5, skippedCount: 1 },
  });
  expect((await readHistory(phone)).map(({ workout }) => workout.title)).toEqual(['Night run', 'Renamed', 'Night run']);
  expect(phone.runtime.settings.getState().units).toBe('km');
});

test('completes when run again after a cancellation at any step', async () => {
  const addedCounts = [];
  for (let abortIndex = 0; abortIndex < 10; abortIndex += 1) {
    const phone = await launchPhone();
    const controller = new AbortController();
    let stepIndex = 0;
    const onProgress = () => stepIndex++ === abortIndex && controller.abort();
    const result = await restoreBytes(phone, backupBytes, { signal: controller.signal, onProgress }).catch(() => null);
    const addedCount = result?.workouts.addedCount ?? 0;
    addedCounts.push(addedCount);
    expect((await restoreBytes(phone, backupBytes)).workouts).toEqual({
      addedCount: 3 - addedCount,
      existingCount: addedCount,
      remainingCount: 0,
    });
    expect(await readHistory(phone)).toEqual(expectedHistory);
  }
  expect(addedCounts).toEqual([0, 0, 0, 0, 0, 0, 1, 2, 3, 3]);
});

test.each(['kill', 'failure'])(
  'leaves whole workouts after a %s at any statement, and completes when run again',
  async (fault) => {
    const storedCounts = new Set();
    for (let faultIndex = 0; !storedCounts.has(3); faultIndex += 1) {
      const phone = await launchPhone();
      await new Promise((resolve) => {
        let statementIndex = 0;
        phone.database.onStatement = () => {
          if (statementIndex++ !== faultIndex) return;
          if (fault === 'kill') resolve(phone.killApp());
          throw new Error('database or disk is full');
        };
        restoreBytes(phone, backupBytes).then(resolve, resolve);
      });
      phone.database.onStatement = null;
      await phone.launchApp();
      const history = await readHistory(phone);
      storedCounts.add(history.length);
      expect(history).toEqual(expectedHistory.slice(0, history.length));
      await restoreBytes(phone, backupBytes);
      expect(await readHistory(phone)).toEqual(expectedHistory);
      expect(phone.runtime.settings.getState()).toMatchObject(SETTINGS);
    }
    expect([...storedCounts]).toEqual([0, 1, 2, 3]);
  },
);

test('loses no sample of a workout that is recording', async () => {
  const driver = await WorkoutDriver.createDriver();
  const { phone } = driver;
  startWorkout(phone.runtime);
  await driver.runSeconds(7);
  const onProgress = () => phone.runtime.recorder.flushSamples();
  await Promise.all([restoreBytes(phone, backupBytes, { onProgress }), driver.runSeconds(293)]);
  expect((await driver.finishWorkout()).workout.durationSec).toBe(300);
  expect((await readHistory(phone)).slice(0, -1)).toEqual(expectedHistory);
});
