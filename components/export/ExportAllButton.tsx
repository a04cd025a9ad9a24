export function ExportAllButton(): null {
  return null;
}
