import * as Linking from 'expo-linking';
import * as SMS from 'expo-sms';
import pTimeout, { TimeoutError } from 'p-timeout';

import { formatDialledNumber } from '@domain/phone-number';

import type { Messaging } from '@/services/device';
import { logFailure } from '@/utils/log-failure';

/** A composer that cannot open rejects at once. An open one settles only when the user returns. */
const COMPOSER_FAILURE_TIMEOUT_MS = 300;

export const messaging: Messaging = {
  async openSmsComposer(phones, body) {
    if (!(await SMS.isAvailableAsync())) return false;
    const composition = SMS.sendSMSAsync(phones.map(formatDialledNumber), body);
    composition.catch(logFailure('openSmsComposer'));
    return pTimeout(composition, { milliseconds: COMPOSER_FAILURE_TIMEOUT_MS }).then(
      () => true,
      (error: unknown) => error instanceof TimeoutError,
    );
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
