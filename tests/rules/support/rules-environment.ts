import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import {
  initializeTestEnvironment,
  type RulesTestEnvironment,
  type TokenOptions,
} from '@firebase/rules-unit-testing';
import { doc, type Firestore, setLogLevel, writeBatch } from 'firebase/firestore';

import { type User, userSchema } from '@domain/schemas/user';

import { encodeDocument } from '../../../functions/common/documents';
import { buildUser } from '../../support/builders';

/** Returns a `users` document in its stored form, with the address `<id>@example.test`. */
export function buildProfile(id: string, overrides: Partial<User> = {}) {
  return encodeDocument(userSchema, buildUser({ id, email: `${id}@example.test`, ...overrides }));
}

/** Loads firestore.rules into an emulator project, new by default, for the calling file. */
export function setUpRulesEnvironment(projectId = `demo-${randomUUID().slice(0, 13)}`) {
  let environment: RulesTestEnvironment;
  const clients = new Map<string, Firestore>();

  beforeAll(async () => {
    // The SDK logs each denied write, and these tests expect them.
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId,
      firestore: { rules: readFileSync(join(__dirname, '../../../firestore.rules'), 'utf8') },
    });
  });
  afterAll(() => environment.cleanup());

  return {
    /** Returns a client signed in as `userId` with a verified e-mail, or signed out for null. */
    getClient(userId: string | null, claims: TokenOptions = {}): Firestore {
      const key = JSON.stringify([userId, claims]);
      if (!clients.has(key)) {
        const token = { email: `${userId}@example.test`, email_verified: true, ...claims };
        const context = userId
          ? environment.authenticatedContext(userId, token)
          : environment.unauthenticatedContext();
        clients.set(key, context.firestore() as unknown as Firestore);
      }
      return clients.get(key)!;
    },

    /** Writes `documents`, keyed by path, as the server would: without the rules. */
    seedDocuments: (documents: Record<string, object>) =>
      environment.withSecurityRulesDisabled(async (context) => {
        const firestore = context.firestore() as unknown as Firestore;
        const batch = writeBatch(firestore);
        for (const [path, data] of Object.entries(documents)) batch.set(doc(firestore, path), data);
        await batch.commit();
      }),

    clearDocuments: () => environment.clearFirestore(),
  };
}
