import { activatePro, expirePro } from './billingActions';
import { expect, test } from './fixtures';
import { startWorkout } from './workoutActions';

async function selectBackground(app, name) {
  await activatePro(app);
  await app.openTab('Settings');
  await app.pressButton(/^Background/);
  await app.page.getByRole('radio', { name }).click();
  await expect(app.page.getByRole('radio', { name })).toBeChecked();
}

async function startWithBackground(app, name) {
  await selectBackground(app, name);
  await app.pressButton('Done');
  await app.openTab('Home');
  await startWorkout(app);
}

function detectMovement(page) {
  return page.getByTestId('animated-gradient').evaluate(async (element) => {
    const initialTransform = getComputedStyle(element).transform;
    for (let frameIndex = 0; frameIndex < 5; frameIndex += 1) await new Promise(requestAnimationFrame);
    return getComputedStyle(element).transform !== initialTransform;
  });
}

test('moves only in the foreground and without reduced motion', async ({ app, page }) => {
  await startWithBackground(app, 'Aurora');
  await expect.poll(() => detectMovement(page)).toBe(true);
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await expect.poll(() => detectMovement(page)).toBe(false);
  await page.emulateMedia({ reducedMotion: 'no-preference' });
  await expect.poll(() => detectMovement(page)).toBe(true);
  await page.evaluate(() => simulator.services.system.state.setState({ isForeground: false }));
  await expect.poll(() => detectMovement(page)).toBe(false);
});

test('follows the heart-rate zone', async ({ app, page }) => {
  await startWithBackground(app, 'Heart-rate zone');
  const topLayer = page.getByTestId('animated-gradient').locator('div').last();
  await expect(topLayer).toHaveCSS('background-image', /165, 243, 191/);
  await app.setSimulatorState({ hr: 180 });
  await app.fastForward(2);
  await expect(topLayer).toHaveCSS('background-image', /255, 218, 218/);
});

test('is locked by a lapse and restored by a renewal', async ({ app, page }) => {
  await selectBackground(app, 'Sunrise');
  await app.pressButton('Done');
  await expirePro(app);
  await expect(page.getByRole('button', { name: 'Background, needs Stillmile Pro' })).toContainText('None');
  await activatePro(app);
  await expect(page.getByRole('button', { name: /^Background/ })).toContainText('Sunrise');
});
