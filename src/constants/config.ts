import { z } from 'zod';

const firebaseSettingsSchema = z.object({
  apiKey: z.string('EXPO_PUBLIC_FIREBASE_API_KEY is not set'),
  projectId: z.string('EXPO_PUBLIC_FIREBASE_PROJECT_ID is not set'),
  appId: z.string('EXPO_PUBLIC_FIREBASE_APP_ID is not set'),
});

/** Expo inlines each `EXPO_PUBLIC_` variable at build time. See `.env.example`. */
export function readFirebaseSettings() {
  return firebaseSettingsSchema.parse({
    apiKey: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    projectId: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    appId: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
  });
}

/** Two taps are a double tap when they are this close in time, and this close in points. */
export const DOUBLE_TAP_INTERVAL_MS = 500;
export const DOUBLE_TAP_RADIUS = 32;
