import type { Page } from '@playwright/test';

import type { FakePeripheral } from '@/dev/FakeBle';

import { expect, test } from './fixtures';

function addPeripheral(page: Page, overrides: Partial<FakePeripheral> & { deviceId: string }) {
  const defaults = { name: null, rssi: -80, serviceIds: [], characteristicIds: [], isInRange: true };
  return page.evaluate((peripheral) => simulator.services.bluetooth.setPeripheral(peripheral), {
    ...defaults,
    ...overrides,
  });
}

test('pairs both devices and reconnects them at the next launch', async ({ app, page }) => {
  await app.pressButton('Treadmill, Tap to connect');
  await app.pressButton(/^Home treadmill, Tap to connect, \w+ signal/);
  await app.pressButton(/^Chest strap, Tap to connect/);
  await app.fastForward(20);
  await expect(page.getByText('Remembered')).toHaveCount(2);
  await expect(page.getByText(/−\d+ dBm/)).toHaveCount(2);
  await expect(page.getByText('Connected · 10.8 km/h')).toBeVisible();
  await expect(page.getByText('Connected · 143 bpm')).toBeVisible();
  await expect(page.getByText('Speed, distance, incline, calories')).toBeVisible();
  await app.launchApp();
  await expect(page.getByRole('button', { name: /, Connected/ })).toHaveCount(2);
});

test('disconnects and forgets a device', async ({ app, page }) => {
  await app.launchApp('/devices');
  await app.pairDevices();
  await app.pressButton('Disconnect Home treadmill');
  await expect(page.getByRole('button', { name: 'Home treadmill, Remembered, Tap to connect' })).toBeVisible();
  await app.pressButton('Forget Chest strap');
  await expect(page.getByRole('button', { name: 'Chest strap, Tap to connect' })).toBeVisible();
  await app.launchApp();
  await expect(page.getByRole('button', { name: 'Heart rate, Tap to connect' })).toBeVisible();
});

test('notes a field that the treadmill does not report', async ({ app, page }) => {
  await app.setSimulatorState({ treadmillProfile: 'noIncline' });
  await app.pressButton('Find my devices');
  await app.pressButton(/^Home treadmill/);
  await app.fastForward(7);
  await expect(page.getByText('Not reported by this treadmill').locator('..')).toContainText('Incline');
  await app.setSimulatorState({ treadmillProfile: 'speedOnly' });
  await app.fastForward(7);
  await expect(page.getByText('Not reported by this treadmill')).toHaveCount(3);
});

test('explains a denied permission and Bluetooth being off, and recovers from both', async ({ app, page }) => {
  await app.setSimulatorState({ bluetoothState: 'unauthorized' });
  await app.pressButton('Find my devices');
  await app.pressButton('Open settings');
  expect(await page.evaluate(() => simulator.services.system.openSettingsCount)).toBe(1);
  await app.setSimulatorState({ bluetoothState: 'poweredOff' });
  await expect(page.getByRole('heading', { name: 'Bluetooth is off' })).toBeVisible();
  await app.setSimulatorState({ bluetoothState: 'poweredOn' });
  await expect(page.getByRole('button', { name: /^Home treadmill/ })).toBeVisible();
});

test('explains a phone without Bluetooth', async ({ app, page }) => {
  await app.setSimulatorState({ bluetoothState: 'unsupported' });
  await app.pressButton('Find my devices');
  await expect(page.getByRole('heading', { name: 'Bluetooth isn’t available' })).toBeVisible();
});

test('retries a failed scan', async ({ app, page }) => {
  await page.evaluate(() => (simulator.services.bluetooth.scanFailure = 'failed'));
  await app.pressButton('Find my devices');
  await expect(page.getByRole('alert')).toContainText('Couldn’t look for devices');
  await page.evaluate(() => (simulator.services.bluetooth.scanFailure = null));
  await app.pressButton('Retry');
  await expect(page.getByRole('button', { name: /^Home treadmill/ })).toBeVisible();
});

test('offers an unfiltered scan when nothing is found, and classifies its devices', async ({ app, page }) => {
  await app.setSimulatorState({ isTreadmillInRange: false, isMonitorInRange: false });
  await addPeripheral(page, { deviceId: '00:11:22:33:4F:2A', characteristicIds: ['2acd'] });
  await addPeripheral(page, { deviceId: 'speaker', name: 'Kitchen speaker' });
  await app.pressButton('Find my devices');
  await expect(page.getByText('Looking for devices nearby…')).toBeVisible();
  await app.fastForward(11);
  await expect(page.getByText('No treadmills found')).toBeVisible();
  await page.getByRole('switch', { name: 'Show all Bluetooth devices' }).click();
  await app.pressButton(/^Kitchen speaker/);
  await expect(page.getByRole('alert')).toContainText('Stillmile can’t use this device');
  await expect(page.getByText('Remembered')).toHaveCount(0);
  await app.pressButton(/^Unnamed device 4F2A/);
  await expect(
    page.getByRole('group', { name: 'Treadmills' }).getByLabel('Unnamed device 4F2A, Remembered, Connected'),
  ).toBeVisible();
});
