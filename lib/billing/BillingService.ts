import type { Unsubscribe } from '@/lib/services/types';

/** In the order in which Upgrade lists them. */
export const PLAN_IDS = ['annual', 'monthly'] as const;
export const TRIAL_DURATION_DAYS = 7;

export type PlanId = (typeof PLAN_IDS)[number];

export interface Plan {
  id: PlanId;
  /** The price of one period, formatted by the store. */
  price: string;
  trialEligible: boolean;
}

export interface StoreEntitlement {
  active: boolean;
  plan: PlanId | null;
  trial: boolean;
  /** Epoch milliseconds, for display only: it is in the past during a grace period, and Google Play reports none. */
  expiresAt: number | null;
}

export const INACTIVE_ENTITLEMENT: StoreEntitlement = { active: false, plan: null, trial: false, expiresAt: null };

export type PurchaseResult =
  { status: 'purchased'; entitlement: StoreEntitlement } | { status: 'cancelled' | 'pending' };

/** Every promise rejects when the store refuses the request or is unreachable. */
export interface BillingService {
  /** Resolves to at least one plan. */
  getPlans(): Promise<Plan[]>;
  getEntitlement(): Promise<StoreEntitlement>;
  purchase(planId: PlanId): Promise<PurchaseResult>;
  /** May prompt for sign-in, and resolves to null when the runner cancels that prompt. */
  restore(): Promise<StoreEntitlement | null>;
  openSubscriptionSettings(): Promise<void>;
  /** Reports a change made outside `purchase`, such as an approval, a renewal or a refund. */
  subscribeToUpdates(listener: () => void): Unsubscribe;
}
