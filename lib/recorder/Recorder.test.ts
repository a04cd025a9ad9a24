import { getSamples } from '@/lib/db/samples';
import { startWorkout } from '@/lib/runtime/startWorkout';
import { WorkoutDriver } from '@/test/WorkoutDriver';

let driver;
let phone;

beforeEach(async () => {
  driver = await WorkoutDriver.createDriver();
  phone = driver.phone;
  await driver.startWorkout();
});

const countStoredSamples = async () => (await getSamples(phone.database, driver.getLiveWorkout().id)).length;

function failWrites() {
  phone.database.onStatement = (sql) => {
    if (sql.startsWith('INSERT')) throw new Error('database or disk is full');
  };
}

test.each(['treadmill', 'hr'])(
  'marks samples gap=true while the %s is disconnected and keeps the other device',
  async (kind) => {
    await driver.runSeconds(10);
    driver.setInRange(kind, false);
    await driver.runSeconds(20);
    expect(driver.getLiveWorkout()).toMatchObject({ state: 'interrupted', droppedDevices: [kind], durationSec: 30 });
    driver.setInRange(kind, true);
    await driver.runSeconds(10);
    expect(driver.getLiveWorkout().state).toBe('recording');

    const { workout, points } = await driver.finishWorkout();
    expect(workout).toMatchObject({ durationSec: 40, distanceM: 120 });
    expect(points.filter(({ gap }) => gap)).toHaveLength(20);
    expect(points[19]).toMatchObject({
      distanceM: expect.closeTo(60),
      ...(kind === 'hr' ? { speedMps: 3, hr: null } : { speedMps: null, hr: 143 }),
    });
  },
);

test('returns to recording when the runner continues without a dropped device', async () => {
  driver.setInRange('hr', false);
  await driver.runSeconds(5);
  phone.runtime.devices.disconnectDevice('hr');
  expect(driver.getLiveWorkout()).toMatchObject({ state: 'recording', droppedDevices: [] });
});

test('reports stale treadmill data without a gap, and expires its fields after 5 s', async () => {
  await driver.runSeconds(10);
  await driver.runSeconds(10, null);
  expect(driver.getLiveWorkout()).toMatchObject({ state: 'recording', isTreadmillDataStale: true, distanceM: 30 });
  const samples = await getSamples(phone.database, driver.getLiveWorkout().id);
  expect(samples[13].speedMps).toBe(3);
  expect(samples[14]).toEqual({
    t: 15,
    speedMps: null,
    inclinePct: null,
    distanceM: null,
    kcal: null,
    hr: 143,
    gap: false,
  });
});

test("prefers the monitor's heart rate and falls back to the treadmill's", async () => {
  await driver.runSeconds(2, { hr: 120 });
  expect(phone.runtime.live.getState().readings.hr).toBe(143);
  driver.hr = 0;
  await driver.runSeconds(1, { hr: 120 });
  expect(phone.runtime.live.getState().readings.hr).toBe(120);
});

test('stores no samples or distance during a pause, and stays paused through a drop', async () => {
  await driver.runSeconds(10);
  phone.runtime.recorder.pauseWorkout();
  driver.setInRange('treadmill', false);
  await driver.runSeconds(10);
  expect(driver.getLiveWorkout()).toMatchObject({ state: 'paused', pauseReason: 'manual' });
  driver.setInRange('treadmill', true);
  await driver.runSeconds(10);
  phone.runtime.recorder.resumeWorkout();
  await driver.runSeconds(10);
  const { workout, points } = await driver.finishWorkout();
  expect(workout).toMatchObject({ durationSec: 20, distanceM: 60, endedAt: workout.startedAt + 40_000 });
  expect(points.slice(9, 11).map(({ t }) => t)).toEqual([10, 31]);
});

test('changes no duration when the clock or the time zone changes', async () => {
  await driver.runSeconds(10);
  phone.clock.epochMs -= 3_600_000;
  phone.clock.utcOffsetSec = 7200;
  await driver.runSeconds(10);
  expect((await driver.finishWorkout()).workout).toMatchObject({ durationSec: 20, utcOffsetSec: 0 });
});

test('writes every 5 s, on Lap and on going to the background', async () => {
  await driver.runSeconds(9);
  expect(await countStoredSamples()).toBe(5);
  phone.runtime.recorder.markLap();
  await driver.runSeconds(2);
  expect(await countStoredSamples()).toBe(9);
  phone.services.system.state.setState({ isForeground: false });
  await phone.flushPromises();
  expect(await countStoredSamples()).toBe(11);
});

test('keeps the samples of failed writes, reports the failure and writes them later', async () => {
  failWrites();
  await driver.runSeconds(20);
  expect(driver.getLiveWorkout().hasWriteError).toBe(true);
  phone.database.onStatement = null;
  await driver.runSeconds(6);
  expect(driver.getLiveWorkout().hasWriteError).toBe(false);
  expect(await countStoredSamples()).toBe(25);
});

test('queues one write, not a backlog, while the database is busy', async () => {
  await driver.runSeconds(1);
  let releaseDatabase;
  void phone.runtime.database.runTransaction(() => new Promise((resolve) => (releaseDatabase = resolve)));
  await driver.runSeconds(99);
  phone.database.onStatement = jest.fn();
  releaseDatabase();
  await phone.flushPromises();
  expect(phone.database.onStatement.mock.calls.filter(([sql]) => sql.startsWith('BEGIN'))).toHaveLength(1);
  expect(await countStoredSamples()).toBe(100);
});

test('keeps the workout, paused, when Finish cannot write', async () => {
  await driver.runSeconds(12);
  failWrites();
  await expect(phone.runtime.recorder.finishWorkout()).rejects.toThrow('disk is full');
  expect(driver.getLiveWorkout()).toMatchObject({ state: 'paused', hasWriteError: true });
  phone.database.onStatement = null;
  expect((await driver.finishWorkout()).workout).toMatchObject({ durationSec: 12, distanceM: 36 });
});

test('makes one lap of a double tap across a second boundary', async () => {
  await driver.runSeconds(10);
  phone.runtime.recorder.markLap();
  await driver.runSeconds(1);
  phone.runtime.recorder.markLap();
  expect((await driver.finishWorkout()).workout.lapMarksSec).toEqual([10]);
});

test('makes one workout of a double tap on Start and on Finish', async () => {
  expect(startWorkout(phone.runtime)).toBe('unfinishedWorkout');
  const { recorder } = phone.runtime;
  const [firstId, secondId] = await Promise.all([recorder.finishWorkout(), recorder.finishWorkout()]);
  expect(secondId).toBe(firstId);
  expect(await phone.database.getAllAsync('SELECT id, durationSec FROM workouts', [])).toEqual([
    { id: firstId, durationSec: 1 },
  ]);
});
