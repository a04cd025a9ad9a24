import { router } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';

import { openUpgrade } from '@/components/billing/ProGate';
import { Button } from '@/components/ui/button';
import { useLiveState, useRuntime } from '@/lib/hooks/useRuntime';
import { findStartBlocker, startWorkout } from '@/lib/runtime/startWorkout';

export function StartButton(): ReactElement {
  const runtime = useRuntime();
  const hasWorkout = useLiveState((state) => state.workout !== null);

  function handleStart(): void {
    const blocker = findStartBlocker(runtime);
    if (blocker === 'startLimit') return openUpgrade();
    if (blocker === 'unfinishedWorkout') return router.navigate('/activity');
    if (runtime.devices.connections.getState().treadmill?.status !== 'connected')
      return router.navigate('/activity?start=1');
    startWorkout(runtime);
    router.navigate('/activity');
  }

  return (
    <Button size="large" icon={Play} label={hasWorkout ? 'Back to workout' : 'Start workout'} onPress={handleStart} />
  );
}
