import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { MISSING_VALUE } from '@/lib/format/quantities';
import { useLiveState, useUnits } from '@/lib/hooks/useRuntime';
import type { PlacedTile } from '@/lib/layouts/placeTiles';
import { fitValueFontSize, VALUE_LINE_HEIGHT_EM } from '@/lib/layouts/tileText';
import { formatMetric } from '@/lib/metrics/metrics';

import { SizedText } from './SizedText';

const NO_BREAK_SPACE = '\u00A0';

/** Subscribes to its own formatted value, so it renders only when that text changes. */
export function MetricTile({ tile, scale }: { tile: PlacedTile; scale: number }): ReactElement {
  const units = useUnits();
  const { label, value, unit, spoken } = useLiveState(useShallow((state) => formatMetric(tile.metric, state, units)));
  const captionProps = { fontSize: tile.captionFontSize * scale, numberOfLines: 1, className: 'text-muted-foreground' };
  return (
    <View
      accessible
      role="group"
      aria-label={spoken}
      className="absolute items-center justify-center border-border bg-card"
      style={{
        left: tile.left * scale,
        top: tile.top * scale,
        width: tile.width * scale,
        height: tile.height * scale,
        borderRadius: 8 * scale,
        borderWidth: Math.max(1, scale),
      }}
    >
      <SizedText {...captionProps}>{tile.isUnitInline && unit ? `${label} · ${unit}` : label}</SizedText>
      <SizedText
        numberOfLines={1}
        fontSize={fitValueFontSize(value, tile.width, tile.valueFontSize) * scale}
        lineHeight={tile.valueFontSize * VALUE_LINE_HEIGHT_EM * scale}
        className={value === MISSING_VALUE ? 'text-muted-foreground' : 'font-bold'}
      >
        {value}
      </SizedText>
      {/* An empty unit keeps its line, so that the values of a row share a baseline. */}
      {!tile.isUnitInline && <SizedText {...captionProps}>{unit || NO_BREAK_SPACE}</SizedText>}
    </View>
  );
}
