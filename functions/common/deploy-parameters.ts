import { defineInt, defineSecret, defineString } from 'firebase-functions/params';

export const smtpUrl = defineSecret('SMTP_URL', {
  description: 'The SMTP server with its credentials, as smtps://user:password@host:465',
});

export const emailSender = defineString('EMAIL_SENDER', {
  description: 'The From address of invitations and alerts',
});

const minInstances = defineInt('MIN_INSTANCES', {
  default: 1,
  description: 'Warm instances of each time-critical function. At 0, a cold start delays an SOS.',
});

/** Options for a function whose cold start would keep a walker or a contact waiting. */
export const WARM_OPTIONS = { minInstances };

/** Options for a function that can send e-mail. */
export const EMAIL_OPTIONS = { secrets: [smtpUrl] };

/** Options for a function that can send e-mail and whose cold start would delay an alert. */
export const TIME_CRITICAL_OPTIONS = { ...EMAIL_OPTIONS, ...WARM_OPTIONS };
