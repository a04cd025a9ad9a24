import { useRef } from 'react';

import { useRuntime } from '@/lib/hooks/useRuntime';

const DOUBLE_TAP_INTERVAL_MS = 500;

/** Returns a press handler that ignores the second tap of a double tap. */
export function useSingleTap(onTap: () => void): () => void {
  const { clock } = useRuntime().services;
  const lastTapMs = useRef(-Infinity);
  return () => {
    const nowMs = clock.getMonotonicMs();
    if (nowMs - lastTapMs.current < DOUBLE_TAP_INTERVAL_MS) return;
    lastTapMs.current = nowMs;
    onTap();
  };
}
