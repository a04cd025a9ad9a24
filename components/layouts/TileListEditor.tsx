import Check from 'lucide-react-native/icons/check';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Dialog } from '@/components/ui/dialog';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Heading, Text } from '@/components/ui/text';
import { METRIC_IDS, type MetricId, METRICS } from '@/lib/activity/metrics';
import { useSystemState } from '@/lib/hooks/useRuntime';
import { appendTile, moveItem, setTileMetric } from '@/lib/layouts/editLayouts';
import { type Tile, TILE_COUNT_LIMITS, type TileSize } from '@/lib/layouts/screenLayout';

import { ItemActions } from './ItemActions';

const SIZE_OPTIONS: { value: TileSize; label: string }[] = [
  { value: 's', label: 'Small' },
  { value: 'm', label: 'Medium' },
  { value: 'l', label: 'Large' },
];

interface MetricDialogProps {
  selectedMetric: MetricId;
  onSelect: (metric: MetricId) => void;
  onClose: () => void;
}

function MetricDialog({ selectedMetric, onSelect, onClose }: MetricDialogProps): ReactElement {
  const fontScale = useSystemState((state) => state.fontScale);
  return (
    <Dialog title="Show on this tile" description="If another tile shows it already, the two swap." onClose={onClose}>
      <View role="radiogroup" aria-label="Metric" className="flex-row flex-wrap gap-2">
        {METRIC_IDS.map((metric) => (
          <Button
            key={metric}
            role="radio"
            aria-checked={metric === selectedMetric}
            className="grow px-2"
            style={{ flexBasis: 116 * fontScale }}
            variant={metric === selectedMetric ? 'primary' : 'secondary'}
            icon={metric === selectedMetric ? Check : undefined}
            label={METRICS[metric].label}
            onPress={() => {
              onSelect(metric);
              onClose();
            }}
          />
        ))}
      </View>
      <Button variant="outline" label="Cancel" onPress={onClose} />
    </Dialog>
  );
}

export function TileListEditor({
  tiles,
  onChange,
}: {
  tiles: Tile[];
  onChange: (tiles: Tile[]) => void;
}): ReactElement {
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const { min, max } = TILE_COUNT_LIMITS;
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Heading variant="strong">{`${tiles.length} tiles`}</Heading>
        <Text variant="muted">{`A screen has ${min} to ${max}`}</Text>
      </View>
      {tiles.map((tile, index) => {
        const { label } = METRICS[tile.metric];
        return (
          <Card key={tile.metric} className="gap-1 px-3 pb-3 pt-1">
            <View className="-mr-2 flex-row flex-wrap items-center">
              <Button
                variant="link"
                className="flex-row-reverse gap-1 pl-1"
                icon={ChevronsUpDown}
                label={label}
                aria-label={`Change ${label}`}
                onPress={() => setEditedIndex(index)}
              />
              <ItemActions
                itemName={label}
                index={index}
                itemCount={tiles.length}
                onMove={(offset) => onChange(moveItem(tiles, index, offset))}
                onDelete={tiles.length > min ? () => onChange(tiles.filter((other) => other !== tile)) : undefined}
              />
            </View>
            <SegmentedControl
              label={`${label} size`}
              options={SIZE_OPTIONS}
              value={tile.size}
              onChange={(size) => onChange(tiles.map((other) => (other === tile ? { ...tile, size } : other)))}
            />
          </Card>
        );
      })}
      {tiles.length < max && (
        <Button variant="outline" icon={Plus} label="Add a tile" onPress={() => onChange(appendTile(tiles))} />
      )}
      {editedIndex !== null && (
        <MetricDialog
          selectedMetric={tiles[editedIndex].metric}
          onSelect={(metric) => onChange(setTileMetric(tiles, editedIndex, metric))}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </View>
  );
}
