import type { ContactLink, LocationMessage } from '@domain/schemas/contact';
import { SECOND_MS } from '@domain/time';

import type { Services } from '@/services/create-services';
import { ConnectionError } from '@/utils/connection-error';

/** Longer than the server's wait for the mail server. */
const TIMEOUT_MS = 12 * SECOND_MS;

/** Resolves to the contacts whom the e-mail did not reach, or to 'unknown' with no response. */
export async function sendLocationMessage(
  { functions }: Services,
  contacts: ContactLink[],
  message: LocationMessage,
): Promise<ContactLink[] | 'unknown'> {
  const request = { ...message, contactLinkIds: contacts.map(({ id }) => id) };
  try {
    const { sentContactLinkIds } = await functions.call('sendLocationMessage', request, TIMEOUT_MS);
    return contacts.filter(({ id }) => !sentContactLinkIds.includes(id));
  } catch (error) {
    if (error instanceof ConnectionError) return 'unknown';
    throw error;
  }
}
