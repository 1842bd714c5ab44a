import { registerRootComponent } from 'expo';

import { App } from '@/App';
import type { Services } from '@/services/create-services';
import { createStores, type Stores } from '@/stores/create-stores';
import { handleBackgroundFixes } from '@/stores/location/background-task';
import type { MapViewComponent } from '@/types/map';

/** An entry calls this at module scope, because a background launch mounts no view. */
export function startApp(services: Services, MapView: MapViewComponent): Stores {
  const stores = createStores(services);
  services.device.location.setBackgroundListener((fixes) => handleBackgroundFixes(stores, fixes));
  registerRootComponent(() => <App services={services} stores={stores} MapView={MapView} />);
  return stores;
}
