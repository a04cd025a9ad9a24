import { generateWorkout } from '@/dev/generateWorkout';

import { expect, test } from './fixtures';
import { finishWorkout, startWorkout } from './workoutActions';

const getPlot = (page, name) => page.getByRole('img', { name: `${name} chart` });
const getCursor = (page) => page.getByRole('group', { name: /^At \d/ });

/** Drags a touch point from the centre of `locator`. */
async function dragTouch(page, locator, deltaX, deltaY) {
  await locator.hover();
  const { x, y, width, height } = await locator.boundingBox();
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= 10; step += 1) {
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x: x + width / 2 + (deltaX * step) / 10, y: y + height / 2 + (deltaY * step) / 10 }],
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test.use({ hasTouch: true });

test('moves the cursor with a horizontal drag and with a tap', async ({ app, page }) => {
  await startWorkout(app);
  await app.fastForward(60);
  await app.setSimulatorState({ speedKmh: 15, inclinePct: 4, hr: 171 });
  await app.fastForward(60);
  await finishWorkout(app);
  await expect(getPlot(page, 'Pace')).toHaveAccessibleName(/fastest 4 minutes per kilometre/);
  await expect(getPlot(page, 'Incline')).toHaveAccessibleName(/from 1.5 to 4.0 percent$/);

  await dragTouch(page, getPlot(page, 'Pace'), 120, 10);
  for (const text of ['171 bpm', '4:00 /km', '4.0 %'])
    await expect(page.getByRole('main').getByText(text, { exact: true })).toBeVisible();
  await getPlot(page, 'Pace').tap({ position: { x: 100, y: 20 } });
  await expect(getCursor(page)).toHaveAccessibleName(/Heart rate 143 .*, Pace 5 minutes 33 .*, Incline 1.5 percent$/);
});

test('scrolls on a vertical drag and sets no cursor', async ({ app, page }) => {
  await app.openGeneratedWorkout();
  await dragTouch(page, getPlot(page, 'Heart rate'), 20, -250);
  await expect(page.getByRole('heading', { name: 'Evening run' })).not.toBeInViewport();
  await expect(getCursor(page)).toHaveCount(0);
});

test('steps the cursor by keyboard through the recorded values of a 10-hour workout', async ({ app, page }) => {
  const options = { seed: 1, startedAt: 0, durationSec: 36_000 };
  await app.openGeneratedWorkout(options);
  for (const name of ['Later', 'Later', 'Later', 'Earlier']) {
    await page.getByRole('button', { name: `${name} in the workout` }).press('Enter');
  }
  const { hr } = generateWorkout(options).samples[1799];
  await expect(getCursor(page)).toHaveAccessibleName(new RegExp(`^At 30 minutes, .*Heart rate ${hr} beats`));
});

test('counts the time axis of a trimmed workout from its kept start', async ({ app, page }) => {
  const correction = { keptRange: { startSec: 300, endSec: 1500 }, distanceM: 4000, recordedSport: 'run' };
  await app.openGeneratedWorkout({ correction });
  await app.pressButton('Earlier in the workout');
  await expect(getCursor(page)).toHaveText('20:00 · 4.00 km');
});
