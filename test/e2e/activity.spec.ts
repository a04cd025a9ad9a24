import type { Page } from '@playwright/test';

import { expect, test } from './fixtures';
import { finishWorkout, startWorkout, swipeGrid } from './workoutActions';

function getTile(page: Page, label: string) {
  return page.getByRole('group', { name: new RegExp(`^${label} `) });
}

function getWorkoutState(page: Page) {
  return page.evaluate(() => simulator.runtime.live.getState().workout?.state);
}

test('acceptance 3: a 20 s drop keeps the timer running, marks gap samples and returns to recording', async ({
  app,
  page,
}) => {
  await startWorkout(app);
  await app.fastForward(30);
  await app.setSimulatorState({ isTreadmillInRange: false });
  await app.fastForward(20);
  await expect(page.getByRole('status').filter({ hasText: 'Reconnecting…' })).toContainText('Home treadmill');
  await expect(getTile(page, 'Time')).toContainText('0:50');
  await expect(getTile(page, 'Speed')).toContainText('—');
  expect(await getWorkoutState(page)).toBe('interrupted');

  await app.setSimulatorState({ isTreadmillInRange: true });
  await app.fastForward(10);
  await expect(page.getByText('Reconnecting…')).toHaveCount(0);
  await expect(getTile(page, 'Time')).toContainText('1:00');
  await expect(getTile(page, 'Distance')).toContainText('0.18');
  expect(await getWorkoutState(page)).toBe('recording');

  await finishWorkout(app);
  expect(await app.queryDatabase('SELECT count(*) AS sampleCount FROM samples')).toEqual([{ sampleCount: 60 }]);
  expect(await app.queryDatabase('SELECT DISTINCT gap FROM samples WHERE t BETWEEN 31 AND 50')).toEqual([{ gap: 1 }]);
  expect(await app.queryDatabase('SELECT DISTINCT gap FROM samples WHERE t <= 30 OR t > 55')).toEqual([{ gap: 0 }]);
});

test('acceptance 4: after a force-quit, Finish on the banner saves the data up to the last write', async ({
  app,
  page,
}) => {
  await startWorkout(app);
  for (const durationSec of [5, 5, 5, 5, 3]) await app.fastForward(durationSec);
  await app.launchApp('/activity');
  await expect(page.getByRole('heading', { name: 'Unfinished workout' })).toBeVisible();
  await app.pressButton('Finish');
  await expect(page).toHaveURL(/\/summary\//);
  expect(await app.queryDatabase('SELECT state, durationSec, distanceM FROM workouts')).toEqual([
    { state: 'completed', durationSec: 20, distanceM: 60 },
  ]);
});

test('acceptance 5: a heart rate of 143 with a maximum of 190 shows zone 3 at 75%', async ({ app, page }) => {
  await app.setSimulatorState({ hr: 90 });
  await startWorkout(app);
  await expect(page.getByText('Below zone 1')).toBeVisible();
  await app.setSimulatorState({ hr: 143 });
  await app.fastForward(1);
  await expect(page.getByText('Zone 3 · 75%')).toBeVisible();
});

test('acceptance 11: the heart-rate tile reads its value and zone to a screen reader', async ({ app, page }) => {
  await page.evaluate(() => simulator.services.system.state.setState({ isScreenReaderEnabled: true }));
  await app.setSimulatorState({ hr: 142 });
  await startWorkout(app);
  await expect(getTile(page, 'Heart rate')).toHaveAccessibleName('Heart rate 142, zone 3');
  await app.pressButton('Finish');
  await app.pressButton('Finish workout');
  await expect(page).toHaveURL(/\/summary\//);
});

test('marks a lap, pauses, resumes, and finishes on a hold but not on a tap', async ({ app, page }) => {
  await startWorkout(app);
  await app.fastForward(40);
  await app.pressButton('Lap');
  await app.fastForward(10);
  await expect(page.getByText('Interval 2 · 0.03 km · 0:10')).toBeVisible();
  await expect(page.getByText('Last interval 0:40')).toBeVisible();
  await app.pressButton('Pause');
  await app.fastForward(30);
  await expect(page.getByText('Paused', { exact: true })).toBeVisible();
  await app.pressButton('Resume');
  await app.fastForward(5);
  await expect(getTile(page, 'Time')).toContainText('0:55');

  await app.pressButton('Finish');
  await expect(page.getByText('Hold to finish')).toBeVisible();
  expect(await getWorkoutState(page)).toBe('recording');
  await page.mouse.down();
  await expect(page).toHaveURL(/\/summary\//);
  await page.mouse.up();
  await expect(page.getByRole('heading', { name: 'Summary' })).toBeVisible();
  expect(await page.evaluate(() => simulator.services.system.haptics)).toEqual(['lap', 'finish']);
});

test('changes the layout by swipe and by button, and keeps it while minimised', async ({ app, page }) => {
  await startWorkout(app);
  await swipeGrid(app, 320, 80);
  await expect(getTile(page, 'Zone')).toContainText('75%');
  await swipeGrid(app, 80, 320);
  await expect(page.getByRole('heading', { name: 'Standard' })).toBeVisible();
  await app.pressButton('Next screen');
  await app.pressButton('Next screen');

  await app.pressButton('Minimise workout');
  await app.fastForward(100);
  await expect(page.getByRole('button', { name: /^Open workout\./ })).toHaveText('Recording · 1:40 · 0.30 km');
  expect(await page.evaluate(() => simulator.services.system.isKeepAwakeEnabled)).toBe(true);
  await app.pressButton(/^Open workout\./);
  await expect(getTile(page, 'Lap time')).toContainText('1:40');
});

test('continues without a dropped monitor', async ({ app, page }) => {
  await startWorkout(app);
  await app.setSimulatorState({ isMonitorInRange: false });
  await app.fastForward(2);
  await app.pressButton('Connection options');
  await app.pressButton('Continue without heart-rate monitor');
  await expect(page.getByText('Reconnecting…')).toHaveCount(0);
  expect(await getWorkoutState(page)).toBe('recording');
});

test('shows a failed write and a failed Finish, and loses nothing', async ({ app, page }) => {
  await startWorkout(app);
  await app.queryDatabase('PRAGMA query_only = ON');
  await app.fastForward(30);
  await expect(page.getByText('Couldn’t save', { exact: true })).toBeVisible();
  for (const name of ['Finish', 'Finish now', 'Finish workout']) await app.pressButton(name);
  await expect(page.getByText('Couldn’t finish your workout')).toBeVisible();
  await app.queryDatabase('PRAGMA query_only = OFF');
  await app.pressButton('Try again');
  await expect(page).toHaveURL(/\/summary\//);
  expect(await app.queryDatabase('SELECT count(*) AS sampleCount FROM samples')).toEqual([{ sampleCount: 30 }]);
});

test('waits for a treadmill and starts when it connects', async ({ app, page }) => {
  await app.pressButton('Start workout');
  await expect(page.getByText('Waiting for your treadmill')).toBeVisible();
  expect(await getWorkoutState(page)).toBeUndefined();
  await app.pairDevices();
  await expect(getTile(page, 'Speed')).toContainText('10.8');
});

test('starts without a treadmill on request', async ({ app, page }) => {
  await app.pressButton('Start workout');
  await app.pressButton('Start without a treadmill');
  await app.fastForward(7);
  await expect(page.getByText('Lap 1 · 0:07')).toBeVisible();
  await expect(getTile(page, 'Distance')).toContainText('—');
});

test('starts no workout after a reload of the waiting screen', async ({ app, page }) => {
  await app.pressButton('Start workout');
  await expect(page).toHaveURL(/\/activity$/);
  await app.launchApp(page.url());
  await app.pairDevices();
  await expect(page.getByRole('button', { name: 'Start workout' })).toBeVisible();
  expect(await app.queryDatabase('SELECT id FROM workouts')).toEqual([]);
});

test('offers to connect a treadmill after a start without one', async ({ app, page }) => {
  for (const name of ['Start workout', 'Start without a treadmill', 'Connect a treadmill', /^Home treadmill/, 'Back'])
    await app.pressButton(name);
  await app.fastForward(3);
  await expect(getTile(page, 'Speed')).toContainText('10.8');
  await expect(page.getByText('Connect a treadmill')).toHaveCount(0);
});
