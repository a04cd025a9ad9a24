import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/button';
import { ListRow, ListSection, SwitchRow } from '@/components/ui/list';
import { SegmentedControl } from '@/components/ui/segmented-control';

import type { PanelProps } from './controls';

const CONNECTION_OPTIONS = [
  { value: 'normal', label: 'Normal' },
  { value: 'slow', label: 'Slow' },
  { value: 'unreachable', label: 'Unreachable' },
] as const;

const OUTCOME_OPTIONS = [
  { value: 'succeed', label: 'OK' },
  { value: 'cancel', label: 'Cancel' },
  { value: 'fail', label: 'Fail' },
  { value: 'pending', label: 'Pending' },
] as const;

export function BillingPanel({ simulator }: PanelProps): ReactElement {
  const { billing } = simulator.services;
  const { saveState } = billing.state;
  const state = useStore(billing.state);
  return (
    <ListSection title="App store">
      <ListRow label="Subscription">
        {state.subscription ? (
          <Button variant="secondary" label="Expire Pro" onPress={() => billing.expireSubscription()} />
        ) : (
          <Button
            variant="secondary"
            label={state.pendingPlan ? 'Approve payment' : 'Activate Pro'}
            onPress={() => billing.activateSubscription()}
          />
        )}
      </ListRow>
      <ListRow label="Next purchase">
        <SegmentedControl
          label="Next purchase"
          options={OUTCOME_OPTIONS}
          value={state.purchaseOutcome}
          onChange={(purchaseOutcome) => saveState({ purchaseOutcome })}
        />
      </ListRow>
      <ListRow label="Store connection">
        <SegmentedControl
          label="Store connection"
          options={CONNECTION_OPTIONS}
          value={state.connection}
          onChange={(connection) => saveState({ connection })}
        />
      </ListRow>
      <SwitchRow
        label="Eligible for the trial"
        isOn={state.isTrialEligible}
        onChange={(isTrialEligible) => saveState({ isTrialEligible })}
      />
    </ListSection>
  );
}
