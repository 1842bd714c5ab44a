import type { ContactLink } from '@domain/schemas/contact';
import type { User } from '@domain/schemas/user';

import type { EmailMessage, FunctionDependencies } from '../dependencies';
import { createPageUrl } from './link-tokens';
import { renderEmail } from './render-email';
import { formatName } from './wording';

/** Stores the token of the e-mail's link, so it must not run inside a transaction. */
export async function buildInvitationEmail(
  dependencies: FunctionDependencies,
  walker: User,
  link: ContactLink,
): Promise<EmailMessage> {
  const name = formatName(walker);
  const title = `${name} chose you as a safety contact`;
  const url = await createPageUrl(dependencies, link);
  return renderEmail({
    to: link.email,
    subject: title,
    tone: 'primary',
    title,
    subtitle: 'You don’t need the app.',
    blocks: [
      {
        kind: 'fact',
        title: 'We e-mail you',
        detail: `If ${name} raises an SOS or misses a security check`,
      },
      {
        kind: 'fact',
        title: `You see where ${name} is`,
        detail: 'Live during an SOS, once you have accepted',
      },
      { kind: 'button', label: 'Accept or decline', url },
    ],
    footer: `Waylight is a personal safety app for ${dependencies.town.config.name}. You’re getting this because ${name} entered your address.`,
    optOutUrl: url,
  });
}
