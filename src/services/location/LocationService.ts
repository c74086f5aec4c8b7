import {createStore} from 'zustand/vanilla';
import type {Fix, RawFix} from '../../domain/drive/sensorData';
import {FixAgeEstimator} from '../../domain/location/FixAgeEstimator';
import {removeVelocity, sanitizeFix} from '../../domain/location/fixQuality';
import {FixValidator} from '../../domain/location/FixValidator';
import type {LocationErrorCode} from '../../ports/LocationProvider';
import type {Unsubscribe} from '../../ports/Unsubscribe';
import type {CoreServices} from '../CoreServices';
import type {ReadonlyStore} from '../storage/persistedStore';

interface LocationState {
  /** The newest known position. It can be coarse, or cached by the system long ago. */
  lastFix: Fix | null;
  /** The watch's last error, until the next live fix. */
  error: LocationErrorCode | null;
}

interface Subscriber {
  onFix(fix: Fix): void;
  runsInBackground: boolean;
}

/** Shares the platform's one location watch, which runs while there is a subscriber. */
export class LocationService {
  private readonly state = createStore<LocationState>(() => ({lastFix: null, error: null}));
  readonly store: ReadonlyStore<LocationState> = this.state;

  private readonly subscribers = new Set<Subscriber>();
  private stopWatch: Unsubscribe | null = null;

  constructor(
    private readonly core: Pick<CoreServices, 'clock' | 'lifecycle' | 'locationProvider'>,
  ) {}

  /**
   * `onFix` gets each live, validated fix. A coarse one (see `isPreciseFix`) has no velocity, and
   * comes only while there is no precise one. Only a drive sets `runsInBackground`.
   */
  subscribe(onFix: (fix: Fix) => void, {runsInBackground = false} = {}): Unsubscribe {
    const subscriber = {onFix, runsInBackground};
    this.subscribers.add(subscriber);
    const stopFollowingLifecycle = this.core.lifecycle.subscribe(() => this.updateWatch());
    this.updateWatch();
    return () => {
      stopFollowingLifecycle();
      this.subscribers.delete(subscriber);
      this.updateWatch();
    };
  }

  private updateWatch(): void {
    const isInForeground = this.core.lifecycle.isInForeground();
    const isNeeded = [...this.subscribers].some(
      ({runsInBackground}) => isInForeground || runsInBackground,
    );
    // A watch that was refused stays silent after the permission is granted.
    if (!isNeeded || this.state.getState().error === 'permissionDenied') {
      this.stopWatch?.();
      this.stopWatch = null;
    }
    if (isNeeded) {
      this.stopWatch ??= this.startWatch();
    }
  }

  private startWatch(): Unsubscribe {
    const ageEstimator = new FixAgeEstimator();
    const validator = new FixValidator();
    this.state.setState({error: null});
    return this.core.locationProvider.watch(
      rawFix => this.handleFix(rawFix, ageEstimator, validator),
      error => this.state.setState({error}),
    );
  }

  private handleFix(rawFix: RawFix, ageEstimator: FixAgeEstimator, validator: FixValidator): void {
    const {clock} = this.core;
    const sanitizedFix = sanitizeFix(rawFix);
    if (sanitizedFix === null) {
      return;
    }
    const ageMs = ageEstimator.estimateAgeMs(sanitizedFix.timestampMs, clock.now());
    if (ageMs === null) {
      this.keepCachedFix(sanitizedFix);
      return;
    }
    const validFix = validator.validate({
      ...sanitizedFix,
      timestampMs: clock.monotonicNow() - ageMs,
    });
    if (validFix !== null) {
      const fix = {...validFix, timestampMs: clock.now() - ageMs};
      this.state.setState({lastFix: fix, error: null});
      this.subscribers.forEach(({onFix}) => onFix(fix));
    }
  }

  private keepCachedFix(fix: RawFix): void {
    const lastTimestampMs = this.state.getState().lastFix?.timestampMs ?? -Infinity;
    if (fix.timestampMs > lastTimestampMs && fix.timestampMs < this.core.clock.now()) {
      this.state.setState({lastFix: removeVelocity(fix)});
    }
  }
}
