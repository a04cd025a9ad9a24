import type { Clock } from '@/lib/services/Clock';

import type { BleConnection, BleTransport } from './BleTransport';

/** After a drop the first attempt is immediate. These delays follow rejections, and the last one repeats. */
const RECONNECT_DELAYS_MS = [1000, 2000, 4000, 5000];

interface LinkListener {
  onConnect(connection: BleConnection): void;
  onDrop(): void;
}

/** Keeps one device connected, with at most one request at a time. It uses no timer, since phones suspend them. */
export class DeviceLink {
  /** Identifies the pending request or open connection; callbacks of any other are stale. */
  private attempt: object | null = null;
  private rejectionCount = 0;
  private nextAttemptMs = -Infinity;

  constructor(
    readonly deviceId: string,
    private readonly transport: BleTransport,
    private readonly clock: Clock,
    private readonly listener: LinkListener,
  ) {}

  /** Makes the connection attempt that is due, if any. */
  advanceClock(): void {
    if (this.attempt || this.clock.getMonotonicMs() < this.nextAttemptMs) return;
    const attempt = (this.attempt = {});
    const handleDrop = (): void => {
      if (this.attempt !== attempt) return;
      this.attempt = null;
      this.listener.onDrop();
    };
    this.transport.connectDevice(this.deviceId, handleDrop).then(
      (connection) => {
        if (this.attempt !== attempt) return;
        this.rejectionCount = 0;
        this.listener.onConnect(connection);
      },
      () => {
        if (this.attempt !== attempt) return;
        this.attempt = null;
        this.nextAttemptMs =
          this.clock.getMonotonicMs() +
          RECONNECT_DELAYS_MS[Math.min(this.rejectionCount, RECONNECT_DELAYS_MS.length - 1)];
        this.rejectionCount += 1;
      },
    );
  }

  closeLink(): void {
    if (this.attempt) this.transport.disconnectDevice(this.deviceId);
    this.attempt = null;
  }
}
