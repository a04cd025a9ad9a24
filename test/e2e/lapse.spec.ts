import { activatePro, expirePro } from './billingActions';
import { expect, test } from './fixtures';

const getSettings = (page) => page.evaluate(() => simulator.runtime.settings.getState());

test.beforeEach(({ app }) => activatePro(app));

for (const [path, fieldName] of [
  ['/layouts/new', 'Name'],
  ['/zones', 'Zone 1'],
]) {
  test(`a draft in ${path} outlasts a lapse, and is saved only after a renewal`, async ({ app, page }) => {
    const getStoredJson = () =>
      page.evaluate(() =>
        JSON.stringify([simulator.runtime.layouts.getState(), simulator.runtime.settings.getState()]),
      );
    await app.launchApp(path);
    const field = page.getByRole('textbox', { name: fieldName });
    await field.fill('45');
    await expirePro(app);
    await expect(page.getByText('Stillmile Pro has ended')).toBeVisible();
    await field.press('Enter');
    await app.pressButton('Upgrade');
    expect(await getStoredJson()).not.toMatch(/"45"|\[45,/);
    await app.pressButton('Purchase');
    await app.pressButton('Save');
    await expect.poll(getStoredJson).toMatch(/"45"|\[45,/);
  });
}

test('an open Lap distance dialog refuses Save after a lapse', async ({ app, page }) => {
  await app.openTab('Settings');
  await app.pressButton(/^Lap distance/);
  await page.getByRole('textbox').fill('0.4');
  await expirePro(app);
  await app.pressButton('Save');
  await expect(page.getByRole('dialog')).toContainText('Stillmile Pro has ended');
  expect((await getSettings(page)).lapDistanceM).toBe(1000);
});

test('a lapse closes the background picker', async ({ app, page }) => {
  await app.openTab('Settings');
  await app.pressButton(/^Background/);
  await expect(page.getByRole('dialog')).toBeVisible();
  await expirePro(app);
  await expect(page.getByRole('dialog')).toHaveCount(0);
});
