import type { Locator } from '@playwright/test';

import { expect, test } from '../fixtures';
import { countRows } from '../historyActions';

const MAX_TAB_COUNT = 60;

/** What a screen reader sends: a click with no pointer position or duration. */
async function activateWithoutPointer(control: Locator) {
  await control.dispatchEvent('click');
}

async function activateWithKeyboard(control: Locator) {
  const { keyboard } = control.page();
  for (let tabCount = 0; tabCount < MAX_TAB_COUNT; tabCount += 1) {
    if (await control.evaluate((element) => element === document.activeElement)) break;
    await keyboard.press('Tab');
  }
  await expect(control).toBeFocused();
  await expect(control).not.toHaveCSS('outline-style', 'none');
  await keyboard.press('Enter');
}

for (const [inputName, activateControl, isScreenReaderEnabled] of [
  ['a screen reader', activateWithoutPointer, true],
  ['the keyboard', activateWithKeyboard, false],
] as const) {
  test(`pairs, records, exports and deletes a workout by accessible name with ${inputName}`, async ({ app, page }) => {
    async function activateControls(role: 'button' | 'tab' | 'radio', ...names: (string | RegExp)[]) {
      for (const name of names) await activateControl(page.getByRole(role, { name, exact: true, disabled: false }));
    }
    const expectGroup = (name: string | RegExp) => expect(page.getByRole('group', { name, exact: true })).toBeVisible();

    await page.evaluate((state) => simulator.services.system.state.setState(state), { isScreenReaderEnabled });
    await activateControls('button', 'Find my devices', /^Home treadmill/, /^Chest strap/);
    await app.fastForward(2);
    await expectGroup(/^Home treadmill, Remembered, Connected/);

    await activateControls('button', 'Back', 'Start workout');
    await app.fastForward(60);
    await expectGroup('Heart rate 143, zone 3');
    await activateControls('button', 'Lap', 'Next screen', 'Pause');
    await app.fastForward(15);
    await activateControls('button', 'Resume', 'Minimise workout', /^Open workout/);
    await app.fastForward(40);
    await expectGroup('Time 1 minute 40 seconds');
    await activateControls('button', 'Finish', ...(isScreenReaderEnabled ? [] : ['Finish now']), 'Finish workout');

    await activateControls('button', 'Edit title');
    await expect(page.getByRole('textbox', { name: 'Title' })).toBeFocused();
    await page.getByRole('textbox', { name: 'Title' }).fill('Strides');
    await activateControls('button', 'Done', 'Later in the workout', 'Save');
    await expect(page).toHaveURL(/\/workouts\//);
    await expectGroup('Distance 0.30 kilometres');
    const [download] = await Promise.all([page.waitForEvent('download'), activateControls('button', 'Share FIT')]);
    expect(download.suggestedFilename()).toBe('2027-01-05 Strides.fit');
    expect(await countRows(app, 'laps')).toBe(2);

    await activateControls('button', 'Back');
    await activateControls('tab', 'History');
    await activateControls('radio', 'Calendar', 'Workouts');
    await activateControls('button', /^Strides/, 'Delete');
    await activateControl(page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }));
    await expect(page.getByRole('heading', { name: 'No workouts yet' })).toBeVisible();
    expect(await countRows(app, 'workouts')).toBe(0);
  });
}
