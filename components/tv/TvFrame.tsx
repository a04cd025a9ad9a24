import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useMeasuredSize } from '@/lib/hooks/useMeasuredSize';

/** TV dimensions are written for a display of this size and multiplied by `scale`. */
const REFERENCE_SIZE = { width: 960, height: 540 };
/** A TV may crop up to this much of each edge. */
const OVERSCAN_MARGIN = '5%';

export interface TvScaleProps {
  scale: number;
}

/** Fills its parent, and renders `children` inside the overscan margins once its size is known. */
export function TvFrame({ children }: { children: (scale: number) => ReactNode }): ReactElement {
  const [size, handleLayout] = useMeasuredSize();
  return (
    <View className="flex-1 bg-background" style={{ pointerEvents: 'none' }} onLayout={handleLayout}>
      <View
        className="absolute"
        style={{ top: OVERSCAN_MARGIN, right: OVERSCAN_MARGIN, bottom: OVERSCAN_MARGIN, left: OVERSCAN_MARGIN }}
      >
        {size && children(Math.min(size.width / REFERENCE_SIZE.width, size.height / REFERENCE_SIZE.height))}
      </View>
    </View>
  );
}
