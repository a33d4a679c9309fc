const permissionTexts = require('./config/permissionTexts');
const { version } = require('./package.json');

const appId = process.env.APP_ID || 'com.example.binjari';
const buildNumber = process.env.APP_BUILD_NUMBER || '1';
const mapsKey = process.env.GOOGLE_MAPS_API_KEY;

const PRIMARY = '#4F5FDB';
const image = (name) => `./src/assets/icons/${name}.png`;

// Libraries and the project template declare these for features that the app does not use.
const UNUSED_PERMISSIONS = [
  'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_CONTACTS',
  'com.google.android.c2dm.permission.RECEIVE',
];

module.exports = {
  name: 'Binjari',
  slug: 'binjari',
  version,
  scheme: 'binjari',
  userInterfaceStyle: 'light',
  icon: image('icon'),
  locales: {
    en: { ios: permissionTexts.en },
    ko: { ios: permissionTexts.ko },
  },
  ios: {
    bundleIdentifier: appId,
    buildNumber,
    supportsTablet: true,
    infoPlist: { ...permissionTexts.en },
  },
  android: {
    package: appId,
    versionCode: Number(buildNumber),
    // The device holds only a sign-in and a cache, and neither belongs in a cloud backup.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: image('adaptive'),
      monochromeImage: image('adaptive'),
      backgroundColor: PRIMARY,
    },
    blockedPermissions: UNUSED_PERMISSIONS,
    config: mapsKey ? { googleMaps: { apiKey: mapsKey } } : undefined,
  },
  web: { output: 'single' },
  extra: { hasGoogleMapsKey: Boolean(mapsKey) },
  plugins: [
    // The first plugin has the last word.
    './config/withoutRemotePush',
    'expo-contacts',
    ['expo-image-picker', { cameraPermission: false, microphonePermission: false }],
    ['expo-localization', { supportedLocales: Object.keys(permissionTexts) }],
    [
      'expo-location',
      {
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-media-library', { granularPermissions: [] }],
    ['expo-notifications', { icon: image('notification'), color: PRIMARY }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-splash-screen', { image: image('splash'), imageWidth: 160, backgroundColor: PRIMARY }],
  ],
};
