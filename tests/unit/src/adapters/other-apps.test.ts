import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import * as IntentLauncher from 'expo-intent-launcher';
import * as Linking from 'expo-linking';
import * as SMS from 'expo-sms';

import { filePicker } from '@/adapters/file-picker';
import { messaging } from '@/adapters/messaging';
import { systemLinks } from '@/adapters/system-links';

jest.mock('expo-constants', () => ({
  expoConfig: { android: { package: 'org.example.waylight' } },
}));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({ File: jest.fn() }));
jest.mock('expo-intent-launcher', () => ({
  ActivityAction: { REQUEST_SCHEDULE_EXACT_ALARM: 'android.settings.REQUEST_SCHEDULE_EXACT_ALARM' },
  startActivityAsync: jest.fn(),
}));
jest.mock('expo-linking', () => ({ openURL: jest.fn(async () => true), canOpenURL: jest.fn() }));
jest.mock('expo-sms', () => ({
  isAvailableAsync: jest.fn(async () => true),
  sendSMSAsync: jest.fn(),
}));

describe('messaging', () => {
  it('does not wait for the user to leave the SMS composer', async () => {
    jest.mocked(SMS.sendSMSAsync).mockReturnValue(new Promise(() => undefined));

    expect(await messaging.openSmsComposer(['07700 900123'], 'Help')).toBe(true);
  });

  it('reports a device that cannot send texts', async () => {
    jest.mocked(SMS.isAvailableAsync).mockResolvedValueOnce(false);

    expect(await messaging.openSmsComposer(['07700 900123'], 'Help')).toBe(false);
  });

  it('reports a phone that has no default SMS app', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
    jest.mocked(SMS.sendSMSAsync).mockRejectedValueOnce(new Error('No messaging application'));

    expect(await messaging.openSmsComposer(['07700 900123'], 'Help')).toBe(false);
  });

  it.each([
    ['07700 900123', 'tel:07700900123'],
    ['+44 (0)7700 900-123', 'tel:+447700900123'],
    ['(0117) 496 0000', 'tel:01174960000'],
  ])('dials %s as %s', async (phone, expectedUrl) => {
    await messaging.openDialler(phone);

    expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
  });

  it('reports a device that cannot make calls', async () => {
    jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('No handler for tel:'));
    jest.mocked(Linking.canOpenURL).mockResolvedValueOnce(false);

    expect(await messaging.openDialler('112')).toBe(false);
  });

  it('does not report a cancelled call confirmation as a failure', async () => {
    jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('Unable to open URL: tel:112'));
    jest.mocked(Linking.canOpenURL).mockResolvedValueOnce(true);

    expect(await messaging.openDialler('112')).toBe(true);
  });
});

it('opens the exact-alarm setting of this app', async () => {
  await systemLinks.openExactAlarmSettings();

  expect(IntentLauncher.startActivityAsync).toHaveBeenCalledWith(
    'android.settings.REQUEST_SCHEDULE_EXACT_ALARM',
    { data: 'package:org.example.waylight' },
  );
});

describe('filePicker', () => {
  function pickFile(bytes: Uint8Array) {
    jest.mocked(File).mockReturnValue({ size: bytes.length, bytes: async () => bytes });
    jest.mocked(getDocumentAsync).mockResolvedValue({
      canceled: false,
      assets: [{ name: 'lights.csv', uri: 'file:///lights.csv' }],
    });
    return filePicker.pickFile();
  }

  it('reads the picked file', async () => {
    const file = await pickFile(Buffer.from('Café', 'utf8'));

    expect(await file.readText()).toBe('Café');
  });

  it('reads a byte that is not UTF-8 as the replacement character', async () => {
    const file = await pickFile(Buffer.from('Café Nero', 'latin1'));

    expect(await file.readText()).toBe('Caf\uFFFD Nero');
  });

  it('resolves to null when dismissed', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await filePicker.pickFile()).toBeNull();
  });
});
