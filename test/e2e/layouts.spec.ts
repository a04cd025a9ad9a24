import { activatePro, expirePro } from './billingActions';
import { type AppDriver, expect, test } from './fixtures';
import { startWorkout } from './workoutActions';

async function openLayoutList(app: AppDriver) {
  await activatePro(app);
  await app.launchApp('/layouts');
}

async function saveLayoutName(app: AppDriver, name: string) {
  await app.page.getByRole('textbox', { name: 'Name' }).fill(name);
  await app.pressButton('Save');
}

async function addLayout(app: AppDriver, name: string) {
  await app.pressButton('Add a screen');
  await saveLayoutName(app, name);
  await expect(app.page.getByRole('button', { name: `Edit ${name}` })).toBeVisible();
}

test('locks the list and the editor on the free tier', async ({ app, page }) => {
  for (const path of ['/layouts', '/layouts/new', '/layouts/tv']) {
    await app.launchApp(path);
    await expect(page.getByText('Part of Stillmile Pro')).toBeVisible();
  }
});

test('previews, validates and saves a layout that Activity then opens on', async ({ app, page }) => {
  await openLayoutList(app);
  for (const name of ['Add a screen', 'Add a tile', 'Delete Distance', 'Move Pace up', 'Change Speed'])
    await app.pressButton(name);
  await page.getByRole('radio', { name: 'Incline' }).click();
  await page.getByRole('radiogroup', { name: 'Time size' }).getByRole('radio', { name: 'Small' }).click();
  await expect(page.getByRole('img', { name: 'Portrait preview' })).toHaveText(/^Incline.*Pace.*Time/);
  await page.getByRole('radio', { name: 'Landscape' }).click();
  await expect(page.getByRole('img', { name: 'Landscape preview' })).toHaveText(/^Incline.*Pace.*Time/);
  await app.pressButton('Save');
  await expect(page.getByText('Give this screen a name')).toBeVisible();
  await saveLayoutName(app, 'Hills');
  await expect(page.getByRole('button', { name: 'Edit Hills' })).toBeVisible();

  await app.launchApp();
  await startWorkout(app);
  await expect(page.getByRole('heading', { name: 'Hills' })).toBeVisible();
  await expect(page.getByRole('group')).toHaveText([/^Incline1.5/, /^Pace5:33/, /^Time0:00/]);
});

test('holds five layouts, and renames, reorders, deletes and chooses the default', async ({ app, page }) => {
  await openLayoutList(app);
  for (const name of 'ABCDE') await addLayout(app, name);
  await expect(page.getByRole('button', { name: 'Add a screen' })).toHaveCount(0);
  await app.launchApp('/layouts/new');
  for (const name of ['See your screens', 'Move C up', 'Make default: D', 'Delete E', 'Delete', 'Edit A'])
    await app.pressButton(name);
  await saveLayoutName(app, 'b');
  await expect(page.getByText('You already have a screen called B')).toBeVisible();
  await saveLayoutName(app, 'Tempo');
  await expect(page.getByRole('button', { name: /^Edit / })).toHaveText([/^Tempo/, /^C/, /^B/, /^D/]);
  await app.launchApp();
  await startWorkout(app);
  await expect(page.getByRole('heading')).toHaveText('D');
});

test('asks before unsaved changes are lost', async ({ app, page }) => {
  await openLayoutList(app);
  await app.pressButton('Add a screen');
  await page.getByRole('textbox', { name: 'Name' }).fill('Hills');
  await app.pressButton('Back');
  await app.pressButton('Keep editing');
  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Hills');
  await app.pressButton('Back');
  await app.pressButton('Discard');
  await expect(page.getByText('Make your own screen')).toBeVisible();
});

test('shows Standard after a lapse, and the custom default after a renewal', async ({ app, page }) => {
  await openLayoutList(app);
  await addLayout(app, 'Hills');
  await expirePro(app);
  await app.launchApp();
  await startWorkout(app);
  await expect(page.getByRole('heading', { name: 'Standard' })).toBeVisible();
  await expect(page.getByText('1 of 3')).toBeVisible();
  await activatePro(app);
  await expect(page.getByRole('heading', { name: 'Hills' })).toBeVisible();
});

test('saves and enables the custom TV layout outside the five', async ({ app, page }) => {
  await activatePro(app);
  await app.launchApp('/layouts/tv');
  await app.pressButton('Delete Speed');
  await app.pressButton('Save');
  await expect(page).not.toHaveURL(/\/layouts\/tv/);
  const state = await page.evaluate(() => simulator.runtime.layouts.getState());
  expect(state).toMatchObject({ customLayouts: [], isCustomTvLayoutEnabled: true });
  expect(state.customTvLayout?.tiles[0]).toEqual({ metric: 'hr', size: 'l' });
});
