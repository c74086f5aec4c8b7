import Clipboard from '@react-native-clipboard/clipboard';
import {activateKeepAwake, deactivateKeepAwake} from '@sayem314/react-native-keep-awake';
import {Linking} from 'react-native';
import {loadAppConfig} from '../config/loadAppConfig';
import type {AppDependencies} from '../ports/AppDependencies';
import {createAppLifecycle} from './appLifecycle';
import {createBackgroundTask} from './backgroundTask';
import {createTileMap} from './createTileMap';
import {createDeviceInfo} from './deviceInfo';
import {NativeFileSystem} from './files/NativeFileSystem';
import {Gradient} from './Gradient';
import {createKeyValueStorage} from './keyValueStorage';
import {createLocationProvider} from './locationProvider';
import {createMotionSensor} from './motionSensor';
import {createNetworkMonitor} from './networkMonitor';
import {NotifeeNotifier} from './NotifeeNotifier';
import {createPermissionGateway} from './permissionGateway';
import {FirestorePushGateway} from './push/FirestorePushGateway';
import {createScreenLockMonitor} from './screenLockMonitor';
import {createSecretStore} from './secretStore';
import {createShareSheet} from './shareSheet';
import {createSpeechSynthesizer} from './speechSynthesizer';
import {createSystemClock} from './systemClock';
import {createCameraPreview} from './video/createCameraPreview';
import {NativeVideoPlayer} from './video/NativeVideoPlayer';
import {NativeVideoRecorder} from './video/NativeVideoRecorder';

export function createNativeDependencies(): AppDependencies {
  const config = loadAppConfig();
  const clock = createSystemClock();
  const lifecycle = createAppLifecycle();
  const videoRecorder = new NativeVideoRecorder();
  return {
    backgroundTask: createBackgroundTask(clock),
    clipboard: {setString: text => Clipboard.setString(text)},
    clock,
    device: createDeviceInfo(),
    files: new NativeFileSystem(),
    keepAwake: {activate: activateKeepAwake, deactivate: deactivateKeepAwake},
    lifecycle,
    locationProvider: createLocationProvider(clock),
    motionSensor: createMotionSensor(),
    network: createNetworkMonitor(),
    notifier: new NotifeeNotifier(),
    permissionGateway: createPermissionGateway(),
    screenLock: createScreenLockMonitor(clock, lifecycle),
    secrets: createSecretStore(),
    shareSheet: createShareSheet(),
    speech: createSpeechSynthesizer(),
    storage: createKeyValueStorage(),
    // No canOpenURL check: it can be false for a URL that opens, and must not block a call to 119.
    urlOpener: {open: url => Linking.openURL(url)},
    videoRecorder,
    views: {
      TileMap: createTileMap(config.mapboxAccessToken),
      CameraPreview: createCameraPreview(videoRecorder),
      VideoPlayer: NativeVideoPlayer,
      Gradient,
    },
    firebaseConfig: config.firebase,
    createPushGateway: firestore => new FirestorePushGateway(firestore),
  };
}
