import { RefusalError } from '@domain/refusal';
import { SECOND_MS } from '@domain/time';

import { attemptSend } from '../common/attempt-send';
import { consumeDailyLimit } from '../common/daily-limit';
import type { CallableHandler } from '../common/define-callable';
import { runTransaction } from '../common/transaction';
import { buildLocationEmail } from '../emails/location-email';
import { sendEmail } from '../emails/send-email';
import { readContactLinks } from './contact-access';

const SEND_TIMEOUT_MS = 10 * SECOND_MS;

/**
 * Sends by e-mail, which every contact can receive. It is not retried, because a late message would
 * give an old position: the response tells the walker whom it reached.
 */
export const sendLocationMessage: CallableHandler<'sendLocationMessage'> = async (
  dependencies,
  { user },
  { contactLinkIds, ...message },
) => {
  const { firestore } = dependencies;
  const links = await runTransaction(firestore, (transaction) =>
    readContactLinks(firestore, transaction, user.id),
  );
  const namedLinks = links.filter((link) => contactLinkIds.includes(link.id));
  if (namedLinks.length === 0) {
    throw new RefusalError('not_found', 'contactLinkIds names none of the caller’s contacts');
  }
  const recipients = namedLinks.filter((link) => link.emailProblem !== 'stopped');
  await consumeDailyLimit(dependencies, user.id, 'location', recipients.length);

  const sentContactLinkIds: string[] = [];
  await Promise.all(
    recipients.map(async (link) => {
      const email = await buildLocationEmail(dependencies, user, link, message);
      const sending = sendEmail(dependencies, email).then(() => 'sent' as const);
      const outcome = await attemptSend('location', sending, SEND_TIMEOUT_MS);
      if (outcome === 'sent') sentContactLinkIds.push(link.id);
    }),
  );
  return { sentContactLinkIds };
};
