import { execFileSync } from 'node:child_process';

import createReleaseConfig from '../../app.config';

jest.mock('../../package.json', () => ({ version: '1.2.3' }));

const SETTINGS = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'project',
  EXPO_PUBLIC_FIREBASE_APP_ID: 'app',
  GOOGLE_MAPS_ANDROID_API_KEY: 'android-key',
  GOOGLE_MAPS_IOS_API_KEY: 'ios-key',
  APP_IDENTIFIER: 'org.example.waylight',
};

it.each(Object.keys(SETTINGS))('refuses a release build without %s', (name) => {
  jest.replaceProperty(process, 'env', { ...SETTINGS, [name]: '' });

  expect(createReleaseConfig).toThrow(`A release build needs ${name}. See .env.example.`);
});

it('derives the build numbers from the version', () => {
  jest.replaceProperty(process, 'env', SETTINGS);

  expect(createReleaseConfig()).toMatchObject({
    android: { versionCode: 10203 },
    ios: { buildNumber: '10203' },
  });
});

/** Returns the file at `path` in Expo's template after the mod `modName` has changed it. */
async function applyMod(platform: string, modName: string, path: string) {
  const contents = execFileSync(
    'tar',
    ['-xzOf', 'node_modules/expo/template.tgz', `package/${platform}/${path}`],
    { encoding: 'utf8' },
  );
  jest.replaceProperty(process, 'env', SETTINGS);
  const config = createReleaseConfig();
  const mod = config['mods'][platform][modName];
  const { modResults } = await mod({ ...config, modRequest: {}, modResults: { contents } });
  return modResults.contents;
}

it("gives Android's HTTP client timeouts before React Native loads", async () => {
  const path = 'app/src/main/java/com/helloworld/MainApplication.kt';

  expect(await applyMod('android', 'mainApplication', path)).toMatch(
    /super\.onCreate.*readTimeout\(70.*loadReactNative\(this\)/s,
  );
});

it('allows haptics during recording at the launch of the iOS app', async () => {
  expect(await applyMod('ios', 'appDelegate', 'HelloWorld/AppDelegate.swift')).toMatch(
    /import AVFoundation.*didFinishLaunching.*SoundsDuringRecording\(true\).*startReactNative/s,
  );
});
