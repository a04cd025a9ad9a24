import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';

import type { Plan, PlanId, PurchaseResult } from '@/lib/billing/BillingService';
import type { RestoreStatus } from '@/lib/billing/EntitlementManager';
import { countRemainingStarts, getCurrentWeekKey } from '@/lib/billing/startLimit';

import { queryKeys } from './queryKeys';
import { useClockValue } from './useClockValue';
import { useRuntime, useTier } from './useRuntime';

/** `Infinity` on Pro. Follows the clock, so the count resets on Monday at 00:00 while the screen is open. */
export function useRemainingStarts(): number {
  return countRemainingStarts(useStore(useRuntime().startLog), useClockValue(getCurrentWeekKey), useTier());
}

export function usePlans(): UseQueryResult<Plan[]> {
  const { billing } = useRuntime().services;
  // A cached plan could offer a trial that has been used since.
  return useQuery({ queryKey: queryKeys.plans, queryFn: () => billing.getPlans(), gcTime: 0 });
}

export function usePurchase(): UseMutationResult<PurchaseResult['status'], Error, PlanId> {
  const { entitlementManager } = useRuntime();
  return useMutation({ mutationFn: (planId) => entitlementManager.purchasePlan(planId) });
}

export function useRestore(): UseMutationResult<RestoreStatus, Error, void> {
  const { entitlementManager } = useRuntime();
  return useMutation({ mutationFn: () => entitlementManager.restorePurchases() });
}
