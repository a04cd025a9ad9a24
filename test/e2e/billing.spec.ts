import { activatePro, configureBilling, expirePro } from './billingActions';
import { type AppDriver, expect, test } from './fixtures';
import { getVisibleText, submitZoneBounds } from './settingsActions';
import { finishWorkout, startWorkout } from './workoutActions';

async function saveWorkout(app: AppDriver) {
  await finishWorkout(app);
  await app.pressButton('Save');
  await expect(app.page).not.toHaveURL(/\/summary\//);
  await app.launchApp();
}

async function exhaustFreeStarts(app: AppDriver) {
  for (const remainingText of ['2 free starts left', '1 free start left']) {
    await expect(getVisibleText(app, remainingText)).toBeVisible();
    await startWorkout(app);
    await app.fastForward(10);
    await saveWorkout(app);
  }
  await expect(getVisibleText(app, 'No free starts left')).toBeVisible();
}

/** From Settings, and back to it. The first layout becomes the default. */
async function addLayouts(app: AppDriver, names: string[]) {
  await app.pressButton('Workout screens');
  for (const name of names) {
    await app.pressButton('Add a screen');
    await app.page.getByRole('textbox', { name: 'Name' }).fill(name);
    await app.pressButton('Save');
    await expect(app.page.getByRole('button', { name: `Edit ${name}` })).toBeVisible();
  }
  await app.pressButton('Back');
}

test('acceptance 1: Start opens Upgrade and creates no workout after two starts this week', async ({ app, page }) => {
  await exhaustFreeStarts(app);
  await app.pressButton('Start workout');
  await expect(page.getByRole('heading', { name: 'Upgrade' })).toBeVisible();
  await expect(page.getByText('Your free starts come back on Monday')).toBeVisible();
  await app.launchApp('/activity?start=1');
  await app.pairDevices();
  await app.fastForward(10);
  expect(await app.queryDatabase('SELECT id FROM workouts')).toHaveLength(2);

  await app.launchApp();
  await page.evaluate(() => (simulator.clock.epochMs = Date.parse('2027-01-10T23:59:58Z')));
  await app.fastForward(1);
  await expect(page.getByText('No free starts left')).toBeVisible();
  await app.fastForward(1);
  await expect(page.getByText('2 free starts left')).toBeVisible();
});

test('acceptance 10: a lapse shows the default layout and keeps history and single exports', async ({ app, page }) => {
  await activatePro(app);
  await app.openTab('Settings');
  await addLayouts(app, ['Hills', 'Tempo', 'Recovery']);
  await expirePro(app);
  await app.openTab('Home');
  await startWorkout(app);
  await expect(page.getByRole('heading', { name: 'Standard' })).toBeVisible();
  await app.fastForward(100);
  await saveWorkout(app);
  expect(await page.evaluate(() => simulator.runtime.layouts.getState().customLayouts)).toHaveLength(3);

  await app.openTab('History');
  await app.pressButton(/^Export all as FIT/);
  await expect(page).toHaveURL('/upgrade');
  await app.pressButton('Close');
  await app.pressButton(/Distance 0\.30 kilometres/);
  const file = await app.downloadFile('Share FIT');
  expect(file.name).toMatch(/\.fit$/);
});

test('goes from free through the limit, a trial, an unreachable store and a lapse to renewal', async ({
  app,
  page,
}) => {
  const customTexts = ['Hills', 'Zone 5 · 75%', 'Lap 2 · 0.05 km'];
  async function recordWorkout(expectedTexts: string[]) {
    await startWorkout(app);
    await app.fastForward(150);
    for (const text of expectedTexts) await expect(getVisibleText(app, text)).toBeVisible();
    await saveWorkout(app);
  }

  await exhaustFreeStarts(app);
  await app.pressButton('Start workout');
  await page.getByRole('radio', { name: 'Monthly' }).click();
  await expect(page.getByText('Free for 7 days, then €3.99 a month.')).toBeVisible();
  await app.pressButton('Purchase');
  await expect(page).toHaveURL('/');
  await expect(page.getByText('free start')).toHaveCount(0);
  await app.openTab('Settings');
  await expect(page.getByText('Free trial until 12 Jan 2027')).toBeVisible();
  await addLayouts(app, ['Hills']);
  await app.pressButton(/^Heart-rate zones/);
  await submitZoneBounds(app, [35, 45, 55, 65, 75]);
  await app.pressButton(/^Lap distance/);
  await page.getByRole('radio', { name: '400 m' }).click();
  await app.pressButton('Save');
  await app.openTab('Home');
  await recordWorkout(customTexts);

  await configureBilling(app, { connection: 'unreachable', subscription: null });
  await page.evaluate(() => simulator.clock.advanceTime(14 * 86_400_000));
  await app.fastForward(1);
  await app.launchApp();
  await recordWorkout(customTexts);

  await configureBilling(app, { connection: 'normal' });
  await app.launchApp();
  await expect(page.getByText('1 free start left')).toBeVisible();
  await recordWorkout(['Standard', 'Zone 3 · 75%', 'Lap 1 · 0.45 km']);

  await app.pressButton('Upgrade');
  await expect(page.getByText(/^€29\.99 a year\. Renews automatically/)).toBeVisible();
  await expect(page.getByText('free trial')).toHaveCount(0);
  await app.pressButton('Purchase');
  await recordWorkout(customTexts);
});

test('keeps Upgrade open on refusal, cancellation and a pending purchase until approval', async ({ app, page }) => {
  async function attemptPurchase(purchaseOutcome) {
    await configureBilling(app, { purchaseOutcome });
    await app.pressButton('Purchase');
  }
  await app.pressButton('Upgrade');
  await attemptPurchase('fail');
  await expect(page.getByRole('alert')).toContainText('couldn’t complete the purchase');
  await attemptPurchase('cancel');
  await expect(page.getByRole('alert')).toHaveCount(0);
  await attemptPurchase('pending');
  await expect(page.getByRole('alert')).toContainText('waiting for approval');
  await app.pressButton('Terms');
  await activatePro(app);
  await expect(page.getByRole('heading', { name: 'Terms of use' })).toBeVisible();
  await app.pressButton('Back');
  await expect(page).toHaveURL('/');
  await app.launchApp('/upgrade');
  await expect(page.getByRole('heading', { name: 'You have Stillmile Pro' })).toBeVisible();
  await app.pressButton('Manage subscription');
  await expect.poll(() => page.evaluate(() => simulator.services.billing.openSettingsCount)).toBe(1);
});

test('loads plans and restores a subscription once the store is reachable', async ({ app, page }) => {
  await configureBilling(app, { connection: 'unreachable', subscription: { plan: 'annual', firstPaymentAt: 0 } });
  await app.launchApp('/upgrade');
  await app.pressButton('Restore');
  await expect(page.getByRole('alert')).toContainText('Couldn’t reach the store');
  await configureBilling(app, { connection: 'slow' });
  await app.pressButton('Retry');
  await expect(page.getByText('Getting prices from the store…')).toBeVisible();
  await app.fastForward(20);
  await expect(page.getByRole('radio', { name: 'Annual' })).toBeChecked();
  await configureBilling(app, { connection: 'normal' });
  await app.pressButton('Restore');
  await app.openTab('Settings');
  await expect(page.getByText('Pro · Annual')).toBeVisible();
});

test('opens Upgrade from each locked setting and locks a deep link', async ({ app, page }) => {
  await app.openTab('Settings');
  for (const label of ['Heart-rate zones', 'Lap distance', 'Workout screens', 'Background']) {
    await app.pressButton(`${label}, needs Stillmile Pro`);
    await expect(page).toHaveURL('/upgrade');
    await app.pressButton('Close');
  }
  await app.pressButton('Restore purchases');
  await expect(page.getByRole('alert')).toContainText('No active subscription found');
  await app.launchApp('/zones');
  await expect(page.getByText('Part of Stillmile Pro')).toBeVisible();
  await expect(page.getByRole('textbox')).toHaveCount(0);
  await app.pressButton('Upgrade');
  await app.pressButton('Purchase');
  await expect(page.getByRole('textbox')).toHaveCount(5);
});
