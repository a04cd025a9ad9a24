import { deleteWorkout } from '@/lib/db/workouts';
import { DiskFullError } from '@/lib/files/FileSharer';
import { createBackup, insertWorkouts, launchPhone, readHistory, restoreBytes } from '@/test/backupActions';

import { isBackupReminderDue } from './backupStatus';
import { BACKUP_LIMITS } from './container';

const getLastBackup = ({ runtime }) => runtime.settings.getState().lastBackup;
const isReminderDue = ({ runtime }) =>
  isBackupReminderDue(runtime.database, runtime.settings.getState().backupReminderResetAt);
const createSeeds = (firstSeed, length) => Array.from({ length }, (_, index) => firstSeed + index);

afterEach(() => jest.restoreAllMocks());

test('shares nothing and stores no date after a cancellation or a full disk', async () => {
  const phone = await launchPhone([1, 2]);
  const controller = new AbortController();
  await expect(
    createBackup(phone, { signal: controller.signal, onProgress: () => controller.abort() }),
  ).rejects.toThrow('aborted');
  phone.services.files.freeByteCount = 500;
  await expect(createBackup(phone)).rejects.toThrow(DiskFullError);
  expect([phone.sharedFiles, getLastBackup(phone)]).toEqual([[], null]);
});

test.each(Object.keys(BACKUP_LIMITS))('neither writes nor restores a file past %s', async (limitName) => {
  const phone = await launchPhone([1, 2]);
  const bytes = await createBackup(phone);
  jest.replaceProperty(BACKUP_LIMITS, limitName, 2);
  await expect(createBackup(phone)).rejects.toMatchObject({ code: 'tooLarge' });
  await expect(restoreBytes(phone, bytes)).rejects.toMatchObject({ code: 'tooLarge' });
});

test('leaves out a workout that is deleted meanwhile', async () => {
  const phone = await launchPhone([1, 2]);
  const [first, second] = await readHistory(phone);
  const onProgress = () => void deleteWorkout(phone.runtime.database, second.workout.id);
  const target = await launchPhone();
  await restoreBytes(target, await createBackup(phone, { onProgress }));
  expect(await readHistory(target)).toEqual([first]);
});

test('makes the reminder due at the 20th workout since the last backup', async () => {
  const phone = await launchPhone(createSeeds(1, 20));
  expect(await isReminderDue(phone)).toBe(true);
  await createBackup(phone);
  await insertWorkouts(phone, createSeeds(400, 19));
  expect(await isReminderDue(phone)).toBe(false);
  await insertWorkouts(phone, [419]);
  expect(await isReminderDue(phone)).toBe(true);
});

test('counts a restored file as the last backup only if it holds every earlier workout', async () => {
  const [source, freshPhone, usedPhone] = await Promise.all([[1, 2], [], [3]].map((seeds) => launchPhone(seeds)));
  const bytes = await createBackup(source);
  await Promise.all([restoreBytes(freshPhone, bytes), restoreBytes(usedPhone, bytes)]);
  expect(getLastBackup(freshPhone)).toEqual({ startedAt: source.clock.epochMs, utcOffsetSec: 0 });
  expect(getLastBackup(usedPhone)).toBeNull();
});
