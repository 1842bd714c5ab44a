import { randomUUID } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';

import { Semaphore } from 'async-mutex';
import { createTransport } from 'nodemailer';
import { z } from 'zod';

import { SendError, type SendFailure } from '@domain/sos/send-outcome';
import { SECOND_MS } from '@domain/time';

import type { EmailChannel, EmailMessage } from '../dependencies';

/** It includes the wait for a connection, and is shorter than a delivery's lease. */
const SEND_TIMEOUT_MS = 20 * SECOND_MS;
const MAX_CONNECTION_COUNT = 10;
const BUSY_RETRY_INTERVAL_MS = 250;
/** The reply with which a server refuses a connection over its limit. */
const BUSY_RESPONSE_CODE = 421;

export interface SmtpSettings {
  /** For example `smtps://user:password@host:465`. With `smtp:`, STARTTLS is required. */
  url: string;
  sender: string;
}

const smtpReplySchema = z.object({
  responseCode: z.number(),
  response: z.string(),
  command: z.string(),
});

/** Policy and quota refusals also use 550, so the enhanced status code (RFC 3463) decides. */
function isUnknownAddress({ command, response }: z.infer<typeof smtpReplySchema>): boolean {
  if (command !== 'RCPT TO') return false;
  const statusCode = /\b5\.\d+\.\d+\b/.exec(response)?.[0];
  if (statusCode) return /^5\.1\.(0|1|2|3|6|10)$/.test(statusCode);
  return /^55[01]/.test(response) && !/relay|quota|limit|auth|sender|spam|block/i.test(response);
}

function classifyFailure(error: unknown, isTransmitted: boolean): SendFailure {
  const reply = smtpReplySchema.safeParse(error).data;
  if (!reply) return isTransmitted ? 'timed_out' : 'rejected';
  if (reply.responseCode < 500) return 'rejected';
  return isUnknownAddress(reply) ? 'unknown_address' : 'rejected_permanently';
}

function buildMail({ id = randomUUID(), isUrgent, ...content }: EmailMessage, sender: string) {
  const domain = /@([^\s>]+)/.exec(sender)?.[1];
  return {
    ...content,
    from: sender,
    messageId: `<${id}@${domain}>`,
    priority: isUrgent ? 'high' : 'normal',
    // RFC 3834: Auto-Submitted suppresses out-of-office replies.
    headers: { 'Auto-Submitted': 'auto-generated' },
  } as const;
}

/** Sends concurrently, and lowers its connection limit each time that the server refuses one. */
function createPool({ url, sender }: SmtpSettings) {
  const transport = createTransport({
    url,
    pool: true,
    maxConnections: MAX_CONNECTION_COUNT,
    // An option overrides the URL's own, which is how a server with no certificate opts out.
    requireTLS: new URL(url).searchParams.get('requireTLS') !== 'false',
  });
  const connections = new Semaphore(MAX_CONNECTION_COUNT);
  let connectionLimit = MAX_CONNECTION_COUNT;

  // The pool reads a message only once the server has accepted its envelope.
  const transmittedIds = new Set<unknown>();
  transport.use('stream', ({ data, message }, done) => {
    message.processFunc((stream) => {
      transmittedIds.add(data.messageId);
      return stream;
    });
    done();
  });

  async function send(mail: ReturnType<typeof buildMail>, signal: AbortSignal): Promise<void> {
    const [, release] = await connections.acquire();
    try {
      await transport.sendMail({ ...mail, signal });
      release();
    } catch (error) {
      if (smtpReplySchema.safeParse(error).data?.responseCode !== BUSY_RESPONSE_CODE) {
        release();
        const isTransmitted = transmittedIds.has(mail.messageId);
        throw new SendError(classifyFailure(error, isTransmitted), { cause: error });
      }
      await delay(BUSY_RETRY_INTERVAL_MS);
      // A permit that is not released lowers the limit.
      if (connectionLimit > 1) connectionLimit -= 1;
      else release();
      await send(mail, signal);
    }
  }

  return {
    sendCount: 0,
    send: (message: EmailMessage, signal: AbortSignal) => send(buildMail(message, sender), signal),
    close: () => transport.close(),
  };
}

/**
 * `getSettings` is called at a send, because deploy parameters have no value at module load. The
 * pool closes when it has nothing to send, because an idle instance cannot keep a connection alive.
 */
export function createSmtpChannel(
  getSettings: () => SmtpSettings,
  timeoutMs = SEND_TIMEOUT_MS,
): EmailChannel {
  let openPool: ReturnType<typeof createPool> | null = null;
  return {
    async send(message) {
      const pool = (openPool ??= createPool(getSettings()));
      pool.sendCount += 1;
      try {
        await pool.send(message, AbortSignal.timeout(timeoutMs));
      } finally {
        pool.sendCount -= 1;
        if (pool.sendCount === 0) {
          pool.close();
          openPool = null;
        }
      }
    },
  };
}
