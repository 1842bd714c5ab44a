import { createSmtpChannel } from '../../../../functions/emails/smtp-channel';
import { buildSmtpError, setUpSmtpServers, SMTP_SENDER } from '../../../support/smtp-server';

const MESSAGE = {
  to: 'mum@example.test',
  subject: 'SOS: Zoë needs help',
  text: 'Near Bridge Street',
  html: '<p>Near Bridge Street</p>',
};

const startSmtpServer = setUpSmtpServers();
const createChannel = (url: string, timeoutMs?: number) =>
  createSmtpChannel(() => ({ url, sender: SMTP_SENDER }), timeoutMs);

function sendTenMessages(url: string) {
  const channel = createChannel(url);
  return Promise.all(Array.from({ length: 10 }, () => channel.send(MESSAGE)));
}

it('reads no settings before the first send', () => {
  const getSettings = jest.fn();

  createSmtpChannel(getSettings);

  expect(getSettings).not.toHaveBeenCalled();
});

it('delivers both parts from the configured sender, over TLS', async () => {
  const smtp = await startSmtpServer();

  await createChannel(smtp.url).send(MESSAGE);

  expect(smtp.messages).toMatchObject([
    {
      recipients: ['mum@example.test'],
      isSecure: true,
      mail: {
        from: { value: [{ name: 'Waylight', address: 'alerts@example.test' }] },
        subject: 'SOS: Zoë needs help',
        text: 'Near Bridge Street',
        html: '<p>Near Bridge Street</p>',
      },
    },
  ]);
});

it('sets the Message-ID and the high priority of a message', async () => {
  const smtp = await startSmtpServer();

  await createChannel(smtp.url).send({ ...MESSAGE, id: 'alert.1', isUrgent: true });

  const { messageId, headers } = smtp.messages[0].mail;
  expect([messageId, headers.get('priority')]).toEqual(['<alert.1@example.test>', 'high']);
});

it('keeps a line break in the subject from starting a header', async () => {
  const smtp = await startSmtpServer();

  await createChannel(smtp.url).send({ ...MESSAGE, subject: 'SOS\r\nBcc: other@example.test' });

  expect(smtp.messages).toMatchObject([
    { recipients: ['mum@example.test'], mail: { subject: 'SOS Bcc: other@example.test' } },
  ]);
});

describe('TLS', () => {
  it('sends no credentials to a server without STARTTLS', async () => {
    const onAuth = jest.fn();
    const smtp = await startSmtpServer({
      disabledCommands: ['STARTTLS'],
      allowInsecureAuth: true,
      onAuth,
    });

    await expect(createChannel(smtp.url).send(MESSAGE)).rejects.toMatchObject({
      cause: { code: 'ETLS' },
    });
    expect(onAuth).not.toHaveBeenCalled();
  });

  it('sends to a server without STARTTLS when the URL has requireTLS=false', async () => {
    const smtp = await startSmtpServer({ disabledCommands: ['STARTTLS'], allowInsecureAuth: true });

    await createChannel(`${smtp.url}&requireTLS=false`).send(MESSAGE);

    expect(smtp.messages).toMatchObject([{ isSecure: false }]);
  });

  it('refuses a certificate that is not trusted', async () => {
    const smtp = await startSmtpServer();

    await expect(createChannel(smtp.url.split('?')[0]).send(MESSAGE)).rejects.toMatchObject({
      failure: 'rejected',
      cause: { message: expect.stringContaining('certificate') },
    });
  });
});

describe('failures', () => {
  it.each([
    [451, '4.7.1 Greylisted, try again later', 'rejected'],
    [550, '5.1.1 No such user', 'unknown_address'],
    [550, 'No such mailbox', 'unknown_address'],
    [550, '5.4.5 Daily sending quota exceeded', 'rejected_permanently'],
    [550, 'Relaying denied', 'rejected_permanently'],
    [552, 'Mailbox full', 'rejected_permanently'],
  ])('reads the RCPT TO reply %i %s as %s', async (code, text, failure) => {
    const smtp = await startSmtpServer();
    smtp.checkRecipient = () => buildSmtpError(code, text);

    await expect(createChannel(smtp.url).send(MESSAGE)).rejects.toMatchObject({ failure });
  });

  it('does not classify a 550 reply to the content as an unknown address', async () => {
    const smtp = await startSmtpServer();
    smtp.beforeAcknowledge = () => Promise.reject(buildSmtpError(550, 'Refused'));

    await expect(createChannel(smtp.url).send(MESSAGE)).rejects.toMatchObject({
      failure: 'rejected_permanently',
    });
  });

  it('rejects when the server refuses the credentials', async () => {
    const smtp = await startSmtpServer();

    await expect(
      createChannel(smtp.url.replace('secret', 'wrong')).send(MESSAGE),
    ).rejects.toMatchObject({ failure: 'rejected_permanently', cause: { code: 'EAUTH' } });
  });

  it('reports a server that sends no greeting as rejected, because it has no copy', async () => {
    const smtp = await startSmtpServer({ onConnect: () => undefined });

    await expect(createChannel(smtp.url, 200).send(MESSAGE)).rejects.toMatchObject({
      failure: 'rejected',
    });
  });

  it('reports a message that the server never acknowledges as timed out', async () => {
    const smtp = await startSmtpServer();
    smtp.beforeAcknowledge = () => new Promise(() => undefined);

    await expect(createChannel(smtp.url, 3_000).send(MESSAGE)).rejects.toMatchObject({
      failure: 'timed_out',
    });
  });

  it('stops at the timeout when the server refuses every connection', async () => {
    const smtp = await startSmtpServer({
      onConnect: (_session, callback) => callback(buildSmtpError(421, 'Busy')),
    });

    await expect(createChannel(smtp.url, 600).send(MESSAGE)).rejects.toMatchObject({
      failure: 'rejected',
    });
  });
});

describe('the pool', () => {
  it('sends ten messages once each through a server that allows two connections', async () => {
    const smtp = await startSmtpServer({ maxClients: 2 });

    await sendTenMessages(smtp.url);

    expect(smtp.messages).toHaveLength(10);
  });

  it('transmits ten messages before the server has acknowledged any', async () => {
    const smtp = await startSmtpServer();
    const acknowledgements = [];
    smtp.beforeAcknowledge = () =>
      new Promise((acknowledge) => {
        if (acknowledgements.push(acknowledge) === 10) acknowledgements.forEach((run) => run());
      });

    await sendTenMessages(smtp.url);

    expect(smtp.messages).toHaveLength(10);
  });
});
