import { type ReactElement, useMemo, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Text } from '@/components/ui/text';
import {
  formatCount,
  formatDistance,
  formatDuration,
  formatHeartRate,
  formatPace,
  joinQuantity,
  type Quantity,
} from '@/lib/format/quantities';
import type { Units } from '@/lib/format/units';
import { useSystemState, useUnits } from '@/lib/hooks/useRuntime';
import { useWorkoutData } from '@/lib/hooks/useWorkouts';
import { computeLapTables, type LapKind, type LapTable, selectInitialLapKind } from '@/lib/workout/lapTables';
import { hasDistance } from '@/lib/workout/totals';
import type { Lap, Workout } from '@/lib/workout/types';

import { SectionCard } from './SectionCard';

const INITIAL_LAP_COUNT = 12;
const LAP_PAGE_SIZE = 100;
const MAX_TABLE_FONT_SCALE = 1.15;
const ROW_LABELS: Record<LapKind, string> = { lap: 'Lap', split: 'Split', interval: 'Interval' };
const SPLIT_CAPTIONS: Record<Units, string> = { km: 'Per kilometre', mi: 'Per mile' };

interface LapCell {
  label: string;
  quantity: Quantity;
}

/** Omits the columns that the workout has no sensor for. */
function formatLapCells(lap: Lap, workout: Workout, units: Units): LapCell[] {
  return [
    hasDistance(workout) && { label: 'Distance', quantity: formatDistance(lap.distanceM, units) },
    { label: 'Time', quantity: formatDuration(lap.durationSec) },
    hasDistance(workout) && { label: 'Pace', quantity: formatPace(lap.avgSpeedMps, units) },
    workout.avgHr !== null && { label: 'Avg HR', quantity: formatHeartRate(lap.avgHr) },
  ].filter((cell) => cell !== false);
}

function TableHeader({ cells }: { cells: LapCell[] }): ReactElement {
  return (
    <View aria-hidden className="flex-row pb-2">
      <Text variant="caption" className="min-w-7">
        #
      </Text>
      {cells.map(({ label, quantity }) => (
        <Text key={label} variant="caption" className="flex-1 text-right">
          {`${label}\n${quantity.unit}`}
        </Text>
      ))}
    </View>
  );
}

function LapRow({
  rowLabel,
  lapNumber,
  cells,
  isTable,
}: {
  rowLabel: string;
  lapNumber: number;
  cells: LapCell[];
  isTable: boolean;
}): ReactElement {
  return (
    <View
      accessible
      role="group"
      aria-label={[`${rowLabel} ${lapNumber}`, ...cells.map(({ quantity }) => quantity.spoken)].join(', ')}
      className={`flex-row border-t border-border py-2 ${isTable ? '' : 'flex-wrap gap-x-4'}`}
    >
      <Text isTabular className={`text-sm font-semibold ${isTable ? 'min-w-7' : 'w-full'}`}>
        {isTable ? lapNumber : `${rowLabel} ${lapNumber}`}
      </Text>
      {cells.map(({ label, quantity }) => (
        <Text key={label} isTabular className={`text-sm ${isTable ? 'flex-1 text-right' : ''}`}>
          {isTable ? quantity.value : joinQuantity(quantity)}
        </Text>
      ))}
    </View>
  );
}

function LapRows({ workout, table: { kind, laps } }: { workout: Workout; table: LapTable }): ReactElement {
  const units = useUnits();
  const isTable = useSystemState(({ fontScale }) => fontScale <= MAX_TABLE_FONT_SCALE);
  const [visibleCount, setVisibleCount] = useState(INITIAL_LAP_COUNT);
  const nextPageCount = Math.min(laps.length - visibleCount, LAP_PAGE_SIZE);
  return (
    <>
      <View className="-mb-2">
        {isTable && <TableHeader cells={formatLapCells(laps[0], workout, units)} />}
        {laps.slice(0, visibleCount).map((lap) => (
          <LapRow
            key={lap.index}
            rowLabel={ROW_LABELS[kind]}
            lapNumber={lap.index + 1}
            cells={formatLapCells(lap, workout, units)}
            isTable={isTable}
          />
        ))}
      </View>
      {nextPageCount > 0 && (
        <Button
          variant="secondary"
          label={`Show ${formatCount(nextPageCount, `more ${kind}`)}`}
          onPress={() => setVisibleCount(visibleCount + nextPageCount)}
        />
      )}
    </>
  );
}

/** Shows the stored `laps` at once. Splits and intervals join them when the samples have loaded. */
export function LapsCard({ workout, laps }: { workout: Workout; laps: Lap[] }): ReactElement | null {
  const units = useUnits();
  const { data, isError } = useWorkoutData(workout.id);
  const [selectedKind, setSelectedKind] = useState<LapKind | null>(null);
  const tables = useMemo<LapTable[]>(
    () => (data && !isError ? computeLapTables(data, units) : [{ kind: 'lap', laps }]),
    [data, isError, units, laps],
  );
  const table = tables.find(({ kind }) => kind === (selectedKind ?? selectInitialLapKind(workout, units))) ?? tables[0];
  if (table.laps.length === 0) return null;
  return (
    <SectionCard
      title={`${ROW_LABELS[table.kind]}s`}
      caption={table.kind === 'split' ? SPLIT_CAPTIONS[units] : formatCount(table.laps.length, table.kind)}
    >
      {tables.length > 1 && (
        <SegmentedControl
          label="Divide the workout into"
          options={tables.map(({ kind }) => ({ value: kind, label: `${ROW_LABELS[kind]}s` }))}
          value={table.kind}
          onChange={setSelectedKind}
        />
      )}
      <LapRows key={table.kind} workout={workout} table={table} />
    </SectionCard>
  );
}
