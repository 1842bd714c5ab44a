import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';

import { type ParsedMail, simpleParser } from 'mailparser';
import { TimeoutError } from 'p-timeout';
import { SMTPServer } from 'smtp-server';

import { createSmtpChannel } from '../../../../functions/emails/smtp-channel';

const MESSAGE = {
  to: 'mum@example.test',
  subject: 'SOS: Zoë needs help',
  text: 'Near Bridge Street',
  html: '<p>Near Bridge Street</p>',
};

let receivedMessages: { recipients: string[]; mail: ParsedMail }[];
const smtpServer = new SMTPServer({
  disabledCommands: ['STARTTLS'],
  allowInsecureAuth: true,
  disableReverseLookup: true,
  onAuth: ({ username, password }, _session, callback) =>
    password === 'secret'
      ? callback(null, { user: username })
      : callback(new Error('Wrong password')),
  onRcptTo: ({ address }, _session, callback) =>
    callback(address === 'unknown@example.test' ? new Error('No such mailbox') : null),
  async onData(stream, { envelope }, callback) {
    const recipients = envelope.rcptTo.map(({ address }) => address);
    receivedMessages.push({ recipients, mail: await simpleParser(stream) });
    callback();
  },
});

function createChannel(password = 'secret') {
  const { port } = smtpServer.server.address() as AddressInfo;
  return createSmtpChannel(() => ({
    url: `smtp://waylight:${password}@127.0.0.1:${port}`,
    sender: 'Waylight <alerts@example.test>',
  }));
}

beforeAll(() => new Promise<void>((resolve) => smtpServer.listen(0, '127.0.0.1', resolve)));
beforeEach(() => {
  receivedMessages = [];
});
afterAll(() => new Promise<void>((resolve) => smtpServer.close(resolve)));

it('reads no settings before the first send', () => {
  const getSettings = jest.fn();

  createSmtpChannel(getSettings);

  expect(getSettings).not.toHaveBeenCalled();
});

it('delivers both parts from the configured sender', async () => {
  await createChannel().send(MESSAGE);

  expect(receivedMessages).toMatchObject([
    {
      recipients: ['mum@example.test'],
      mail: {
        from: { value: [{ name: 'Waylight', address: 'alerts@example.test' }] },
        subject: 'SOS: Zoë needs help',
        text: 'Near Bridge Street',
        html: '<p>Near Bridge Street</p>',
      },
    },
  ]);
});

it('keeps a line break in the subject from starting a header', async () => {
  await createChannel().send({ ...MESSAGE, subject: 'SOS\r\nBcc: other@example.test' });

  expect(receivedMessages).toMatchObject([
    { recipients: ['mum@example.test'], mail: { subject: 'SOS Bcc: other@example.test' } },
  ]);
});

it('rejects when the server refuses the recipient', async () => {
  await expect(createChannel().send({ ...MESSAGE, to: 'unknown@example.test' })).rejects.toThrow(
    'No such mailbox',
  );
});

it('rejects when the server refuses the credentials', async () => {
  await expect(createChannel('wrong').send(MESSAGE)).rejects.toThrow('Wrong password');
});

it('rejects with a TimeoutError when the server does not answer', async () => {
  const silentServer = createServer((socket) => socket.resume()).listen(0, '127.0.0.1');
  await once(silentServer, 'listening');
  const { port } = silentServer.address() as AddressInfo;
  const url = `smtp://127.0.0.1:${port}?greetingTimeout=20`;

  const sending = createSmtpChannel(() => ({ url, sender: 'alerts@example.test' })).send(MESSAGE);

  await expect(sending.finally(() => silentServer.close())).rejects.toThrow(TimeoutError);
});
