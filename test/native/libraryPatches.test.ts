import {existsSync} from 'node:fs';
import packageJson from '../../package.json';
import {readText} from './projectFiles';

function readInstalledFile(path) {
  return readText(`node_modules/${path}`);
}

it('leaves no library on jcenter, which Gradle 9 lacks', () => {
  const gradlePaths = Object.keys(packageJson.dependencies)
    .map(name => `node_modules/${name}/android/build.gradle`)
    .filter(existsSync);

  expect(gradlePaths).toContain('node_modules/react-native-tts/android/build.gradle');
  expect(gradlePaths.filter(path => readText(path).includes('jcenter()'))).toEqual([]);
});

it('does not let Android restart the foreground service after process death', () => {
  expect(
    readInstalledFile(
      'react-native-background-actions/android/src/main/java/com/asterinet/react/bgactions/RNBackgroundActionsTask.java',
    ),
  ).toMatch(/^\s+super\.onStartCommand\([^}]*return START_NOT_STICKY;/m);
});

describe('react-native-sensors', () => {
  it('is not limited to 32-bit processors', () => {
    expect(readInstalledFile('react-native-sensors/android/build.gradle')).not.toContain(
      'abiFilters',
    );
  });

  it('does not drop samples that arrive early', () => {
    expect(
      readInstalledFile('react-native-sensors/android/src/main/java/com/sensors/RNSensor.java'),
    ).not.toContain('lastReading');
  });
});

describe('react-native-tts', () => {
  const iosSource = readInstalledFile('react-native-tts/ios/TextToSpeech/TextToSpeech.m');

  it('takes booleans by value on iOS, as the New Architecture requires', () => {
    expect(iosSource).not.toContain('BOOL *');
  });

  it('applies the volume on iOS', () => {
    expect(iosSource).toMatch(/valueForKey:@"volume"[^}]*utterance\.volume = /);
  });

  it('lists every Android voice when one has an unusual locale', () => {
    expect(
      readInstalledFile(
        'react-native-tts/android/src/main/java/net/no_mad/tts/TextToSpeechModule.java',
      ),
    ).toMatch(/catch \(RuntimeException e\) \{[^}]*toLanguageTag\(\)/);
  });
});

describe('geolocation on iOS', () => {
  const source = readInstalledFile('@react-native-community/geolocation/ios/RNCGeolocation.mm');
  const [beginUpdates] = source.match(/^- \(void\)beginLocationUpdates[^]*?^\}/m);

  it('parses enableBackgroundLocationUpdates', () => {
    expect(source).toContain('[RCTConvert BOOL:options[@"enableBackgroundLocationUpdates"]]');
  });

  it('enables background updates after the location manager exists', () => {
    expect(beginUpdates).toMatch(/\[CLLocationManager new\][^]*self enableBackgroundLocation/);
  });

  it('does not pause updates during a long stop', () => {
    expect(beginUpdates).toContain('pausesLocationUpdatesAutomatically = NO');
  });

  it('declares automotive use', () => {
    expect(beginUpdates).toContain('activityType = CLActivityTypeAutomotiveNavigation');
  });
});
