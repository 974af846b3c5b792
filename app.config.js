const { version } = require('./package.json');
const { BLOCKED_PERMISSIONS } = require('./plugins/config/blockedPermissions');
const {
  ANDROID_MIME_TYPES,
  ANDROID_SHARE_MIME_TYPES,
  IOS_DOCUMENT_TYPES,
} = require('./plugins/config/documentTypes');
const { PRIVACY_MANIFEST } = require('./plugins/config/privacyManifest');
const { parseApiUrl } = require('./src/config/apiUrl');

const APPLICATION_ID = 'app.kinora.player';
const APP_GROUP_ID = `group.${APPLICATION_ID}`;
const ACCENT_COLOR = '#7C3AED';
const BACKGROUND_COLOR = '#0F0F23';
// Its name becomes that of an Android resource, which allows no hyphen.
const NOTIFICATION_ICON = './assets/notification_icon.png';
const MAX_SHARED_FILE_COUNT = 500;
const LOCAL_NETWORK_PURPOSE =
  'Kinora finds TVs, servers and your other devices on your Wi-Fi to play, cast, share and receive videos.';

// An address that the app would refuse at launch fails the build instead.
parseApiUrl(process.env.EXPO_PUBLIC_API_URL);

module.exports = {
  name: 'Kinora',
  slug: 'kinora',
  version,
  // It must be one string: expo-sharing's extension crashes on a list.
  scheme: 'kinora',
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  experiments: { inlineModules: { watchedDirectories: ['app-intents'] } },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    usesAppleSignIn: true,
    entitlements: { 'com.apple.developer.networking.multicast': true },
    privacyManifests: PRIVACY_MANIFEST,
    infoPlist: {
      ...IOS_DOCUMENT_TYPES,
      NSBonjourServices: ['_kinora._tcp'],
      NSLocalNetworkUsageDescription: LOCAL_NETWORK_PURPOSE,
      NSAppTransportSecurity: { NSAllowsLocalNetworking: true },
      UIFileSharingEnabled: true,
      LSSupportsOpeningDocumentsInPlace: true,
    },
  },
  android: {
    package: APPLICATION_ID,
    // Google's sign-in returns to the application id, which iOS registers as a scheme by default.
    scheme: APPLICATION_ID,
    // The database's key never leaves the Keystore, so a restored database could not be opened.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BACKGROUND_COLOR,
    },
    permissions: [
      'ACCESS_NETWORK_STATE',
      'ACCESS_WIFI_STATE',
      'CHANGE_WIFI_MULTICAST_STATE',
      'POST_NOTIFICATIONS',
    ],
    blockedPermissions: BLOCKED_PERMISSIONS,
    intentFilters: [
      {
        action: 'VIEW',
        category: ['DEFAULT'],
        data: ANDROID_MIME_TYPES.map((mimeType) => ({ scheme: 'content', mimeType })),
      },
    ],
  },
  plugins: [
    './plugins/withoutUnusedIosCapabilities',
    './plugins/withAndroidShortcuts',
    './plugins/withShareExtensionName',
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 120, backgroundColor: BACKGROUND_COLOR },
    ],
    // Servers and TVs on a home network speak plain HTTP, at addresses that cannot be listed in advance.
    ['expo-build-properties', { android: { usesCleartextTraffic: true } }],
    ['expo-sqlite', { useSQLCipher: true }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-image-picker',
      {
        photosPermission: 'Kinora imports the videos and posters that you choose.',
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    ['expo-video', { supportsBackgroundPlayback: true, supportsPictureInPicture: true }],
    [
      'expo-libvlc-player',
      { supportsBackgroundPlayback: true, localNetworkPermission: LOCAL_NETWORK_PURPOSE },
    ],
    ['expo-media-control', { enableBackgroundAudio: false, notificationIcon: NOTIFICATION_ICON }],
    'expo-apple-authentication',
    'expo-web-browser',
    'expo-screen-orientation',
    'expo-background-task',
    ['expo-notifications', { icon: NOTIFICATION_ICON, color: ACCENT_COLOR }],
    ['expo-widgets', { bundleIdentifier: `${APPLICATION_ID}.widgets`, groupIdentifier: APP_GROUP_ID }],
    'expo-app-intents',
    [
      'expo-sharing',
      {
        ios: {
          enabled: true,
          extensionBundleIdentifier: `${APPLICATION_ID}.share`,
          appGroupId: APP_GROUP_ID,
          activationRule: {
            supportsMovieWithMaxCount: MAX_SHARED_FILE_COUNT,
            supportsFileWithMaxCount: MAX_SHARED_FILE_COUNT,
          },
        },
        android: {
          enabled: true,
          singleShareMimeTypes: ANDROID_SHARE_MIME_TYPES,
          multipleShareMimeTypes: ANDROID_SHARE_MIME_TYPES,
        },
      },
    ],
  ],
};
