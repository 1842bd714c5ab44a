import AsyncStorage from '@react-native-async-storage/async-storage';
import { initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFirestore as getFirestoreLite } from 'firebase/firestore/lite';

import { FUNCTIONS_REGION } from '@domain/schemas/callables';

import type { FirebaseClients } from '@/services/create-services';

import { createAuthPersistence } from './auth-persistence';

export interface FirebaseSettings {
  apiKey: string;
  projectId: string;
  appId: string;
}

export function createFirebaseClients(settings: FirebaseSettings): FirebaseClients {
  const app = initializeApp(settings);
  return {
    auth: initializeAuth(app, { persistence: createAuthPersistence(AsyncStorage) }),
    firestore: getFirestore(app),
    firestoreLite: getFirestoreLite(app),
    functionsUrl: `https://${FUNCTIONS_REGION}-${settings.projectId}.cloudfunctions.net`,
  };
}
