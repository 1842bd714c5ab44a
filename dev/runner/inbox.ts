import { rm } from 'node:fs/promises';

import { createTransport } from 'nodemailer';
import { z } from 'zod';

import {
  DEV_EMAIL_SENDER,
  getHostAndPort,
  getPort,
  getServerUrl,
  PROJECT_ID,
  type StackAddress,
} from '../stack-address';
import { repeatInBackground, startServerProcess, waitUntilReady } from './processes';
import { getStackPath } from './stack-directory';

const AUTH_POLL_INTERVAL_MS = 500;

const authCodesSchema = z.object({
  oobCodes: z.array(z.object({ email: z.string(), oobLink: z.string(), requestType: z.string() })),
});
type AuthCode = z.infer<typeof authCodesSchema>['oobCodes'][number];

export async function startInbox(address: StackAddress): Promise<void> {
  const mailDirectory = getStackPath(address, 'mail');
  await rm(mailDirectory, { recursive: true, force: true });
  startServerProcess(
    'maildev',
    [
      `--ip=${address.host}`,
      `--smtp=${getPort(address, 'smtp')}`,
      `--web=${getPort(address, 'inbox')}`,
      `--mail-directory=${mailDirectory}`,
      '--hide-extensions=STARTTLS',
    ],
    { logPath: getStackPath(address, 'inbox.log') },
  );
  await waitUntilReady('The inbox', () => fetch(`${getServerUrl(address, 'inbox')}/healthz`));
}

function composeAuthEmail({ oobLink, requestType }: AuthCode) {
  if (requestType !== 'PASSWORD_RESET') {
    return {
      subject: 'Verify your e-mail address',
      text: `Open this link to verify it:\n${oobLink}`,
    };
  }
  // The emulator has no reset form: it takes the new password from the link.
  const link = `${oobLink.replace(/&newPassword=[^&]*/, '')}&newPassword=new-password`;
  return {
    subject: 'Reset your password',
    text: `Open this link to change your password to "new-password":\n${link}`,
  };
}

/** The Auth emulator sends no e-mail, so its verification and reset links are mailed from here. */
export function forwardAuthEmails(address: StackAddress): void {
  const codesUrl = `${getServerUrl(address, 'auth')}/emulator/v1/projects/${PROJECT_ID}/oobCodes`;
  const transport = createTransport(`smtp://${getHostAndPort(address, 'smtp')}`);
  const forwardedLinks = new Set<string>();

  async function forwardNewCodes() {
    const { oobCodes } = authCodesSchema.parse(await (await fetch(codesUrl)).json());
    for (const code of oobCodes) {
      if (forwardedLinks.has(code.oobLink)) continue;
      forwardedLinks.add(code.oobLink);
      await transport.sendMail({
        from: DEV_EMAIL_SENDER,
        to: code.email,
        ...composeAuthEmail(code),
      });
    }
  }

  repeatInBackground('Forwarding Auth e-mails', AUTH_POLL_INTERVAL_MS, forwardNewCodes);
}
