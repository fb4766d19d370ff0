import { getLocale, LANGUAGES } from '../../src/i18n/locales';
import { findCaptures } from './findCaptures';
import { prebuildProject } from './prebuildProject';

const FONT_FILES = ['JetBrainsMono-Regular.ttf', 'JetBrainsMono-Bold.ttf', 'JetBrainsMono-ExtraBold.ttf'];
const PURPOSE_STRING_KEYS = [
  'NSBluetoothAlwaysUsageDescription',
  'NSCameraUsageDescription',
  'NSLocalNetworkUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSMotionUsageDescription',
];

let project;

beforeAll(() => {
  project = prebuildProject();
});

afterAll(() => project?.remove());

describe('Android', () => {
  function readManifest(sourceSet) {
    return project.readFile(`android/app/src/${sourceSet}/AndroidManifest.xml`);
  }

  function readManifests(buildType) {
    return [readManifest(buildType), readManifest('main'), ...project.libraryManifests].join('\n');
  }

  /** Applies the manifest merger's rule: the union of all declarations, less those marked for removal. */
  function getPermissions(buildType) {
    const elements = findCaptures(readManifests(buildType), /<uses-permission([^>]*)>/g);
    const getName = (element) => element.match(/android:name="(?:android\.permission\.)?([^"]+)"/)[1];
    const removedNames = elements.filter((element) => element.includes('tools:node="remove"')).map(getName);
    return [...new Set(elements.map(getName))].filter((name) => !removedNames.includes(name)).sort();
  }

  it('links the local modules', () => {
    expect(project.androidModuleNames).toEqual(
      expect.arrayContaining([
        'background-timers',
        'bluetooth-radio',
        'boot-clock',
        'nearby-mesh',
        'notifier',
        'permission-reset',
        'system-volume',
        'torch',
      ]),
    );
  });

  it('requests exactly the documented permissions in a release build', () => {
    expect(getPermissions('release')).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_WIFI_STATE',
      'BLUETOOTH',
      'BLUETOOTH_ADMIN',
      'BLUETOOTH_ADVERTISE',
      'BLUETOOTH_CONNECT',
      'BLUETOOTH_SCAN',
      'CAMERA',
      'CHANGE_WIFI_STATE',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_CONNECTED_DEVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
      'FOREGROUND_SERVICE_SPECIAL_USE',
      'MODIFY_AUDIO_SETTINGS',
      'NEARBY_WIFI_DEVICES',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'RECORD_AUDIO',
      'VIBRATE',
      'WAKE_LOCK',
      'com.android.vending.BILLING',
    ]);
  });

  it('removes INTERNET in the release manifest, whichever library adds it', () => {
    expect(readManifest('release')).toContain('"android.permission.INTERNET" tools:node="remove"');
  });

  it('keeps INTERNET in a development build', () => {
    expect(getPermissions('debug')).toContain('INTERNET');
  });

  it('declares foreground services for sound, the mesh, the torch and location', () => {
    expect(findCaptures(readManifests('release'), /foregroundServiceType="([\w|]+)"/g)).toEqual(
      expect.arrayContaining(['mediaPlayback', 'connectedDevice|location', 'specialUse', 'location']),
    );
  });

  it('disables backup', () => {
    expect(readManifest('main')).toContain('android:allowBackup="false"');
  });

  it.each(['cloud-backup', 'device-transfer'])('excludes every storage domain from %s', (section) => {
    const [resource] = findCaptures(readManifest('main'), /android:dataExtractionRules="@([^"]+)"/g);
    const rules = project.readFile(`android/app/src/main/res/${resource}.xml`);
    const [sectionRules] = findCaptures(rules, new RegExp(`<${section}>(.*)</${section}>`, 'gs'));

    expect(findCaptures(sectionRules, /<exclude domain="(\w+)" path="\."/g)).toEqual([
      'root',
      'file',
      'database',
      'sharedpref',
      'external',
    ]);
  });

  it.each(['bluetooth', 'bluetooth_le', 'camera', 'location', 'microphone', 'wifi'])(
    'does not require %s hardware',
    (name) => {
      expect(readManifest('main')).toContain(`"android.hardware.${name}" android:required="false"`);
    },
  );

  it.each(['splashscreen_background', 'activityBackground'])('sets %s to black', (name) => {
    expect(project.readFile('android/app/src/main/res/values/colors.xml')).toContain(`"${name}">#000000<`);
  });

  it.each(FONT_FILES)('embeds %s', (fileName) => {
    expect(project.hasFile(`android/app/src/main/assets/fonts/${fileName}`)).toBe(true);
  });
});

describe('iOS', () => {
  function readInfoPlist() {
    return project.readFile('ios/SOSBeacon/Info.plist');
  }

  /** Returns the strings under `key`, whose value is a string or an array of strings. */
  function getPlistStrings(key) {
    const [value] = findCaptures(
      readInfoPlist(),
      new RegExp(`<key>${key}</key>(.*?)(?:<key>|</dict>)`, 'gs'),
    );
    return findCaptures(value, /<string>(.*?)<\/string>/g);
  }

  it('links the local modules', () => {
    expect(project.appleModuleNames).toEqual(
      expect.arrayContaining([
        'backup-exclusion',
        'bluetooth-radio',
        'boot-clock',
        'nearby-mesh',
        'notifier',
        'system-volume',
        'torch',
      ]),
    );
  });

  it('has exactly the documented purpose strings', () => {
    expect(findCaptures(readInfoPlist(), /<key>(\w+UsageDescription)<\/key>/g)).toEqual(PURPOSE_STRING_KEYS);
  });

  it.each(PURPOSE_STRING_KEYS)('replaces the library default of %s', (key) => {
    const englishStrings = getLocale('en').loadTexts().permissionPrompts;

    expect(getPlistStrings(key)).toEqual([englishStrings[key]]);
  });

  it.each(LANGUAGES)('localises every purpose string in %s', (language) => {
    const strings = project.readFile(`ios/SOSBeacon/Supporting/${language}.lproj/InfoPlist.strings`);

    expect(findCaptures(strings, /^(\w+) = ".+";$/gm)).toEqual(PURPOSE_STRING_KEYS);
  });

  it('lists the Bonjour service type that the mesh module uses', () => {
    const source = project.readFile('modules/nearby-mesh/ios/MeshNetwork.swift');
    const [serviceType] = findCaptures(source, /meshServiceType = "(.+)"/g);

    expect(getPlistStrings('NSBonjourServices')).toContain(serviceType);
  });

  it('declares exactly the documented background modes', () => {
    expect(getPlistStrings('UIBackgroundModes').sort()).toEqual([
      'audio',
      'bluetooth-central',
      'bluetooth-peripheral',
      'fetch',
      'location',
    ]);
  });

  it('has the time-sensitive notification entitlement and no other', () => {
    const entitlements = project.readFile('ios/SOSBeacon/SOSBeacon.entitlements');

    expect(findCaptures(entitlements, /<key>(.+)<\/key>/g)).toEqual([
      'com.apple.developer.usernotifications.time-sensitive',
    ]);
  });

  it.each([
    ['SystemBootTime', '35F9.1'],
    ['UserDefaults', 'CA92.1'],
  ])('declares the required-reason API %s with reason %s', (category, reason) => {
    const manifest = project.readFile('ios/SOSBeacon/PrivacyInfo.xcprivacy');
    const entries = findCaptures(manifest, /<dict>((?:(?!<dict>).)*?)<\/dict>/gs);

    expect(entries.find((entry) => entry.includes(category))).toContain(reason);
  });

  it('restores the Bluetooth managers at launch', () => {
    expect(project.appDelegateSubscriberNames).toContain('BluetoothRadioAppDelegateSubscriber');
  });

  it('sets the notification delegate at launch', () => {
    expect(project.appDelegateSubscriberNames).toContain('NotifierAppDelegateSubscriber');
  });

  it('observes the notification that the radio posts after a relaunch', () => {
    const source = project.readFile('modules/bluetooth-radio/ios/Relaunch.swift');
    const [notificationName] = findCaptures(source, /(Notification\.Name\(.+\))/g);

    expect(project.readFile('ios/SOSBeacon/AppDelegate.swift')).toContain(`name: ${notificationName},`);
  });

  it('adopts the scene life cycle', () => {
    expect(getPlistStrings('UISceneDelegateClassName')).toEqual(['EXExpoAppSceneDelegate']);
  });

  it('embeds the fonts', () => {
    expect(getPlistStrings('UIAppFonts')).toEqual(FONT_FILES);
  });
});
