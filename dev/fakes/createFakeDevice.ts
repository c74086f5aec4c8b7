import type {Firestore} from 'firebase/firestore';
import type {AppDependencies} from '../../src/ports/AppDependencies';
import {EMULATOR_FIREBASE_CONFIG} from '../emulatorConfig';
import {FakeAppLifecycle} from './FakeAppLifecycle';
import {FakeClock} from './FakeClock';
import {FakeFileSystem} from './FakeFileSystem';
import {FakeGradient} from './FakeGradient';
import {FakeLocalNotifier} from './FakeLocalNotifier';
import {FakeLocationProvider} from './FakeLocationProvider';
import {FakeMotionSensor} from './FakeMotionSensor';
import {FakeNetworkMonitor} from './FakeNetworkMonitor';
import {FakePermissionGateway} from './FakePermissionGateway';
import {FakePushGateway} from './FakePushGateway';
import {FakeScreenLockMonitor} from './FakeScreenLockMonitor';
import {FakeSecretStore} from './FakeSecretStore';
import {FakeSpeechSynthesizer} from './FakeSpeechSynthesizer';
import {FakeStorage} from './FakeStorage';
import {FakeVideoRecorder} from './FakeVideoRecorder';
import {createFakeVideoViews} from './fakeVideoViews';
import {
  FakeBackgroundTask,
  FakeClipboard,
  FakeDeviceInfo,
  FakeKeepAwake,
  FakeShareSheet,
  FakeUrlOpener,
} from './systemFakes';

/** One phone: the dependencies of `App`, with the controls of each fake exposed. */
export interface FakeDevice extends AppDependencies {
  backgroundTask: FakeBackgroundTask;
  clipboard: FakeClipboard;
  clock: FakeClock;
  device: FakeDeviceInfo;
  files: FakeFileSystem;
  keepAwake: FakeKeepAwake;
  lifecycle: FakeAppLifecycle;
  locationProvider: FakeLocationProvider;
  motionSensor: FakeMotionSensor;
  network: FakeNetworkMonitor;
  notifier: FakeLocalNotifier;
  permissionGateway: FakePermissionGateway;
  pushGateway: FakePushGateway;
  screenLock: FakeScreenLockMonitor;
  secrets: FakeSecretStore;
  shareSheet: FakeShareSheet;
  speech: FakeSpeechSynthesizer;
  storage: FakeStorage;
  urlOpener: FakeUrlOpener;
  videoRecorder: FakeVideoRecorder;
}

export function createFakeDevice(clock: FakeClock = new FakeClock()): FakeDevice {
  const files = new FakeFileSystem();
  const permissionGateway = new FakePermissionGateway();
  const pushGateway = new FakePushGateway();
  const videoRecorder = new FakeVideoRecorder(clock, files);
  return {
    backgroundTask: new FakeBackgroundTask(),
    clipboard: new FakeClipboard(),
    clock,
    device: new FakeDeviceInfo(),
    files,
    keepAwake: new FakeKeepAwake(),
    lifecycle: new FakeAppLifecycle(),
    locationProvider: new FakeLocationProvider(),
    motionSensor: new FakeMotionSensor(),
    network: new FakeNetworkMonitor(),
    notifier: new FakeLocalNotifier(permissionGateway),
    permissionGateway,
    pushGateway,
    screenLock: new FakeScreenLockMonitor(),
    secrets: new FakeSecretStore(),
    shareSheet: new FakeShareSheet(),
    speech: new FakeSpeechSynthesizer(),
    storage: new FakeStorage(),
    urlOpener: new FakeUrlOpener(),
    videoRecorder,
    views: {TileMap: null, Gradient: FakeGradient, ...createFakeVideoViews(videoRecorder, files)},
    firebaseConfig: EMULATOR_FIREBASE_CONFIG,
    createPushGateway: (firestore: Firestore) => pushGateway.connect(firestore),
  };
}
