import type { ReactElement } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useLiveState, useUnits } from '@/lib/hooks/useRuntime';
import { formatLapLine, formatLastSplits } from '@/lib/metrics/metrics';

import { SizedText } from './SizedText';

/** Such as "Lap 4 · 0.42 km · 2:14". */
export function LapLine({ fontSize }: { fontSize: number }): ReactElement | null {
  const units = useUnits();
  const line = useLiveState(useShallow(({ workout }) => workout && formatLapLine(workout, units)));
  if (!line) return null;
  return (
    <SizedText aria-label={line.spoken} fontSize={fontSize} className="shrink font-bold">
      {line.text}
    </SizedText>
  );
}

/** Such as "Last lap 5:21". */
export function LastSplits({ fontSize }: { fontSize: number }): ReactElement | null {
  const units = useUnits();
  const line = useLiveState(useShallow(({ workout }) => workout && formatLastSplits(workout, units)));
  if (!line?.text) return null;
  return (
    <SizedText aria-label={line.spoken} fontSize={fontSize} className="shrink">
      {line.text}
    </SizedText>
  );
}
