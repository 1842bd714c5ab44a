import { doc, type Firestore, getDocFromServer, setDoc, updateDoc } from 'firebase/firestore';

import { COLLECTIONS } from '@domain/schemas/collections';
import {
  BLANK_EMERGENCY_PROFILE,
  type EmergencyProfile,
  emergencyProfileSchema,
} from '@domain/schemas/emergency-profile';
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
  /** Returns a blank profile when the user has saved none. */
  getEmergencyProfile(userId: string): Promise<EmergencyProfile>;
  saveEmergencyProfile(userId: string, profile: EmergencyProfile): Promise<void>;
}

export function createUserRepository(firestore: Firestore): UserRepository {
  const getReference = (userId: string) => doc(firestore, COLLECTIONS.users, userId);
  const getProfileReference = (userId: string) =>
    doc(firestore, COLLECTIONS.emergencyProfiles, userId);
  return {
    async getUser(userId) {
      const snapshot = await awaitRequest(getDocFromServer(getReference(userId)));
      return snapshot.exists() ? parseSnapshot(userSchema, snapshot) : null;
    },
    subscribeToUser: (userId, observer) =>
      subscribeToDocument(getReference(userId), userSchema, observer),
    updateSettings: (userId, settings) => awaitRequest(updateDoc(getReference(userId), settings)),
    async getEmergencyProfile(userId) {
      const snapshot = await awaitRequest(getDocFromServer(getProfileReference(userId)));
      return snapshot.exists()
        ? parseSnapshot(emergencyProfileSchema, snapshot)
        : BLANK_EMERGENCY_PROFILE;
    },
    saveEmergencyProfile: (userId, profile) =>
      awaitRequest(setDoc(getProfileReference(userId), profile)),
  };
}
