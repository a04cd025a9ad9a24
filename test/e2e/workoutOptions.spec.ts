import { expect, test } from './fixtures';
import { finishWorkout, startWorkout } from './workoutActions';

test('pauses and resumes with the belt once the setting is on', async ({ app, page }) => {
  await app.openTab('Settings');
  const setting = page.getByRole('switch', { name: 'Pause with the belt' });
  await expect(setting).not.toBeChecked();
  await setting.click();
  await app.openTab('Home');
  await startWorkout(app);
  await app.fastForward(100);

  await app.setSimulatorState({ speedKmh: 0 });
  await app.fastForward(60);
  await expect(page.getByText('Belt stopped · resumes when it moves')).toBeVisible();

  await app.setSimulatorState({ speedKmh: 10.8 });
  await app.fastForward(100);
  await expect(page.getByRole('button', { name: 'Pause', exact: true })).toBeVisible();
  await finishWorkout(app);
  expect(await app.queryDatabase('SELECT durationSec, distanceM FROM workouts')).toEqual([
    { durationSec: 200, distanceM: 600 },
  ]);
});

test('turns Activity on request, and releases the orientation when it is left', async ({ app, page }) => {
  const getOrientationLock = () => page.evaluate(() => simulator.services.system.orientationLock.getState());
  await startWorkout(app);
  await app.pressButton('Rotate screen');
  expect(await getOrientationLock()).toBe('landscape');
  await finishWorkout(app);
  await expect.poll(getOrientationLock).toBeNull();
});
