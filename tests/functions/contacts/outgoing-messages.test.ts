import { processOutgoingMessage } from '../../../functions/contacts/outgoing-messages';
import { buildRefusal } from '../support/build-refusal';
import { setUpWalker } from '../support/contact-helpers';

const {
  server,
  walker,
  inviteContact,
  addAcceptedContact,
  readLink,
  getSubjects,
  findPagePath,
  postResponse,
} = setUpWalker();

describe('an invitation that the SMTP server rejects', () => {
  let contactLinkId: string;

  beforeEach(async () => {
    server.emailChannel.isFailing = true;
    contactLinkId = await inviteContact();
  });

  it('shows as queued', async () => {
    expect((await readLink(contactLinkId)).invitationState).toBe('queued');
  });

  it('shows as sent after a retry 30 s later', async () => {
    server.emailChannel.isFailing = false;

    await server.advanceTime(30_000);

    expect((await readLink(contactLinkId)).invitationState).toBe('sent');
  });

  it('shows as failed after 3 retries', async () => {
    for (let count = 0; count < 4; count++) await server.advanceTime(30_000);

    expect((await readLink(contactLinkId)).invitationState).toBe('failed');
    expect(server.emailChannel.attemptCount).toBe(4);
  });

  it('is not retried after 12 attempts', async () => {
    for (let count = 0; count < 20; count++) await server.advanceTime(3_600_000);

    expect(server.emailChannel.attemptCount).toBe(12);
  });

  it('is dropped when the contact is removed', async () => {
    await server.callFunction(walker, 'removeContact', { contactLinkId });

    await server.advanceTime(30_000);

    expect(server.emailChannel.attemptCount).toBe(1);
  });
});

it('does not send an invitation again for a duplicate task', async () => {
  await processOutgoingMessage(server.dependencies, await inviteContact());

  expect(getSubjects()).toHaveLength(1);
});

describe('resendInvitation', () => {
  it('invites a contact who declined', async () => {
    const contactLinkId = await inviteContact();
    await postResponse(findPagePath('invitation'), 'decline');

    await server.callFunction(walker, 'resendInvitation', { contactLinkId });

    expect((await readLink(contactLinkId)).status).toBe('invited');
    expect(getSubjects()).toHaveLength(2);
  });

  it('refuses a contact who has accepted', async () => {
    const { contactLinkId } = await addAcceptedContact();

    await expect(
      server.callFunction(walker, 'resendInvitation', { contactLinkId }),
    ).rejects.toMatchObject(buildRefusal('invalid_request'));
  });
});
