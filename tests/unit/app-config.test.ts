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
