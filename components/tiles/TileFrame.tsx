import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import type { PlacedTile } from '@/lib/layouts/placeTiles';

export interface TileProps {
  tile: PlacedTile;
  scale: number;
}

/** Opaque, so that an animated background cannot lower the contrast of its text. */
export function TileFrame({ tile, scale, ...props }: TileProps & ViewProps): ReactElement {
  return (
    <View
      className="absolute items-center justify-center border-border bg-card"
      style={{
        left: tile.left * scale,
        top: tile.top * scale,
        width: tile.width * scale,
        height: tile.height * scale,
        borderRadius: 8 * scale,
        borderWidth: Math.max(1, scale),
      }}
      {...props}
    />
  );
}
