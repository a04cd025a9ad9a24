import { expect, test } from './fixtures';

test('shows the first-run guide, then live chips and the last workout', async ({ app, page }) => {
  await expect(page.getByRole('heading', { name: 'Your first workout' })).toBeVisible();
  await app.pairDevices();
  await expect(page.getByRole('button', { name: /^Treadmill, Home treadmill/ })).toContainText('10.8 km/h');
  await expect(page.getByRole('button', { name: /^Heart rate, Chest strap/ })).toContainText('143 bpm');
  const workoutId = await app.insertWorkout();
  await app.pressButton(/Time 30 minutes/);
  await expect(page).toHaveURL(`/workouts/${workoutId}`);
});

test('shows the year of a last workout from another year', async ({ app, page }) => {
  const card = page.getByRole('button', { name: /Time 30 minutes/ });
  await app.insertWorkout({ startedAt: Date.UTC(2026, 0, 4, 12) });
  await expect(card).toContainText('2026');
  await app.insertWorkout({ seed: 2 });
  await expect(card).not.toContainText(/202[67]/);
});

test('a double tap starts one workout, and the button then returns to it', async ({ app, page }) => {
  await app.pairDevices();
  await page.getByRole('button', { name: 'Start workout' }).evaluate((button: HTMLElement) => {
    button.click();
    button.click();
  });
  await expect(page).toHaveURL('/activity');
  await page.goBack();
  await app.pressButton('Back to workout');
  await expect(page).toHaveURL('/activity');
  expect(await app.queryDatabase('SELECT state FROM workouts')).toEqual([{ state: 'recording' }]);
});

test('creates no workout while no treadmill is connected', async ({ app, page }) => {
  await app.pressButton('Start workout');
  await expect(page.getByRole('button', { name: 'Start without a treadmill' })).toBeVisible();
  expect(await app.queryDatabase('SELECT id FROM workouts')).toEqual([]);
});

test('a link to Activity starts no workout, even after a cancelled Start', async ({ app, page }) => {
  await app.pressButton('Start workout');
  await expect(page).toHaveURL('/activity');
  await page.goBack();
  await expect(page.getByText('Waiting for your treadmill')).toHaveCount(0);
  for (const openLink of [() => page.goForward(), () => app.launchApp('/activity?start=1')]) {
    await openLink();
    await app.pairDevices();
    await expect(page.getByRole('button', { name: 'Start workout' })).toBeVisible();
    expect(await page.evaluate(() => simulator.runtime.startLog.getState().counts)).toEqual({});
  }
});

test.describe('with several treadmills remembered', () => {
  test.beforeEach(async ({ app, page }) => {
    const addGymTreadmill = () =>
      page.evaluate(() =>
        simulator.services.bluetooth.setPeripheral({
          deviceId: 'gym',
          name: 'Gym treadmill',
          rssi: -35,
          serviceIds: ['1826'],
          characteristicIds: ['2acd'],
          isInRange: true,
        }),
      );
    await addGymTreadmill();
    await app.pressButton('Find my devices');
    await app.pressButton(/^Gym treadmill,/);
    await app.pressButton(/^Home treadmill/);
    await expect(page.getByText('Remembered')).toHaveCount(2);
    await app.launchApp();
    await addGymTreadmill();
    await app.pressButton('Start workout');
  });

  test('asks which one to use, nearest first', async ({ app, page }) => {
    await expect(page.getByRole('dialog').getByRole('button', { name: /signal$/ })).toHaveText([/^Gym/, /^Home/]);
    expect(await app.queryDatabase('SELECT id FROM workouts')).toEqual([]);
    await app.pressButton(/^Gym treadmill,/);
    await expect.poll(() => app.queryDatabase('SELECT treadmillId FROM workouts')).toEqual([{ treadmillId: 'gym' }]);
  });

  test('says that Bluetooth is off, and lists them once it is on', async ({ app, page }) => {
    await app.setSimulatorState({ bluetoothState: 'poweredOff' });
    await expect(page.getByRole('dialog')).toContainText('Bluetooth is off');
    await expect(page.getByText('Not found nearby')).toHaveCount(0);
    await app.setSimulatorState({ bluetoothState: 'poweredOn' });
    await expect(page.getByRole('dialog').getByRole('button', { name: /signal$/ })).toHaveCount(2);
  });

  test('starts without the one that connected by itself', async ({ app }) => {
    await app.pressButton('Start without a treadmill');
    await app.fastForward(10);
    expect(await app.queryDatabase('SELECT treadmillId FROM workouts')).toEqual([{ treadmillId: null }]);
  });
});

test.describe('recovery banner', () => {
  test.beforeEach(async ({ app }) => {
    await app.pairDevices();
    await app.pressButton('Start workout');
    await app.fastForward(60);
    await app.launchApp();
  });

  test('resumes the workout', async ({ app, page }) => {
    await expect(page.getByLabel('Distance 0.17 kilometres')).toBeVisible();
    await app.pressButton('Resume');
    await expect(page.getByRole('button', { name: 'Pause', exact: true })).toBeVisible();
  });

  test('shows a failed Finish, which can be repeated', async ({ app, page }) => {
    await app.queryDatabase('PRAGMA query_only = ON');
    await app.pressButton('Finish');
    await expect(page.getByRole('alert')).toContainText('Couldn’t save this workout');
    await app.queryDatabase('PRAGMA query_only = OFF');
    await app.pressButton('Finish');
    await expect(page).toHaveURL(/\/summary\//);
    expect(await app.queryDatabase('SELECT state FROM workouts')).toEqual([{ state: 'completed' }]);
  });
});
