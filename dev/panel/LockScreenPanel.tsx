export function LockScreenPanel(): null {
  return null;
}
