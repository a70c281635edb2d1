import type { ExpoConfig } from 'expo/config';
import englishLocale from './assets/locales/en.json';
import { version } from './package.json';

const APP_ID = 'br.com.candeia.app';
const BRAND_NAVY = '#004A9A';
const permissionTexts = englishLocale.ios;

const googleMapsKeys: Record<string, string | undefined> = {
  ios: process.env.GOOGLE_MAPS_IOS_API_KEY,
  android: process.env.GOOGLE_MAPS_ANDROID_API_KEY,
};

const config: ExpoConfig = {
  name: 'Candeia',
  slug: 'candeia',
  scheme: 'candeia',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { en: './assets/locales/en.json', 'pt-BR': './assets/locales/pt-BR.json' },
  ios: {
    bundleIdentifier: APP_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      NSLocationDefaultAccuracyReduced: true,
      // Plain HTTP only on the local network, for development.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND_NAVY,
    },
    blockedPermissions: [
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  extra: { googleMapsPlatforms: ['ios', 'android'].filter((platform) => googleMapsKeys[platform]) },
  plugins: [
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-image-picker',
      {
        cameraPermission: permissionTexts.NSCameraUsageDescription,
        photosPermission: permissionTexts.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    ['expo-localization', { supportedLocales: ['en', 'pt-BR'] }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: permissionTexts.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 180, backgroundColor: BRAND_NAVY },
    ],
    'expo-sqlite',
    [
      'react-native-maps',
      { iosGoogleMapsApiKey: googleMapsKeys.ios, androidGoogleMapsApiKey: googleMapsKeys.android },
    ],
    '@react-native-community/datetimepicker',
  ],
};

export default config;
