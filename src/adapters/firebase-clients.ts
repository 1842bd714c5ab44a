import AsyncStorage from '@react-native-async-storage/async-storage';
import { initializeApp } from 'firebase/app';
import { getReactNativePersistence, initializeAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFirestore as getFirestoreLite } from 'firebase/firestore/lite';
import { getFunctions } from 'firebase/functions';

import { FUNCTIONS_REGION } from '@domain/schemas/callables';

import type { FirebaseClients } from '@/services/create-services';

export interface FirebaseSettings {
  apiKey: string;
  projectId: string;
  appId: string;
}

export function createFirebaseClients(settings: FirebaseSettings): FirebaseClients {
  const app = initializeApp(settings);
  return {
    auth: initializeAuth(app, { persistence: getReactNativePersistence(AsyncStorage) }),
    firestore: getFirestore(app),
    firestoreLite: getFirestoreLite(app),
    functions: getFunctions(app, FUNCTIONS_REGION),
    crashReportUrl: `https://${FUNCTIONS_REGION}-${settings.projectId}.cloudfunctions.net/reportCrash`,
  };
}
