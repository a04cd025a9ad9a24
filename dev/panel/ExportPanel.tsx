import type { Simulator } from '../simulator/Simulator';

export function ExportPanel(props: { simulator: Simulator }): null {
  return null;
}
