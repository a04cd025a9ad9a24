import type { LucideIcon } from 'lucide-react-native';
import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import BluetoothSearching from 'lucide-react-native/icons/bluetooth-searching';
import Pause from 'lucide-react-native/icons/pause';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useState } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { SizedText } from '@/components/tiles/SizedText';
import { Icon } from '@/components/ui/icon';
import { listWorkoutNotices, selectNoticeSource, type WorkoutNotice } from '@/lib/activity/workoutNotices';
import { useLiveState, useRuntime } from '@/lib/hooks/useRuntime';
import { mergeClasses } from '@/lib/theme/mergeClasses';

import { ConnectionDialog } from './ConnectionDialog';
import { ConnectTreadmillLink } from './ConnectTreadmillLink';

const NOTICE_ICONS: Record<WorkoutNotice['type'], LucideIcon> = {
  writeError: TriangleAlert,
  pause: Pause,
  bluetooth: BluetoothOff,
  drop: BluetoothSearching,
  noData: TriangleAlert,
};
/** Above this text scale the title needs the icon's width. */
const MAX_ICON_TEXT_SCALE = 1.2;

interface StatusStripProps {
  textScale: number;
  className?: string;
}

function NoticeRow({ notice, textScale, className }: StatusStripProps & { notice: WorkoutNotice }): ReactElement {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <View className={mergeClasses('min-h-10 flex-row items-center bg-warning pl-4', className)}>
      <View accessible role="status" className="flex-1 flex-row items-center gap-2 py-1 pr-1">
        {textScale <= MAX_ICON_TEXT_SCALE && <Icon as={NOTICE_ICONS[notice.type]} color="warningForeground" />}
        <View className="flex-1 flex-row flex-wrap items-baseline gap-x-2">
          <SizedText fontSize={16 * textScale} className="shrink font-bold text-warning-foreground">
            {notice.title}
          </SizedText>
          <SizedText fontSize={13 * textScale} className="shrink text-warning-foreground">
            {notice.detail}
          </SizedText>
        </View>
      </View>
      {notice.deviceKinds.length > 0 && (
        <Pressable
          role="button"
          aria-label="Connection options"
          className="min-h-12 justify-center self-stretch pl-2 pr-4 active:opacity-60"
          onPress={() => setIsDialogOpen(true)}
        >
          <SizedText fontSize={14 * textScale} className="font-bold text-warning-foreground underline">
            Options
          </SizedText>
        </Pressable>
      )}
      {isDialogOpen && <ConnectionDialog notice={notice} onClose={() => setIsDialogOpen(false)} />}
    </View>
  );
}

export function StatusStrip(props: StatusStripProps): ReactElement | null {
  const connections = useStore(useRuntime().devices.connections);
  const source = useLiveState(useShallow(({ workout }) => workout && selectNoticeSource(workout)));
  const notices = source ? listWorkoutNotices(source, connections) : [];
  const hasTreadmill = connections.treadmill?.status === 'connected' || source?.droppedDevices.includes('treadmill');
  if (notices.length === 0 && hasTreadmill) return null;
  return (
    <ScrollView
      tabIndex={0}
      persistentScrollbar
      alwaysBounceVertical={false}
      className="grow-0"
      contentContainerClassName="gap-px"
    >
      {notices.map((notice) => (
        <NoticeRow key={notice.type} notice={notice} {...props} />
      ))}
      {!hasTreadmill && <ConnectTreadmillLink {...props} />}
    </ScrollView>
  );
}
