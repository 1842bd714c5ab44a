import { z } from 'zod';

import { contactLinkSchema } from '@domain/schemas/contact';

import { createStoredValue, type KeyValueStorage } from '@/storage/stored-value';

export function createContactsCache(storage: KeyValueStorage) {
  return createStoredValue(storage, 'personal.contacts', z.array(contactLinkSchema));
}
