import { expect, INITIAL_EPOCH_MS, test } from './fixtures';
import { countRows, pressDialogButton, setFailingStatement } from './historyActions';
import { finishWorkout, startWorkout } from './workoutActions';

const DAY_MS = 86_400_000;

async function openView(app, name) {
  await app.openTab('History');
  await app.page.getByRole('radio', { name, exact: true }).click();
}

function expectVisible(page, role, name) {
  return expect(page.getByRole(role, { name, exact: true })).toBeVisible();
}

test('Summary marks a new best, Trends links to it, and Delete restores the previous one', async ({ app, page }) => {
  const profile = { speedRangeKmh: [7.2, 7.2], inclineRangePct: [0, 0] };
  const slowerId = await app.insertWorkout({ profile });
  await startWorkout(app);
  await app.fastForward(400);
  await finishWorkout(app);
  await expectVisible(page, 'heading', 'New best effort');
  await expectVisible(page, 'group', 'Best 1 km, 5 minutes 33 seconds, 2 minutes 47 seconds faster than before');

  await app.launchApp();
  await openView(app, 'Trends');
  await expect(page.getByText('Not yet')).toHaveCount(3);
  await app.pressButton(/^Best 1 km, 5 minutes 33 seconds/);
  await app.pressButton('Delete');
  await pressDialogButton(app, 'Delete');
  await app.pressButton(/^Best 1 km, 8 minutes 20 seconds/);
  await expect(page).toHaveURL(`/workouts/${slowerId}`);
});

test('Home totals this week and starts again on Monday', async ({ app, page }) => {
  for (const seed of [0, 1, 2])
    await app.insertWorkout({ seed, startedAt: INITIAL_EPOCH_MS - seed * DAY_MS, durationSec: 60 });
  await expectVisible(page, 'group', 'Time 2 minutes');
  await expectVisible(page, 'group', 'Distance 0.27 kilometres');
  await expectVisible(page, 'group', 'Climb 3 metres');
  await expectVisible(page, 'img', 'Monday, 1 workout, 0.13 kilometres. Tuesday, 1 workout, 0.13 kilometres');

  await page.evaluate(() => (simulator.clock.epochMs = Date.UTC(2027, 0, 10, 23, 59, 58)));
  await app.fastForward(1);
  await expectVisible(page, 'group', 'Time 2 minutes');
  await app.fastForward(1);
  await expectVisible(page, 'group', 'Time 0 seconds');
  await expectVisible(page, 'img', 'No workouts this week');
});

test('Calendar lists a workout on the local day of its recording', async ({ app, page }) => {
  await openView(app, 'Calendar');
  await expectVisible(page, 'heading', 'Your calendar is empty');
  const id = await app.insertWorkout({ title: 'Seattle', startedAt: Date.UTC(2027, 0, 1, 3), utcOffsetSec: -8 * 3600 });
  await expectVisible(page, 'radio', /^Friday,? 1 Jan, no workouts/);
  await expect(page.getByRole('button', { name: 'Next month' })).toBeDisabled();

  await app.pressButton('Previous month');
  const workoutDay = page.getByRole('radio', { name: /31 Dec, 1 workout/ });
  await expect(workoutDay).toBeChecked();
  await expect(page.getByRole('button', { name: 'Previous month' })).toBeDisabled();
  await page.getByRole('radio', { name: '30 Dec' }).click();
  await expect(page.getByText('No workouts on this day')).toBeVisible();
  await workoutDay.click();
  await app.pressButton(/^Seattle/);
  await expect(page).toHaveURL(`/workouts/${id}`);
});

test('Trends shows each weekly total and pages back to the first workout', async ({ app, page }) => {
  await openView(app, 'Trends');
  await expectVisible(page, 'heading', 'No trends yet');
  for (const seed of [7, 8, 140])
    await app.insertWorkout({ seed, startedAt: INITIAL_EPOCH_MS - seed * DAY_MS, durationSec: 60 });
  for (const [metric, value] of [
    ['Distance', '0.2 kilometres'],
    ['Time', '2 minutes'],
    ['Climb', '3 metres'],
    ['Zones', '1 minute \\d+ seconds'],
  ]) {
    await page.getByRole('radio', { name: metric, exact: true }).click();
    await page.getByRole('img', { name: new RegExp(`^Week of 28 Dec 2026, ${value}$`) }).click();
  }
  await expectVisible(page, 'heading', 'Week of 28 Dec');
  await expectVisible(page, 'group', 'Time 2 minutes');
  await expectVisible(page, 'group', /^Zone 1, 1 minute/);

  await app.pressButton('Previous 12 weeks');
  const emptyWeek = page.getByRole('img', { name: 'Week of 24 Aug 2026, none recorded' });
  await page.getByRole('img', { name: 'Week of 5 Oct' }).dragTo(emptyWeek, { steps: 10 });
  await app.pressButton('Previous week');
  await expectVisible(page, 'group', 'Time 1 minute');
  await expect(page.getByRole('button', { name: /^Previous/, disabled: true })).toHaveCount(2);
});

test('offers Retry when the weekly totals fail to load', async ({ app, page }) => {
  await app.insertWorkout();
  await setFailingStatement(app, 'periodIndex');
  await openView(app, 'Trends');
  await expectVisible(page, 'heading', 'Couldn’t load your workouts');
  await setFailingStatement(app, null);
  await app.pressButton('Retry');
  await expectVisible(page, 'heading', 'Weekly distance');
});

test('the simulator adds a year of workouts once, with a best at every distance', async ({ app, page }) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  await app.pressButton('Add a year of workouts');
  await expect(page.getByText(/^Added 1\d\d workouts/)).toBeVisible({ timeout: 120_000 });
  const workoutCount = await countRows(app, 'workouts');
  await page.evaluate(() => simulator.fillHistory());
  expect(await countRows(app, 'workouts')).toBe(workoutCount);
  await openView(app, 'Trends');
  await expect(page.getByRole('button', { name: /^Best / })).toHaveCount(5);
});
