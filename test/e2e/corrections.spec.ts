import { decodeFitFile } from '../decodeFitFile';
import { expect, test } from './fixtures';
import { pressDialogButton } from './historyActions';
import { finishWorkout, startWorkout } from './workoutActions';

const getField = (page, name) => page.getByRole('textbox', { name, exact: true });
const getGroup = (page, name) => page.getByRole('group', { name, exact: true });

async function openForm(app) {
  await app.pressButton(/^Correct workout/);
  await expect(getField(app.page, 'Distance')).toBeVisible();
}

async function saveForm(app) {
  await app.pressButton('Save correction');
  await expect(app.page).not.toHaveURL(/corrections/);
}

async function downloadFitBytes(app) {
  const file = await app.downloadFile('Share FIT');
  return file.buffer;
}

async function correctFromSummaryWithAutoSync(app) {
  const { page } = app;
  await app.openTab('Settings');
  await page.getByRole('switch', { name: 'Save workouts automatically' }).click();
  await app.openTab('Home');
  await startWorkout(app);
  await app.fastForward(100);
  await finishWorkout(app);
  await openForm(app);
  await page.getByRole('radio', { name: 'Walk' }).click();
  await getField(page, 'Distance').fill('0.2');
  await saveForm(app);
  await expect(getGroup(page, 'Apple Health')).toContainText('Syncs when you leave this screen');
}

test('a correction changes the totals and exports, and Restore original gives the same FIT file', async ({
  app,
  page,
}) => {
  const workoutId = await app.insertWorkout();
  await app.launchApp(`/workouts/${workoutId}`);
  const originalBytes = await downloadFitBytes(app);
  await app.pressButton('Save to Apple Health');
  await expect(getGroup(page, 'Apple Health').getByText('Saved', { exact: true })).toBeVisible();
  await openForm(app);
  await page.getByRole('radio', { name: 'Walk' }).click();
  await getField(page, 'Trim from start').fill('2:30');
  await getField(page, 'Trim from end').fill('5');
  await getField(page, 'Distance').fill('2,5');
  await expect(getGroup(page, 'Avg pace 9 minutes per kilometre')).toBeVisible();
  await saveForm(app);

  await expect(page.getByRole('heading', { name: 'Evening walk' })).toBeVisible();
  await expect(getGroup(page, 'Time 22 minutes 30 seconds')).toBeVisible();
  await expect(page.getByText('Corrected: trimmed, distance set to 2.50 km, marked as a walk.')).toBeVisible();
  await expect(getGroup(page, 'FIT file')).toContainText('before your correction');
  await expect(getGroup(page, 'Apple Health')).toContainText('Saved before your correction');
  await app.pressButton('Save again to Apple Health');
  await expect.poll(async () => (await app.getHealthState()).sessions[workoutId].workout.distanceM).toBe(2500);
  await expect(getGroup(page, 'Apple Health').getByText('Saved', { exact: true })).toBeVisible();
  const { sessions, laps } = await decodeFitFile(await downloadFitBytes(app));
  expect(sessions).toMatchObject([{ sport: 'walking', total_elapsed_time: 1350, total_distance: 2500 }]);
  expect(new Date(sessions[0].start_time).toISOString()).toBe('2027-01-05T17:02:30.000Z');
  expect(laps.map((lap) => lap.total_distance)).toEqual([1000, 1000, 500]);

  await app.pressButton('Restore original');
  await pressDialogButton(app, 'Restore');
  await expect(page.getByRole('heading', { name: 'Evening run' })).toBeVisible();
  await expect(getGroup(page, 'Apple Health')).toContainText('Saved before you restored the original');
  expect((await downloadFitBytes(app)).equals(originalBytes)).toBe(true);
});

test('auto-sync sends only the corrected workout, and the next one starts as a walk', async ({ app, page }) => {
  await correctFromSummaryWithAutoSync(app);
  await app.pressButton('Save');
  await expect(getGroup(page, 'Apple Health').getByText('Saved', { exact: true })).toBeVisible();
  const { saveRequests, sessions } = await app.getHealthState();
  expect(saveRequests).toHaveLength(1);
  expect(Object.values(sessions)).toMatchObject([{ workout: { sport: 'walk', distanceM: 200 } }]);

  await app.pressButton('Back');
  await startWorkout(app);
  await app.fastForward(5);
  await finishWorkout(app);
  await expect(page.getByRole('heading', { name: 'Evening walk' })).toBeVisible();
});

test('Discard after a correction sends nothing', async ({ app, page }) => {
  await correctFromSummaryWithAutoSync(app);
  await app.pressButton('Discard');
  await pressDialogButton(app, 'Discard');
  await expect(page.getByRole('button', { name: 'Start workout' })).toBeVisible();
  await app.fastForward(5);
  expect((await app.getHealthState()).saveRequests).toEqual([]);
});

test('a workout without a treadmill gets its distance', async ({ app, page }) => {
  await app.pressButton('Start workout');
  await app.pressButton('Start without a treadmill');
  await app.fastForward(360);
  await finishWorkout(app);
  await openForm(app);
  await expect(getField(page, 'Distance')).toBeEmpty();
  await getField(page, 'Distance').fill('1.2');
  await saveForm(app);
  await expect(getGroup(page, 'Avg pace 5 minutes per kilometre')).toBeVisible();
});

test('the idle time of a drop that lasted until Finish can be counted, trimmed and restored', async ({ app, page }) => {
  await startWorkout(app);
  await app.fastForward(300);
  await app.setSimulatorState({ isTreadmillInRange: false });
  await app.fastForward(2400);
  await finishWorkout(app);
  await app.pressButton(/^Idle time left out.*39 minutes 59 seconds/);
  await page.getByRole('switch', { name: 'Count idle time' }).click();
  await getField(page, 'Trim from end').fill('5');
  await getField(page, 'Distance').fill('7.2');
  await saveForm(app);
  await expect(getGroup(page, 'Time 40 minutes')).toBeVisible();
  await expect(page.getByText('Corrected: idle time counted, trimmed, distance set to 7.20 km.')).toBeVisible();
  await expect(page.getByText('Idle time left out')).toHaveCount(0);
  expect(await app.queryDatabase('SELECT * FROM bestEfforts')).toEqual([]);

  await app.pressButton('Restore original');
  await pressDialogButton(app, 'Restore');
  await expect(getGroup(page, 'Time 5 minutes 1 second')).toBeVisible();
  await expect(page.getByText('Idle time left out')).toBeVisible();
});

test('the form changes nothing until a valid edit is stored', async ({ app, page }) => {
  await app.openGeneratedWorkout();
  const originalRows = await app.queryDatabase('SELECT * FROM workouts');
  await openForm(app);
  await saveForm(app);

  await openForm(app);
  await getField(page, 'Distance').fill('0.');
  await expect(page.getByRole('alert')).toHaveCount(0);
  await getField(page, 'Distance').fill('5000');
  await app.pressButton('Save correction');
  await expect(page.getByText('Enter at most 15.00 kilometres')).toBeVisible();
  await expect(page.getByText('Not saved. Check the distance.')).toBeVisible();
  await app.pressButton('Back');
  await pressDialogButton(app, 'Keep editing');

  await getField(page, 'Distance').fill('5');
  await app.setSimulatorState({ isDiskFull: true });
  await app.pressButton('Save correction');
  await expect(page.getByText('Couldn’t save the correction')).toBeVisible();
  await app.setSimulatorState({ isDiskFull: false });
  expect(await app.queryDatabase('SELECT * FROM workouts')).toEqual(originalRows);
  await saveForm(app);
  await expect(getGroup(page, 'Distance 5.00 kilometres')).toBeVisible();
});
