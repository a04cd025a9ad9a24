import { decodeFitFile } from '../decodeFitFile';
import { expect, test } from './fixtures';
import { recordWorkout } from './workoutActions';

const getRow = (page, name) => page.getByRole('group', { name, exact: true });
const getUploadCount = (page) => page.evaluate(() => simulator.services.social.store.getState().uploadRequests.length);
const setOnline = (page, isOnline) =>
  page.evaluate((state) => simulator.services.network.setState(state), { isOnline });

function setOutcome(page, destination, outcome) {
  return page.evaluate(
    ([name, value]) => simulator.services[name].store.setState({ outcome: value }),
    [destination, outcome],
  );
}

async function connectSocial(app) {
  await app.openTab('Settings');
  await app.pressButton('Run Club Connect');
  await expect(app.page.getByRole('switch', { name: 'Upload workouts automatically' })).not.toBeChecked();
}

async function enableSwitch(page, name) {
  await page.getByRole('switch', { name }).click();
  await expect(page.getByRole('switch', { name })).toBeChecked();
}

async function downloadFitFile(app) {
  const file = await app.downloadFile('Share FIT');
  expect(file.name).toMatch(/^2027-01-05.*\.fit$/);
  return decodeFitFile(file.buffer);
}

test('acceptance 7: a shared FIT file has laps and records and no position field', async ({ app }) => {
  await app.openTab('Home');
  await recordWorkout(app, 400);
  const fitFile = await downloadFitFile(app);
  const [{ durationSec }] = await app.queryDatabase('SELECT durationSec FROM workouts');
  expect(fitFile.sessions).toMatchObject([
    { sub_sport: 'treadmill', total_timer_time: durationSec, total_distance: 1200 },
  ]);
  expect(fitFile.laps.map((lap) => lap.total_distance)).toEqual([1000, 200]);
  expect(fitFile.records.length).toBeGreaterThanOrEqual(400);
  expect(fitFile.records.at(-1)).toMatchObject({ distance: 1200, heart_rate: 143 });
  expect(JSON.stringify(fitFile)).not.toMatch(/position|_lat"|_long"/);
});

test('acceptance 8: no upload happens until auto-sync is turned on', async ({ app, page }) => {
  await connectSocial(app);
  await expect(page.getByRole('switch', { name: 'Save workouts automatically' })).not.toBeChecked();
  await app.openTab('Home');
  await recordWorkout(app);
  await app.pressButton('Save');
  await expect(page).toHaveURL(/\/workouts\//);
  await expect(getRow(page, 'Run Club')).toContainText('Not uploaded');

  await app.launchApp('/settings');
  await enableSwitch(page, 'Upload workouts automatically');
  await app.openTab('Home');
  await recordWorkout(app);
  await expect(getRow(page, 'Run Club')).toContainText('Syncs when you leave this screen');
  expect(await getUploadCount(page)).toBe(0);
  await app.pressButton('Save');
  await expect(getRow(page, 'Run Club')).toContainText('Uploaded');
  expect(await getUploadCount(page)).toBe(1);
  expect((await app.getHealthState()).saveRequests).toEqual([]);
});

test('acceptance 9: a denied health permission fails the export and links to settings', async ({ app, page }) => {
  await setOutcome(page, 'health', 'deny');
  await app.openGeneratedWorkout();
  await app.pressButton('Save to Apple Health');
  await expect(getRow(page, 'Apple Health')).toContainText('Permission denied');
  expect(await app.queryDatabase('SELECT destination, status, error FROM exportRecords')).toEqual([
    { destination: 'health', status: 'failed', error: 'Permission denied' },
  ]);
  await app.pressButton('Open settings');
  expect(await app.getHealthState()).toMatchObject({ openSettingsCount: 1, saveRequests: [] });

  await setOutcome(page, 'health', 'grant');
  await app.pressButton('Retry Apple Health');
  await expect(getRow(page, 'Apple Health')).toContainText('Saved');
});

test('offline, the upload stays pending while the health store and Share FIT work', async ({ app, page }) => {
  await connectSocial(app);
  await enableSwitch(page, 'Save workouts automatically');
  await setOnline(page, false);
  await app.openTab('Home');
  await recordWorkout(app);
  await app.pressButton('Upload to Run Club');
  await expect(getRow(page, 'Run Club')).toContainText('Uploads when you’re back online');
  await app.pressButton('Save now to Apple Health');
  await expect(getRow(page, 'Apple Health')).toContainText('Saved');
  expect((await downloadFitFile(app)).sessions).toHaveLength(1);
  expect(await getUploadCount(page)).toBe(0);

  await setOnline(page, true);
  await expect(getRow(page, 'Run Club')).toContainText('Uploaded');
  expect(await getUploadCount(page)).toBe(1);
});

test('connects from a workout, retries after a timeout and asks before a second upload', async ({ app, page }) => {
  await app.openGeneratedWorkout();
  await setOutcome(page, 'social', 'error');
  await app.pressButton('Connect and upload to Run Club');
  await expect(page.getByRole('alert')).toContainText('Couldn’t connect to Run Club');

  await setOutcome(page, 'social', 'timeout');
  await app.pressButton('Connect and upload to Run Club');
  await expect.poll(() => getUploadCount(page)).toBe(1);
  await expect(getRow(page, 'Run Club')).toContainText('Uploading…');
  await app.fastForward(60);
  await expect(getRow(page, 'Run Club')).toContainText('No answer');

  await setOutcome(page, 'social', 'error');
  await app.pressButton('Retry Run Club');
  await expect(getRow(page, 'Run Club')).toContainText('Export failed');

  await setOutcome(page, 'social', 'accept');
  await app.pressButton('Retry Run Club');
  await app.pressButton('Upload again to Run Club');
  expect(await getUploadCount(page)).toBe(3);
  await app.pressButton('Upload again');
  await expect.poll(() => getUploadCount(page)).toBe(4);
});

test('Settings refreshes the health permission on return to the foreground', async ({ app, page }) => {
  await app.openTab('Settings');
  await app.pressButton('Apple Health Allow access');
  await app.pressButton('Apple Health Allowed');
  await page.evaluate(() => simulator.services.system.state.setState({ isForeground: false }));
  await setOutcome(page, 'health', 'deny');
  await page.evaluate(() => simulator.services.system.state.setState({ isForeground: true }));
  await expect(page.getByRole('button', { name: 'Apple Health Permission denied' })).toBeVisible();

  const autoSyncSwitch = page.getByRole('switch', { name: 'Save workouts automatically' });
  await autoSyncSwitch.click();
  await expect(page.getByRole('alert')).toContainText('Allow Stillmile to write workouts');
  await expect(autoSyncSwitch).not.toBeChecked();
});

test('disconnecting turns automatic uploads off', async ({ app, page }) => {
  await connectSocial(app);
  await enableSwitch(page, 'Upload workouts automatically');
  await app.pressButton('Disconnect Run Club');
  await app.pressButton('Disconnect');
  await expect(page.getByRole('switch', { name: 'Upload workouts automatically' })).toBeHidden();
  await connectSocial(app);
});

test('without an uploader, Settings points to Share FIT and a workout has no upload button', async ({ app, page }) => {
  await page.evaluate(() => (simulator.services.social = null));
  await app.openTab('Settings');
  await expect(page.getByText('To send a workout to another app, open it and tap Share FIT.')).toBeVisible();
  await app.openTab('Home');
  await recordWorkout(app);
  await expect(getRow(page, 'FIT file')).toBeVisible();
  await expect(page.getByText('Run Club')).toHaveCount(0);
});

test('a failed connection to the social service names its cause', async ({ app, page }) => {
  await app.openTab('Settings');
  await app.setSimulatorState({ isDiskFull: true });
  await app.pressButton('Run Club Connect');
  await expect(page.getByText('Couldn’t connect to Run Club. Free some storage')).toBeVisible();
  await app.setSimulatorState({ isDiskFull: false });
  await page.evaluate(() => simulator.services.social.store.setState({ outcome: 'error' }));
  await app.pressButton('Run Club Connect');
  await expect(page.getByText('Couldn’t connect to Run Club. Check your connection')).toBeVisible();
});
