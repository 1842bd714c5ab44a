import type { Services } from '@/services/create-services';

import { createCheckStore } from './check-store';
import { startClockSync } from './clock-sync';
import { createCoreStores } from './core-stores';
import { startExpiryNotification } from './expiry-notification';
import { createFeaturesStore } from './features-store';
import { createPermissionIntroStore } from './permission-intro-store';
import { createSharingStore } from './sharing-store';
import { createSosStore } from './sos-store';
import { createVoiceStore } from './voice-store';
import { createWalkStore } from './walk-store';

/** Creates and starts the app's state. It is free of React, so it also runs in a background launch. */
export function createStores(services: Services) {
  const core = createCoreStores(services);
  const sos = createSosStore(services, core);
  const check = createCheckStore(services, core);
  const features = createFeaturesStore(services, core);
  const walk = createWalkStore(services, { ...core, check, sos });
  const voice = createVoiceStore(services, { ...core, sos });
  const sharing = createSharingStore(services, { ...core, check, sos, walk });
  const permissionIntro = createPermissionIntroStore(services, core);
  startClockSync(services, { ...core, check, sos });
  startExpiryNotification(services, { ...core, sos });
  return { ...core, check, features, permissionIntro, sharing, sos, voice, walk };
}

export type Stores = ReturnType<typeof createStores>;
