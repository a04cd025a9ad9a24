import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/button';

interface ItemActionsProps {
  itemName: string;
  index: number;
  itemCount: number;
  onMove: (offset: 1 | -1) => void;
  /** Absent while the item cannot be deleted. */
  onDelete?: () => void;
}

/** Reorders or deletes one layout or tile. */
export function ItemActions({ itemName, index, itemCount, onMove, onDelete }: ItemActionsProps): ReactElement {
  return (
    <View className="ml-auto flex-row">
      <IconButton
        label={`Move ${itemName} up`}
        icon={ArrowUp}
        color="mutedForeground"
        disabled={index === 0}
        onPress={() => onMove(-1)}
      />
      <IconButton
        label={`Move ${itemName} down`}
        icon={ArrowDown}
        color="mutedForeground"
        disabled={index === itemCount - 1}
        onPress={() => onMove(1)}
      />
      <IconButton
        label={`Delete ${itemName}`}
        icon={Trash}
        color="mutedForeground"
        disabled={!onDelete}
        onPress={onDelete}
      />
    </View>
  );
}
