import { randomUUID } from 'node:crypto';

import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { getCallableGroup } from '@domain/callable-paths';
import {
  getCallableContract,
  type CallableInput,
  type CallableName,
  type CallableResponse,
} from '@domain/schemas/callables';
import { COLLECTIONS } from '@domain/schemas/collections';
import { type User, userSchema } from '@domain/schemas/user';

import { bundledTown } from '../../../bundled-town';
import { FakeClock } from '../../../dev/fakes/fake-clock';
import { FakeEmailChannel } from '../../../dev/fakes/fake-email-channel';
import { FakePushChannel } from '../../../dev/fakes/fake-push-channel';
import { FakeTaskScheduler } from '../../../dev/fakes/fake-task-scheduler';
import { encodeDocument } from '../../../functions/common/documents';
import { createFunctions } from '../../../functions/create-functions';
import type { FunctionDependencies } from '../../../functions/dependencies';
import { buildUser, START_TIME } from '../../support/builders';

export const PAGES_URL = 'https://pages.example.test/pages';

/** One for each test file, because a new project costs the Firestore emulator 0.25 s of CPU time. */
const projectId = `demo-${randomUUID().slice(0, 13)}`;

export interface TestUser extends User {
  /** The claims of the user's ID token. A test may change them. */
  token: Record<string, unknown>;
}

/** Runs the deployed function that serves `name`, without HTTP. */
export function runCallable(functions, name: CallableName, auth, data: unknown) {
  return functions[getCallableGroup(name)].run({ auth, data, rawRequest: { path: `/${name}` } });
}

async function clearEmulator(host: string | undefined, resourcePath: string) {
  const url = `http://${host}/emulator/v1/projects/${projectId}/${resourcePath}`;
  const response = await fetch(url, {
    method: 'DELETE',
    headers: { Authorization: 'Bearer owner' },
  });
  if (!response.ok) throw new Error(`DELETE ${url} failed with status ${response.status}`);
}

/**
 * Creates the real functions in this process, on an empty project in the Firestore and Auth emulators,
 * with fake channels and a clock that stands at START_TIME until it is advanced.
 */
export function createTestServer(overrides: Partial<FunctionDependencies> = {}) {
  if (!process.env.FIRESTORE_EMULATOR_HOST || !process.env.FIREBASE_AUTH_EMULATOR_HOST) {
    throw new Error(
      'FIRESTORE_EMULATOR_HOST and FIREBASE_AUTH_EMULATOR_HOST must be set: use npm run test:functions',
    );
  }
  const app = initializeApp(
    { projectId, serviceAccountId: `${projectId}@example.test` },
    projectId,
  );
  const parts = {
    firestore: getFirestore(app),
    auth: getAuth(app),
    clock: new FakeClock({ now: () => START_TIME }),
    emailChannel: new FakeEmailChannel(),
    pushChannel: new FakePushChannel(),
    taskScheduler: new FakeTaskScheduler(),
  };
  const dependencies: FunctionDependencies = {
    ...parts,
    town: bundledTown,
    loadBasemap: () => require('../../../town/basemap.json'),
    getPagesUrl: () => PAGES_URL,
    ...overrides,
  };
  const functions = createFunctions(dependencies);

  /** Creates an Auth account with a verified e-mail, and its profile. */
  async function createUser(fields: Partial<User> = {}, isEmailVerified = true): Promise<TestUser> {
    const id = fields.id ?? randomUUID();
    const user = buildUser({ id, email: `${id}@example.test`, ...fields });
    const claims = user.role === 'editor' ? { role: 'editor' } : {};
    await Promise.all([
      parts.auth.createUser({ uid: id, email: user.email, emailVerified: isEmailVerified }),
      parts.firestore.collection(COLLECTIONS.users).doc(id).set(encodeDocument(userSchema, user)),
    ]);
    if (user.role === 'editor') await parts.auth.setCustomUserClaims(id, claims);
    const token = {
      uid: id,
      email: user.email,
      email_verified: isEmailVerified,
      auth_time: dependencies.clock.now() / 1000,
      ...claims,
    };
    return { ...user, token };
  }

  /** Calls a callable as `caller`, or signed out with null. A refusal has `details.reason`. */
  async function callFunction<Name extends CallableName>(
    caller: Pick<TestUser, 'id' | 'token'> | null,
    name: Name,
    request: CallableInput<Name>,
  ): Promise<CallableResponse<Name>> {
    const auth = caller ? { uid: caller.id, token: caller.token } : undefined;
    const response = await runCallable(functions, name, auth, JSON.parse(JSON.stringify(request)));
    return getCallableContract(name).response.parse(JSON.parse(JSON.stringify(response)));
  }

  /** Advances the clock, and runs each scheduled task that is then due. */
  async function advanceTime(durationMs: number) {
    parts.clock.advance(durationMs);
    const dueWork = parts.taskScheduler.dequeueDueWork(parts.clock.now());
    await Promise.all(dueWork.map((work) => functions.processDueWork.run({ data: work })));
  }

  /** Terminates the client first, so that no unfinished work can write into the next test. */
  async function close() {
    await parts.firestore.terminate();
    await deleteApp(app);
    await Promise.all([
      clearEmulator(process.env.FIRESTORE_EMULATOR_HOST, 'databases/(default)/documents'),
      clearEmulator(process.env.FIREBASE_AUTH_EMULATOR_HOST, 'accounts'),
    ]);
  }

  return {
    ...parts,
    projectId,
    dependencies,
    functions,
    createUser,
    callFunction,
    advanceTime,
    close,
  };
}

export type TestServer = ReturnType<typeof createTestServer>;

/** Returns an object that holds a new test server in each test of the calling file. */
export function setUpTestServer(): TestServer {
  const server = {} as TestServer;
  beforeEach(() => {
    Object.assign(server, createTestServer());
  });
  afterEach(() => server.close());
  return server;
}
