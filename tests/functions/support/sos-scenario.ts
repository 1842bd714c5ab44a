import { WriteBatch } from 'firebase-admin/firestore';

import type { CallableInput } from '@domain/schemas/callables';
import { securityCheckSchema } from '@domain/schemas/check';
import { COLLECTIONS } from '@domain/schemas/collections';
import { type ContactLink, contactLinkSchema } from '@domain/schemas/contact';
import { type LocationFix, liveLocationSchema } from '@domain/schemas/location';
import { alertDeliverySchema, sosEventSchema } from '@domain/schemas/sos';

import { encodeDocument, parseDocument, parseDocuments } from '../../../functions/common/documents';
import { buildContactLink, buildFix } from '../../support/builders';
import { muteLogger } from './mute-logger';
import type { TestServer, TestUser } from './test-server';

export const ALERT_SUBJECT = 'SOS: Alex needs help';
export const REPEATED_ALERT_SUBJECT = 'SOS: Alex still needs help';
export const RESOLVED_SUBJECT = 'SOS resolved: Alex is safe';

type Press = CallableInput<'startSos'>;

export function buildPress(overrides: Partial<Press> = {}): Press {
  const press = { sosId: 'sos-1', trigger: 'button', elapsedMs: 0, fix: buildFix() } as const;
  return { ...press, practiceContactLinkIds: null, ...overrides };
}

export function buildCheckRequest(overrides: Partial<CallableInput<'startCheck'>> = {}) {
  const request = { checkId: 'check-1', deadline: { durationMin: 5 }, note: null };
  return { ...request, isArrivalCheck: false, ...overrides };
}

export async function storeLink(server: TestServer, fields: Partial<ContactLink>) {
  const link = buildContactLink(fields);
  await server.firestore
    .collection(COLLECTIONS.contactLinks)
    .doc(link.id)
    .set(encodeDocument(contactLinkSchema, link));
}

export function runOverdueWork(server: TestServer) {
  return server.functions.processOverdueWork.run({ scheduleTime: '' });
}

/** Resolves `promise` when `open` is called. */
export function createGate() {
  let open = () => {};
  const promise = new Promise<void>((resolve) => {
    open = resolve;
  });
  return { promise, open };
}

/** Runs `concurrentCall` between the reads and the commit of the next transaction that writes. */
export function runBeforeNextCommit(concurrentCall: () => Promise<unknown>) {
  const commitSpy = jest.spyOn(WriteBatch.prototype, 'commit');
  commitSpy.mockImplementationOnce(async function (this: WriteBatch) {
    commitSpy.mockRestore();
    await concurrentCall();
    return this.commit();
  });
}

function createScenario(server: TestServer, walker: TestUser) {
  const getCollection = (name: string) => server.firestore.collection(name);
  return {
    walker,
    startSos: (press?: Partial<Press>) =>
      server.callFunction(walker, 'startSos', buildPress(press)),
    activateSos: (press?: Partial<Press>) =>
      server.callFunction(walker, 'activateSos', buildPress(press)),
    cancelSos: (sosId = 'sos-1') => server.callFunction(walker, 'cancelSos', { sosId }),
    resolveSos: (sosId = 'sos-1', lastTriggerId = sosId) =>
      server.callFunction(walker, 'resolveSos', { sosId, lastTriggerId }),
    startCheck: async (request?: Partial<CallableInput<'startCheck'>>) =>
      (await server.callFunction(walker, 'startCheck', buildCheckRequest(request))).check,
    confirmCheck: async (checkId = 'check-1') =>
      (await server.callFunction(walker, 'confirmCheck', { checkId })).check,
    cancelCheck: async (checkId = 'check-1') =>
      (await server.callFunction(walker, 'cancelCheck', { checkId })).check,
    extendCheck: async (extensionId = 'extension-1') =>
      (await server.callFunction(walker, 'extendCheck', { checkId: 'check-1', extensionId })).check,

    /** Stores an accepted link whose id, contact id and e-mail's local part are `name`. */
    addLink: (name: string, fields: Partial<ContactLink> = {}) =>
      storeLink(server, {
        id: name,
        email: `${name}@example.test`,
        contactUserId: name,
        ...fields,
      }),
    setLiveLocation: (fix: LocationFix) =>
      getCollection(COLLECTIONS.liveLocations)
        .doc(walker.id)
        .set(liveLocationSchema.encode({ ...fix, batteryLevel: null, routePolyline: null })),

    readEvents: async () =>
      parseDocuments(sosEventSchema, await getCollection(COLLECTIONS.sosEvents).get()),
    readChecks: async () =>
      parseDocuments(securityCheckSchema, await getCollection(COLLECTIONS.securityChecks).get()),
    /** Sorted by contact. */
    readDeliveries: async (kind = 'alert') =>
      parseDocuments(
        alertDeliverySchema,
        await getCollection(COLLECTIONS.alertDeliveries).where('kind', '==', kind).get(),
      ).sort((left, right) => left.contactLinkId.localeCompare(right.contactLinkId)),
    readLink: async (id: string) =>
      parseDocument(contactLinkSchema, await getCollection(COLLECTIONS.contactLinks).doc(id).get()),
    readWatcherIds: async () =>
      (await getCollection(COLLECTIONS.locationAccess).doc(walker.id).get()).get('watcherIds'),
    getSubjects: () => server.emailChannel.sentMessages.map(({ subject }) => subject),
    /** An alert's id ends with its `reminderCount`. */
    getSubjectsWithoutReminders: () =>
      server.emailChannel.sentMessages
        .filter(({ id }) => id?.endsWith('.0'))
        .map(({ subject }) => subject),
    getRecipients: () => server.emailChannel.sentMessages.map(({ to }) => to).sort(),

    async advanceTimeInSteps(stepCount: number, stepMs: number) {
      for (let step = 0; step < stepCount; step += 1) await server.advanceTime(stepMs);
    },
  };
}

/** In each test, the walker Alex has one accepted contact, `mum`, who is reached by e-mail. */
export function setUpSosScenario(server: TestServer) {
  const scenario = {} as ReturnType<typeof createScenario>;
  beforeEach(async () => {
    muteLogger();
    Object.assign(scenario, createScenario(server, await server.createUser({ id: 'walker' })));
    await scenario.addLink('mum');
  });
  return scenario;
}
