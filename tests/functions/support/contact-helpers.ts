import { randomUUID } from 'node:crypto';

import type { CallableInput } from '@domain/schemas/callables';
import { COLLECTIONS } from '@domain/schemas/collections';
import { contactLinkSchema } from '@domain/schemas/contact';
import { type LiveLocation, liveLocationSchema } from '@domain/schemas/location';

import { encodeDocument, parseDocument, parseDocuments } from '../../../functions/common/documents';
import { createPagesApp } from '../../../functions/pages/pages-app';
import { buildFix } from '../../support/builders';
import { muteLogger } from './mute-logger';
import { PAGES_URL, setUpTestServer, type TestUser } from './test-server';

export const MUM_INPUT = {
  requestId: 'request-mum',
  name: 'Mum',
  email: 'mum@example.test',
  phone: null,
  shareLocation: false,
};

const SUBJECT_PATTERNS = {
  invitation: /chose you/,
  sos: /needs help|is practising/,
  test: /alerts arrive/,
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
    return (
      await server.callFunction(walker, 'addContact', {
        ...MUM_INPUT,
        requestId: randomUUID(),
        ...input,
      })
    ).contactLinkId;
  }

  /** Adds a contact who has an account, and accepts as them. */
  async function addAcceptedContact(input: Partial<CallableInput<'addContact'>> = {}) {
    const contact = await server.createUser({ email: input.email ?? MUM_INPUT.email });
    const contactLinkId = await inviteContact(input);
    await server.callFunction(contact, 'respondToInvitation', { contactLinkId, isAccepted: true });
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

  async function setLiveFix(fields: Partial<LiveLocation>) {
    const fix = buildFix({ recordedAt: server.clock.now(), ...fields });
    const liveLocation = { batteryLevel: null, routePolyline: null, ...fix };
    await getCollection('liveLocations')
      .doc(walker.id)
      .set(encodeDocument(liveLocationSchema, liveLocation));
  }

  /** Returns the path and fragment of the link in the newest e-mail of that kind. */
  function findPagePath(kind: keyof typeof SUBJECT_PATTERNS): string {
    const url = server.emailChannel.sentMessages
      .findLast(({ subject }) => SUBJECT_PATTERNS[kind].test(subject))
      ?.text.split(/\s/)
      .find((word) => word.startsWith(PAGES_URL));
    if (!url) throw new Error(`No ${kind} e-mail has a link`);
    return url.slice(PAGES_URL.length);
  }

  async function requestPage(path: string, options?: RequestInit) {
    return createPagesApp(server.dependencies).request(path, options);
  }

  /** Posts the token in the fragment of `path`, as the page's script does. */
  function postFields(path: string, endpoint: string, fields: Record<string, string>) {
    const body = new URLSearchParams({ token: path.split('#')[1] ?? '', ...fields });
    return requestPage(`/contact/${endpoint}`, { method: 'POST', body });
  }

  async function readPage(path: string, fields: Record<string, string> = {}) {
    return (await (await postFields(path, 'view', fields)).text()).replace(/\s+/g, ' ');
  }

  /** Responds to the alert that the page shows now, if any. */
  async function postResponse(path: string, response: string) {
    const sosId = /data-sos-id="([^"]+)"/.exec(await readPage(path))?.[1];
    return postFields(path, 'response', { response, ...(sosId && { sosId }) });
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
    postFields,
    postResponse,
    readPage,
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
