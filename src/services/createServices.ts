import type {AppDependencies} from '../ports/AppDependencies';
import {createAccountServices, type AccountServices} from './account/createAccountServices';
import {combineSubscriptions} from './combineSubscriptions';
import {
  createCoreServices,
  type CoreServices,
  type Startable,
  type Translator,
} from './CoreServices';
import {OkinawaGazetteer} from './places/OkinawaGazetteer';
import {createRecordingServices, type RecordingServices} from './recorder/createRecordingServices';
import {migrateStorage} from './storage/formatVersion';

export interface Services extends CoreServices, AccountServices, RecordingServices, Startable {
  gazetteer: OkinawaGazetteer;
}

export function createServices(
  dependencies: AppDependencies,
  translator: Translator,
  resetLocalData: () => Promise<void>,
): Services {
  migrateStorage(dependencies.storage);
  const core = createCoreServices(dependencies, translator);
  const accountServices = createAccountServices(core, {resetLocalData});
  const {location, recorder} = createRecordingServices(core, {isSharedByDefault: () => false});

  return {
    ...core,
    ...accountServices,
    location,
    recorder,
    gazetteer: new OkinawaGazetteer(),
    start: () =>
      combineSubscriptions(
        core.start(),
        accountServices.start(),
        // Last, because it reports an interrupted drive to the observers that the others add.
        recorder.start(),
      ),
  };
}
