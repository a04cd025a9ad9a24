import { type ComponentType, type ReactElement, useMemo } from 'react';
import { ScrollView, View } from 'react-native';

import { useMeasuredSize } from '@/lib/hooks/useMeasuredSize';
import { placeTiles } from '@/lib/layouts/placeTiles';
import type { Tile } from '@/lib/layouts/screenLayout';

import { MetricTile } from './MetricTile';
import type { TileProps } from './TileFrame';

interface TileGridProps {
  tiles: Tile[];
  /** Magnifies the whole grid: `displayWidth / 960` on a TV, under 1 in a preview. */
  scale?: number;
  /** The system's text scale, on the phone's own screen. */
  fontScale?: number;
  TileComponent?: ComponentType<TileProps>;
}

/** Fills its parent with live tiles, and scrolls when they need more room. */
export function TileGrid({ tiles, scale = 1, fontScale = 1, TileComponent = MetricTile }: TileGridProps): ReactElement {
  const [size, handleLayout] = useMeasuredSize();
  const content = useMemo(() => {
    if (!size) return null;
    const viewport = { width: size.width / scale, height: size.height / scale };
    const placement = placeTiles(tiles, viewport, fontScale);
    const tileElements = placement.tiles.map((tile) => <TileComponent key={tile.metric} tile={tile} scale={scale} />);
    if (placement.contentHeight <= viewport.height) return tileElements;
    return (
      <ScrollView tabIndex={0} persistentScrollbar className="absolute inset-0">
        <View style={{ height: placement.contentHeight * scale }}>{tileElements}</View>
      </ScrollView>
    );
  }, [tiles, size, scale, fontScale, TileComponent]);
  return (
    <View className="flex-1" onLayout={handleLayout}>
      {content}
    </View>
  );
}
