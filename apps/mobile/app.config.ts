import type { ExpoConfig } from 'expo/config';
import packageJson from './package.json';

// Expo evaluates this file without a bundler, so it cannot import the theme package.
const ACCENT_COLOR = '#BC3E1C';
const LIGHT_BACKGROUND_COLOR = '#FBF6EF';
const DARK_BACKGROUND_COLOR = '#191412';

const PHOTOS_PERMISSION =
  'Potluck uploads only the photos you choose, for an event’s album or your profile.';
const LINK_PATH_PREFIXES = ['/i/', '/j/'];

const applicationId = process.env.APPLICATION_ID ?? 'app.potluck.mobile';
const serverUrl = URL.parse(process.env.EXPO_PUBLIC_SERVER_URL ?? '');
// Both platforms verify a domain over HTTPS only.
const linkHosts = serverUrl?.protocol === 'https:' ? [serverUrl.hostname] : [];

// Android refuses plain HTTP in a release build, and without an address the app stops at launch.
if (process.env.EAS_BUILD && serverUrl?.protocol !== 'https:') {
  throw new Error('EXPO_PUBLIC_SERVER_URL must be an https URL in an EAS build');
}

const config: ExpoConfig = {
  name: 'Potluck',
  description: 'Plan a gathering together: invitations, a shared list, chat and photos.',
  slug: 'potluck',
  scheme: 'potluck',
  version: packageJson.version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  primaryColor: ACCENT_COLOR,
  ios: {
    bundleIdentifier: applicationId,
    supportsTablet: true,
    associatedDomains: linkHosts.map((host) => `applinks:${host}`),
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: applicationId,
    googleServicesFile: process.env.GOOGLE_SERVICES_JSON,
    // A restored backup would bring back cached guest lists and replay old unsent writes.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: ACCENT_COLOR,
    },
    blockedPermissions: [
      'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_CONTACTS',
    ],
    intentFilters: linkHosts.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: LINK_PATH_PREFIXES.map((pathPrefix) => ({ scheme: 'https', host, pathPrefix })),
    })),
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    ['expo-router', { root: 'src/app', sitemap: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 160,
        backgroundColor: LIGHT_BACKGROUND_COLOR,
        dark: { image: './assets/splash-icon.png', backgroundColor: DARK_BACKGROUND_COLOR },
      },
    ],
    [
      'expo-contacts',
      {
        contactsPermission:
          'Potluck shows your contacts so you can choose who to invite. Only the people you choose are sent to our server.',
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: PHOTOS_PERMISSION,
        cameraPermission:
          'Potluck uses the camera when you take a photo for an event’s album or your profile.',
        microphonePermission: false,
      },
    ],
    [
      'expo-media-library',
      {
        photosPermission: PHOTOS_PERMISSION,
        savePhotosPermission: 'Potluck adds an event’s photo to your library when you choose Save.',
        granularPermissions: [],
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: ACCENT_COLOR }],
    ['expo-secure-store', { faceIDPermission: false }],
    // Android would mirror the English interface on a phone set to a right-to-left language.
    ['expo-localization', { supportsRTL: false }],
    'expo-sqlite',
  ],
  extra: { eas: { projectId: process.env.EAS_PROJECT_ID } },
};

export default config;
