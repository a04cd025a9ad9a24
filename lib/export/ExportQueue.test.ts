import { deleteWorkout } from '@/lib/db/workouts';
import { ExportDriver } from '@/test/ExportDriver';

import { EXPORT_TIMEOUT_MS } from './attemptExport';

function countRequests({ health, social }) {
  return { health: health.saveRequests.length, social: social.uploadRequests.length };
}

/** Makes the next upload reach the service at once and respond when the returned function is called. */
function deferUploadResponse({ phone }) {
  const { social } = phone.services;
  const uploadFile = social.upload.bind(social);
  let sendResponse;
  const response = new Promise((resolve) => (sendResponse = resolve));
  social.upload = (file) => uploadFile(file).finally(() => response);
  return sendResponse;
}

describe('auto-sync', () => {
  test('is off by default, and enabling it sends only later workouts', async () => {
    const driver = await ExportDriver.createDriver();
    const earlierId = await driver.saveWorkout();
    await driver.queue.setAutoSync('social', true);
    await driver.phone.launchApp();
    expect(await driver.getRecord(earlierId, 'social')).toBeUndefined();
    const laterId = await driver.saveWorkout();
    expect(await driver.getRecord(laterId, 'social')).toMatchObject({ status: 'sent', remoteId: 'upload-1' });
    expect(countRequests(driver)).toEqual({ health: 0, social: 1 });
  });

  test.each([
    ['Summary is left', (driver, workoutId) => driver.queue.releaseAutoSync(workoutId)],
    ['the next launch', (driver) => driver.phone.launchApp()],
  ])('holds the exports until %s', async (_, releaseExports) => {
    const driver = await ExportDriver.createDriver('health', 'social');
    const workoutId = await driver.finishWorkout();
    await driver.setOnline(false);
    await driver.setOnline(true);
    expect(countRequests(driver)).toEqual({ health: 0, social: 0 });
    await releaseExports(driver, workoutId);
    await driver.phone.flushPromises();
    expect(countRequests(driver)).toEqual({ health: 1, social: 1 });
  });

  test('does not send a discarded workout', async () => {
    const driver = await ExportDriver.createDriver('health', 'social');
    const workoutId = await driver.finishWorkout();
    await deleteWorkout(driver.phone.runtime.database, workoutId);
    driver.queue.releaseAutoSync(workoutId);
    await driver.requestExport(workoutId, 'health');
    await driver.phone.launchApp();
    expect(countRequests(driver)).toEqual({ health: 0, social: 0 });
  });

  test('disabling it cancels its exports and keeps manual ones', async () => {
    const driver = await ExportDriver.createDriver('social');
    await driver.setOnline(false);
    const automaticId = await driver.saveWorkout();
    const manualId = await driver.saveWorkout();
    await driver.requestExport(manualId, 'social');
    await driver.queue.setAutoSync('social', false);
    await driver.queue.setAutoSync('social', true);
    await driver.setOnline(true);
    expect(await driver.getRecord(automaticId, 'social')).toBeUndefined();
    expect(await driver.getRecord(manualId, 'social')).toMatchObject({ status: 'sent' });
  });

  test('disconnecting cancels every unsent upload and disables it', async () => {
    const driver = await ExportDriver.createDriver('social');
    await driver.setOnline(false);
    await driver.saveWorkout();
    await driver.requestExport(await driver.saveWorkout(), 'social');
    await driver.queue.disconnectSocial();
    await driver.setOnline(true);
    await driver.queue.connectSocial();
    await driver.saveWorkout();
    expect(driver.social.uploadRequests).toEqual([]);
  });

  test('queues no upload without an uploader', async () => {
    const driver = await ExportDriver.createDriver('social');
    await driver.phone.launchApp({ social: null });
    expect(await driver.getRecord(await driver.finishWorkout(), 'social')).toBeUndefined();
  });
});

describe('attempts', () => {
  test('are limited to three automatic ones, while manual ones are unlimited', async () => {
    const driver = await ExportDriver.createDriver('social');
    driver.setSocialOutcome('refuse');
    const workoutId = await driver.saveWorkout();
    for (let launchCount = 0; launchCount < 5; launchCount += 1) await driver.phone.launchApp();
    expect(driver.social.uploadRequests).toHaveLength(3);
    for (let retryCount = 0; retryCount < 5; retryCount += 1) await driver.requestExport(workoutId, 'social');
    expect(driver.social.uploadRequests).toHaveLength(8);
    expect(await driver.getRecord(workoutId, 'social')).toMatchObject({ status: 'failed', automaticAttemptCount: 3 });

    driver.setSocialOutcome('accept');
    await driver.setOnline(false);
    await driver.requestExport(workoutId, 'social');
    await driver.phone.launchApp();
    await driver.setOnline(true);
    expect(await driver.getRecord(workoutId, 'social')).toMatchObject({ status: 'sent', error: null });
  });

  test('are not used offline, where only uploads wait', async () => {
    const driver = await ExportDriver.createDriver('health', 'social');
    await driver.setOnline(false);
    const workoutId = await driver.saveWorkout();
    for (let launchCount = 0; launchCount < 4; launchCount += 1) await driver.phone.launchApp();
    expect(await driver.getRecord(workoutId, 'social')).toMatchObject({ status: 'pending', automaticAttemptCount: 0 });
    expect(countRequests(driver)).toEqual({ health: 1, social: 0 });
    await driver.setOnline(true);
    expect(countRequests(driver)).toEqual({ health: 1, social: 1 });
  });

  test.each(['health', 'social'])('a double tap in Summary sends to %s at once, and once', async (destination) => {
    const driver = await ExportDriver.createDriver('health', 'social');
    const workoutId = await driver.finishWorkout();
    await Promise.all([driver.requestExport(workoutId, destination), driver.requestExport(workoutId, destination)]);
    await driver.requestExport(workoutId, destination);
    expect(countRequests(driver)).toEqual({ health: 0, social: 0, [destination]: 1 });
    await driver.phone.launchApp();
    expect(countRequests(driver)).toEqual({ health: 1, social: 1 });
  });

  test.each([
    ['health', 'social'],
    ['social', 'health'],
  ])('a timeout of %s does not block %s, and the retry makes no duplicate', async (blocked, other) => {
    const driver = await ExportDriver.createDriver('health', 'social');
    driver.phone.services[blocked].store.setState({ outcome: 'timeout' });
    const workoutId = await driver.saveWorkout();
    expect(await driver.getRecord(workoutId, other)).toMatchObject({ status: 'sent' });
    await driver.phone.advanceClock(EXPORT_TIMEOUT_MS);
    expect(await driver.getRecord(workoutId, blocked)).toMatchObject({ status: 'failed', error: 'No answer' });
    driver.setHealthOutcome('grant');
    driver.setSocialOutcome('accept');
    await driver.requestExport(workoutId, blocked);
    expect(await driver.getRecord(workoutId, blocked)).toMatchObject({ status: 'sent' });
    expect(driver.social.uploads).toHaveLength(1);
  });

  test('a suspension does not count toward the timeout', async () => {
    const driver = await ExportDriver.createDriver('social');
    const sendResponse = deferUploadResponse(driver);
    const workoutId = await driver.saveWorkout();
    driver.phone.clock.advanceTime(10 * EXPORT_TIMEOUT_MS);
    await driver.phone.advanceClock(1000);
    sendResponse();
    await driver.phone.flushPromises();
    expect(await driver.getRecord(workoutId, 'social')).toMatchObject({ status: 'sent' });
  });

  test('resume after a failed write, and idle ticks run no SQL', async () => {
    const driver = await ExportDriver.createDriver('health', 'social');
    const workoutId = await driver.finishWorkout();
    driver.phone.database.onStatement = (sql) => {
      if (sql.startsWith('UPDATE')) throw new Error('database or disk is full');
    };
    driver.queue.releaseAutoSync(workoutId);
    await driver.phone.advanceClock(100_000);
    expect(countRequests(driver)).toEqual({ health: 0, social: 0 });
    driver.phone.database.onStatement = null;
    await driver.phone.advanceClock(30_000);
    expect(countRequests(driver)).toEqual({ health: 1, social: 1 });
    const onStatement = (driver.phone.database.onStatement = jest.fn());
    await driver.phone.advanceClock(100_000);
    expect(onStatement).not.toHaveBeenCalled();
  });
});

describe('health store', () => {
  test('only a manual attempt prompts', async () => {
    const driver = await ExportDriver.createDriver();
    await driver.queue.setAutoSync('health', true);
    const workoutId = await driver.saveWorkout();
    await driver.phone.launchApp();
    expect(await driver.getRecord(workoutId, 'health')).toMatchObject({ status: 'failed', error: 'Permission denied' });
    expect(driver.health.promptCount).toBe(0);
    await driver.requestExport(workoutId, 'health');
    expect(driver.health.promptCount).toBe(1);
    expect(Object.keys(driver.health.sessions)).toEqual([workoutId]);
  });

  test('a workout deleted while the prompt is open is not sent', async () => {
    const driver = await ExportDriver.createDriver();
    const workoutId = await driver.saveWorkout();
    driver.phone.services.health.requestPermission = () =>
      deleteWorkout(driver.phone.runtime.database, workoutId).then(() => 'granted');
    await driver.requestExport(workoutId, 'health');
    expect(driver.health.saveRequests).toEqual([]);
    expect(await driver.getRecord(workoutId, 'health')).toBeUndefined();
  });

  test.each([
    ['deny', 'Permission denied'],
    ['unavailable', 'Not available'],
  ])('outcome %s fails with "%s"', async (outcome, error) => {
    const driver = await ExportDriver.createDriver();
    driver.setHealthOutcome(outcome);
    const workoutId = await driver.finishWorkout();
    await driver.requestExport(workoutId, 'health');
    expect(await driver.getRecord(workoutId, 'health')).toMatchObject({ status: 'failed', error });
  });

  test('the version rises after the clock is set back, and after a restore without ExportRecords', async () => {
    const driver = await ExportDriver.createDriver('health');
    const { phone } = driver;
    const workoutId = await driver.saveWorkout();
    phone.clock.epochMs -= 3_600_000;
    await driver.queue.resendExport(workoutId, 'health');
    await phone.flushPromises();
    phone.clock.epochMs += 3_660_000;
    await phone.database.execAsync('DELETE FROM exportRecords');
    await driver.requestExport(workoutId, 'health');
    const versions = driver.health.saveRequests.map(({ version }) => version);
    expect(versions.map((version) => version - versions[0])).toEqual([0, 1, 60_000]);
  });
});

describe('social service', () => {
  test('an upload with a remoteId is polled and not sent again', async () => {
    const driver = await ExportDriver.createDriver('social');
    driver.setSocialOutcome('processing');
    const workoutId = await driver.saveWorkout();
    await driver.setOnline(false);
    await driver.phone.advanceClock(200_000);
    expect(await driver.getRecord(workoutId, 'social')).toMatchObject({ status: 'pending', automaticAttemptCount: 0 });
    await driver.setOnline(true);
    await driver.phone.advanceClock(200_000);
    expect(await driver.getRecord(workoutId, 'social')).toMatchObject({ status: 'failed', error: 'Still processing' });
    await driver.phone.launchApp();
    driver.setSocialOutcome('accept');
    await driver.phone.advanceClock(3000);
    expect(await driver.getRecord(workoutId, 'social')).toMatchObject({ status: 'sent', remoteId: 'upload-1' });
    expect(driver.social.uploadRequests).toHaveLength(1);
  });

  test('a file refused during processing is uploaded again on Retry', async () => {
    const driver = await ExportDriver.createDriver('social');
    driver.setSocialOutcome('processing');
    const workoutId = await driver.saveWorkout();
    driver.setSocialOutcome('refuse');
    await driver.phone.advanceClock(3000);
    expect(await driver.getRecord(workoutId, 'social')).toMatchObject({ error: 'Upload refused', remoteId: null });
    driver.setSocialOutcome('accept');
    await driver.requestExport(workoutId, 'social');
    expect(await driver.getRecord(workoutId, 'social')).toMatchObject({ status: 'sent', remoteId: 'upload-2' });
  });

  test.each([
    ['the timeout', (driver) => driver.phone.advanceClock(EXPORT_TIMEOUT_MS)],
    ['a cancellation', (driver) => driver.queue.setAutoSync('social', false)],
  ])('a remoteId that arrives after %s is stored', async (_, interruptUpload) => {
    const driver = await ExportDriver.createDriver('social');
    const sendResponse = deferUploadResponse(driver);
    const workoutId = await driver.saveWorkout();
    await interruptUpload(driver);
    await driver.phone.flushPromises();
    sendResponse();
    await driver.phone.flushPromises();
    await driver.requestExport(workoutId, 'social');
    expect(await driver.getRecord(workoutId, 'social')).toMatchObject({ status: 'sent' });
    expect(driver.social.uploadRequests).toHaveLength(1);
  });

  test('resendExport makes a new upload', async () => {
    const driver = await ExportDriver.createDriver('social');
    const workoutId = await driver.saveWorkout();
    await driver.queue.resendExport(workoutId, 'social');
    await driver.phone.flushPromises();
    expect(await driver.getRecord(workoutId, 'social')).toMatchObject({ status: 'sent', remoteId: 'upload-2' });
  });
});

test('a failed FIT share is not retried at launch, and a double tap shares one file', async () => {
  const driver = await ExportDriver.createDriver();
  const workoutId = await driver.saveWorkout();
  await driver.phone.launchApp({ files: { shareFile: () => Promise.reject(new Error('ENOSPC')) } });
  await driver.queue.shareFit(workoutId);
  await driver.phone.launchApp();
  expect(await driver.getRecord(workoutId, 'fit')).toMatchObject({ status: 'failed' });
  await Promise.all([driver.queue.shareFit(workoutId), driver.queue.shareFit(workoutId)]);
  expect(await driver.getRecord(workoutId, 'fit')).toMatchObject({ status: 'sent', error: null });
  expect(driver.phone.sharedFiles).toHaveLength(1);
});
