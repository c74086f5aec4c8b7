import type {TFunction} from 'i18next';
import {createStore} from 'zustand/vanilla';
import type {Language} from '../domain/language';
import type {AppDependencies} from '../ports/AppDependencies';
import type {Unsubscribe} from '../ports/Unsubscribe';
import {AptitudeRepository} from './aptitude/AptitudeRepository';
import {combineSubscriptions} from './combineSubscriptions';
import {DriveRepository} from './drives/DriveRepository';
import {PermissionService} from './permissions/PermissionService';
import {createSettingsStore, type SettingsStore} from './settings/settingsStore';
import type {ReadonlyStore} from './storage/persistedStore';
import {VoiceAnnouncer} from './voice/VoiceAnnouncer';

/** A service that listens to something. Its constructor only reads storage. */
export interface Startable {
  /** Subscribes, and resumes stored work. The result stops all of it without writing. */
  start(): Unsubscribe;
}

/** The ports, and the local services that all the others build on. */
export interface CoreServices extends AppDependencies {
  aptitudeResults: AptitudeRepository;
  connectivity: ReadonlyStore<{isOnline: boolean}>;
  drives: DriveRepository;
  permissions: PermissionService;
  settings: SettingsStore;
  voice: VoiceAnnouncer;
  /** Translates into the current language. */
  t: TFunction;
  getLanguage(): Language;
}

export interface Translator {
  t: TFunction;
  changeLanguage(language: Language): unknown;
}

export function createCoreServices(
  dependencies: AppDependencies,
  translator: Translator,
): CoreServices & Startable {
  const {storage, device, lifecycle, network} = dependencies;
  const {t} = translator;
  const settings = createSettingsStore(storage);
  const permissions = new PermissionService(dependencies.permissionGateway);
  const connectivity = createStore(() => ({isOnline: true}));

  function getLanguage(): Language {
    const {language} = settings.getState();
    return language === 'system' ? device.getLanguage() : language;
  }

  function applyLanguage(): void {
    translator.changeLanguage(getLanguage());
  }

  function readSystemSettings(): void {
    applyLanguage();
    permissions.checkAll().catch(error => console.warn('Could not check permissions', error));
  }

  applyLanguage();

  return {
    ...dependencies,
    aptitudeResults: new AptitudeRepository(storage),
    connectivity,
    drives: new DriveRepository(storage),
    permissions,
    settings,
    voice: new VoiceAnnouncer({...dependencies, settings, t, getLanguage}),
    t,
    getLanguage,
    start() {
      readSystemSettings();
      return combineSubscriptions(
        settings.subscribe(applyLanguage),
        network.subscribe(isOnline => connectivity.setState({isOnline})),
        lifecycle.subscribe(isInForeground => isInForeground && readSystemSettings()),
      );
    },
  };
}
