import type {DriveMode, DriveOutcome} from '../../domain/drive/drive';

/** `searching` lasts until the first fix; `weak` means coarse fixes only. */
export type GpsQuality = 'searching' | 'good' | 'weak' | 'lost';

/** `pending` lasts until the first sample or its timeout. */
export type MotionAccess = 'pending' | 'available' | 'unavailable';

export interface ActiveDrive {
  id: string;
  mode: DriveMode;
  startedAt: number;
  elapsedMs: number;
  distanceKm: number;
  eventCount: number;
  gpsQuality: GpsQuality;
  motionAccess: MotionAccess;
}

export interface RecorderState {
  /** Replaced once a second. */
  activeDrive: ActiveDrive | null;
  /** The last saved or discarded drive, until `acknowledgeOutcome`. */
  outcome: DriveOutcome | null;
  /** A finished drive that the storage refused. It becomes `outcome` when `retrySave` succeeds. */
  unsavedOutcome: DriveOutcome | null;
}
