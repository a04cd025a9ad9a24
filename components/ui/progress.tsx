import * as ProgressPrimitive from '@rn-primitives/progress';
import type { ReactElement } from 'react';
import { View } from 'react-native';

/** `fraction` is in [0, 1]; `label` is the accessible name. */
export function Progress({ label, fraction }: { label: string; fraction: number }): ReactElement {
  const percent = Math.round(fraction * 100);
  return (
    <ProgressPrimitive.Root aria-label={label} value={percent} className="h-2 overflow-hidden rounded-full bg-muted">
      <View className="h-full bg-primary" style={{ width: `${percent}%` }} />
    </ProgressPrimitive.Root>
  );
}
