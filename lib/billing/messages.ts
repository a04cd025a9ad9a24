import { format } from 'date-fns/format';

import { formatCount } from '@/lib/format/quantities';

import { type Plan, type PlanId, type StoreEntitlement, TRIAL_DURATION_DAYS } from './BillingService';
import type { RestoreStatus } from './EntitlementManager';

export const PLAN_NAMES: Record<PlanId, string> = { annual: 'Annual', monthly: 'Monthly' };
const PERIOD_NAMES: Record<PlanId, string> = { annual: 'year', monthly: 'month' };

export const RESTORE_MESSAGES: Record<RestoreStatus | 'failed', string | null> = {
  restored: 'Stillmile Pro is restored.',
  notFound: 'No active subscription found. Check that you’re signed in to the store account that you subscribed with.',
  cancelled: null,
  failed: 'Couldn’t reach the store to restore your purchases. Check your connection and try again.',
};

export function describeRemainingStarts(remainingCount: number): string {
  return `${remainingCount === 0 ? 'No free starts' : formatCount(remainingCount, 'free start')} left this week`;
}

export function describePrice({ id, price }: Plan): string {
  return `${price} a ${PERIOD_NAMES[id]}`;
}

export function describeRenewalTerms(plan: Plan): string {
  const trialPrefix = plan.trialEligible ? `Free for ${TRIAL_DURATION_DAYS} days, then ` : '';
  return `${trialPrefix}${describePrice(plan)}. Renews automatically until you cancel in your store account. Your history stays yours either way.`;
}

/** The store does not say whether the subscription will renew, so the text holds in both cases. */
export function describePeriodEnd({ trial, expiresAt }: StoreEntitlement, nowMs: number): string | undefined {
  if (expiresAt === null || expiresAt <= nowMs) return undefined;
  return `${trial ? 'Free trial' : 'Paid'} until ${format(expiresAt, 'd MMM yyyy')}`;
}
