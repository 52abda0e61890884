import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import germanPermissionTexts from './src/lang/de/permissions.json';
import englishPermissionTexts from './src/lang/en/permissions.json';
import frenchPermissionTexts from './src/lang/fr/permissions.json';

const APP_ID = 'app.handseal';
const BRAND_COLOR = '#08754E';
const PERMISSION_TEXTS = { en: englishPermissionTexts, fr: frenchPermissionTexts, de: germanPermissionTexts };

const apiUrl = process.env.EXPO_PUBLIC_API_URL?.replace(/\/+$/, '');
const linkHost = apiUrl?.startsWith('https://') ? new URL(apiUrl).hostname : undefined;

// The Expo CLI sets NODE_ENV to production when it bundles a release.
if (process.env.NODE_ENV === 'production' && !linkHost) {
  throw new Error(`A release build requires an https:// address in EXPO_PUBLIC_API_URL, which is ${apiUrl}.`);
}

function declareCollectedData(type: string, isLinkedToUser = true) {
  return {
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
    NSPrivacyCollectedDataTypeLinked: isLinkedToUser,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
  };
}

function declareAccessedApi(category: string, reasons: string[]) {
  return {
    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
    NSPrivacyAccessedAPITypeReasons: reasons,
  };
}

const buildNumber = Number(process.env.BUILD_NUMBER ?? 1);

const config: ExpoConfig = {
  name: 'Handseal',
  slug: 'handseal',
  scheme: 'handseal',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  extra: { apiUrl },
  locales: PERMISSION_TEXTS,
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: String(buildNumber),
    associatedDomains: linkHost ? [`applinks:${linkHost}`, `webcredentials:${linkHost}`] : [],
    config: { usesNonExemptEncryption: false },
    // "Save Image" in the share sheet of an original requires this text.
    infoPlist: { NSPhotoLibraryAddUsageDescription: PERMISSION_TEXTS.en.ios.NSPhotoLibraryAddUsageDescription },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [
        declareCollectedData('EmailAddress'),
        declareCollectedData('Name'),
        declareCollectedData('PhysicalAddress'),
        declareCollectedData('UserID'),
        declareCollectedData('PhotosorVideos'),
        declareCollectedData('OtherUserContent'),
        declareCollectedData('PreciseLocation'),
        declareCollectedData('PurchaseHistory'),
        declareCollectedData('CrashData', false),
      ],
      NSPrivacyAccessedAPITypes: [
        declareAccessedApi('DiskSpace', ['E174.1']),
        declareAccessedApi('FileTimestamp', ['C617.1']),
        declareAccessedApi('SystemBootTime', ['35F9.1']),
        declareAccessedApi('UserDefaults', ['CA92.1']),
      ],
    },
  },
  android: {
    package: APP_ID,
    versionCode: buildNumber,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon-monochrome.png',
      backgroundColor: BRAND_COLOR,
    },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
    intentFilters: linkHost
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: [{ scheme: 'https', host: linkHost, path: '/verify' }],
          },
        ]
      : [],
  },
  plugins: [
    'expo-asset',
    'expo-background-task',
    // iOS 27 ends an app at launch if it was built with Xcode 27 and has no scene. SDK 58 makes this the default.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-camera',
      {
        cameraPermission: PERMISSION_TEXTS.en.ios.NSCameraUsageDescription,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    'expo-font',
    ['expo-localization', { supportedLocales: Object.keys(PERMISSION_TEXTS) }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: PERMISSION_TEXTS.en.ios.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        // The app never prompts for it, but App Store Connect rejects a binary that links this library without the text.
        motionUsagePermission: PERMISSION_TEXTS.en.ios.NSMotionUsageDescription,
      },
    ],
    'expo-router',
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    ['expo-splash-screen', { image: './assets/splash-icon.png', imageWidth: 120, backgroundColor: BRAND_COLOR }],
    'expo-sqlite',
    './plugins/withoutBackgroundFetch',
    './plugins/withoutIosBackup',
    './plugins/withoutMlKitReporting',
  ],
};

export default config;
