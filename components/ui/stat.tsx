import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MISSING_VALUE, type Quantity } from '@/lib/format/quantities';
import { useMeasuredSize } from '@/lib/hooks/useMeasuredSize';
import { useSystemState } from '@/lib/hooks/useRuntime';
import { estimateValueWidthEm } from '@/lib/layouts/tileText';

import { Text } from './text';

const SIZES = {
  default: { className: 'text-lg font-bold', fontSize: 18, minColumnWidthDp: 80 },
  large: { className: 'text-2xl font-bold', fontSize: 24, minColumnWidthDp: 96 },
};
const MAX_COLUMN_COUNT = 3;
const COLUMN_GAP_DP = 8;
const UNIT_CHARACTER_WIDTH_DP = 9;
/** In a card on a typical phone. Applies until the first layout. */
const INITIAL_WIDTH_DP = 332;

interface StatGridProps {
  stats: { label: string; quantity: Quantity }[];
  size?: 'default' | 'large';
}

/** The width that the widest value needs at a font scale of 1. */
function estimateColumnWidthDp({ stats, size }: Required<StatGridProps>): number {
  const { fontSize, minColumnWidthDp } = SIZES[size];
  const widthsDp = stats.map(
    ({ quantity: { value, unit } }) =>
      estimateValueWidthEm(value) * fontSize + unit.length * UNIT_CHARACTER_WIDTH_DP + COLUMN_GAP_DP,
  );
  return Math.max(minColumnWidthDp, ...widthsDp);
}

/** Three labelled values a row, or fewer when they need the room. */
export function StatGrid({ stats, size = 'default' }: StatGridProps): ReactElement {
  const [gridSize, handleLayout] = useMeasuredSize();
  const columnWidthDp = estimateColumnWidthDp({ stats, size }) * useSystemState(({ fontScale }) => fontScale);
  const fittingCount = Math.floor((gridSize?.width ?? INITIAL_WIDTH_DP) / columnWidthDp);
  const columnCount = Math.max(1, Math.min(MAX_COLUMN_COUNT, fittingCount));
  return (
    <View className="-mr-2 flex-row flex-wrap gap-y-3" onLayout={handleLayout}>
      {stats.map(({ label, quantity: { value, unit, spoken } }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label} ${spoken}`}
          className="max-w-full pr-2"
          style={{ minWidth: `${Math.floor(100 / columnCount)}%` }}
        >
          <Text isTabular className={SIZES[size].className}>
            {value}
            {value !== MISSING_VALUE && unit !== '' && (
              <Text variant="caption" className="font-normal">{` ${unit}`}</Text>
            )}
          </Text>
          <Text variant="caption">{label}</Text>
        </View>
      ))}
    </View>
  );
}
