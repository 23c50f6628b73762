import type { ExpoConfig } from 'expo/config';

const {
  APP_ID = 'com.example.toyback',
  EAS_PROJECT_ID,
  EAS_BUILD_PROFILE,
  EXPO_PUBLIC_API_URL,
  GOOGLE_SERVICES_JSON,
} = process.env;

if (EAS_BUILD_PROFILE && !EXPO_PUBLIC_API_URL?.startsWith('https://')) {
  throw new Error("Set EXPO_PUBLIC_API_URL to your server's https address before building for release.");
}

const INK = '#14204A';
const CAMERA = 'Toyback uses the camera to read barcodes and show you an offer. Staff also use it to photograph items.';

const collected = (type: string) => ({
  NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
  NSPrivacyCollectedDataTypeLinked: true,
  NSPrivacyCollectedDataTypeTracking: false,
  NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
});

const accessed = (category: string, ...reasons: string[]) => ({
  NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
  NSPrivacyAccessedAPITypeReasons: reasons,
});

const config: ExpoConfig = {
  name: 'Toyback',
  slug: 'toyback',
  version: '1.0.0',
  scheme: 'toyback',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [
        'Name',
        'EmailAddress',
        'PhysicalAddress',
        'UserID',
        'DeviceID',
        'PaymentInfo',
        'OtherFinancialInfo',
        'PhotosorVideos',
        'CustomerSupport',
        'OtherUserContent',
      ].map(collected),
      NSPrivacyAccessedAPITypes: [
        accessed('UserDefaults', 'CA92.1'),
        accessed('FileTimestamp', 'C617.1', '3B52.1'),
        accessed('DiskSpace', 'E174.1'),
        accessed('SystemBootTime', '35F9.1'),
      ],
    },
  },
  android: {
    package: APP_ID,
    googleServicesFile: GOOGLE_SERVICES_JSON,
    // Shipments and labels are cached on the device, and must go when the account does.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: INK,
    },
    blockedPermissions: ['RECORD_AUDIO', 'READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE', 'SYSTEM_ALERT_WINDOW'].map(
      (name) => `android.permission.${name}`,
    ),
  },
  web: { bundler: 'metro', output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    ['expo-camera', { cameraPermission: CAMERA, microphonePermission: false, recordAudioAndroid: false }],
    [
      'expo-image-picker',
      {
        cameraPermission: CAMERA,
        photosPermission: 'Staff attach photos of items to a review.',
        microphonePermission: false,
      },
    ],
    ['expo-audio', { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: INK }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 180,
        backgroundColor: '#FFFFFF',
        dark: { backgroundColor: '#0D1326' },
      },
    ],
    ['expo-build-properties', { android: { usesCleartextTraffic: false } }],
    'expo-document-picker',
    'expo-file-system',
    'expo-font',
    'expo-sharing',
    'expo-status-bar',
    'expo-system-ui',
    'expo-web-browser',
    '@config-plugins/react-native-blob-util',
    '@config-plugins/react-native-pdf',
  ],
  extra: { eas: { projectId: EAS_PROJECT_ID } },
};

export default config;
