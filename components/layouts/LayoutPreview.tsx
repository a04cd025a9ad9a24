import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SizedText } from '@/components/tiles/SizedText';
import { TileFrame, type TileProps } from '@/components/tiles/TileFrame';
import { TileGrid } from '@/components/tiles/TileGrid';
import { TV_FONT_SCALE } from '@/components/tv/TvLiveView';
import { METRICS } from '@/lib/activity/metrics';
import { useMeasuredSize } from '@/lib/hooks/useMeasuredSize';
import type { Tile } from '@/lib/layouts/screenLayout';

/** The grid's size and font scale on a typical phone and on a TV, before scaling. */
const GRID_SIZES = {
  Portrait: { width: 358, height: 500, fontScale: 1 },
  Landscape: { width: 600, height: 280, fontScale: 1 },
  TV: { width: 864, height: 375, fontScale: TV_FONT_SCALE },
};
/** The fraction of a value's font size at which the longest label fits its tile. */
const LABEL_SIZE_FRACTION = 0.45;

export type PreviewMode = keyof typeof GRID_SIZES;

/** Names its metric in proportion to the value's size; the real captions would be too small to read. */
function PreviewTile({ tile, scale }: TileProps): ReactElement {
  return (
    <TileFrame tile={tile} scale={scale}>
      <SizedText numberOfLines={1} fontSize={tile.valueFontSize * LABEL_SIZE_FRACTION * scale} className="font-bold">
        {METRICS[tile.metric].label}
      </SizedText>
    </TileFrame>
  );
}

/** The real grid, scaled down to fit its parent. */
export function LayoutPreview({ tiles, mode }: { tiles: Tile[]; mode: PreviewMode }): ReactElement {
  const [size, handleLayout] = useMeasuredSize();
  const { width, height, fontScale } = GRID_SIZES[mode];
  const scale = size && Math.min(size.width / width, size.height / height);
  return (
    <View
      accessible
      role="img"
      aria-label={`${mode} preview`}
      className="flex-1 items-center justify-center"
      onLayout={handleLayout}
    >
      {scale !== null && (
        <View aria-hidden className="absolute" style={{ width: width * scale, height: height * scale }}>
          <TileGrid tiles={tiles} scale={scale} fontScale={fontScale} TileComponent={PreviewTile} />
        </View>
      )}
    </View>
  );
}
