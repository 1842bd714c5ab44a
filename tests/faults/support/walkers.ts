import { COLLECTIONS } from '@domain/schemas/collections';
import { userSchema } from '@domain/schemas/user';
import { SECOND_MS } from '@domain/time';

import { encodeDocument } from '../../../functions/common/documents';
import { buildCheckRequest, buildPress, storeLink } from '../../functions/support/sos-scenario';
import type { TestServer } from '../../functions/support/test-server';
import { buildUser, START_TIME } from '../../support/builders';
import type { Random } from './random';

const SCRIPT_NAMES = [
  'sos_activated',
  'sos_phone_lost',
  'sos_cancelled',
  'sos_resolved',
  'sos_pressed_twice',
  'sos_acknowledged',
  'check_expired',
  'check_confirmed',
  'check_extended',
  'sos_duress',
  'check_duress',
] as const;

type SosCallName = 'startSos' | 'activateSos' | 'cancelSos' | 'resolveSos' | 'reportDuress';
type CheckCallName = 'startCheck' | 'confirmCheck' | 'extendCheck';

export interface Call {
  name: SosCallName | CheckCallName | 'markAlertSeen';
  /** The walker, unless it is set. */
  callerId?: string;
  request: object;
  /** Seconds after the walker's first action. */
  offsetS: number;
}

export interface Walker {
  id: string;
  script: (typeof SCRIPT_NAMES)[number];
  startedAt: number;
  linkIds: string[];
  calls: Call[];
  /** The server's responses, in the order in which the phone received them. */
  responses: { name: Call['name']; state?: string; respondedAt: number }[];
}

function buildCalls(id: string, script: Walker['script'], random: Random): Call[] {
  const drawOffsetS = (min: number, max: number) => random.drawInteger(`offset/${id}`, min, max);
  const [sosId, checkId, deviceId] = [`sos-${id}`, `check-${id}`, `phone-${id}`];
  const start: Call = { name: 'startSos', request: buildPress({ sosId, deviceId }), offsetS: 0 };
  const buildActivation = (pressId: string, offsetS: number): Call => ({
    name: 'activateSos',
    request: buildPress({ sosId: pressId, deviceId, elapsedMs: 5 * SECOND_MS }),
    offsetS,
  });
  const startCheck: Call = {
    name: 'startCheck',
    request: buildCheckRequest({ checkId, deviceId }),
    offsetS: 0,
  };
  const buildDuress = (ending: object | null, offsetS: number): Call => ({
    name: 'reportDuress',
    request: { duressId: `duress-${id}`, ending, deviceId, fix: null },
    offsetS,
  });

  switch (script) {
    case 'sos_activated':
      return [start, buildActivation(sosId, 5)];
    case 'sos_phone_lost':
      return [start];
    case 'sos_cancelled':
      return [start, { name: 'cancelSos', request: { sosId }, offsetS: drawOffsetS(0, 4) }];
    case 'sos_resolved':
      return [
        start,
        buildActivation(sosId, 5),
        {
          name: 'resolveSos',
          request: { sosId, lastTriggerId: sosId },
          offsetS: drawOffsetS(7, 150),
        },
      ];
    case 'sos_pressed_twice':
      return [buildActivation(sosId, 5), buildActivation(`${sosId}-again`, drawOffsetS(10, 120))];
    case 'sos_acknowledged':
      return [
        buildActivation(sosId, 5),
        {
          name: 'markAlertSeen',
          callerId: `${id}-push`,
          request: { contactLinkId: `${id}-push`, sosId, isOnMyWay: true },
          offsetS: drawOffsetS(90, 400),
        },
      ];
    case 'sos_duress':
      return [
        start,
        buildActivation(sosId, 5),
        buildDuress({ sosId, triggerIds: [sosId] }, drawOffsetS(6, 150)),
      ];
    case 'check_duress': {
      const offsetS = drawOffsetS(0, 120);
      return [
        startCheck,
        buildDuress(null, offsetS),
        { name: 'confirmCheck', request: { checkId }, offsetS },
      ];
    }
    case 'check_expired':
      return [startCheck];
    case 'check_confirmed':
      return [
        startCheck,
        { name: 'confirmCheck', request: { checkId }, offsetS: drawOffsetS(0, 300) },
      ];
    case 'check_extended':
      return [
        startCheck,
        { name: 'extendCheck', request: { checkId, extensionId: 'extension-1' }, offsetS: 120 },
      ];
  }
}

export function planWalker(index: number, random: Random): Walker {
  const id = `walker-${index}`;
  const script = SCRIPT_NAMES[index % SCRIPT_NAMES.length] ?? 'sos_activated';
  return {
    id,
    script,
    startedAt: START_TIME + random.drawInteger('start', 0, 60) * SECOND_MS,
    linkIds: [`${id}-push`, `${id}-email`],
    calls: buildCalls(id, script, random),
    responses: [],
  };
}

/** Stores the walker with one contact who has a push handle and one who has only e-mail. */
export async function storeWalker(server: TestServer, walkerId: string) {
  const [pushId, emailId] = [`${walkerId}-push`, `${walkerId}-email`];
  const storeUser = (id: string, pushHandle: string | null) =>
    server.firestore
      .collection(COLLECTIONS.users)
      .doc(id)
      .set(encodeDocument(userSchema, buildUser({ id, pushHandle })));
  const storeContact = (id: string, contactUserId: string | null) =>
    storeLink(server, { id, ownerId: walkerId, email: `${id}@example.test`, contactUserId });

  await Promise.all([
    storeUser(walkerId, null),
    storeUser(pushId, `handle-${pushId}`),
    storeContact(pushId, pushId),
    storeContact(emailId, null),
  ]);
}
