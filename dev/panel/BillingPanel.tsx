import type { Simulator } from '../simulator/Simulator';

export function BillingPanel(props: { simulator: Simulator }): null {
  return null;
}
