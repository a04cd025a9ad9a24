import AxeBuilder from '@axe-core/playwright';

import { expect, test } from './fixtures';
import { finishWorkout, startWorkout } from './workoutActions';

test.use({ viewport: { width: 1440, height: 900 } });

const getCard = (page) => page.getByRole('link', { name: /^Live Activity/ });

test.beforeEach(async ({ app }) => {
  await startWorkout(app);
  await app.fastForward(60);
});

test('the lock screen follows a workout through a drop, a pause and Finish', async ({ app, page }) => {
  const card = getCard(page);
  await expect(card).toHaveText(/Recording.*Zone 3.*1:00.*0\.18km.*5:33\/km.*143bpm/);
  const { violations } = await new AxeBuilder({ page }).include('[aria-label^="Live Activity"]').analyze();
  expect(violations).toEqual([]);

  await app.setSimulatorState({ isTreadmillInRange: false });
  await expect(card).toContainText('Reconnecting…');
  await app.setSimulatorState({ bluetoothState: 'poweredOff' });
  await expect(card).toContainText('Bluetooth is off');
  await app.setSimulatorState({ isTreadmillInRange: true, bluetoothState: 'poweredOn' });
  await app.pressButton('Pause');
  await expect(card).toContainText('Paused');

  await finishWorkout(app);
  await expect(page.getByText('Nothing on the lock screen')).toBeVisible();
});

test('a tap on the lock screen opens Activity', async ({ page }) => {
  await page.goBack();
  await expect(page).toHaveURL('/');
  await getCard(page).click();
  await expect(page).toHaveURL('/activity');
});

test('a refused live status leaves the recording intact', async ({ app, page }) => {
  await page.getByRole('switch', { name: 'Refuse live status' }).click();
  await app.fastForward(30);
  await expect(getCard(page)).toBeHidden();
  await finishWorkout(app);
  expect(await app.queryDatabase('SELECT state, distanceM FROM workouts')).toEqual([
    { state: 'completed', distanceM: 270 },
  ]);
});
