import * as Linking from 'expo-linking';
import * as SMS from 'expo-sms';

import { formatDialledNumber } from '@domain/phone-number';

import type { Messaging } from '@/services/device';
import { logFailure } from '@/utils/log-failure';

export const messaging: Messaging = {
  async openSmsComposer(phones, body) {
    if (!(await SMS.isAvailableAsync())) return false;
    // It settles only when the user returns, and on Android always with `unknown`.
    SMS.sendSMSAsync(phones.map(formatDialledNumber), body).catch(logFailure('The SMS composer'));
    return true;
  },

  openDialler(phone) {
    const url = `tel:${formatDialledNumber(phone)}`;
    // iOS also rejects when the user cancels its call confirmation.
    return Linking.openURL(url).then(
      () => true,
      () => Linking.canOpenURL(url),
    );
  },
};
