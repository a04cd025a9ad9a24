import { activatePro } from './billingActions';
import { type AppDriver, expect, test } from './fixtures';
import { getVisibleText, submitZoneBounds } from './settingsActions';

function getSettings({ page }: AppDriver) {
  return page.evaluate(() => simulator.runtime.settings.getState());
}

async function submitNumber(app: AppDriver, text: string) {
  await app.page.getByRole('textbox').fill(text);
  await app.pressButton('Save');
}

test.beforeEach(async ({ app }) => {
  await activatePro(app);
  await app.openTab('Settings');
});

test('acceptance 6: bounds 50, 70, 60, 80, 90 are blocked with "Zones must increase"', async ({ app, page }) => {
  await app.pressButton(/^Heart-rate zones/);
  await submitZoneBounds(app, [50, 70, 60, 80, 90]);
  await expect(page.getByRole('alert')).toHaveText('Zones must increase');
  await expect(page).toHaveURL('/zones');
  expect((await getSettings(app)).zoneBounds).toEqual([50, 60, 70, 80, 90]);
});

test('saves zones, asks before discarding edits and resets to the default', async ({ app, page }) => {
  await app.pressButton('Heart-rate zones Default');
  await submitZoneBounds(app, [55, 65, 75, 85, 95]);
  await app.pressButton('Heart-rate zones Custom');
  await expect(page.getByText('143–161 bpm')).toBeVisible();
  for (const name of ['Reset to default', 'Back', 'Discard', 'Heart-rate zones Custom']) await app.pressButton(name);
  for (const name of ['Reset to default', 'Back', 'Keep editing', 'Save']) await app.pressButton(name);
  await expect(page.getByRole('button', { name: 'Heart-rate zones Default' })).toBeVisible();
});

test('validates the lap distance and keeps an exact mile across a change of units', async ({ app, page }) => {
  await app.pressButton('Lap distance 1 km');
  await submitNumber(app, '1,000');
  await expect(page.getByRole('alert')).toContainText('1,000 could mean 1000 or 1.');
  await submitNumber(app, '0,05');
  await expect(page.getByRole('alert')).toHaveText('Lap distance must be between 100 m and 10 km');
  await submitNumber(app, ' 0,5 ');
  await app.pressButton('Lap distance 500 m');
  await page.getByRole('radio', { name: '1 mi' }).click();
  await app.pressButton('Save');
  await page.getByRole('radio', { name: 'mi', exact: true }).click();
  await app.pressButton('Lap distance 1 mi');
  await expect(page.getByRole('textbox', { name: 'Distance in miles' })).toHaveValue('1');
  await app.launchApp();
  expect(await getSettings(app)).toMatchObject({ units: 'mi', lapDistanceM: 1609.344 });
});

test('keeps the typed maximum heart rate through Back and a failed write', async ({ app, page }) => {
  await app.pressButton('Maximum heart rate 190 bpm');
  await submitNumber(app, '231');
  await expect(page.getByRole('alert')).toHaveText('Maximum heart rate must be between 100 and 230');
  await page.evaluate(() => {
    const { keyValueStore } = simulator.services;
    const { setItem } = keyValueStore;
    keyValueStore.setItem = async () => {
      keyValueStore.setItem = setItem;
      throw new Error('ENOSPC');
    };
  });
  await submitNumber(app, '１８５');
  await expect(getVisibleText(app, 'Couldn’t save this setting')).toBeVisible();
  await page.keyboard.press('Escape');
  await app.pressButton('Keep editing');
  await app.pressButton('Save');
  await expect(page.getByRole('button', { name: 'Maximum heart rate 185 bpm' })).toBeVisible();
});

test('opens the privacy policy from About and from a link', async ({ app, page }) => {
  await expect(page.getByText('Not a medical device')).toBeVisible();
  await app.pressButton('Privacy policy');
  await expect(page).toHaveURL('/privacy');
  await app.launchApp('/privacy');
  await expect(page.getByRole('heading', { name: 'Apple Health and Health Connect' })).toBeVisible();
});
