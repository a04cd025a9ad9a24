import type { Page } from '@playwright/test';

import { activatePro } from '../billingActions';
import { type AppDriver, expect, test } from '../fixtures';
import { dragFirstCard } from '../historyActions';
import { startWorkout, swipeGrid } from '../workoutActions';

const SAMPLED_FRAME_COUNT = 20;

/**
 * Samples every element on each frame during `runAction` and after it. An element that jumps has at most two values
 * of a property, and one that is animated has more. Layout changes are excluded by sampling only inline widths.
 */
async function detectMotion(page: Page, runAction?: () => Promise<unknown>) {
  const sampler = await page.evaluateHandle(() => {
    const state = { isRunning: true, hasMotion: false };
    const stylesByElement = new Map<Element, Set<string>>();
    function sampleFrame() {
      for (const element of document.querySelectorAll<HTMLElement>('[data-testid=phone] *')) {
        if (!element.checkVisibility()) continue;
        const { transform } = getComputedStyle(element);
        const { opacity, width } = element.style;
        const styles = stylesByElement.get(element) ?? new Set();
        stylesByElement.set(element, styles.add([transform, opacity, width.endsWith('%') && width].join()));
        state.hasMotion ||= styles.size > 2;
      }
      state.hasMotion ||= document.getAnimations().some(({ playState }) => playState === 'running');
      if (state.isRunning) requestAnimationFrame(sampleFrame);
    }
    sampleFrame();
    return state;
  });
  await runAction?.();
  return sampler.evaluate(async (state, frameCount) => {
    for (let index = 0; index < frameCount; index += 1) await new Promise(requestAnimationFrame);
    state.isRunning = false;
    return state.hasMotion;
  }, SAMPLED_FRAME_COUNT);
}

async function detectMotionBySource(app: AppDriver) {
  const { page } = app;
  await app.insertWorkout();
  const navigation = await detectMotion(page, async () => {
    await app.openTab('History');
    for (const name of [/Avg heart rate/, 'Delete', 'Cancel', 'Back']) await app.pressButton(name);
  });

  // A row follows the finger in both modes; only its release is an animation.
  await dragFirstCard(app);
  await detectMotion(page);
  const swipeRow = await detectMotion(page, () => page.mouse.up());

  await app.openTab('Home');
  await app.pressButton(/^Treadmill/);
  await expect(page.getByText('Looking for devices nearby…')).toBeVisible();
  const spinner = await detectMotion(page);

  await app.pressButton('Back');
  await activatePro(app);
  await startWorkout(app);
  const pager = await detectMotion(page, async () => {
    await swipeGrid(app, 320, 80);
    await expect(page.getByRole('heading', { name: 'Effort' })).toBeVisible();
  });

  const setBackground = (backgroundAnim) =>
    page.evaluate((update) => simulator.runtime.settings.saveState(update), { backgroundAnim });
  await setBackground('zone');
  await expect(page.getByTestId('animated-gradient')).toBeVisible();
  const background = await detectMotion(page, async () => {
    await app.setSimulatorState({ hr: 180 });
    await app.fastForward(2);
  });
  await setBackground(null);

  await page.getByRole('button', { name: 'Finish' }).hover();
  const holdFill = await detectMotion(page, () => page.mouse.down());
  await expect(page).toHaveURL(/\/summary\//);
  return { navigation, swipeRow, spinner, pager, background, holdFill };
}

test('nothing moves under reduced motion', async ({ app, page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  expect(Object.entries(await detectMotionBySource(app)).filter(([, hasMotion]) => hasMotion)).toEqual([]);
});

// Navigation is absent because the browser's stack has no transition.
test('the same actions are detected as motion without the setting', async ({ app }) => {
  const expectedMotion = { swipeRow: true, spinner: true, pager: true, background: true, holdFill: true };
  expect(await detectMotionBySource(app)).toMatchObject(expectedMotion);
});
