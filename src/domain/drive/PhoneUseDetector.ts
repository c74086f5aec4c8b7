import {MAX_FIX_INTERVAL_MS} from '../location/fixQuality';
import {SECOND_MS} from '../units';

const MIN_SPEED_KMH = 10;
/** Locking the phone sends the app to the background a moment before the lock is reported. */
const MIN_OTHER_APP_DURATION_MS = 2 * SECOND_MS;
/** An episode ends after this long without use. */
const LOCKED_SEPARATION_MS = 5 * SECOND_MS;
const UNLOCKED_SEPARATION_MS = 20 * SECOND_MS;

export interface ScreenObservation {
  at: number;
  speedKmh: number;
  screenState: 'locked' | 'unlocked' | 'unknown';
  /** An app other than this one, and other than a navigation app that it opened, is in front. */
  isOtherAppInFront: boolean;
}

/** Reports each episode in which the phone is unlocked, or another app is used, while moving. */
export class PhoneUseDetector {
  private previous: ScreenObservation | null = null;
  private otherAppSince: number | null = null;
  private isInEpisode = false;
  private lastUseAt = -Infinity;

  constructor(private readonly onPhoneUse: (at: number, speedKmh: number) => void) {}

  addObservation(observation: ScreenObservation): void {
    const {at, speedKmh, screenState, isOtherAppInFront} = observation;
    const isUnlocked = screenState === 'unlocked';
    const wasJustLocked =
      this.previous?.screenState === 'locked' && at - this.previous.at <= MAX_FIX_INTERVAL_MS;
    this.previous = observation;
    this.otherAppSince = isUnlocked && isOtherAppInFront ? (this.otherAppSince ?? at) : null;

    const isUsingOtherApp = at - (this.otherAppSince ?? at) >= MIN_OTHER_APP_DURATION_MS;
    const isInUse = (isUnlocked && wasJustLocked) || isUsingOtherApp;
    if (isInUse && speedKmh > MIN_SPEED_KMH && !this.isInEpisode) {
      this.isInEpisode = true;
      this.onPhoneUse(at, speedKmh);
    }
    const separationMs = isUnlocked ? UNLOCKED_SEPARATION_MS : LOCKED_SEPARATION_MS;
    if (isInUse) {
      this.lastUseAt = at;
    } else if (at - this.lastUseAt >= separationMs) {
      this.isInEpisode = false;
    }
  }
}
