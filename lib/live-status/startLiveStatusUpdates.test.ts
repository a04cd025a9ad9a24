import { startWorkout } from '@/lib/runtime/startWorkout';
import { WorkoutDriver } from '@/test/WorkoutDriver';

async function startRecording(deviceKinds?) {
  const driver = await WorkoutDriver.createDriver(deviceKinds);
  const { phone } = driver;
  const { liveStatus } = phone.services;
  await driver.runSeconds(2);
  const startEpochMs = phone.clock.epochMs;
  startWorkout(phone.runtime);
  await phone.flushPromises();
  const getContent = async () => {
    await phone.flushPromises();
    return liveStatus.state.getState().content;
  };
  return { driver, phone, liveStatus, startEpochMs, getContent };
}

afterEach(() => jest.restoreAllMocks());

describe('content', () => {
  test('has time, distance, pace, heart rate and zone in the selected units', async () => {
    const { driver, phone, getContent } = await startRecording();
    await driver.runSeconds(60);
    expect(await getContent()).toMatchObject({
      time: { value: '1:00' },
      hr: { spoken: 'Heart rate 143, zone 3' },
      zoneIndex: 3,
      notificationTitle: 'Recording · 0.18 km',
      notificationText: '5:33 /km · 143 bpm · Zone 3 · 75%',
      staleEpochMs: phone.clock.epochMs + 60_000,
    });
    await phone.runtime.settings.saveState({ units: 'mi' });
    expect(await getContent()).toMatchObject({ distance: { value: '0.11', unit: 'mi' }, pace: { value: '8:56' } });
    // ActivityKit's limit.
    expect(Buffer.byteLength(JSON.stringify(await getContent()))).toBeLessThan(4096);
  });

  test('omits missing values and has no stale date without devices', async () => {
    const { getContent } = await startRecording([]);
    expect(await getContent()).toMatchObject({
      distance: { value: '—' },
      zoneText: null,
      staleEpochMs: null,
      notificationTitle: 'Recording',
      notificationText: '',
    });
  });

  test('stops the timer at Pause and excludes the pause after Resume', async () => {
    const { driver, phone, startEpochMs, getContent } = await startRecording();
    await driver.runSeconds(10);
    phone.runtime.recorder.pauseWorkout();
    expect(await getContent()).toMatchObject({ timerStartEpochMs: null, notificationTitle: 'Paused · 0:10 · 0.03 km' });
    await driver.runSeconds(20);
    phone.runtime.recorder.resumeWorkout();
    expect(await getContent()).toMatchObject({ statusText: 'Recording', timerStartEpochMs: startEpochMs + 20_000 });
  });

  test('shows a drop and its end without throttling, while the timer runs on', async () => {
    const { driver, startEpochMs, getContent } = await startRecording();
    driver.setInRange('treadmill', false);
    expect(await getContent()).toMatchObject({
      statusText: 'Reconnecting…',
      isWarning: true,
      pace: { value: '—' },
      timerStartEpochMs: startEpochMs,
    });
    driver.setInRange('hr', false);
    expect(await getContent()).toMatchObject({ hr: { value: '—' }, staleEpochMs: null });
    driver.setInRange('treadmill', true);
    driver.setInRange('hr', true);
    expect(await getContent()).toMatchObject({ statusText: 'Recording', isWarning: false });
  });

  test('warns about a connected treadmill that sends no packets', async () => {
    const { driver, getContent } = await startRecording();
    await driver.runSeconds(7, null);
    expect(await getContent()).toMatchObject({ statusText: 'No data from treadmill', isWarning: true });
  });

  test('warns about a failed write', async () => {
    const { driver, phone, getContent } = await startRecording();
    jest.spyOn(console, 'warn').mockImplementation();
    jest.spyOn(phone.database, 'runAsync').mockRejectedValue(new Error('SQLITE_FULL'));
    await driver.runSeconds(6);
    expect(await getContent()).toMatchObject({ statusText: 'Couldn’t save', isWarning: true });
  });

  test('keeps timerStartEpochMs between updates, and moves it with the wall clock', async () => {
    const { driver, phone, startEpochMs, getContent } = await startRecording();
    phone.areTimersSuspended = true;
    await driver.runSeconds(10);
    expect(await getContent()).toMatchObject({ time: { value: '0:09' }, timerStartEpochMs: startEpochMs });
    phone.areTimersSuspended = false;
    phone.clock.epochMs += 3_600_000;
    await driver.runSeconds(3);
    expect(Math.abs((await getContent()).timerStartEpochMs - startEpochMs - 3_600_000)).toBeLessThan(1000);
  });
});

describe('throttling', () => {
  test.each([false, true])('sends one update every 3 seconds with areTimersSuspended=%s', async (isSuspended) => {
    const { driver, phone, liveStatus } = await startRecording();
    phone.areTimersSuspended = isSuspended;
    const showStatus = jest.spyOn(liveStatus, 'showStatus');
    await driver.runSeconds(61);
    expect(showStatus).toHaveBeenCalledTimes(20);
  });

  test('sends the last throttled change, then refreshes unchanged content every 30 seconds', async () => {
    const { driver, phone, liveStatus, getContent } = await startRecording();
    phone.runtime.recorder.pauseWorkout();
    driver.hr = 120;
    await driver.runSeconds(3);
    expect((await getContent()).hr.value).toBe('120');
    const showStatus = jest.spyOn(liveStatus, 'showStatus');
    await driver.runSeconds(60);
    expect(showStatus).toHaveBeenCalledTimes(2);
  });

  test('queues nothing behind a pending update, and ends only after it', async () => {
    const { driver, phone, liveStatus } = await startRecording();
    let resolveUpdate;
    const showStatus = jest
      .spyOn(liveStatus, 'showStatus')
      .mockReturnValue(new Promise((resolve) => (resolveUpdate = resolve)));
    const endStatus = jest.spyOn(liveStatus, 'endStatus');
    await driver.runSeconds(30);
    expect((await driver.finishWorkout()).workout.durationSec).toBe(30);
    expect(endStatus).not.toHaveBeenCalled();
    resolveUpdate();
    await phone.flushPromises();
    expect([showStatus.mock.calls.length, endStatus.mock.calls.length]).toEqual([1, 1]);
  });
});

describe('lifecycle', () => {
  test('ends at Finish and starts again with the next workout', async () => {
    const { driver, phone, getContent } = await startRecording();
    await driver.runSeconds(1);
    await driver.finishWorkout();
    expect(await getContent()).toBeNull();
    startWorkout(phone.runtime);
    expect(await getContent()).toMatchObject({ timerStartEpochMs: phone.clock.epochMs });
  });

  test('ends when the devices are released and starts again at Resume', async () => {
    const { phone, getContent } = await startRecording();
    phone.runtime.recorder.pauseWorkout();
    phone.clock.advanceTime(4 * 3_600_000);
    phone.clock.emitTick();
    expect(await getContent()).toBeNull();
    phone.runtime.recorder.resumeWorkout();
    expect(await getContent()).not.toBeNull();
  });

  test('ends at the launch after a crash and starts again at Resume', async () => {
    const { driver, phone, getContent } = await startRecording();
    await driver.runSeconds(10);
    phone.killApp();
    expect(await getContent()).not.toBeNull();
    await phone.launchApp();
    expect(await getContent()).toBeNull();
    phone.runtime.recorder.resumeWorkout();
    expect(await getContent()).toMatchObject({ time: { value: '0:10' } });
  });

  test('records through a refusal, and starts again only in the foreground', async () => {
    const { driver, phone, liveStatus, getContent } = await startRecording();
    const logWarning = jest.spyOn(console, 'warn').mockImplementation();
    liveStatus.state.setState({ isRefusing: true, content: null });
    await driver.runSeconds(30);
    expect(logWarning).toHaveBeenCalledTimes(10);
    phone.services.system.state.setState({ isForeground: false });
    liveStatus.state.setState({ isRefusing: false });
    await driver.runSeconds(30);
    expect(await getContent()).toBeNull();
    phone.services.system.state.setState({ isForeground: true });
    expect(await getContent()).toMatchObject({ time: { value: '1:00' } });
    expect((await driver.finishWorkout()).workout).toMatchObject({ durationSec: 60, distanceM: 180 });
  });
});
