import { buildMapLink } from '@domain/geometry/map-link';
import { sanitizeName } from '@domain/sanitize-name';
import type { ContactLink, LocationMessage } from '@domain/schemas/contact';
import type { User } from '@domain/schemas/user';

import type { EmailMessage, FunctionDependencies } from '../dependencies';
import { createOptOutUrl } from './link-tokens';
import { type EmailBlock, renderEmail } from './render-email';
import { describeFix, describePlace, formatName } from './wording';

/** Stores the token of the opt-out link, so it must not run inside a transaction. */
export async function buildLocationEmail(
  dependencies: FunctionDependencies,
  walker: User,
  link: ContactLink,
  { fix, safeSpace }: LocationMessage,
): Promise<EmailMessage> {
  const name = formatName(walker);
  const title = safeSpace ? `${name} is going to a safe space` : `${name} sent you their location`;
  const blocks: EmailBlock[] = fix
    ? [
        {
          kind: 'fact',
          title: describePlace(dependencies.town, fix),
          detail: describeFix(dependencies, fix),
        },
        { kind: 'button', label: 'Open in Maps', url: buildMapLink(fix) },
      ]
    : [{ kind: 'paragraph', text: `${name}’s phone couldn’t say where they are now.` }];
  if (safeSpace) {
    blocks.push({ kind: 'button', label: 'Show the safe space', url: buildMapLink(safeSpace) });
  }
  if (walker.phone) {
    blocks.push({ kind: 'paragraph', text: `You can call ${name} on ${walker.phone}.` });
  }
  return renderEmail({
    to: link.email,
    subject: title,
    tone: 'primary',
    title,
    subtitle: safeSpace ? sanitizeName(safeSpace.name) : 'This is not an SOS.',
    blocks,
    footer: `This position does not update. You’re getting this because ${name} named you as a contact.`,
    optOutUrl: await createOptOutUrl(dependencies, link),
  });
}
