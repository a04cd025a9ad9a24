export function TvButton(): null {
  return null;
}
