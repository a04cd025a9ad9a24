import { unzipSync } from 'fflate';

import { decodeFitFile } from '../decodeFitFile';
import { activatePro } from './billingActions';
import { expect, test } from './fixtures';
import { lockDatabase, unlockDatabase } from './historyActions';

test.beforeEach(async ({ app }) => {
  await app.insertWorkout({ seed: 1, title: '5/10 km', durationSec: 300 });
  await app.insertWorkout({ seed: 2, title: '5/10 km', durationSec: 600 });
  await app.openTab('History');
});

test('opens Upgrade on the free tier', async ({ app, page }) => {
  await app.pressButton('Export all as FIT');
  await expect(page).toHaveURL(/\/upgrade/);
});

test('reports a full disk, then downloads one ZIP with a FIT file for each workout', async ({ app, page }) => {
  await activatePro(app);
  await app.setSimulatorState({ isDiskFull: true });
  await app.pressButton('Export all as FIT');
  await expect(page.getByRole('heading', { name: 'Your phone’s storage is full' })).toBeVisible();

  await app.setSimulatorState({ isDiskFull: false });
  const file = await app.downloadFile('Try again');
  expect(file.name).toBe('2027-01-05 Stillmile workouts.zip');
  const entries = unzipSync(file.buffer);
  expect(Object.keys(entries)).toEqual(['2027-01-05 5 10 km.fit', '2027-01-05 5 10 km (2).fit']);
  const files = await Promise.all(Object.values(entries).map(decodeFitFile));
  expect(files.map(({ records }) => records.length)).toEqual([300, 600]);
});

test('shows progress and downloads nothing after Cancel', async ({ app, page }) => {
  await activatePro(app);
  const downloads = [];
  page.on('download', (download) => downloads.push(download));
  // An open transaction holds the export at its first read.
  await lockDatabase(app);
  await app.pressButton('Export all as FIT');
  await expect(page.getByRole('progressbar', { name: 'Exporting your workouts' })).toBeVisible();
  await app.pressButton('Cancel');
  await unlockDatabase(app);
  await expect(page.getByRole('button', { name: 'Export all as FIT' })).toBeEnabled();
  expect(downloads).toEqual([]);
});
