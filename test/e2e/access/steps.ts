import { TREADMILL } from '@/dev/simulator/SimulatedDevices';
import type { SimulatorState } from '@/dev/simulator/simulatorStore';
import { METRIC_IDS } from '@/lib/activity/metrics';
import { queryKeys } from '@/lib/hooks/queryKeys';
import { MAX_CUSTOM_LAYOUT_COUNT, TILE_COUNT_LIMITS } from '@/lib/layouts/screenLayout';

import { type AppDriver, INITIAL_EPOCH_MS } from '../fixtures';

/** The accessible name of a button to press, or any other action. */
export type Step = string | RegExp | ((app: AppDriver) => Promise<unknown>);

// Each has the greatest length that the app accepts or, for the device, that an advertisement holds.
export const LONG_TITLE = 'Hundred kilometres on the treadmill for charity, with the whole club cheering on';
export const LONG_DEVICE_NAME = 'Northbridge Commercial 2950-X';
export const LONG_LAYOUT_NAME = 'Wednesday hill workout 1';

export function openPath(path: string): Step {
  return (app) => app.launchApp(path);
}

export function openTab(name: Parameters<AppDriver['openTab']>[0]): Step {
  return (app) => app.openTab(name);
}

export function selectOption(name: string | RegExp): Step {
  return ({ page }) => page.getByRole('radio', { name, exact: true }).click();
}

export function fillField(name: string, text: string): Step {
  return ({ page }) => page.getByRole('textbox', { name }).fill(text);
}

export function fastForward(durationSec: number): Step {
  return (app) => app.fastForward(durationSec);
}

export function setSimulatorState(update: Partial<SimulatorState>): Step {
  return (app) => app.setSimulatorState(update);
}

export function setUnits(units: 'km' | 'mi'): Step {
  return ({ page }) => page.evaluate((update) => simulator.runtime.settings.saveState(update), { units });
}

export function restoreFile(path: string): Step {
  return async (app) => {
    const [chooser] = await Promise.all([
      app.page.waitForEvent('filechooser'),
      app.pressButton('Restore from a backup file'),
    ]);
    await chooser.setFiles(path);
  };
}

export function setLaunchStatus(status: 'loading' | 'failed'): Step {
  return ({ page }) => page.evaluate((update) => simulator.runtime.launchState.setState(update), { status });
}

/** Keeps toasts and hints open until the next launch, however slow the machine is. */
export function disableLongTimeouts({ page }: AppDriver) {
  return page.evaluate(() => {
    const { setTimeout } = window;
    window.setTimeout = (callback, delayMs, ...rest) => (delayMs > 5000 ? 0 : setTimeout(callback, delayMs, ...rest));
  });
}

export function resetQueries({ page }: AppDriver) {
  return page.evaluate(() => void simulator.runtime.queryClient.resetQueries());
}

/** Makes Home throw while rendering, because an object is no valid React child. */
export function corruptLastWorkout({ page }: AppDriver) {
  return page.evaluate((key) => simulator.runtime.queryClient.setQueryData(key, { title: {} }), queryKeys.lastWorkout);
}

export function renameTreadmill({ page }: AppDriver) {
  return page.evaluate((peripheral) => simulator.services.bluetooth.setPeripheral(peripheral), {
    deviceId: TREADMILL.id,
    name: LONG_DEVICE_NAME,
    rssi: -100,
    serviceIds: ['1826'],
    characteristicIds: ['2acd'],
    isInRange: true,
  });
}

export function insertLongWorkout(app: AppDriver) {
  const profile = { speedRangeKmh: [9, 12], inclineRangePct: [0, 12] };
  return app.insertWorkout({ title: LONG_TITLE, startedAt: INITIAL_EPOCH_MS - 36e6, durationSec: 36_000, profile });
}

/** Shows 10:00:00 and 100.00 km until the next simulated second. */
export function setLongLiveValues({ page }: AppDriver) {
  return page.evaluate(() => {
    const lap = { index: 99, durationSec: 754, distanceM: 880 };
    const interval = { index: 23, durationSec: 3540, distanceM: 10_480 };
    simulator.runtime.live.setState(({ workout }) => ({
      workout: {
        ...workout,
        durationSec: 36_000,
        distanceM: 100_000,
        kcal: 10_000,
        currentLap: lap,
        lastLap: lap,
        lastMileSec: 1200,
        intervals: workout.intervals && { current: interval, last: interval },
      },
    }));
  });
}

export function saveMaximalLayouts({ page }: AppDriver) {
  const tiles = METRIC_IDS.slice(-TILE_COUNT_LIMITS.max).map((metric, index) => ({ metric, size: 'lms'[index % 3] }));
  const customLayouts = Array.from({ length: MAX_CUSTOM_LAYOUT_COUNT }, (_, index) => ({
    id: `custom-${index}`,
    name: LONG_LAYOUT_NAME.replace('1', String(index + 1)),
    tiles,
    isDefault: index === 0,
    forTv: false,
  }));
  return page.evaluate((state) => simulator.runtime.layouts.saveState(state), {
    customLayouts,
    customTvLayout: { ...customLayouts[1], forTv: true },
    isCustomTvLayoutEnabled: true,
  });
}

export function connectTv({ page }: AppDriver) {
  return page.evaluate(() => simulator.services.externalDisplay.setState({ isConnected: true }));
}

export function denyHealthPermission({ page }: AppDriver) {
  return page.evaluate(() => simulator.services.health.store.setState({ outcome: 'deny' }));
}
