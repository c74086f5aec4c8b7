import type {Language} from '../domain/language';

export interface DeviceInfo {
  readonly os: 'android' | 'ios';
  readonly appVersion: string;
  /** The supported language that best matches the system's preferences. */
  getLanguage(): Language;
}
