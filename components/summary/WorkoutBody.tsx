import type { ReactElement } from 'react';

import { CorrectionSection } from '@/components/corrections/CorrectionSection';
import { ExportSection } from '@/components/export/ExportSection';
import { formatWorkoutStats } from '@/components/history/formatWorkoutStats';
import { NewBestEfforts } from '@/components/progress/NewBestEfforts';
import { Card } from '@/components/ui/card';
import { StatGrid } from '@/components/ui/stat';
import { useUnits } from '@/lib/hooks/useRuntime';
import type { Lap, Workout } from '@/lib/workout/types';

import { ChartCard } from './ChartCard';
import { LapsCard } from './LapsCard';
import { WorkoutTitle } from './WorkoutTitle';
import { ZoneTimeCard } from './ZoneTimeCard';

export function WorkoutBody({ workout, laps }: { workout: Workout; laps: Lap[] }): ReactElement {
  const stats = formatWorkoutStats(workout, useUnits());
  return (
    <>
      <WorkoutTitle workout={workout} />
      <Card>
        <StatGrid size="large" stats={Object.values(stats)} />
      </Card>
      <NewBestEfforts workout={workout} />
      <CorrectionSection workout={workout} />
      <ChartCard workout={workout} />
      <ZoneTimeCard workout={workout} />
      <LapsCard workout={workout} laps={laps} />
      <ExportSection workoutId={workout.id} />
    </>
  );
}
