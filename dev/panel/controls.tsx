import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { SwitchRow } from '@/components/ui/list';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Text } from '@/components/ui/text';

import type { Simulator } from '../simulator/Simulator';
import type { SimulatorState } from '../simulator/simulatorStore';

export interface PanelProps {
  simulator: Simulator;
}

type FieldOfType<Value> = {
  [Field in keyof SimulatorState]: SimulatorState[Field] extends Value ? Field : never;
}[keyof SimulatorState];

/** A control bound to one field of the simulator's state. */
interface FieldProps<Field> extends PanelProps {
  field: Field;
  label: string;
}

export function PanelRow({ label, children }: { label?: string; children: ReactNode }): ReactElement {
  return (
    <View className="gap-2 border-t border-border px-4 py-3">
      {label !== undefined && <Text>{label}</Text>}
      {children}
    </View>
  );
}

export function FieldSwitch({
  simulator: { store },
  field,
  ...text
}: FieldProps<FieldOfType<boolean>> & { description?: string }): ReactElement {
  const isOn = useStore(store, (state) => state[field]);
  return <SwitchRow {...text} isOn={isOn} onChange={(value) => store.setState({ [field]: value })} />;
}

export function FieldSelector<Field extends keyof SimulatorState>({
  simulator: { store },
  field,
  label,
  options,
}: FieldProps<Field> & { options: { value: SimulatorState[Field]; label: string }[] }): ReactElement {
  const value = useStore(store, (state) => state[field]);
  return (
    <PanelRow label={label}>
      <SegmentedControl
        label={label}
        options={options}
        value={value}
        onChange={(selectedValue) => store.setState({ [field]: selectedValue })}
      />
    </PanelRow>
  );
}

interface FieldSliderProps extends FieldProps<FieldOfType<number>> {
  unit: string;
  min: number;
  max: number;
  step: number;
}

export function FieldSlider({ simulator: { store }, field, label, unit, ...range }: FieldSliderProps): ReactElement {
  const value = useStore(store, (state) => state[field]);
  const valueText = `${value.toFixed(range.step < 1 ? 1 : 0)} ${unit}`;
  return (
    <View className="border-t border-border px-4 py-2">
      <View className="flex-row flex-wrap justify-between">
        <Text>{label}</Text>
        <Text variant="strong" isTabular>
          {valueText}
        </Text>
      </View>
      <input
        type="range"
        aria-label={label}
        aria-valuetext={valueText}
        className="h-7 w-full cursor-pointer accent-primary"
        {...range}
        value={value}
        onChange={({ target }) => store.setState({ [field]: target.valueAsNumber })}
      />
    </View>
  );
}
