import type { ReactElement } from 'react';

import { QueryStatus } from '@/components/history/HistoryStates';
import { openWorkout } from '@/components/history/WorkoutCard';
import { ListRow, ListSection } from '@/components/ui/list';
import { Text } from '@/components/ui/text';
import { formatDay } from '@/lib/format/dates';
import { formatDuration, formatPace, joinQuantity } from '@/lib/format/quantities';
import { useBestEfforts } from '@/lib/hooks/useProgress';
import { useUnits } from '@/lib/hooks/useRuntime';
import { computeDayStartMs } from '@/lib/progress/calendar';

export function BestEffortList(): ReactElement {
  const units = useUnits();
  const query = useBestEfforts();
  if (!query.isSuccess) return <QueryStatus query={query} />;
  const { entries, isComplete } = query.data;
  return (
    <ListSection
      title="Best efforts"
      footer="Your fastest stretch within a workout, measured by the treadmill, without a pause."
    >
      {!isComplete && <ListRow label="Still checking earlier workouts" description="These times may improve." />}
      {entries.map(({ label, distanceM, effort }) => {
        if (!effort) return <ListRow key={label} label={label} value="Not yet" />;
        const duration = formatDuration(effort.durationSec);
        const pace = formatPace(distanceM / effort.durationSec, units);
        const day = formatDay(computeDayStartMs(effort), 'shortWithYear');
        return (
          <ListRow
            key={label}
            label={label}
            description={`${joinQuantity(pace)} · ${day}`}
            aria-label={`Best ${label}, ${duration.spoken}, ${pace.spoken}, ${day}`}
            onPress={() => openWorkout(effort.workoutId)}
          >
            <Text isTabular className="text-lg font-bold">
              {duration.value}
            </Text>
          </ListRow>
        );
      })}
    </ListSection>
  );
}
