import { randomUUID } from 'node:crypto';
import { once } from 'node:events';

import express from 'express';
import { DocumentReference } from 'firebase-admin/firestore';

import { MINUTE_MS } from '@domain/time';

import { muteLogger } from '../support/mute-logger';
import { setUpTestServer } from '../support/test-server';

const DETAILS = {
  name: 'Safer Millford',
  email: 'hello@millford.example',
  phone: '020 7946 0101',
  privacyEmail: 'privacy@millford.example',
};
const FOOTER =
  'Waylight is run by Safer Millford, which is not told about alerts. Questions, not emergencies: hello@millford.example, 020 7946 0101. Privacy: privacy@millford.example.';

const server = setUpTestServer();
afterEach(() => jest.restoreAllMocks());

const saveDetails = (fields = {}) =>
  server.firestore.doc('partnership/details').set({ ...DETAILS, updatedBy: 'morgan', ...fields });

function replaceDetailsRead(read) {
  const readDocument = DocumentReference.prototype.get;
  jest.spyOn(DocumentReference.prototype, 'get').mockImplementation(function () {
    return this.path === 'partnership/details' ? read() : readDocument.call(this);
  });
}

describe('getPartnership', () => {
  let listener;
  beforeEach(async () => {
    listener = express().use(server.functions.getPartnership).listen(0, '127.0.0.1');
    await once(listener, 'listening');
  });
  afterEach(() => listener.close().closeAllConnections());

  const requestDetails = () => fetch(`http://127.0.0.1:${listener.address().port}`);
  const fetchBody = async () => (await requestDetails()).json();

  it('gives only the name and contacts, with no sign-in', async () => {
    await saveDetails();

    expect(await fetchBody()).toEqual({ details: DETAILS });
  });

  it('gives null before an editor has saved any', async () => {
    expect(await fetchBody()).toEqual({ details: null });
  });

  it.each([
    [MINUTE_MS - 1, 'Safer Millford'],
    [MINUTE_MS, 'Millford Nights'],
  ])('%d ms after a read and a rename, gives %s', async (elapsedMs, expectedName) => {
    await saveDetails();
    await fetchBody();
    await saveDetails({ name: 'Millford Nights' });

    server.clock.advance(elapsedMs);

    expect((await fetchBody()).details.name).toBe(expectedName);
  });

  it('does not cache a failed read', async () => {
    muteLogger();
    jest.spyOn(DocumentReference.prototype, 'get').mockRejectedValueOnce(new Error('Unavailable'));

    expect([(await requestDetails()).status, (await requestDetails()).status]).toEqual([503, 200]);
  });
});

describe('e-mails', () => {
  async function inviteContact() {
    const walker = await server.createUser();
    const contact = { name: 'Mum', email: 'mum@example.test', phone: null, shareLocation: true };
    await server.callFunction(walker, 'addContact', { requestId: randomUUID(), ...contact });
    await server.advanceTime(0);
    return walker;
  }

  async function raiseSos(walker) {
    const press = { trigger: 'button', elapsedMs: 5_000, fix: null, practiceContactLinkIds: null };
    await server.callFunction(walker, 'activateSos', { sosId: 'sos-1', ...press });
    await server.advanceTime(0);
  }

  const getLastEmail = () => server.emailChannel.sentMessages.at(-1);

  it('ends an invitation with the details', async () => {
    await saveDetails();

    await inviteContact();

    expect(getLastEmail().text.split('\n').at(-1)).toBe(FOOTER);
  });

  it('ends an alert with the details', async () => {
    await saveDetails();

    await raiseSos(await inviteContact());

    expect(getLastEmail()).toMatchObject({ isUrgent: true, html: expect.stringContaining(FOOTER) });
  });

  it('keeps markup in the name as text', async () => {
    await saveDetails({ name: '<b>$&</b>' });

    await inviteContact();

    expect(getLastEmail().html).toContain('run by &lt;b&gt;$&amp;&lt;/b&gt;,');
  });

  it.each([
    ['never settles', () => new Promise(() => {})],
    ['fails', () => Promise.reject(new Error('Unavailable'))],
  ])('sends an alert when the read of the details %s', async (_name, read) => {
    muteLogger();
    const walker = await inviteContact();
    server.clock.advance(MINUTE_MS);
    replaceDetailsRead(read);

    await raiseSos(walker);

    expect(getLastEmail().isUrgent).toBe(true);
  });
});
