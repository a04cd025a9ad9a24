import { type ErrorBoundaryProps, router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

import { ErrorMessage } from '@/components/ui/state-message';
import { useLiveState } from '@/lib/hooks/useRuntime';

import { BackButton } from './Header';
import { Screen } from './Screen';
import { Wordmark } from './Wordmark';

/** On a phone, an uncaught render error ends the process, and the recording with it. Needs no navigator. */
export function RenderErrorScreen({ retry, leading }: ErrorBoundaryProps & { leading?: ReactNode }): ReactElement {
  const hasWorkout = useLiveState(({ workout }) => workout !== null);
  return (
    <Screen title={<Wordmark />} leading={leading}>
      <ErrorMessage
        title="Couldn’t show this screen"
        description={hasWorkout ? 'Your workout carries on, and nothing is lost.' : 'Your workouts are safe.'}
        onRetry={retry}
      />
    </Screen>
  );
}

/** Replaces one route, and leaves the others reachable. */
export function RouteErrorScreen(props: ErrorBoundaryProps): ReactElement {
  return <RenderErrorScreen {...props} leading={router.canGoBack() && <BackButton />} />;
}
