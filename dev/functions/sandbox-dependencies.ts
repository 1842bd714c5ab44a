import { SendError } from '@domain/sos/send-outcome';

import type { EmailChannel, FunctionDependencies } from '../../functions/dependencies';
import { createSmtpChannel } from '../../functions/emails/smtp-channel';
import { getSandboxTime } from '../control/sandbox';
import { DEV_EMAIL_SENDER, getFunctionsUrl, getHostAndPort } from '../stack-address';
import { getRequestContext } from './request-context';

const smtpChannel = createSmtpChannel(() => ({
  // The dev inbox has no certificate.
  url: `smtp://${getHostAndPort(getRequestContext().address, 'smtp')}?requireTLS=false`,
  sender: DEV_EMAIL_SENDER,
}));

const emailChannel: EmailChannel = {
  async send(message) {
    if (getRequestContext().sandbox.failingEmails.includes(message.to)) {
      throw new Error(`failingEmails includes ${message.to}`);
    }
    if (message.to.endsWith('.invalid')) throw new SendError('unknown_address');
    await smtpChannel.send(message);
  },
};

/** The dependencies that act on the current request's sandbox. */
export const sandboxDependencies = {
  clock: { now: () => getSandboxTime(getRequestContext().sandbox) },
  emailChannel,
  pushChannel: {
    async send(handle, payload) {
      const { control, sandbox } = getRequestContext();
      await control.recordPush({ handle, payload, isAccepted: !sandbox.isPushFailing });
      if (sandbox.isPushFailing) throw new Error(`Push to ${handle} failed: isPushFailing is set`);
    },
  },
  taskScheduler: {
    async schedule(work, dueAt) {
      await getRequestContext().control.scheduleTask({ work, dueAt });
    },
  },
  getPagesUrl() {
    const { address, sandboxId } = getRequestContext();
    return `${getFunctionsUrl(address, sandboxId)}/pages`;
  },
} satisfies Partial<FunctionDependencies>;
