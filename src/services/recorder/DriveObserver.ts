import type {Drive, DriveMode, DriveOutcome, DrivingEvent} from '../../domain/drive/drive';
import type {Fix} from '../../domain/drive/sensorData';
import type {LatLng} from '../../domain/geo/coordinates';

/**
 * Follows recordings through `DriveRecorder.addObserver`. Times are epoch milliseconds on the
 * app's `Clock`. An observer that throws affects neither the drive nor the other observers.
 */
export interface DriveObserver {
  onDriveStart?(drive: {id: string; mode: DriveMode; startedAt: number}): void;
  /** Precise fixes only. */
  onFix?(fix: Fix): void;
  /** A manoeuvre may be under way; `onEvent` follows if it is confirmed. */
  onThresholdCrossing?(at: number): void;
  /** Arrives some seconds after `event.at`. */
  onEvent?(event: DrivingEvent): void;
  onImpact?(impact: {at: number; position: LatLng | null; peakG: number}): void;
  /** Recording has ended. `onDriveFinish` follows at once, unless the save fails. */
  onDriveStop?(): void;
  /**
   * Precedes the saving of a drive that is long enough, for a write that must not be lost. Unlike
   * the other callbacks, a throw fails the save. Each retry calls it again, so it must be idempotent.
   */
  onBeforeSave?(drive: Drive): void;
  /**
   * Follows the saving of the drive. After process death it is called at the next launch, without
   * `onDriveStart` and possibly for the second time, so it must be idempotent.
   */
  onDriveFinish?(outcome: DriveOutcome): void;
}
