export function RunningWorkoutBar(): null {
  return null;
}
