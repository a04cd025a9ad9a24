import { z } from 'zod';

import type { Tier } from '@/lib/billing/tier';
import type { KeyValueStore } from '@/lib/services/types';

import { createPersistedStore, type PersistedStore } from './createPersistedStore';

const entitlementSchema = z.object({
  active: z.boolean().catch(false),
  plan: z.enum(['monthly', 'annual']).nullable().catch(null),
  trial: z.boolean().catch(false),
  expiresAt: z.number().nullable().catch(null),
  /** Epoch milliseconds of the last successful store answer; null before the first. */
  checkedAt: z.number().nullable().catch(null),
});

export type Entitlement = z.infer<typeof entitlementSchema>;

export function createEntitlementStore(keyValueStore: KeyValueStore): PersistedStore<Entitlement> {
  return createPersistedStore(keyValueStore, 'entitlement', entitlementSchema);
}

export function selectTier({ active }: Entitlement): Tier {
  return active ? 'pro' : 'free';
}
