import { type AppDriver, expect } from './fixtures';

/** From Home: pairs both devices, taps Start and waits until Activity is recording. */
export async function startWorkout(app: AppDriver) {
  await app.pairDevices();
  await app.pressButton('Start workout');
  await expect(app.page.getByRole('button', { name: 'Pause', exact: true })).toBeVisible();
}

/** From Activity: finishes through the confirmation and waits for Summary. */
export async function finishWorkout(app: AppDriver) {
  await app.pressButton('Finish');
  await app.pressButton('Finish now');
  await app.pressButton('Finish workout');
  await expect(app.page).toHaveURL(/\/summary\//);
}

/** From Home to Summary. */
export async function recordWorkout(app: AppDriver, durationSec = 10) {
  await startWorkout(app);
  await app.fastForward(durationSec);
  await finishWorkout(app);
}

export async function swipeGrid({ page }: AppDriver, startX: number, endX: number) {
  await page.mouse.move(startX, 400);
  await page.mouse.down();
  await page.mouse.move(endX, 400, { steps: 10 });
  await page.mouse.up();
}
