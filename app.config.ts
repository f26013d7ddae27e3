import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APP_ID = 'app.trailstamp';
const BRAND_BACKGROUND = '#0A1A14';

const FONTS = [
  { weight: 400, style: '400Regular' },
  { weight: 500, style: '500Medium' },
  { weight: 600, style: '600SemiBold' },
  { weight: 700, style: '700Bold' },
].map(({ weight, style }) => ({
  weight,
  path: `./node_modules/@expo-google-fonts/barlow/${style}/Barlow_${style}.ttf`,
}));

// Android would otherwise copy it to the cache at launch, which fails on a full disk.
const ICON_FONT_PATH =
  './node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf';

const config: ExpoConfig = {
  name: 'Trailstamp',
  slug: 'trailstamp',
  version,
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: '1',
    // Ed25519 and SHA-256 only authenticate the result; nothing is encrypted.
    config: { usesNonExemptEncryption: false },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: [
        {
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategorySystemBootTime',
          NSPrivacyAccessedAPITypeReasons: ['35F9.1'],
        },
      ],
    },
  },
  android: {
    package: APP_ID,
    versionCode: 1,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: BRAND_BACKGROUND,
    },
    blockedPermissions: [
      'android.permission.RECORD_AUDIO',
      'android.permission.WRITE_SETTINGS',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    [
      'expo-camera',
      {
        cameraPermission:
          'Trailstamp uses the camera to read your team code and control point codes. No photo is taken and nothing leaves this phone.',
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-font',
      {
        android: {
          fonts: [
            { fontFamily: 'Barlow', fontDefinitions: FONTS },
            { fontFamily: 'ionicons', fontDefinitions: [{ weight: 400, path: ICON_FONT_PATH }] },
          ],
        },
        ios: { fonts: FONTS.map(({ path }) => path) },
      },
    ],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 200, backgroundColor: BRAND_BACKGROUND },
    ],
    './plugins/withOfflineRelease',
    './plugins/withoutDeviceTransfer',
  ],
};

export default config;
