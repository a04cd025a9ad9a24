import type { Simulator } from '../simulator/Simulator';

export function TvPanel(props: { simulator: Simulator }): null {
  return null;
}
