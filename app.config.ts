import type { ExpoConfig } from 'expo/config';
import {
  CodeGenerator,
  withAppDelegate,
  withInfoPlist,
  withMainApplication,
} from 'expo/config-plugins';

import { version } from './package.json';

const REQUIRED_SETTINGS = [
  'EXPO_PUBLIC_FIREBASE_API_KEY',
  'EXPO_PUBLIC_FIREBASE_PROJECT_ID',
  'EXPO_PUBLIC_FIREBASE_APP_ID',
  'GOOGLE_MAPS_ANDROID_API_KEY',
  'GOOGLE_MAPS_IOS_API_KEY',
  'APP_IDENTIFIER',
];

const AMBER = '#F7A93B';
const MICROPHONE_PURPOSE =
  'Waylight listens for your SOS phrase while it is open, if you switch on Voice SOS.';

/** What the server stores with an account, as `docs/privacy.md` lists it, in Apple's terms. */
const ACCOUNT_DATA_TYPES = [
  'Name',
  'EmailAddress',
  'PhoneNumber',
  'PreciseLocation',
  'Contacts',
  'Health',
  'OtherUserContent',
  'UserID',
  'DeviceID',
];

function describeCollectedData(type: string, isLinkedToUser: boolean) {
  return {
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
    NSPrivacyCollectedDataTypeLinked: isLinkedToUser,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
  };
}

export interface NativeSettings {
  identifier?: string;
  androidMapsKey?: string;
  iosMapsKey?: string;
  /** The path of `assets/` from the Expo project root. */
  assetsDirectory: string;
}

/** Returns 10203 for "1.2.3". Google Play refuses an upload whose `versionCode` has not increased. */
function calculateBuildNumber(semanticVersion: string): number {
  return semanticVersion.split('.').reduce((total, part) => total * 100 + Number(part), 0);
}

/** expo-task-manager's plugin always adds the `fetch` mode, and App Review rejects an unused one. */
function removeBackgroundFetchMode(config: ExpoConfig): ExpoConfig {
  return withInfoPlist(config, (mod) => {
    mod.modResults.UIBackgroundModes = mod.modResults.UIBackgroundModes?.filter(
      (mode) => mode !== 'fetch',
    );
    return mod;
  });
}

// React Native's OkHttp client has no timeouts and sends five requests to a host at once, so retries
// would queue behind a dead connection. HTTP/1.1 closes the connection of an aborted request, where
// HTTP/2 would reuse it. The read timeout exceeds Firestore's long poll and the slowest callable.
const HTTP_CLIENT_KOTLIN = `    com.facebook.react.modules.network.OkHttpClientProvider.setOkHttpClientFactory {
      com.facebook.react.modules.network.OkHttpClientProvider.createClientBuilder()
        .connectTimeout(10, java.util.concurrent.TimeUnit.SECONDS)
        .writeTimeout(30, java.util.concurrent.TimeUnit.SECONDS)
        .readTimeout(70, java.util.concurrent.TimeUnit.SECONDS)
        .protocols(listOf(okhttp3.Protocol.HTTP_1_1))
        .dispatcher(okhttp3.Dispatcher().apply { maxRequestsPerHost = 16 })
        .build()
    }`;

function configureHttpClient(config: ExpoConfig): ExpoConfig {
  return withMainApplication(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: HTTP_CLIENT_KOTLIN,
      tag: 'http-client',
      anchor: /super\.onCreate\(\)/,
      offset: 1,
      comment: '//',
    }).contents;
    return mod;
  });
}

/** iOS mutes haptics while an app records, and Voice SOS records throughout a walk. */
function allowHapticsDuringRecording(config: ExpoConfig): ExpoConfig {
  const insertions = [
    { tag: 'audio-session-import', anchor: /^import React$/, newSrc: 'import AVFoundation' },
    {
      tag: 'audio-session',
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      newSrc:
        '    try? AVAudioSession.sharedInstance().setAllowHapticsAndSystemSoundsDuringRecording(true)',
    },
  ];
  return withAppDelegate(config, (mod) => {
    mod.modResults.contents = insertions.reduce(
      (src, insertion) =>
        CodeGenerator.mergeContents({ ...insertion, src, offset: 0, comment: '//' }).contents,
      mod.modResults.contents,
    );
    return mod;
  });
}

/** The native project. A development build shares it, so that it has the same permissions. */
export function createNativeConfig({
  identifier,
  androidMapsKey,
  iosMapsKey,
  assetsDirectory,
}: NativeSettings): ExpoConfig {
  const notificationIcon = `${assetsDirectory}/notification-icon.png`;
  const buildNumber = calculateBuildNumber(version);
  const config: ExpoConfig = {
    name: 'Waylight',
    slug: 'waylight',
    scheme: 'waylight',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: `${assetsDirectory}/icon.png`,
    ios: {
      bundleIdentifier: identifier,
      buildNumber: String(buildNumber),
      config: { usesNonExemptEncryption: false },
      // `Linking.canOpenURL` rejects for a scheme that is not listed.
      // Without the `audio` mode, iOS mutes the spoken turns of a locked phone.
      infoPlist: { LSApplicationQueriesSchemes: ['tel'], UIBackgroundModes: ['audio'] },
      entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
      // `pod install` adds the libraries' required-reason APIs to this manifest.
      privacyManifests: {
        NSPrivacyTracking: false,
        NSPrivacyCollectedDataTypes: [
          ...ACCOUNT_DATA_TYPES.map((type) => describeCollectedData(type, true)),
          describeCollectedData('CrashData', false),
        ],
      },
    },
    android: {
      package: identifier,
      versionCode: buildNumber,
      // A backup would copy the sign-in, the contacts and a queued SOS to another phone.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: `${assetsDirectory}/adaptive-icon.png`,
        monochromeImage: `${assetsDirectory}/adaptive-icon-monochrome.png`,
        backgroundColor: AMBER,
      },
      permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
      blockedPermissions: [
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
      ],
    },
    plugins: [
      [
        'expo-splash-screen',
        {
          image: `${assetsDirectory}/splash-icon.png`,
          imageWidth: 120,
          backgroundColor: '#F4EEDF',
          dark: { backgroundColor: '#15140F' },
        },
      ],
      ['expo-secure-store', { faceIDPermission: false }],
      [
        'expo-location',
        {
          locationWhenInUsePermission:
            'Waylight uses your location to plan safer routes, find safe spaces and show your contacts where you are in an SOS.',
          locationAlwaysAndWhenInUsePermission:
            'Waylight keeps sharing your location with the contacts you choose, and during a security check or an SOS, while your phone is in your pocket.',
          locationAlwaysPermission: false,
          // App Store Connect rejects the upload without it, because expo-location links Core Motion.
          motionUsagePermission: 'Waylight does not read your motion or fitness activity.',
          isIosBackgroundLocationEnabled: true,
          isAndroidBackgroundLocationEnabled: true,
          isAndroidForegroundServiceEnabled: true,
          androidForegroundServiceIcon: notificationIcon,
        },
      ],
      [
        'expo-audio',
        {
          microphonePermission: MICROPHONE_PURPOSE,
          enableBackgroundPlayback: false,
          enableBackgroundRecording: false,
        },
      ],
      [
        'expo-speech-recognition',
        {
          microphonePermission: MICROPHONE_PURPOSE,
          speechRecognitionPermission:
            'Waylight recognises your SOS phrase, so that saying it twice alerts your contacts. It keeps no recording.',
        },
      ],
      ['expo-notifications', { icon: notificationIcon, color: AMBER }],
      [
        'react-native-maps',
        { androidGoogleMapsApiKey: androidMapsKey, iosGoogleMapsApiKey: iosMapsKey },
      ],
    ],
  };
  return allowHapticsDuringRecording(configureHttpClient(removeBackgroundFetchMode(config)));
}

/** The release app. Without a Maps key it would build, and then crash when the map opens. */
export default function createReleaseConfig(): ExpoConfig {
  const missingSettings = REQUIRED_SETTINGS.filter((name) => !process.env[name]);
  if (missingSettings.length > 0) {
    throw new Error(`A release build needs ${missingSettings.join(', ')}. See .env.example.`);
  }
  const config = createNativeConfig({
    identifier: process.env.APP_IDENTIFIER,
    androidMapsKey: process.env.GOOGLE_MAPS_ANDROID_API_KEY,
    iosMapsKey: process.env.GOOGLE_MAPS_IOS_API_KEY,
    assetsDirectory: './assets',
  });
  // The development launcher's URL scheme would otherwise be registered in a release too.
  config.plugins?.push(['expo-dev-client', { addGeneratedScheme: false }]);
  return config;
}
