import type { Page } from '@playwright/test';

import { activatePro, expirePro } from './billingActions';
import { expect, test } from './fixtures';
import { finishWorkout, startWorkout } from './workoutActions';

const STANDARD_TILES = [/^Speed/, /^Heart rate/, /^Distance/, /^Time/, /^Pace/, /^Incline/, /^Calories/];

const getTv = (page: Page) => page.getByRole('region', { name: 'Simulated TV' });
const toggleTv = (page: Page) => page.getByRole('switch', { name: 'TV connected' }).click();

function expectTvValue(page: Page, name: string) {
  return expect(getTv(page).getByRole('group', { name, exact: true })).toBeVisible();
}

/** Lists each text that is clipped, within 5% of an edge, or smaller than 40 px on a display 1920 px wide. */
function listIllegibleTexts(page: Page) {
  return getTv(page).evaluate((tv) => {
    const frame = tv.getBoundingClientRect();
    const isIllegible = (text: Element) => {
      const box = text.getBoundingClientRect();
      const horizontalMargin = Math.min(box.left - frame.left, frame.right - box.right) / frame.width;
      const verticalMargin = Math.min(box.top - frame.top, frame.bottom - box.bottom) / frame.height;
      const fontSizePx = Math.round((parseFloat(getComputedStyle(text).fontSize) * 1920) / tv.clientWidth);
      return (
        Math.min(horizontalMargin, verticalMargin) < 0.049 || fontSizePx < 40 || text.scrollWidth > text.clientWidth
      );
    };
    return [...tv.querySelectorAll('[dir]')].filter(isIllegible).map((text) => text.textContent);
  });
}

async function expectLegibleResolutions(page: Page) {
  for (const [name, widthPx] of Object.entries({ '720p': 1280, '1080p': 1920, '4K': 3840, '4:3': 1024 })) {
    await page.getByRole('radio', { name, exact: true }).click();
    await expect(getTv(page)).toHaveCSS('width', `${widthPx}px`);
    await expect.poll(() => listIllegibleTexts(page), name).toEqual([]);
  }
}

test('without a display, the control is disabled and explains how to connect one', async ({ app, page }) => {
  await startWorkout(app);
  const button = page.getByRole('button', { name: /^TV dashboard/ });
  await expect(button).toBeDisabled();
  await expect(button).toHaveAccessibleName(/No TV connected.*Screen Mirroring/);
  await button.click({ force: true });
  await expect(page.getByRole('alert')).toContainText('Screen Mirroring');

  await page.evaluate(() => simulator.services.externalDisplay.setState({ isConnected: true }));
  await button.click();
  await expect(page.getByRole('heading', { name: 'Showing on your TV' })).toBeVisible();
});

test('the free tier previews the standard layout, and the custom one opens Upgrade', async ({ app, page }) => {
  await app.openTab('Settings');
  await app.pressButton('TV dashboard Not connected');
  await expect(page.getByRole('heading', { name: 'No TV connected' })).toBeVisible();
  await expect(page.getByRole('img', { name: /^TV preview: Speed, Heart rate, Distance/ })).toBeVisible();
  await app.pressButton('Create custom TV dashboard, needs Stillmile Pro');
  await expect(page).toHaveURL('/upgrade');
});

test.describe('with the simulated TV', () => {
  test.use({ viewport: { width: 1440, height: 960 } });
  test.beforeEach(({ app }) => toggleTv(app.page));

  test('follows a workout from before Start until Discard', async ({ app, page }) => {
    const tv = getTv(page);
    await expect(tv).toContainText('Start a workout on your phone');
    await startWorkout(app);
    await app.fastForward(60);
    await expectTvValue(page, 'Distance 0.18 kilometres');
    await expect(tv).toContainText('Lap 1 · 0.18 km · 1:00');
    await expect(tv).toContainText('Zone 3 · 75%');
    await expect(tv.getByRole('button')).toHaveCount(0);

    await app.setSimulatorState({ isTreadmillInRange: false });
    await app.fastForward(10);
    await expect(tv).toContainText('Reconnecting…');
    await expectTvValue(page, 'Speed not available');
    await app.setSimulatorState({ isTreadmillInRange: true });
    await app.fastForward(10);
    await expect(tv).not.toContainText('Reconnecting…');

    await app.pressButton('Pause');
    await app.fastForward(5);
    await expect(tv).toContainText('Paused');
    await expectTvValue(page, 'Time 1 minute 20 seconds');

    await finishWorkout(app);
    await expect(tv).toContainText('Workout complete');
    await expectTvValue(page, 'Distance 0.24 kilometres');
    await expectTvValue(page, 'Avg heart rate 143 beats per minute');

    await app.pressButton('Discard');
    await page.getByRole('alertdialog').getByRole('button', { name: 'Discard' }).click();
    await expect(tv).toContainText('Start a workout on your phone');
  });

  test('shows current values after reconnecting mid-run, and the recording has no gap', async ({ app, page }) => {
    await startWorkout(app);
    await app.fastForward(10);
    await toggleTv(page);
    await expect(getTv(page)).toHaveCount(0);
    await app.fastForward(20);
    await toggleTv(page);
    await expectTvValue(page, 'Time 30 seconds');
    await finishWorkout(app);
    const sql = 'SELECT COUNT(*) AS sampleCount, SUM(gap) AS gapCount FROM samples WHERE t <= 30';
    expect(await app.queryDatabase(sql)).toEqual([{ sampleCount: 30, gapCount: 0 }]);
  });

  test('points to the phone while a workout needs recovery', async ({ app, page }) => {
    await startWorkout(app);
    await app.fastForward(10);
    await app.launchApp();
    await toggleTv(page);
    await expect(getTv(page)).toContainText('Resume or finish it on your phone');
  });

  test('shows a custom layout, the standard one after a lapse, and the custom one after renewal', async ({
    app,
    page,
  }) => {
    const tiles = getTv(page).getByRole('group');
    const customTiles = STANDARD_TILES.slice(1, -1);
    await activatePro(app);
    await startWorkout(app);
    await app.fastForward(10);
    await expect(tiles).toHaveText(STANDARD_TILES);

    await app.pressButton('TV dashboard');
    await app.pressButton('Create custom TV dashboard');
    await app.pressButton('Delete Speed');
    await app.pressButton('Delete Calories');
    await app.pressButton('Save');
    await expect(tiles).toHaveText(customTiles);
    await page.getByRole('radio', { name: 'Standard' }).click();
    await expect(tiles).toHaveText(STANDARD_TILES);
    await page.getByRole('radio', { name: 'Custom' }).click();
    await expect(tiles).toHaveText(customTiles);

    await app.pressButton('Back');
    await finishWorkout(app);
    await expirePro(app);
    await app.launchApp();
    await toggleTv(page);
    await startWorkout(app);
    await expect(tiles).toHaveText(STANDARD_TILES);
    await activatePro(app);
    await expect(tiles).toHaveText(customTiles);
  });

  test('keeps text large and inside the overscan margins at each resolution', async ({ app, page }) => {
    await startWorkout(app);
    await app.fastForward(20);
    await app.pressButton('Lap');
    await expect(getTv(page)).toContainText('Last interval 0:20');
    await expectLegibleResolutions(page);
    await finishWorkout(app);
    await expect(getTv(page)).toContainText('Workout complete');
    await expectLegibleResolutions(page);
  });

  test('ignores the text size of the phone', async ({ app, page }) => {
    const listFontSizes = () =>
      getTv(page)
        .locator('[dir]')
        .evaluateAll((texts) => texts.map((text) => getComputedStyle(text).fontSize));
    await startWorkout(app);
    await expect(getTv(page).getByRole('group')).toHaveText(STANDARD_TILES);
    const expectedFontSizes = await listFontSizes();
    expect(expectedFontSizes.length).toBeGreaterThan(STANDARD_TILES.length);
    await app.setFontScale(2);
    expect(await listFontSizes()).toEqual(expectedFontSizes);
  });
});
