import {createStore} from 'zustand/vanilla';
import type {DriveOutcome} from '../../domain/drive/drive';
import type {Fix} from '../../domain/drive/sensorData';
import type {AccidentSpot} from '../../domain/spots/accidentSpot';
import {SpotAlertRule, spotCooldownsSchema} from '../../domain/spots/SpotAlertRule';
import {SECOND_MS} from '../../domain/units';
import type {Unsubscribe} from '../../ports/Unsubscribe';
import type {ProfileStore} from '../account/profileStore';
import type {CoreServices} from '../CoreServices';
import type {DriveObserver} from '../recorder/DriveObserver';
import type {ReadonlyStore} from '../storage/persistedStore';
import {readRecord, writeRecord} from '../storage/records';
import type {PassedSpot, PassedSpotLog} from './PassedSpotLog';
import type {SpotCache} from './SpotCache';

const COOLDOWNS_KEY = 'spots/cooldowns';
const BANNER_DURATION_MS = 15 * SECOND_MS;

interface SpotAlerterOptions extends Pick<CoreServices, 'clock' | 'storage' | 't' | 'voice'> {
  passedSpots: PassedSpotLog;
  profile: ProfileStore;
  spotCache: SpotCache;
}

interface AlertState {
  /** The spot that was announced in the last `BANNER_DURATION_MS`. */
  bannerSpot: AccidentSpot | null;
}

interface ObservedDrive {
  id: string;
  rule: SpotAlertRule;
  passedSpots: PassedSpot[];
}

/** Warns of accident spots during a drive, and logs the spots passed even with alerts off. */
export class SpotAlerter implements DriveObserver {
  private readonly state = createStore<AlertState>(() => ({bannerSpot: null}));
  readonly store: ReadonlyStore<AlertState> = this.state;

  private drive: ObservedDrive | null = null;
  private cancelBannerTimer: Unsubscribe | null = null;

  constructor(private readonly options: SpotAlerterOptions) {}

  onDriveStart({id}: {id: string}): void {
    const {spotCache, storage} = this.options;
    const cooldowns = readRecord(storage, COOLDOWNS_KEY, spotCooldownsSchema) ?? {};
    this.drive = {id, rule: new SpotAlertRule(spotCache.listSpots(), cooldowns), passedSpots: []};
  }

  /** The writes come last, so that a full disk does not silence the alert. */
  onFix(fix: Fix): void {
    const {drive} = this;
    if (drive === null) {
      return;
    }
    const {passedSpots, profile, storage} = this.options;
    const {alertSpot, enteredSpots} = drive.rule.checkFix(fix);
    const newSpots = enteredSpots.filter(spot => !drive.passedSpots.some(({id}) => id === spot.id));
    drive.passedSpots.push(...newSpots.map(spot => ({...spot, enteredAt: fix.timestampMs})));
    if (alertSpot !== null && profile.getState().spotAlerts) {
      this.announceSpot(alertSpot);
      writeRecord(storage, COOLDOWNS_KEY, drive.rule.getCooldowns());
    }
    if (newSpots.length > 0) {
      passedSpots.save(drive.id, drive.passedSpots);
    }
  }

  onDriveStop(): void {
    this.hideBanner();
  }

  onDriveFinish({status, drive: {id, endedAt, endReason}}: DriveOutcome): void {
    const {passedSpots} = this.options;
    const spots = this.drive?.id === id ? this.drive.passedSpots : passedSpots.list(id);
    this.drive = null;
    if (status === 'discarded') {
      passedSpots.remove(id);
    } else {
      // Only an automatic stop removes a tail. `enteredAt` follows clock jumps and `endedAt` does not.
      const drivenSpots = spots.filter(
        ({enteredAt}) => endReason !== 'automatic' || enteredAt <= endedAt,
      );
      passedSpots.save(id, drivenSpots);
    }
  }

  hideBanner(): void {
    this.cancelBannerTimer?.();
    this.state.setState({bannerSpot: null});
  }

  /** The name is shown and not spoken: the data has no readings, and voices misread 勢理客. */
  private announceSpot(spot: AccidentSpot): void {
    const {clock, t, voice} = this.options;
    voice.announce(t('alerts.speech'));
    this.cancelBannerTimer?.();
    this.cancelBannerTimer = clock.setTimeout(() => this.hideBanner(), BANNER_DURATION_MS);
    this.state.setState({bannerSpot: spot});
  }
}
