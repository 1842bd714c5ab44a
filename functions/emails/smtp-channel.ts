import { createTransport } from 'nodemailer';
import { TimeoutError } from 'p-timeout';

import { SECOND_MS } from '@domain/time';

import type { EmailChannel } from '../dependencies';

/** nodemailer's defaults are minutes, which is longer than a delivery's lease. */
const SMTP_TIMEOUT_MS = 8 * SECOND_MS;

export interface SmtpSettings {
  /** For example `smtps://user:password@host:465`. */
  url: string;
  sender: string;
}

/**
 * `getSettings` is called at each send, because deploy parameters have no value at module load.
 * Each message has its own connection, so that a slow recipient delays no other.
 */
export function createSmtpChannel(getSettings: () => SmtpSettings): EmailChannel {
  return {
    async send(message) {
      const { url, sender } = getSettings();
      const transport = createTransport({
        url,
        dnsTimeout: SMTP_TIMEOUT_MS,
        connectionTimeout: SMTP_TIMEOUT_MS,
        greetingTimeout: SMTP_TIMEOUT_MS,
        socketTimeout: SMTP_TIMEOUT_MS,
      });
      try {
        // RFC 3834: Auto-Submitted suppresses out-of-office replies.
        const headers = { 'Auto-Submitted': 'auto-generated' };
        await transport.sendMail({ ...message, from: sender, headers });
      } catch (error) {
        // The server may have accepted the message before it went silent, so callers must know.
        const isTimeout = error instanceof Error && 'code' in error && error.code === 'ETIMEDOUT';
        throw isTimeout ? new TimeoutError(`SMTP: ${error.message}`, { cause: error }) : error;
      }
    },
  };
}
