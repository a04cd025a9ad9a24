import { expect, test } from './fixtures';
import { finishWorkout, startWorkout } from './workoutActions';

test('shows the same intervals live and in Summary, uncut by automatic laps', async ({ app, page }) => {
  await startWorkout(app);
  await app.fastForward(100);
  const speedTile = page.getByRole('group', { name: /^Speed/ });
  const initialBox = await speedTile.boundingBox();
  await app.pressButton('Lap');
  await app.fastForward(400);
  for (const text of ['Interval 2 · 1.20 km · 6:40', 'Last interval 1:40', 'On lap 3 · 2:46']) {
    await expect(page.getByText(text)).toBeVisible();
  }
  expect(await speedTile.boundingBox()).toEqual(initialBox);
  await app.pressButton('Lap');
  await app.fastForward(50);
  await expect(page.getByText('Last interval 6:40')).toBeVisible();

  await finishWorkout(app);
  await expect(page.getByRole('group', { name: /^Lap \d/ })).toHaveCount(4);
  await page.getByRole('radio', { name: 'Intervals' }).click();
  await expect(page.getByRole('group', { name: /^Interval \d/ })).toHaveCount(3);
  await expect(page.getByRole('group', { name: 'Interval 2, 1.20 kilometres, 6 minutes 40 seconds' })).toBeVisible();
  await page.getByRole('radio', { name: 'Splits' }).click();
  await expect(page.getByRole('group', { name: 'Split 1, 1.00 kilometres, 5 minutes 34 seconds' })).toBeVisible();
});

test('offers splits only when they differ from the laps', async ({ app, page }) => {
  const path = `/workouts/${await app.insertWorkout()}`;
  await app.launchApp(path);
  await expect(page.getByRole('img', { name: 'Pace chart' })).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Splits' })).toHaveCount(0);

  await page.evaluate(() => simulator.runtime.settings.saveState({ units: 'mi' }));
  await expect(page.getByText('Per mile')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Split 2, 1.00 miles' })).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Intervals' })).toHaveCount(0);
});

test('a double tap on Lap, Pause or Resume counts once', async ({ app, page }) => {
  await startWorkout(app);
  await app.fastForward(10);
  // The taps fall in different seconds.
  for (const delayMs of [900, 200]) {
    await page.evaluate((durationMs) => simulator.clock.advanceTime(durationMs), delayMs);
    await app.pressButton('Lap');
  }
  for (const name of ['Pause', 'Resume']) {
    await page.getByRole('button', { name, exact: true }).dblclick();
    await app.fastForward(1);
  }
  await expect(page.getByText(/^Interval 2 .* 0:02$/)).toBeVisible();
});
