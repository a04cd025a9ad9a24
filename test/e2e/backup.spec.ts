import { readFile } from 'node:fs/promises';

import { expect, INITIAL_EPOCH_MS, test } from './fixtures';
import { countRows, lockDatabase, unlockDatabase } from './historyActions';

async function chooseFile(app, buttonName, buffer) {
  const [chooser] = await Promise.all([app.page.waitForEvent('filechooser'), app.pressButton(buttonName)]);
  await chooser.setFiles({ name: 'renamed (1).txt', mimeType: 'text/plain', buffer });
}

async function downloadFitFile(app, workoutId) {
  await app.launchApp(`/workouts/${workoutId}`);
  const { name, buffer } = await app.downloadFile('Share FIT');
  return { name, buffer };
}

async function reinstallApp(app) {
  await app.queryDatabase('DELETE FROM workouts');
  await app.page.evaluate(() => localStorage.clear());
  await app.launchApp('/settings');
}

test('restores a renamed backup into a fresh install, once, with an identical FIT file', async ({ app, page }) => {
  const workoutId = await app.insertWorkout({ title: 'Hills 🏃', durationSec: 600 });
  const expectedFitFile = await downloadFitFile(app, workoutId);
  await app.launchApp('/settings');
  const backup = await app.downloadFile('Back up');
  expect(backup.name).toBe('2027-01-05 Stillmile backup.stillmile');
  await expect(page.getByText(/Tuesday.*2027/)).toBeVisible();

  await reinstallApp(app);
  await expect(page.getByText('Never', { exact: true })).toBeVisible();
  await app.openTab('History');
  await expect(page.getByText('No workouts yet')).toBeVisible();
  await app.openTab('Settings');
  await chooseFile(app, 'Restore from a backup file', backup.buffer);
  await expect(page.getByText('Added 1 workout.')).toBeVisible();
  await app.pressButton('View History');
  await expect(page.getByRole('button', { name: /^Hills 🏃/ })).toBeVisible();

  await app.openTab('Settings');
  await chooseFile(app, 'Restore from a backup file', backup.buffer);
  await expect(page.getByText('Skipped 1 workout already on this phone.')).toBeVisible();
  expect(await downloadFitFile(app, workoutId)).toEqual(expectedFitFile);
});

test('names the cause of each refusal and of a full disk', async ({ app, page }) => {
  await app.insertWorkout();
  await app.openTab('Settings');
  await app.setSimulatorState({ isDiskFull: true });
  await app.pressButton('Back up');
  await expect(page.getByRole('heading', { name: 'Your phone’s storage is full' })).toBeVisible();
  await app.setSimulatorState({ isDiskFull: false });
  const { buffer } = await app.downloadFile('Try again');
  await reinstallApp(app);

  for (const [bytes, title] of [
    [buffer.subarray(0, -1), 'This backup is damaged'],
    [Buffer.alloc(0), 'This file is empty'],
    [Buffer.from('PK\x03\x04'), 'This is a ZIP file, not a backup'],
    [Buffer.from('GIF89a'), 'This isn’t a Stillmile backup'],
    [Buffer.from('Stillmile backup 99\n'), 'This backup is from a newer Stillmile'],
  ]) {
    await chooseFile(app, 'Restore from a backup file', bytes);
    await expect(page.getByRole('heading', { name: title })).toBeVisible();
    await app.pressButton('Close');
  }
  expect(await countRows(app, 'workouts')).toBe(0);

  await app.setSimulatorState({ isDiskFull: true });
  await chooseFile(app, 'Restore from a backup file', buffer);
  await expect(page.getByRole('heading', { name: 'Couldn’t finish restoring' })).toBeVisible();
  await app.setSimulatorState({ isDiskFull: false });
  await chooseFile(app, 'Choose a file', buffer);
  await expect(page.getByText('Added 1 workout.')).toBeVisible();
});

test('shows progress, stops at Cancel and adds the rest when run again', async ({ app, page }) => {
  const buffer = await readFile('test/releases/version1.stillmile');
  await app.openTab('Settings');
  // An open transaction holds the restore at its first workout.
  await lockDatabase(app);
  await chooseFile(app, 'Restore from a backup file', buffer);
  await expect(page.getByRole('progressbar', { name: 'Restoring your workouts' })).toBeVisible();
  await app.pressButton('Cancel');
  await unlockDatabase(app);
  await expect(page.getByText('Restore the same file again for the remaining 1 workout.')).toBeVisible();
  await app.pressButton('Done');
  await chooseFile(app, 'Restore from a backup file', buffer);
  await expect(page.getByRole('heading', { name: 'Backup restored' })).toBeVisible();
  expect(await countRows(app, 'workouts')).toBe(2);
});

for (const buttonName of ['Back up now', 'Not now']) {
  test(`History offers a backup at 20 new workouts, until "${buttonName}"`, async ({ app, page }) => {
    const reminder = page.getByText('Keep a copy of your history');
    await app.openTab('History');
    for (let seed = 1; seed <= 20; seed += 1) {
      await expect(reminder).toBeHidden();
      await app.insertWorkout({ seed, startedAt: INITIAL_EPOCH_MS - seed * 3_600_000, durationSec: 10 });
    }
    await expect(reminder).toBeVisible();
    await app.pressButton(buttonName);
    await expect(reminder).toBeHidden();
    await app.launchApp('/history');
    await expect(page.getByRole('button', { name: 'Export all as FIT' })).toBeVisible();
    await expect(reminder).toBeHidden();
  });
}
