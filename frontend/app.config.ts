import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';
import privacyManifests from './privacy-manifest.json';

const APPLICATION_ID = 'app.rolelight.candidate';
const BRAND_COLOR = '#9333EA';
const DARK_BRAND_COLOR = '#581C87';

// Expo resolves paths from the project root. These also resolve from a sibling workspace that extends this file.
const ASSET_DIRECTORY = '../frontend/assets';
const PLUGIN_DIRECTORY = '../frontend/plugins';

const cameraPermission = 'Rolelight uses the camera to record your intro video and to show you in video interviews.';
const microphonePermission =
  'Rolelight uses the microphone to record your intro video and so that interviewers can hear you.';
const photosPermission = 'Rolelight opens your library so that you can choose an intro video.';
const calendarPermission = 'Rolelight adds the interviews that you choose to your calendar.';

/** Each `fontFamily` is the file's PostScript name, as in src/theme/typography.ts. */
const embeddedFonts = [
  ...Object.entries({ Regular: 400, Medium: 500, SemiBold: 600, Bold: 700, ExtraBold: 800 }).map(([name, weight]) => ({
    fontFamily: `Inter-${name}`,
    path: `@expo-google-fonts/inter/${weight}${name}/Inter_${weight}${name}.ttf`,
    weight,
  })),
  {
    fontFamily: 'Ionicons',
    path: '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf',
    weight: 400,
  },
];

const config: ExpoConfig = {
  name: 'Rolelight',
  slug: 'rolelight',
  version,
  scheme: 'rolelight',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: BRAND_COLOR,
  icon: `${ASSET_DIRECTORY}/icon.png`,
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // iOS asks when WebRTC tries a direct route to an address on the same network.
      NSLocalNetworkUsageDescription: 'Rolelight uses the local network to connect your video interviews.',
      // An interview keeps its sound while the candidate is in another app.
      UIBackgroundModes: ['audio'],
    },
    privacyManifests,
  },
  android: {
    package: APPLICATION_ID,
    // A backup would copy the session token and the cached salary off the device.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: `${ASSET_DIRECTORY}/adaptive-icon.png`,
      monochromeImage: `${ASSET_DIRECTORY}/monochrome-icon.png`,
      backgroundColor: '#FFFFFF',
    },
    // Call audio on a headset. The libraries declare the other permissions that they need.
    permissions: ['android.permission.BLUETOOTH_CONNECT'],
    blockedPermissions: [
      'android.permission.READ_CALENDAR',
      'android.permission.WRITE_CALENDAR',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    [
      'expo-font',
      {
        ios: { fonts: embeddedFonts.map(({ path }) => path) },
        android: { fonts: embeddedFonts.map(({ fontFamily, ...file }) => ({ fontFamily, fontDefinitions: [file] })) },
      },
    ],
    [
      'expo-splash-screen',
      {
        image: `${ASSET_DIRECTORY}/splash-icon.png`,
        imageWidth: 96,
        backgroundColor: BRAND_COLOR,
        dark: { image: `${ASSET_DIRECTORY}/splash-icon.png`, backgroundColor: DARK_BRAND_COLOR },
      },
    ],
    ['expo-notifications', { icon: `${ASSET_DIRECTORY}/notification-icon.png`, color: BRAND_COLOR }],
    ['expo-camera', { cameraPermission, microphonePermission, barcodeScannerEnabled: false }],
    ['expo-image-picker', { cameraPermission, microphonePermission, photosPermission }],
    [
      'expo-calendar',
      {
        calendarPermission,
        writeOnlyCalendarPermission: calendarPermission,
        writeOnlyAccess: true,
        remindersPermission: false,
      },
    ],
    ['@config-plugins/react-native-webrtc', { cameraPermission, microphonePermission }],
    'expo-background-task',
    [
      '@sentry/react-native/expo',
      { organization: process.env.SENTRY_ORG ?? '', project: process.env.SENTRY_PROJECT ?? '' },
    ],
    // The job index is at most 64 shards of 1 MiB, so it cannot take the space that the edit queue needs.
    [`${PLUGIN_DIRECTORY}/withAsyncStorageLimit.js`, { megabytes: 100 }],
    `${PLUGIN_DIRECTORY}/withoutDevClient.js`,
  ],
  extra: {
    // src/services/core/configuration.ts names and validates these.
    settings: Object.fromEntries(Object.entries(process.env).filter(([name]) => name.startsWith('ROLELIGHT_PUBLIC_'))),
    eas: { projectId: process.env.EAS_PROJECT_ID },
  },
};

export default config;
