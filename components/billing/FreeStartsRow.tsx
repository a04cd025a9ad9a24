export function FreeStartsRow(): null {
  return null;
}
