import { millisecondsInDay } from 'date-fns/constants';

import { SLOW_RESPONSE_DELAY_MS } from '@/dev/FakeBilling';
import { SimulatedPhone } from '@/dev/phone/SimulatedPhone';
import { getWorkout } from '@/lib/db/workouts';
import { startWorkout } from '@/lib/runtime/startWorkout';

let phone;
let billing;

function getEntitlement() {
  return phone.runtime.entitlement.getState();
}

function purchasePlan() {
  return phone.runtime.entitlementManager.purchasePlan('monthly');
}

async function expireSubscription() {
  await billing.expireSubscription();
  await phone.flushPromises();
}

async function returnToForeground() {
  phone.services.system.state.setState({ isForeground: false });
  phone.services.system.state.setState({ isForeground: true });
  await phone.flushPromises();
}

async function reconnectNetwork() {
  phone.services.network.setState({ isOnline: false });
  phone.services.network.setState({ isOnline: true });
  await phone.flushPromises();
}

beforeEach(async () => {
  phone = await SimulatedPhone.createPhone();
  billing = phone.services.billing;
  await phone.launchApp();
});

afterEach(() => jest.restoreAllMocks());

describe('purchase', () => {
  test('caches the entitlement with checkedAt', async () => {
    await phone.advanceClock(5000);
    expect(await purchasePlan()).toBe('purchased');
    const checkedAt = phone.clock.epochMs;
    const expiresAt = checkedAt + 7 * millisecondsInDay;
    expect(getEntitlement()).toEqual({ active: true, plan: 'monthly', trial: true, expiresAt, checkedAt });
  });

  test('changes nothing when cancelled or refused', async () => {
    const initialEntitlement = getEntitlement();
    await billing.state.saveState({ purchaseOutcome: 'cancel' });
    expect(await purchasePlan()).toBe('cancelled');
    await billing.state.saveState({ purchaseOutcome: 'fail' });
    await expect(purchasePlan()).rejects.toThrow('refused');
    expect(getEntitlement()).toBe(initialEntitlement);
  });

  test('grants a pending purchase only after approval', async () => {
    await billing.state.saveState({ purchaseOutcome: 'pending' });
    expect(await purchasePlan()).toBe('pending');
    await phone.launchApp();
    expect(getEntitlement().active).toBe(false);
    await billing.activateSubscription();
    await phone.flushPromises();
    expect(getEntitlement()).toMatchObject({ active: true, plan: 'monthly' });
  });

  test('grants Pro when the cache cannot be written', async () => {
    const setItem = jest.fn().mockRejectedValue(new Error('ENOSPC'));
    await phone.launchApp({ keyValueStore: { ...phone.services.keyValueStore, setItem } });
    expect(await purchasePlan()).toBe('purchased');
    expect(getEntitlement().active).toBe(true);
  });

  test.each([
    ['launch', () => phone.launchApp()],
    ['foreground', returnToForeground],
    ['restore', () => void phone.runtime.entitlementManager.restorePurchases()],
  ])('is not overwritten by a stale %s response', async (_, sendRequest) => {
    await billing.state.saveState({ connection: 'slow' });
    await sendRequest();
    await billing.state.saveState({ connection: 'normal' });
    await purchasePlan();
    await billing.state.saveState({ connection: 'unreachable' });
    await phone.advanceClock(SLOW_RESPONSE_DELAY_MS);
    expect(getEntitlement().active).toBe(true);
  });
});

test('restores a subscription that the app has not cached', async () => {
  expect(await phone.runtime.entitlementManager.restorePurchases()).toBe('notFound');
  await phone.flushPromises();
  await billing.purchase('annual');
  expect(getEntitlement().active).toBe(false);
  expect(await phone.runtime.entitlementManager.restorePurchases()).toBe('restored');
  expect(getEntitlement()).toMatchObject({ active: true, plan: 'annual' });
});

describe('lapse', () => {
  beforeEach(purchasePlan);

  test.each([
    ['at launch', () => phone.launchApp()],
    ['on return to the foreground', returnToForeground],
    ['when the network returns', reconnectNetwork],
  ])('is detected %s', async (_, triggerRefresh) => {
    await billing.state.saveState({ subscription: null });
    await phone.advanceClock(1000);
    expect(getEntitlement().active).toBe(true);
    await triggerRefresh();
    expect(getEntitlement()).toMatchObject({ active: false, checkedAt: phone.clock.epochMs });
  });

  test('does not follow from an unreachable store or a past expiresAt', async () => {
    const cachedEntitlement = getEntitlement();
    await billing.state.saveState({ connection: 'unreachable' });
    await expireSubscription();
    phone.clock.advanceTime(400 * millisecondsInDay);
    await phone.launchApp();
    await returnToForeground();
    expect(getEntitlement()).toEqual(cachedEntitlement);
  });

  test('does not delay Start, and waits for Finish', async () => {
    await billing.state.saveState({ connection: 'slow', subscription: null });
    expect(startWorkout(await phone.launchApp())).toBe('started');
    await phone.advanceClock(SLOW_RESPONSE_DELAY_MS + 1000);
    expect(getEntitlement().active).toBe(true);
    await phone.runtime.recorder.finishWorkout();
    await phone.flushPromises();
    expect(getEntitlement().active).toBe(false);
  });

  test('is deferred through recovery and Resume', async () => {
    startWorkout(phone.runtime);
    await expireSubscription();
    await phone.launchApp();
    expect(getEntitlement().active).toBe(true);
    phone.runtime.recorder.resumeWorkout();
    await phone.advanceClock(2000);
    expect(getEntitlement().active).toBe(true);
    await phone.runtime.recorder.finishWorkout();
    await phone.flushPromises();
    expect(getEntitlement().active).toBe(false);
  });

  test('is cancelled by a renewal during the workout', async () => {
    startWorkout(phone.runtime);
    await expireSubscription();
    await purchasePlan();
    await phone.runtime.recorder.finishWorkout();
    await phone.flushPromises();
    expect(getEntitlement().active).toBe(true);
  });

  test('applies default zones and lap distance to new workouts until renewal', async () => {
    async function recordWorkout() {
      startWorkout(phone.runtime);
      return getWorkout(phone.database, await phone.runtime.recorder.finishWorkout());
    }
    const bounds = [40, 50, 60, 70, 95];
    await phone.runtime.settings.saveState({ maxHr: 180, zoneBounds: bounds, lapDistanceM: 1609.344 });
    await expireSubscription();
    const defaultZones = { maxHr: 180, bounds: [50, 60, 70, 80, 90] };
    expect(await recordWorkout()).toMatchObject({ lapDistanceM: 1000, zones: defaultZones });
    await phone.launchApp();
    await purchasePlan();
    expect(await recordWorkout()).toMatchObject({ lapDistanceM: 1609.344, zones: { maxHr: 180, bounds } });
  });
});
