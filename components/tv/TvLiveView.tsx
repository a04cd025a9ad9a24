import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Wordmark } from '@/components/shell/Wordmark';
import { LapLine, LastSplits } from '@/components/tiles/LapLine';
import { SizedText } from '@/components/tiles/SizedText';
import { TileGrid } from '@/components/tiles/TileGrid';
import { ZoneBand } from '@/components/tiles/ZoneBand';
import { useLiveState } from '@/lib/hooks/useRuntime';
import { useWorkoutStatus } from '@/lib/hooks/useWorkoutStatus';
import type { Tile } from '@/lib/layouts/screenLayout';

import type { TvScaleProps } from './TvFrame';

/** Enlarges the tiles' captions for reading from three metres. The phone's text size has no effect. */
export const TV_FONT_SCALE = 1.2;

/** A pause or a warning replaces the last splits, so the tiles keep their size. */
function TvStatus({ scale }: TvScaleProps): ReactElement {
  const status = useWorkoutStatus();
  const isPaused = useLiveState(({ workout }) => workout?.state === 'paused');
  if (!status || !(status.isWarning || isPaused)) {
    return (
      <View className="flex-1 flex-row justify-end">
        <LastSplits fontSize={20 * scale} />
      </View>
    );
  }
  return (
    <View
      className={`h-full flex-1 items-center justify-center ${status.isWarning ? 'bg-warning' : 'bg-primary'}`}
      style={{ borderRadius: 6 * scale }}
    >
      <SizedText
        numberOfLines={1}
        fontSize={24 * scale}
        className={`font-bold ${status.isWarning ? 'text-warning-foreground' : 'text-primary-foreground'}`}
      >
        {status.statusText}
      </SizedText>
    </View>
  );
}

export function TvLiveView({ tiles, scale }: TvScaleProps & { tiles: Tile[] }): ReactElement {
  return (
    <View className="flex-1" style={{ gap: 12 * scale }}>
      <View className="flex-row items-center" style={{ height: 42 * scale, gap: 20 * scale }}>
        <Wordmark fontSize={26 * scale} />
        <TvStatus scale={scale} />
        <LapLine fontSize={26 * scale} />
      </View>
      <TileGrid tiles={tiles} scale={scale} fontScale={TV_FONT_SCALE} />
      <ZoneBand fontSize={20 * scale} />
    </View>
  );
}
