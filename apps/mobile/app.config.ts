import type { ExpoConfig } from 'expo/config';
import locales from './config/nativeLocales.json';

const APP_ID = 'app.goutfoodtracker';
const BRAND_COLOR = '#17507E';

const isReleaseBuild = ['preview', 'production'].includes(process.env.EAS_BUILD_PROFILE ?? '');
const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;
if (isReleaseBuild && !/^https:\/\/.*[^/]$/.test(serverUrl ?? '')) {
  throw new Error(
    `EXPO_PUBLIC_SERVER_URL must be an https URL without a trailing slash, received ${serverUrl}`,
  );
}

const config: ExpoConfig = {
  name: 'Gout Food Tracker',
  slug: 'gout-food-tracker',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  primaryColor: BRAND_COLOR,
  locales,
  ios: {
    bundleIdentifier: APP_ID,
    usesAppleSignIn: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    permissions: ['android.permission.CAMERA'],
    // The template and some libraries declare these; the app uses none of them.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.VIBRATE',
    ],
  },
  plugins: [
    './config/withBackupRules.js',
    'expo-apple-authentication',
    'expo-iap',
    // Builds made with the current iOS SDK crash at launch without the scene life cycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-image-picker',
      {
        cameraPermission: locales.en.ios.NSCameraUsageDescription,
        photosPermission: locales.en.ios.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    ['expo-localization', { supportedLocales: Object.keys(locales) }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
    ['expo-secure-store', { configureAndroidBackup: false, faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/adaptive-icon.png', imageWidth: 240, backgroundColor: BRAND_COLOR },
    ],
  ],
};

export default config;
