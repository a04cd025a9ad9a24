import type { ReactElement } from 'react';

import { FreeStartsRow } from '@/components/billing/FreeStartsRow';
import { Screen } from '@/components/shell/Screen';
import { Wordmark } from '@/components/shell/Wordmark';
import { useLiveState } from '@/lib/hooks/useRuntime';

import { DeviceChips } from './DeviceChips';
import { RecentWorkouts } from './RecentWorkouts';
import { RecoveryBanner } from './RecoveryBanner';
import { StartButton } from './StartButton';

export function HomeScreen(): ReactElement {
  const recoverableWorkout = useLiveState((state) => state.recoverableWorkout);
  return (
    <Screen isTab title={<Wordmark />}>
      <DeviceChips />
      {recoverableWorkout ? <RecoveryBanner workout={recoverableWorkout} /> : <StartButton />}
      <FreeStartsRow />
      <RecentWorkouts />
    </Screen>
  );
}
