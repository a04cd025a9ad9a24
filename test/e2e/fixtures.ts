import { readFile } from 'node:fs/promises';

import { test as baseTest, expect, type Page } from '@playwright/test';

import type { GeneratorOptions } from '@/dev/generateWorkout';
import type { Simulator } from '@/dev/simulator/Simulator';
import type { SimulatorState } from '@/dev/simulator/simulatorStore';

declare global {
  const simulator: Simulator;
}

/** Tuesday, 5 January 2027, 18:00 UTC. */
export const INITIAL_EPOCH_MS = Date.UTC(2027, 0, 5, 18);

/** A fresh install whose clock stands still until `fastForward`. The belt runs at 3 m/s and the heart rate is 143. */
export class AppDriver {
  constructor(readonly page: Page) {}

  async installApp() {
    await this.page.addInitScript((epochMs) => {
      const state = { timeScale: 0, time: { monotonicMs: 1e10, epochMs, realEpochMs: 0 } };
      localStorage.simulator ??= JSON.stringify({ state, version: 0 });
    }, INITIAL_EPOCH_MS);
    await this.launchApp();
  }

  /** Loads `path` in a new process; on an open app this is a force-quit. */
  async launchApp(path = '/') {
    await this.page.goto(path);
    await this.page.waitForFunction(() => simulator.runtime.launchState.getState().status === 'ready');
  }

  setSimulatorState(update: Partial<SimulatorState>) {
    return this.page.evaluate((state) => simulator.store.setState(state), update);
  }

  /** Also waits for the writes that the elapsed time caused. */
  async fastForward(durationSec: number) {
    await this.page.evaluate((seconds) => simulator.fastForward(seconds), durationSec);
    await this.queryDatabase('SELECT 1');
  }

  async pairDevices() {
    await this.page.evaluate(() => simulator.pairDevices());
    await this.fastForward(2);
  }

  insertWorkout(options: Partial<GeneratorOptions> = {}) {
    const defaults = { seed: 1, startedAt: INITIAL_EPOCH_MS - 3_600_000, durationSec: 1800 };
    return this.page.evaluate((generatorOptions) => simulator.insertWorkout(generatorOptions), {
      ...defaults,
      ...options,
    });
  }

  async openGeneratedWorkout(options?: Partial<GeneratorOptions>) {
    await this.launchApp(`/workouts/${await this.insertWorkout(options)}`);
  }

  getHealthState() {
    return this.page.evaluate(() => simulator.services.health.store.getState());
  }

  queryDatabase(sql: string) {
    return this.page.evaluate((query) => simulator.runtime.database.getAllAsync(query, []), sql);
  }

  pressButton(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true }).click();
  }

  /** In the browser, a shared file is a download. */
  async downloadFile(buttonName: string) {
    const [download] = await Promise.all([this.page.waitForEvent('download'), this.pressButton(buttonName)]);
    const path = await download.path();
    return { name: download.suggestedFilename(), path, buffer: await readFile(path) };
  }

  openTab(name: 'Home' | 'History' | 'Settings') {
    return this.page.getByRole('tab', { name }).click();
  }

  async setFontScale(fontScale: number) {
    await this.page.evaluate((scale) => (document.documentElement.style.fontSize = `${scale * 100}%`), fontScale);
    await this.page.waitForFunction(
      (scale) => simulator.services.system.state.getState().fontScale === scale,
      fontScale,
    );
  }
}

export const test = baseTest.extend<{ app: AppDriver }>({
  app: async ({ page }, provideFixture) => {
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    const app = new AppDriver(page);
    await app.installApp();
    await provideFixture(app);
    expect(pageErrors).toEqual([]);
  },
});

export { expect };
