export function ExportSection(props: { workoutId: string }): null {
  return null;
}
