import type { Services } from '@/services/create-services';

import { startAccountSync } from '@/stores/account/account-sync';
import { createSessionStore } from '@/stores/account/session-store';
import { createContactsStore } from '@/stores/contacts/contacts-store';
import { createPositionStore } from '@/stores/location/position-store';
import { createDeviceStatusStore, subscribeToResume } from './device-status-store';
import { createPermissionsStore } from './permissions-store';

/** Creates the stores that every feature's store may depend on. */
export function createCoreStores(services: Services) {
  const deviceStatus = createDeviceStatusStore(services);
  const session = createSessionStore(services);
  const permissions = createPermissionsStore(services);
  const position = createPositionStore(services, { deviceStatus, permissions, session });
  const contacts = createContactsStore(services, { deviceStatus, session });
  subscribeToResume(deviceStatus, services.reconnectFirestore);
  startAccountSync(services, { deviceStatus, session });
  return { contacts, deviceStatus, permissions, position, session };
}

export type CoreStores = ReturnType<typeof createCoreStores>;
