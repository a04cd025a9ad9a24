import type { ReactElement } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { formatMetric } from '@/lib/activity/metrics';
import { MISSING_VALUE } from '@/lib/format/quantities';
import { useLiveState, useUnits } from '@/lib/hooks/useRuntime';
import { fitValueFontSize, VALUE_LINE_HEIGHT_EM } from '@/lib/layouts/tileText';

import { SizedText } from './SizedText';
import { TileFrame, type TileProps } from './TileFrame';

const NO_BREAK_SPACE = '\u00A0';

/** Subscribes to its own formatted value, so it renders only when that text changes. */
export function MetricTile({ tile, scale }: TileProps): ReactElement {
  const units = useUnits();
  const { label, value, unit, spoken } = useLiveState(useShallow((state) => formatMetric(tile.metric, state, units)));
  const captionProps = { fontSize: tile.captionFontSize * scale, numberOfLines: 1, className: 'text-muted-foreground' };
  return (
    <TileFrame accessible role="group" aria-label={spoken} tile={tile} scale={scale}>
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
    </TileFrame>
  );
}
