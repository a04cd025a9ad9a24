import { Recorder, type RecorderHooks, type StartOptions } from '@/lib/recorder/Recorder';
import type { RuntimeCore } from '@/lib/runtime/createRuntimeCore';

import type { ConnectionLog } from './ConnectionLog';

/** Appends each of the runner's commands to the connection log. */
export class LoggingRecorder extends Recorder {
  constructor(
    core: RuntimeCore,
    private readonly connectionLog: ConnectionLog,
    hooks: RecorderHooks,
  ) {
    super(core, hooks);
  }

  override startWorkout(options: StartOptions): void {
    this.connectionLog.appendEvent({ type: 'start' });
    super.startWorkout(options);
  }

  override pauseWorkout(): void {
    this.connectionLog.appendEvent({ type: 'pause' });
    super.pauseWorkout();
  }

  override resumeWorkout(): void {
    // The start of a recovered workout was lost with the previous process's log.
    this.connectionLog.appendEvent({ type: this.core.live.getState().recoverableWorkout ? 'start' : 'resume' });
    super.resumeWorkout();
  }

  override markLap(): void {
    this.connectionLog.appendEvent({ type: 'lap' });
    super.markLap();
  }

  override async finishWorkout(): Promise<string | null> {
    const entry = this.connectionLog.appendEvent({ type: 'finish' });
    try {
      return await super.finishWorkout();
    } catch (error) {
      // A failed write leaves the workout paused.
      entry.event = { type: 'pause' };
      throw error;
    }
  }
}
