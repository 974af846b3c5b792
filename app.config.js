const { version } = require('./package.json');

const APPLICATION_ID = 'app.kinora.player';
const BACKGROUND_COLOR = '#0F0F23';
const LOCAL_NETWORK_PURPOSE =
  'Kinora finds TVs, servers and your other devices on your Wi-Fi to play, cast, share and receive videos.';

module.exports = {
  name: 'Kinora',
  slug: 'kinora',
  version,
  // Google's sign-in returns to the application id.
  scheme: ['kinora', APPLICATION_ID],
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    usesAppleSignIn: true,
    entitlements: { 'com.apple.developer.networking.multicast': true },
    infoPlist: {
      NSBonjourServices: ['_kinora._tcp'],
      NSLocalNetworkUsageDescription: LOCAL_NETWORK_PURPOSE,
      NSAppTransportSecurity: { NSAllowsLocalNetworking: true },
      UIFileSharingEnabled: true,
      LSSupportsOpeningDocumentsInPlace: true,
    },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BACKGROUND_COLOR },
    permissions: ['ACCESS_NETWORK_STATE', 'ACCESS_WIFI_STATE', 'CHANGE_WIFI_MULTICAST_STATE'],
  },
  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 120, backgroundColor: BACKGROUND_COLOR },
    ],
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
    ['expo-media-control', { enableBackgroundAudio: false }],
    'expo-apple-authentication',
    'expo-web-browser',
    'expo-screen-orientation',
    'expo-background-task',
    'expo-notifications',
    'expo-widgets',
  ],
};
