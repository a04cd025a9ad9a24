import { expect, test } from './fixtures';
import { countRows, pressDialogButton, setFailingStatement } from './historyActions';

async function openDetail(app) {
  await app.openTab('History');
  await app.pressButton(/^Evening run/);
}

async function typeTitle(app, title) {
  await app.pressButton('Edit title');
  await app.page.getByRole('textbox', { name: 'Title' }).fill(title);
}

test('shows the chart, the time in zones and the laps', async ({ app, page }) => {
  await app.insertWorkout();
  await openDetail(app);
  await expect(page.getByRole('img', { name: /^Heart rate chart, from \d+ to \d+ beats per minute/ })).toBeVisible();
  await expect(page.getByRole('group', { name: /^Zone 3, 133–151 bpm, \d+ minutes/ })).toBeVisible();
  await expect(page.getByRole('group', { name: /^Lap \d/ })).toHaveCount(await countRows(app, 'laps'));
});

test('keeps a title that is still being edited on Back', async ({ app, page }) => {
  await app.insertWorkout();
  await openDetail(app);
  await typeTitle(app, `  Sam's   "hills"; -- 🏃 `);
  await app.pressButton('Back');
  await expect(page.getByRole('button', { name: `Sam's "hills"; -- 🏃,` })).toBeVisible();
  expect(await app.queryDatabase('SELECT title FROM workouts')).toEqual([{ title: `Sam's "hills"; -- 🏃` }]);
});

test('limits the title length and restores the default for a blank title', async ({ app, page }) => {
  await app.insertWorkout();
  await openDetail(app);
  await typeTitle(app, 'x'.repeat(100));
  await expect(page.getByText('A title can have up to 80 characters.')).toBeVisible();
  await app.pressButton('Done');
  await expect(page.getByRole('heading', { name: 'x'.repeat(80), exact: true })).toBeVisible();
  await typeTitle(app, '  ');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('heading', { name: 'Evening run' })).toBeVisible();
});

test('asks before leaving when the title write fails', async ({ app, page }) => {
  await app.insertWorkout();
  await openDetail(app);
  await setFailingStatement(app, 'SET title');
  await typeTitle(app, 'Tempo');
  await expect(page.getByText('Couldn’t save the title.')).toBeVisible();
  await app.pressButton('Back');
  await pressDialogButton(app, 'Keep editing');
  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Tempo');
  await app.pressButton('Back');
  await pressDialogButton(app, 'Discard');
  await expect(page.getByRole('button', { name: /^Evening run/ })).toBeVisible();
});

test('reports a failed deletion, then deletes and returns to History', async ({ app, page }) => {
  await app.insertWorkout();
  await openDetail(app);
  await setFailingStatement(app, 'DELETE FROM workouts');
  await app.pressButton('Delete');
  await pressDialogButton(app, 'Delete');
  await expect(page.getByText('Couldn’t delete this workout.')).toBeVisible();

  await setFailingStatement(app, null);
  await app.pressButton('Delete');
  await pressDialogButton(app, 'Delete');
  await expect(page.getByRole('heading', { name: 'No workouts yet' })).toBeVisible();
  expect(await countRows(app, 'samples')).toBe(0);
});

test('shows totals and a page of laps of a 10-hour workout without reading samples', async ({ app, page }) => {
  await app.insertWorkout({ durationSec: 36_000, lapDistanceM: 100 });
  await setFailingStatement(app, 'FROM samples');
  await openDetail(app);
  await expect(page.getByRole('group', { name: 'Time 10 hours' })).toBeVisible();
  await expect(page.getByRole('group', { name: /^Lap \d/ })).toHaveCount(12);
  await app.pressButton('Show 100 more laps');
  await expect(page.getByRole('group', { name: /^Lap \d/ })).toHaveCount(112);

  await setFailingStatement(app, null);
  await app.pressButton('Reload chart');
  await expect(page.getByRole('img', { name: 'Heart rate chart' })).toBeVisible();
});

test('leads from an unknown id to History', async ({ app, page }) => {
  await app.launchApp('/workouts/unknown');
  await expect(page.getByRole('heading', { name: 'This workout isn’t here' })).toBeVisible();
  await app.pressButton('Go to History');
  await expect(page.getByRole('tab', { name: 'History' })).toHaveAttribute('aria-selected', 'true');
});
