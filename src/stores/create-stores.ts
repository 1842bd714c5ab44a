import type { Services } from '@/services/create-services';

import { createPermissionIntroStore } from '@/stores/account/permission-intro-store';
import { createBatteryStore } from '@/stores/check/battery-store';
import { createCheckStore } from '@/stores/check/check-store';
import { createSharingStore } from '@/stores/location/sharing-store';
import { createFeaturesStore } from '@/stores/map/features-store';
import { startNotifications } from '@/stores/notifications/start-notifications';
import { createPinStore } from '@/stores/pin/pin-store';
import { createReportsStore } from '@/stores/reports/reports-store';
import { createFollowedWalkStore } from '@/stores/route/followed-walk-store';
import { createRouteSettingsStore } from '@/stores/route/route-settings-store';
import { createWalkStore } from '@/stores/route/walk-store';
import { createSavedPlacesStore } from '@/stores/search/saved-places-store';
import { createSosStore } from '@/stores/sos/sos-store';
import { createVoiceStore } from '@/stores/sos/voice-store';
import { startClockSync } from './clock-sync';
import { createCoreStores } from './core-stores';

/** Creates and starts the app's state. It is free of React, so it also runs in a background launch. */
export function createStores(services: Services) {
  const core = createCoreStores(services);
  const sos = createSosStore(services, core);
  const check = createCheckStore(services, { ...core, sos });
  const pin = createPinStore(services, { ...core, check, sos });
  const features = createFeaturesStore(services, core);
  const routeSettings = createRouteSettingsStore(services, core);
  const walk = createWalkStore(services, { ...core, check, features, routeSettings, sos });
  const followedWalk = createFollowedWalkStore(services, { ...core, walk });
  const voice = createVoiceStore(services, { ...core, check, sos });
  const sharing = createSharingStore(services, { ...core, check, followedWalk, pin, sos, walk });
  const battery = createBatteryStore(services, { ...core, check, followedWalk });
  const reports = createReportsStore(services, { ...core, sos });
  const permissionIntro = createPermissionIntroStore(services, core);
  startClockSync(services, { ...core, check, sos });
  startNotifications(services, { ...core, battery, check, sos, walk });
  return {
    ...core,
    battery,
    check,
    features,
    followedWalk,
    permissionIntro,
    pin,
    reports,
    routeSettings,
    savedPlaces: createSavedPlacesStore(services, core),
    sharing,
    sos,
    voice,
    walk,
  };
}

export type Stores = ReturnType<typeof createStores>;
