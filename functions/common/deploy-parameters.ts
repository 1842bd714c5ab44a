import { defineInt, defineSecret, defineString } from 'firebase-functions/params';

export const smtpUrl = defineSecret('SMTP_URL', {
  description: 'The SMTP server with its credentials, as smtps://user:password@host:465',
});

export const emailSender = defineString('EMAIL_SENDER', {
  description: 'The From address of invitations and alerts',
});

export const minInstances = defineInt('MIN_INSTANCES', {
  default: 1,
  description: 'Warm instances of each time-critical function. At 0, a cold start delays an SOS.',
});
