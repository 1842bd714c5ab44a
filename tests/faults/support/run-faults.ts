import { securityCheckSchema } from '@domain/schemas/check';
import { COLLECTIONS } from '@domain/schemas/collections';
import { alertDeliverySchema, sosEventSchema } from '@domain/schemas/sos';
import { MINUTE_MS, SECOND_MS } from '@domain/time';

import { parseDocuments } from '../../../functions/common/documents';
import { muteLogger } from '../../functions/support/mute-logger';
import { runCallable, type TestServer } from '../../functions/support/test-server';
import { START_TIME } from '../../support/builders';
import { FaultyPlatform } from './faulty-platform';
import { countDuplicates, findViolations, type WalkerResult } from './invariants';
import { createRandom, type Random } from './random';
import { type Call, planWalker, storeWalker, type Walker } from './walkers';

const TICK_MS = 5 * SECOND_MS;
/** Past the expiry of the latest extended check. */
const FAULT_DURATION_MS = 24 * MINUTE_MS;
/** The time without faults in which all remaining work must finish. */
const RECOVERY_DURATION_MS = 4 * MINUTE_MS;
const CALL_DELAY_RATE = 0.3;
const CALL_REPEAT_RATE = 0.3;
const MAX_CALL_DELAY_MS = 20 * SECOND_MS;

export interface FaultRunOptions {
  seed: number;
  /** Each walker makes one SOS or check. */
  walkerCount: number;
  /** Whether the invocations of one tick race. */
  isConcurrent: boolean;
}

interface PendingCall {
  walker: Walker;
  call: Call;
  arrivesAt: number;
}

/** Delays and repeats the walker's calls, which also reorders them. */
function planArrivals(walker: Walker, random: Random): PendingCall[] {
  return walker.calls.flatMap((call) => {
    const copyCount = random.drawChance('callRepeat', CALL_REPEAT_RATE) ? 2 : 1;
    return Array.from({ length: copyCount }, () => {
      const isDelayed = random.drawChance('callIsDelayed', CALL_DELAY_RATE);
      const delayMs = isDelayed ? random.drawInteger('callDelay', 0, MAX_CALL_DELAY_MS) : 0;
      return { walker, call, arrivesAt: walker.startedAt + call.offsetS * SECOND_MS + delayMs };
    });
  });
}

function ignoreCrash({ hasCrashed }: { hasCrashed: boolean }, error: unknown) {
  if (!hasCrashed) throw error;
}

async function readResults(
  { firestore, clock }: TestServer,
  platform: FaultyPlatform,
  walkers: Walker[],
): Promise<WalkerResult[]> {
  const readCollection = (name: string) => firestore.collection(name).get();
  const events = parseDocuments(sosEventSchema, await readCollection(COLLECTIONS.sosEvents));
  const checks = parseDocuments(
    securityCheckSchema,
    await readCollection(COLLECTIONS.securityChecks),
  );
  const deliveries = parseDocuments(
    alertDeliverySchema,
    await readCollection(COLLECTIONS.alertDeliveries),
  );
  return walkers.map((walker) => ({
    walker,
    endedAt: clock.now(),
    events: events.filter(({ userId }) => userId === walker.id),
    checks: checks.filter(({ userId }) => userId === walker.id),
    deliveries: deliveries.filter(({ userId }) => userId === walker.id),
    messages: platform.messages.filter(({ recipient }) => walker.linkIds.includes(recipient)),
  }));
}

/** Runs the walkers' scripts in simulated time, and returns the invariants that were violated. */
export async function runFaults(server: TestServer, options: FaultRunOptions) {
  muteLogger();
  const { clock } = server;
  const random = createRandom(options.seed);
  const platform = new FaultyPlatform(server, random);
  const walkers = Array.from({ length: options.walkerCount }, (_, index) =>
    planWalker(index, random),
  );
  for (const { id } of walkers) await storeWalker(server, id);
  let pendingCalls = walkers.flatMap((walker) => planArrivals(walker, random));
  let invocationCount = 0;

  /** A phone repeats a call until it has a response. */
  async function deliverCall(pendingCall: PendingCall) {
    const { walker, call } = pendingCall;
    const { instance, functions } = platform.createInstance();
    const uid = call.callerId ?? walker.id;
    const auth = { uid, token: { uid } };
    const response = await runCallable(functions, call.name, auth, call.request).catch((error) =>
      ignoreCrash(instance, error),
    );
    if (!response || instance.hasCrashed) {
      pendingCalls.push(pendingCall);
      return;
    }
    const { state } = 'check' in response ? response.check : response;
    walker.responses.push({ name: call.name, state, respondedAt: clock.now() });
  }

  /** A task that crashes is not retried, so only the once-a-minute function can recover it. */
  function takeInvocations(now: number) {
    const arrivedCalls = pendingCalls
      .filter(({ arrivesAt }) => arrivesAt <= now)
      .sort((left, right) => left.arrivesAt - right.arrivesAt);
    pendingCalls = pendingCalls.filter(({ arrivesAt }) => arrivesAt > now);
    const invocations = arrivedCalls.map((call) => () => deliverCall(call));
    for (const data of platform.dequeueDueWork(now)) {
      invocations.push(async () => {
        const { instance, functions } = platform.createInstance();
        await functions.processDueWork.run({ data }).catch((error) => ignoreCrash(instance, error));
      });
    }
    if (now % MINUTE_MS === 0) {
      invocations.push(async () =>
        platform.createInstance().functions.processOverdueWork.run({ scheduleTime: '' }),
      );
    }
    return invocations;
  }

  while (clock.now() <= START_TIME + FAULT_DURATION_MS + RECOVERY_DURATION_MS) {
    platform.hasFaults = clock.now() < START_TIME + FAULT_DURATION_MS;
    const invocations = takeInvocations(clock.now());
    invocationCount += invocations.length;
    if (options.isConcurrent) await Promise.all(invocations.map((invoke) => invoke()));
    else for (const invoke of invocations) await invoke();
    clock.advance(TICK_MS);
  }

  const results = await readResults(server, platform, walkers);
  return {
    violations: results.flatMap(findViolations),
    counts: {
      invocations: invocationCount,
      ...platform.faultCounts,
      acceptedMessages: platform.messages.length,
      acceptedReminders: platform.messages.filter(({ kind }) => kind === 'reminder').length,
      duplicateMessages: results
        .flatMap(countDuplicates)
        .reduce((total, { duplicateCount }) => total + duplicateCount, 0),
    },
  };
}
