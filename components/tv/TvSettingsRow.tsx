export function TvSettingsRow(): null {
  return null;
}
