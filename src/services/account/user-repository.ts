import { doc, type Firestore, getDocFromServer, updateDoc } from 'firebase/firestore';

import { COLLECTIONS } from '@domain/schemas/collections';
import { type User, userSchema, type UserSettings } from '@domain/schemas/user';

import type { Unsubscribe } from '@/services/device';
import {
  awaitRequest,
  type Observer,
  parseSnapshot,
  subscribeToDocument,
} from '@/services/firestore-access';

export interface UserRepository {
  getUser(userId: string): Promise<User | null>;
  subscribeToUser(userId: string, observer: Observer<User | null>): Unsubscribe;
  updateSettings(userId: string, settings: Partial<UserSettings>): Promise<void>;
}

export function createUserRepository(firestore: Firestore): UserRepository {
  const getReference = (userId: string) => doc(firestore, COLLECTIONS.users, userId);
  return {
    async getUser(userId) {
      const snapshot = await awaitRequest(getDocFromServer(getReference(userId)));
      return snapshot.exists() ? parseSnapshot(userSchema, snapshot) : null;
    },
    subscribeToUser: (userId, observer) =>
      subscribeToDocument(getReference(userId), userSchema, observer),
    updateSettings: (userId, settings) => awaitRequest(updateDoc(getReference(userId), settings)),
  };
}
