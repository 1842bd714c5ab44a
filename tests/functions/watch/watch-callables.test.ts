import { setUpWalker } from '../support/contact-helpers';
import { PAGES_URL } from '../support/test-server';

const { server, walker, inviteContact, addAcceptedContact, raiseSos, readPage } = setUpWalker();

describe('createLiveLinks', () => {
  const phone = '07700 900123';
  const createLiveLinks = async (caller = walker) =>
    (await server.callFunction(caller, 'createLiveLinks', {})).links;

  it('gives an accepted contact’s live page', async () => {
    await addAcceptedContact({ phone });
    await raiseSos();

    const [{ url }] = await createLiveLinks();

    expect(await readPage(url.slice(PAGES_URL.length))).toContain('Live · updated');
  });

  it('gives no link for a contact who has not accepted', async () => {
    await inviteContact({ phone });
    await raiseSos();

    expect(await createLiveLinks()).toEqual([]);
  });

  it('gives no link outside a real SOS', async () => {
    const { contactLinkId } = await addAcceptedContact({ phone });
    await raiseSos({ practiceContactLinkIds: [contactLinkId] });

    expect(await createLiveLinks()).toEqual([]);
  });

  it('gives a contact none of the walker’s links', async () => {
    const { contact } = await addAcceptedContact({ phone });
    await raiseSos();

    expect(await createLiveLinks(contact)).toEqual([]);
  });
});

it('sendTestAlert e-mails the calling contact', async () => {
  const { contact, contactLinkId } = await addAcceptedContact();

  await server.callFunction(contact, 'sendTestAlert', { contactLinkId });

  expect(server.emailChannel.sentMessages.at(-1)).toMatchObject({
    to: 'mum@example.test',
    subject: 'Test: this is how Alex’s alerts arrive',
  });
});
