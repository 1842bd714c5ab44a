import { buildRefusal } from '../support/build-refusal';
import { setUpWalker } from '../support/contact-helpers';

const {
  server,
  walker,
  inviteContact,
  addAcceptedContact,
  readLink,
  readWatcherIds,
  findPagePath,
  postResponse,
} = setUpWalker();
const createMum = (isEmailVerified = true) =>
  server.createUser({ email: 'mum@example.test' }, isEmailVerified);

describe('respondToInvitation', () => {
  it('links the contact who accepts, and shows them the walker’s phone', async () => {
    const { contact, contactLinkId } = await addAcceptedContact();

    expect(await readLink(contactLinkId)).toMatchObject({
      status: 'accepted',
      contactUserId: contact.id,
      ownerPhone: '07700 900456',
    });
  });

  it('does not link the contact who declines', async () => {
    const contactLinkId = await inviteContact();

    await server.callFunction(await createMum(), 'respondToInvitation', {
      contactLinkId,
      isAccepted: false,
    });

    expect(await readLink(contactLinkId)).toMatchObject({
      status: 'declined',
      contactUserId: null,
    });
  });

  it('matches the address in any letter case', async () => {
    const contactLinkId = await inviteContact();
    const mum = await createMum();
    mum.token.email = 'Mum@Example.test';

    await server.callFunction(mum, 'respondToInvitation', { contactLinkId, isAccepted: true });

    expect((await readLink(contactLinkId)).status).toBe('accepted');
  });

  it('refuses an unverified account with the contact’s address', async () => {
    const request = { contactLinkId: await inviteContact(), isAccepted: true };

    await expect(
      server.callFunction(await createMum(false), 'respondToInvitation', request),
    ).rejects.toMatchObject(buildRefusal('email_not_verified'));
  });

  it('refuses an account with another address', async () => {
    const request = { contactLinkId: await inviteContact(), isAccepted: true };

    await expect(server.callFunction(walker, 'respondToInvitation', request)).rejects.toMatchObject(
      buildRefusal('not_found'),
    );
  });

  it('refuses a removed contact', async () => {
    const request = { contactLinkId: await inviteContact(), isAccepted: true };
    await server.callFunction(walker, 'removeContact', request);

    await expect(
      server.callFunction(await createMum(), 'respondToInvitation', request),
    ).rejects.toMatchObject(buildRefusal('not_found'));
  });

  it('needs a new invitation after a decline', async () => {
    const [mum, contactLinkId] = [await createMum(), await inviteContact()];
    await server.callFunction(mum, 'respondToInvitation', { contactLinkId, isAccepted: false });

    const response = server.callFunction(mum, 'respondToInvitation', {
      contactLinkId,
      isAccepted: true,
    });

    await expect(response).rejects.toMatchObject(buildRefusal('not_found'));
  });
});

describe('stopFollowing', () => {
  it('shows the contact as declined and ends their access', async () => {
    const { contact, contactLinkId } = await addAcceptedContact({ shareLocation: true });

    await server.callFunction(contact, 'stopFollowing', { contactLinkId });

    expect(await readLink(contactLinkId)).toMatchObject({
      status: 'declined',
      contactUserId: null,
    });
    expect(await readWatcherIds()).toEqual([]);
  });

  it('refuses anyone but the contact', async () => {
    const { contactLinkId } = await addAcceptedContact();

    const call = server.callFunction(await server.createUser(), 'stopFollowing', { contactLinkId });

    await expect(call).rejects.toMatchObject(buildRefusal('not_found'));
  });
});

describe('syncContactLinks', () => {
  it('links someone who accepted on the page and signs in later', async () => {
    await inviteContact({ shareLocation: true });
    await postResponse(findPagePath('invitation'), 'accept');
    const mum = await createMum();

    await server.callFunction(mum, 'syncContactLinks', {});

    expect(await readWatcherIds()).toEqual([mum.id]);
  });

  it('does not link an unverified account', async () => {
    const contactLinkId = await inviteContact();
    await postResponse(findPagePath('invitation'), 'accept');

    await server.callFunction(await createMum(false), 'syncContactLinks', {});

    expect((await readLink(contactLinkId)).contactUserId).toBeNull();
  });

  it('does not accept an open invitation', async () => {
    const contactLinkId = await inviteContact();

    await server.callFunction(await createMum(), 'syncContactLinks', {});

    expect(await readLink(contactLinkId)).toMatchObject({ status: 'invited', contactUserId: null });
  });

  it('copies the walker’s new name and phone onto their links', async () => {
    const { contactLinkId } = await addAcceptedContact();
    await server.firestore.doc(`users/${walker.id}`).update({ displayName: 'Alexis', phone: null });

    await server.callFunction(walker, 'syncContactLinks', {});

    expect(await readLink(contactLinkId)).toMatchObject({ ownerName: 'Alexis', ownerPhone: null });
  });
});
