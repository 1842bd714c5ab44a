import { START_TIME } from '../../support/builders';
import { setUpWalker } from '../support/contact-helpers';
import { buildCheckRequest } from '../support/sos-scenario';

const {
  server,
  walker,
  inviteContact,
  addAcceptedContact,
  raiseSos,
  setLiveFix,
  findPagePath,
  postResponse,
  readLink,
  readWatcherIds,
  readDocuments,
} = setUpWalker();

describe('outside an SOS', () => {
  it('lets an accepted contact watch once sharing is on', async () => {
    const { contact, contactLinkId } = await addAcceptedContact();

    await server.callFunction(walker, 'setContactSharing', { contactLinkId, shareLocation: true });

    expect(await readWatcherIds()).toEqual([contact.id]);
  });

  it('ends access when sharing is switched off', async () => {
    const { contactLinkId } = await addAcceptedContact({ shareLocation: true });

    await server.callFunction(walker, 'setContactSharing', { contactLinkId, shareLocation: false });

    expect(await readWatcherIds()).toEqual([]);
  });

  it('gives an invited contact no access when sharing is on', async () => {
    expect(await readLink(await inviteContact({ shareLocation: true }))).toMatchObject({
      canWatch: false,
    });
  });

  it('does not count a contact without the app as watching when sharing is on', async () => {
    const contactLinkId = await inviteContact({ shareLocation: true });

    await postResponse(findPagePath('invitation'), 'accept');

    expect(await readLink(contactLinkId)).toMatchObject({ status: 'accepted', canWatch: false });
  });
});

describe('the live location, when a contact gains access', () => {
  it('is deleted when it is stale from a period with no watcher', async () => {
    await setLiveFix({});

    await addAcceptedContact({ shareLocation: true });

    expect(await readDocuments('liveLocations')).toEqual([]);
  });

  it.each([
    [
      'another contact is watching',
      () => addAcceptedContact({ email: 'dad@example.test', shareLocation: true }),
    ],
    ['a check is running', () => server.callFunction(walker, 'startCheck', buildCheckRequest())],
    ['an SOS is active', () => raiseSos()],
  ])('is kept while %s', async (_description, arrange) => {
    await arrange();
    await setLiveFix({});

    await addAcceptedContact({ shareLocation: true });

    expect(await readDocuments('liveLocations')).toHaveLength(1);
  });
});

describe('in an SOS', () => {
  it('lets an accepted contact watch while sharing is off', async () => {
    const { contact } = await addAcceptedContact();

    await raiseSos();

    expect(await readWatcherIds()).toEqual([contact.id]);
  });

  it('shows an invited contact no summary', async () => {
    const contactLinkId = await inviteContact();

    await raiseSos();

    expect(await readLink(contactLinkId)).toMatchObject({
      canWatch: false,
      sos: null,
      ownerPhone: null,
    });
  });

  it('gives the summary and access to a contact who accepts after it began', async () => {
    const { sosId } = await raiseSos();

    const { contactLinkId } = await addAcceptedContact();

    expect(await readLink(contactLinkId)).toMatchObject({
      canWatch: true,
      sos: { sosId, state: 'active' },
    });
  });

  it('keeps a contact’s acknowledgement when the links change', async () => {
    const { contact, contactLinkId } = await addAcceptedContact();
    const { sosId } = await raiseSos();
    await server.callFunction(contact, 'markAlertSeen', { contactLinkId, sosId, isOnMyWay: true });

    await inviteContact({ email: 'dad@example.test' });

    expect((await readLink(contactLinkId)).sos?.acknowledgedAt).toBe(START_TIME);
  });

  it('ends that access when the SOS is resolved', async () => {
    const { contactLinkId } = await addAcceptedContact();
    const { resolveSos } = await raiseSos();

    await resolveSos();

    expect(await readWatcherIds()).toEqual([]);
    expect(await readLink(contactLinkId)).toMatchObject({
      canWatch: false,
      sos: { state: 'resolved' },
    });
  });
});

describe('in a practice', () => {
  it('shows a picked contact the summary and gives no access', async () => {
    const { contactLinkId } = await addAcceptedContact();

    await raiseSos({ practiceContactLinkIds: [contactLinkId] });

    expect(await readLink(contactLinkId)).toMatchObject({
      canWatch: false,
      sos: { isPractice: true },
    });
  });

  it('shows nothing to a contact who was not picked', async () => {
    const { contactLinkId } = await addAcceptedContact();

    await raiseSos({
      practiceContactLinkIds: [await inviteContact({ email: 'dad@example.test' })],
    });

    expect((await readLink(contactLinkId)).sos).toBeNull();
  });

  it('leaves the summary of a real SOS in place', async () => {
    const { contactLinkId } = await addAcceptedContact();
    const { sosId } = await raiseSos();

    await raiseSos({ practiceContactLinkIds: [contactLinkId] });

    expect(await readLink(contactLinkId)).toMatchObject({
      canWatch: true,
      sos: { sosId, isPractice: false },
    });
  });
});
