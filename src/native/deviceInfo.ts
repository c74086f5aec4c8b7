import {Platform} from 'react-native';
import {findBestLanguageTag} from 'react-native-localize';
import {version} from '../../app.json';
import {LANGUAGES} from '../domain/language';
import type {DeviceInfo} from '../ports/DeviceInfo';

export function createDeviceInfo(): DeviceInfo {
  return {
    os: Platform.OS === 'ios' ? 'ios' : 'android',
    appVersion: version,
    getLanguage: () => findBestLanguageTag(LANGUAGES)?.languageTag ?? 'en',
  };
}
