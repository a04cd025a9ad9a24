import * as fc from 'fast-check';

import { replayTrace } from '@/dev/replay/replayTrace';
import { parseTrace } from '@/dev/trace/parseTrace';
import { startWorkout } from '@/lib/runtime/startWorkout';
import { WorkoutDriver } from '@/test/WorkoutDriver';

import { MAX_ENTRY_COUNT } from './ConnectionLog';
import { shareConnectionLog } from './shareConnectionLog';

const DAY_MS = 24 * 3_600_000;

async function exportLog({ phone }) {
  await shareConnectionLog(phone.services.files, phone.runtime.connectionLog.getEntries());
  return phone.sharedFiles.at(-1).text();
}

async function replayLog(driver) {
  return replayTrace(parseTrace(await exportLog(driver)));
}

async function assertRoundTrip(driver) {
  const { workout, laps } = await driver.finishWorkout();
  const { id, title, startedAt, endedAt, weekKey, treadmillId, hrId } = workout;
  const result = await replayLog(driver);
  expect({ ...result.workout, id, title, startedAt, endedAt, weekKey, treadmillId, hrId }).toEqual(workout);
  expect(result.laps).toEqual(laps);
  return result;
}

async function recordSeconds(driver, durationSec) {
  await driver.runSeconds(2);
  await driver.phone.runtime.startLog.saveState({ counts: {} });
  startWorkout(driver.phone.runtime);
  await driver.runSeconds(durationSec);
}

function evictEntries({ phone }, bytes = Uint8Array.of(0, 143)) {
  for (let index = 0; index < MAX_ENTRY_COUNT; index += 1)
    phone.services.bluetooth.emitPacket('treadmill', '2a37', bytes);
}

async function skipTime({ phone }, durationMs) {
  phone.clock.advanceTime(durationMs);
  await phone.advanceClock(1000);
}

const ACTIONS = {
  pauseWorkout: ({ phone }) => phone.runtime.recorder.pauseWorkout(),
  resumeWorkout: ({ phone }) => phone.runtime.recorder.resumeWorkout(),
  markLap: ({ phone }) => phone.runtime.recorder.markLap(),
  dropTreadmill: (driver) => driver.setInRange('treadmill', false),
  restoreTreadmill: (driver) => driver.setInRange('treadmill', true),
  dropMonitor: (driver) => driver.setInRange('hr', false),
  restoreMonitor: (driver) => driver.setInRange('hr', true),
  disconnectTreadmill: ({ phone }) => phone.runtime.devices.disconnectDevice('treadmill'),
  connectTreadmill: (driver) => driver.connectDevice('treadmill'),
  toggleBelt: ({ treadmill }) => (treadmill.speedMps = 3 - treadmill.speedMps),
  resetConsole: ({ treadmill }) => Object.assign(treadmill, { distanceM: 0, kcal: 0, elapsedSec: 0 }),
  toggleBeltPause: ({ phone }) =>
    phone.runtime.settings.saveState((state) => ({ pausesWithBelt: !state.pausesWithBelt })),
  restartBluetooth: ({ phone }) =>
    ['poweredOff', 'poweredOn'].forEach((state) => phone.services.bluetooth.setState(state)),
  startNextWorkout: (driver) => driver.finishWorkout().then(() => recordSeconds(driver, 1)),
};

test('replays any sequence of commands, drops and settings to the recorded totals and laps', async () => {
  const step = fc.tuple(fc.constantFrom(...Object.keys(ACTIONS)), fc.nat(8), fc.nat(999));
  const property = fc.asyncProperty(fc.array(step, { minLength: 8, maxLength: 25 }), async (steps) => {
    const driver = await WorkoutDriver.createDriver();
    await recordSeconds(driver, 3);
    for (const [actionName, durationSec, delayMs] of steps) {
      await ACTIONS[actionName](driver);
      await driver.runSeconds(durationSec);
      await driver.phone.advanceClock(delayMs);
    }
    await assertRoundTrip(driver);
  });
  await fc.assert(property, { seed: 1, numRuns: 25 });
});

test('replays the last of more workouts than the free tier allows', async () => {
  const driver = await WorkoutDriver.createDriver();
  for (const durationSec of [5, 10, 15]) {
    await recordSeconds(driver, durationSec);
    expect((await assertRoundTrip(driver)).workout).toMatchObject({ durationSec, distanceM: durationSec * 3 });
  }
});

test('replays a change of treadmill, with no address, name or clock time in the file', async () => {
  const address = 'C4:7F:51:0A:9B:E2';
  const driver = await WorkoutDriver.createDriver();
  await recordSeconds(driver, 10);
  await driver.connectDevice('treadmill', address);
  driver.treadmill.distanceM += 100;
  await driver.runSeconds(11, {}, address);
  expect((await assertRoundTrip(driver)).workout.distanceM).toBe(60);
  const text = await exportLog(driver);
  expect(text).not.toMatch(/C4:?7F/i);
  const { events, ...otherFields } = JSON.parse(text);
  expect(otherFields).toEqual({});
  expect(events).toEqual(parseTrace(text));
  expect(events.at(-1)).toEqual({ tMs: 23_000, type: 'finish' });
});

test('logs a failed Finish as a pause', async () => {
  const driver = await WorkoutDriver.createDriver();
  const { database, runtime } = driver.phone;
  await recordSeconds(driver, 10);
  database.onStatement = () => {
    database.onStatement = null;
    throw new Error('disk is full');
  };
  await expect(runtime.recorder.finishWorkout()).rejects.toThrow('disk is full');
  await driver.runSeconds(5);
  runtime.recorder.resumeWorkout();
  await driver.runSeconds(10);
  expect((await assertRoundTrip(driver)).workout.durationSec).toBe(20);
});

test('begins a recovered workout at Resume', async () => {
  const driver = await WorkoutDriver.createDriver();
  await recordSeconds(driver, 20);
  await driver.phone.launchApp();
  await driver.runSeconds(3);
  driver.phone.runtime.recorder.resumeWorkout();
  await driver.runSeconds(10);
  await driver.finishWorkout();
  expect((await replayLog(driver)).workout).toMatchObject({ state: 'completed', durationSec: 10, distanceM: 30 });
});

test('restores the connections, features, settings and workout state of evicted entries', async () => {
  const driver = await WorkoutDriver.createDriver(['hr']);
  const { services, runtime } = driver.phone;
  services.bluetooth.emitPacket('treadmill', '2acc', Uint8Array.of(12, 2, 0, 0));
  await driver.connectDevice('treadmill');
  await runtime.settings.saveState({ pausesWithBelt: true });
  await recordSeconds(driver, 10);
  driver.setInRange('hr', false);
  runtime.recorder.pauseWorkout();
  evictEntries(driver);
  await driver.runSeconds(5);
  runtime.recorder.resumeWorkout();
  await driver.runSeconds(10);
  await driver.finishWorkout();

  const events = parseTrace(await exportLog(driver));
  expect(events.slice(0, -MAX_ENTRY_COUNT)).toMatchObject([
    { type: 'disconnect', device: 'treadmill' },
    { type: 'disconnect', device: 'hr' },
    { type: 'packet', characteristic: '2acc', hex: '0c020000' },
    { type: 'reconnect', device: 'treadmill' },
    { type: 'settings', pausesWithBelt: true },
    { type: 'start' },
    { type: 'pause' },
  ]);
  expect((await replayTrace(events)).workout).toMatchObject({ durationSec: 10, distanceM: 30 });
});

test('stays under 10 MB with packets of the maximum length', async () => {
  const driver = await WorkoutDriver.createDriver();
  evictEntries(driver, new Uint8Array(512));
  expect((await exportLog(driver)).length).toBeLessThan(10e6);
});

test('omits entries older than 7 days and shortens the gaps between workouts', async () => {
  const driver = await WorkoutDriver.createDriver();
  for (const durationSec of [5, 10, 15]) {
    await skipTime(driver, 4 * DAY_MS);
    await recordSeconds(driver, durationSec);
    await assertRoundTrip(driver);
  }
  const events = parseTrace(await exportLog(driver));
  expect(events.filter(({ type }) => type === 'start')).toHaveLength(2);
  expect(events.at(-1).tMs).toBeLessThan(90_000);
});

test('is empty until a device connects', async () => {
  const driver = await WorkoutDriver.createDriver([]);
  const { connectionLog } = driver.phone.runtime;
  expect(connectionLog.getEntries()).toEqual([]);
  await recordSeconds(driver, 2);
  expect(connectionLog.getEntries()).toEqual([]);
  await driver.connectDevice('treadmill');
  await driver.runSeconds(11);
  expect((await assertRoundTrip(driver)).workout.distanceM).toBe(30);
});
