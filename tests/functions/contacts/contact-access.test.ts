import { START_TIME } from '../../support/builders';
import { setUpWalker } from '../support/contact-helpers';

const { server, walker, inviteContact, addAcceptedContact, raiseSos, readLink, readWatcherIds } =
  setUpWalker();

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
