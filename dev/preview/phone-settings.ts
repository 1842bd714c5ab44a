import { z } from 'zod';

import { coordinatesSchema } from '@domain/geometry/coordinates';

import { bundledTown } from '../../bundled-town';
import { DEFAULT_SANDBOX_ID } from '../stack-address';

export const SETTINGS_STORAGE_KEY = 'preview.settings';
export const DEFAULT_ACCURACY_M = 8;

const permissionStatusSchema = z.enum(['undetermined', 'granted', 'denied', 'blocked']);
const permissionSchema = permissionStatusSchema.default('undetermined');

/** `unreachable`: the phone reports a connection, but no request arrives. */
const connectionSchema = z.enum(['online', 'offline', 'unreachable']);
export type Connection = z.infer<typeof connectionSchema>;

const phoneSettingsSchema = z.object({
  sandboxId: z.string().default(DEFAULT_SANDBOX_ID),
  /** Null stops the fixes. */
  position: coordinatesSchema.nullable().default(bundledTown.config.centre),
  accuracyM: z.number().default(DEFAULT_ACCURACY_M),
  connection: connectionSchema.default('online'),
  platform: z.enum(['ios', 'android']).default('ios'),
  locationPermission: permissionSchema,
  backgroundPermission: permissionSchema,
  notificationPermission: permissionSchema,
  microphonePermission: permissionSchema,
  /** The user's response to each system permission prompt. */
  promptResponse: permissionStatusSchema.default('granted'),
  isPrecise: z.boolean().default(true),
  isLocationEnabled: z.boolean().default(true),
  /** False as in production, which has no push vendor. */
  canReceivePush: z.boolean().default(false),
  /** How far the phone's clock is ahead of the server's. */
  clockSkewMs: z.number().default(0),
  /** False leaves the map blank under its overlays, which is much cheaper to draw without a GPU. */
  hasMapTiles: z.boolean().default(true),
  batteryLevel: z.number().nullable().default(0.72),
});

/** The state of the simulated phone that outlives a relaunch of the app. */
export type PhoneSettings = z.infer<typeof phoneSettingsSchema>;

export function loadPhoneSettings(): PhoneSettings {
  return phoneSettingsSchema.parse(
    JSON.parse(sessionStorage.getItem(SETTINGS_STORAGE_KEY) ?? '{}'),
  );
}

export function savePhoneSettings(settings: PhoneSettings): void {
  sessionStorage.setItem(SETTINGS_STORAGE_KEY, JSON.stringify(settings));
}
