import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { CalendarView } from '@/components/progress/CalendarView';
import { TrendsView } from '@/components/progress/TrendsView';
import { CONTENT_WIDTH_CLASSES, Screen, ScrollContent } from '@/components/shell/Screen';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { useRecordedDayRange, useTodayMs } from '@/lib/hooks/useProgress';

import { EmptyHistory, QueryStatus } from './HistoryStates';
import { WorkoutsView } from './WorkoutsView';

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
  return (
    <Screen isTab title="History" isScrollable={false}>
      <View className={`${CONTENT_WIDTH_CLASSES} px-4 pb-1 pt-3`}>
        <SegmentedControl label="History view" options={VIEW_OPTIONS} value={viewName} onChange={setViewName} />
      </View>
      {viewName === 'workouts' ? (
        <WorkoutsView />
      ) : (
        <ScrollContent key={viewName}>
          <ProgressView viewName={viewName} />
        </ScrollContent>
      )}
    </Screen>
  );
}
