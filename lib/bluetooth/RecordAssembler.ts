import type { TreadmillPacket } from './parseTreadmillData';
import type { TreadmillReading } from './types';

/** Treadmills send about one record a second, so an older fragment belongs to an earlier record. */
const FRAGMENT_TIMEOUT_MS = 2000;

/** Merges the More Data fragments of one connection into whole records. */
export class RecordAssembler {
  private partial: { reading: TreadmillReading; startMs: number } | null = null;
  /** A field was repeated with no last fragment in between. Until one comes, each fragment counts as a record. */
  private isUnterminated = false;

  /** Returns the record that `packet` completes, if any. */
  addPacket({ reading, hasMoreData }: TreadmillPacket, nowMs: number): TreadmillReading | null {
    const hasRepeatedField = Object.keys(this.partial?.reading ?? {}).some((key) => key in reading);
    this.isUnterminated = hasMoreData && (this.isUnterminated || hasRepeatedField);
    const partial = this.partial && nowMs - this.partial.startMs <= FRAGMENT_TIMEOUT_MS ? this.partial : null;
    const merged = { ...partial?.reading, ...reading };
    this.partial = null;
    if (Object.keys(merged).length === 0) return null;
    if (!hasMoreData || this.isUnterminated) return merged;
    this.partial = { reading: merged, startMs: partial?.startMs ?? nowMs };
    return null;
  }
}
