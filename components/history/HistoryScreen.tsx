import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { CalendarView } from '@/components/progress/CalendarView';
import { TrendsView } from '@/components/progress/TrendsView';
import { CONTENT_WIDTH_CLASSES, Screen, ScrollContent } from '@/components/shell/Screen';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { useMeasuredSize } from '@/lib/hooks/useMeasuredSize';
import { useRecordedDayRange, useTodayMs } from '@/lib/hooks/useProgress';
import { useSystemState } from '@/lib/hooks/useRuntime';

import { EmptyHistory, QueryStatus } from './HistoryStates';
import { WorkoutsView } from './WorkoutsView';

/** The screen width that fits the title and the view selector in one row, at a font scale of 1. */
const MIN_SHARED_HEADER_WIDTH_DP = 420;

const VIEW_OPTIONS = [
  { value: 'workouts', label: 'Workouts' },
  { value: 'calendar', label: 'Calendar' },
  { value: 'trends', label: 'Trends' },
] as const;

const PROGRESS_VIEWS = {
  calendar: {
    Content: CalendarView,
    emptyState: {
      icon: CalendarDays,
      title: 'Your calendar is empty',
      description: 'Finish a workout and its day will be marked here.',
    },
  },
  trends: {
    Content: TrendsView,
    emptyState: {
      icon: ChartColumn,
      title: 'No trends yet',
      description: 'Finish a workout to see your weekly totals and best efforts.',
    },
  },
};

function ProgressView({ viewName }: { viewName: keyof typeof PROGRESS_VIEWS }): ReactElement {
  const { Content, emptyState } = PROGRESS_VIEWS[viewName];
  const query = useRecordedDayRange();
  const todayMs = useTodayMs();
  if (!query.isSuccess) return <QueryStatus query={query} />;
  if (!query.data) return <EmptyHistory {...emptyState} />;
  return (
    <Content
      firstDayMs={Math.min(query.data.firstDayMs, todayMs)}
      lastDayMs={Math.max(query.data.lastDayMs, todayMs)}
    />
  );
}

export function HistoryScreen(): ReactElement {
  const [viewName, setViewName] = useState<(typeof VIEW_OPTIONS)[number]['value']>('workouts');
  const [size, handleLayout] = useMeasuredSize();
  const fontScale = useSystemState((state) => state.fontScale);
  const isSelectorInHeader =
    size !== null && size.width > size.height && size.width >= MIN_SHARED_HEADER_WIDTH_DP * fontScale;
  const selector = (
    <SegmentedControl label="History view" options={VIEW_OPTIONS} value={viewName} onChange={setViewName} />
  );
  return (
    <View className="flex-1" onLayout={handleLayout}>
      <Screen isTab title="History" isScrollable={false} accessory={isSelectorInHeader && selector}>
        {!isSelectorInHeader && <View className={`${CONTENT_WIDTH_CLASSES} px-4 pb-1 pt-3`}>{selector}</View>}
        {viewName === 'workouts' ? (
          <WorkoutsView />
        ) : (
          <ScrollContent key={viewName}>
            <ProgressView viewName={viewName} />
          </ScrollContent>
        )}
      </Screen>
    </View>
  );
}
