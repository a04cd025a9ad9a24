import { SimulatedPhone } from '@/dev/phone/SimulatedPhone';
import { deleteWorkout } from '@/lib/db/workouts';
import { findStartBlocker, startWorkout } from '@/lib/runtime/startWorkout';

let phone;

/** `timestamp` ends in its UTC offset, which becomes the phone's. */
function setLocalTime(timestamp) {
  phone.clock.epochMs = Date.parse(timestamp);
  phone.clock.utcOffsetSec = (Date.parse(`${timestamp.slice(0, -6)}Z`) - phone.clock.epochMs) / 1000;
}

async function recordWorkout() {
  expect(startWorkout(phone.runtime)).toBe('started');
  await phone.advanceClock(2000);
  return phone.runtime.recorder.finishWorkout();
}

function getStartCounts() {
  return phone.runtime.startLog.getState().counts;
}

function getWorkoutRows() {
  return phone.database.getAllAsync('SELECT id FROM workouts', []);
}

beforeEach(async () => {
  phone = await SimulatedPhone.createPhone();
  await phone.launchApp();
});

test('blocks the third start after a relaunch and creates no workout', async () => {
  await recordWorkout();
  await recordWorkout();
  expect(startWorkout(await phone.launchApp())).toBe('startLimit');
  await phone.advanceClock(6000);
  expect(await getWorkoutRows()).toHaveLength(2);
});

test('applies a start and a purchase on a full disk, and stores them once space is freed', async () => {
  const writeSpy = jest.spyOn(phone.storage, 'set').mockImplementation((key, value) => {
    if (['startLog', 'entitlement'].includes(key)) throw new Error('ENOSPC');
    return Map.prototype.set.call(phone.storage, key, value);
  });
  await recordWorkout();
  await recordWorkout();
  expect(findStartBlocker(phone.runtime)).toBe('startLimit');
  expect(await phone.runtime.entitlementManager.purchasePlan('monthly')).toBe('purchased');
  expect(findStartBlocker(phone.runtime)).toBeNull();
  await phone.advanceClock(20_000);

  writeSpy.mockRestore();
  await phone.advanceClock(5000);
  expect(JSON.parse(phone.storage.get('entitlement')).active).toBe(true);
  await phone.launchApp();
  expect(Object.values(getStartCounts())).toEqual([2]);
});

test.each([
  ['the turn of the year', '2026-12-28T00:00:00+00:00', '2027-01-03T23:59:59+00:00'],
  ['a week 1 that starts in December', '2025-12-29T08:00:00-08:00', '2026-01-04T23:59:59-08:00'],
  ['the start of daylight saving', '2027-03-22T00:00:00+01:00', '2027-03-28T23:59:59+02:00'],
  ['the end of daylight saving', '2027-11-01T00:00:00-04:00', '2027-11-07T23:59:59-05:00'],
  ['a change of time zone', '2027-01-05T09:00:00-10:00', '2027-01-10T23:59:59+13:45'],
])('resets at Monday 00:00 local time across %s', async (_, startTime, lastBlockedTime) => {
  setLocalTime(startTime);
  await recordWorkout();
  await recordWorkout();
  setLocalTime(lastBlockedTime);
  expect(findStartBlocker(phone.runtime)).toBe('startLimit');
  await phone.advanceClock(1000);
  expect(findStartBlocker(phone.runtime)).toBeNull();
});

test('keeps both counts when a change of time zone returns to the previous week', async () => {
  await recordWorkout();
  await recordWorkout();
  setLocalTime('2027-01-11T08:00:00+13:00');
  await recordWorkout();
  setLocalTime('2027-01-10T20:00:00-10:00');
  expect(findStartBlocker(phone.runtime)).toBe('startLimit');
  expect(getStartCounts()).toEqual({ '2027-W01': 2, '2027-W02': 1 });
});

test('counts a double tap as one start', async () => {
  expect([startWorkout(phone.runtime), startWorkout(phone.runtime)]).toEqual(['started', 'unfinishedWorkout']);
  await phone.flushPromises();
  expect(getStartCounts()).toEqual({ '2027-W01': 1 });
  expect(await getWorkoutRows()).toHaveLength(1);
});

test('does not count resuming a recovered workout', async () => {
  startWorkout(phone.runtime);
  await phone.advanceClock(6000);
  (await phone.launchApp()).recorder.resumeWorkout();
  await phone.flushPromises();
  expect(phone.runtime.live.getState().workout).not.toBeNull();
  expect(getStartCounts()).toEqual({ '2027-W01': 1 });
});

test('keeps the count when workouts are discarded', async () => {
  await deleteWorkout(phone.database, await recordWorkout());
  await deleteWorkout(phone.database, await recordWorkout());
  expect(await getWorkoutRows()).toEqual([]);
  expect(findStartBlocker(await phone.launchApp())).toBe('startLimit');
});

test('allows unlimited starts on Pro and counts them after a lapse', async () => {
  await phone.runtime.entitlementManager.purchasePlan('monthly');
  for (let count = 0; count < 3; count += 1) await recordWorkout();
  await phone.services.billing.expireSubscription();
  await phone.flushPromises();
  expect(findStartBlocker(phone.runtime)).toBe('startLimit');
});
