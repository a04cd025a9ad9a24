import { millisecondsInDay } from 'date-fns/constants';
import { z } from 'zod';

import { waitForDuration } from '@/lib/async/clockTimers';
import {
  type BillingService,
  INACTIVE_ENTITLEMENT,
  type Plan,
  PLAN_IDS,
  type PlanId,
  type PurchaseResult,
  type StoreEntitlement,
  TRIAL_DURATION_DAYS,
} from '@/lib/billing/BillingService';
import type { Clock } from '@/lib/services/Clock';
import type { KeyValueStore, Unsubscribe } from '@/lib/services/types';
import { createPersistedStore, type PersistedStore } from '@/stores/createPersistedStore';

export const SLOW_RESPONSE_DELAY_MS = 20_000;

const PRODUCTS: Record<PlanId, { price: string; periodMs: number }> = {
  annual: { price: '€29.99', periodMs: 365 * millisecondsInDay },
  monthly: { price: '€3.99', periodMs: 30 * millisecondsInDay },
};

const stateSchema = z.object({
  connection: z.enum(['normal', 'slow', 'unreachable']).catch('normal'),
  purchaseOutcome: z.enum(['succeed', 'cancel', 'fail', 'pending']).catch('succeed'),
  isTrialEligible: z.boolean().catch(true),
  pendingPlan: z.enum(PLAN_IDS).nullable().catch(null),
  subscription: z
    .object({ plan: z.enum(PLAN_IDS), firstPaymentAt: z.number() })
    .nullable()
    .catch(null),
});

export type FakeBillingState = z.infer<typeof stateSchema>;

/** An app store whose subscription renews until `expireSubscription`. Configure it with `state.saveState`. */
export class FakeBilling implements BillingService {
  readonly state: PersistedStore<FakeBillingState>;
  openSettingsCount = 0;
  private readonly initialLoad: Promise<void>;
  private readonly listeners = new Set<() => void>();

  constructor(
    private readonly clock: Clock,
    keyValueStore: KeyValueStore,
  ) {
    this.state = createPersistedStore(keyValueStore, 'fakeBilling', stateSchema);
    this.initialLoad = this.state.loadState();
  }

  getPlans(): Promise<Plan[]> {
    return this.sendRequest(() =>
      PLAN_IDS.map((id) => ({ id, price: PRODUCTS[id].price, trialEligible: this.state.getState().isTrialEligible })),
    );
  }

  getEntitlement(): Promise<StoreEntitlement> {
    return this.sendRequest(() => this.computeEntitlement());
  }

  async purchase(planId: PlanId): Promise<PurchaseResult> {
    switch (await this.sendRequest(() => this.state.getState().purchaseOutcome)) {
      case 'fail':
        throw new Error(`Purchase of planId ${planId} was refused`);
      case 'cancel':
        return { status: 'cancelled' };
      case 'pending':
        await this.state.saveState({ pendingPlan: planId });
        return { status: 'pending' };
      case 'succeed':
        await this.saveSubscription(planId);
        return { status: 'purchased', entitlement: this.computeEntitlement() };
    }
  }

  restore(): Promise<StoreEntitlement> {
    return this.getEntitlement();
  }

  async openSubscriptionSettings(): Promise<void> {
    await this.sendRequest(() => (this.openSettingsCount += 1));
  }

  subscribeToUpdates(listener: () => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Subscribes outside the app. This also approves a pending purchase. */
  async activateSubscription(): Promise<void> {
    await this.saveSubscription(this.state.getState().pendingPlan ?? 'annual');
    this.emitUpdate();
  }

  async expireSubscription(): Promise<void> {
    await this.state.saveState({ subscription: null });
    this.emitUpdate();
  }

  private emitUpdate(): void {
    for (const listener of this.listeners) listener();
  }

  private saveSubscription(plan: PlanId): Promise<void> {
    return this.state.saveState(({ isTrialEligible }) => {
      const firstPaymentAt = this.clock.getEpochMs() + (isTrialEligible ? TRIAL_DURATION_DAYS * millisecondsInDay : 0);
      return { subscription: { plan, firstPaymentAt }, isTrialEligible: false, pendingPlan: null };
    });
  }

  private computeEntitlement(): StoreEntitlement {
    const { subscription } = this.state.getState();
    if (!subscription) return INACTIVE_ENTITLEMENT;
    const { plan, firstPaymentAt } = subscription;
    const { periodMs } = PRODUCTS[plan];
    const paymentCount = Math.max(0, Math.floor((this.clock.getEpochMs() - firstPaymentAt) / periodMs) + 1);
    return { active: true, plan, trial: paymentCount === 0, expiresAt: firstPaymentAt + paymentCount * periodMs };
  }

  /** A slow response is computed before its delay, so it can be stale on arrival. */
  private async sendRequest<Response>(computeResponse: () => Response): Promise<Response> {
    await this.initialLoad;
    const { connection } = this.state.getState();
    if (connection === 'unreachable') throw new Error('The store is unreachable');
    const response = computeResponse();
    if (connection === 'slow') await waitForDuration(this.clock, SLOW_RESPONSE_DELAY_MS);
    return response;
  }
}
