import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

export function Wordmark({ fontSize = 22 }: { fontSize?: number }): ReactElement {
  return (
    <View className="flex-row items-center">
      <Text
        allowFontScaling={false}
        className="pr-0.5 font-extrabold italic text-accent-text"
        style={{ fontSize, lineHeight: fontSize * 1.3 }}
      >
        Stillmile
      </Text>
      <Icon as={ChevronsRight} color="warning" size={fontSize} />
    </View>
  );
}
