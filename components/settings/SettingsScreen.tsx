import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { BackgroundRow } from '@/components/backgrounds/BackgroundRow';
import { BackupSection } from '@/components/backup/BackupSection';
import { ProRow } from '@/components/billing/ProGate';
import { SubscriptionSection } from '@/components/billing/SubscriptionSection';
import { SyncSettings } from '@/components/export/SyncSettings';
import { Screen } from '@/components/shell/Screen';
import { TvSettingsRow } from '@/components/tv/TvSettingsRow';
import { ListRow, ListSection } from '@/components/ui/list';

import { WorkoutSection } from './WorkoutSection';

export function SettingsScreen(): ReactElement {
  return (
    <Screen isTab title="Settings">
      <WorkoutSection />
      <ListSection title="Display">
        <ProRow feature="customLayouts" label="Workout screens" onPress={() => router.navigate('/layouts')} />
        <TvSettingsRow />
        <BackgroundRow />
      </ListSection>
      <SyncSettings />
      <BackupSection />
      <SubscriptionSection />
      <ListSection title="About">
        <ListRow
          label="Stillmile only records"
          description="It never controls the treadmill. Use the console to change speed or incline, or to stop."
        />
        <ListRow label="Not a medical device" description="Heart rate, zones and calories are for fitness only." />
        <ListRow
          label="Your history stays on this phone"
          description="There’s no account. Back up before you change phones or delete the app."
        />
        <ListRow label="Terms of use" onPress={() => router.navigate('/terms')} />
        <ListRow label="Privacy policy" onPress={() => router.navigate('/privacy')} />
        <ListRow label="Version" value={Constants.expoConfig?.version} />
      </ListSection>
    </Screen>
  );
}
