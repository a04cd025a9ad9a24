import { z } from 'zod';

import { PLAN_IDS, type StoreEntitlement } from '@/lib/billing/BillingService';
import type { Tier } from '@/lib/billing/tier';
import type { KeyValueStore } from '@/lib/services/types';

import { createPersistedStore, type PersistedStore } from './createPersistedStore';

export interface Entitlement extends StoreEntitlement {
  /** Epoch milliseconds of the last successful store response; null before the first. */
  checkedAt: number | null;
}

const entitlementSchema = z.object({
  active: z.boolean().catch(false),
  plan: z.enum(PLAN_IDS).nullable().catch(null),
  trial: z.boolean().catch(false),
  expiresAt: z.number().nullable().catch(null),
  checkedAt: z.number().nullable().catch(null),
});

export function createEntitlementStore(keyValueStore: KeyValueStore): PersistedStore<Entitlement> {
  return createPersistedStore<Entitlement>(keyValueStore, 'entitlement', entitlementSchema);
}

export function selectTier({ active }: Entitlement): Tier {
  return active ? 'pro' : 'free';
}
