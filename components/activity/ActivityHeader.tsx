import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { BackButton } from '@/components/shell/Header';
import { SizedText } from '@/components/tiles/SizedText';
import { TvButton } from '@/components/tv/TvButton';
import { IconButton } from '@/components/ui/button';
import { fitTitleFontSize } from '@/lib/layouts/activityLayout';
import { mergeClasses } from '@/lib/theme/mergeClasses';

import { RotateButton } from './RotateButton';
import type { LayoutSelection } from './useLayoutSelection';

interface ActivityHeaderProps {
  selection: LayoutSelection;
  textScale: number;
  maxTitleWidth: number;
  /** Content that shares the row in landscape, where height is short. */
  children: ReactNode;
}

export function ActivityHeader({ selection, textScale, maxTitleWidth, children }: ActivityHeaderProps): ReactElement {
  const { layout, layoutIndex, layoutCount, moveSelection } = selection;
  const fontSize = (children ? 14 : 18) * textScale;
  const titleFontSize = fitTitleFontSize(layout.name, maxTitleWidth, fontSize);
  return (
    <View className={mergeClasses('flex-row items-center px-1', !children && 'min-h-[60px] border-b border-border')}>
      <BackButton label="Minimise workout" icon={ChevronDown} />
      <RotateButton isLandscape={Boolean(children)} />
      {children && <View className="flex-1 py-1 pr-2">{children}</View>}
      <View className={mergeClasses('flex-row items-center justify-center', !children && 'flex-1')}>
        <View
          className="shrink py-1"
          style={{ minWidth: Math.min(fontSize * 4.5, maxTitleWidth), maxWidth: maxTitleWidth }}
        >
          <SizedText role="heading" aria-level={1} fontSize={titleFontSize} className="text-center font-semibold">
            {layout.name}
          </SizedText>
          <SizedText fontSize={Math.min(12 * textScale, titleFontSize)} className="text-center">
            {`${layoutIndex + 1} of ${layoutCount}`}
          </SizedText>
        </View>
        <IconButton label="Next screen" icon={ChevronRight} onPress={() => moveSelection(1)} />
      </View>
      <View className="min-w-12">
        <TvButton />
      </View>
    </View>
  );
}
