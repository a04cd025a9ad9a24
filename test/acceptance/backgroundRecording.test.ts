import { getSamples } from '@/lib/db/samples';

import { WorkoutDriver } from '../WorkoutDriver';

const EXPECTED_TOTALS = { durationSec: 1800, distanceM: 620 * 3 + 1180 * 4, kcal: 658, maxHr: 165 };

/** 10 minutes at 3 m/s, a 20-second drop, and the rest of 30 minutes at 4 m/s. */
async function recordWorkout(platform, droppedKinds, areTimersSuspended) {
  const driver = await WorkoutDriver.createDriver();
  const { phone } = driver;
  phone.services.bluetooth.platform = platform;
  await driver.startWorkout();
  const { id } = driver.getLiveWorkout();
  phone.services.system.state.setState({ isForeground: !areTimersSuspended });
  phone.areTimersSuspended = areTimersSuspended;
  const emitTick = jest.spyOn(phone.clock, 'emitTick');

  await driver.runSeconds(600);
  for (const kind of droppedKinds) driver.setInRange(kind, false);
  await driver.runSeconds(20);
  for (const kind of droppedKinds) driver.setInRange(kind, true);
  driver.treadmill.speedMps = 4;
  driver.hr = 165;
  await driver.runSeconds(1180);

  expect(emitTick).toHaveBeenCalledTimes(areTimersSuspended ? 0 : 1800);
  expect((await getSamples(phone.database, id)).length).toBeGreaterThanOrEqual(1795);
  expect(phone.services.liveStatus.state.getState().content.notificationText).toBe('4:10 /km · 165 bpm · Zone 4 · 86%');
  const { workout, laps } = await driver.finishWorkout();
  return { workout: { ...workout, id: null }, laps, samples: await getSamples(phone.database, id) };
}

test.each([[['treadmill']], [['treadmill', 'hr']]])(
  'records the same samples, laps and totals with timers suspended when %j drop',
  async (droppedKinds) => {
    const result = await recordWorkout('ios', droppedKinds, true);
    expect(result.workout).toMatchObject(EXPECTED_TOTALS);
    expect(result.samples.filter(({ gap }) => gap)).toHaveLength(20);
    expect(result).toEqual(await recordWorkout('ios', droppedKinds, false));
  },
);

// A retry waits for the next packet instead of the next tick, so the samples at the end of the drop can differ.
test('retries rejected connections from heart-rate packets alone on Android', async () => {
  const { workout, samples } = await recordWorkout('android', ['treadmill'], true);
  expect(workout).toMatchObject(EXPECTED_TOTALS);
  expect(samples.filter(({ gap }) => gap)).toHaveLength(22);
});
