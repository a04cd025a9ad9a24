import { WorkoutDriver } from '@/test/WorkoutDriver';

async function recordFiveMinutes(kinds?) {
  const driver = await WorkoutDriver.createDriver(kinds);
  await driver.startWorkout();
  await driver.runSeconds(300);
  return driver;
}

/** Drops the treadmill for `durationSec`, and sets its console before it returns. */
async function dropTreadmill(driver, durationSec, consoleValues) {
  driver.setInRange('treadmill', false);
  driver.phone.clock.advanceTime(durationSec * 1000);
  Object.assign(driver.treadmill, consoleValues);
  driver.setInRange('treadmill', true);
  await driver.runSeconds(10);
}

test('pauses as of the stop after 30 minutes, whatever the monitor sends, and resumes when the belt moves', async () => {
  const driver = await recordFiveMinutes();
  driver.treadmill.speedMps = 0;
  await driver.runSeconds(1799);
  expect(driver.getLiveWorkout()).toMatchObject({ state: 'recording', durationSec: 2099 });
  await driver.runSeconds(20);
  expect(driver.getLiveWorkout()).toMatchObject({ state: 'paused', pauseReason: 'idle', durationSec: 300 });
  driver.treadmill.speedMps = 3;
  await driver.runSeconds(100);
  expect((await driver.finishWorkout()).workout).toMatchObject({
    durationSec: 400,
    distanceM: 1200,
    idleRanges: [{ startSec: 300, endSec: 2119 }],
  });
});

test('counts a 35-minute drop through which the elapsed time ran', async () => {
  const driver = await recordFiveMinutes();
  await dropTreadmill(driver, 2100, { elapsedSec: 2402, distanceM: 7206 });
  expect((await driver.finishWorkout()).workout).toMatchObject({ durationSec: 2410, distanceM: 7230 });
});

test('counts a long drop when the same run ended shortly before the treadmill returned', async () => {
  const driver = await recordFiveMinutes();
  await dropTreadmill(driver, 2220, { elapsedSec: 2402, distanceM: 7206, speedMps: 0 });
  expect((await driver.finishWorkout()).workout).toMatchObject({ durationSec: 2530, distanceM: 7200 });
});

test('counts a long drop in which the belt rested for five minutes', async () => {
  const driver = await recordFiveMinutes();
  await dropTreadmill(driver, 2400, { elapsedSec: 2402, distanceM: 7206 });
  expect((await driver.finishWorkout()).workout).toMatchObject({ durationSec: 2710, distanceM: 7230 });
});

test.each([
  ['lack the elapsed time', { elapsedSec: undefined }],
  ['read 0', { speedMps: 0, distanceM: 0, kcal: 0, elapsedSec: 0 }],
])('counts a long drop whose first records afterwards %s', async (_name, overrides) => {
  const driver = await recordFiveMinutes();
  await driver.runSeconds(2100, null);
  await driver.runSeconds(2, overrides);
  await driver.runSeconds(8);
  expect((await driver.finishWorkout()).workout).toMatchObject({ durationSec: 2410, distanceM: 7230, idleRanges: [] });
});

test('counts a long drop although the runner ended its idle pause before the treadmill returned', async () => {
  const driver = await recordFiveMinutes();
  await driver.runSeconds(2000, null);
  driver.phone.runtime.recorder.resumeWorkout();
  await driver.runSeconds(100, null);
  await driver.runSeconds(10);
  expect((await driver.finishWorkout()).workout).toMatchObject({ durationSec: 2410, distanceM: 7230, idleRanges: [] });
});

test("credits none of another runner's workout after a long drop", async () => {
  const driver = await recordFiveMinutes();
  await dropTreadmill(driver, 3600, { elapsedSec: 3000, distanceM: 9000, speedMps: 0 });
  expect((await driver.finishWorkout()).workout).toMatchObject({ durationSec: 300, distanceM: 900 });
});

test('follows the heart rate until the belt has moved', async () => {
  const driver = await recordFiveMinutes(['hr']);
  driver.setInRange('hr', false);
  driver.phone.clock.advanceTime(3_600_000);
  driver.setInRange('hr', true);
  await driver.runSeconds(100);
  expect((await driver.finishWorkout()).workout).toMatchObject({ durationSec: 400, distanceM: 0, kcal: null });
});

test.each([[['treadmill', 'hr']], [['treadmill']], [['hr']]])(
  'keeps recording when the runner continues without the first of %p',
  async (kinds) => {
    const driver = await recordFiveMinutes(kinds);
    driver.phone.runtime.devices.disconnectDevice(kinds[0]);
    await driver.runSeconds(2400);
    expect((await driver.finishWorkout()).workout).toMatchObject({ durationSec: 2700, idleRanges: [] });
  },
);

test('never pauses a workout without devices', async () => {
  const driver = await recordFiveMinutes([]);
  driver.phone.clock.advanceTime(3_600_000);
  expect((await driver.finishWorkout()).workout.durationSec).toBe(3900);
});

test('releases the devices after 4 hours and then waits for the runner', async () => {
  const driver = await recordFiveMinutes();
  const { bluetooth, system } = driver.phone.services;
  system.state.setState({ isForeground: false });
  driver.treadmill.speedMps = 0;
  await driver.runSeconds(5);
  driver.phone.clock.advanceTime(4 * 3_600_000);
  await driver.runSeconds(1);
  expect([bluetooth.isConnected('treadmill'), bluetooth.isConnected('hr')]).toEqual([false, false]);

  system.state.setState({ isForeground: true });
  driver.treadmill.speedMps = 3;
  await driver.runSeconds(20);
  expect(driver.getLiveWorkout()).toMatchObject({ state: 'paused', areDevicesReleased: true });
  driver.phone.runtime.recorder.resumeWorkout();
  await driver.runSeconds(100);
  expect((await driver.finishWorkout()).workout).toMatchObject({ durationSec: 400, distanceM: 1200 });
});
