import * as Linking from 'expo-linking';
import * as SMS from 'expo-sms';

import type { Messaging } from '@/services/device';
import { logFailure } from '@/utils/log-failure';

/** Removes the formatting, including the "(0)" that is not dialled after a country code. */
function toDialledNumber(phone: string): string {
  return phone.replace(/^(\+.*)\(0\)/, '$1').replace(/[^\d+]/g, '');
}

export const messaging: Messaging = {
  async openSmsComposer(phones, body) {
    if (!(await SMS.isAvailableAsync())) return false;
    // It settles only when the user returns, and on Android always with `unknown`.
    SMS.sendSMSAsync(phones.map(toDialledNumber), body).catch(logFailure('The SMS composer'));
    return true;
  },

  openDialler(phone) {
    const url = `tel:${toDialledNumber(phone)}`;
    // iOS also rejects when the user cancels its call confirmation.
    return Linking.openURL(url).then(
      () => true,
      () => Linking.canOpenURL(url),
    );
  },
};
