import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { Wordmark } from '@/components/shell/Wordmark';
import { LapLine, LastSplits } from '@/components/tiles/LapLine';
import { SizedText } from '@/components/tiles/SizedText';
import { TileGrid } from '@/components/tiles/TileGrid';
import { ZoneBand } from '@/components/tiles/ZoneBand';
import { useLiveState } from '@/lib/hooks/useRuntime';
import { selectTvNotice } from '@/lib/tv/selectTvNotice';

import { useTvLayout } from './hooks';
import type { TvScaleProps } from './TvFrame';

/** A notice replaces the last splits, so the tiles keep their size. */
function TvStatus({ scale }: TvScaleProps): ReactElement {
  const notice = useLiveState(useShallow(selectTvNotice));
  if (!notice) {
    return (
      <View className="flex-1 items-end">
        <LastSplits fontSize={18 * scale} />
      </View>
    );
  }
  return (
    <View
      className={`h-full flex-1 items-center justify-center ${notice.isWarning ? 'bg-warning' : 'bg-primary'}`}
      style={{ borderRadius: 6 * scale }}
    >
      <SizedText
        numberOfLines={1}
        fontSize={24 * scale}
        className={`font-bold ${notice.isWarning ? 'text-warning-foreground' : 'text-primary-foreground'}`}
      >
        {notice.text}
      </SizedText>
    </View>
  );
}

export function TvLiveView({ scale }: TvScaleProps): ReactElement {
  const { tiles } = useTvLayout();
  return (
    <View className="flex-1" style={{ gap: 12 * scale }}>
      <View className="flex-row items-center" style={{ height: 42 * scale, gap: 20 * scale }}>
        <Wordmark fontSize={26 * scale} />
        <TvStatus scale={scale} />
        <LapLine fontSize={26 * scale} />
      </View>
      <TileGrid tiles={tiles} scale={scale} />
      <ZoneBand fontSize={20 * scale} />
    </View>
  );
}
