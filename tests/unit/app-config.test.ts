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

it("gives Android's HTTP client timeouts before React Native loads", async () => {
  const contents = execFileSync(
    'tar',
    [
      '-xzOf',
      'node_modules/expo/template.tgz',
      'package/android/app/src/main/java/com/helloworld/MainApplication.kt',
    ],
    { encoding: 'utf8' },
  );
  jest.replaceProperty(process, 'env', SETTINGS);
  const config = createReleaseConfig();

  const { modResults } = await config['mods'].android.mainApplication({
    ...config,
    modRequest: {},
    modResults: { contents },
  });

  expect(modResults.contents).toMatch(/super\.onCreate.*readTimeout\(70.*loadReactNative\(this\)/s);
});
