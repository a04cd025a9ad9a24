export function AnimatedBackground(): null {
  return null;
}
