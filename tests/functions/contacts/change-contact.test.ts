import { buildRefusal } from '../support/build-refusal';
import { MUM_INPUT, setUpWalker } from '../support/contact-helpers';

const {
  server,
  walker,
  inviteContact,
  addAcceptedContact,
  raiseSos,
  readLink,
  readLinks,
  readWatcherIds,
  readDocuments,
  getSubjects,
} = setUpWalker();

describe('updateContact', () => {
  it('changes the name and phone without a new invitation', async () => {
    const { contactLinkId } = await addAcceptedContact();

    await server.callFunction(walker, 'updateContact', {
      ...MUM_INPUT,
      contactLinkId,
      name: 'Mother',
      phone: '07700 900999',
    });

    expect(await readLink(contactLinkId)).toMatchObject({
      name: 'Mother',
      phone: '07700 900999',
      status: 'accepted',
    });
    expect(getSubjects()).toHaveLength(1);
  });

  it('refuses another contact’s address and keeps the link', async () => {
    await inviteContact();
    const contactLinkId = await inviteContact({ email: 'dad@example.test' });

    const update = server.callFunction(walker, 'updateContact', { ...MUM_INPUT, contactLinkId });

    await expect(update).rejects.toMatchObject(buildRefusal('contact_duplicate'));
    expect(await readLink(contactLinkId)).toMatchObject({
      email: 'dad@example.test',
      status: 'invited',
    });
  });
});

describe('updateContact with a new address', () => {
  let contactLinkId: string;
  const changeAddress = () =>
    server.callFunction(walker, 'updateContact', {
      ...MUM_INPUT,
      contactLinkId,
      email: 'new@example.test',
      shareLocation: true,
    });

  beforeEach(async () => {
    ({ contactLinkId } = await addAcceptedContact({ shareLocation: true }));
  });

  it('invites the new address, with sharing off', async () => {
    await changeAddress();

    expect((await readLinks()).filter(({ status }) => status !== 'removed')).toMatchObject([
      {
        email: 'new@example.test',
        status: 'invited',
        contactUserId: null,
        shareLocation: false,
        invitationState: 'sent',
      },
    ]);
  });

  it('ends the old address’s access', async () => {
    await changeAddress();

    expect(await readWatcherIds()).toEqual([]);
  });

  it('revokes the old address’s tokens', async () => {
    await changeAddress();

    expect(await readDocuments('linkTokens')).not.toContainEqual(
      expect.objectContaining({ contactLinkId }),
    );
  });

  it('alerts the new address during an SOS', async () => {
    await raiseSos();

    await changeAddress();

    expect(server.emailChannel.sentMessages).toContainEqual(
      expect.objectContaining({ to: 'new@example.test', subject: 'SOS: Alex needs help' }),
    );
  });
});

describe('removeContact', () => {
  it('ends access at once, during an SOS too', async () => {
    const { contactLinkId } = await addAcceptedContact({ shareLocation: true });
    await raiseSos();

    await server.callFunction(walker, 'removeContact', { contactLinkId });

    expect(await readWatcherIds()).toEqual([]);
    expect(await readLink(contactLinkId)).toMatchObject({
      status: 'removed',
      contactUserId: null,
      shareLocation: false,
      canWatch: false,
      ownerPhone: null,
      sos: null,
    });
  });

  it('revokes the contact’s tokens', async () => {
    await server.callFunction(walker, 'removeContact', { contactLinkId: await inviteContact() });

    expect(await readDocuments('linkTokens')).toEqual([]);
  });

  it('marks the link for the clean-up', async () => {
    await server.callFunction(walker, 'removeContact', { contactLinkId: await inviteContact() });

    const [link] = await readDocuments('contactLinks');
    expect(link.expiresAt.toDate()).toEqual(new Date('2027-01-16T20:00:00Z'));
  });
});

it.each(['updateContact', 'setContactSharing', 'removeContact', 'resendInvitation'] as const)(
  '%s refuses a caller who does not own the link',
  async (name) => {
    const { contact, contactLinkId } = await addAcceptedContact();

    const call = server.callFunction(contact, name, {
      ...MUM_INPUT,
      contactLinkId,
      shareLocation: true,
    });

    await expect(call).rejects.toMatchObject(buildRefusal('not_found'));
    expect(await readLink(contactLinkId)).toMatchObject({
      status: 'accepted',
      shareLocation: false,
    });
  },
);
