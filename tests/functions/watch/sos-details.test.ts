import { buildFix, buildPosition, START_TIME } from '../../support/builders';
import { buildRefusal } from '../support/build-refusal';
import { setUpWalker } from '../support/contact-helpers';

const {
  server,
  walker,
  inviteContact,
  addAcceptedContact,
  raiseSos,
  setLiveFix,
  findPagePath,
  readPage,
  postResponse,
} = setUpWalker();

const PROFILE = {
  fullName: 'Alex Reed',
  birthYear: 2002,
  description: 'Green coat',
  medicalNote: 'Has asthma',
};
const PROFILE_PATTERN = /Reed|Green coat|asthma/;

const getLatestEmail = () => server.emailChannel.sentMessages.at(-1)!;

function addPing(northM: number, recordedAt: number, accuracyM = 8) {
  const ping = { ...buildPosition(0, northM), accuracyM, recordedAt: new Date(recordedAt) };
  return server.firestore.collection('locationPings').add({ ...ping, userId: walker.id });
}

function addActivePlan(destLabel: string, polyline: string) {
  const plan = { userId: walker.id, state: 'active', destLabel, candidates: [{ polyline }] };
  return server.firestore.collection('routePlans').add(plan);
}

beforeEach(() => server.firestore.doc(`emergencyProfiles/${walker.id}`).set(PROFILE));

describe('an accepted contact', () => {
  let mum;
  const getSosDetails = () =>
    server.callFunction(mum.contact, 'getSosDetails', { contactLinkId: mum.contactLinkId });

  beforeEach(async () => {
    mum = await addAcceptedContact({ shareLocation: true });
  });

  it('gets the profile in the e-mail, on the page and in the app', async () => {
    await raiseSos();

    expect(getLatestEmail().text).toContain('Green coat. Has asthma.');
    expect(await readPage(findPagePath('sos'))).toContain('Green coat. Has asthma.');
    expect((await getSosDetails()).details?.profile).toEqual(PROFILE);
  });

  it('gets no link from the profile in the e-mail', async () => {
    const linkFields = { description: 'https://prize.example', medicalNote: 'prize.example/claim' };
    await server.firestore.doc(`emergencyProfiles/${walker.id}`).update(linkFields);

    await raiseSos();

    expect(getLatestEmail().text + getLatestEmail().html).not.toContain('prize.example');
  });

  it('gets nothing before an SOS', async () => {
    expect((await getSosDetails()).details).toBeNull();
  });

  it('gets nothing in a practice', async () => {
    await raiseSos({ practiceContactLinkIds: [mum.contactLinkId] });

    expect((await getSosDetails()).details).toBeNull();
    expect(getLatestEmail().html + (await readPage(findPagePath('sos')))).not.toMatch(
      PROFILE_PATTERN,
    );
  });

  it('gets nothing once the SOS is resolved', async () => {
    await (await raiseSos()).resolveSos();

    expect((await getSosDetails()).details).toBeNull();
    expect(await readPage(findPagePath('sos'))).not.toMatch(PROFILE_PATTERN);
  });

  it('is refused after being removed', async () => {
    await raiseSos();
    await server.callFunction(walker, 'removeContact', { contactLinkId: mum.contactLinkId });

    await expect(getSosDetails()).rejects.toMatchObject(buildRefusal('not_found'));
  });

  it('gets a trail of the accurate pings since the SOS began', async () => {
    await addPing(-40, START_TIME - 30_000);
    await raiseSos();
    await addPing(30, START_TIME + 20_000);
    await addPing(10, START_TIME + 10_000);
    await addPing(900, START_TIME + 15_000, 800);

    expect((await getSosDetails()).details?.trail).toEqual([
      buildPosition(0, 10),
      buildPosition(0, 30),
    ]);
  });

  it('gets the direction of travel in the first e-mail', async () => {
    await addPing(-40, START_TIME - 30_000);

    await raiseSos({ fix: buildFix() });

    expect(getLatestEmail().text).toContain('moving north.');
  });

  it('gets the destination of the route that the phone is following', async () => {
    await addActivePlan('Library', 'earlier-route');
    await addActivePlan('Central Station', 'current-route');
    await setLiveFix({ routePolyline: 'current-route' });

    await raiseSos();

    expect(getLatestEmail().text).toContain('They were walking to Central Station.');
  });

  it('gets no destination from a plan that was left active', async () => {
    await addActivePlan('Library', 'earlier-route');
    await setLiveFix({});

    await raiseSos();

    expect((await getSosDetails()).details?.destinationLabel).toBeNull();
  });

  it('is alerted when the profile cannot be read', async () => {
    await server.firestore.doc(`emergencyProfiles/${walker.id}`).set({ fullName: 7 });

    await raiseSos();

    expect(getLatestEmail().subject).toBe('SOS: Alex needs help');
  });

  describe('with a second contact', () => {
    let tom;
    const sayOnMyWay = ({ contact, contactLinkId }) =>
      server.callFunction(contact, 'markAlertSeen', {
        contactLinkId,
        sosId: 'sos-1',
        isOnMyWay: true,
      });

    beforeEach(async () => {
      tom = await addAcceptedContact({ email: 'tom@example.test' });
      await raiseSos({ sosId: 'sos-1' });
    });

    it('is shown that the other is on the way', async () => {
      await sayOnMyWay(tom);

      expect((await getSosDetails()).isOtherContactOnTheWay).toBe(true);
    });

    it('does not count their own response', async () => {
      await sayOnMyWay(mum);

      expect((await getSosDetails()).isOtherContactOnTheWay).toBe(false);
    });

    it('does not count a contact who was removed since', async () => {
      await sayOnMyWay(tom);

      await server.callFunction(walker, 'removeContact', { contactLinkId: tom.contactLinkId });

      expect((await getSosDetails()).isOtherContactOnTheWay).toBe(false);
    });
  });
});

it.each(['invited', 'declined'])(
  'a contact who is %s gets no profile, destination or battery',
  async (status) => {
    await inviteContact();
    if (status === 'declined') await postResponse(findPagePath('invitation'), 'decline');
    await addActivePlan('Central Station', 'current-route');
    await setLiveFix({ routePolyline: 'current-route', batteryLevel: 0.34 });

    await raiseSos();

    const shownText = getLatestEmail().html + (await readPage(findPagePath('sos')));
    expect(shownText).toContain('Read this to 112');
    expect(shownText).not.toMatch(/Reed|Green coat|asthma|walking to|Battery/);
  },
);
