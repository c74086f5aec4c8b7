import {existsSync} from 'node:fs';
import appJson from '../../app.json';
import packageJson from '../../package.json';
import {NOTIFICATION_ICON} from '../../src/native/notificationAppearance';
import {readPngHeader, readText, readXml} from './projectFiles';

const RESOURCES = 'android/app/src/main/res';
const SOURCES = 'android/app/src/main/java/com/yonnadrive/app';

const [manifest] = readXml('android/app/src/main/AndroidManifest.xml').manifest;
const [application] = manifest.application;
const [activity] = application.activity;
const appGradle = readText('android/app/build.gradle');
const rootGradle = readText('android/build.gradle');

function listPermissions(mergeRule) {
  return manifest['uses-permission']
    .filter(({node}) => node === mergeRule)
    .map(({name}) => name.replace('android.permission.', ''));
}

describe('the manifest', () => {
  it('declares exactly the permissions that the app uses', () => {
    expect(listPermissions(undefined)).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'CAMERA',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'WAKE_LOCK',
    ]);
  });

  it('removes the unused permissions that libraries add', () => {
    expect(listPermissions('remove')).toEqual([
      'ACCESS_NOTIFICATION_POLICY',
      'READ_EXTERNAL_STORAGE',
      'SCHEDULE_EXACT_ALARM',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('declares the drive service with type location', () => {
    expect(application.service).toContainEqual({
      name: 'com.asterinet.react.bgactions.RNBackgroundActionsTask',
      exported: 'false',
      foregroundServiceType: 'location',
    });
  });

  it('can see speech engines', () => {
    expect(manifest.queries[0].intent[0].action).toEqual([
      {name: 'android.intent.action.TTS_SERVICE'},
    ]);
  });

  it('installs on a phone without a camera', () => {
    expect(manifest['uses-feature']).toContainEqual({
      name: 'android.hardware.camera',
      required: 'false',
    });
  });

  it('rotates without recreating the activity', () => {
    expect(activity.screenOrientation).toBeUndefined();
    expect(activity.configChanges).toMatch(/orientation.*screenSize/);
  });

  it('draws edge to edge on every version and receives keyboard insets', () => {
    expect(readText('android/gradle.properties')).toMatch(/^edgeToEdgeEnabled=true$/m);
    expect(activity.windowSoftInputMode).toBe('adjustResize');
  });
});

describe('private data', () => {
  it('is not backed up', () => {
    expect(application).toMatchObject({
      allowBackup: 'false',
      dataExtractionRules: '@xml/data_extraction_rules',
    });
  });

  it.each(['cloud-backup', 'device-transfer'])('is excluded from %s', section => {
    const [rules] = readXml(`${RESOURCES}/xml/data_extraction_rules.xml`)['data-extraction-rules'];

    expect(rules[section][0].exclude).toEqual(
      expect.arrayContaining(['root', 'file', 'sharedpref'].map(domain => ({domain, path: '.'}))),
    );
  });

  it('can be shared from the cache directory only', () => {
    const libraryManifest = 'node_modules/react-native-share/android/src/main/AndroidManifest.xml';

    expect(readText(libraryManifest)).toContain('@xml/share_download_paths');
    expect(readXml(`${RESOURCES}/xml/share_download_paths.xml`).paths).toEqual([
      {'cache-path': [{name: 'exports', path: '.'}]},
    ]);
  });
});

describe('the build', () => {
  it('has the application ID and the version of the app', () => {
    expect(appGradle).toContain('applicationId "com.yonnadrive.app"');
    expect(appGradle).toContain(`versionName "${appJson.version}"`);
    expect(appJson.version).toBe(packageJson.version);
  });

  it('does not sign a release with the debug key', () => {
    const [, releaseBuildType] = appGradle.match(/buildTypes \{[^]*?release \{([^}]*)\}/);

    expect(releaseBuildType).toContain("signingConfigs.findByName('release')");
    expect(releaseBuildType).not.toContain('debug');
  });

  it("leaves cleartext traffic to React Native's plugin, which allows it in debug only", () => {
    expect(application.usesCleartextTraffic).toBe('${usesCleartextTraffic}');
    expect(application.networkSecurityConfig).toBeUndefined();
    expect(appGradle).not.toContain('usesCleartextTraffic');
  });

  it('declares the Mapbox repository', () => {
    expect(rootGradle).toContain('https://api.mapbox.com/downloads/v2/releases/maven');
  });

  it("declares the repository inside Notifee's package", () => {
    const [, repositoryPath] = rootGradle.match(/\$rootDir\/\.\.\/(.*notifee.*)"/);

    expect(existsSync(`${repositoryPath}/app/notifee/core/maven-metadata.xml`)).toBe(true);
  });

  it.each([
    'react-native-mmkv',
    'react-native-sensitive-info',
    'react-native-video',
    'react-native-vision-camera',
  ])('meets the minimum SDK of %s', library => {
    const readMinSdk = text => Number(text.match(/minSdkVersion ?= ?(\d+)/)[1]);

    expect(readMinSdk(rootGradle)).toBeGreaterThanOrEqual(
      readMinSdk(readText(`node_modules/${library}/android/gradle.properties`)),
    );
  });
});

describe('the Kotlin sources', () => {
  const mainActivity = readText(`${SOURCES}/MainActivity.kt`);

  it('start the component that index.js registers', () => {
    expect(mainActivity).toContain(`getMainComponentName(): String = "${appJson.name}"`);
  });

  it("set react-native-screens' fragment factory before the activity is restored", () => {
    expect(mainActivity).toMatch(/RNScreensFragmentFactory\(\)\s+super\.onCreate/);
  });

  it('register the screen lock module', () => {
    expect(readText(`${SOURCES}/MainApplication.kt`)).toContain('add(ScreenLockPackage())');
  });

  it('import the screen lock spec from the package that codegen writes', () => {
    expect(readText(`${SOURCES}/screenlock/ScreenLockModule.kt`)).toContain(
      `import ${packageJson.codegenConfig.android.javaPackageName}.NativeScreenLockSpec`,
    );
  });
});

describe('the resources', () => {
  it.each([
    ['values', 'Yonna Drive'],
    ['values-ja', 'よんなードライブ'],
  ])('name the app in %s', (directory, name) => {
    expect(readText(`${RESOURCES}/${directory}/strings.xml`)).toContain(`"app_name">${name}<`);
  });

  it('have an adaptive icon with a monochrome layer', () => {
    const [icon] = readXml(`${RESOURCES}/mipmap-anydpi-v26/ic_launcher.xml`)['adaptive-icon'];

    expect(icon).toMatchObject({
      background: [{drawable: '@drawable/ic_launcher_background'}],
      foreground: [{drawable: '@mipmap/ic_launcher_foreground'}],
      monochrome: [{drawable: '@mipmap/ic_launcher_monochrome'}],
    });
  });

  it.each([
    ['mipmap', 'ic_launcher', 48],
    ['mipmap', 'ic_launcher_round', 48],
    ['mipmap', 'ic_launcher_foreground', 108],
    ['mipmap', 'ic_launcher_monochrome', 108],
    ['drawable', NOTIFICATION_ICON, 24],
    ['drawable', 'launch_logo', 112],
  ])('have %s/%s at %d dp in each density', (type, name, sizeDp) => {
    const scales = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};

    for (const [density, scale] of Object.entries(scales)) {
      expect(readPngHeader(`${RESOURCES}/${type}-${density}/${name}.png`)).toEqual({
        width: sizeDp * scale,
        hasAlpha: true,
      });
    }
  });

  it('show the launch screen until the activity is created', () => {
    expect(activity.theme).toBe('@style/LaunchTheme');
    expect(readText(`${RESOURCES}/values/styles.xml`)).toContain('@drawable/launch_screen');
  });
});
