import type { ReactElement } from 'react';
import { View } from 'react-native';

import { METRICS } from '@/lib/activity/metrics';
import type { Tile } from '@/lib/layouts/screenLayout';

import { TvFrame } from './TvFrame';
import { TvLiveView } from './TvLiveView';

/** The live dashboard in miniature, with or without a workout. */
export function TvPreview({ tiles }: { tiles: Tile[] }): ReactElement {
  return (
    <View
      accessible
      role="img"
      aria-label={`TV preview: ${tiles.map(({ metric }) => METRICS[metric].label).join(', ')}`}
      className="w-full max-w-[480px] self-center overflow-hidden rounded-lg border-4 border-border"
    >
      <View aria-hidden style={{ aspectRatio: 16 / 9 }}>
        <TvFrame>{(scale) => <TvLiveView tiles={tiles} scale={scale} />}</TvFrame>
      </View>
    </View>
  );
}
