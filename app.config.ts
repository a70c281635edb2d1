import type { ExpoConfig } from 'expo/config';
import {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
} from 'expo/config-plugins';
import englishLocale from './assets/locales/en.json';
import { version } from './package.json';

const APP_ID = 'br.com.candeia.app';
const BRAND_NAVY = '#004A9A';
const DARK_THEME_BLUE = '#60A5FA';
const permissionTexts = englishLocale.ios;

const googleMapsKeys: Record<string, string | undefined> = {
  ios: process.env.GOOGLE_MAPS_IOS_API_KEY,
  android: process.env.GOOGLE_MAPS_ANDROID_API_KEY,
};

/** The stores need a greater build number for each upload: 1.2.3 gives 1002003. */
const buildNumber = version.split('.').reduce((number, part) => number * 1000 + Number(part), 0);

/** Android's date dialog, option dialog and text handles are teal without an accent colour. */
function withAndroidAccentColor(baseConfig: ExpoConfig): ExpoConfig {
  const { Colors, Styles } = AndroidConfig;
  const name = 'colorAccent';
  const lightConfig = withAndroidColors(baseConfig, (mod) => ({
    ...mod,
    modResults: Colors.assignColorValue(mod.modResults, { name, value: BRAND_NAVY }),
  }));
  const themedConfig = withAndroidColorsNight(lightConfig, (mod) => ({
    ...mod,
    modResults: Colors.assignColorValue(mod.modResults, { name, value: DARK_THEME_BLUE }),
  }));
  const item = { add: true, parent: Styles.getAppThemeGroup(), name, value: `@color/${name}` };
  return withAndroidStyles(themedConfig, (mod) => ({
    ...mod,
    modResults: Styles.assignStylesValue(mod.modResults, item),
  }));
}

const config: ExpoConfig = {
  name: 'Candeia',
  slug: 'candeia',
  scheme: 'candeia',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: BRAND_NAVY,
  icon: './assets/icon.png',
  locales: { en: './assets/locales/en.json', 'pt-BR': './assets/locales/pt-BR.json' },
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: String(buildNumber),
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
    versionCode: buildNumber,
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

export default withAndroidAccentColor(config);
