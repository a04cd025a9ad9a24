import { expect, INITIAL_EPOCH_MS, test } from './fixtures';
import { countRows, pressDialogButton, setFailingStatement, swipeFirstCard } from './historyActions';

const DAY_MS = 86_400_000;

function getCards(page) {
  return page.getByRole('button', { name: /Avg heart rate/ });
}

test('acceptance 2: an empty History says "No workouts yet" and has no export-all button', async ({ app, page }) => {
  await app.openTab('History');
  await expect(page.getByRole('heading', { name: 'No workouts yet' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Export all as FIT' })).toHaveCount(0);

  await app.insertWorkout();
  await expect(page.getByRole('button', { name: 'Export all as FIT' })).toBeVisible();
});

test('acceptance 12: swiping and confirming deletes the workout and its samples', async ({ app, page }) => {
  await app.insertWorkout();
  await app.openTab('History');
  await swipeFirstCard(app);
  await app.pressButton('Delete');
  await pressDialogButton(app, 'Cancel');
  expect(await countRows(app, 'samples')).toBe(1800);

  await swipeFirstCard(app);
  await app.pressButton('Delete');
  await pressDialogButton(app, 'Delete');
  await expect(page.getByRole('heading', { name: 'No workouts yet' })).toBeVisible();
  for (const table of ['workouts', 'samples', 'laps']) expect(await countRows(app, table)).toBe(0);
});

test('loads pages on scroll and shows whole-month totals from the first page', async ({ app, page }) => {
  await page.evaluate(
    async ([epochMs, dayMs]) => {
      for (let seed = 1; seed <= 70; seed += 1) {
        await simulator.insertWorkout({
          seed,
          title: `Run ${seed}`,
          startedAt: epochMs - seed * dayMs,
          durationSec: 60,
        });
      }
    },
    [INITIAL_EPOCH_MS, DAY_MS],
  );
  await app.openTab('History');
  await expect(getCards(page).first()).toHaveAccessibleName(
    /^Run 1, Monday,? 4 Jan · 18:00, Distance 0.13 kilometres, Time 1 minute/,
  );
  await expect(page.getByText('31 workouts · 4.2 km')).toBeVisible();

  await getCards(page).first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(page.getByText('Run 70', { exact: true })).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0] });
  await expect(page.getByRole('heading', { name: 'October 2026' })).toBeVisible();
  await expect(page.getByText('Run 20', { exact: true })).toHaveCount(0);
});

test('dates a workout in the UTC offset of its recording', async ({ app, page }) => {
  await app.insertWorkout({ startedAt: Date.UTC(2027, 0, 1, 3), utcOffsetSec: -8 * 3600 });
  await app.openTab('History');
  await expect(page.getByRole('heading', { name: 'December 2026' })).toBeVisible();
  await expect(getCards(page)).toContainText(/Thursday,? 31 Dec 2026 · 19:00/);
});

test('offers Retry after a failed read', async ({ app, page }) => {
  await app.insertWorkout();
  await setFailingStatement(app, 'ORDER BY startedAt DESC');
  await app.openTab('History');
  await expect(page.getByRole('heading', { name: 'Couldn’t load your workouts' })).toBeVisible();
  await setFailingStatement(app, null);
  await app.pressButton('Retry');
  await expect(getCards(page)).toHaveCount(1);
});
