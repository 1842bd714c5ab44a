import { setUpWalker } from '../support/contact-helpers';
import { PAGES_URL } from '../support/test-server';

const { server, walker, inviteContact, addAcceptedContact, raiseSos, readPage } = setUpWalker();

const createLiveLink = async (contactLinkId: string) =>
  (await server.callFunction(walker, 'createLiveLink', { contactLinkId })).url;

describe('createLiveLink', () => {
  it('gives an accepted contact’s live page', async () => {
    const { contactLinkId } = await addAcceptedContact();
    await raiseSos();

    const url = await createLiveLink(contactLinkId);

    expect(await readPage(url!.slice(PAGES_URL.length))).toContain('Live · updated');
  });

  it('gives no link for a contact who has not accepted', async () => {
    const contactLinkId = await inviteContact();
    await raiseSos();

    expect(await createLiveLink(contactLinkId)).toBeNull();
  });

  it('gives no link outside a real SOS', async () => {
    const { contactLinkId } = await addAcceptedContact();
    await raiseSos({ practiceContactLinkIds: [contactLinkId] });

    expect(await createLiveLink(contactLinkId)).toBeNull();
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
