import pTimeout from 'p-timeout';

import type { ContactLink } from '@domain/schemas/contact';
import type { User } from '@domain/schemas/user';
import { SECOND_MS } from '@domain/time';

import { consumeDailyLimit } from '../common/daily-limit';
import { loadPartnership } from '../common/partnership-cache';
import type { FunctionDependencies } from '../dependencies';
import { sendEmail } from '../emails/send-email';
import { buildTestEmail } from '../emails/test-email';

const SEND_TIMEOUT_MS = 10 * SECOND_MS;

/**
 * E-mails an accepted contact the test that they asked for, with the priority of a real alert. It is
 * not retried, because the contact is waiting for it. Throws a RefusalError past the daily limit.
 */
export async function sendTestEmail(
  dependencies: FunctionDependencies,
  walker: User,
  link: ContactLink,
): Promise<void> {
  await consumeDailyLimit(dependencies, walker.id, 'contactTest');
  const [email] = await Promise.all([
    buildTestEmail(dependencies, walker, link),
    loadPartnership(dependencies),
  ]);
  await pTimeout(sendEmail(dependencies, { ...email, isUrgent: true }), {
    milliseconds: SEND_TIMEOUT_MS,
  });
}
