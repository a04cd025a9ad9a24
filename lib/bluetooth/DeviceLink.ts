import type { Clock } from '@/lib/services/Clock';

import type { BleConnection, BleTransport } from './BleTransport';

/** After a drop the first attempt is immediate. These delays follow failed attempts, and the last one repeats. */
const RECONNECT_DELAYS_MS = [1000, 2000, 4000, 5000];
/** A connection that drops sooner, with no packet, is a failed attempt; an immediate retry would loop. */
const MIN_CONNECTION_MS = 5000;

interface LinkListener {
  onConnect(connection: BleConnection): void;
  onDrop(): void;
}

interface Attempt {
  connectedMs: number;
  hasPacket: boolean;
}

/** Keeps one device connected, with at most one request at a time. It uses no timer, since phones suspend them. */
export class DeviceLink {
  /** The pending request or open connection; callbacks of any other are stale. */
  private attempt: Attempt | null = null;
  private failureCount = 0;
  private nextAttemptMs = -Infinity;
  private disconnectedMs: number | null;

  constructor(
    readonly deviceId: string,
    private readonly transport: BleTransport,
    private readonly clock: Clock,
    private readonly listener: LinkListener,
  ) {
    this.disconnectedMs = clock.getMonotonicMs();
  }

  /** Makes the connection attempt that is due, if any. */
  advanceClock(): void {
    if (this.attempt || this.clock.getMonotonicMs() < this.nextAttemptMs) return;
    const attempt = (this.attempt = { connectedMs: Infinity, hasPacket: false });
    this.transport
      .connectDevice(this.deviceId, () => this.handleDrop(attempt))
      .then(
        (connection) => this.handleConnection(attempt, connection),
        () => this.handleFailure(attempt),
      );
  }

  /** The time since the link was opened or last dropped, and 0 while it is connected. */
  getDowntimeMs(): number {
    return this.disconnectedMs === null ? 0 : this.clock.getMonotonicMs() - this.disconnectedMs;
  }

  /** Ends the open connection as a failed attempt. */
  rejectConnection(): void {
    if (!this.attempt) return;
    this.disconnectedMs = this.clock.getMonotonicMs();
    this.transport.disconnectDevice(this.deviceId);
    this.handleFailure(this.attempt);
  }

  closeLink(): void {
    if (this.attempt) this.transport.disconnectDevice(this.deviceId);
    this.attempt = null;
  }

  private handleConnection(attempt: Attempt, connection: BleConnection): void {
    if (this.attempt !== attempt) return;
    attempt.connectedMs = this.clock.getMonotonicMs();
    this.disconnectedMs = null;
    const monitorCharacteristic: BleConnection['monitorCharacteristic'] = (characteristicId, onPacket, isRequired) => {
      const handlePacket = (bytes: Uint8Array): void => {
        attempt.hasPacket = true;
        if (this.attempt === attempt) onPacket(bytes);
      };
      connection.monitorCharacteristic(characteristicId, handlePacket, isRequired);
    };
    this.listener.onConnect({ ...connection, monitorCharacteristic });
  }

  private handleDrop(attempt: Attempt): void {
    if (this.attempt !== attempt) return;
    this.disconnectedMs = this.clock.getMonotonicMs();
    if (attempt.hasPacket || this.disconnectedMs - attempt.connectedMs >= MIN_CONNECTION_MS) this.failureCount = 0;
    else this.handleFailure(attempt);
    this.attempt = null;
    this.listener.onDrop();
  }

  private handleFailure(attempt: Attempt): void {
    if (this.attempt !== attempt) return;
    this.attempt = null;
    const delayMs = RECONNECT_DELAYS_MS[Math.min(this.failureCount, RECONNECT_DELAYS_MS.length - 1)];
    this.nextAttemptMs = this.clock.getMonotonicMs() + delayMs;
    this.failureCount += 1;
  }
}
