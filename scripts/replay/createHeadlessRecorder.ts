import {FakeAppLifecycle} from '../../dev/fakes/FakeAppLifecycle';
import {FakeClock} from '../../dev/fakes/FakeClock';
import {FakeLocalNotifier} from '../../dev/fakes/FakeLocalNotifier';
import {FakeLocationProvider} from '../../dev/fakes/FakeLocationProvider';
import {FakeMotionSensor} from '../../dev/fakes/FakeMotionSensor';
import {FakePermissionGateway} from '../../dev/fakes/FakePermissionGateway';
import {FakeScreenLockMonitor} from '../../dev/fakes/FakeScreenLockMonitor';
import {FakeSpeechSynthesizer} from '../../dev/fakes/FakeSpeechSynthesizer';
import {FakeStorage} from '../../dev/fakes/FakeStorage';
import {FakeBackgroundTask, FakeKeepAwake} from '../../dev/fakes/systemFakes';
import {DriveRepository} from '../../src/services/drives/DriveRepository';
import {PermissionService} from '../../src/services/permissions/PermissionService';
import {createRecordingServices} from '../../src/services/recorder/createRecordingServices';
import type {DriveRecorder} from '../../src/services/recorder/DriveRecorder';
import {createSettingsStore} from '../../src/services/settings/settingsStore';
import {VoiceAnnouncer} from '../../src/services/voice/VoiceAnnouncer';
import {createI18n} from '../../src/shared/i18n/createI18n';

export interface HeadlessRecorder {
  recorder: DriveRecorder;
  clock: FakeClock;
  lifecycle: FakeAppLifecycle;
  locationProvider: FakeLocationProvider;
  motionSensor: FakeMotionSensor;
  screenLock: FakeScreenLockMonitor;
  storage: FakeStorage;
}

const START_TIME = Date.UTC(2027, 0, 1);

/** The app's recorder under plain Node, where `createFakeDevice` cannot load its native views. */
export function createHeadlessRecorder(storage = new FakeStorage()): HeadlessRecorder {
  const permissionGateway = new FakePermissionGateway();
  permissionGateway.grantAll();
  const {t} = createI18n();
  const device = {
    clock: new FakeClock(START_TIME),
    lifecycle: new FakeAppLifecycle(),
    locationProvider: new FakeLocationProvider(),
    motionSensor: new FakeMotionSensor(),
    screenLock: new FakeScreenLockMonitor(),
    storage,
  };
  const core = {
    ...device,
    backgroundTask: new FakeBackgroundTask(),
    drives: new DriveRepository(storage),
    keepAwake: new FakeKeepAwake(),
    permissions: new PermissionService(permissionGateway),
    t,
    voice: new VoiceAnnouncer({
      getLanguage: () => 'en',
      notifier: new FakeLocalNotifier(permissionGateway),
      settings: createSettingsStore(storage),
      speech: new FakeSpeechSynthesizer(),
      t,
    }),
  };
  const {recorder} = createRecordingServices(core);
  recorder.start();
  return {...device, recorder};
}
