import type { FakeBillingState } from '@/dev/FakeBilling';

import type { AppDriver } from './fixtures';

export function configureBilling({ page }: AppDriver, update: Partial<FakeBillingState>) {
  return page.evaluate((state) => simulator.services.billing.state.saveState(state), update);
}

/** Subscribes at the store, outside the app's screens. */
export async function activatePro({ page }: AppDriver) {
  await page.evaluate(() => simulator.services.billing.activateSubscription());
  await page.waitForFunction(() => simulator.runtime.entitlement.getState().active);
}

/** The store confirms the expiry. During an unfinished workout, the app defers the lapse. */
export async function expirePro({ page }: AppDriver) {
  await page.evaluate(() => simulator.services.billing.expireSubscription());
  await page.waitForFunction(
    () => simulator.runtime.recorder.hasUnfinishedWorkout() || !simulator.runtime.entitlement.getState().active,
  );
}
