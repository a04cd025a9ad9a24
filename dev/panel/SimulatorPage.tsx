import AppWindow from 'lucide-react-native/icons/app-window';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, use, useState } from 'react';
import { Pressable, ScrollView, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { AppRoot } from '@/components/shell/AppRoot';
import { Button, IconButton } from '@/components/ui/button';
import { StateMessage } from '@/components/ui/state-message';
import { Text } from '@/components/ui/text';

import type { PanelProps } from './controls';
import { DisplayPanels, SimulatorPanel } from './SimulatorPanel';

const PORTRAIT_SIZE = { width: 390, height: 844 };
const LANDSCAPE_SIZE = { width: 844, height: 390 };
/** Above any phone in landscape. */
const MIN_WIDE_WINDOW_SIZE = { width: 840, height: 520 };
const BEZEL_PX = 10;
const STAGE_PADDING_PX = 16;
const PANEL_WIDTH_PX = 380;

/** Sits in the 16 dp margin at the left of every screen, so it covers no content. */
function PanelButton({ onPress }: { onPress: () => void }): ReactElement {
  return (
    <View role="complementary" aria-label="Simulator" className="pointer-events-auto absolute left-0 top-1/2 -mt-9">
      <Pressable role="button" onPress={onPress} className="rounded-r-md bg-muted-foreground py-3 active:opacity-70">
        <Text className="text-[10px] font-semibold leading-[13px] text-background [writing-mode:vertical-lr]">
          Simulator
        </Text>
      </Pressable>
    </View>
  );
}

/** The app keeps its position in the tree at every window size, so resizing never remounts it. */
export function SimulatorPage({ simulator, tabLock }: PanelProps & { tabLock: Promise<boolean> }): ReactElement {
  const { width, height } = useWindowDimensions();
  const [isLandscape, setIsLandscape] = useState(false);
  const [isPanelOpen, setIsPanelOpen] = useState(false);
  const orientationLock = useStore(simulator.services.system.orientationLock);
  if (!use(tabLock)) {
    return (
      <View role="main" className="flex-1 bg-background">
        <StateMessage
          icon={AppWindow}
          title="Stillmile is open in another tab"
          description="The simulated phone’s database works in one tab at a time. Close the other tab, and this one takes over."
        />
      </View>
    );
  }

  const isWide = width >= MIN_WIDE_WINDOW_SIZE.width && height >= MIN_WIDE_WINDOW_SIZE.height;
  const isWindowLandscape = width > height;
  // A browser cannot rotate its window, so at phone size the app rotates inside it.
  const isRotated = orientationLock !== null && (orientationLock === 'landscape') !== isWindowLandscape;
  const rotatedStyle = { width: height, height: width, transform: [{ rotate: '90deg' }] };
  const phoneSize = (orientationLock ? orientationLock === 'landscape' : isLandscape) ? LANDSCAPE_SIZE : PORTRAIT_SIZE;
  const frameStyle = {
    maxWidth: phoneSize.width + 2 * BEZEL_PX,
    maxHeight: phoneSize.height + 2 * BEZEL_PX,
    borderWidth: BEZEL_PX,
  };
  const hasDisplayColumn = isWide && width - frameStyle.maxWidth - 2 * STAGE_PADDING_PX >= 2 * PANEL_WIDTH_PX;
  const isAppCovered = !isWide && isPanelOpen;
  return (
    <View className="flex-1 flex-row bg-muted">
      <div
        inert={isAppCovered}
        className="flex min-w-0 flex-1 items-center justify-center gap-6"
        style={{ padding: isWide ? STAGE_PADDING_PX : 0 }}
      >
        <View
          testID="phone"
          className={
            isWide ? 'h-full w-full overflow-hidden rounded-[32px] border-black ring-1 ring-input' : 'h-full w-full'
          }
          style={isWide ? frameStyle : isRotated && rotatedStyle}
        >
          <AppRoot runtime={simulator.runtime} />
        </View>
        {hasDisplayColumn && (
          <ScrollView
            role="complementary"
            aria-label="Other displays"
            className="pointer-events-auto h-full max-h-[864px] max-w-[720px] flex-1"
            contentContainerClassName="gap-6"
          >
            <DisplayPanels simulator={simulator} />
          </ScrollView>
        )}
      </div>
      {isWide || isPanelOpen ? (
        <View
          className={isWide ? 'border-l border-border' : 'absolute inset-0'}
          style={isWide ? { width: PANEL_WIDTH_PX } : undefined}
        >
          <SimulatorPanel
            simulator={simulator}
            hasDisplays={!hasDisplayColumn}
            action={
              isWide ? (
                <Button variant="outline" icon={RotateCw} label="Rotate" onPress={() => setIsLandscape(!isLandscape)} />
              ) : (
                <IconButton icon={X} label="Close simulator" onPress={() => setIsPanelOpen(false)} />
              )
            }
          />
        </View>
      ) : (
        <PanelButton onPress={() => setIsPanelOpen(true)} />
      )}
    </View>
  );
}
