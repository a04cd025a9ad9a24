import { encodeTreadmillData } from '@/dev/encodePackets';
import type { SeededRandom } from '@/dev/SeededRandom';
import type { TreadmillReading } from '@/lib/bluetooth/types';

export const MAX_SPEED_MPS = 6;
export const KCAL_PER_METER = 0.07;

const VENDOR_STEP_PACKET = Uint8Array.of(0x01, 0x20, 0x10, 0, 0);

export interface TreadmillProfile {
  counters: 'working' | 'absent' | 'stalledAtZero';
  resolutionM: number;
  hasElapsedTime: boolean;
  whenStopped: 'holds' | 'readsZero' | 'resets' | 'silent' | 'staleSpeed';
  framing: 'single' | 'split' | 'vendorPacket' | 'alternating';
}

function drawProfile(random: SeededRandom): TreadmillProfile {
  const counters = random.drawElement(['working', 'working', 'working', 'absent', 'stalledAtZero'] as const);
  const whenStopped = random.drawElement(['holds', 'readsZero', 'resets', 'silent', 'staleSpeed'] as const);
  return {
    counters,
    whenStopped,
    resolutionM: counters === 'working' ? random.drawElement([1, 1, 1, 10, 100, 161]) : 1,
    // Without an elapsed time, no packet tells a stale speed from a real one, or a hidden total from a step.
    hasElapsedTime: whenStopped === 'staleSpeed' || whenStopped === 'readsZero' || random.drawBoolean(0.8),
    framing: random.drawElement(['single', 'split', 'vendorPacket', 'alternating'] as const),
  };
}

/** A belt whose true distance is known, behind a console with the faults of real treadmills. */
export class FaultyTreadmill {
  readonly profile: TreadmillProfile;
  speedMps = 3;
  beltM = 0;
  resetCount = 0;
  private consoleM: number;
  private elapsedSec: number;

  constructor(private readonly random: SeededRandom) {
    this.profile = drawProfile(random);
    this.elapsedSec = random.drawBoolean() ? random.drawInteger(100, 3000) : 0;
    this.consoleM = this.elapsedSec * this.speedMps;
  }

  setSpeed(speedMps: number): void {
    if (speedMps === 0 && this.speedMps > 0 && this.profile.whenStopped === 'resets') {
      [this.consoleM, this.elapsedSec] = [0, 0];
      this.resetCount += 1;
    }
    this.speedMps = speedMps;
  }

  advanceBelt(durationSec: number): void {
    this.beltM += this.speedMps * durationSec;
    this.consoleM += this.speedMps * durationSec;
    if (this.speedMps > 0) this.elapsedSec += durationSec;
  }

  /** The packets of one intact record. */
  createPackets(): Uint8Array[] {
    const { framing, whenStopped } = this.profile;
    if (this.speedMps === 0 && whenStopped === 'silent') return [];
    const reading = this.readConsole();
    const { distanceM, inclinePct, ...lastFragment } = reading;
    if (framing === 'split') return [{ distanceM, inclinePct }, lastFragment].map(encodeTreadmillData);
    if (framing === 'alternating') return [{ speedMps: reading.speedMps }, reading].map(encodeTreadmillData);
    return [encodeTreadmillData(reading), ...(framing === 'vendorPacket' ? [VENDOR_STEP_PACKET] : [])];
  }

  createFaultyPacket(): Uint8Array {
    const reading = this.readConsole();
    const packet = encodeTreadmillData(reading);
    const { distanceM, kcal } = reading;
    const faults: Uint8Array[] = [
      packet.slice(0, this.random.drawInteger(0, packet.length)),
      Uint8Array.of(...packet, 0xff, 0xff),
      Uint8Array.of(0xff, 0xff, 0xff),
    ];
    if (distanceM && kcal) {
      const spike = { distanceM: distanceM + 1_000_000, kcal: kcal + 50_000 };
      const dip = { distanceM: Math.ceil(distanceM * 0.8), kcal: Math.ceil(kcal * 0.8) };
      faults.push(
        ...[spike, dip, { distanceM: 0, kcal: 0 }].map((fault) => encodeTreadmillData({ ...reading, ...fault })),
      );
    }
    return this.random.drawElement(faults);
  }

  private readConsole(): TreadmillReading {
    const { counters, resolutionM, hasElapsedTime, whenStopped } = this.profile;
    const isStopped = this.speedMps === 0;
    const readsZero = isStopped && whenStopped === 'readsZero';
    const consoleM = readsZero || counters === 'stalledAtZero' ? 0 : this.consoleM;
    return {
      speedMps: isStopped && whenStopped === 'staleSpeed' ? 2 : this.speedMps,
      inclinePct: 2,
      ...(hasElapsedTime && { elapsedSec: readsZero ? 0 : Math.floor(this.elapsedSec) }),
      ...(counters !== 'absent' && {
        distanceM: Math.floor(consoleM / resolutionM) * resolutionM,
        kcal: Math.floor(consoleM * KCAL_PER_METER),
      }),
    };
  }
}
