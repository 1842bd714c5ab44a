import { getCachedPartnership, loadPartnership } from '../common/partnership-cache';
import type { EmailMessage, FunctionDependencies } from '../dependencies';
import { appendFooter } from './render-email';
import { describePartnership } from './wording';

/** Sends `email` with the partnership's details. An urgent one never waits for them. */
export async function sendEmail(dependencies: FunctionDependencies, email: EmailMessage) {
  const details = email.isUrgent
    ? getCachedPartnership(dependencies)
    : await loadPartnership(dependencies);
  await dependencies.emailChannel.send(
    details ? appendFooter(email, describePartnership(details)) : email,
  );
}
