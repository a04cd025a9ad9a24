import { startWorkout } from '@/lib/runtime/startWorkout';
import { WorkoutDriver } from '@/test/WorkoutDriver';

async function recordUntilCrash({ downtimeSec, isPaused = false, beforeRelaunch = (_phone) => {} }) {
  const driver = await WorkoutDriver.createDriver();
  const { phone } = driver;
  await driver.startWorkout();
  await driver.runSeconds(53);
  if (isPaused) phone.runtime.recorder.pauseWorkout();
  await phone.flushPromises();
  phone.killApp();
  await driver.runSeconds(downtimeSec);
  beforeRelaunch(phone);
  await phone.launchApp();
  return driver;
}

async function resumeAndFinish(driver) {
  driver.phone.runtime.recorder.resumeWorkout();
  await driver.runSeconds(7);
  return driver.finishWorkout();
}

test('finishes at the last stored sample, and allows no other start before', async () => {
  const driver = await recordUntilCrash({ downtimeSec: 40 });
  const totals = { durationSec: 50, distanceM: 150 };
  expect(driver.phone.runtime.live.getState().recoverableWorkout).toMatchObject(totals);
  expect(startWorkout(driver.phone.runtime)).toBe('unfinishedWorkout');
  expect((await driver.finishWorkout()).workout).toMatchObject(totals);
  expect((await driver.phone.launchApp()).live.getState().recoverableWorkout).toBeNull();
});

test.each([
  ['a crash', () => {}],
  ['a change of the clock', ({ clock }) => (clock.epochMs -= 7_200_000)],
  ['a reboot', ({ clock }) => (clock.monotonicMs = 15_000)],
])('resumes after %s with the downtime as a drop', async (_name, beforeRelaunch) => {
  const { workout, points } = await resumeAndFinish(await recordUntilCrash({ downtimeSec: 40, beforeRelaunch }));
  expect(workout).toMatchObject({ durationSec: 100, distanceM: 300, kcal: 30 });
  expect(points.filter(({ gap }) => gap)).toHaveLength(43);
});

test('credits the distance seen after the launch when the console is cleared before Resume', async () => {
  const driver = await recordUntilCrash({ downtimeSec: 40 });
  await driver.runSeconds(7);
  Object.assign(driver.treadmill, { speedMps: 0, distanceM: 0, kcal: 0, elapsedSec: 0 });
  await driver.runSeconds(5);
  expect((await resumeAndFinish(driver)).workout).toMatchObject({ distanceM: 300, kcal: 30 });
});

test('credits both runs when the console is reset and restarted before Resume', async () => {
  const driver = await recordUntilCrash({ downtimeSec: 40 });
  await driver.runSeconds(7);
  Object.assign(driver.treadmill, { distanceM: 0, kcal: 0, elapsedSec: 0 });
  await driver.runSeconds(13);
  expect((await resumeAndFinish(driver)).workout).toMatchObject({ durationSec: 120, distanceM: 360 });
});

test('counts a long run that began after a crash', async () => {
  const driver = await WorkoutDriver.createDriver();
  driver.treadmill.speedMps = 0;
  await driver.startWorkout();
  await driver.runSeconds(10);
  driver.phone.killApp();
  driver.treadmill.speedMps = 3;
  await driver.runSeconds(2093);
  await driver.phone.launchApp();
  expect((await resumeAndFinish(driver)).workout).toMatchObject({ durationSec: 2110, distanceM: 6300 });
});

test('credits nothing from a treadmill that the runner had continued without', async () => {
  const driver = await WorkoutDriver.createDriver();
  await driver.startWorkout();
  await driver.runSeconds(100);
  driver.phone.runtime.devices.disconnectDevice('treadmill');
  await driver.runSeconds(100);
  await driver.phone.launchApp();
  await driver.runSeconds(5);
  expect((await resumeAndFinish(driver)).workout.distanceM).toBe(300);
});

test('resumes a paused workout from now', async () => {
  const { workout } = await resumeAndFinish(await recordUntilCrash({ downtimeSec: 40, isPaused: true }));
  expect(workout).toMatchObject({ durationSec: 60, distanceM: 177 });
});

test('counts a downtime of 40 minutes through which the treadmill ran', async () => {
  const { workout } = await resumeAndFinish(await recordUntilCrash({ downtimeSec: 2400 }));
  expect(workout).toMatchObject({ durationSec: 2460, distanceM: 7380, idleRanges: [] });
});

test('counts none of a downtime of three days', async () => {
  const beforeRelaunch = ({ clock }) => clock.advanceTime(3 * 86_400_000);
  const { workout } = await resumeAndFinish(await recordUntilCrash({ downtimeSec: 40, beforeRelaunch }));
  expect(workout).toMatchObject({ durationSec: 57, distanceM: 168 });
});
