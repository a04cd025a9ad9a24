import { expect, test } from './fixtures';
import { countRows, pressDialogButton } from './historyActions';
import { finishWorkout, recordWorkout, startWorkout } from './workoutActions';

/** The returned function lists the number of stored workouts at each `releaseAutoSync` call. */
async function spyOnRelease(page) {
  const handle = await page.evaluateHandle(() => {
    const { database, exportQueue } = simulator.runtime;
    const workoutCounts = [];
    exportQueue.releaseAutoSync = async () =>
      workoutCounts.push((await database.getAllAsync('SELECT id FROM workouts', [])).length);
    return workoutCounts;
  });
  return () => handle.jsonValue();
}

test('shows the totals, and Save keeps the typed title and opens Workout Detail', async ({ app, page }) => {
  const listReleases = await spyOnRelease(page);
  await recordWorkout(app, 400);
  // Finish may add the second that holds the last packet.
  for (const name of [
    'Distance 1.20 kilometres',
    /^Time 6 minutes 40 seconds/,
    /^Avg pace 5 minutes 3[34] seconds per kilometre/,
    'Avg heart rate 143 beats per minute',
    /^Zone 3, 133–151 bpm, 6 minutes 40 seconds/,
    /^Lap 1, 1.00 kilometres, 5 minutes 3[34] seconds/,
  ]) {
    await expect(page.getByRole('group', { name })).toBeVisible();
  }
  await app.pressButton('Edit title');
  await page.getByRole('textbox', { name: 'Title' }).fill('Tempo');
  expect(await listReleases()).toEqual([]);

  await app.pressButton('Save');
  await expect(page).toHaveURL(/\/workouts\//);
  await expect(page.getByRole('heading', { name: 'Tempo' })).toBeVisible();
  await expect.poll(listReleases).toEqual([1]);
});

test('Discard deletes the workout before auto-sync is released', async ({ app, page }) => {
  const listReleases = await spyOnRelease(page);
  await recordWorkout(app, 20);
  await app.pressButton('Discard');
  await pressDialogButton(app, 'Discard');
  await expect(page.getByRole('button', { name: 'Start workout' })).toBeVisible();
  expect(await countRows(app, 'samples')).toBe(0);
  await expect.poll(listReleases).toEqual([0]);
});

test('system Back keeps the workout and releases auto-sync', async ({ app, page }) => {
  const listReleases = await spyOnRelease(page);
  await recordWorkout(app, 20);
  await page.goBack();
  await expect(page.getByRole('button', { name: /^Evening run/ })).toBeVisible();
  await expect.poll(listReleases).toEqual([1]);
});

test('draws a monitor drop and a pause as gaps', async ({ app, page }) => {
  await startWorkout(app);
  for (const isMonitorInRange of [true, false, true]) {
    await app.setSimulatorState({ isMonitorInRange });
    await app.fastForward(20);
  }
  for (const buttonName of ['Pause', 'Resume']) {
    await app.pressButton(buttonName);
    await app.fastForward(20);
  }
  await finishWorkout(app);
  const line = page.getByRole('img', { name: /^Heart rate chart.*with 2 gaps$/ }).locator('path');
  await expect(line).toHaveAttribute('d', /^(M[^M]+){3}$/);
});

test('shows unmeasured heart rate, calories and climb as missing', async ({ app, page }) => {
  await app.setSimulatorState({ treadmillProfile: 'speedOnly', hr: 0 });
  await recordWorkout(app, 20);
  for (const label of ['Avg heart rate', 'Calories', 'Climb']) {
    await expect(page.getByRole('group', { name: `${label} not available` })).toContainText('—');
  }
  await expect(page.getByText('No heart rate was recorded.')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Time in zones' })).toHaveCount(0);
});

test('shows no distance for a workout without a treadmill', async ({ app, page }) => {
  await app.pressButton('Start workout');
  await app.pressButton('Start without a treadmill');
  await app.fastForward(20);
  await finishWorkout(app);
  await expect(page.getByRole('group', { name: 'Lap 1, 20 seconds', exact: true })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Distance not available' })).toBeVisible();
});
