import { router } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import { type ReactElement, useState } from 'react';

import { requestPendingStart } from '@/components/activity/startRequest';
import { openUpgrade } from '@/components/billing/ProGate';
import { Button } from '@/components/ui/button';
import type { DeviceIdentity } from '@/lib/bluetooth/types';
import { useLiveState, useRuntime } from '@/lib/hooks/useRuntime';
import { findStartBlocker, startWorkout } from '@/lib/runtime/startWorkout';

import { TreadmillPicker } from './TreadmillPicker';

export function StartButton(): ReactElement {
  const runtime = useRuntime();
  const { devices } = runtime;
  const hasWorkout = useLiveState((state) => state.workout !== null);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function beginRecording(): void {
    if (startWorkout(runtime) === 'startLimit') openUpgrade();
    else router.navigate('/activity');
  }

  function handleStart(): void {
    const blocker = findStartBlocker(runtime);
    if (blocker === 'startLimit') return openUpgrade();
    if (blocker === 'unfinishedWorkout') return router.navigate('/activity');
    if (devices.isTreadmillChoiceRequired()) return setIsPickerOpen(true);
    if (devices.connections.getState().treadmill?.status !== 'connected') return requestPendingStart();
    beginRecording();
  }

  function selectTreadmill(treadmill: DeviceIdentity): void {
    setIsPickerOpen(false);
    devices.connectDevice(treadmill);
    handleStart();
  }

  function skipTreadmill(): void {
    setIsPickerOpen(false);
    devices.disconnectDevice('treadmill');
    beginRecording();
  }

  return (
    <>
      <Button size="large" icon={Play} label={hasWorkout ? 'Back to workout' : 'Start workout'} onPress={handleStart} />
      {isPickerOpen && (
        <TreadmillPicker onSelect={selectTreadmill} onSkip={skipTreadmill} onClose={() => setIsPickerOpen(false)} />
      )}
    </>
  );
}
