import { QueryObserver } from '@tanstack/react-query';

import { queryKeys } from '@/lib/hooks/queryKeys';
import type { RuntimeCore } from '@/lib/runtime/createRuntimeCore';
import type { Entitlement } from '@/stores/entitlementStore';
import { hasUnfinishedWorkout } from '@/stores/liveStore';

import type { PlanId, PurchaseResult, StoreEntitlement } from './BillingService';

export type RestoreStatus = 'restored' | 'notFound' | 'cancelled';

/** Copies successful store responses into the cached entitlement, which is all that the rest of the app reads. */
export class EntitlementManager {
  private readonly observer: QueryObserver<Entitlement>;

  constructor(private readonly core: RuntimeCore) {
    this.observer = new QueryObserver<Entitlement>(core.queryClient, {
      queryKey: queryKeys.entitlement,
      queryFn: async () => this.addTimestamp(await core.services.billing.getEntitlement()),
      gcTime: Infinity,
      notifyOnChangeProps: ['data'],
    });
  }

  startUpdates(): void {
    const { billing, network, system } = this.core.services;
    // The first subscription sends the launch request.
    this.observer.subscribe(() => void this.saveLatestResponse());
    billing.subscribeToUpdates(() => void this.refreshEntitlement());
    system.state.subscribe((state, previous) => {
      if (state.isForeground && !previous.isForeground) void this.refreshEntitlement();
    });
    network.subscribe((state, previous) => {
      if (state.isOnline && !previous.isOnline) void this.refreshEntitlement();
    });
    this.core.live.subscribe((state, previous) => {
      if (hasUnfinishedWorkout(previous) && !hasUnfinishedWorkout(state)) void this.saveLatestResponse();
    });
  }

  async purchasePlan(planId: PlanId): Promise<PurchaseResult['status']> {
    const result = await this.core.services.billing.purchase(planId);
    if (result.status === 'purchased') await this.grantEntitlement(result.entitlement);
    return result.status;
  }

  async restorePurchases(): Promise<RestoreStatus> {
    const entitlement = await this.core.services.billing.restore();
    if (!entitlement) return 'cancelled';
    if (!entitlement.active) {
      // This response may predate a purchase, so a lapse needs a request of its own.
      void this.refreshEntitlement();
      return 'notFound';
    }
    await this.grantEntitlement(entitlement);
    return 'restored';
  }

  private addTimestamp(entitlement: StoreEntitlement): Entitlement {
    return { ...entitlement, checkedAt: this.core.services.clock.getEpochMs() };
  }

  /** A request in flight describes an earlier state of the subscription. */
  private cancelStaleRequest(): Promise<void> {
    return this.core.queryClient.cancelQueries({ queryKey: queryKeys.entitlement });
  }

  private async refreshEntitlement(): Promise<void> {
    await this.cancelStaleRequest();
    await this.observer.refetch();
  }

  private async grantEntitlement(entitlement: StoreEntitlement): Promise<void> {
    await this.cancelStaleRequest();
    this.core.queryClient.setQueryData(queryKeys.entitlement, this.addTimestamp(entitlement));
    await this.saveLatestResponse();
  }

  private async saveLatestResponse(): Promise<void> {
    const { data: response } = this.observer.getCurrentResult();
    if (!response) return;
    // The updater runs in the store's write queue, by which time a workout may have started.
    await this.core.entitlement.forceState(
      () => (response.active || !hasUnfinishedWorkout(this.core.live.getState()) ? response : {}),
      this.core.services.clock,
    );
  }
}
