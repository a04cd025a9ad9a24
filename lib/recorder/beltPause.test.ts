import { startWorkout } from '@/lib/runtime/startWorkout';
import { WorkoutDriver } from '@/test/WorkoutDriver';

let driver;

async function runBelt(speedMps, durationSec, overrides?) {
  driver.treadmill.speedMps = speedMps;
  await driver.runSeconds(durationSec, overrides);
}

async function expectTotals(totals) {
  expect((await driver.finishWorkout()).workout).toMatchObject(totals);
}

beforeEach(async () => {
  driver = await WorkoutDriver.createDriver();
  expect(driver.phone.runtime.settings.getState().pausesWithBelt).toBe(false);
  await driver.phone.runtime.settings.saveState({ pausesWithBelt: true });
  await runBelt(0, 2);
  startWorkout(driver.phone.runtime);
});

test('counts only the time in which the belt moves, and all its distance', async () => {
  await runBelt(0, 20);
  await runBelt(3, 50);
  await runBelt(0, 60);
  expect(driver.getLiveWorkout()).toMatchObject({ state: 'paused', pauseReason: 'belt', durationSec: 50 });
  await runBelt(3, 50);
  await expectTotals({ durationSec: 100, distanceM: 300, kcal: 30 });
});

test('credits a counter step that arrives after the belt has stopped', async () => {
  await runBelt(3, 33, { distanceM: 0 });
  await runBelt(0, 2, { distanceM: 0 });
  await runBelt(0, 5, { distanceM: 100 });
  await expectTotals({ durationSec: 33, distanceM: 100 });
});

test("never resumes the runner's own pause", async () => {
  await runBelt(3, 50);
  driver.phone.runtime.recorder.pauseWorkout();
  await runBelt(0, 10);
  await runBelt(3, 10);
  expect(driver.getLiveWorkout()).toMatchObject({ pauseReason: 'manual', distanceM: 150 });
});

test('keeps recording after a Resume on a stopped belt, until the belt has moved and stopped again', async () => {
  await runBelt(0, 5);
  driver.phone.runtime.recorder.resumeWorkout();
  await runBelt(0, 10);
  await runBelt(3, 10);
  await runBelt(0, 10);
  expect(driver.getLiveWorkout()).toMatchObject({ pauseReason: 'belt', durationSec: 20 });
});

test('treats neither a drop nor missing packets as a stop', async () => {
  await runBelt(3, 50);
  await runBelt(3, 20, null);
  driver.setInRange('treadmill', false);
  await runBelt(3, 20);
  driver.setInRange('treadmill', true);
  await runBelt(3, 10);
  await expectTotals({ durationSec: 100, distanceM: 300 });
});

test.each([[{}], [{ elapsedSec: undefined }]])(
  'counts a belt that restarts during a drop, with overrides %p',
  async (overrides) => {
    await runBelt(3, 50, overrides);
    await runBelt(0, 10, overrides);
    driver.setInRange('treadmill', false);
    await runBelt(0, 30, overrides);
    await runBelt(3, 40, overrides);
    driver.setInRange('treadmill', true);
    await runBelt(3, 10, overrides);
    await expectTotals({ durationSec: 100, distanceM: 300 });
  },
);

test.each([40, 2400])('counts a belt that runs through a whole drop of %i s', async (dropSec) => {
  await runBelt(3, 50);
  await runBelt(0, 10);
  driver.setInRange('treadmill', false);
  await runBelt(3, dropSec);
  driver.setInRange('treadmill', true);
  await runBelt(3, 10);
  await expectTotals({ durationSec: 60 + dropSec, distanceM: 3 * (60 + dropSec) });
});

test('counts a belt that ran between a crash and the relaunch', async () => {
  await runBelt(3, 50);
  await runBelt(0, 2);
  driver.phone.killApp();
  await runBelt(3, 50);
  const { recorder } = await driver.phone.launchApp();
  await runBelt(0, 5);
  recorder.resumeWorkout();
  await expectTotals({ durationSec: 100, distanceM: 300 });
});
