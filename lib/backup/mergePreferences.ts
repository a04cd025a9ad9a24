import { canAddLayout, deduplicateLayoutName, findNameConflict } from '@/lib/layouts/editLayouts';
import type { ScreenLayout } from '@/lib/layouts/screenLayout';
import type { LayoutState } from '@/stores/layoutStore';
import { PORTABLE_SETTING_KEYS, type PortableSettings, type Settings } from '@/stores/settingsStore';

/** An item that is the same in the backup and on this phone is in neither count. */
export interface MergeCounts {
  addedCount: number;
  skippedCount: number;
}

export interface Merge<State> extends MergeCounts {
  update: Partial<State>;
}

function isSameJson(left: unknown, right: unknown): boolean {
  return JSON.stringify(left) === JSON.stringify(right);
}

/** Takes each setting that the runner has not chosen on this phone. */
export function mergeSettings(local: Settings, defaults: Settings, backup: Partial<PortableSettings>): Merge<Settings> {
  const differingKeys = PORTABLE_SETTING_KEYS.filter((key) => key in backup && !isSameJson(local[key], backup[key]));
  // Settings stored before `chosenKeys` existed count as chosen where they differ from the default.
  const addedKeys = differingKeys.filter(
    (key) => !local.chosenKeys.includes(key) && isSameJson(local[key], defaults[key]),
  );
  return {
    update: Object.fromEntries(addedKeys.map((key) => [key, backup[key]])),
    addedCount: addedKeys.length,
    skippedCount: differingKeys.length - addedKeys.length,
  };
}

function hasLayout(state: LayoutState, layout: ScreenLayout): boolean {
  return (
    state.customLayouts.some(({ id }) => id === layout.id) ||
    isSameJson(findNameConflict(state, layout)?.tiles, layout.tiles)
  );
}

/** Appends the layouts that this phone lacks, up to the limit. Its own layouts, default and TV layout stay. */
export function mergeLayouts(local: LayoutState, backup: LayoutState): Merge<LayoutState> {
  const update = { ...local, customLayouts: [...local.customLayouts] };
  const merge = { update, addedCount: 0, skippedCount: 0 };
  for (const layout of backup.customLayouts) {
    if (hasLayout(update, layout)) continue;
    if (canAddLayout(update)) {
      const isDefault = layout.isDefault && local.customLayouts.length === 0;
      update.customLayouts.push({ ...deduplicateLayoutName(update, layout), isDefault });
      merge.addedCount += 1;
    } else {
      merge.skippedCount += 1;
    }
  }
  const { customTvLayout, isCustomTvLayoutEnabled } = backup;
  if (customTvLayout && !local.customTvLayout) {
    Object.assign(update, { customTvLayout, isCustomTvLayoutEnabled });
    merge.addedCount += 1;
  } else if (customTvLayout && customTvLayout.id !== local.customTvLayout?.id) {
    merge.skippedCount += 1;
  }
  return merge;
}
