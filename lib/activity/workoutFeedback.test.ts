import { startWorkout } from '@/lib/runtime/startWorkout';
import { WorkoutDriver } from '@/test/WorkoutDriver';

import { listWorkoutNotices } from './workoutNotices';

async function startRecording() {
  const driver = await WorkoutDriver.createDriver();
  const { runtime, services } = driver.phone;
  startWorkout(runtime);
  await driver.runSeconds(10);
  const listNoticeTexts = () =>
    listWorkoutNotices(driver.getLiveWorkout()!, runtime.devices.connections.getState()).map(
      ({ title, detail }) => `${title}: ${detail}`,
    );
  return { driver, runtime, system: services.system, listNoticeTexts };
}

test('gives manual laps, automatic laps and Finish a haptic', async () => {
  const { driver, runtime, system } = await startRecording();
  runtime.recorder.markLap();
  expect(system.announcements).toEqual(['Interval 1, 10 seconds']);
  await driver.runSeconds(340);
  expect(system.announcements.at(-1)).toBe('Lap 2, 5 minutes 24 seconds');
  expect(system.isKeepAwakeEnabled).toBe(true);
  await driver.finishWorkout();
  expect(system.haptics).toEqual(['lap', 'lap', 'finish']);
  expect(system.isKeepAwakeEnabled).toBe(false);
});

test('announces a drop and a reconnection, but no reconnection for a removed device', async () => {
  const { driver, runtime, system } = await startRecording();
  driver.setInRange('treadmill', false);
  await driver.runSeconds(3);
  driver.setInRange('treadmill', true);
  await driver.runSeconds(6);
  driver.setInRange('hr', false);
  await driver.runSeconds(3);
  runtime.devices.disconnectDevice('hr');
  expect(system.announcements).toEqual([
    'Treadmill disconnected',
    'Treadmill connected',
    'Heart-rate monitor disconnected',
  ]);
});

test('lets the screen sleep once the devices are released, until Resume', async () => {
  const { driver, runtime, system, listNoticeTexts } = await startRecording();
  runtime.recorder.pauseWorkout();
  expect(system.isKeepAwakeEnabled).toBe(true);
  driver.phone.clock.advanceTime(4 * 3600_000);
  await driver.runSeconds(1);
  expect(system.isKeepAwakeEnabled).toBe(false);
  expect(listNoticeTexts()).toEqual(['Paused: Tap Resume to carry on, or finish']);
  runtime.recorder.resumeWorkout();
  expect(system.isKeepAwakeEnabled).toBe(true);
  expect(system.announcements).toEqual(['Workout paused', 'Workout resumed']);
});

test('reports stale treadmill data, and then the idle pause', async () => {
  const { driver, listNoticeTexts } = await startRecording();
  expect(listNoticeTexts()).toEqual([]);
  await driver.runSeconds(6, null);
  expect(listNoticeTexts()).toEqual(['No data from treadmill: Timer still running']);
  await driver.runSeconds(1800, null);
  expect(listNoticeTexts()).toEqual(['Paused: Idle for 30 minutes · resumes when you move']);
});

test('names Bluetooth as the cause of a drop while it is off', async () => {
  const { driver, listNoticeTexts } = await startRecording();
  driver.phone.services.bluetooth.setState('poweredOff');
  await driver.runSeconds(1);
  expect(listNoticeTexts()).toEqual(['Bluetooth is off: Treadmill, Heart-rate monitor · timer still running']);
});
