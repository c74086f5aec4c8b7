import type {AppDependencies} from '../ports/AppDependencies';
import {createAccountServices, type AccountServices} from './account/createAccountServices';
import {createAlertServices, type AlertServices} from './alerts/createAlertServices';
import {createClipServices, type ClipServices} from './clips/createClipServices';
import {combineSubscriptions} from './combineSubscriptions';
import {
  createCoreServices,
  type CoreServices,
  type Startable,
  type Translator,
} from './CoreServices';
import {DestinationList} from './destinations/DestinationList';
import {createFamilyServices, type FamilyServices} from './family/createFamilyServices';
import {OkinawaGazetteer} from './places/OkinawaGazetteer';
import {createRecordingServices, type RecordingServices} from './recorder/createRecordingServices';
import {migrateStorage} from './storage/formatVersion';

export interface Services
  extends
    CoreServices,
    AccountServices,
    RecordingServices,
    AlertServices,
    ClipServices,
    FamilyServices,
    Startable {
  destinations: DestinationList;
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
  const {location, recorder} = createRecordingServices(core);
  const alertServices = createAlertServices(core, accountServices, recorder);
  const clipServices = createClipServices(core, recorder);
  const familyServices = createFamilyServices(core, accountServices, recorder);

  return {
    ...core,
    ...accountServices,
    ...alertServices,
    ...clipServices,
    ...familyServices,
    location,
    recorder,
    destinations: new DestinationList(core.storage),
    gazetteer: new OkinawaGazetteer(),
    start: () =>
      combineSubscriptions(
        core.start(),
        accountServices.start(),
        alertServices.start(),
        clipServices.start(),
        familyServices.start(),
        // Last, because it reports an interrupted drive to the observers that the others add.
        recorder.start(),
      ),
  };
}
