import type {AppLifecycle} from './AppLifecycle';
import type {BackgroundTask} from './BackgroundTask';
import type {Clipboard} from './Clipboard';
import type {Clock} from './Clock';
import type {DeviceInfo} from './DeviceInfo';
import type {FileSystem} from './FileSystem';
import type {FirebaseConfig} from './FirebaseConfig';
import type {KeepAwake} from './KeepAwake';
import type {KeyValueStorage} from './KeyValueStorage';
import type {LocalNotifier} from './LocalNotifier';
import type {LocationProvider} from './LocationProvider';
import type {MotionSensor} from './MotionSensor';
import type {NativeViews} from './NativeViews';
import type {NetworkMonitor} from './NetworkMonitor';
import type {PermissionGateway} from './PermissionGateway';
import type {PushGateway} from './PushGateway';
import type {ScreenLockMonitor} from './ScreenLockMonitor';
import type {SecretStore} from './SecretStore';
import type {ShareSheet} from './ShareSheet';
import type {SpeechSynthesizer} from './SpeechSynthesizer';
import type {UrlOpener} from './UrlOpener';
import type {VideoRecorder} from './VideoRecorder';
import type {Firestore} from 'firebase/firestore';

/** Everything that `App` needs from the device. An entry point builds it. */
export interface AppDependencies {
  backgroundTask: BackgroundTask;
  clipboard: Clipboard;
  clock: Clock;
  device: DeviceInfo;
  files: FileSystem;
  keepAwake: KeepAwake;
  lifecycle: AppLifecycle;
  locationProvider: LocationProvider;
  motionSensor: MotionSensor;
  network: NetworkMonitor;
  notifier: LocalNotifier;
  permissionGateway: PermissionGateway;
  screenLock: ScreenLockMonitor;
  secrets: SecretStore;
  shareSheet: ShareSheet;
  speech: SpeechSynthesizer;
  storage: KeyValueStorage;
  urlOpener: UrlOpener;
  videoRecorder: VideoRecorder;
  views: NativeViews;
  firebaseConfig: FirebaseConfig;
  /** A factory, because messages arrive through the app's own signed-in Firestore instance. */
  createPushGateway(firestore: Firestore): PushGateway;
}
