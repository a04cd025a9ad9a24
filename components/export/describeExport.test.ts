import { correctWorkout } from '@/lib/corrections/correctWorkout';
import { EXPORT_TIMEOUT_MS } from '@/lib/export/attemptExport';
import { ExportDriver } from '@/test/ExportDriver';

import { describeExport } from './describeExport';

let driver;
let workoutId;

beforeEach(async () => {
  driver = await ExportDriver.createDriver();
  workoutId = await driver.saveWorkout();
});

function setDistance(distanceM) {
  return correctWorkout(driver.phone.runtime, workoutId, { sport: 'run', keptRange: null, distanceM });
}

async function getStatusText(destination) {
  const records = await driver.queue.getQueuedExports(workoutId);
  const record = records.find((candidate) => candidate.destination === destination);
  return describeExport(destination, record, { isSending: false, isOnline: true }).text;
}

test('a sent copy is outdated exactly while the workout differs from it', async () => {
  await driver.requestExport(workoutId, 'social');
  await setDistance(10);
  expect(await getStatusText('social')).toBe('Uploaded before your correction');
  await setDistance(null);
  expect(await getStatusText('social')).toBe('Uploaded');

  await setDistance(10);
  await driver.queue.resendExport(workoutId, 'social');
  await driver.phone.flushPromises();
  expect(await getStatusText('social')).toBe('Uploaded');
  await setDistance(12);
  expect(await getStatusText('social')).toBe('Uploaded before your correction');
  await setDistance(null);
  expect(await getStatusText('social')).toBe('Uploaded before you restored the original');
});

test.each([
  ['health', 'saveWorkout', 'Saved before your correction'],
  ['social', 'upload', 'Uploaded before your correction'],
])('a %s export that was in flight during the correction is outdated', async (destination, method, expectedText) => {
  const service = driver.phone.services[destination];
  const sendWorkout = service[method].bind(service);
  service[method] = (...parameters) => setDistance(10).then(() => sendWorkout(...parameters));
  await driver.requestExport(workoutId, destination);
  expect(await getStatusText(destination)).toBe(expectedText);
});

test('a retry that the service may have deduplicated is not reported as up to date', async () => {
  driver.setSocialOutcome('timeout');
  await driver.requestExport(workoutId, 'social');
  await driver.phone.advanceClock(EXPORT_TIMEOUT_MS + 1000);
  await setDistance(10);
  driver.setSocialOutcome('accept');
  await driver.requestExport(workoutId, 'social');
  expect(driver.social.uploads).toHaveLength(1);
  expect(await getStatusText('social')).toBe('Uploaded, possibly before your correction');
});

test('an upload that waited offline sends the correction', async () => {
  await driver.setOnline(false);
  await driver.requestExport(workoutId, 'social');
  await setDistance(10);
  await driver.setOnline(true);
  expect(await getStatusText('social')).toBe('Uploaded');
});
