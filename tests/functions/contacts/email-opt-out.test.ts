import { setEmailStopped } from '../../../functions/contacts/email-opt-out';
import { buildFix } from '../../support/builders';
import { buildRefusal } from '../support/build-refusal';
import { MUM_INPUT, setUpWalker } from '../support/contact-helpers';

const { server, walker, inviteContact, raiseSos, readLink, getSubjects } = setUpWalker();
let contactLinkId: string;

async function setStopped(isStopped: boolean) {
  await setEmailStopped(server.dependencies, await readLink(contactLinkId), isStopped);
  server.emailChannel.sentMessages.length = 0;
}

beforeEach(async () => {
  contactLinkId = await inviteContact();
});

it('sends no reminder and no "resolved" to a person who stops mail during an SOS', async () => {
  const { resolveSos } = await raiseSos();
  await setStopped(true);

  await server.advanceTime(120_000);
  await resolveSos();

  expect(getSubjects()).toEqual([]);
});

describe('a person who has stopped all mail', () => {
  beforeEach(() => setStopped(true));

  it('is shown so to the walker', async () => {
    expect(await readLink(contactLinkId)).toMatchObject({
      status: 'declined',
      emailProblem: 'stopped',
    });
  });

  it('gets no SOS e-mail', async () => {
    await raiseSos();

    expect(getSubjects()).toEqual([]);
  });

  it('gets no location message', async () => {
    const request = { contactLinkIds: [contactLinkId], fix: buildFix(), safeSpace: null };

    const response = await server.callFunction(walker, 'sendLocationMessage', request);

    expect([response.sentContactLinkIds, getSubjects()]).toEqual([[], []]);
  });

  it('cannot be invited again', async () => {
    await expect(
      server.callFunction(walker, 'resendInvitation', { contactLinkId }),
    ).rejects.toMatchObject(buildRefusal('contact_stopped_emails'));
  });

  it.each(['mum@example.test', 'mum+2@example.test'])(
    'cannot be removed and added again as %s',
    async (email) => {
      await server.callFunction(walker, 'removeContact', { contactLinkId });

      await expect(inviteContact({ email })).rejects.toMatchObject(
        buildRefusal('contact_stopped_emails'),
      );
    },
  );

  it('can be invited by another walker', async () => {
    await server.callFunction(await server.createUser(), 'addContact', MUM_INPUT);

    expect(getSubjects()).toHaveLength(1);
  });

  it('gets the SOS e-mail again after allowing mail', async () => {
    await setStopped(false);

    await raiseSos();

    expect(getSubjects()).toEqual(['SOS: Alex needs help']);
  });
});
