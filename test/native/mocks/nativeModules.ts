import {NativeModules} from 'react-native';

const resolveWith = (value = undefined) => jest.fn(async () => value);

function createEventEmitter(methods) {
  return {addListener: jest.fn(), removeListeners: jest.fn(), ...methods};
}

/** The native side of an online iPhone in English, with every permission granted. */
export function installNativeModules() {
  const modules = {
    RNBackgroundActions: createEventEmitter({start: resolveWith(), stop: resolveWith()}),
    RNCClipboard: createEventEmitter({setString: jest.fn()}),
    RNCGeolocation: createEventEmitter({
      setConfiguration: jest.fn(),
      startObserving: jest.fn(),
      stopObserving: jest.fn(),
    }),
    RNCNetInfo: createEventEmitter({
      configure: jest.fn(),
      getCurrentState: resolveWith({type: 'wifi', isConnected: true}),
    }),
    RNLocalize: {getLocales: () => [{languageTag: 'en-US', languageCode: 'en', countryCode: 'US'}]},
    RNPermissions: {
      check: resolveWith('granted'),
      checkLocationAccuracy: resolveWith('full'),
      checkNotifications: resolveWith({status: 'granted', settings: {}}),
    },
    RNSensorsAccelerometer: createEventEmitter({
      isAvailable: resolveWith(true),
      setUpdateInterval: jest.fn(),
      startUpdates: jest.fn(),
      stopUpdates: jest.fn(),
    }),
    RNShare: {getConstants: () => ({})},
    ScreenLock: {getScreenState: resolveWith('locked')},
    TextToSpeech: createEventEmitter({
      voices: resolveWith([{id: 'samantha', language: 'en-US'}]),
      setDefaultLanguage: resolveWith(),
      setDucking: resolveWith(),
      setIgnoreSilentSwitch: resolveWith(),
      speak: resolveWith(),
    }),
  };
  Object.assign(NativeModules, modules);
  return modules;
}
