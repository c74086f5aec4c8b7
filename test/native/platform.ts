import {Platform} from 'react-native';

export function setPlatform(os) {
  Object.defineProperty(Platform, 'OS', {value: os, configurable: true});
}

export function flushPromises() {
  return new Promise(resolve => setImmediate(resolve));
}
