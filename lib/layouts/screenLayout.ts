import { z } from 'zod';

import { METRIC_IDS } from '@/lib/activity/metrics';

export const MAX_CUSTOM_LAYOUT_COUNT = 5;
export const TILE_COUNT_LIMITS = { min: 2, max: 8 };
export const MAX_NAME_LENGTH = 24;

const tileSchema = z.object({ metric: z.enum(METRIC_IDS), size: z.enum(['s', 'm', 'l']) });

/** Validates both the editor's input and stored layouts. */
export const screenLayoutSchema = z.object({
  id: z.string(),
  name: z
    .string()
    .overwrite((name) => name.replace(/\s+/g, ' ').trim())
    .min(1, 'Give this screen a name')
    .max(MAX_NAME_LENGTH, `Use ${MAX_NAME_LENGTH} characters or fewer`),
  tiles: z
    .array(tileSchema)
    .min(TILE_COUNT_LIMITS.min, `A screen needs at least ${TILE_COUNT_LIMITS.min} tiles`)
    .max(TILE_COUNT_LIMITS.max, `A screen holds up to ${TILE_COUNT_LIMITS.max} tiles`)
    .refine((tiles) => new Set(tiles.map(({ metric }) => metric)).size === tiles.length, 'Use each metric only once'),
  isDefault: z.boolean(),
  forTv: z.boolean(),
});

export type ScreenLayout = z.infer<typeof screenLayoutSchema>;
export type Tile = z.infer<typeof tileSchema>;
export type TileSize = Tile['size'];
