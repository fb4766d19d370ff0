// Expo compiles only this file, so the TypeScript modules that it imports need a loader.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import packageJson from './package.json';
import { getLocale, type Language, LANGUAGES } from './src/i18n/locales';
import type englishTexts from './src/i18n/texts/en.json';

const APPLICATION_ID = 'app.sosbeacon';
const BLACK = '#000000';

function getPurposeStrings(language: Language): typeof englishTexts.permissionPrompts {
  return (getLocale(language).loadTexts() as typeof englishTexts).permissionPrompts;
}

const purposeStrings = getPurposeStrings('en');

const config: ExpoConfig = {
  name: 'SOS Beacon',
  slug: 'offline-sos-beacon',
  version: packageJson.version,
  scheme: 'sosbeacon',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: BLACK,
  primaryColor: '#FF6A1A',
  icon: './assets/images/icon.png',
  locales: Object.fromEntries(LANGUAGES.map((language) => [language, { ios: getPurposeStrings(language) }])),

  ios: {
    bundleIdentifier: APPLICATION_ID,
    // Cryptography is used for signatures only, which is exempt from export documentation.
    config: { usesNonExemptEncryption: false },
    // Lets a distress notification pass Focus.
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    infoPlist: {
      // The expo-audio and expo-location plugins add their own modes.
      UIBackgroundModes: ['bluetooth-central', 'bluetooth-peripheral'],
      NSBluetoothAlwaysUsageDescription: purposeStrings.NSBluetoothAlwaysUsageDescription,
      // Equals `meshServiceType` in the nearby-mesh module.
      NSBonjourServices: ['_sos-beacon._tcp'],
      NSLocalNetworkUsageDescription: purposeStrings.NSLocalNetworkUsageDescription,
    },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: [
        // The boot-clock, torch and mesh modules measure the time between events in the app.
        {
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategorySystemBootTime',
          NSPrivacyAccessedAPITypeReasons: ['35F9.1'],
        },
        // The bluetooth-radio module stores its configuration for a relaunch.
        {
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
          NSPrivacyAccessedAPITypeReasons: ['CA92.1'],
        },
      ],
    },
  },

  // The local modules declare their permissions and foreground services in their own manifests.
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      backgroundColor: BLACK,
      foregroundImage: './assets/images/adaptive-icon.png',
      // Android tints the alpha channel, so the foreground serves as the themed icon too.
      monochromeImage: './assets/images/adaptive-icon.png',
    },
    // expo-task-manager schedules persisted jobs, which throws without this permission.
    permissions: ['android.permission.RECEIVE_BOOT_COMPLETED'],
    // Added by the project template and by libraries, for features that the app does not use.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.WRITE_SETTINGS',
    ],
  },

  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-iap',
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-audio',
      { microphonePermission: purposeStrings.NSMicrophoneUsageDescription, enableBackgroundPlayback: true },
    ],
    [
      'expo-camera',
      {
        cameraPermission: purposeStrings.NSCameraUsageDescription,
        // `false` would delete the purpose string that expo-audio needs.
        microphonePermission: purposeStrings.NSMicrophoneUsageDescription,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: purposeStrings.NSLocationWhenInUseUsageDescription,
        // A transmission keeps its location current while the phone is locked.
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        // Never requested, but the App Store requires the string because expo-location links Core Motion.
        motionUsagePermission: purposeStrings.NSMotionUsageDescription,
      },
    ],
    ['expo-localization', { supportedLocales: LANGUAGES }],
    [
      'expo-font',
      {
        // Android names a family after the file and iOS after the PostScript name. The two are equal here.
        fonts: [
          './assets/fonts/JetBrainsMono-Regular.ttf',
          './assets/fonts/JetBrainsMono-Bold.ttf',
          './assets/fonts/JetBrainsMono-ExtraBold.ttf',
        ],
      },
    ],
    ['expo-splash-screen', { backgroundColor: BLACK, image: './assets/images/splash.png', imageWidth: 160 }],
    './plugins/withAndroidPrivacy',
    './plugins/withBluetoothRelaunch',
    './plugins/withOptionalHardware',
  ],
};

export default config;
