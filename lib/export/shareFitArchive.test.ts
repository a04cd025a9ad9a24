import { unzipSync } from 'fflate';

import { generateWorkout } from '@/dev/generateWorkout';
import { SimulatedPhone } from '@/dev/phone/SimulatedPhone';
import { getWorkoutData, insertCompletedWorkout } from '@/lib/db/workoutData';
import { deleteWorkout } from '@/lib/db/workouts';
import { DiskFullError } from '@/lib/files/FileSharer';
import { startWorkout } from '@/lib/runtime/startWorkout';

import { shareFitFile } from './fitFile';
import { shareFitArchive } from './shareFitArchive';

let phone, workoutIds, controller;

beforeEach(async () => {
  phone = await SimulatedPhone.createPhone();
  await phone.launchApp();
  controller = new AbortController();
  workoutIds = [];
  for (const [seed, title] of ['Run 🏃', 'RUN 🏃', 'Hills'].entries()) {
    const { workout, samples } = generateWorkout({
      seed,
      title,
      startedAt: Date.UTC(2027, 0, 2, seed),
      durationSec: 60,
    });
    workoutIds.push((await insertCompletedWorkout(phone.database, workout, samples)).id);
  }
});

const shareArchive = (onProgress = () => undefined) =>
  shareFitArchive(phone.runtime, { signal: controller.signal, onProgress });
const readSharedFile = async (index) => new Uint8Array(await phone.sharedFiles[index].arrayBuffer());

test('archives each completed workout under a distinct name, with the bytes that Share FIT gives', async () => {
  startWorkout(phone.runtime);
  const onProgress = jest.fn();
  await shareArchive(onProgress);
  await shareFitFile(phone.services.files, await getWorkoutData(phone.database, workoutIds[2]));

  expect(phone.sharedFiles.map(({ name }) => name)).toEqual([
    '2027-01-05 Stillmile workouts.zip',
    '2027-01-02 Hills.fit',
  ]);
  const entries = unzipSync(await readSharedFile(0));
  expect(Object.keys(entries)).toEqual(['2027-01-02 Run 🏃.fit', '2027-01-02 RUN 🏃 (2).fit', '2027-01-02 Hills.fit']);
  expect(entries['2027-01-02 Hills.fit']).toEqual(await readSharedFile(1));
  expect(onProgress.mock.calls.flat()).toEqual(
    [0, 1, 2, 3].map((completedCount) => ({ completedCount, totalCount: 3 })),
  );
});

test('yields to a write between workouts, and skips a workout deleted meanwhile', async () => {
  await shareArchive(() => void deleteWorkout(phone.runtime.database, workoutIds[1]));
  expect(Object.keys(unzipSync(await readSharedFile(0)))).toEqual(['2027-01-02 Run 🏃.fit', '2027-01-02 Hills.fit']);
});

test('shares nothing once aborted', async () => {
  await expect(shareArchive(() => controller.abort())).rejects.toThrow('aborted after item 1 of 3');
  expect(phone.sharedFiles).toEqual([]);
});

test('rejects with DiskFullError wherever in the archive the disk fills', async () => {
  await shareArchive();
  const { size } = phone.sharedFiles.pop();
  for (const freeByteCount of [0, size / 2, size - 1]) {
    phone.services.files.freeByteCount = freeByteCount;
    await expect(shareArchive()).rejects.toThrow(DiskFullError);
  }
  expect(phone.sharedFiles).toEqual([]);
});
