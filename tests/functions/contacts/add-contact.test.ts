import { DAY_MS } from '@domain/time';

import { buildRefusal } from '../support/build-refusal';
import { MUM_INPUT, setUpWalker } from '../support/contact-helpers';

const { server, walker, inviteContact, raiseSos, readLink, readLinks, getSubjects } = setUpWalker();

async function inviteContacts(count: number) {
  for (let index = 0; index < count; index++)
    await inviteContact({ email: `friend${index}@example.test` });
}

describe('addContact', () => {
  it('stores an invited contact with a lower-case address', async () => {
    const id = await inviteContact({ email: ' Mum@Example.TEST ' });

    expect(await readLink(id)).toMatchObject({
      status: 'invited',
      email: 'mum@example.test',
      ownerName: 'Alex',
      ownerPhone: null,
      contactUserId: null,
    });
  });

  it('sends the invitation at once', async () => {
    await inviteContact();

    expect(server.emailChannel.sentMessages).toMatchObject([
      { to: 'mum@example.test', subject: 'Alex chose you as a safety contact' },
    ]);
  });

  it.each([
    ['a duplicate in another letter case', 'MUM@example.test', 'contact_duplicate'],
    ['the walker’s own address', 'Alex@example.test', 'contact_is_self'],
    ['a malformed address', 'mum@', 'invalid_request'],
    ['two addresses', 'a@example.test, b@example.test', 'invalid_request'],
    [
      'an address with a header after it',
      'a@example.test\r\nBcc: b@example.test',
      'invalid_request',
    ],
  ])('refuses %s', async (_, email, reason) => {
    await inviteContact();

    await expect(inviteContact({ email })).rejects.toMatchObject(buildRefusal(reason));
    expect(await readLinks()).toHaveLength(1);
  });

  it('refuses an eleventh contact', async () => {
    await inviteContacts(10);

    await expect(inviteContact()).rejects.toMatchObject(buildRefusal('contact_limit_reached'));
  });

  it('accepts the tenth contact from only one of two concurrent calls', async () => {
    await inviteContacts(9);

    const results = await Promise.allSettled([
      inviteContact(),
      inviteContact({ email: 'dad@example.test' }),
    ]);

    expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
      { reason: buildRefusal('contact_limit_reached') },
    ]);
    expect(await readLinks()).toHaveLength(10);
  });

  it('stores one link for two concurrent calls with one address', async () => {
    const results = await Promise.allSettled([inviteContact(), inviteContact()]);

    expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
      { reason: buildRefusal('contact_duplicate') },
    ]);
    expect(await readLinks()).toHaveLength(1);
  });

  it('accepts the address of a removed contact again', async () => {
    await server.callFunction(walker, 'removeContact', { contactLinkId: await inviteContact() });

    expect(await readLink(await inviteContact())).toMatchObject({ status: 'invited' });
  });

  it('works for a walker whose own e-mail is not verified', async () => {
    const unverifiedWalker = await server.createUser({}, false);

    await server.callFunction(unverifiedWalker, 'addContact', MUM_INPUT);

    expect(await readLinks()).toMatchObject([{ ownerId: unverifiedWalker.id }]);
  });

  it('alerts a contact who is added during an SOS', async () => {
    await raiseSos();

    await inviteContact();

    expect(getSubjects()).toContain('SOS: Alex needs help');
  });

  it('only invites a contact who is added during a practice', async () => {
    await raiseSos({ practiceContactLinkIds: [await inviteContact()] });

    await inviteContact({ email: 'dad@example.test' });

    const messages = server.emailChannel.sentMessages.filter(({ to }) => to === 'dad@example.test');
    expect(messages).toMatchObject([{ subject: 'Alex chose you as a safety contact' }]);
  });
});

describe('the daily limit of 20 invitations', () => {
  beforeEach(async () => {
    const contactLinkId = await inviteContact();
    for (let count = 1; count < 20; count++)
      await server.callFunction(walker, 'resendInvitation', { contactLinkId });
  });

  it('refuses the next invitation and stores no link', async () => {
    await expect(inviteContact({ email: 'dad@example.test' })).rejects.toMatchObject(
      buildRefusal('invitation_limit_reached'),
    );
    expect(await readLinks()).toHaveLength(1);
  });

  it('starts again on the next day', async () => {
    server.clock.advance(DAY_MS);

    await inviteContact({ email: 'dad@example.test' });

    expect(getSubjects()).toHaveLength(21);
  });
});
