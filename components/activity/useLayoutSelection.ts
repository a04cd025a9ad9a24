import { create, useStore } from 'zustand';

import { useRuntime, useTier } from '@/lib/hooks/useRuntime';
import { resolveLayouts } from '@/lib/layouts/resolveLayouts';
import type { ScreenLayout } from '@/lib/layouts/screenLayout';

export interface LayoutSelection {
  layout: ScreenLayout;
  layoutIndex: number;
  layoutCount: number;
  /** Wraps around at both ends. */
  moveSelection(offset: 1 | -1): void;
}

/** Layout ids by workout id. It outlives the screen, so that minimising keeps the choice. */
const useSelectedLayoutIds = create<Record<string, string>>(() => ({}));

export function useLayoutSelection(workoutId: string): LayoutSelection {
  const layouts = resolveLayouts(useStore(useRuntime().layouts), useTier());
  const layoutId = useSelectedLayoutIds((layoutIds) => layoutIds[workoutId]);
  const layout = layouts.find(({ id }) => id === layoutId) ?? layouts[0];
  const layoutIndex = layouts.indexOf(layout);
  return {
    layout,
    layoutIndex,
    layoutCount: layouts.length,
    moveSelection(offset) {
      const { id } = layouts[(layoutIndex + offset + layouts.length) % layouts.length];
      useSelectedLayoutIds.setState({ [workoutId]: id }, true);
    },
  };
}
