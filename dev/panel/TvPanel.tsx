import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { useIsTvConnected } from '@/components/tv/hooks';
import { TvRoot } from '@/components/tv/TvRoot';
import { ListSection, SwitchRow } from '@/components/ui/list';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { useMeasuredSize } from '@/lib/hooks/useMeasuredSize';
import type { Size } from '@/lib/layouts/tileText';

import type { PanelProps } from './controls';

const RESOLUTION_OPTIONS = [
  { label: '720p', value: { width: 1280, height: 720 } },
  { label: '1080p', value: { width: 1920, height: 1080 } },
  { label: '4K', value: { width: 3840, height: 2160 } },
  { label: '4:3', value: { width: 1024, height: 768 } },
];

/** Lays the dashboard out at `resolution`, then scales the result to the available width. */
function SimulatedTv({ simulator, resolution }: PanelProps & { resolution: Size }): ReactElement {
  const [size, handleLayout] = useMeasuredSize();
  const transform = [{ scale: (size?.width ?? 0) / resolution.width }];
  return (
    <View className="overflow-hidden rounded-md border-4 border-border">
      <View style={{ aspectRatio: resolution.width / resolution.height }} onLayout={handleLayout}>
        <View
          role="region"
          aria-label="Simulated TV"
          className="absolute"
          style={{ ...resolution, transform, transformOrigin: 'top left' }}
        >
          <TvRoot runtime={simulator.runtime} />
        </View>
      </View>
    </View>
  );
}

export function TvPanel({ simulator }: PanelProps): ReactElement {
  const isConnected = useIsTvConnected();
  const [resolution, setResolution] = useState(RESOLUTION_OPTIONS[1].value);
  return (
    <ListSection title="TV">
      <SwitchRow
        label="TV connected"
        isOn={isConnected}
        onChange={(isOn) => simulator.services.externalDisplay.setState({ isConnected: isOn })}
      />
      {isConnected && (
        <View className="gap-2 border-t border-border p-2">
          <SimulatedTv simulator={simulator} resolution={resolution} />
          <SegmentedControl
            label="TV resolution"
            options={RESOLUTION_OPTIONS}
            value={resolution}
            onChange={setResolution}
          />
        </View>
      )}
    </ListSection>
  );
}
