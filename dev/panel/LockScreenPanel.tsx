import type { Simulator } from '../simulator/Simulator';

export function LockScreenPanel(props: { simulator: Simulator }): null {
  return null;
}
