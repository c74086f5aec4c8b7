import {existsSync} from 'node:fs';
import {parse} from 'plist';
import appJson from '../../app.json';
import packageJson from '../../package.json';
import {readPngHeader, readText} from './projectFiles';

const APP = 'ios/YonnaDrive';

const infoPlist = parse(readText(`${APP}/Info.plist`));
const project = readText('ios/YonnaDrive.xcodeproj/project.pbxproj');
const podfile = readText('ios/Podfile');

function readLocalizedStrings(language) {
  const text = readText(`${APP}/${language}.lproj/InfoPlist.strings`);
  return Object.fromEntries([...text.matchAll(/^"(\w+)" = "(.+)";$/gm)].map(row => row.slice(1)));
}

function getBuildPhase(name) {
  return project.match(new RegExp(`Begin PBX${name}BuildPhase[^]*End PBX${name}BuildPhase`))[0];
}

describe('Info.plist', () => {
  it('allows location and speech in the background', () => {
    expect(infoPlist.UIBackgroundModes).toEqual(['audio', 'location']);
  });

  it('allows portrait and landscape', () => {
    expect(infoPlist.UISupportedInterfaceOrientations).toEqual([
      'UIInterfaceOrientationPortrait',
      'UIInterfaceOrientationLandscapeLeft',
      'UIInterfaceOrientationLandscapeRight',
    ]);
  });

  it('allows no cleartext traffic', () => {
    expect(infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: false,
    });
  });

  it('gains local networking in a Debug build only', () => {
    expect(project).toMatch(
      /CONFIGURATION\\" = Debug \]; then\\n +plutil .*NSAllowsLocalNetworking/,
    );
  });

  it('names the scene delegate', () => {
    const {UISceneConfigurations} = infoPlist.UIApplicationSceneManifest;

    expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication[0]).toMatchObject({
      UISceneDelegateClassName: '$(PRODUCT_MODULE_NAME).SceneDelegate',
    });
  });
});

describe('the texts', () => {
  const english = readLocalizedStrings('en');
  const japanese = readLocalizedStrings('ja');
  const plistTexts = {...infoPlist, ...infoPlist.NSLocationTemporaryUsageDescriptionDictionary};

  it('name the app in both languages', () => {
    expect(english.CFBundleDisplayName).toBe('Yonna Drive');
    expect(japanese.CFBundleDisplayName).toBe('よんなードライブ');
  });

  it.each([
    'NSCameraUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSMotionUsageDescription',
    'PreciseLocation',
    // "Save Video" in the share sheet crashes without this one.
    'NSPhotoLibraryAddUsageDescription',
    // App Store Connect requires these because linked libraries refer to the APIs.
    'NSLocationAlwaysAndWhenInUseUsageDescription',
    'NSMicrophoneUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ])('give %s in both languages', key => {
    expect(plistTexts[key]).toMatch(/\w+\.$/);
    expect(english[key]).toBe(plistTexts[key]);
    expect(japanese[key]).toMatch(/。$/);
  });
});

describe('the Podfile', () => {
  it('includes exactly the permission handlers that the app uses', () => {
    const [, handlerList] = podfile.match(/^setup_permissions\(\[([^\]]*)\]/m);

    expect(handlerList.match(/\w+/g)).toEqual([
      'Camera',
      'LocationAccuracy',
      'LocationWhenInUse',
      'Notifications',
    ]);
    expect(podfile).toContain("node_require('react-native-permissions/scripts/setup.rb')");
  });

  it.each(['pre_install', 'post_install'])("runs Mapbox's %s hook", hook => {
    expect(podfile).toMatch(new RegExp(`${hook} do \\|installer\\|\\s+\\$RNMapboxMaps\\.${hook}`));
  });
});

describe('the Xcode project', () => {
  it('has the bundle ID and the version of the app in both configurations', () => {
    expect(project.split('PRODUCT_BUNDLE_IDENTIFIER = com.yonnadrive.app;')).toHaveLength(3);
    expect(project.split(`MARKETING_VERSION = ${appJson.version};`)).toHaveLength(3);
  });

  it.each([
    ['Sources', 'AppDelegate.swift'],
    ['Sources', 'RootViewController.swift'],
    ['Sources', 'SceneDelegate.swift'],
    ['Sources', 'YDScreenLockModule.mm'],
    ['Resources', 'Images.xcassets'],
    ['Resources', 'InfoPlist.strings'],
    ['Resources', 'LaunchScreen.storyboard'],
    ['Resources', 'PrivacyInfo.xcprivacy'],
  ])('has in its %s phase %s', (phase, fileName) => {
    expect(getBuildPhase(phase)).toContain(`${fileName} in ${phase}`);
  });

  it('refers only to files that exist', () => {
    const paths = [...project.matchAll(/path = (YonnaDrive\/[^;]+);/g)].map(([, path]) => path);

    expect(paths).toContain('YonnaDrive/ja.lproj/InfoPlist.strings');
    expect(paths.filter(path => !existsSync(`ios/${path}`))).toEqual([]);
  });

  it('defines every object that it refers to', () => {
    const definedIds = project.match(/(?<=^\t\t)[0-9A-F]{24}(?= .*= \{)/gm);

    expect(new Set(project.match(/\b[0-9A-F]{24}\b/g))).toEqual(new Set(definedIds));
  });
});

describe('the sources', () => {
  it('start the component that index.js registers', () => {
    expect(readText(`${APP}/SceneDelegate.swift`)).toContain(`withModuleName: "${appJson.name}"`);
  });

  it('install the root view controller that reports rotations', () => {
    expect(readText(`${APP}/AppDelegate.swift`)).toMatch(
      /createRootViewController\(\) -> UIViewController \{\s+RootViewController\(\)/,
    );
  });

  it.each([
    'react-native/React/CoreModules/RCTDeviceInfo.mm',
    'react-native-vision-camera/ios/Hybrid Objects/Orientation/HybridInterfaceOrientationManager.swift',
  ])('report a rotation with the notification that %s observes', libraryPath => {
    const notificationPattern = /UIDevice\.?orientationDidChangeNotification/i;

    expect(readText(`node_modules/${libraryPath}`)).toMatch(notificationPattern);
    expect(readText(`${APP}/RootViewController.swift`)).toMatch(notificationPattern);
  });

  it('exclude Documents, where MMKV keeps its files, from backup', () => {
    const appDelegate = readText(`${APP}/AppDelegate.swift`);

    expect(
      readText('node_modules/react-native-mmkv/ios/HybridMMKVPlatformContext.swift'),
    ).toContain('.documentDirectory');
    expect(appDelegate).toMatch(/-> Bool \{\s+excludeDocumentsFromBackup\(\)/);
    expect(appDelegate).toMatch(/\.documentDirectory[^}]*isExcludedFromBackup = true/);
  });

  it('implement the screen lock class that codegen registers', () => {
    const className = packageJson.codegenConfig.ios.modulesProvider.ScreenLock;

    expect(readText(`${APP}/${className}.mm`)).toContain(`@implementation ${className}`);
  });
});

describe('the privacy manifest', () => {
  const manifest = parse(readText(`${APP}/PrivacyInfo.xcprivacy`));

  it('declares the free space check', () => {
    expect(manifest.NSPrivacyAccessedAPITypes).toContainEqual({
      NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryDiskSpace',
      NSPrivacyAccessedAPITypeReasons: ['E174.1'],
    });
  });

  it('declares what the server stores, and no tracking', () => {
    const dataTypes = manifest.NSPrivacyCollectedDataTypes.map(entry =>
      entry.NSPrivacyCollectedDataType.replace('NSPrivacyCollectedDataType', ''),
    );

    expect(dataTypes).toEqual(['Name', 'PhoneNumber', 'UserID', 'OtherDataTypes']);
    expect(manifest.NSPrivacyTracking).toBe(false);
  });
});

describe('the images', () => {
  it('include an opaque 1024 px icon, as the App Store requires', () => {
    expect(readPngHeader(`${APP}/Images.xcassets/AppIcon.appiconset/AppIcon.png`)).toEqual({
      width: 1024,
      hasAlpha: false,
    });
  });

  it('include the logo of the launch screen', () => {
    const logoPath = `${APP}/Images.xcassets/LaunchLogo.imageset/LaunchLogo@3x.png`;

    expect(readText(`${APP}/LaunchScreen.storyboard`)).toContain('image="LaunchLogo"');
    expect(readPngHeader(logoPath).width).toBe(3 * 112);
  });
});
