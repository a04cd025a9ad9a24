import type { ReactElement } from 'react';

import { RuntimeProvider } from '@/components/shell/RuntimeProvider';
import { useLiveState } from '@/lib/hooks/useRuntime';
import type { Runtime } from '@/lib/runtime/createRuntime';

import { useTvLayout } from './hooks';
import { TvErrorBoundary } from './TvErrorBoundary';
import { TvFinishedView } from './TvFinishedView';
import { TvFrame, type TvScaleProps } from './TvFrame';
import { TvIdleView } from './TvIdleView';
import { TvLiveView } from './TvLiveView';

function TvDashboard({ scale }: TvScaleProps): ReactElement {
  const { tiles } = useTvLayout();
  const hasWorkout = useLiveState(({ workout }) => workout !== null);
  const finishedWorkoutId = useLiveState((state) => state.finishedWorkoutId);
  if (hasWorkout) return <TvLiveView tiles={tiles} scale={scale} />;
  if (finishedWorkoutId) return <TvFinishedView workoutId={finishedWorkoutId} scale={scale} />;
  return <TvIdleView scale={scale} />;
}

/** The root of the external display's React tree. It has no router, toast or safe-area context. */
export function TvRoot({ runtime }: { runtime: Runtime }): ReactElement {
  return (
    <RuntimeProvider runtime={runtime}>
      <TvFrame>
        {(scale) => (
          <TvErrorBoundary scale={scale}>
            <TvDashboard scale={scale} />
          </TvErrorBoundary>
        )}
      </TvFrame>
    </RuntimeProvider>
  );
}
