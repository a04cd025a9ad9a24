import { z } from 'zod';

import { screenLayoutSchema } from '@/lib/layouts/screenLayout';
import type { KeyValueStore } from '@/lib/services/types';

import { createPersistedStore, type PersistedStore } from './createPersistedStore';

// An invalid layout parses as null, so the others still load.
const storedLayoutSchema = screenLayoutSchema.nullable().catch(null);

const layoutStateSchema = z.object({
  customLayouts: z
    .array(storedLayoutSchema)
    .catch([])
    .transform((layouts) => layouts.filter((layout) => layout !== null)),
  customTvLayout: storedLayoutSchema,
  isCustomTvLayoutEnabled: z.boolean().catch(false),
});

/** As the runner chose it. `resolveLayouts` and `resolveTvLayout` give what the current tier shows. */
export type LayoutState = z.infer<typeof layoutStateSchema>;

export function createLayoutStore(keyValueStore: KeyValueStore): PersistedStore<LayoutState> {
  return createPersistedStore(keyValueStore, 'layouts', layoutStateSchema);
}
