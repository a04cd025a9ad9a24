import type { TimedValue } from './counter';

export const VALUE_EXPIRY_MS = 5000;

/** Sensor fields, each of which reads null 5 seconds after its last packet. */
export class ExpiringValues<Field extends string> {
  private values: Partial<Record<Field, TimedValue | null>> = {};

  /** Updates only the fields that `values` holds. */
  setValues(values: Partial<Record<Field, number | null>>, nowMs: number): void {
    for (const field in values) {
      const value: number | null | undefined = values[field];
      if (value !== undefined) this.values[field] = value === null ? null : { value, timeMs: nowMs };
    }
  }

  getTimedValue(field: Field, nowMs: number): TimedValue | null {
    const timedValue = this.values[field];
    return timedValue && nowMs - timedValue.timeMs <= VALUE_EXPIRY_MS ? timedValue : null;
  }

  getValue(field: Field, nowMs: number): number | null {
    return this.getTimedValue(field, nowMs)?.value ?? null;
  }

  clearValues(): void {
    this.values = {};
  }
}
