import { DAY_MS, HOUR_MS, MINUTE_MS } from '@domain/time';

import { deleteExpiredData } from '../../../functions/due-work/delete-expired-data';
import { processOverdueWork } from '../../../functions/due-work/process-due-work';
import { START_TIME } from '../../support/builders';
import { HOME, setUpFollowedWalk } from '../support/walk-helpers';

const {
  server,
  walker,
  mum,
  updateWalk,
  endWalk,
  addAcceptedContact,
  inviteContact,
  raiseSos,
  setLiveFix,
  readLink,
  readWatcherIds,
  readDocuments,
  getSubjects,
} = setUpFollowedWalk();

const STARTED = 'Alex is walking to Home';
const ARRIVED = 'Alex arrived at 22:00';
const EXPIRED = 'We haven’t heard that Alex arrived';

describe('starting', () => {
  it('grants the follower access', async () => {
    expect(await updateWalk()).toEqual({ followerLinkIds: [mum.contactLinkId] });

    expect(await readWatcherIds()).toEqual([mum.contact.id]);
  });

  it('sends the follower one e-mail', async () => {
    await updateWalk();

    expect(getSubjects()).toEqual([STARTED]);
    expect((await readLink(mum.contactLinkId)).walk?.emailState).toBe('sent');
  });

  it('gives nothing to a contact who has not accepted', async () => {
    const contactLinkId = await inviteContact({ email: 'tom@example.test' });

    expect(await updateWalk({ followerLinkIds: [contactLinkId] })).toEqual({ followerLinkIds: [] });
  });

  it('deletes a position left from before the walk', async () => {
    await setLiveFix({});

    await updateWalk();

    expect(await readDocuments('liveLocations')).toEqual([]);
  });

  it('makes the walking phone the one that publishes', async () => {
    await updateWalk({ deviceId: 'phone-2' });

    expect((await server.firestore.doc(`users/${walker.id}`).get()).get('locationDeviceId')).toBe(
      'phone-2',
    );
  });

  it('ends the walk that another phone was sharing', async () => {
    const tom = await addAcceptedContact({ email: 'tom@example.test' });
    await updateWalk();

    await updateWalk({ id: 'walk-2', followerLinkIds: [tom.contactLinkId] });

    expect(await readWatcherIds()).toEqual([tom.contact.id]);
  });

  it('refuses the id of another user’s walk', async () => {
    await updateWalk();
    await server.firestore.doc('followedWalks/walk-1').update({ userId: mum.contact.id });

    await expect(endWalk('ended')).rejects.toMatchObject({ code: 'permission-denied' });
  });
});

describe('ending', () => {
  it.each([
    ['arrived', ARRIVED],
    ['ended', 'Alex ended the walk'],
  ] as const)('as %s ends access and tells the follower', async (state, subject) => {
    await updateWalk();

    await endWalk(state);

    expect(await readWatcherIds()).toEqual([]);
    expect(getSubjects()).toEqual([STARTED, subject]);
  });

  it('keeps the access of a contact who always has it', async () => {
    const { contactLinkId } = mum;
    await server.callFunction(walker, 'setContactSharing', { contactLinkId, shareLocation: true });
    await updateWalk();

    await endWalk('arrived');

    expect(await readWatcherIds()).toEqual([mum.contact.id]);
  });

  it('tells a follower who is stopped, and not again at the arrival', async () => {
    await updateWalk();

    await updateWalk({ followerLinkIds: [] });
    await endWalk('arrived', { followerLinkIds: [] });

    expect(getSubjects()).toEqual([STARTED, 'Alex stopped sharing this walk']);
  });

  it('says that an SOS is still active', async () => {
    await updateWalk();
    await raiseSos();

    await endWalk('arrived');

    expect(getSubjects().at(-1)).toBe(`${ARRIVED}. The SOS is still active`);
  });

  it('is cleaned up after a day', async () => {
    await endWalk('arrived');
    server.clock.advance(DAY_MS + 1);

    await deleteExpiredData(server.dependencies);

    expect(await readDocuments('followedWalks')).toEqual([]);
    expect((await readLink(mum.contactLinkId)).walk).toBeNull();
  });
});

describe('the deadline', () => {
  beforeEach(() => updateWalk());

  it('leaves access until 30 minutes after the expected arrival', async () => {
    await server.advanceTime(40 * MINUTE_MS - 1);

    expect(await readWatcherIds()).toEqual([mum.contact.id]);
  });

  it('then ends access and tells the follower', async () => {
    await server.advanceTime(40 * MINUTE_MS);

    expect(await readWatcherIds()).toEqual([]);
    expect(getSubjects()).toEqual([STARTED, EXPIRED]);
  });

  it('ends access when its task is lost', async () => {
    server.clock.advance(40 * MINUTE_MS);

    await processOverdueWork(server.dependencies);

    expect(await readWatcherIds()).toEqual([]);
  });

  it('moves with the expected arrival, with no e-mail', async () => {
    await updateWalk({ expectedArrivalAt: START_TIME + 20 * MINUTE_MS });

    await server.advanceTime(45 * MINUTE_MS);

    expect(getSubjects()).toEqual([STARTED]);
  });

  it('is at most 4 hours after the start', async () => {
    await updateWalk({ expectedArrivalAt: START_TIME + DAY_MS });

    await server.advanceTime(4 * HOUR_MS);

    expect(await readWatcherIds()).toEqual([]);
  });

  it('still delivers an arrival made offline, with its own time', async () => {
    await server.advanceTime(HOUR_MS);

    await updateWalk({ end: { state: 'arrived', endedAt: START_TIME + 9 * MINUTE_MS } });

    expect(getSubjects()).toEqual([STARTED, EXPIRED, 'Alex arrived at 22:09']);
  });
});

describe('lost responses', () => {
  it('sends one e-mail for concurrent copies of a start', async () => {
    await Promise.all([1, 2, 3].map(() => updateWalk({ revision: 1 })));

    expect(getSubjects()).toEqual([STARTED]);
  });

  it('sends one e-mail for a repeated arrival', async () => {
    await updateWalk();

    await endWalk('arrived', { revision: 2 });
    await endWalk('arrived', { revision: 2 });

    expect(getSubjects()).toEqual([STARTED, ARRIVED]);
  });

  it('ignores a start that arrives after the end', async () => {
    await endWalk('ended', { revision: 2 });

    await updateWalk({ revision: 1 });

    expect(await readWatcherIds()).toEqual([]);
    expect(getSubjects()).toEqual([]);
  });

  it('does not restore a stopped follower for a superseded command', async () => {
    await updateWalk();
    await updateWalk({ followerLinkIds: [] });

    await updateWalk({ revision: 1 });

    expect(await readWatcherIds()).toEqual([]);
  });

  it('grants nothing for a start that arrives after its deadline', async () => {
    server.clock.advance(HOUR_MS);

    expect(await updateWalk()).toEqual({ followerLinkIds: [] });
    expect(getSubjects()).toEqual([]);
  });
});

describe('e-mail', () => {
  it('shares the walk without any past the daily limit', async () => {
    await server.firestore.doc(`rateCounters/${walker.id}_walk_2027-01-15`).set({ count: 99 });
    await updateWalk();
    await endWalk('arrived');

    const response = await updateWalk({ id: 'walk-2' });
    await endWalk('arrived', { id: 'walk-2' });

    expect(response).toEqual({ followerLinkIds: [mum.contactLinkId] });
    expect(getSubjects()).toEqual([STARTED, ARRIVED]);
  });

  it('is not sent to a contact who has stopped it', async () => {
    await server.firestore
      .doc(`contactLinks/${mum.contactLinkId}`)
      .update({ emailProblem: 'stopped' });

    await updateWalk();

    expect(getSubjects()).toEqual([]);
  });

  it('drops the retry of a link whose walk has ended', async () => {
    const send = jest.spyOn(server.emailChannel, 'send');
    send.mockRejectedValueOnce(new Error('SMTP is unreachable'));
    await updateWalk();
    await endWalk('arrived');

    await server.advanceTime(MINUTE_MS);

    expect(getSubjects()).toEqual([ARRIVED]);
  });

  it('carries no link from the destination’s label', async () => {
    await updateWalk({ destination: { ...HOME, label: 'https://example.org/x' } });

    expect(server.emailChannel.sentMessages[0].text).not.toContain('https://example.org');
  });
});

describe('a follower who leaves', () => {
  beforeEach(() => updateWalk());

  it('gets no access and no e-mail once removed', async () => {
    await server.callFunction(walker, 'removeContact', { contactLinkId: mum.contactLinkId });

    expect(await updateWalk()).toEqual({ followerLinkIds: [] });
    await endWalk('arrived');
    expect(getSubjects()).toEqual([STARTED]);
  });

  it('keeps no summary after declining', async () => {
    await server.callFunction(mum.contact, 'stopFollowing', { contactLinkId: mum.contactLinkId });

    expect((await readLink(mum.contactLinkId)).walk).toBeNull();
  });

  it('loses access in the app by deleting their account', async () => {
    await server.callFunction(mum.contact, 'deleteAccount', {});

    expect(await readWatcherIds()).toEqual([]);
  });
});

it('deletes the walk with the walker’s account, and its task does nothing', async () => {
  await updateWalk();

  await server.callFunction(walker, 'deleteAccount', {});
  await server.advanceTime(HOUR_MS);

  expect(await readDocuments('followedWalks')).toEqual([]);
  expect(getSubjects()).toEqual([STARTED]);
});
