import { router } from 'expo-router';
import Tv from 'lucide-react-native/icons/tv';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { ProRow } from '@/components/billing/ProGate';
import { BackButton } from '@/components/shell/Header';
import { Screen } from '@/components/shell/Screen';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { ListRow, ListSection } from '@/components/ui/list';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Heading, Text } from '@/components/ui/text';
import { useToast } from '@/components/ui/toast';
import { useIsUnlocked, useRuntime } from '@/lib/hooks/useRuntime';

import { CONNECTION_HELP } from './connectionHelp';
import { useIsTvConnected, useTvLayout } from './hooks';
import { TvPreview } from './TvPreview';

const LAYOUT_OPTIONS = [
  { value: false, label: 'Standard' },
  { value: true, label: 'Custom' },
];

function ConnectionCard(): ReactElement {
  const isConnected = useIsTvConnected();
  return (
    <Card role="status" className="gap-1">
      <View className="flex-row items-center gap-2">
        <Icon as={Tv} color={isConnected ? 'accentText' : 'mutedForeground'} />
        <Heading variant="strong" className="shrink">
          {isConnected ? 'Showing on your TV' : 'No TV connected'}
        </Heading>
      </View>
      <Text variant="muted">
        {isConnected
          ? 'Keep Stillmile open and your phone unlocked. To stop, end the mirroring or unplug the cable.'
          : `${CONNECTION_HELP} The dashboard then appears by itself. An HDMI adapter works too.`}
      </Text>
    </Card>
  );
}

function LayoutSection(): ReactElement {
  const { layouts } = useRuntime();
  const { customTvLayout, isCustomTvLayoutEnabled } = useStore(layouts);
  const isUnlocked = useIsUnlocked('customTvLayout');
  const showToast = useToast();

  function saveSelection(isCustom: boolean): void {
    layouts
      .saveState({ isCustomTvLayoutEnabled: isCustom })
      .catch(() => showToast('Couldn’t change the TV dashboard. Free some storage and try again.'));
  }

  const lockedNote = customTvLayout
    ? 'Your custom TV dashboard is kept, and comes back with Stillmile Pro.'
    : 'With Stillmile Pro, you choose the tiles and their sizes.';
  return (
    <ListSection footer={isUnlocked ? undefined : lockedNote}>
      {isUnlocked && customTvLayout ? (
        <ListRow label="Layout">
          <SegmentedControl
            isInline
            label="TV dashboard layout"
            options={LAYOUT_OPTIONS}
            value={isCustomTvLayoutEnabled}
            onChange={saveSelection}
          />
        </ListRow>
      ) : (
        <ListRow label="Layout" value="Standard" />
      )}
      <ProRow
        feature="customTvLayout"
        label={customTvLayout ? 'Edit custom TV dashboard' : 'Create custom TV dashboard'}
        onPress={() => router.navigate('/layouts/tv')}
      />
    </ListSection>
  );
}

export function TvSettingsScreen(): ReactElement {
  const { tiles } = useTvLayout();
  return (
    <Screen title="TV dashboard" leading={<BackButton />}>
      <ConnectionCard />
      <View className="gap-2">
        <Heading variant="strong">Preview</Heading>
        <TvPreview tiles={tiles} />
      </View>
      <LayoutSection />
    </Screen>
  );
}
