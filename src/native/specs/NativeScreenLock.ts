import {TurboModuleRegistry, type TurboModule} from 'react-native';

export interface Spec extends TurboModule {
  /** Resolves to `locked` or `unlocked`. */
  getScreenState(): Promise<string>;
}

export default TurboModuleRegistry.get<Spec>('ScreenLock');
