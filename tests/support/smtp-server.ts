import type { AddressInfo } from 'node:net';

import { type ParsedMail, simpleParser } from 'mailparser';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';

export const SMTP_SENDER = 'Waylight <alerts@example.test>';

export function buildSmtpError(responseCode: number, message: string) {
  return Object.assign(new Error(message), { responseCode });
}

/** Starts an SMTP server on loopback, with STARTTLS and smtp-server's self-signed certificate. */
async function startSmtpServer(options: SMTPServerOptions) {
  const state = {
    messages: [] as { recipients: string[]; mail: ParsedMail; isSecure: boolean }[],
    recipientCount: 0,
    /** Returns the reply to RCPT TO, or null to accept. */
    checkRecipient: (_address: string): Error | null => null,
    /** Runs once a message is stored. The server acknowledges it when this resolves. */
    beforeAcknowledge: async (): Promise<unknown> => undefined,
  };
  const server = new SMTPServer({
    disableReverseLookup: true,
    closeTimeout: 50,
    logger: false,
    onAuth: ({ username, password }, _session, callback) =>
      password === 'secret'
        ? callback(null, { user: username })
        : callback(new Error('Wrong password')),
    onRcptTo({ address }, _session, callback) {
      state.recipientCount += 1;
      callback(state.checkRecipient(address));
    },
    async onData(stream, { envelope, secure }, callback) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      state.messages.push({ recipients, mail: await simpleParser(stream), isSecure: secure });
      await state.beforeAcknowledge().then(() => callback(), callback);
    },
    ...options,
  });
  // A client that times out or refuses the certificate resets its connection.
  server.on('error', () => undefined);
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));
  const { port } = server.server.address() as AddressInfo;
  return Object.assign(state, {
    url: `smtp://waylight:secret@127.0.0.1:${port}?tls.rejectUnauthorized=false`,
    close: () => new Promise<void>((resolve) => server.close(resolve)),
  });
}

/** Returns a function that starts a server, which is closed after the current test. */
export function setUpSmtpServers() {
  const servers: { close(): Promise<void> }[] = [];
  afterEach(() => Promise.all(servers.splice(0).map((server) => server.close())));
  return async (options: SMTPServerOptions = {}) => {
    const server = await startSmtpServer(options);
    servers.push(server);
    return server;
  };
}
