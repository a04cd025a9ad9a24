import { CAPABILITIES, type Capability, type TreadmillReading } from './types';

/** Some treadmills alternate record layouts, so one record does not show that a field is missing. */
const OBSERVATION_MS = 5000;

const READING_KEYS: Record<Capability, keyof TreadmillReading> = {
  speed: 'speedMps',
  distance: 'distanceM',
  incline: 'inclinePct',
  energy: 'kcal',
};

/** Detects a treadmill's capabilities during one connection. The fields of its records override its feature bits. */
export class CapabilityTracker {
  private readonly observed = new Set<Capability>(['speed']);
  private firstRecordMs: number | null = null;

  /** `capabilities` are those stored from the previous connection. */
  constructor(
    private capabilities: Capability[],
    private readonly onChange: (capabilities: Capability[]) => void,
  ) {}

  applyFeatures(features: Capability[]): void {
    if (this.capabilities.length === 0 && features.length > 0) this.updateCapabilities(features);
  }

  applyRecord(reading: TreadmillReading, nowMs: number): void {
    this.firstRecordMs ??= nowMs;
    for (const capability of CAPABILITIES) if (reading[READING_KEYS[capability]] != null) this.observed.add(capability);
    if (nowMs - this.firstRecordMs >= OBSERVATION_MS) this.updateCapabilities([]);
    else if (this.capabilities.length > 0) this.updateCapabilities(this.capabilities);
  }

  private updateCapabilities(assumed: Capability[]): void {
    const capabilities = CAPABILITIES.filter(
      (capability) => this.observed.has(capability) || assumed.includes(capability),
    );
    if (capabilities.join() === this.capabilities.join()) return;
    this.capabilities = capabilities;
    this.onChange(capabilities);
  }
}
