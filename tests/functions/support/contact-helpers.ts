import { randomUUID } from 'node:crypto';

import type { CallableInput } from '@domain/schemas/callables';
import { COLLECTIONS } from '@domain/schemas/collections';
import { contactLinkSchema } from '@domain/schemas/contact';
import { type LocationFix, liveLocationSchema } from '@domain/schemas/location';

import { encodeDocument, parseDocument, parseDocuments } from '../../../functions/common/documents';
import { createPagesApp } from '../../../functions/pages/pages-app';
import { buildFix } from '../../support/builders';
import { muteLogger } from './mute-logger';
import { PAGES_URL, setUpTestServer, type TestUser } from './test-server';

export const MUM_INPUT = {
  name: 'Mum',
  email: 'mum@example.test',
  phone: null,
  shareLocation: false,
};

/** Gives each test of the calling file a new server with one walker, Alex, and actions as Alex. */
export function setUpWalker() {
  const server = setUpTestServer();
  const walker = {} as TestUser;
  beforeEach(async () => {
    muteLogger();
    Object.assign(walker, await server.createUser({ email: 'alex@example.test' }));
  });
  const getCollection = (name: keyof typeof COLLECTIONS) => server.firestore.collection(name);

  async function inviteContact(input: Partial<CallableInput<'addContact'>> = {}) {
    return (await server.callFunction(walker, 'addContact', { ...MUM_INPUT, ...input }))
      .contactLinkId;
  }

  /** Adds a contact who has an account, and accepts as them. */
  async function addAcceptedContact(input: Partial<CallableInput<'addContact'>> = {}) {
    const contact = await server.createUser({ email: input.email ?? MUM_INPUT.email });
    const contactLinkId = await inviteContact(input);
    await server.callFunction(contact, 'answerInvitation', { contactLinkId, isAccepted: true });
    return { contact, contactLinkId };
  }

  async function raiseSos(press: Partial<CallableInput<'activateSos'>> = {}) {
    const defaults = { trigger: 'button', elapsedMs: 5_000, practiceContactLinkIds: null } as const;
    const fix = buildFix({ recordedAt: server.clock.now() });
    const request = { ...defaults, sosId: randomUUID(), fix, ...press };
    const { sosId, lastTriggerId } = await server.callFunction(walker, 'activateSos', request);
    return {
      sosId,
      resolveSos: () => server.callFunction(walker, 'resolveSos', { sosId, lastTriggerId }),
    };
  }

  async function setLiveFix(fields: Partial<LocationFix>) {
    const fix = buildFix({ recordedAt: server.clock.now(), ...fields });
    const liveLocation = { ...fix, batteryLevel: null, routePolyline: null };
    await getCollection('liveLocations')
      .doc(walker.id)
      .set(encodeDocument(liveLocationSchema, liveLocation));
  }

  /** Returns the path of the newest e-mailed link to a page of that kind. */
  function findPagePath(kind: 'invitation' | 'sos'): string {
    const text = server.emailChannel.sentMessages.map((message) => message.text).join('\n');
    const url = text.split(/\s/).findLast((word) => word.startsWith(`${PAGES_URL}/${kind}/`));
    if (!url) throw new Error(`No e-mail links to the ${kind} page`);
    return url.slice(PAGES_URL.length);
  }

  async function requestPage(path: string, options?: RequestInit) {
    return createPagesApp(server.dependencies).request(path, options);
  }

  return {
    server,
    walker,
    inviteContact,
    addAcceptedContact,
    raiseSos,
    setLiveFix,
    findPagePath,
    requestPage,
    postResponse: (path: string, response: string) =>
      requestPage(path, { method: 'POST', body: new URLSearchParams({ response }) }),
    readPage: async (path: string) => (await (await requestPage(path)).text()).replace(/\s+/g, ' '),
    readLink: async (id: string) =>
      parseDocument(contactLinkSchema, await getCollection('contactLinks').doc(id).get())!,
    readLinks: async () =>
      parseDocuments(contactLinkSchema, await getCollection('contactLinks').get()),
    readWatcherIds: async () =>
      (await getCollection('locationAccess').doc(walker.id).get()).get('watcherIds'),
    readDocuments: async (name: keyof typeof COLLECTIONS) =>
      (await getCollection(name).get()).docs.map((document) => ({
        id: document.id,
        ...document.data(),
      })),
    getSubjects: () => server.emailChannel.sentMessages.map((message) => message.subject),
  };
}
