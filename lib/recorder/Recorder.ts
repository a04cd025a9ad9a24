import { replaceEqualDeep } from '@tanstack/react-query';

import type { DeviceEvent, DeviceKind } from '@/lib/bluetooth/types';
import { getUnfinishedWorkout, type UnfinishedWorkout } from '@/lib/db/checkpoints';
import { queryKeys } from '@/lib/hooks/queryKeys';
import type { RuntimeCore } from '@/lib/runtime/createRuntimeCore';
import { readLocalTime } from '@/lib/services/Clock';
import { createWorkout, type WorkoutParameters } from '@/lib/workout/createWorkout';
import { deriveWorkoutData } from '@/lib/workout/deriveWorkoutData';
import { LiveLapTracker } from '@/lib/workout/LiveLapTracker';
import { createRecordingState, Recording } from '@/lib/workout/Recording';
import { Sensors } from '@/lib/workout/Sensors';
import { resolveKcal } from '@/lib/workout/totals';
import type { LiveWorkout } from '@/stores/liveStore';

import { type CompletionHook, RecordingWriter } from './RecordingWriter';
import { recoverRecording, type TimedRecord } from './recoverRecording';

export type StartOptions = Pick<WorkoutParameters, 'sport' | 'createdByTier' | 'lapDistanceM' | 'zones'>;

export interface RecorderHooks {
  /** Runs inside the transaction that completes a workout. */
  onComplete: CompletionHook;
  /** Disconnects a device that the workout does not use, so that another runner's data is not recorded. */
  disconnectDevice(kind: DeviceKind): void;
}

interface Session {
  recording: Recording;
  writer: RecordingWriter;
  lapTracker: LiveLapTracker;
}

/** Joins the devices, the clock, the recording and the database, and publishes the live state. */
export class Recorder {
  private readonly sensors = new Sensors();
  private session: Session | null = null;
  private unfinishedWorkout: UnfinishedWorkout | null = null;
  /** Records from the unfinished workout's treadmill, which Resume replays. */
  private readonly recordsSinceLaunch: TimedRecord[] = [];
  private pendingFinish: Promise<string> | null = null;

  constructor(
    protected readonly core: RuntimeCore,
    private readonly hooks: RecorderHooks,
  ) {}

  async loadUnfinishedWorkout(): Promise<void> {
    this.unfinishedWorkout = await getUnfinishedWorkout(this.core.database);
    if (!this.unfinishedWorkout) return;
    const { workout, samples } = this.unfinishedWorkout;
    const recoverableWorkout = { ...deriveWorkoutData(workout, samples).workout, state: workout.state, endedAt: null };
    this.core.live.setState({ recoverableWorkout });
  }

  hasUnfinishedWorkout(): boolean {
    return this.session !== null || this.unfinishedWorkout !== null;
  }

  /** Emits the samples and makes the write that are due. Idempotent. */
  advanceClock(): void {
    this.applyInput(() => undefined);
  }

  handleDeviceEvent(event: DeviceEvent): void {
    this.applyInput((nowMs) => {
      const recording = this.session?.recording;
      switch (event.type) {
        case 'connected':
          this.sensors.handleConnection(event.kind, event.deviceId, nowMs);
          return recording?.addConnectedDevices();
        case 'disconnected':
          if (event.isIntentional) recording?.removeDevice(event.kind);
          return this.sensors.handleDisconnection(event.kind, nowMs);
        case 'heartRate':
          return this.sensors.setHeartRate(event.kind, event.hr, nowMs);
        case 'treadmillRecord':
          if (this.unfinishedWorkout?.workout.treadmillId === this.sensors.treadmill.deviceId)
            this.recordsSinceLaunch.push({ reading: event.reading, timeMs: nowMs });
          if (!recording) return this.sensors.treadmill.applyRecord(event.reading, nowMs);
          recording.pausesWithBelt = this.core.settings.getState().pausesWithBelt;
          return recording.applyTreadmillRecord(event.reading, nowMs);
      }
    });
  }

  /** Recording begins at once; the first write follows. Does nothing while a workout is unfinished. */
  startWorkout(options: StartOptions): void {
    if (this.hasUnfinishedWorkout()) return;
    const { clock, system } = this.core.services;
    const nowMs = clock.getMonotonicMs();
    const identity = { id: system.createUuid(), ...readLocalTime(clock) };
    const workout = createWorkout({ ...options, ...identity, treadmillId: null, hrId: null });
    if (this.sensors.connectedIds.treadmill === null) this.hooks.disconnectDevice('treadmill');
    this.sensors.treadmill.rebaseCounters(nowMs);
    this.openSession(new Recording(workout, createRecordingState(), [], this.sensors, nowMs));
  }

  pauseWorkout(): void {
    this.applyCommand((recording) => recording.pauseTimer());
  }

  /** Ends a pause, or continues the workout that was found at launch. */
  resumeWorkout(): void {
    const { unfinishedWorkout } = this;
    if (!unfinishedWorkout || this.pendingFinish)
      return this.applyCommand((recording, nowMs) => recording.resumeTimer(nowMs));
    if (!unfinishedWorkout.checkpoint.recording.usedDevices.includes('treadmill'))
      this.hooks.disconnectDevice('treadmill');
    this.openSession(
      recoverRecording(unfinishedWorkout, this.recordsSinceLaunch.splice(0), this.sensors, this.core.services.clock),
    );
  }

  markLap(): void {
    this.applyCommand((recording) => recording.markLap());
  }

  flushSamples(): void {
    this.applyCommand(() => undefined);
  }

  /**
   * Completes the running workout, or the one found at launch, and resolves to its id (null if there is none).
   * If the write fails, it rejects and the workout stays, paused.
   */
  async finishWorkout(): Promise<string | null> {
    if (this.pendingFinish) return this.pendingFinish;
    this.advanceClock();
    let { session } = this;
    if (this.unfinishedWorkout) {
      const { workout, samples, checkpoint } = this.unfinishedWorkout;
      // The copy leaves the stored state intact for Resume, should the write fail.
      session = this.createSession(new Recording(workout, { ...checkpoint.recording }, samples, new Sensors(), 0));
    }
    if (!session) return null;
    this.pendingFinish = this.completeSession(session).finally(() => {
      this.pendingFinish = null;
      this.advanceClock();
    });
    return this.pendingFinish;
  }

  private createSession(recording: Recording): Session {
    const { database, services } = this.core;
    const committedCount = this.unfinishedWorkout?.samples.length ?? 0;
    const writer = new RecordingWriter(database, services.clock, this.sensors, recording, committedCount);
    return { recording, writer, lapTracker: new LiveLapTracker() };
  }

  private openSession(recording: Recording): void {
    this.session = this.createSession(recording);
    this.unfinishedWorkout = null;
    recording.addConnectedDevices();
    this.flushSamples();
    this.core.live.setState({ recoverableWorkout: null, finishedWorkoutId: null });
  }

  private async completeSession({ recording, writer }: Session): Promise<string> {
    const { id } = recording.getWorkout();
    recording.pauseTimer();
    await writer.writeCompletion(this.hooks.onComplete);
    this.session = null;
    this.unfinishedWorkout = null;
    this.recordsSinceLaunch.length = 0;
    void this.core.queryClient.invalidateQueries({ queryKey: queryKeys.workouts });
    this.core.live.setState({ workout: null, recoverableWorkout: null, finishedWorkoutId: id });
    return id;
  }

  /** Applies `command` and writes at once. */
  private applyCommand(command: (recording: Recording, nowMs: number) => void): void {
    const { session } = this;
    if (!session || this.pendingFinish) return;
    this.applyInput((nowMs) => {
      command(session.recording, nowMs);
      this.writeProgress(session);
    });
  }

  /** Seconds that ended before an input are sampled before it, however long timers were suspended. */
  private applyInput(input: (nowMs: number) => void): void {
    const { session } = this;
    const nowMs = this.core.services.clock.getMonotonicMs();
    session?.recording.advanceClock(nowMs);
    input(nowMs);
    if (session?.writer.isWriteDue() && !this.pendingFinish) this.writeProgress(session);
    const update = {
      readings: this.sensors.getReadings(nowMs),
      workout: session && this.createLiveWorkout(session, nowMs),
    };
    this.core.live.setState((state) => replaceEqualDeep(state, { ...state, ...update }), true);
  }

  private writeProgress({ writer }: Session): void {
    // The writer keeps the samples and its error flag, which the next update publishes.
    writer.writeProgress().catch(() => this.advanceClock());
  }

  private createLiveWorkout({ recording, writer, lapTracker }: Session, nowMs: number): LiveWorkout {
    const workout = recording.getWorkout();
    const { distanceM, kcal } = recording.state.odometer;
    return {
      ...lapTracker.measureLaps(recording.track, workout, distanceM ?? 0),
      id: workout.id,
      state: recording.getWorkoutState(),
      pauseReason: recording.state.pause?.reason ?? null,
      areDevicesReleased: recording.areDevicesReleased(),
      zones: workout.zones,
      durationSec: recording.track.points.length,
      distanceM,
      kcal: resolveKcal(kcal, distanceM ?? 0),
      droppedDevices: recording.getDroppedDevices(),
      isTreadmillDataStale: this.sensors.isTreadmillDataStale(nowMs),
      hasWriteError: writer.hasError,
    };
  }
}
