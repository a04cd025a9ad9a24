export function TvPanel(): null {
  return null;
}
