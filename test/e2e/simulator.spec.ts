import { readFileSync } from 'node:fs';

import AxeBuilder from '@axe-core/playwright';

import { expect, test } from './fixtures';
import { startWorkout } from './workoutActions';

const getLiveState = (page) => page.evaluate(() => simulator.runtime.live.getState());
const findViolations = async (page) => (await new AxeBuilder({ page }).analyze()).violations;

async function chooseTrace(app, file) {
  const [chooser] = await Promise.all([app.page.waitForEvent('filechooser'), app.pressButton('Play a trace file')]);
  await chooser.setFiles(file);
}

test.describe('in a wide window', () => {
  test.use({ viewport: { width: 1440, height: 900 } });

  test('drives a workout from the panel', async ({ app, page }) => {
    const phone = page.getByTestId('phone');
    expect(await findViolations(page)).toEqual([]);
    await app.pressButton('Pair both devices');
    await app.pressButton('Fast-forward 1 min');
    await app.pressButton('Start workout');
    await expect(phone.getByRole('button', { name: 'Pause' })).toBeVisible();
    await page.getByRole('slider', { name: 'Belt speed' }).fill('18');
    await page.getByRole('slider', { name: 'Belt incline' }).fill('4');
    await page.getByRole('slider', { name: 'Runner’s heart rate' }).fill('165');
    await app.pressButton('Fast-forward 1 hour');
    await expect(page.getByTestId('console-readout')).toContainText('18.18 km · 1:01:00');
    expect(await getLiveState(page)).toMatchObject({
      readings: { speedMps: 5, inclinePct: 4, hr: 165 },
      workout: { durationSec: 3600, distanceM: 18_000 },
    });

    await app.pressButton('Rotate');
    await expect(phone).toHaveJSProperty('clientWidth', 844);
    await page.getByRole('switch', { name: 'Treadmill in range', exact: true }).click();
    await expect(phone.getByText('Reconnecting…').last()).toBeVisible();
    await page.getByRole('switch', { name: 'Treadmill in range', exact: true }).click();
    await expect(phone.getByText('Reconnecting…')).toHaveCount(0);
  });

  for (const tracePath of ['test/traces/drop-and-pause.json', 'test/traces/force-quit.json']) {
    test(`plays ${tracePath} into History and restores the devices and the free starts`, async ({ app, page }) => {
      await app.pairDevices();
      await chooseTrace(app, tracePath);
      await expect(page.getByRole('progressbar', { name: 'Trace position' })).toBeVisible();
      await app.fastForward(12);
      await expect(page).toHaveURL(/\/activity/);
      expect((await getLiveState(page)).workout.durationSec).toBe(10);
      await app.pressButton('Skip to the end');
      await expect(page).toHaveURL(/\/history/);

      const { expected } = JSON.parse(readFileSync(tracePath, 'utf8'));
      await expect(
        page
          .getByText((expected.workout.distanceM / 1000).toFixed(2))
          .filter({ visible: true })
          .last(),
      ).toBeVisible();
      expect(await app.queryDatabase('SELECT * FROM workouts')).toMatchObject([expected.workout]);
      const { devices } = await page.evaluate(() => simulator.runtime.devices.remembered.getState());
      expect(devices.map(({ name, preferred }) => preferred && name).sort()).toEqual(['Chest strap', 'Home treadmill']);
      expect(await page.evaluate(() => simulator.runtime.startLog.getState())).toEqual({ counts: {} });
    });
  }

  test('carries no counter baseline from one trace into the next', async ({ app, page }) => {
    const { events } = JSON.parse(readFileSync('test/traces/drop-and-pause.json', 'utf8'));
    const packets = events.filter(({ characteristic }) => characteristic === '2acd');
    for (const tracePackets of [packets.slice(0, 2), packets.slice(4, 6)]) {
      const buffer = Buffer.from(JSON.stringify({ events: [{ tMs: 0, type: 'start' }, ...tracePackets] }));
      await chooseTrace(app, { name: 'part.json', mimeType: 'application/json', buffer });
      await app.pressButton('Skip to the end');
      await expect(page).toHaveURL(/\/history/);
    }
    const [first, second] = await app.queryDatabase('SELECT distanceM, treadmillId FROM workouts');
    expect([first.distanceM, second.distanceM]).toEqual([6, 6]);
    expect(second.treadmillId).not.toBe(first.treadmillId);
  });

  test('names the cause when a trace cannot be played', async ({ app, page }) => {
    await chooseTrace(app, { name: 'cut.json', mimeType: 'application/json', buffer: Buffer.from('{"events": [') });
    await expect(page.getByText('cut.json: invalid JSON')).toBeVisible();
    await startWorkout(app);
    await chooseTrace(app, 'test/traces/force-quit.json');
    await expect(page.getByText('finish the current workout first')).toBeVisible();
  });
});

for (const viewport of [
  { width: 390, height: 844 },
  { width: 844, height: 390 },
]) {
  test(`fills a ${viewport.width}x${viewport.height} window, with the panel behind a button`, async ({ app, page }) => {
    await page.setViewportSize(viewport);
    await startWorkout(app);
    expect(await page.getByTestId('phone').boundingBox()).toEqual({ x: 0, y: 0, ...viewport });
    const coveredControls = await page.getByRole('button', { name: 'Simulator' }).evaluate((button) => {
      const { left, right, top, bottom } = button.getBoundingClientRect();
      return [...document.querySelectorAll('[data-testid=phone] [role=button]')]
        .map((control) => control.getBoundingClientRect())
        .filter((box) => box.left < right && box.right > left && box.top < bottom && box.bottom > top);
    });
    expect(coveredControls).toEqual([]);
    expect(await findViolations(page)).toEqual([]);

    await app.pressButton('Simulator');
    await page.getByRole('radio', { name: 'Distance in 100 m steps' }).click();
    await page.getByRole('switch', { name: 'Disk full' }).click();
    await app.pressButton('Close simulator');
    await app.fastForward(70);
    expect((await getLiveState(page)).workout).toMatchObject({ distanceM: 194, hasWriteError: true });
  });
}

test('runs overlapping time advances one after the other', async ({ app, page }) => {
  await startWorkout(app);
  await page.evaluate(() => Promise.all([10.5, 20, 9.5].map((durationSec) => simulator.fastForward(durationSec))));
  expect((await getLiveState(page)).workout).toMatchObject({ durationSec: 40, distanceM: 120 });
});

test('shows a message in a second tab, which launches once the first closes', async ({ app, context }) => {
  const secondPage = await context.newPage();
  await secondPage.goto('/');
  await expect(secondPage.getByText('Stillmile is open in another tab')).toBeVisible();
  await app.page.close();
  await expect(secondPage.getByRole('button', { name: 'Start workout' })).toBeVisible();
});
