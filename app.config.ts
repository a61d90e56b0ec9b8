import type { ExpoConfig } from 'expo/config';
import { firebaseFiles } from './firebase.config';
import { version } from './package.json';

const APP_ID = process.env.APP_ID ?? 'app.heartnote';
const GREEN = '#256B3A';

const REASONS = {
  location: 'Heartnote checks that staff are at the store when they clock in.',
  backgroundLocation:
    'While staff are clocked in, Heartnote checks their location, even when it is closed, to clock them out if they leave the store.',
  motion: 'Location services may use motion data to locate staff while they are clocked in.',
  camera: 'Staff use the camera to scan barcodes and pickup passes.',
  faceId: 'Heartnote uses Face ID to sign you in.',
};

const COLLECTED_DATA = [
  'Name',
  'PhoneNumber',
  'UserID',
  'DeviceID',
  'PreciseLocation',
  'OtherUserContent',
  'PurchaseHistory',
  'CrashData',
];
const ACCESSED_APIS = {
  UserDefaults: 'CA92.1',
  FileTimestamp: 'C617.1',
  SystemBootTime: '35F9.1',
  DiskSpace: 'E174.1',
};

const firebasePlugins: ExpoConfig['plugins'] = [
  // Firebase's default Swift packages cannot be linked into static frameworks.
  ['@react-native-firebase/app', { ios: { disableSPM: true } }],
  '@react-native-firebase/crashlytics',
];
const firebaseLinking = { useFrameworks: 'static', forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'] };

const config: ExpoConfig = {
  name: 'Heartnote',
  slug: 'heartnote',
  scheme: 'heartnote',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    googleServicesFile: firebaseFiles?.ios,
    config: { usesNonExemptEncryption: false },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_APIS).map(([api, reason]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${api}`,
        NSPrivacyAccessedAPITypeReasons: [reason],
      })),
      NSPrivacyCollectedDataTypes: COLLECTED_DATA.map((kind) => ({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${kind}`,
        NSPrivacyCollectedDataTypeLinked: kind !== 'CrashData',
        NSPrivacyCollectedDataTypeTracking: false,
        NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
      })),
    },
  },
  android: {
    package: APP_ID,
    googleServicesFile: firebaseFiles?.android,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: GREEN },
    // A backup would copy the cached pickups queue off the phone.
    allowBackup: false,
    blockedPermissions: ['READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE', 'SYSTEM_ALERT_WINDOW'].map(
      (name) => `android.permission.${name}`,
    ),
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-splash-screen', { image: './assets/splash.png', imageWidth: 180, backgroundColor: GREEN }],
    ['expo-secure-store', { faceIDPermission: REASONS.faceId }],
    ['expo-local-authentication', { faceIDPermission: REASONS.faceId }],
    [
      'expo-camera',
      { cameraPermission: REASONS.camera, microphonePermission: false, recordAudioAndroid: false },
    ],
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: GREEN, defaultChannel: 'default' },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: REASONS.location,
        locationAlwaysAndWhenInUsePermission: REASONS.backgroundLocation,
        locationAlwaysPermission: REASONS.backgroundLocation,
        motionUsagePermission: REASONS.motion,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    ['expo-build-properties', { ios: { enableSceneSupport: true, ...(firebaseFiles && firebaseLinking) } }],
    ...(firebaseFiles ? firebasePlugins : []),
  ],
};

export default config;
