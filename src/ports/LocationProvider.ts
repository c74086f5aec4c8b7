import type {RawFix} from '../domain/drive/sensorData';
import type {Unsubscribe} from './Unsubscribe';

export type LocationErrorCode = 'permissionDenied' | 'unavailable' | 'timeout';

export interface LocationProvider {
  /** Supports one watch at a time, which `LocationService` owns. Errors can be transient. */
  watch(onFix: (fix: RawFix) => void, onError: (code: LocationErrorCode) => void): Unsubscribe;
}
