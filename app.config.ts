import type { ExpoConfig } from 'expo/config';

import packageJson from './package.json';

const APPLICATION_ID = 'app.rahle.mobile';
const BRAND_COLOR = '#EA580C';

const MICROPHONE_USAGE = {
  tr: 'Rahle, okumaları kaydedip öğretmene gönderebilmek için mikrofonu kullanır.',
  en: 'Rahle uses the microphone to record recitations and send them to the teacher.',
};

// Both platforms block cleartext HTTP in a release build, so such a build could reach no server.
function assertHttpsApiUrl(apiUrl = ''): void {
  if (!URL.canParse(apiUrl) || new URL(apiUrl).protocol !== 'https:') {
    throw new Error(
      `A release build requires EXPO_PUBLIC_API_URL to be an https:// URL, but it is "${apiUrl}".`,
    );
  }
}

export default function createAppConfig(): ExpoConfig {
  const { NODE_ENV, EXPO_PUBLIC_API_URL } = process.env;
  // Expo CLI sets NODE_ENV to "production" whenever it bundles for a release.
  if (NODE_ENV === 'production') assertHttpsApiUrl(EXPO_PUBLIC_API_URL);

  return {
    name: 'Rahle',
    slug: 'rahle',
    version: packageJson.version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    primaryColor: BRAND_COLOR,
    icon: './assets/icon.png',
    locales: {
      tr: { ios: { NSMicrophoneUsageDescription: MICROPHONE_USAGE.tr } },
      en: { ios: { NSMicrophoneUsageDescription: MICROPHONE_USAGE.en } },
    },
    ios: {
      bundleIdentifier: APPLICATION_ID,
      config: { usesNonExemptEncryption: false },
      infoPlist: { CFBundleAllowMixedLocalizations: true, CFBundleDevelopmentRegion: 'tr' },
    },
    android: {
      package: APPLICATION_ID,
      // Keeps children's recordings and cached records out of cloud backups.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/monochrome-icon.png',
        backgroundColor: BRAND_COLOR,
      },
      blockedPermissions: [
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
      ],
    },
    plugins: [
      '@react-native-community/datetimepicker',
      'expo-asset',
      'expo-font',
      [
        'expo-audio',
        { microphonePermission: MICROPHONE_USAGE.tr, enableBackgroundPlayback: false },
      ],
      ['expo-build-properties', { ios: { enableSceneSupport: true } }],
      // A mirrored layout on an Arabic phone would reverse the words of every verse.
      ['expo-localization', { supportedLocales: ['tr', 'en'], supportsRTL: false }],
      ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
      ['expo-secure-store', { faceIDPermission: false }],
      [
        'expo-splash-screen',
        { image: './assets/splash-icon.png', imageWidth: 180, backgroundColor: BRAND_COLOR },
      ],
    ],
  };
}
