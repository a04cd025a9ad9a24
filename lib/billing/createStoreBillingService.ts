import type { NetworkMonitor } from '@/lib/services/types';
import type { StoreBillingModule, StoreOffer, StorePurchase } from '@/modules/store-billing';

import {
  type BillingService,
  INACTIVE_ENTITLEMENT,
  type Plan,
  PLAN_IDS,
  type PlanId,
  type PurchaseResult,
  type StoreEntitlement,
} from './BillingService';

const PRODUCT_IDS: Record<PlanId, string> = { annual: 'stillmile.pro.annual', monthly: 'stillmile.pro.monthly' };
const SEVEN_DAY_PERIOD_PATTERN = /^P(7D|1W)$/;

/** A free period of another length is not advertised, because the app's text says seven days. */
function hasTrial({ trialPeriod }: StoreOffer): boolean {
  return SEVEN_DAY_PERIOD_PATTERN.test(trialPeriod ?? '');
}

function selectOffer(offers: StoreOffer[], planId: PlanId): StoreOffer | undefined {
  const planOffers = offers.filter(({ productId }) => productId === PRODUCT_IDS[planId]);
  return planOffers.find(hasTrial) ?? planOffers[0];
}

function findPlanId({ productId }: StorePurchase): PlanId | null {
  return PLAN_IDS.find((planId) => PRODUCT_IDS[planId] === productId) ?? null;
}

export function createStoreBillingService(store: StoreBillingModule, network: NetworkMonitor): BillingService {
  /** Acknowledges the paid purchases, and returns their entitlement or null. */
  function acceptPurchases(purchases: StorePurchase[]): StoreEntitlement | null {
    const paidPurchases = purchases.filter((purchase) => !purchase.isPending && findPlanId(purchase));
    // Google Play refunds a purchase that stays unacknowledged for three days. Every later query retries.
    for (const { productId, purchaseToken } of paidPurchases.filter(({ isAcknowledged }) => !isAcknowledged)) {
      store
        .acknowledgePurchase(purchaseToken)
        .catch((error) => console.warn(`Failed to acknowledge the purchase of productId ${productId}`, error));
    }
    if (paidPurchases.length === 0) return null;
    const [purchase] = paidPurchases;
    return { active: true, plan: findPlanId(purchase), trial: purchase.isTrial, expiresAt: purchase.expiresAt ?? null };
  }

  function resolvePurchaseResult(purchases: StorePurchase[]): PurchaseResult | null {
    const entitlement = acceptPurchases(purchases);
    if (entitlement) return { status: 'purchased', entitlement };
    return purchases.some(findPlanId) ? { status: 'pending' } : null;
  }

  async function getPlans(): Promise<Plan[]> {
    const offers = await store.getOffers(Object.values(PRODUCT_IDS));
    const plans = PLAN_IDS.flatMap((id) => {
      const offer = selectOffer(offers, id);
      return offer ? [{ id, price: offer.price, trialEligible: hasTrial(offer) }] : [];
    });
    if (plans.length === 0) throw new Error(`The store has no offer for productIds ${Object.values(PRODUCT_IDS)}`);
    return plans;
  }

  async function getEntitlement(): Promise<StoreEntitlement> {
    const cachedEntitlement = acceptPurchases(await store.getPurchases());
    if (cachedEntitlement) return cachedEntitlement;
    // The on-device cache misses a renewal while offline, so an empty result counts only after a server response.
    if (!network.getState().isOnline) throw new Error('Cannot confirm an inactive entitlement while offline');
    await getPlans();
    return acceptPurchases(await store.getPurchases()) ?? INACTIVE_ENTITLEMENT;
  }

  async function purchasePlan(planId: PlanId): Promise<PurchaseResult> {
    // Google Play would sell the other plan as a second subscription, and charge for both.
    const existingResult = resolvePurchaseResult(await store.getPurchases());
    if (existingResult) return existingResult;
    const offer = selectOffer(await store.getOffers([PRODUCT_IDS[planId]]), planId);
    if (!offer) throw new Error(`The store has no offer for planId ${planId}`);
    const flowResult = await store.purchaseOffer(offer.productId, offer.offerToken);
    const result = flowResult.status === 'completed' ? resolvePurchaseResult(flowResult.purchases) : flowResult;
    if (!result) throw new Error(`The purchase flow for planId ${planId} completed without a purchase`);
    return result;
  }

  return {
    getPlans,
    getEntitlement,
    purchase: purchasePlan,
    restore: async () => ((await store.syncPurchases()) ? getEntitlement() : null),
    openSubscriptionSettings: () => store.openSubscriptionSettings(),
    subscribeToUpdates(listener) {
      const subscription = store.addListener('onPurchasesChange', listener);
      return () => subscription.remove();
    },
  };
}
