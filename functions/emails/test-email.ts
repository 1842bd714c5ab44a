import type { ContactLink } from '@domain/schemas/contact';
import type { User } from '@domain/schemas/user';

import type { EmailMessage, FunctionDependencies } from '../dependencies';
import { createPageUrl } from './link-tokens';
import { renderEmail } from './render-email';
import { formatName } from './wording';

/** Stores the token of the e-mail's link, so it must not run inside a transaction. */
export async function buildTestEmail(
  dependencies: FunctionDependencies,
  walker: User,
  link: ContactLink,
): Promise<EmailMessage> {
  const name = formatName(walker);
  return renderEmail({
    to: link.email,
    subject: `Test: this is how ${name}’s alerts arrive`,
    tone: 'practice',
    title: 'This is only a test',
    subtitle: 'You asked us to send it',
    blocks: [
      {
        kind: 'paragraph',
        text: 'Did your phone make a sound? A real alert arrives the same way. If it stayed quiet, the page below shows what to change.',
      },
      {
        kind: 'button',
        label: 'Open the test',
        url: await createPageUrl(dependencies, link, { isTest: true }),
      },
    ],
    footer: `You’re getting this because you asked for a test as ${name}’s safety contact.`,
  });
}
