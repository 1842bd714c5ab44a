import { ZodError } from 'zod';

import type { CallableInput, CallableName } from '@domain/schemas/callables';

import { buildFix, buildPosition } from '../support/builders';
import { readEffects } from './support/read-effects';
import { buildCheckRequest, buildPress, storeLink } from './support/sos-scenario';
import { setUpTestServer, type TestUser } from './support/test-server';

const contact = { name: 'Mum', email: 'mum@example.test', phone: null, shareLocation: false };
const link = { contactLinkId: 'link-1' };
const check = { checkId: 'check-1' };

/** A request that passes validation, for every callable. A new callable must be added here. */
const VALID_REQUESTS: { [Name in CallableName]: CallableInput<Name> } = {
  createProfile: { displayName: 'Alex', phone: null },
  deleteAccount: {},
  startCheck: buildCheckRequest({ note: 'Walking home' }),
  confirmCheck: check,
  cancelCheck: check,
  extendCheck: { ...check, extensionId: 'extension-1' },
  moveCheckDeadline: {
    ...check,
    move: { sequence: 1, plannedDueAt: 1, promptDueAt: null, note: null },
  },
  getServerTime: {},
  claimLocationDevice: { deviceId: 'phone-1', reason: 'app_opened' },
  addContact: { ...contact, requestId: 'request-1' },
  updateContact: link,
  setContactSharing: { ...link, shareLocation: true },
  removeContact: link,
  resendInvitation: link,
  respondToInvitation: { ...link, isAccepted: true },
  stopFollowing: link,
  syncContactLinks: {},
  sendLocationMessage: {
    contactLinkIds: ['link-1'],
    fix: buildFix(),
    safeSpace: { name: 'Library', lat: 60.17, lon: 24.94 },
  },
  submitReport: {
    ...buildPosition(),
    id: 'report-1',
    kind: 'light_out',
    featureId: 'lamp',
    note: 'Dark',
    reportedAt: 0,
  },
  listEditors: {},
  listLightingGaps: {},
  setEditorRole: { email: 'sam@example.test', isEditor: true },
  planRoute: { origin: buildPosition(), destination: { ...buildPosition(200, 0), label: 'Home' } },
  startSos: buildPress({ practiceContactLinkIds: ['link-1'] }),
  activateSos: buildPress({ practiceContactLinkIds: ['link-1'] }),
  cancelSos: { sosId: 'sos-1' },
  resolveSos: { sosId: 'sos-1', lastTriggerId: 'sos-1' },
  reportDuress: {
    duressId: 'duress-1',
    ending: { sosId: 'sos-1', triggerIds: ['sos-1'] },
    fix: null,
  },
  createLiveLinks: {},
  createWalkLink: link,
  updateFollowedWalk: {
    id: 'walk-1',
    revision: 1,
    destination: { ...buildPosition(200, 0), label: 'Home' },
    followerLinkIds: ['link-1'],
    expectedArrivalAt: 0,
    end: { state: 'arrived', endedAt: 0 },
  },
  getSosDetails: link,
  sendTestAlert: link,
  markAlertSeen: { ...link, sosId: 'sos-1', isOnMyWay: true },
};

const OVERSIZED_TEXT = 'x'.repeat(1_000_000);

/** Returns a copy of `request` for each field, nested ones included, with `value` in that field. */
function replaceEachField(request: object, value: unknown, ignoredField?: string): object[] {
  return Object.entries(request)
    .filter(([field]) => field !== ignoredField)
    .flatMap(([field, current]) => {
      const isNested = current?.constructor === Object;
      const replacements = [value, ...(isNested ? replaceEachField(current, value) : [])];
      return replacements.map((replacement) => ({ ...request, [field]: replacement }));
    });
}

const server = setUpTestServer();
const names = Object.keys(VALID_REQUESTS) as CallableName[];

async function expectRefusals(
  caller: TestUser | null,
  code: string,
  buildRequests: (name: CallableName) => unknown[],
  callableNames = names,
) {
  const effects = await readEffects(server);
  for (const name of callableNames) {
    for (const request of buildRequests(name)) {
      const outcome = await server.callFunction(caller, name, request as never).then(
        () => 'accepted',
        (error) => error.code,
      );
      expect({ name, outcome }).toEqual({ name, outcome: code });
    }
  }
  expect(await readEffects(server)).toEqual(effects);
}

const buildValidRequests = (name: CallableName) => [VALID_REQUESTS[name]];

describe('every callable refuses, and stores nothing, for', () => {
  it('a caller who is not signed in', async () => {
    await expectRefusals(null, 'unauthenticated', buildValidRequests);
  });

  it('a deleted account, unless the call needs no profile', async () => {
    const caller = await server.createUser();
    await server.firestore.doc(`users/${caller.id}`).delete();
    await server.auth.deleteUser(caller.id);
    const profileNames = names.filter(
      (name) => name !== 'deleteAccount' && name !== 'getServerTime',
    );

    await expectRefusals(caller, 'failed-precondition', buildValidRequests, profileNames);
  });

  it('a request that is not an object', async () => {
    await expectRefusals(await server.createUser(), 'invalid-argument', () => [
      null,
      7,
      'text',
      [],
    ]);
  });

  it.each([
    ['a missing field', undefined],
    ['a field of the wrong type', { nested: true }],
    ['an oversized text', OVERSIZED_TEXT],
    ['an oversized list', Array(10_000).fill('link-1')],
  ])('%s', async (_description, value) => {
    await expectRefusals(await server.createUser(), 'invalid-argument', (name) => {
      // By design, an invalid fix is ignored and the SOS is still activated.
      const isSosTrigger = ['startSos', 'activateSos', 'reportDuress'].includes(name);
      return replaceEachField(VALID_REQUESTS[name], value, isSosTrigger ? 'fix' : undefined);
    });
  });
});

describe('a callable refuses, and stores nothing, for', () => {
  const listNamesWithField = (...fields: string[]) =>
    names.filter((name) => fields.some((field) => field in VALID_REQUESTS[name]));

  beforeEach(async () => {
    const walker = await server.createUser({ id: 'walker' });
    await storeLink(server, { id: 'link-1' });
    await server.callFunction(walker, 'startCheck', buildCheckRequest());
    await server.callFunction(walker, 'activateSos', buildPress());
  });

  it("another walker's SOS or check", async () => {
    const callableNames = listNamesWithField('sosId', 'checkId');

    await expectRefusals(
      await server.createUser(),
      'permission-denied',
      buildValidRequests,
      callableNames,
    );
  });

  it("another walker's contact link", async () => {
    const callableNames = listNamesWithField('contactLinkId', 'contactLinkIds').filter(
      (name) => name !== 'markAlertSeen',
    );

    await expectRefusals(await server.createUser(), 'not-found', buildValidRequests, callableNames);
  });

  it('an editor’s request from a walker', async () => {
    await expectRefusals(await server.createUser(), 'permission-denied', buildValidRequests, [
      'listEditors',
      'listLightingGaps',
      'setEditorRole',
    ]);
  });
});

it.each([null, { kind: 'other', id: 'sos-1' }, { kind: 'sos', id: 'users/walker' }])(
  'processDueWork refuses the task %j',
  async (data) => {
    await expect(server.functions.processDueWork.run({ data })).rejects.toThrow(ZodError);
  },
);
