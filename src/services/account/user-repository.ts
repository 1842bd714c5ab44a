import { doc, type Firestore } from 'firebase/firestore';
import * as lite from 'firebase/firestore/lite';

import { COLLECTIONS } from '@domain/schemas/collections';
import {
  BLANK_EMERGENCY_PROFILE,
  type EmergencyProfile,
  emergencyProfileSchema,
} from '@domain/schemas/emergency-profile';
import { type User, userSchema, type UserSettings } from '@domain/schemas/user';

import type { Unsubscribe } from '@/services/device';
import { awaitRequest, type Observer, subscribeToDocument } from '@/services/firestore-access';

export interface UserRepository {
  getUser(userId: string): Promise<User | null>;
  subscribeToUser(userId: string, observer: Observer<User | null>): Unsubscribe;
  updateSettings(userId: string, settings: Partial<UserSettings>): Promise<void>;
  /** Returns a blank profile when the user has saved none. */
  getEmergencyProfile(userId: string): Promise<EmergencyProfile>;
  saveEmergencyProfile(userId: string, profile: EmergencyProfile): Promise<void>;
}

export function createUserRepository(
  firestore: Firestore,
  firestoreLite: lite.Firestore,
): UserRepository {
  const getReference = (userId: string) => lite.doc(firestoreLite, COLLECTIONS.users, userId);
  const getProfileReference = (userId: string) =>
    lite.doc(firestoreLite, COLLECTIONS.emergencyProfiles, userId);
  return {
    async getUser(userId) {
      const snapshot = await awaitRequest(lite.getDoc(getReference(userId)));
      return snapshot.exists() ? userSchema.parse({ ...snapshot.data(), id: userId }) : null;
    },
    subscribeToUser: (userId, observer) =>
      subscribeToDocument(doc(firestore, COLLECTIONS.users, userId), userSchema, observer),
    updateSettings: (userId, settings) =>
      awaitRequest(lite.updateDoc(getReference(userId), settings)),
    async getEmergencyProfile(userId) {
      const snapshot = await awaitRequest(lite.getDoc(getProfileReference(userId)));
      return snapshot.exists()
        ? emergencyProfileSchema.parse(snapshot.data())
        : BLANK_EMERGENCY_PROFILE;
    },
    saveEmergencyProfile: (userId, profile) =>
      awaitRequest(lite.setDoc(getProfileReference(userId), profile)),
  };
}
