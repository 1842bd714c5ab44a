import type { Services } from '@/services/create-services';

import { startAccountSync } from './account-sync';
import { createContactsStore } from './contacts-store';
import { createDeviceStatusStore } from './device-status-store';
import { createPermissionsStore } from './permissions-store';
import { createPositionStore } from './position-store';
import { createSessionStore } from './session-store';
import { startWalkerNotifications } from './walker-notifications';

/** Creates the stores that every feature's store may depend on. */
export function createCoreStores(services: Services) {
  const deviceStatus = createDeviceStatusStore(services);
  const session = createSessionStore(services);
  const permissions = createPermissionsStore(services);
  const position = createPositionStore(services, { deviceStatus, permissions, session });
  const contacts = createContactsStore(services, { deviceStatus, session });
  startAccountSync(services, { deviceStatus, session });
  startWalkerNotifications(services, contacts);
  return { contacts, deviceStatus, permissions, position, session };
}

export type CoreStores = ReturnType<typeof createCoreStores>;
